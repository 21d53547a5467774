import { StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/PaletteContext.js';

export function ProgressBar({ label, done, total, tone = 'accent' }) {
  const palette = usePalette();
  const percent = total > 0 ? Math.round(100 * Math.min(done / total, 1)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.line }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[tone].ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
