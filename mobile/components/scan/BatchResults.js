import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { markColours } from '../../constants/overCamera.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { Tag } from '../Tag.js';
import { BatchRow } from './BatchRow.js';
import { NumberedPhoto } from './NumberedPhoto.js';
import { countVerdicts, verdictOf } from './outcomeFacts.js';
import { ReadingNotes } from './ReadingNotes.js';

const words = strings.scan.batch;
const CHECKING = { word: strings.scan.checking, tone: 'neutral', icon: 'hourglass' };

/** The photo with numbered boxes, above each code's result under the same number. */
export function BatchResults({ scanner: { service, kiosk, many, results }, photoSize }) {
  const { picture, reads, outcomes, finished } = many.found;
  const isSaving = results.savesUnderWay > 0;
  const rows = reads.map((read) => {
    const outcome = outcomes.find((saved) => saved.read.value === read.value);
    const verdict = !outcome && isSaving ? CHECKING : verdictOf(outcome ?? {});
    return { read, outcome, verdict, box: read.box, colours: markColours[verdict.tone] };
  });
  const refused = outcomes.filter(({ refusal }) => refusal);
  const hasQuestions = outcomes.some(({ scan }) => scan?.unanswered);

  const header = (
    <View style={styles.header}>
      <NumberedPhoto picture={picture} marks={rows} size={photoSize} />
      <ReadingNotes found={many.found} />
      <Banner message={results.problem} />
      {refused.length > 0 ? (
        <Banner message={words.notSaved(refused.length, refused[0].refusal.message)} />
      ) : null}
      <View style={styles.counts}>
        {countVerdicts(outcomes).map(({ kind, tone, icon, label }) => (
          <Tag key={kind} tone={tone} icon={icon} label={label} />
        ))}
      </View>
    </View>
  );

  return (
    <>
      <FlatList
        role="list"
        data={rows}
        keyExtractor={({ read }) => read.value}
        keyboardShouldPersistTaps="always"
        initialNumToRender={12}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <BatchRow
            service={service}
            row={item}
            number={index + 1}
            onChange={finished && !kiosk ? many.change : null}
          />
        )}
      />
      <Button
        label={hasQuestions ? words.answer : strings.common.done}
        busy={isSaving}
        onPress={many.close}
        style={styles.done}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.gap },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 4 },
  done: { marginHorizontal: spacing.gutter, marginVertical: spacing.betweenSections },
});
