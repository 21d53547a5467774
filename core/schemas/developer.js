import { z } from 'zod';
import { idSchema, orNull } from './common.js';
import { pageQuerySchema, pageSchema } from './page.js';

const POSTBACK_STATES = ['pending', 'delivered', 'failed'];
const POSTBACK_EVENTS = [
  'scan.created',
  'scan.updated',
  'scan.media',
  'scan.voided',
  'run.completed',
  'run.updated',
  'test',
];

export const developerSchema = z.object({
  apiKey: z.object({ ending: z.string(), createdAt: z.string() }).nullable(),
  signingSecret: z.string(),
});

export const postbackQuerySchema = pageQuerySchema.extend({
  serviceId: orNull(idSchema),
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
