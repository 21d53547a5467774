import { columnLabel } from '@scanstead/client/columnLabel.js';
import { cardCellsOf } from '@scanstead/core/checks/copiedCells.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { Text } from '../Text.js';

/** The cells of the scanned row that the service's card shows, such as "Seat 14C". */
export function CardCells({ service, scan }) {
  const cells = cardCellsOf(service, scan);
  if (cells.length === 0) return null;
  return (
    <View style={styles.cells}>
      {cells.map(({ label, value }) => (
        <Text key={label} kind="strong" numberOfLines={3} style={styles.cell}>
          <Text muted>{columnLabel(label)}</Text> {value}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter, rowGap: 2 },
  cell: { flexShrink: 1 },
});
