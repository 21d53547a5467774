import { z } from 'zod';
import { organisationSchema } from './organisation.js';

const USUAL_DAYS = 30;
const MOST_DAYS = 90;

export const overviewQuerySchema = z.object({
  days: z.coerce.number().int().min(1).max(MOST_DAYS).default(USUAL_DAYS),
});

export const overviewSchema = z.object({
  organisation: organisationSchema,
  days: z.array(
    z.object({
      day: z.string(),
      valid: z.number(),
      invalid: z.number(),
      duplicate: z.number(),
      recorded: z.number(),
    }),
  ),
  services: z.array(z.object({ id: z.string(), name: z.string(), scans: z.number() })),
  conflicts: z.number(),
  unchecked: z.number().describe('Scans whose online check gave no usable answer.'),
  overLimit: z.number(),
  failedPostbacks: z.number(),
  phones: z.array(
    z.object({
      deviceId: z.string(),
      username: z.string(),
      station: z.string(),
      appVersion: z.string().describe('Empty for an app that does not send it.'),
      unsent: z.number().describe('All its unsent scans, whoever made them.'),
      waiting: z
        .array(z.object({ username: z.string(), unsent: z.number() }))
        .describe('Those of them whose authors are not signed in there.'),
      syncedAt: z.string(),
    }),
  ),
});
