import { z } from 'zod';
import { columnsReadByConditions } from '../checks/columns.js';
import { MAX_NAME_LENGTH, MAX_RULES } from '../common/limits.js';
import { hasGroup } from '../common/patterns.js';
import { findUseCase, USE_CASES } from '../useCases/index.js';
import { readSettings } from '../useCases/setup.js';
import { checkProblem, checksSchema } from './check.js';
import { idSchema, orNull, patternSchema, requiredName, text, webAddressSchema } from './common.js';
import { questionSchema, scriptSchema } from './question.js';
import { ruleFields, ruleSchema, symbologySchema } from './rule.js';

const VALIDATIONS = ['record', 'database', 'hybrid', 'mask', 'url'];
export const DUPLICATE_POLICIES = ['reject', 'warn', 'allow'];
export const MODES = ['single', 'batch', 'framing', 'targeting', 'selecting', 'triggering'];
const MATCH_PARTS = ['value', 'product', 'parcel', 'contact', 'pattern'];
const LIMIT_PERIODS = ['ever', 'day', 'run'];

const MAX_CARD_COLUMNS = 6;
const MAX_SETTING_LENGTH = 2_000;
const LAST_HOUR = 23;
const PIN = /^\d{4,8}$/;
const HASHED_PIN = /^[0-9a-f]{32}:[0-9a-f]{64}$/;

/** A release build of the app calls no other addresses. */
const HTTPS_OR_LOOPBACK =
  /^(?:https:|http:\/\/(?:localhost|127(?:\.\d+){3}|\[::1\])(?::\d+)?(?:[/?#]|$))/i;

/** As a `databaseId`, asks for an empty database that is made together with the service. */
export const NEW_DATABASE = 'new';

/** A save replaces each of these whole, so two admins could overwrite each other's items. */
export const SERVICE_LISTS = ['questions', 'checks', 'rules'];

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

const matchPatternSchema = patternSchema
  .refine(hasGroup, {
    error: 'Put brackets around the part that is the code, as in id=(\\w+)',
    when: ({ issues }) => issues.length === 0,
  })
  .describe('Its first group is the code.');

const cardColumnsSchema = z
  .array(text(MAX_NAME_LENGTH).min(1, 'Name the column.'))
  .max(MAX_CARD_COLUMNS, `A card has room for ${MAX_CARD_COLUMNS} columns.`)
  .describe("The database's columns that the result card shows.");

const requestIdSchema = text(MAX_NAME_LENGTH)
  .min(1)
  .optional()
  .describe(
    'Any text of your own. Sent again, it changes the service that it made, and makes no other.',
  );

const useCaseIdSchema = z.enum(USE_CASES.map(({ id }) => id));

const settingsSchema = z
  .record(
    text(MAX_NAME_LENGTH),
    z.union(
      [text(MAX_SETTING_LENGTH), z.number(), z.boolean(), z.null()],
      'Must be a short text, a number or a boolean.',
    ),
  )
  .default({})
  .describe("The use's own settings. One that is left out is at its default.");

function checkSettings(service, context) {
  const useCase = findUseCase(service);
  for (const { name, problem } of useCase ? readSettings(useCase, service.settings).problems : []) {
    context.addIssue({ code: 'custom', path: ['settings', name], message: problem });
  }
}

function checkChecks({ checks, questions }, context) {
  checks.forEach((check, index) => {
    const message = checkProblem(check, questions);
    if (message) context.addIssue({ code: 'custom', path: ['checks', index], message });
  });
}

function withReadSettings(service) {
  const useCase = findUseCase(service);
  return { ...service, settings: useCase ? readSettings(useCase, service.settings).settings : {} };
}

export const serviceFields = z.object({
  name: requiredName('Enter a name.'),
  validation: z.enum(VALIDATIONS),
  databaseId: orNull(
    z.union([z.literal(NEW_DATABASE), idSchema], `Must be a UUID, or "${NEW_DATABASE}".`),
  ),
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
  matchPattern: orNull(matchPatternSchema),
  checks: checksSchema.default([]),
  cardColumns: cardColumnsSchema.default([]),
  defaultMode: z.enum(MODES).default('single'),
  symbologies: z.array(symbologySchema).default([]),
  rules: z.array(ruleSchema).max(MAX_RULES, `Use at most ${MAX_RULES} rules.`).default([]),
  autoNext: z.boolean().default(false),
  kiosk: z.boolean().default(false),
  kioskPin: orNull(kioskPinSchema),
  postbackUrl: orNull(webAddressSchema),
  questions: scriptSchema.default([]),
  use: orNull(useCaseIdSchema),
  settings: settingsSchema,
});

const needs = (field, error) => ({ path: [field], error });

export const serviceInputSchema = serviceFields
  .refine(
    ({ validation, databaseId }) => databaseId || !needsDatabase(validation),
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
  .refine(
    ({ validation, onlineUrl }) =>
      validation !== 'url' || !onlineUrl || HTTPS_OR_LOOPBACK.test(onlineUrl),
    needs('onlineUrl', 'Phones call this address, so it must start with https://'),
  )
  .refine(
    (service) =>
      service.databaseId ||
      needsDatabase(service.validation) ||
      columnsReadByConditions(service).length === 0,
    needs('validation', 'A check or question reads a column, so the service needs a database.'),
  )
  .refine(
    ({ matchOn, matchPattern }) => matchPattern || matchOn !== 'pattern',
    needs('matchPattern', 'Enter the pattern that finds the code.'),
  )
  .refine(({ kiosk, kioskPin }) => kioskPin || !kiosk, needs('kioskPin', 'A kiosk needs a PIN.'))
  .superRefine(checkChecks)
  .superRefine(checkSettings)
  .overwrite(withReadSettings)
  .overwrite((service) => ({
    ...service,
    duplicates: service.duplicates ?? defaultDuplicatePolicy(service.validation),
  }));

export const newServiceSchema = serviceInputSchema.safeExtend({ requestId: requestIdSchema });

export const fromUseCaseSchema = z
  .object({
    use: useCaseIdSchema,
    name: requiredName('Enter a name.').optional().describe("By default the use's title."),
    settings: settingsSchema,
    limit: limitSchema.optional().describe('For tickets and coupons. Other uses keep their own.'),
    requestId: requestIdSchema,
  })
  .superRefine(checkSettings)
  .overwrite(withReadSettings);

export function needsDatabase(validation) {
  return validation === 'database' || validation === 'hybrid';
}

export function defaultDuplicatePolicy(validation) {
  return validation === 'record' ? 'allow' : 'reject';
}

/** Its patterns are not checked, since one stored by an earlier release may be too large to save today. */
export const serviceSchema = serviceFields.extend({
  id: z.string(),
  orgId: z.string(),
  databaseId: z.string().nullable(),
  maskPattern: orNull(z.string()),
  duplicates: z.enum(DUPLICATE_POLICIES),
  rules: z.array(ruleFields),
  questions: z.array(questionSchema),
  questionIds: z.array(z.string()),
  archived: z.boolean(),
  updatedAt: z.string(),
});

export const servicesReplySchema = z.object({ services: z.array(serviceSchema) });
