import { z } from 'zod';
import { MAX_RESPONSE_LENGTH, MAX_VALUE_LENGTH } from '../common/limits.js';
import { idSchema, orNull, text, valueSchema } from './common.js';
import { feedPageSchema, feedQuerySchema } from './feed.js';
import { pageQuerySchema, pageSchema, withDays } from './page.js';
import { RESULTS, scanSchema, scanUploadSchema } from './scan.js';

const SCAN_FLAGS = [
  'conflict',
  'unchecked',
  'timeUncertain',
  'overLimit',
  'voided',
  'unanswered',
  'missed',
];

const reasonSchema = text(MAX_RESPONSE_LENGTH).trim().min(1, 'Say why.');

/** What the list of scans and the export are narrowed by. */
export const scanFiltersSchema = withDays(
  z.object({
    serviceId: orNull(idSchema),
    userId: orNull(idSchema),
    runId: orNull(idSchema),
    result: orNull(z.enum(RESULTS)),
    flag: orNull(z.enum(SCAN_FLAGS)),
    q: orNull(valueSchema).describe('A whole code, or any part of a value, response or username.'),
  }),
);

export const scanQuerySchema = scanFiltersSchema.safeExtend(pageQuerySchema.shape);

export const scansPageSchema = pageSchema.extend({ scans: z.array(scanSchema) });

export const scanChangesQuerySchema = feedQuerySchema.extend({ serviceId: orNull(idSchema) });

export const scanChangesSchema = feedPageSchema.extend({ scans: z.array(scanSchema) });

export const mediaLinkSchema = z.object({
  questionId: z.string(),
  url: z.string().describe('Opens without a token for an hour.'),
});

export const scanDetailSchema = scanSchema.extend({
  serviceName: z.string(),
  runName: z.string().nullable(),
  questions: z.array(z.object({ id: z.string(), prompt: z.string(), type: z.string() })),
  media: z.array(mediaLinkSchema),
});

export const voidSchema = z.object({ reason: reasonSchema });

const { id, serviceId, scannedAt, input, runId } = scanUploadSchema.shape;

export const missedScanSchema = z.object({
  id: id.optional(),
  serviceId,
  value: text(MAX_VALUE_LENGTH).trim().min(1, 'Enter a value.'),
  scannedAt,
  note: reasonSchema,
  input,
  runId,
});
