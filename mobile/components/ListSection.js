import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, spacing } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { Card } from './Card.js';
import { Text } from './Text.js';

export function SectionTitle({ children }) {
  return (
    <Text kind="section" muted role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

/** A grey heading above one card of rows, with an optional `note` below. */
export function ListSection({ title, note, children }) {
  const divider = { borderTopWidth: 1, borderTopColor: usePalette().line };
  return (
    <View style={styles.section}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && divider}>
            {row}
          </View>
        ))}
      </Card>
      {note ? (
        <Text kind="detail" muted style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap },
  title: { paddingHorizontal: 4, paddingTop: spacing.gap },
  rows: { borderRadius: corners.rowGroup, padding: 0, gap: 0, overflow: 'hidden' },
  note: { paddingHorizontal: 4 },
});
