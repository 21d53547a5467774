import { SECTION_TITLES } from '@scanstead/client/scanDetail.js';
import { describeAnswers } from '@scanstead/client/scanFacts.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { useUploads } from '../../hooks/history/useScans.js';
import { strings } from '../../locales/index.js';
import { ListSection } from '../ListSection.js';
import { AnswerPicture } from '../questions/AnswerPicture.js';
import { Tag } from '../Tag.js';
import { Text } from '../Text.js';
import { RetryBanner } from './RetryBanner.js';
import { syncTag } from './scanTags.js';
import { ServerPicture } from './ServerPicture.js';

const words = strings.history;

export function AnswerList({ scan, service }) {
  const uploads = useUploads(scan);
  if (scan.answers.length === 0) return null;

  return (
    <ListSection title={SECTION_TITLES.answers}>
      {describeAnswers(scan.answers, service).map((answer) => (
        <Answer
          key={answer.questionId}
          scanId={scan.id}
          answer={answer}
          upload={uploads.find(({ questionId }) => questionId === answer.questionId)}
        />
      ))}
    </ListSection>
  );
}

function Answer({ scanId, answer, upload }) {
  return (
    <View style={styles.answer}>
      <Text kind="detail" muted>
        {answer.prompt}
      </Text>
      <AnswerValue scanId={scanId} answer={answer} upload={upload} />
      {upload?.syncState === 'pending' ? <Tag {...syncTag(upload)} /> : null}
      {upload?.syncError ? <RetryBanner message={words.notSent(upload.syncError)} /> : null}
    </View>
  );
}

function AnswerValue({ scanId, answer, upload }) {
  const { type, prompt, value, mediaPath } = answer;
  if (upload && !upload.onPhone) return <ServerPicture scanId={scanId} answer={answer} />;
  if (mediaPath) return <AnswerPicture type={type} prompt={prompt} mediaPath={mediaPath} />;
  return (
    <Text kind={type === 'secondaryScan' ? 'code' : 'body'} selectable>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: spacing.betweenSections },
});
