import { z } from 'zod';

export const signedInPhoneSchema = z.object({
  id: z.string().describe('Of this sign-in.'),
  userId: z.string(),
  username: z.string(),
  signedInAt: z.string(),
  joinedWithCode: z.boolean(),
  deviceId: z.string().nullable().describe('Null until its first sync, and so for a script.'),
  syncedAt: z.string().nullable(),
  station: z.string(),
  unsent: z.number().describe('Scans that it had yet to send at its last sync.'),
});

export const signedInPhonesSchema = z.object({ phones: z.array(signedInPhoneSchema) });
