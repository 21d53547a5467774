import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_SCANS_PER_REQUEST } from '../common/limits.js';
import { errorSchema, idSchema, valueSchema } from './common.js';
import { feedPageSchema } from './feed.js';
import { usageSchema } from './organisation.js';
import { answersSchema } from './question.js';
import {
  deviceTime,
  flatRecord,
  limitedAnswers,
  name,
  textRecord,
  isStorableTime,
  words,
} from './scanParts.js';
import { MODES } from './service.js';
import { onlineAnswerSchema } from './validation.js';

export const RESULTS = ['valid', 'invalid', 'duplicate', 'recorded'];
/** `manual` is a row found by name, or a missed scan that an admin added. */
const CAPTURE_TYPES = ['camera', 'nfc', 'ocr', 'keyboard', 'manual'];
const VALIDATORS = ['device', 'server', 'third-party', 'mask'];

const optional = (schema) => schema.nullable().default(null);

const clockSchema = z
  .object({ atScan: z.number(), atUpload: z.number(), checkedAt: z.number() })
  .describe(
    "In milliseconds since 1970: what the device's own clock read at the scan and at this upload, " +
      "and the server's time when the device last heard it.",
  );

const uploadFields = z.object({
  id: idSchema.describe('Made by the sender. Posting an id again never stores a second scan.'),
  serviceId: idSchema,
  value: valueSchema,
  captureType: z.enum(CAPTURE_TYPES),
  scannedAt: deviceTime,
  timeUncertain: z
    .boolean()
    .default(false)
    .describe("The device's clock was wrong or was changed."),
  clock: optional(clockSchema),
  userId: optional(idSchema).describe('An admin may name another author in the organisation.'),
  symbology: name.default('unknown'),
  gs1: optional(textRecord).describe('GS1 fields by identifier.'),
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
  uncheckedReason: words.default('').describe('Why the online check gave no usable answer.'),

  shown: z.boolean().default(false).describe('The result was already shown, so it is kept.'),
  offline: z.boolean().default(false).describe('Shown while the server could not be asked.'),
  code: words.default('').describe('What the device matched the value to, if it showed a result.'),
  result: z.enum(RESULTS).optional(),
  reason: words.default(''),
  response: words.default(''),
  warning: words.default('').describe('Set on an accepted scan that needs a second look.'),
  details: flatRecord.default({}).describe('A copy of what the verdict used, such as a price.'),
  lastUse: optional(z.object({ scannedAt: deviceTime, username: name, station: name })),
  validatedBy: z.enum(VALIDATORS).default('device'),

  answers: limitedAnswers.default([]),
  answeredAt: optional(deviceTime).describe('Answers with a later time replace earlier ones.'),
  recordedAnyway: z.boolean().default(false),
  voided: optional(z.object({ at: deviceTime, reason: words.default('') })),
});

export const scanUploadSchema = uploadFields
  .refine(({ shown, offline, result }) => result || !(shown || offline), {
    path: ['result'],
    error: 'An offline scan needs the result that was shown.',
  })
  .refine((scan) => scan.shown || scan.offline || scan.deviceId || isStorableTime(scan.scannedAt), {
    path: ['scannedAt'],
    error: 'Must be between the years 1970 and 2999.',
  });

/** `scan` is the schema of one item. The server checks items singly, so one bad scan stops none. */
export function scansRequestSchema(scan) {
  const tooMany = `Send at most ${MAX_SCANS_PER_REQUEST} scans in one request.`;
  return z.object({ scans: z.array(scan).max(MAX_SCANS_PER_REQUEST, tooMany) });
}

const anyRecord = z.record(z.string(), z.unknown());
const voidedSchema = z.object({ at: z.string(), reason: z.string(), by: z.string() }).nullable();

export const scanSchema = uploadFields
  .omit({ shown: true, clock: true, onlineAnswer: true })
  .extend({
    orgId: z.string(),
    userId: z.string().nullable().describe('Null for a scan posted with the API key.'),
    username: z.string(),
    code: z
      .string()
      .describe('What duplicates are counted by: the matched row or part of the value.'),
    receivedAt: z.string(),
    result: z.enum(RESULTS),
    gs1: anyRecord.nullable(),
    input: anyRecord,
    details: anyRecord,
    answers: answersSchema,
    unchecked: z.boolean().describe('Its online check gave no usable answer.'),
    missed: z.boolean().describe('An admin added it afterwards.'),
    erased: z.boolean(),
    voided: voidedSchema,
    unanswered: z.boolean(),
    counted: z.boolean().describe('Whether it counted toward the monthly quota.'),
    overLimit: z.boolean(),
    conflict: z.boolean().describe('Accepted, although at its time it should have been refused.'),
    conflictReason: z.string(),
    conflictWith: z
      .object({ id: z.string(), scannedAt: z.string(), username: z.string(), station: z.string() })
      .nullable()
      .describe('The other entry, on both scans of a code that got in twice.'),
  });

/** The `id` under which a posted item is refused. Anything but a short text is not sent back. */
export function idOfItem(item) {
  return typeof item?.id === 'string' && item.id.length <= MAX_NAME_LENGTH ? item.id : null;
}

export const refusedItemSchema = z.object({ id: z.unknown(), error: errorSchema });

export const scansReplySchema = z.object({
  scans: z.array(z.union([scanSchema, refusedItemSchema])),
  usage: usageSchema.nullable().describe('The monthly count, on a plan with a limit.'),
  serverTime: z.string(),
});

export const validationRequestSchema = uploadFields
  .pick({ serviceId: true, value: true, gs1: true, station: true, runId: true, input: true })
  .extend({
    captureType: z.enum(CAPTURE_TYPES).default('camera'),
    scanId: optional(idSchema).describe("Passed on to the customer's address, if a scan follows."),
  });

export const validationReplySchema = z.object({
  valid: z.boolean().describe('Whether a scan of this value would be accepted now.'),
  result: z.enum(RESULTS),
  reason: z.string(),
  response: z.string().describe('The response, or the reason when there is none.'),
  warning: z.string(),
  validatedBy: z.enum(VALIDATORS),
  onlineAnswer: onlineAnswerSchema.nullable().describe("What the customer's address said."),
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
      answers: answersSchema.default([]),
      unchecked: z.boolean(),
      voided: voidedSchema,
      counts: z.boolean(),
    }),
  ),
});
