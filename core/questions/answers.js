/** `answers` is a list of `{ questionId, prompt, value, mediaPath }`, with values as they were entered. */

import { readCell } from '../cells/readCell.js';
import { MAX_VALUE_LENGTH } from '../common/limits.js';
import { matchesWhole } from '../common/patterns.js';
import { formatCount, storableText } from '../common/text.js';
import { TYPES_WITH_OPTIONS } from '../schemas/question.js';

const TYPES_WITH_PATTERN = ['text', 'number', 'secondaryScan'];

export function answerTo({ id }, answers) {
  return answers.find(({ questionId }) => questionId === id) ?? { questionId: id, value: '' };
}

export function withAnswer(answers, answer) {
  return [...answers.filter(({ questionId }) => questionId !== answer.questionId), answer];
}

/** @returns {{ value: string } | { problem: string }} the value to store, or why there is none */
export function readAnswer(question, answer) {
  if (answer.mediaPath) return { value: '' };
  const { value, problem } = readValue(question, answer.value);
  if (problem) return { problem };
  const broken = brokenRule(question, value, answer.value);
  return broken ? { problem: broken } : { value };
}

function readValue({ type }, entered) {
  if (type === 'number') return readCell('signedNumber', entered);
  return { value: storableText(type === 'text' ? entered.trim() : entered) };
}

function brokenRule({ type, required, options, validateRegex, min, max }, value, entered) {
  if (value === '') return required ? 'This question needs an answer.' : null;
  if (value.length > MAX_VALUE_LENGTH) {
    return `Use at most ${formatCount(MAX_VALUE_LENGTH)} characters.`;
  }
  if (TYPES_WITH_OPTIONS.includes(type) && !options.includes(value)) {
    return 'Choose one of the options.';
  }
  if (type === 'number' && Number(value) < (min ?? -Infinity)) return `Enter ${min} or more.`;
  if (type === 'number' && Number(value) > (max ?? Infinity)) return `Enter ${max} or less.`;
  if (!validateRegex || !TYPES_WITH_PATTERN.includes(type)) return null;
  // 2.50 is stored as 2.5, yet it is what a pattern of two decimals asks for.
  const spellings = type === 'number' ? [value, entered.trim().replace(',', '.')] : [value];
  const matches = spellings.some((spelling) => matchesWhole(validateRegex, spelling));
  return matches ? null : 'This is not in the expected form. Check it and try again.';
}
