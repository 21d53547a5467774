import { router } from 'expo-router';
import { EmptyState } from '../components/EmptyState.js';
import { Screen } from '../components/Screen.js';
import { useReportError } from '../hooks/useDiagnostics.js';
import { strings } from '../locales/index.js';

const { fault, deadLink } = strings.account;

/** Replaces the app when a screen throws. `retry` starts it again from its first screen. */
export function FaultScreen({ error, retry }) {
  useReportError(error);
  return <DeadEnd icon="alert-circle-outline" words={fault} onBack={retry} />;
}

export function DeadLinkScreen() {
  return <DeadEnd icon="compass-outline" words={deadLink} onBack={() => router.replace('/')} />;
}

function DeadEnd({ icon, words, onBack }) {
  const action = { label: fault.back, onPress: onBack };
  return (
    <Screen>
      <EmptyState icon={icon} title={words.title} message={words.message} action={action} />
    </Screen>
  );
}
