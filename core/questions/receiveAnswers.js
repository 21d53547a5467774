import { warningWithAnswers } from '../checks/warnings.js';
import { isStillAccepted } from '../verdict/results.js';
import { checkAnswer } from './answerChecks.js';
import { readAnswer } from './answers.js';
import { subjectsOfScan } from './conditions.js';
import { withPrompts } from './prompts.js';

const THREE_DECIMALS = /^-?\d+\.\d{3}$/;

/**
 * Completes the answers that an upload has brought to a scan, or refuses them. A phone has checked its
 * answers against the questions that it had, so they are stored as they are. A script's are checked here.
 *
 * @param {object} scan with its verdict and the upload's answers
 * @param {object} given `before` is the scan as it was stored, if it was
 * @returns {{ scan } | { error: { code, message, field } }}
 */
export function receiveAnswers(scan, { upload, before, service, timeZone }) {
  if (!scan.answeredAt || scan.answeredAt === before?.answeredAt) return { scan };
  // A phone posts a live scan at the read, and its answers only as a later change.
  const isFromPhone = upload.shown || Boolean(before && upload.deviceId);
  const posted = withPrompts(service, scan.answers);
  const { answers, error } = isFromPhone
    ? { answers: posted }
    : checkPosted(posted, { service, scan, timeZone });
  if (error) return { error };
  const warning = warningWithAnswers(scan.warning, before?.answers ?? [], answers);
  return { scan: { ...scan, answers, warning } };
}

function checkPosted(posted, { service, scan, timeZone }) {
  const answered = service.questions.filter(({ id }) =>
    posted.some(({ questionId }) => questionId === id),
  );
  const questionOf = ({ questionId }) => answered.find(({ id }) => id === questionId);
  const readable = posted.map((answer) => withClearDecimals(questionOf(answer), answer));
  const checks = isStillAccepted(scan) ? service.checks : [];
  const subjects = subjectsOfScan(service, scan, timeZone);

  const answers = [...posted];
  for (const [index, answer] of posted.entries()) {
    const question = questionOf(answer);
    if (!question) continue;
    const asked = answered.slice(0, answered.indexOf(question) + 1);
    const { refusal, warning } = checkAnswer(checks, asked, readable, subjects);
    const { value, problem = refusal } = readAnswer(question, readable[index]);
    if (problem) return { error: refusalOf(`answers.${index}.value`, question, problem) };
    const isRespelled = question.type === 'number' && Number.isNaN(Number(answer.value));
    answers[index] = { ...answer, ...(isRespelled && { value }), ...(warning && { warning }) };
  }
  return { answers };
}

/** A person's 1.125 could mean thousands, but a script's cannot. */
function withClearDecimals(question, answer) {
  const isMistakable = question?.type === 'number' && THREE_DECIMALS.test(answer.value);
  return isMistakable ? { ...answer, value: `${answer.value}0` } : answer;
}

function refusalOf(field, { prompt }, problem) {
  return {
    code: 'invalid_input',
    message: `The answer to "${prompt}" is refused: ${problem}`,
    field,
  };
}
