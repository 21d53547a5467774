import { z } from 'zod';
import { conditionProblem } from '../checks/conditionProblem.js';
import { reads } from '../checks/conditions.js';
import { SUBJECTS_OF_CODE } from '../checks/subjects.js';
import { MAX_NAME_LENGTH, MAX_QUESTIONS, MAX_VALUE_LENGTH } from '../common/limits.js';
import { conditionsOf, readsOnly } from '../questions/conditions.js';
import { ASK_MOMENTS, isAskedOfScan } from '../questions/moments.js';
import { conditionsSchema } from './check.js';
import { orNull, patternSchema, requiredName, text } from './common.js';

const MAX_OPTIONS = 200;

const QUESTION_TYPES = [
  'text',
  'number',
  'choice',
  'dropdown',
  'secondaryScan',
  'photo',
  'signature',
  'gps',
];
export const TYPES_WITH_OPTIONS = ['choice', 'dropdown'];

export const questionIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, hyphens or underscores.');

const questionFields = z.object({
  id: questionIdSchema.optional().describe('Unique in its service. Made for you when left out.'),
  type: z.enum(QUESTION_TYPES),
  prompt: requiredName('Enter the question.'),
  askAt: z.enum(ASK_MOMENTS).default('scan'),
  options: z.array(requiredName('An option cannot be empty.')).max(MAX_OPTIONS).default([]),
  required: z.boolean().default(false),
  showIf: orNull(z.object({ questionId: questionIdSchema, equals: text(MAX_NAME_LENGTH) })),
  when: conditionsSchema.default([]).describe('It is asked only when all of these hold.'),
  validateRegex: orNull(patternSchema),
  min: orNull(z.number()),
  max: orNull(z.number()),
});

export const questionInputSchema = questionFields
  .refine(({ type, options }) => !TYPES_WITH_OPTIONS.includes(type) || options.length > 0, {
    path: ['options'],
    error: 'Add at least one option.',
  })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    error: 'The maximum cannot be below the minimum.',
  });

export const scriptSchema = z
  .array(questionInputSchema)
  .max(MAX_QUESTIONS, `Use at most ${MAX_QUESTIONS} questions.`)
  .superRefine((questions, context) => {
    questions.forEach((question, index) => {
      const message = placeProblem(question, questions.slice(0, index));
      if (message) context.addIssue({ code: 'custom', path: [index], message });
    });
  });

/** Why a question cannot follow those `before` it, or undefined. */
function placeProblem(question, before) {
  const { id, prompt, askAt } = question;
  if (id && before.some((other) => other.id === id)) return `Two questions have the id ${id}.`;
  const conditions = conditionsOf(question);
  const parents = before.filter((other) => other.askAt === askAt);
  if (!readsOnly(conditions, parents)) {
    return `"${prompt}" depends on a question that is not asked before it.`;
  }
  if (!isAskedOfScan(question) && SUBJECTS_OF_CODE.some((subject) => reads(conditions, subject))) {
    return `"${prompt}" is asked for a run, so it cannot depend on a code or its row.`;
  }
  const problem = conditions.map((condition) => conditionProblem(condition, parents)).find(Boolean);
  return problem && `Correct the condition of "${prompt}". ${problem.message}`;
}

export const questionSchema = questionFields.extend({
  id: z.string(),
  order: z.number(),
  validateRegex: orNull(z.string()),
});

/** Twice a script's length, because answers to questions since removed are kept. */
const MAX_ANSWERS = 2 * MAX_QUESTIONS;

export const answersSchema = z
  .array(
    z.object({
      questionId: questionIdSchema,
      prompt: text(MAX_NAME_LENGTH)
        .optional()
        .describe("What was asked. By default the question's prompt."),
      value: text(MAX_VALUE_LENGTH),
      warning: text(MAX_VALUE_LENGTH)
        .optional()
        .describe('Set when a check warned of this answer.'),
      mediaPath: text(MAX_NAME_LENGTH).nullish().describe('Set when a photo or signature follows.'),
    }),
  )
  .max(MAX_ANSWERS);
