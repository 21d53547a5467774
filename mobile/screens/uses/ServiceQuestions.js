import { findUse } from '@scanstead/core/uses/index.js';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useId, useState } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { Loaded } from '../../components/EmptyState.js';
import { QuestionFlow } from '../../components/questions/QuestionFlow.js';
import { goBack, Screen } from '../../components/Screen.js';
import { useAssignedService, usePhone } from '../../contexts/PhoneContext.js';

/**
 * A screen that asks questions for the service in the route, and then goes back to Scan.
 * `prepare({ phone, service, use, params })` resolves to the props of QuestionFlow, or to null when
 * a stale link leaves nothing to ask.
 */
export function ServiceQuestions({ prepare }) {
  const phone = usePhone();
  const params = useLocalSearchParams();
  const service = useAssignedService(params.serviceId);
  const use = service && findUse(service);
  const query = useQuery({
    queryKey: ['serviceQuestions', useId()],
    queryFn: () => (use ? prepare({ phone, service, use, params }) : null),
    staleTime: 'static',
    gcTime: 0,
  });
  const flow = query.data;
  const [entered, setEntered] = useState([]);
  const [isSaved, setSaved] = useState(false);
  const isUnsaved = !isSaved && entered.some((answer) => !flow?.initialAnswers?.includes(answer));

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  async function submit(answers) {
    await flow.onSubmit(answers);
    setSaved(true);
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
        service={service}
        {...flow}
        onProgress={({ answers }) => setEntered(answers)}
        onSubmit={submit}
      />
    </>
  );
}
