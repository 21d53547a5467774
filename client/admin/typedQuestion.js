import { readAnswer } from '@scanstead/core/answers.js';
import { questionInputSchema, TYPES_WITH_OPTIONS } from '@scanstead/core/schemas/question.js';
import { z } from 'zod';

const ANY_NUMBER = { type: 'number', options: [], min: null, max: null };

export const TYPES_WITH_PATTERN = ['text', 'secondaryScan'];

/** A question as its form holds it: options one a line, and the condition in two fields. */
export function asTypedQuestion({ options, showIf, ...question }) {
  return {
    ...question,
    options: options.join('\n'),
    dependsOn: showIf?.questionId ?? null,
    showIf: showIf?.equals ?? '',
  };
}

/** The way back. What the question's type has no use for is dropped. */
export const typedQuestionSchema = z.any().transform((typed, context) => {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });

  function bound(field) {
    const text = String(typed[field] ?? '').trim();
    if (typed.type !== 'number' || text === '') return null;
    if (typeof typed[field] === 'number') return typed[field];
    const { value, problem } = readAnswer(ANY_NUMBER, { value: text });
    if (problem) refuse(field, problem);
    return problem ? null : Number(value);
  }

  const equals = typed.showIf.trim();
  if (typed.dependsOn && !equals) refuse('showIf', 'Give the answer that leads to this question.');

  const { data, error } = questionInputSchema.safeParse({
    ...typed,
    options: TYPES_WITH_OPTIONS.includes(typed.type) ? distinctLines(typed.options) : [],
    validateRegex: TYPES_WITH_PATTERN.includes(typed.type) ? typed.validateRegex : null,
    showIf: typed.dependsOn ? { questionId: typed.dependsOn, equals } : null,
    min: bound('min'),
    max: bound('max'),
  });
  error?.issues.forEach(({ path, message }) => refuse(path[0], message));
  return data;
});

function distinctLines(text) {
  const lines = text.split('\n').map((line) => line.trim());
  return [...new Set(lines.filter(Boolean))];
}
