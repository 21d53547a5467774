import { z } from 'zod';
import { RUN_EVENTS, SCAN_EVENTS } from './developer.js';
import { mediaLinkSchema } from './review.js';
import { runWithLinesSchema } from './run.js';
import { scanSchema } from './scan.js';

/* The bodies that a customer's server is sent. */

const added = { serviceName: z.string(), media: z.array(mediaLinkSchema) };

export const scanPostbackSchema = scanSchema.extend({ event: z.enum(SCAN_EVENTS), ...added });

export const runPostbackSchema = runWithLinesSchema.extend({ event: z.enum(RUN_EVENTS), ...added });

export const testPostbackSchema = z.object({
  event: z.literal('test'),
  orgId: z.string(),
  serviceId: z.string(),
  serviceName: z.string(),
});
