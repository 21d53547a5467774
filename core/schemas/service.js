import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_RULES } from '../limits.js';
import { idSchema, orNull, patternSchema, requiredName, text, webAddressSchema } from './common.js';
import { questionSchema, scriptSchema } from './question.js';
import { ruleSchema, symbologySchema } from './rule.js';

export const VALIDATIONS = ['record', 'database', 'hybrid', 'mask', 'url'];
export const DUPLICATE_POLICIES = ['reject', 'warn', 'allow'];
export const MODES = ['single', 'batch', 'framing', 'targeting', 'selecting', 'triggering'];
export const MATCH_PARTS = ['value', 'product', 'parcel', 'contact'];
export const LIMIT_PERIODS = ['ever', 'day', 'run'];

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
  use: orNull(text(MAX_NAME_LENGTH)),
  settings: z.record(z.string(), z.unknown()).default({}).describe("The use's own settings."),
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
  .overwrite((service) => ({
    ...service,
    duplicates: service.duplicates ?? defaultDuplicatePolicy(service.validation),
  }));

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
