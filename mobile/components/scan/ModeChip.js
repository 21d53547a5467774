import { MODE_DESCRIPTIONS, MODE_LABELS } from '@scanstead/client/labels.js';
import { MODES } from '@scanstead/core/schemas/service.js';
import { StyleSheet } from 'react-native';
import { heights, spacing } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import { useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { useHasRoomInBar } from '../../hooks/useRoom.js';
import { strings } from '../../locales/index.js';
import { chooseMode } from '../../scanning/session/controls.js';
import { modeOf } from '../../scanning/session/selectors.js';
import { openSheet } from '../../scanning/session/sheets.js';
import { Icon } from '../Icon.js';
import { OptionList } from '../SelectField.js';
import { Sheet } from '../Sheet.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { darkBackground } from './Pill.js';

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

export function ModeChip() {
  const session = useScanSession();
  const mode = useScanState(modeOf);
  const label = MODE_LABELS[mode];
  const hasRoom = useHasRoomInBar();
  return (
    <Tappable
      aria-label={strings.scan.modeIs(label)}
      onPress={() => openSheet(session, { kind: 'mode' })}
      style={[styles.chip, darkBackground]}
    >
      {hasRoom ? <Icon name={MODE_ICONS[mode]} size={18} color={overCamera.ink} /> : null}
      <Text
        inBar
        kind={hasRoom ? 'strong' : 'section'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {label}
      </Text>
      <Icon name="chevron-up" size={14} />
    </Tappable>
  );
}

export function ModeSheet({ onClose }) {
  const session = useScanSession();
  const mode = useScanState(modeOf);
  return (
    <Sheet title={strings.scan.mode} onClose={onClose}>
      <OptionList
        options={MODE_OPTIONS}
        value={mode}
        onChange={(chosen) => chooseMode(session, chosen)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 4,
    paddingLeft: spacing.betweenSections,
    paddingRight: spacing.gap,
    borderRadius: heights.touch,
  },
  name: { flexShrink: 1 },
});
