import { formatCount } from '@scanstead/core/common/text.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { ProgressBar } from '../ProgressBar.js';
import { Text } from '../Text.js';

const words = strings.useCases;

export function FoundBar({ progress }) {
  const tone = progress.left === 0 ? 'good' : 'accent';
  return (
    <ProgressBar
      label={words.progress(progress)}
      done={progress.found}
      total={progress.expected}
      tone={tone}
    />
  );
}

export function ProgressSummary({ progress }) {
  return (
    <View style={styles.summary}>
      <View accessible style={styles.count}>
        <Text kind="tabTitle">{formatCount(progress.found)}</Text>
        <Text muted style={styles.outOf}>
          {words.outOf(progress)}
        </Text>
      </View>
      <FoundBar progress={progress} />
    </View>
  );
}

/** Names only, so that a blind count stays blind. */
export function RowsLeft({ progress: { expected, left, rowsLeft } }) {
  if (expected === 0) return <Banner tone="neutral" message={words.left.nothingExpected} />;
  if (left === 0) return <Banner tone="good" message={words.left.none} />;

  const unlisted = left - rowsLeft.length;
  return (
    <ListSection note={unlisted > 0 ? words.left.more(unlisted) : null}>
      {rowsLeft.map(({ value, response }) => (
        <ListRow key={value} label={response || value} description={response ? value : null} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap, paddingHorizontal: 4 },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  outOf: { flexShrink: 1 },
});
