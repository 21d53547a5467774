import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_SCANS_PER_REQUEST, MAX_VALUE_LENGTH } from '../common/limits.js';
import { idSchema, instantSchema, orNull, text } from './common.js';
import { pageQuerySchema, pageSchema, withDays } from './page.js';
import { answersSchema } from './question.js';
import { refusedItemSchema } from './scan.js';

export const RUN_STATES = ['open', 'closed', 'cancelled'];

export const runUploadSchema = z.object({
  id: idSchema,
  serviceId: idSchema,
  userId: idSchema.nullable().default(null),
  name: text(MAX_VALUE_LENGTH).default(''),
  deviceId: text(MAX_NAME_LENGTH).default(''),
  startedAt: instantSchema,
  closedAt: instantSchema.nullable().default(null),
  answers: answersSchema.default([]),
  scanCount: z
    .int32()
    .min(0)
    .default(0)
    .describe('How many scans a closed run has, of any result.'),
  cancelled: z
    .object({ at: instantSchema, reason: text(MAX_VALUE_LENGTH).default('') })
    .nullable()
    .default(null)
    .describe('Ends an open run so that it counts for nothing. Its scans are voided.'),
});

/** `run` is the schema of one item. The server checks items singly, so one bad run stops none. */
export function runsRequestSchema(run) {
  const tooMany = `Send at most ${MAX_SCANS_PER_REQUEST} runs in one request.`;
  return z.object({ runs: z.array(run).max(MAX_SCANS_PER_REQUEST, tooMany) });
}

export const runSchema = runUploadSchema.extend({
  orgId: z.string(),
  username: z.string(),
  cancelled: z
    .object({ at: z.string(), reason: z.string(), by: z.string() })
    .nullable()
    .default(null),
  completedAt: z.string().nullable().describe('When it was closed and all its scans had arrived.'),
});

export const runsReplySchema = z.object({ runs: z.array(z.union([runSchema, refusedItemSchema])) });

export const runsQuerySchema = withDays(
  pageQuerySchema.extend({
    serviceId: orNull(idSchema),
    state: orNull(z.enum(RUN_STATES)),
  }),
);

export const runsPageSchema = pageSchema.extend({ runs: z.array(runSchema) });

const amountSchema = z.string().nullable().describe('Exact text, or null where there is no price.');

export const runWithLinesSchema = runSchema.extend({
  lines: z.array(
    z.object({
      code: z.string(),
      name: z.string(),
      units: z.number(),
      // An offline scan brings its own details, so a script may have put anything in these two.
      unit: z.unknown(),
      price: z.unknown(),
      amount: amountSchema,
      warning: z.string(),
    }),
  ),
  total: amountSchema,
});

export const countedBinsSchema = z.object({
  bins: z.array(z.object({ bin: z.string(), username: z.string(), startedAt: z.string() })),
});
