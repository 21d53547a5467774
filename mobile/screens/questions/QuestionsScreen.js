import { hasQuestions, questionsForScan } from '@scanstead/core/questions/questionsForScan.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { EmptyState, Loaded } from '../../components/EmptyState.js';
import { showNotice } from '../../components/Notices.js';
import { AskedScans } from '../../components/questions/AskedScans.js';
import { QuestionFlow } from '../../components/questions/QuestionFlow.js';
import { goBack, Screen } from '../../components/Screen.js';
import { useKnownService, usePhone, useTimeZone } from '../../contexts/PhoneContext.js';
import { useScans } from '../../hooks/history/useScans.js';
import { strings } from '../../locales/index.js';
import { findDraft, keepDraft, submitAnswers } from '../../scanning/answerDrafts.js';

const words = strings.questions;

export function QuestionsScreen() {
  const { serviceId, scanIds = '', askAt = 'scan' } = useLocalSearchParams();
  const service = useKnownService(serviceId);
  const timeZone = useTimeZone();
  const query = useScans(String(scanIds).split(','));

  const isAsked = (scan) =>
    scan.serviceId === service?.id && hasQuestions(service, scan, timeZone, askAt);
  const scans = query.data?.filter(isAsked) ?? [];
  if (scans.length > 0) {
    const key = scans.map(({ id }) => id).join();
    return <ScanQuestions key={key} service={service} scans={scans} askAt={askAt} />;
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

  useEffect(() => {
    return () => {
      const unfinished = findDraft(phone, asking);
      if (unfinished) keepDraft(phone, { ...unfinished, isOpen: false });
    };
  }, [phone, asking]);

  function keepProgress(progress) {
    keepDraft(phone, { ...asking, ...progress, isOpen: true });
  }

  async function submit(answers, entered) {
    const refused = await submitAnswers(phone, { service, scans, askAt }, entered);
    if (refused.length === 0) return goBack();
    showNotice(words.stillOpen(refused.length, refused[0].problem), 'warning');
    return router.setParams({ scanIds: refused.map(({ id }) => id).join() });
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
      scans={scans}
      initialAnswers={scans[0].answers}
      draft={draft}
      header={<AskedScans scans={scans} />}
      onProgress={keepProgress}
      onSubmit={submit}
      onLeave={leave}
    />
  );
}
