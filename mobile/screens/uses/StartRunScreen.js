import { strings } from '../../locales/index.js';
import { questionsAtRunStart } from '../../scanning/progress.js';
import { startRun } from '../../scanning/runs.js';
import { ServiceQuestions } from './ServiceQuestions.js';

const words = strings.uses.run;

export function StartRunScreen() {
  return <ServiceQuestions prepare={prepare} />;
}

async function prepare({ phone, service, use }) {
  if (!use.run) return null;
  return {
    title: words.fresh(use.run.noun),
    submitLabel: words.startScanning,
    questions: await questionsAtRunStart(phone, service),
    onSubmit: (answers) => startRun(phone, service, answers),
  };
}
