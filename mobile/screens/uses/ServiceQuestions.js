import { findUse } from '@scanstead/core/uses/index.js';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useId } from 'react';
import { Loaded } from '../../components/EmptyState.js';
import { QuestionFlow } from '../../components/questions/QuestionFlow.js';
import { goBack, Screen } from '../../components/Screen.js';
import { useAccount, usePhone } from '../../contexts/PhoneContext.js';

/**
 * A screen that asks questions for the service in the route, and then goes back to Scan.
 * `prepare({ phone, service, use, params })` resolves to the props of QuestionFlow, or to null when
 * a stale link leaves nothing to ask.
 */
export function ServiceQuestions({ prepare }) {
  const phone = usePhone();
  const params = useLocalSearchParams();
  const service = useAccount(({ services }) => services?.find(({ id }) => id === params.serviceId));
  const use = service && findUse(service);
  const query = useQuery({
    queryKey: ['serviceQuestions', useId()],
    queryFn: () => (use ? prepare({ phone, service, use, params }) : null),
    staleTime: 'static',
    gcTime: 0,
  });
  const flow = query.data;

  async function submit(answers) {
    await flow.onSubmit(answers);
    goBack();
  }

  if (flow === undefined) {
    return (
      <Screen title={service?.name}>
        <Loaded query={query} />
      </Screen>
    );
  }
  if (!service || !flow?.questions.length) return <Redirect href="/" />;
  return <QuestionFlow service={service} {...flow} onSubmit={submit} />;
}
