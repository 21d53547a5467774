import { ScrollView, StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

/** One choice among `options`, each `{ value, label }`, in a row that scrolls out to the screen's edges. */
export function ChipRow({ options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

function Chip({ label, chosen, onPress }) {
  const { text, card, line } = usePalette();
  const look = chosen
    ? { backgroundColor: text, borderColor: text }
    : { backgroundColor: card, borderColor: line };
  return (
    <Tappable role="radio" aria-checked={chosen} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, look]}>
        <Text kind="section" style={{ color: chosen ? card : text }}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
  target: { minHeight: heights.touch, justifyContent: 'center' },
  chip: {
    minHeight: heights.chip,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: corners.chip,
    borderWidth: 1,
  },
});
