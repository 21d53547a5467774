import { formatValue } from '@scanstead/client/reports/format.js';
import { StyleSheet, View } from 'react-native';
import { corners, spacing } from '../../constants/metrics.js';
import { Card } from '../Card.js';
import { Text } from '../Text.js';

/** A report's headline figures, two to a row while they fit. */
export function Figures({ figures, timeZone }) {
  return (
    <View style={styles.grid}>
      {figures.map((figure) => {
        const value = formatValue(figure.value, figure, timeZone);
        return (
          <Card
            key={figure.id}
            accessible
            aria-label={`${figure.label}: ${value}`}
            style={styles.figure}
          >
            <Text kind="section" muted>
              {figure.label}
            </Text>
            <Text kind="tabTitle" tone={figure.tone}>
              {value}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  figure: {
    flexGrow: 1,
    minWidth: '48.6%',
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.betweenSections,
    borderRadius: corners.rowGroup,
  },
});
