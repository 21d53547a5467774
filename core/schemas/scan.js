import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_SCANS_PER_REQUEST, MAX_VALUE_LENGTH } from '../limits.js';
import { errorSchema, idSchema, instantSchema, text, valueSchema } from './common.js';
import { feedPageSchema } from './feed.js';
import { usageSchema } from './organisation.js';
import { answersSchema } from './question.js';
import { MODES } from './service.js';
import { onlineAnswerSchema } from './validation.js';

export const RESULTS = ['valid', 'invalid', 'duplicate', 'recorded'];
/** `manual` is a row found by name, or a missed scan that an admin added. */
const CAPTURE_TYPES = ['camera', 'nfc', 'ocr', 'keyboard', 'manual'];
const VALIDATORS = ['device', 'server', 'third-party', 'mask'];

const name = text(MAX_NAME_LENGTH);
const words = text(MAX_VALUE_LENGTH);
const optional = (schema) => schema.nullable().default(null);
const flatRecord = z.record(
  name,
  z.union(
    [words, z.number(), z.boolean(), z.null()],
    'Must be text of at most 8,000 characters, a number, a boolean or null.',
  ),
);

const uploadFields = z.object({
  id: idSchema.describe('Made by the sender. Posting an id again never stores a second scan.'),
  serviceId: idSchema,
  value: valueSchema,
  captureType: z.enum(CAPTURE_TYPES),
  scannedAt: instantSchema,
  userId: optional(idSchema).describe('An admin may name another author in the organisation.'),
  symbology: name.default('unknown'),
  gs1: optional(z.record(name, words)).describe('GS1 fields by identifier.'),
  mode: z.enum(MODES).default('single'),
  deviceId: name.default(''),
  station: name.default('').describe('The gate, store or desk that the phone stands at.'),
  lat: optional(z.number().min(-90).max(90)),
  lng: optional(z.number().min(-180).max(180)),
  accuracyM: optional(z.number()),
  runId: optional(idSchema),
  input: flatRecord.default({}).describe('What the verdict depends on, such as a quantity.'),
  note: words.default('').describe('Why a scan was entered by hand.'),
  onlineAnswer: optional(onlineAnswerSchema),

  offline: z.boolean().default(false).describe("The result was shown without the server's word."),
  result: z.enum(RESULTS).optional(),
  reason: words.default(''),
  response: words.default(''),
  warning: words.default('').describe('Set on an accepted scan that needs a second look.'),
  details: flatRecord.default({}).describe('A copy of what the verdict used, such as a price.'),
  lastUse: optional(z.object({ scannedAt: instantSchema, username: name, station: name })),
  validatedBy: z.enum(VALIDATORS).default('device'),

  answers: answersSchema.default([]),
  answeredAt: optional(instantSchema).describe('Answers with a later time replace earlier ones.'),
  recordedAnyway: z.boolean().default(false),
  voided: optional(z.object({ at: instantSchema, reason: words.default('') })),
});

export const scanUploadSchema = uploadFields.refine(({ offline, result }) => result || !offline, {
  path: ['result'],
  error: 'An offline scan needs the result that was shown.',
});

/** `scan` is the schema of one item. The server checks items singly, so one bad scan stops none. */
export function scansRequestSchema(scan) {
  const tooMany = `Send at most ${MAX_SCANS_PER_REQUEST} scans in one request.`;
  return z.object({ scans: z.array(scan).max(MAX_SCANS_PER_REQUEST, tooMany) });
}

const anyRecord = z.record(z.string(), z.unknown());
const voidedSchema = z.object({ at: z.string(), reason: z.string(), by: z.string() }).nullable();

export const scanSchema = uploadFields.omit({ onlineAnswer: true }).extend({
  orgId: z.string(),
  userId: z.string().nullable().describe('Null for a scan posted with the API key.'),
  username: z.string(),
  code: z
    .string()
    .describe('What duplicates are counted by: the matched row or part of the value.'),
  receivedAt: z.string(),
  result: z.enum(RESULTS),
  voided: voidedSchema,
  unanswered: z.boolean(),
  counted: z.boolean().describe('Whether it counted toward the monthly quota.'),
  overLimit: z.boolean(),
  conflict: z.boolean().describe('Accepted offline, although the server would have refused it.'),
  conflictReason: z.string(),
});

export const refusedItemSchema = z.object({ id: z.unknown(), error: errorSchema });

export const scansReplySchema = z.object({
  scans: z.array(z.union([scanSchema, refusedItemSchema])),
  usage: usageSchema.nullable().describe('The monthly count, on a plan with a limit.'),
});

/** As much of another phone's scan as a verdict needs. One that no longer `counts` is dropped. */
export const acceptedScansPageSchema = feedPageSchema.extend({
  scans: z.array(
    z.object({
      id: z.string(),
      serviceId: z.string(),
      code: z.string(),
      scannedAt: z.string(),
      username: z.string(),
      station: z.string(),
      runId: z.string().nullable(),
      details: anyRecord,
      voided: voidedSchema,
      counts: z.boolean(),
    }),
  ),
});
