import { checkAnswer } from './answerChecks.js';
import { answerTo, readAnswer } from './answers.js';
import { questionsToAsk } from './conditions.js';

/**
 * Goes through what was entered for one scan, whose `subjects` the conditions read.
 *
 * @returns {Array<{ question, answer, problem?: string }>} for each question that is asked, its answer
 *   as it is stored, and why that cannot be submitted
 */
export function reviewAnswers({ questions, checks }, entered, subjects) {
  const asked = questionsToAsk(questions, entered, subjects);
  return asked.map((question, index) => {
    const given = answerTo(question, entered);
    const { value, problem } = readAnswer(question, given);
    if (problem) return { question, answer: given, problem };

    const { refusal, warning } = checkAnswer(checks, asked.slice(0, index + 1), entered, subjects);
    const answer = { questionId: question.id, prompt: given.prompt ?? question.prompt, value };
    if (given.mediaPath) answer.mediaPath = given.mediaPath;
    if (warning) answer.warning = warning;
    return { question, answer, problem: refusal };
  });
}

/** What is stored of a review without problems: no empty answer, unless a check warns of it. */
export function finishedAnswers(review) {
  return review
    .map(({ answer }) => answer)
    .filter(({ value, mediaPath, warning }) => value || mediaPath || warning);
}

/**
 * The steps of a batch, which is asked once, from the review of each of its scans. A question is asked if
 * any scan needs it, and holds the operator up only if no scan can take the answer.
 *
 * @returns {Array<{ question, problem?: string, warning?: string }>}
 */
export function stepsOf(questions, reviews) {
  const reviewed = reviews.flat();
  return questions.flatMap((question) => {
    const own = reviewed.filter((one) => one.question === question);
    if (own.length === 0) return [];
    const problem = own.every((one) => one.problem) ? own[0].problem : undefined;
    return { question, problem, warning: own.find(({ answer }) => answer.warning)?.answer.warning };
  });
}
