import { describeRow } from '@scanstead/client/admin/rows.js';
import { importWords as words } from '@scanstead/client/admin/words/imports.js';
import { ScrollView, StyleSheet, View } from 'react-native';
import { corners, spacing } from '../../constants/metrics.js';
import { Card } from '../Card.js';
import { resultTag } from '../history/scanTags.js';
import { ListRow } from '../ListRow.js';
import { ListSection, SectionTitle } from '../ListSection.js';
import { TagRow } from '../TagRow.js';
import { Text } from '../Text.js';

/** An import's figures and its skipped rows, with `children` between them. */
export function ImportSummary({ figures, skipped, children }) {
  return (
    <>
      <Card style={styles.figures}>
        {figures.map(({ label, value, tone }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <Text kind="heading" tone={tone}>
              {value}
            </Text>
            <Text kind="detail" muted>
              {label}
            </Text>
          </View>
        ))}
      </Card>
      {children}
      {skipped.length > 0 ? (
        <ListSection title={words.skipped}>
          {skipped.map(({ lines, reason }) => (
            <ListRow key={reason} label={lines} description={reason} />
          ))}
        </ListSection>
      ) : null}
    </>
  );
}

export function FileSample({ columns }) {
  return (
    <>
      <SectionTitle>{words.file}</SectionTitle>
      <Card style={styles.file}>
        <ScrollView horizontal contentContainerStyle={styles.columns}>
          {columns.map(({ heading, cells }) => (
            <View key={heading} style={styles.column}>
              <Text inBar kind="section" numberOfLines={1}>
                {heading}
              </Text>
              {cells.map((cell, row) => (
                <Text key={row} inBar kind="detail" muted numberOfLines={1}>
                  {cell || '–'}
                </Text>
              ))}
            </View>
          ))}
        </ScrollView>
      </Card>
    </>
  );
}

export function StoredSample({ sample }) {
  if (sample.length === 0) return null;
  return (
    <ListSection title={words.sample}>
      {sample.map((row) => (
        <ListRow key={row.value} label={row.value} labelKind="code" description={describeRow(row)}>
          <TagRow tags={[words.changes[row.change], resultTag({ result: row.status })]} />
        </ListRow>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, alignItems: 'center' },
  file: { borderRadius: corners.rowGroup, padding: 0, overflow: 'hidden' },
  columns: { gap: spacing.inCard, padding: spacing.gutter },
  column: { maxWidth: 220, gap: 6 },
});
