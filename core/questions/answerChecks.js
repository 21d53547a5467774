import { namesRead } from '../checks/conditions.js';
import { runChecks } from '../checks/runChecks.js';
import { joinWarnings } from '../checks/warnings.js';
import { readsOnly } from './conditions.js';

/**
 * What the service's checks say of the answer to the last of the questions `asked` so far. A check runs
 * at the last question that it reads, and not at all when one of its questions was skipped.
 *
 * @returns {{ refusal?: string, warning: string }}
 */
export function checkAnswer(checks, asked, answers, subjects) {
  const due = checks.filter(
    ({ when }) => namesRead(when, 'answer').includes(asked.at(-1).id) && readsOnly(when, asked),
  );
  const applied = runChecks(due, { ...subjects, answers });
  const warnings = applied.filter((one) => !blocks(one)).map(({ message }) => message);
  return { refusal: applied.find(blocks)?.message, warning: joinWarnings(warnings) };
}

/** No answer can mend a cell that cannot be compared, so that only marks the scan. */
function blocks({ outcome, unreadable }) {
  return outcome === 'refuse' && (!unreadable || unreadable.subject === 'answer');
}
