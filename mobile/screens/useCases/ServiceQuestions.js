import { findUseCase } from '@scanstead/core/useCases/index.js';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useId, useState } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { Loaded } from '../../components/EmptyState.js';
import { QuestionFlow } from '../../components/questions/QuestionFlow.js';
import { goBack, Screen } from '../../components/Screen.js';
import { useKnownService, usePhone } from '../../contexts/PhoneContext.js';

/**
 * A screen that asks questions for the service in the route, and then goes back to Scan.
 * `prepare({ phone, service, useCase, params })` resolves to the props of QuestionFlow, or to null when
 * a stale link leaves nothing to ask. Their `onSubmit` may resolve to the props of a follow-up.
 */
export function ServiceQuestions({ prepare }) {
  const phone = usePhone();
  const params = useLocalSearchParams();
  const service = useKnownService(params.serviceId);
  const useCase = service && findUseCase(service);
  const query = useQuery({
    queryKey: ['serviceQuestions', useId()],
    queryFn: () => (useCase ? prepare({ phone, service, useCase, params }) : null),
    staleTime: 'static',
    gcTime: 0,
  });
  const [followUp, setFollowUp] = useState(null);
  const flow = followUp ?? query.data;
  const [entered, setEntered] = useState([]);
  const [isSaved, setSaved] = useState(false);
  const isUnsaved = !isSaved && entered.some((answer) => !flow?.initialAnswers?.includes(answer));

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  async function submit(answers) {
    const next = await flow.onSubmit(answers);
    if (next) setFollowUp(next);
    else setSaved(true);
  }

  if (flow === undefined) {
    return (
      <Screen title={service?.name}>
        <Loaded query={query} />
      </Screen>
    );
  }
  if (!service || !flow?.questions.length) return <Redirect href="/" />;
  return (
    <>
      <DiscardGuard when={isUnsaved} />
      <QuestionFlow
        key={flow.questions[0].id}
        service={service}
        {...flow}
        onProgress={({ answers }) => setEntered(answers)}
        onSubmit={submit}
      />
    </>
  );
}
