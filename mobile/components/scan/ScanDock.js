import { CAPTURE_LABELS, MODE_DESCRIPTIONS, MODE_LABELS } from '@scanstead/client/labels.js';
import { MODES } from '@scanstead/core/schemas/service.js';
import { StyleSheet, View } from 'react-native';
import { heights, spacing } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import { strings } from '../../locales/index.js';
import { Icon } from '../Icon.js';
import { OptionList } from '../SelectField.js';
import { Sheet } from '../Sheet.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { smoked } from './Pill.js';
import { Segments } from './Segments.js';

const MODE_ICONS = {
  single: 'scan-outline',
  batch: 'grid-outline',
  framing: 'crop-outline',
  targeting: 'locate-outline',
  selecting: 'checkbox-outline',
  triggering: 'radio-button-on-outline',
};
const MODE_OPTIONS = MODES.map((mode) => ({
  value: mode,
  icon: MODE_ICONS[mode],
  label: MODE_LABELS[mode],
  'aria-label': MODE_LABELS[mode],
  description: MODE_DESCRIPTIONS[mode],
}));

export const CAPTURE_ICONS = {
  camera: 'camera-outline',
  keyboard: 'barcode-outline',
  nfc: 'radio-outline',
  ocr: 'text-outline',
};

/** The mode chip and the capture type, in thumb reach. */
export function ScanDock({ scanner }) {
  const { mode, captureType, tags, choose } = scanner;
  const captureTypes = Object.entries(CAPTURE_ICONS)
    .filter(([type]) => type !== 'nfc' || tags.supported)
    .map(([type, icon]) => ({ value: type, icon, label: CAPTURE_LABELS[type] }));

  return (
    <View style={styles.dock}>
      {captureType === 'camera' ? (
        <ModeChip mode={mode} onPress={() => scanner.setChoosingMode(true)} />
      ) : (
        <Text inBar kind="strong" numberOfLines={2} style={[styles.name, styles.captureName]}>
          {CAPTURE_LABELS[captureType]}
        </Text>
      )}
      <Segments
        label={strings.scan.captureType}
        options={captureTypes}
        value={captureType}
        onChange={(type) => choose({ captureType: type })}
      />
      <Sheet
        visible={scanner.choosingMode}
        title={strings.scan.mode}
        onClose={() => scanner.setChoosingMode(false)}
      >
        <OptionList
          options={MODE_OPTIONS}
          value={mode}
          onChange={(chosen) => choose({ mode: chosen })}
        />
      </Sheet>
    </View>
  );
}

function ModeChip({ mode, onPress }) {
  const label = MODE_LABELS[mode];
  return (
    <Tappable
      aria-label={strings.scan.modeIs(label)}
      onPress={onPress}
      style={[styles.chip, smoked]}
    >
      <Icon name={MODE_ICONS[mode]} size={18} color={overCamera.ink} />
      <Text inBar kind="strong" numberOfLines={1} style={styles.name}>
        {label}
      </Text>
      <Icon name="chevron-up" size={14} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
    paddingHorizontal: spacing.betweenSections,
    paddingVertical: spacing.gap,
  },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 6,
    paddingHorizontal: spacing.betweenSections,
    borderRadius: heights.touch,
  },
  name: { flexShrink: 1 },
  captureName: { paddingLeft: spacing.gap },
});
