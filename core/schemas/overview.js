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
  overLimit: z.number(),
  failedPostbacks: z.number(),
  phones: z.array(
    z.object({
      deviceId: z.string(),
      username: z.string(),
      station: z.string(),
      unsent: z.number(),
      syncedAt: z.string(),
    }),
  ),
});
