import { findScans } from '../storage/scans.js';

/** A lead's contact as answers to these questions: what was typed, or else what the badge said. */
export async function contactAnswers({ db }, scanId, questions) {
  const [{ answers, details }] = await findScans(db, [scanId]);
  const typed = (id) => answers.find(({ questionId }) => questionId === id)?.value;
  return questions
    .map(({ id }) => ({ questionId: id, value: typed(id) || details[id] }))
    .filter(({ value }) => value);
}
