import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../common/limits.js';
import { accountSchema } from './auth.js';
import { idSchema, requiredName, text } from './common.js';
import { feedPageSchema, feedQuerySchema } from './feed.js';
import { scanSchema } from './scan.js';

export const MAX_WAITING_AUTHORS = 100;
export const MAX_IDS_PER_CHECK = 1_000;

const deviceIdSchema = requiredName('Name the device.');
const countSchema = z.int32().min(0);

export const checkInSchema = z.object({
  deviceId: deviceIdSchema,
  station: text(MAX_NAME_LENGTH).default(''),
  appVersion: text(MAX_NAME_LENGTH).default(''),
  unsent: countSchema.default(0).describe('Scans that the signed-in user has yet to send.'),
  waiting: z
    .array(z.object({ userId: idSchema, unsent: countSchema }))
    .max(MAX_WAITING_AUTHORS)
    .default([])
    .describe('Scans that wait for their author, or an administrator, to sign in on the phone.'),
});

export const checkInReplySchema = accountSchema.extend({ serverTime: z.iso.datetime() });

export const revisedScansQuerySchema = feedQuerySchema.extend({ deviceId: deviceIdSchema });

export const revisedScansPageSchema = feedPageSchema.extend({ scans: z.array(scanSchema) });

export const storedWorkRequestSchema = z.object({
  ids: z.array(idSchema).max(MAX_IDS_PER_CHECK).describe('Of scans and runs.'),
});

const stored = z.object({
  id: z.string(),
  pictures: z.array(z.string()).describe('The questions whose picture has arrived.'),
});

/** Those of the asked scans and runs that the server holds, with what a phone can add to each. */
export const storedWorkSchema = z.object({
  scans: z.array(
    stored.extend({
      offline: z.boolean(),
      answeredAt: z.string().nullable(),
      recordedAnyway: z.boolean(),
      voided: z.boolean(),
      conflict: z.boolean(),
      erased: z.boolean(),
    }),
  ),
  runs: z.array(stored.extend({ closedAt: z.string().nullable() })),
});

export const deletedOrganisationSchema = z.object({ id: z.string(), deleted: z.boolean() });
