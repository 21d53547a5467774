import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../common/limits.js';
import { isAdmin } from '../common/roles.js';
import { sessionSchema } from './auth.js';
import { idSchema, text } from './common.js';

export const JOIN_CODE_MINUTES = 30;

/** By this, a phone tells a join code from any other QR code without asking the server. */
export const JOIN_CODE_PREFIX = 'scanstead-join-';

export function mayHaveJoinCode(user) {
  return !isAdmin(user) && user.status === 'active';
}

export const joinCodeRequestSchema = z.object({
  userId: idSchema.describe('An active operator.'),
  station: text(MAX_NAME_LENGTH).trim().default(''),
});

export const joinCodeSchema = z.object({
  id: z.string(),
  userId: z.string(),
  username: z.string(),
  station: z.string(),
  phones: z.number().describe('How many have joined with it.'),
  expiresAt: z.string(),
});

export const newJoinCodeSchema = joinCodeSchema.extend({
  code: z.string().describe('The text of the QR code. It is given only this once.'),
});

export const joinCodesSchema = z.object({ joinCodes: z.array(joinCodeSchema) });

export const joinSchema = z.object({ code: text(MAX_NAME_LENGTH).trim() });

export const joinedSessionSchema = sessionSchema.extend({ station: z.string() });
