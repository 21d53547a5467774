import { StyleSheet, View } from 'react-native';
import { corners, spacing } from '../../constants/metrics.js';
import { useCameraState, useScanState } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { isRunning } from '../../scanning/camera.js';
import { lacksRun } from '../../scanning/session/selectors.js';
import { PHASE } from '../../scanning/session/state.js';
import { darkBackground } from '../scan/Pill.js';
import { Text } from '../Text.js';

const words = strings.kiosk.welcome;

/** Tells a visitor what to do, large enough to read on the way up to the kiosk. */
export function KioskWelcome() {
  const cameraRuns = useCameraState(isRunning);
  const readsTags = useScanState(({ tagReader }) => tagReader === 'waiting');
  const needsRun = useScanState(lacksRun);
  const hasCard = useScanState(({ phase, outcome }) => phase !== PHASE.ready || outcome !== null);
  if (hasCard) return null;

  const howToScan = [cameraRuns ? words.camera : words.scanner, readsTags && words.tag];
  const { title, message } = needsRun
    ? words.beforeRun
    : { title: words.title, message: howToScan.filter(Boolean).join(' ') };
  return (
    <View style={[styles.panel, darkBackground]}>
      <Text kind="tabTitle" role="heading" style={styles.centred}>
        {title}
      </Text>
      <Text style={styles.centred}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 2,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.gutter,
    borderRadius: corners.card,
  },
  centred: { textAlign: 'center' },
});
