import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_VALUE_LENGTH } from '../limits.js';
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

export const runSchema = runUploadSchema.extend({
  orgId: z.string(),
  username: z.string(),
  completedAt: z.string().nullable().describe('When it was closed and all its scans had arrived.'),
});

export const runsReplySchema = z.object({ runs: z.array(z.union([runSchema, refusedItemSchema])) });
