import { warningWithAnswers } from '@scanstead/core/checks/warnings.js';
import { isUnanswered } from '@scanstead/core/questions/questionsForScan.js';
import { asVoided } from '@scanstead/core/verdict/results.js';
import { correctedNow } from '../state/clock.js';
import { queueMedia } from '../storage/media.js';
import { findScans, reviseScans } from '../storage/scans.js';
import { workSaved } from '../sync/triggers.js';
import { retryUnsavedReplies } from '../sync/unsavedReplies.js';

const UNDONE = 'Undone on the phone';

export async function undoScan(phone, id) {
  const [scan] = await voidScans(phone, [{ id }], UNDONE);
  return scan;
}

export function voidScans(phone, scans, reason) {
  const voided = { at: correctedNow(phone), reason, by: phone.account.getState().user.username };
  const ids = scans.map(({ id }) => id);
  return change(phone, ids, (saved) => asVoided(saved, voided));
}

export async function recordAnyway(phone, service, id) {
  const { timeZone } = phone.account.getState().organisation;
  const [scan] = await change(phone, [id], (saved) => ({
    recordedAnyway: true,
    unanswered: isUnanswered(service, { ...saved, recordedAnyway: true }, timeZone),
  }));
  return scan;
}

/** Gives each scan these answers to `questions`. Its answers to other questions stay. */
export function answerScans(phone, ids, questions, answers) {
  const isAsked = ({ questionId }) => questions.some(({ id }) => id === questionId);
  return change(phone, ids, (saved) => {
    const all = [...saved.answers.filter((answer) => !isAsked(answer)), ...answers];
    return {
      answers: all,
      warning: warningWithAnswers(saved.warning, saved.answers, all),
      answeredAt: laterThan(saved.answeredAt, correctedNow(phone)),
      unanswered: false,
    };
  });
}

/** The server keeps the answers with the latest time, even if the clock was corrected in between. */
function laterThan(last, now) {
  return last && last >= now ? new Date(Date.parse(last) + 1).toISOString() : now;
}

async function change(phone, ids, changesFor) {
  const scans = await phone.saveQueue(async () => {
    await retryUnsavedReplies(phone);
    const changed = (await findScans(phone.db, ids)).map((saved) => ({
      ...saved,
      ...changesFor(saved),
    }));
    await queueMedia(phone.db, 'scan', changed);
    await reviseScans(phone.db, changed);
    return changed;
  });
  await workSaved(phone);
  return scans;
}
