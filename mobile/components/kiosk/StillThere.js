import { SECOND_MS } from '@scanstead/core/common/days.js';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { columns, spacing } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { useIsKiosk } from '../../hooks/kiosk/useKiosk.js';
import { useKeyboardPutAway } from '../../hooks/useKeyboardPutAway.js';
import { useNow } from '../../hooks/useNow.js';
import { strings } from '../../locales/index.js';
import { noteActivity, STILL_THERE_MS } from '../../scanning/session/kioskVisit.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { IconTile } from '../Icon.js';
import { useShieldOnClose } from '../TapShield.js';
import { FittedText, Text } from '../Text.js';

const words = strings.kiosk.stillThere;

/** Stands around all screens and sheets. In a kiosk it notes each touch, and shows "Still there?". */
export function StillThereFrame({ children }) {
  const session = useScanSession();
  const isWatching = useIsKiosk() && session !== null;

  function noteTouch() {
    if (isWatching) noteActivity(session);
    // The touch goes on to whatever is under the finger.
    return false;
  }

  return (
    <>
      <View testID="touch-area" onStartShouldSetResponderCapture={noteTouch} style={styles.fill}>
        {children}
      </View>
      <FittedText>{isWatching ? <WhenAsking /> : null}</FittedText>
    </>
  );
}

function WhenAsking() {
  return useScanState(({ isAskingStillThere }) => isAskingStillThere) ? <StillThere /> : null;
}

/** It covers the whole screen, so that whoever walks up sees nothing that the last visitor entered. */
function StillThere() {
  const session = useScanSession();
  const backgroundColor = usePalette().ground;
  const problem = useScanState((state) => state.problem);
  const now = useNow(SECOND_MS);
  const [endsAt] = useState(now + STILL_THERE_MS);
  useKeyboardPutAway(true);
  useShieldOnClose(true);

  return (
    <View role="alertdialog" aria-modal style={[styles.cover, { backgroundColor }]}>
      <StatusBar style="auto" />
      <IconTile name="hand-left" size={72} />
      <Text kind="tabTitle" role="heading" aria-live="assertive" style={styles.centred}>
        {words.title}
      </Text>
      <Text muted style={styles.centred}>
        {words.clearsIn(Math.max(Math.round((endsAt - now) / SECOND_MS), 1))}
      </Text>
      <View style={columns.dialog}>
        <Banner tone="warning" message={problem} />
      </View>
      <Button label={words.confirm} onPress={() => noteActivity(session)} style={columns.dialog} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.betweenSections,
    padding: spacing.inCard,
  },
  centred: { textAlign: 'center' },
});
