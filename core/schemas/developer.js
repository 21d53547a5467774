import { z } from 'zod';
import { daySchema, idSchema, orNull } from './common.js';
import { pageQuerySchema, pageSchema } from './page.js';

const POSTBACK_STATES = ['pending', 'delivered', 'failed'];
export const SCAN_EVENTS = ['scan.created', 'scan.updated', 'scan.media', 'scan.voided'];
export const RUN_EVENTS = ['run.completed', 'run.updated', 'run.cancelled'];
const POSTBACK_EVENTS = [...SCAN_EVENTS, ...RUN_EVENTS, 'test'];

export const developerSchema = z.object({
  apiKey: z.object({ ending: z.string(), createdAt: z.string() }).nullable(),
  signingSecret: z.string(),
});

export const apiKeySchema = z.object({ key: z.string() });

export const signingSecretSchema = developerSchema.pick({ signingSecret: true });

export const resendAllSchema = z.object({
  serviceId: orNull(idSchema),
  from: orNull(daySchema).describe('Only postbacks queued on this day or later.'),
});

export const resendAllReplySchema = z.object({ queued: z.int() });

export const postbackQuerySchema = pageQuerySchema.extend({
  ...resendAllSchema.shape,
  tests: z.stringbool().default(true).describe('False leaves out the results of Send a test.'),
  scanId: orNull(idSchema),
  state: orNull(z.enum(POSTBACK_STATES)),
});

export const postbackSchema = z.object({
  id: z.string().describe('Sent as the webhook-id header, the same on every try.'),
  event: z.enum(POSTBACK_EVENTS),
  serviceId: z.string(),
  serviceName: z.string(),
  scanId: z.string().nullable(),
  runId: z.string().nullable(),
  value: z.string().nullable(),
  url: z.string(),
  state: z.enum(POSTBACK_STATES),
  status: z.number().nullable().describe('The HTTP status of the last try, if it got a reply.'),
  problem: z.string(),
  tries: z.number(),
  createdAt: z.string(),
  lastAt: z.string().nullable(),
  nextAt: z.string().nullable(),
});

export const postbacksPageSchema = pageSchema.extend({ postbacks: z.array(postbackSchema) });
