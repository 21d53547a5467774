import { notableMarksOf } from '@scanstead/client/scanFacts.js';
import { valueSummary } from '@scanstead/client/valueText.js';
import { clockTime } from '@scanstead/core/common/days.js';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useHasRoomInRow } from '../../hooks/useRoom.js';
import { Icon, IconTile } from '../Icon.js';
import { TagRow } from '../TagRow.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { resultTag, syncTag } from './scanTags.js';

/** More than fits a line. Laying out a whole QR code's text would make scrolling stutter. */
const CHARACTERS_SHOWN = 100;

/** The first and last rows of a day round off its card. */
export const ScanRow = memo(function ScanRow({ scan, serviceName, timeZone, isFirst, isLast }) {
  const { card, line } = usePalette();
  const hasRoom = useHasRoomInRow();
  const result = resultTag(scan);
  const tone = scan.voided ? 'neutral' : result.tone;
  const sync = syncTag(scan);
  const why = scan.result === 'invalid' ? scan.reason : scan.response;
  const edges = [styles.edges, isFirst && styles.first, isLast && styles.last];
  // Without room, the time and the sync state each go to a line of their own.
  const wide = hasRoom ? styles.fill : styles.wholeLine;

  return (
    <View style={[edges, { backgroundColor: card, borderColor: line }]}>
      <Tappable onPress={() => router.navigate(`/scans/${scan.id}`)} style={styles.row}>
        {hasRoom ? (
          <IconTile name={result.icon} tone={tone} />
        ) : (
          <Icon name={result.icon} tone={tone} />
        )}
        <View style={styles.words}>
          <View style={styles.line}>
            <Text
              kind="code"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={[wide, scan.voided && styles.struck]}
            >
              {valueSummary(scan.value).slice(0, CHARACTERS_SHOWN).replace(/\s+/g, ' ')}
            </Text>
            <Text inBar kind="caption" muted>
              {clockTime(scan.scannedAt, timeZone)}
            </Text>
          </View>
          <View style={styles.line}>
            <Text kind="detail" muted numberOfLines={2} style={wide}>
              {[result.label, why || serviceName].filter(Boolean).join(' · ')}
            </Text>
            <Icon name={sync.icon} tone={sync.tone} size={14} />
            <Text inBar kind="caption" tone={sync.tone}>
              {sync.label}
            </Text>
          </View>
          {scan.syncError ? (
            <Text kind="detail" tone="bad" numberOfLines={3}>
              {scan.syncError}
            </Text>
          ) : null}
          <TagRow tags={notableMarksOf(scan)} />
        </View>
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  edges: { borderWidth: 1, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: corners.rowGroup, borderTopRightRadius: corners.rowGroup },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corners.rowGroup,
    borderBottomRightRadius: corners.rowGroup,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.betweenSections,
    minHeight: heights.twoLineRow,
    padding: spacing.betweenSections,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  fill: { flex: 1 },
  wholeLine: { width: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
