import { MINUTE_MS, SECOND_MS } from '@scanstead/core/common/days.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, textStyles } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { usePhone, usePreferences } from '../../contexts/PhoneContext.js';
import { useKioskService } from '../../hooks/kiosk/useKiosk.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useNow } from '../../hooks/useNow.js';
import { useIsShortWindow } from '../../hooks/useRoom.js';
import { strings } from '../../locales/index.js';
import { pinPauseLeft, pinTriesLeft, tryKioskPin } from '../../state/kiosk.js';
import { IconTile } from '../Icon.js';
import { Screen } from '../Screen.js';
import { FittedText, Text } from '../Text.js';
import { DigitPad } from './DigitPad.js';

const words = strings.kiosk;
const SHORTEST_PIN = 4;
const LONGEST_PIN = 8;
const IDLE_MS = 20 * SECOND_MS;
const PAUSE_TICK_MS = 5 * SECOND_MS;

/** Asks for the kiosk's PIN. `onLeave`, if there is one, is for Back and for nobody typing. */
export function PinPrompt({ onRightPin, onLeave }) {
  const phone = usePhone();
  const service = useKioskService();
  const wrongPins = usePreferences((preferences) => preferences.wrongPins);
  const pauseLeft = pinPauseLeft(wrongPins, useNow(PAUSE_TICK_MS));
  const [pin, setPin] = useState('');
  const hasRoom = !useIsShortWindow();
  useAndroidBack(onLeave);

  const mayLeave = Boolean(onLeave);
  const leave = useEffectEvent(() => onLeave());
  useEffect(() => {
    if (!mayLeave) return undefined;
    const timer = setTimeout(() => leave(), IDLE_MS);
    return () => clearTimeout(timer);
  }, [mayLeave, pin]);

  async function submit() {
    setPin('');
    if (await tryKioskPin(phone, pin)) onRightPin();
  }

  return (
    <FittedText>
      <Screen title={words.title} onBack={onLeave}>
        <View style={styles.together}>
          <View style={styles.prompt}>
            {hasRoom ? <IconTile name="lock-closed" size={56} /> : null}
            <Text kind="heading" role="heading" style={styles.centred}>
              {words.enterPin}
            </Text>
            {hasRoom || !service ? (
              <Text muted style={styles.centred}>
                {service ? words.lockedTo(service.name) : words.serviceGone}
              </Text>
            ) : null}
            <Dots count={pin.length} />
            <Text
              tone="bad"
              role="alert"
              aria-live="polite"
              style={[styles.centred, styles.problem]}
            >
              {problemText(wrongPins, pauseLeft)}
            </Text>
          </View>
          <DigitPad
            disabled={pauseLeft > 0}
            maySubmit={pin.length >= SHORTEST_PIN}
            onDigit={(digit) => setPin((typed) => (typed + digit).slice(0, LONGEST_PIN))}
            onErase={() => setPin((typed) => typed.slice(0, -1))}
            onSubmit={submit}
          />
        </View>
      </Screen>
    </FittedText>
  );
}

/** The PIN prompt laid over Scan, for what an admin does without ending the kiosk. */
export function PinOverScan(props) {
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <PinPrompt {...props} />
    </View>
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
  // On a tablet the keys stay near the dots.
  together: { flexGrow: 1, maxHeight: 780, marginVertical: 'auto' },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.gap },
  centred: { textAlign: 'center' },
  problem: { minHeight: textStyles.body.lineHeight },
  dots: { flexDirection: 'row', gap: spacing.gutter, paddingVertical: spacing.betweenSections },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 1.5 },
});
