import { z } from 'zod';
import { conditionProblem } from '../checks/conditionProblem.js';
import { LIST_OPERATORS, namesRead, OPERATORS } from '../checks/conditions.js';
import { SUBJECTS } from '../checks/subjects.js';
import { MAX_NAME_LENGTH, MAX_PATTERN_LENGTH } from '../common/limits.js';
import { isAskedOfScan } from '../questions/moments.js';
import { requiredName, text } from './common.js';

export const MAX_CHECKS = 20;
export const MAX_CONDITIONS = 5;
const MAX_LISTED_VALUES = 200;

const subjectSchema = z.object({
  subject: z.enum(SUBJECTS),
  name: text(MAX_NAME_LENGTH)
    .trim()
    .nullish()
    .describe("A column's name, a GS1 identifier or a question's id."),
});

const valueSchema = z.union([text(MAX_PATTERN_LENGTH).trim(), z.number()]);
const listSchema = z
  .array(valueSchema)
  .max(MAX_LISTED_VALUES, `List at most ${MAX_LISTED_VALUES} values.`);

/** A list may come as people type it: one value a line, or on one line with commas between. */
function withListSplit(condition) {
  if (!LIST_OPERATORS.includes(condition?.op) || typeof condition.value !== 'string') {
    return condition;
  }
  const typed = condition.value;
  const values = typed.split(typed.includes('\n') ? /[,;]?\s*\n/ : /[,;]/);
  return { ...condition, value: values.filter((value) => value.trim()) };
}

export const conditionSchema = z.preprocess(
  withListSplit,
  subjectSchema.extend({
    op: z.enum(OPERATORS),
    value: z
      .union([valueSchema, listSchema], 'Must be a text, a number or a list of them.')
      .nullish(),
    other: subjectSchema
      .nullish()
      .describe('A second subject to compare with, in place of `value`.'),
  }),
);

export const conditionsSchema = z
  .array(conditionSchema)
  .max(MAX_CONDITIONS, `Use at most ${MAX_CONDITIONS} conditions.`);

export const checkSchema = z.object({
  when: conditionsSchema.min(1, 'Add a condition.').describe('It applies when all of these hold.'),
  outcome: z.enum(['refuse', 'warn']),
  message: requiredName('Enter what the operator is told.'),
});

export const checksSchema = z
  .array(checkSchema)
  .max(MAX_CHECKS, `Use at most ${MAX_CHECKS} checks.`);

/** Why a check does not fit a service with these questions, or undefined. */
export function checkProblem({ when }, questions) {
  const problem = when.map((condition) => conditionProblem(condition, questions)).find(Boolean);
  if (problem) return problem.message;
  const ids = namesRead(when, 'answer');
  const read = questions.filter(({ id }) => ids.includes(id));
  if (!read.every(isAskedOfScan)) return "A check cannot read the answer to a run's question.";
  if (read.some(({ askAt }) => askAt !== read[0].askAt)) {
    return 'A check can only read answers that are given together.';
  }
  return undefined;
}
