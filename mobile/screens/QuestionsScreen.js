import { questionsToAsk } from '@scanstead/core/answers.js';
import { questionsForScan } from '@scanstead/core/questions.js';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { EmptyState, Loaded } from '../components/EmptyState.js';
import { showNotice } from '../components/Notices.js';
import { AskedScans } from '../components/questions/AskedScans.js';
import { QuestionFlow } from '../components/questions/QuestionFlow.js';
import { goBack, Screen } from '../components/Screen.js';
import { useAssignedService, usePhone } from '../contexts/PhoneContext.js';
import { useKioskIdle } from '../hooks/useKiosk.js';
import { useScans } from '../hooks/useScans.js';
import { strings } from '../locales/index.js';
import { findDraft, keepDraft, submitAnswers } from '../scanning/answerDrafts.js';

const words = strings.questions;
const KIOSK_PATIENCE_MS = 120_000;

export function QuestionsScreen() {
  const { serviceId, scanIds = '', askAt = 'scan' } = useLocalSearchParams();
  const service = useAssignedService(serviceId);
  const query = useScans(String(scanIds).split(','));

  const isAsked = (scan) =>
    scan.serviceId === service?.id &&
    questionsToAsk(questionsForScan(service, scan, askAt), []).length > 0;
  const scans = query.data?.filter(isAsked) ?? [];
  if (scans.length > 0) {
    return <ScanQuestions key={scans[0].id} service={service} scans={scans} askAt={askAt} />;
  }

  const action = { label: strings.common.close, onPress: goBack };
  return (
    <Screen title={words.title}>
      <Loaded query={query}>
        {() => <EmptyState icon="help-circle-outline" {...words.nothingToAsk} action={action} />}
      </Loaded>
    </Screen>
  );
}

function ScanQuestions({ service, scans, askAt }) {
  const phone = usePhone();
  const [asking] = useState({ serviceId: service.id, scanIds: scans.map(({ id }) => id), askAt });
  const [draft] = useState(() => findDraft(phone, asking));
  const noteActivity = useKioskIdle(KIOSK_PATIENCE_MS);

  useEffect(() => {
    return () => {
      const unfinished = findDraft(phone, asking);
      if (unfinished) keepDraft(phone, { ...unfinished, isOpen: false });
    };
  }, [phone, asking]);

  function keepProgress(progress) {
    noteActivity();
    keepDraft(phone, { ...asking, ...progress, isOpen: true });
  }

  async function submit(answers) {
    await submitAnswers(phone, { service, scans, askAt }, answers);
    goBack();
  }

  function leave() {
    if (askAt === 'scan' && scans[0].unanswered && !service.kiosk) {
      showNotice(words.left, 'neutral');
    }
    goBack();
  }

  const applying = new Set(scans.flatMap((scan) => questionsForScan(service, scan, askAt)));
  return (
    <QuestionFlow
      service={service}
      questions={service.questions.filter((question) => applying.has(question))}
      initialAnswers={scans[0].answers}
      draft={draft}
      header={<AskedScans scans={scans} />}
      onProgress={keepProgress}
      onSubmit={submit}
      onLeave={leave}
    />
  );
}
