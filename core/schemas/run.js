import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_SCANS_PER_REQUEST, MAX_VALUE_LENGTH } from '../limits.js';
import { idSchema, instantSchema, text } from './common.js';
import { answersSchema } from './question.js';
import { refusedItemSchema } from './scan.js';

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
});

/** `run` is the schema of one item. The server checks items singly, so one bad run stops none. */
export function runsRequestSchema(run) {
  const tooMany = `Send at most ${MAX_SCANS_PER_REQUEST} runs in one request.`;
  return z.object({ runs: z.array(run).max(MAX_SCANS_PER_REQUEST, tooMany) });
}

export const runSchema = runUploadSchema.extend({
  orgId: z.string(),
  username: z.string(),
  completedAt: z.string().nullable().describe('When it was closed and all its scans had arrived.'),
});

export const runsReplySchema = z.object({ runs: z.array(z.union([runSchema, refusedItemSchema])) });
