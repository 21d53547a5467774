import { MINUTE_MS, SECOND_MS } from '@scanstead/core/days.js';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, textStyles } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { usePhone, usePreferences } from '../../contexts/PhoneContext.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { returnToKiosk, useKioskIdle } from '../../hooks/useKiosk.js';
import { useNow } from '../../hooks/useNow.js';
import { strings } from '../../locales/index.js';
import { pinPauseLeft, pinTriesLeft, unlockKiosk } from '../../state/kiosk.js';
import { IconTile } from '../Icon.js';
import { Screen } from '../Screen.js';
import { Text } from '../Text.js';
import { DigitPad } from './DigitPad.js';

const words = strings.kiosk;
const SHORTEST_PIN = 4;
const LONGEST_PIN = 8;
const PATIENCE_MS = 20 * SECOND_MS;
const PAUSE_TICK_MS = 5 * SECOND_MS;

export function PinPrompt({ service }) {
  const phone = usePhone();
  const wrongPins = usePreferences((preferences) => preferences.wrongPins);
  const pauseLeft = pinPauseLeft(wrongPins, useNow(PAUSE_TICK_MS));
  const [pin, setPin] = useState('');
  const noteActivity = useKioskIdle(PATIENCE_MS);

  const leave = useCallback(() => returnToKiosk(service.id), [service.id]);
  useAndroidBack(leave);

  function enter(change) {
    noteActivity();
    setPin(change);
  }

  function submit() {
    enter('');
    unlockKiosk(phone, service, pin);
  }

  return (
    <Screen title={words.title} onBack={leave}>
      <View style={styles.prompt}>
        <IconTile name="lock-closed" size={56} />
        <Text kind="heading" role="heading" style={styles.centred}>
          {words.enterPin}
        </Text>
        <Text muted numberOfLines={2} style={styles.centred}>
          {words.lockedTo(service.name)}
        </Text>
        <Dots count={pin.length} />
        <Text tone="bad" role="alert" aria-live="polite" style={[styles.centred, styles.problem]}>
          {problemText(wrongPins, pauseLeft)}
        </Text>
      </View>
      <DigitPad
        disabled={pauseLeft > 0}
        maySubmit={pin.length >= SHORTEST_PIN}
        onDigit={(digit) => enter((typed) => (typed + digit).slice(0, LONGEST_PIN))}
        onErase={() => enter((typed) => typed.slice(0, -1))}
        onSubmit={submit}
      />
    </Screen>
  );
}

function problemText(wrongPins, pauseLeft) {
  if (pauseLeft > 0) return words.paused(Math.ceil(pauseLeft / MINUTE_MS));
  return wrongPins.count > 0 ? words.wrongPin(pinTriesLeft(wrongPins)) : '';
}

/** The hash does not tell how long the PIN is, so the row grows past the shortest one. */
function Dots({ count }) {
  const { accent, outline } = usePalette();
  const filled = { backgroundColor: accent.ink, borderColor: accent.ink };
  return (
    <View accessible aria-label={words.entered(count)} style={styles.dots}>
      {Array.from({ length: Math.max(count, SHORTEST_PIN) }, (_, index) => (
        <View key={index} style={[styles.dot, index < count ? filled : { borderColor: outline }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.gap },
  centred: { textAlign: 'center' },
  problem: { minHeight: textStyles.body.lineHeight },
  dots: { flexDirection: 'row', gap: spacing.gutter, paddingVertical: spacing.betweenSections },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 1.5 },
});
