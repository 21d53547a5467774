import { answerTo } from '@scanstead/core/useCases/parts/verdicts.js';
import { findScans } from '../storage/scans.js';

/** A lead's `scan`, and its contact as `answers` to these questions: as typed, or else from the badge. */
export async function loadContact({ db }, scanId, questions) {
  const [scan] = await findScans(db, [scanId]);
  const answers = questions
    .map(({ id }) => ({ questionId: id, value: answerTo(scan, id) || scan.details[id] }))
    .filter(({ value }) => value);
  return { scan, answers };
}
