import { describeAnswers } from '@scanstead/client/scanFacts.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { useUploads } from '../../hooks/useScans.js';
import { strings } from '../../locales/index.js';
import { ListSection } from '../ListSection.js';
import { AnswerPicture } from '../questions/AnswerPicture.js';
import { Tag } from '../Tag.js';
import { Text } from '../Text.js';
import { RetryBanner } from './RetryBanner.js';
import { syncTag } from './scanTags.js';

const words = strings.history;

export function AnswerList({ scan, service }) {
  const uploads = useUploads(scan);
  if (scan.answers.length === 0) return null;

  return (
    <ListSection title={words.answers}>
      {describeAnswers(scan.answers, service).map((answer) => (
        <Answer
          key={answer.questionId}
          answer={answer}
          upload={uploads.find(({ questionId }) => questionId === answer.questionId)}
        />
      ))}
    </ListSection>
  );
}

function Answer({ answer: { type, prompt, value, mediaPath }, upload }) {
  return (
    <View style={styles.answer}>
      <Text kind="detail" muted>
        {prompt}
      </Text>
      {mediaPath ? (
        <AnswerPicture type={type} prompt={prompt} mediaPath={mediaPath} />
      ) : (
        <Text kind={type === 'secondaryScan' ? 'code' : 'body'} selectable>
          {value}
        </Text>
      )}
      {upload?.syncState === 'pending' ? <Tag {...syncTag(upload)} /> : null}
      {upload?.syncError ? <RetryBanner message={words.notSent(upload.syncError)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: spacing.betweenSections },
});
