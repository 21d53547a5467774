import { RESULT_LABELS, toneOfScan } from '@scanstead/client/labels.js';
import { responseText, RESULT_ICONS } from '@scanstead/client/scanFacts.js';
import { valueSummary } from '@scanstead/client/valueText.js';
import { StyleSheet, View } from 'react-native';
import { corners, spacing } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';

/** What the questions are about. They open over the result card, so this repeats its verdict. */
export function AskedScans({ scans }) {
  const [scan] = scans;
  const tone = toneOfScan(scan);
  const backgroundColor = usePalette()[tone].tint;
  if (scans.length > 1) {
    return <Banner tone="accent" icon="layers" message={strings.questions.batch(scans.length)} />;
  }

  // A lead's name comes from the badge, and not from a row.
  const name = responseText(scan) || scan.details.name;
  const note = scan.warning || scan.reason;
  return (
    <View style={[styles.box, { backgroundColor }]}>
      <Icon name={RESULT_ICONS[scan.result]} tone={tone} size={26} />
      <View style={styles.words}>
        <Text inBar kind="strong" tone={tone} numberOfLines={3}>
          {[RESULT_LABELS[scan.result], name].filter(Boolean).join(' · ')}
        </Text>
        <Text inBar kind="code" numberOfLines={1} ellipsizeMode="middle">
          {valueSummary(scan.value)}
        </Text>
        {note ? (
          <Text kind="section" tone={tone}>
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.betweenSections,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: corners.input,
  },
  words: { flex: 1 },
});
