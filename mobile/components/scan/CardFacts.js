import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { Text } from '../Text.js';

/** Short facts on a result card, each `{ label, value }`, such as "Seat 14C". */
export function CardFacts({ facts }) {
  if (facts.length === 0) return null;
  return (
    <View style={styles.facts}>
      {facts.map(({ label, value }) => (
        <Text key={label} kind="strong" style={styles.fact}>
          <Text muted>{label}</Text> {value}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter, rowGap: 2 },
  fact: { flexShrink: 1 },
});
