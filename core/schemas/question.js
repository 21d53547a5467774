import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_QUESTIONS, MAX_VALUE_LENGTH } from '../limits.js';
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

/** After each scan, at a run's start or end, or when the operator asks for it on the result card. */
const ASK_MOMENTS = ['scan', 'runStart', 'runEnd', 'request'];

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

function placeProblem({ id, prompt, showIf, askAt }, before) {
  if (id && before.some((other) => other.id === id)) return `Two questions have the id ${id}.`;
  if (!showIf) return null;
  const parent = before.find((other) => other.id === showIf.questionId);
  return parent?.askAt === askAt
    ? null
    : `"${prompt}" depends on a question that is not asked before it.`;
}

export const questionSchema = questionFields.extend({ id: z.string(), order: z.number() });

/** Twice a script's length, because answers to questions since removed are kept. */
const MAX_ANSWERS = 2 * MAX_QUESTIONS;

export const answersSchema = z
  .array(
    z.object({
      questionId: questionIdSchema,
      value: text(MAX_VALUE_LENGTH),
      mediaPath: text(MAX_NAME_LENGTH).nullish().describe('Set when a photo or signature follows.'),
    }),
  )
  .max(MAX_ANSWERS);
