import { columnLabel } from '@scanstead/client/columnLabel.js';
import { earlierScanText, marksOf } from '@scanstead/client/scanFacts.js';
import { valueSummary } from '@scanstead/client/valueText.js';
import { describeGs1Fields } from '@scanstead/core/barcodes/gs1Display.js';
import { cardCellsOf } from '@scanstead/core/checks/copiedCells.js';
import { QUOTA_REFUSAL } from '@scanstead/core/intake/quota.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { useTimeZone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { remarksOn } from '../../scanning/outcomeFacts.js';
import { TagRow } from '../TagRow.js';
import { Text } from '../Text.js';
import { CardFacts } from './CardFacts.js';

/** The body of a saved scan's card, with what its use case adds as `children`. */
export function ScanDetails({ service, scan, children }) {
  const timeZone = useTimeZone();
  // A use case shows the response itself, as the name of what was scanned.
  const remarks = remarksOn({ scan: service.use ? { ...scan, response: '' } : scan });
  const earlierScan = earlierScanText(scan, timeZone, { withAccount: !service.kiosk });
  const [lead, ...others] = [...remarks, earlierScan].filter(Boolean);
  const cells = cardCellsOf(service, scan).map((cell) => ({
    ...cell,
    label: columnLabel(cell.label),
  }));
  const marks = marksOf(scan).filter(({ id }) => id !== 'voided');

  return (
    <>
      {lead ? (
        <Text kind="heading" tone={scan.warning || scan.unchecked ? 'warning' : null}>
          {lead}
        </Text>
      ) : null}
      {others.map((remark, index) => (
        <Text key={index}>{remark}</Text>
      ))}
      {children}
      <CardFacts facts={cells} />
      <Value value={scan.value} muted={Boolean(lead || service.use)} />
      {describeGs1Fields(scan.gs1, scan.scannedAt).map(({ id, label, text }) => (
        <View key={id} style={styles.field}>
          <Text kind="detail" muted style={styles.label}>
            {label}
          </Text>
          <Text kind="section" style={styles.fieldText}>
            {text}
          </Text>
        </View>
      ))}
      <TagRow tags={marks} />
    </>
  );
}

export function RefusalDetails({ read, refusal }) {
  return (
    <>
      <Text kind="heading">{refusal.message}</Text>
      {refusal.code === QUOTA_REFUSAL.code ? <Text>{strings.scan.quotaAdvice}</Text> : null}
      <Value value={read.value} muted />
    </>
  );
}

function Value({ value, muted }) {
  return (
    <Text kind="code" muted={muted} numberOfLines={3}>
      {valueSummary(value)}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', gap: spacing.gutter },
  label: { maxWidth: '55%' },
  fieldText: { flex: 1, textAlign: 'right' },
});
