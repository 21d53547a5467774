import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits.js';
import { requiredName, text, timeZoneSchema } from './common.js';
import { organisationSchema } from './organisation.js';
import { emailSchema, MAX_PASSWORD_LENGTH, newPasswordSchema, userSchema } from './user.js';

export const registrationSchema = z.object({
  organisationName: requiredName("Enter your organisation's name."),
  email: emailSchema,
  password: newPasswordSchema,
  timeZone: timeZoneSchema.default('UTC'),
});

export const credentialsSchema = z.object({
  username: requiredName('Enter your e-mail address or username.'),
  password: text(MAX_PASSWORD_LENGTH).min(1, 'Enter your password.'),
});

export const accountSchema = z.object({ user: userSchema, organisation: organisationSchema });

export const sessionSchema = accountSchema.extend({ token: z.string() });

export const checkInSchema = z.object({
  deviceId: requiredName('Name the device.'),
  station: text(MAX_NAME_LENGTH).default(''),
  unsent: z.int32().min(0).default(0),
});

export const checkInReplySchema = accountSchema.extend({ serverTime: z.iso.datetime() });
