import { lastUseText } from '@scanstead/client/scanFacts.js';
import { countsAsUse } from '@scanstead/core/results.js';
import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { usePhone, useTimeZone } from '../../contexts/PhoneContext.js';
import { offersRecordAnyway } from '../../hooks/useAutoNext.js';
import { strings } from '../../locales/index.js';
import { recordAnyway, undoScan } from '../../scanning/changeScans.js';
import { Button, IconButton } from '../Button.js';
import { Card } from '../Card.js';
import { Tag } from '../Tag.js';
import { Text } from '../Text.js';
import { CodeNumber } from './NumberedPhoto.js';
import { remarksOn } from './outcomeFacts.js';

/** One code of a batch. Its scan can be changed only if there is an `onChange`. */
export function BatchRow({ service, row: { read, outcome, verdict, colours }, number, onChange }) {
  const phone = usePhone();
  const timeZone = useTimeZone();
  const scan = outcome?.scan;
  const remarks = [
    ...(outcome ? remarksOn(outcome) : []),
    scan && lastUseText(scan, timeZone),
    scan?.recordedAnyway && strings.scan.recordedAnyway,
  ].filter(Boolean);

  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.row}>
        <CodeNumber number={number} colours={colours} />
        <View style={styles.words}>
          <View style={styles.headline}>
            <Text kind="code" numberOfLines={2} style={styles.value}>
              {read.value}
            </Text>
            <Tag tone={verdict.tone} icon={verdict.icon} label={verdict.word} />
          </View>
          {remarks.length > 0 ? (
            <Text kind="detail" muted numberOfLines={3}>
              {remarks.join(' · ')}
            </Text>
          ) : null}
        </View>
        {onChange && scan && countsAsUse(scan) ? (
          <IconButton
            icon="arrow-undo-outline"
            label={`${strings.scan.undo} ${read.value}`}
            onPress={() => onChange(undoScan(phone, scan.id))}
            style={styles.undo}
          />
        ) : null}
      </View>
      {onChange && offersRecordAnyway(service, { scan }) ? (
        <Button
          kind="secondary"
          label={strings.scan.recordAnyway}
          onPress={() => onChange(recordAnyway(phone, service, scan.id))}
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
