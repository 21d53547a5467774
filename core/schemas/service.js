import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_RULES } from '../limits.js';
import { findUse, USES } from '../uses/index.js';
import { readSettings } from '../useSetup.js';
import { idSchema, orNull, patternSchema, requiredName, text, webAddressSchema } from './common.js';
import { questionSchema, scriptSchema } from './question.js';
import { ruleSchema, symbologySchema } from './rule.js';

const VALIDATIONS = ['record', 'database', 'hybrid', 'mask', 'url'];
export const DUPLICATE_POLICIES = ['reject', 'warn', 'allow'];
export const MODES = ['single', 'batch', 'framing', 'targeting', 'selecting', 'triggering'];
const MATCH_PARTS = ['value', 'product', 'parcel', 'contact'];
const LIMIT_PERIODS = ['ever', 'day', 'run'];

const LAST_HOUR = 23;
const PIN = /^\d{4,8}$/;
const HASHED_PIN = /^[0-9a-f]{32}:[0-9a-f]{64}$/;

export function isHashedPin(kioskPin) {
  return HASHED_PIN.test(kioskPin);
}

const limitSchema = z.object({
  times: z.int32('Enter a whole number.').min(1, 'Enter 1 or more.').default(1),
  per: z.enum(LIMIT_PERIODS).default('ever'),
  dayStartsAt: z.int().min(0).max(LAST_HOUR).default(0).describe('The hour at which a day starts.'),
});

const kioskPinSchema = z
  .string()
  .refine((pin) => PIN.test(pin) || isHashedPin(pin), 'Use 4 to 8 digits.')
  .describe('Send 4 to 8 digits. It comes back salted and hashed.');

const useIdSchema = z.enum(USES.map(({ id }) => id));

const settingsSchema = z
  .record(
    text(MAX_NAME_LENGTH),
    z.union(
      [text(MAX_NAME_LENGTH), z.number(), z.boolean(), z.null()],
      'Must be a short text, a number or a boolean.',
    ),
  )
  .default({})
  .describe("The use's own settings. One that is left out is at its default.");

function checkSettings(service, context) {
  const use = findUse(service);
  for (const { name, problem } of use ? readSettings(use, service.settings).problems : []) {
    context.addIssue({ code: 'custom', path: ['settings', name], message: problem });
  }
}

function withReadSettings(service) {
  const use = findUse(service);
  return { ...service, settings: use ? readSettings(use, service.settings).settings : {} };
}

export const serviceFields = z.object({
  name: requiredName('Enter a name.'),
  validation: z.enum(VALIDATIONS),
  databaseId: orNull(idSchema),
  onlineUrl: orNull(webAddressSchema),
  maskPattern: orNull(patternSchema),
  duplicates: z
    .enum(DUPLICATE_POLICIES)
    .optional()
    .describe('By default reject, or allow for record.'),
  limit: limitSchema
    .prefault({})
    .describe('How often a code may be used before it is a duplicate.'),
  matchOn: z.enum(MATCH_PARTS).default('value'),
  defaultMode: z.enum(MODES).default('single'),
  symbologies: z.array(symbologySchema).default([]),
  rules: z.array(ruleSchema).max(MAX_RULES, `Use at most ${MAX_RULES} rules.`).default([]),
  autoNext: z.boolean().default(false),
  kiosk: z.boolean().default(false),
  kioskPin: orNull(kioskPinSchema),
  postbackUrl: orNull(webAddressSchema),
  questions: scriptSchema.default([]),
  use: orNull(useIdSchema),
  settings: settingsSchema,
});

const needs = (field, error) => ({ path: [field], error });

export const serviceInputSchema = serviceFields
  .refine(
    ({ validation, databaseId }) => databaseId || !['database', 'hybrid'].includes(validation),
    needs('databaseId', 'Choose the database to check against.'),
  )
  .refine(
    ({ validation, maskPattern }) => maskPattern || validation !== 'mask',
    needs('maskPattern', 'Enter the pattern that a valid code has.'),
  )
  .refine(
    ({ validation, onlineUrl }) => onlineUrl || validation !== 'url',
    needs('onlineUrl', 'Enter the address that checks each code.'),
  )
  .refine(({ kiosk, kioskPin }) => kioskPin || !kiosk, needs('kioskPin', 'A kiosk needs a PIN.'))
  .superRefine(checkSettings)
  .overwrite(withReadSettings)
  .overwrite((service) => ({
    ...service,
    duplicates: service.duplicates ?? defaultDuplicatePolicy(service.validation),
  }));

export const fromUseSchema = z
  .object({
    use: useIdSchema,
    name: requiredName('Enter a name.').optional().describe("By default the use's title."),
    settings: settingsSchema,
    limit: limitSchema.optional().describe('For tickets and coupons. Other uses keep their own.'),
  })
  .superRefine(checkSettings)
  .overwrite(withReadSettings);

export function defaultDuplicatePolicy(validation) {
  return validation === 'record' ? 'allow' : 'reject';
}

export const serviceSchema = serviceFields.extend({
  id: z.string(),
  orgId: z.string(),
  duplicates: z.enum(DUPLICATE_POLICIES),
  questions: z.array(questionSchema),
  questionIds: z.array(z.string()),
  archived: z.boolean(),
  updatedAt: z.string(),
});

export const servicesReplySchema = z.object({ services: z.array(serviceSchema) });
