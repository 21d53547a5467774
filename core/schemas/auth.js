import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../common/limits.js';
import { requiredName, text, timeZoneSchema } from './common.js';
import { domainSchema, organisationNameSchema, organisationSchema } from './organisation.js';
import {
  addressCodeSchema,
  emailSchema,
  MAX_PASSWORD_LENGTH,
  newPasswordSchema,
  userSchema,
} from './user.js';

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 15;

export const registrationSchema = z.object({
  organisationName: organisationNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  timeZone: timeZoneSchema.default('UTC'),
  addressCode: addressCodeSchema,
});

export const credentialsSchema = z.object({
  username: requiredName('Enter your e-mail address or username.'),
  password: text(MAX_PASSWORD_LENGTH).min(1, 'Enter your password.'),
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetSchema = resetRequestSchema.extend({
  code: text(MAX_NAME_LENGTH)
    .overwrite((typed) => typed.replace(/\s/g, ''))
    .length(RESET_CODE_DIGITS, `Enter the ${RESET_CODE_DIGITS} digits from the e-mail.`),
  password: newPasswordSchema,
});

export const browserStartSchema = z.object({
  challenge: z.hash('sha256').toLowerCase().describe('The SHA-256, in hex, of a secret verifier.'),
  returnUrl: text(MAX_NAME_LENGTH).describe('Where the browser brings the one-time code.'),
});

export const ssoStartSchema = browserStartSchema.extend({ domain: domainSchema });

export const providerPageSchema = z.object({ url: z.url({ protocol: /^https?$/ }) });

export const exchangeSchema = z.object({
  code: text(MAX_NAME_LENGTH),
  verifier: text(MAX_NAME_LENGTH),
  password: credentialsSchema.shape.password
    .optional()
    .describe('After the refusal `password_needed`.'),
});

export const deletionSchema = z.object({
  organisationName: text(MAX_NAME_LENGTH)
    .trim()
    .default('')
    .describe("The last administrator's confirmation that the organisation goes too."),
});

export const deletionOutcomeSchema = z.object({ deletesOrganisation: z.boolean() });

export const accountSchema = z.object({ user: userSchema, organisation: organisationSchema });

export const sessionSchema = accountSchema.extend({ token: z.string() });
