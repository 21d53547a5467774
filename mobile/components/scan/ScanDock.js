import { CAPTURE_LABELS } from '@scanstead/client/labels.js';
import { StyleSheet, View } from 'react-native';
import { columns, spacing } from '../../constants/metrics.js';
import { useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { chooseCaptureType } from '../../scanning/session/controls.js';
import { captureTypeOf } from '../../scanning/session/selectors.js';
import { Text } from '../Text.js';
import { ModeChip } from './ModeChip.js';
import { Segments } from './Segments.js';

export const CAPTURE_ICONS = {
  camera: 'camera-outline',
  keyboard: 'barcode-outline',
  nfc: 'radio-outline',
  ocr: 'text-outline',
};

/** The mode chip and the capture type, in thumb reach. */
export function ScanDock() {
  const session = useScanSession();
  const captureType = useScanState(captureTypeOf);
  const hasNfc = useScanState(({ tagReader }) => tagReader !== 'unsupported');
  const captureTypes = Object.entries(CAPTURE_ICONS)
    .filter(([type]) => type !== 'nfc' || hasNfc)
    .map(([type, icon]) => ({ value: type, icon, label: CAPTURE_LABELS[type] }));

  return (
    <View style={styles.dock}>
      <View style={[styles.row, columns.overCamera]}>
        {captureType === 'camera' ? (
          <ModeChip />
        ) : (
          <Text inBar kind="strong" numberOfLines={2} style={styles.captureName}>
            {CAPTURE_LABELS[captureType]}
          </Text>
        )}
        <Segments
          label={strings.scan.captureType}
          options={captureTypes}
          value={captureType}
          onChange={(type) => chooseCaptureType(session, type)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: spacing.betweenSections, paddingVertical: spacing.gap },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
  },
  captureName: { flexShrink: 1, paddingLeft: spacing.gap },
});
