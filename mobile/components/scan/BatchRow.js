import { earlierScanText } from '@scanstead/client/scanFacts.js';
import { valueSummary } from '@scanstead/client/valueText.js';
import { isStillAccepted } from '@scanstead/core/verdict/results.js';
import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { useTimeZone } from '../../contexts/PhoneContext.js';
import { useScanService, useScanSession } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { offersRecordAnyway, remarksOn } from '../../scanning/outcomeFacts.js';
import { recordOutcomeAnyway, undoOutcome } from '../../scanning/session/corrections.js';
import { Button, IconButton } from '../Button.js';
import { Card } from '../Card.js';
import { Tag } from '../Tag.js';
import { Text } from '../Text.js';
import { CodeNumber } from './NumberedPhoto.js';

/** One code of a batch. */
export function BatchRow({ row: { read, outcome, verdict, colours }, number, mayChange }) {
  const session = useScanSession();
  const service = useScanService();
  const timeZone = useTimeZone();
  const scan = outcome?.scan;
  const remarks = [
    ...(outcome ? remarksOn(outcome) : []),
    scan && earlierScanText(scan, timeZone),
    scan?.recordedAnyway && strings.scan.recordedAnyway,
  ].filter(Boolean);

  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.row}>
        <CodeNumber number={number} colours={colours} />
        <View style={styles.words}>
          <View style={styles.headline}>
            <Text kind="code" numberOfLines={2} style={styles.value}>
              {valueSummary(read.value)}
            </Text>
            <Tag tone={verdict.tone} icon={verdict.icon} label={verdict.word} />
          </View>
          {remarks.length > 0 ? (
            <Text kind="detail" muted>
              {remarks.join(' · ')}
            </Text>
          ) : null}
        </View>
        {mayChange && scan && isStillAccepted(scan) ? (
          <IconButton
            icon="arrow-undo-outline"
            label={`${strings.scan.undo} ${read.value}`}
            onPress={() => undoOutcome(session, outcome)}
            style={styles.undo}
          />
        ) : null}
      </View>
      {mayChange && offersRecordAnyway(service, { scan }) ? (
        <Button
          kind="secondary"
          label={strings.scan.recordAnyway}
          onPress={() => recordOutcomeAnyway(session, outcome)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    minHeight: heights.row,
    gap: spacing.gap,
    padding: spacing.betweenSections,
    borderRadius: corners.button,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.betweenSections },
  words: { flex: 1, gap: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap },
  value: { flexShrink: 1 },
  undo: { margin: -spacing.gap },
});
