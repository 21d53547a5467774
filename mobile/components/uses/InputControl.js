import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import { strings } from '../../locales/index.js';
import { smoked } from '../scan/Pill.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

const words = strings.uses.pad;

/** Sets what the next scan is saved with: In or Out, Stamp or Reward, or a quantity. */
export function InputControl({ workflow: { use, input, setInput, openSheet } }) {
  if (!use.input || use.input.afterRead) return null;

  if (use.input.type === 'choice') {
    return (
      <View role="radiogroup" aria-label={use.input.label} style={[styles.frame, styles.wide]}>
        {use.input.options.map((option) => (
          <Segment
            key={option}
            role="radio"
            aria-checked={option === input}
            label={option}
            lit={option === input}
            onPress={() => setInput(option)}
          />
        ))}
      </View>
    );
  }

  const quantity = Number(input ?? 1);
  return (
    <View style={styles.frame}>
      <Segment
        aria-label={words.nextQuantity(quantity)}
        label={words.quantity(quantity)}
        lit={Boolean(input)}
        onPress={() => openSheet({ kind: 'beforeRead' })}
      />
    </View>
  );
}

function Segment({ label, lit, ...button }) {
  return (
    <Tappable style={[styles.segment, lit && styles.lit]} {...button}>
      <Text
        inBar
        kind="strong"
        numberOfLines={1}
        style={{ color: lit ? overCamera.onInk : overCamera.ink }}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  frame: { ...smoked, flexDirection: 'row', padding: INSET, borderRadius: corners.button },
  wide: { flex: 1 },
  segment: {
    flexGrow: 1,
    minWidth: heights.row,
    minHeight: heights.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: corners.button - INSET,
  },
  lit: { backgroundColor: overCamera.ink },
});
