import { inputOfRun, questionsAtRunEnd } from '@scanstead/core/useCases/runLines.js';
import { showNotice } from '../../components/Notices.js';
import { strings } from '../../locales/index.js';
import { closeRun, findOpenRun } from '../../scanning/runs.js';
import { ServiceQuestions } from './ServiceQuestions.js';

const words = strings.useCases.run;

export function CloseRunScreen() {
  return <ServiceQuestions prepare={prepare} />;
}

async function prepare({ phone, service, useCase, params }) {
  const run = await findOpenRun(phone, service);
  if (!run) return null;
  return {
    title: run.name || words.unnamed(useCase.run.noun),
    submitLabel: words.close(useCase.run.noun),
    questions: questionsAtRunEnd(service, {
      input: inputOfRun(run),
      missing: Number(params.missing),
    }),
    async onSubmit(answers) {
      await closeRun(phone, run, answers);
      showNotice(words.closed(useCase.run.noun));
    },
  };
}
