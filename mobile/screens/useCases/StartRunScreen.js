import { describeMoment } from '@scanstead/core/common/days.js';
import { scriptSchema } from '@scanstead/core/schemas/question.js';
import { EARLIER_COUNT } from '@scanstead/core/useCases/inventory.js';
import { answerTo } from '@scanstead/core/useCases/parts/verdicts.js';
import { strings } from '../../locales/index.js';
import { startRun } from '../../scanning/runs.js';
import { findEarlierCount, questionsAtRunStart } from '../../scanning/runStart.js';
import { correctedNow } from '../../state/clock.js';
import { ServiceQuestions } from './ServiceQuestions.js';

const words = strings.useCases;
const { questionId, add, recount } = EARLIER_COUNT;

export function StartRunScreen() {
  return <ServiceQuestions prepare={prepare} />;
}

async function prepare({ phone, service, useCase }) {
  if (!useCase.run) return null;
  const flow = { title: words.run.fresh(useCase.run.noun), submitLabel: words.run.startScanning };
  const questions = await questionsAtRunStart(phone, service);

  async function start(answers) {
    await startRun(phone, service, answers);
  }

  const addOrRecount = (answers, earlierCount) => ({
    ...flow,
    questions: [questionAbout(phone, earlierCount)],
    onSubmit: (choice) => start([...answers, ...choice]),
  });

  async function startCount(answers) {
    const earlierCount = await findEarlierCount(phone, service, answerTo({ answers }, 'bin'));
    if (earlierCount.latest || !earlierCount.isSure) return addOrRecount(answers, earlierCount);
    // Should a colleague start the same bin this moment, neither count replaces the other.
    return start([...answers, { questionId, value: add }]);
  }

  if (!useCase.run.mayRecount) return { ...flow, questions, onSubmit: start };
  if (questions.length > 0) return { ...flow, questions, onSubmit: startCount };
  return addOrRecount([], await findEarlierCount(phone, service, ''));
}

function questionAbout(phone, earlierCount) {
  const [question] = scriptSchema.parse([
    {
      id: questionId,
      type: 'choice',
      prompt: words.earlierCount.ask,
      options: [add, recount],
      required: true,
    },
  ]);
  return { ...question, prompt: `${whatIsKnown(phone, earlierCount)} ${question.prompt}` };
}

function whatIsKnown(phone, { latest, isSure }) {
  if (!latest) return isSure ? words.earlierCount.none : words.earlierCount.unknown;
  const { timeZone } = phone.account.getState().organisation;
  const when = describeMoment(latest.startedAt, correctedNow(phone), timeZone);
  return words.earlierCount.known({ ...latest, when });
}
