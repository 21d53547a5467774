import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import { useScanService, useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { setInput } from '../../scanning/session/inputs.js';
import { openSheet } from '../../scanning/session/sheets.js';
import { Icon } from '../Icon.js';
import { darkBackground } from '../scan/Pill.js';
import { OptionList } from '../SelectField.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

const words = strings.useCases.pad;

/** Sets what the next scan is saved with: a gate, In or Out, Stamp or Reward, or a quantity. */
export function InputControl({ input }) {
  const value = useScanState(({ inputs }) => inputs[input.name]);
  if (input.type !== 'choice') return <Quantity input={input} value={value} />;
  if (input.staffOnly) return <ChoiceFromList input={input} value={value} />;
  return <ChoiceSideBySide input={input} value={value} />;
}

/** An input's options as a list, for a sheet. */
export function InputOptions({ input, ...list }) {
  const options = input.options.map((option) => ({ value: option, label: option }));
  return <OptionList options={options} {...list} />;
}

function Quantity({ input, value }) {
  const session = useScanSession();
  const quantity = Number(value ?? 1);
  return (
    <View style={styles.frame}>
      <Segment
        aria-label={words.nextQuantity(quantity)}
        label={words.quantity(quantity)}
        lit={Boolean(value)}
        onPress={() => openSheet(session, { kind: 'beforeRead', input, value })}
      />
    </View>
  );
}

/** On a kiosk it is the admin's to set, or a visitor could pick the gate that admits their ticket. */
function ChoiceFromList({ input, value }) {
  const session = useScanSession();
  const { kiosk } = useScanService();
  const sheet = kiosk ? { kind: 'pinForSetUp' } : { kind: 'choice', input, value };
  const prompt = strings.scan.chooseInput(input.label);
  return (
    <View style={[styles.frame, styles.wider]}>
      <Segment
        aria-label={value ? `${input.label}: ${value}` : prompt}
        label={value ?? prompt}
        icon={kiosk ? 'lock-closed' : 'chevron-up'}
        lit={!value}
        onPress={() => openSheet(session, sheet)}
      />
    </View>
  );
}

function ChoiceSideBySide({ input, value }) {
  const session = useScanSession();
  return (
    <View role="radiogroup" aria-label={input.label} style={[styles.frame, styles.wide]}>
      {input.options.map((option) => (
        <Segment
          key={option}
          role="radio"
          aria-checked={option === value}
          label={option}
          lit={option === value}
          onPress={() => setInput(session, input, option)}
        />
      ))}
    </View>
  );
}

function Segment({ label, icon, lit, ...button }) {
  const color = lit ? overCamera.onInk : overCamera.ink;
  return (
    <Tappable style={[styles.segment, lit && styles.lit]} {...button}>
      <Text inBar kind="strong" numberOfLines={2} style={[styles.label, { color }]}>
        {label}
      </Text>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
    </Tappable>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  frame: { ...darkBackground, flexDirection: 'row', padding: INSET, borderRadius: corners.button },
  wide: { flex: 1 },
  wider: { flex: 1.35 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: 6,
    minWidth: heights.row,
    minHeight: heights.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: corners.button - INSET,
  },
  label: { flexShrink: 1 },
  lit: { backgroundColor: overCamera.ink },
});
