import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { markColours } from '../../constants/overCamera.js';
import { useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { countVerdicts, verdictOf } from '../../scanning/outcomeFacts.js';
import { closeBatch } from '../../scanning/session/batch.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { TagRow } from '../TagRow.js';
import { BatchRow } from './BatchRow.js';
import { NumberedPhoto } from './NumberedPhoto.js';
import { ReadingNotes } from './ReadingNotes.js';

const words = strings.scan.batch;
const CHECKING = { word: strings.scan.checking, tone: 'neutral', icon: 'hourglass' };

/** The photo with numbered boxes, above each code's result under the same number. */
export function BatchResults({ batch, photoSize }) {
  const session = useScanSession();
  const problem = useScanState((state) => state.problem);
  const isSaving = useScanState(({ savesUnderWay }) => savesUnderWay > 0);
  const { picture, reads, outcomes, finished } = batch;
  const rows = reads.map((read) => {
    const outcome = outcomes.find((saved) => saved.read.value === read.value);
    const verdict = !outcome && isSaving ? CHECKING : verdictOf(outcome ?? {});
    return { read, outcome, verdict, box: read.box, colours: markColours[verdict.tone] };
  });
  const refused = outcomes.filter(({ refusal }) => refusal);
  const hasQuestions = outcomes.some(({ scan }) => scan?.unanswered);

  const header = (
    <View style={styles.header}>
      <NumberedPhoto picture={picture} marks={rows} unread={batch.unread} size={photoSize} />
      <ReadingNotes found={batch} />
      <Banner message={problem} />
      {refused.length > 0 ? (
        <Banner message={words.notSaved(refused.length, refused[0].refusal.message)} />
      ) : null}
      <TagRow tags={countVerdicts(outcomes)} />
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
          <BatchRow row={item} number={index + 1} mayChange={finished} />
        )}
      />
      <Button
        label={hasQuestions ? words.answer : strings.common.done}
        busy={isSaving}
        onPress={() => closeBatch(session)}
        style={styles.done}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.gap },
  done: { marginHorizontal: spacing.gutter, marginVertical: spacing.betweenSections },
});
