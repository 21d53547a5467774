import { readCell } from '@scanstead/core/cells/readCell.js';
import { MAX_NAME_LENGTH } from '@scanstead/core/common/limits.js';
import { conditionsOf } from '@scanstead/core/questions/conditions.js';
import { questionInputSchema, TYPES_WITH_OPTIONS } from '@scanstead/core/schemas/question.js';
import { z } from 'zod';
import { asTypedConditions, typedConditionsSchema } from './typedConditions.js';

export const TYPES_WITH_PATTERN = ['text', 'secondaryScan'];

/** A question as its form holds it: options one a line, and `showIf` among the other conditions. */
export function asTypedQuestion(question) {
  return {
    ...question,
    options: question.options.join('\n'),
    when: asTypedConditions(conditionsOf(question)),
  };
}

/** The way back, for a question that follows those `before`. What its type has no use for is dropped. */
export function typedQuestionSchema(before) {
  return z.looseObject({ when: typedConditionsSchema(before) }).transform(readQuestion);
}

function readQuestion(typed, context) {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });

  function bound(field) {
    const text = String(typed[field] ?? '').trim();
    if (typed.type !== 'number' || text === '') return null;
    if (typeof typed[field] === 'number') return typed[field];
    const { value, problem } = readCell('signedNumber', text);
    if (problem) refuse(field, problem);
    return problem ? null : Number(value);
  }

  const { data, error } = questionInputSchema.safeParse({
    ...typed,
    ...withShowIf(typed.when),
    options: TYPES_WITH_OPTIONS.includes(typed.type) ? distinctLines(typed.options) : [],
    validateRegex: TYPES_WITH_PATTERN.includes(typed.type) ? typed.validateRegex : null,
    min: bound('min'),
    max: bound('max'),
  });
  error?.issues.forEach(({ path, message }) => refuse(path[0], message));
  return data;
}

/** A first condition that `showIf` can hold goes there, where customers' scripts look for it. */
function withShowIf(when) {
  const [{ subject, name, op, value } = {}, ...others] = when;
  const fits = subject === 'answer' && op === 'is' && value?.length <= MAX_NAME_LENGTH;
  return fits
    ? { showIf: { questionId: name, equals: value }, when: others }
    : { showIf: null, when };
}

function distinctLines(text) {
  const lines = text.split('\n').map((line) => line.trim());
  return [...new Set(lines.filter(Boolean))];
}
