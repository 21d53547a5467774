import { StyleSheet, View } from 'react-native';
import { corners, spacing } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';

export function Card({ style, ...rest }) {
  const { card, line } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: card, borderColor: line }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: corners.card,
    borderWidth: 1,
    padding: spacing.inCard,
    gap: spacing.betweenSections,
  },
});
