import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../common/limits.js';
import { idSchema, requiredName, text } from './common.js';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
const ID_DIGITS_IN_NAME = 4;

const ROLES = ['operator', 'admin'];
const STATUSES = ['active', 'disabled'];

export const emailSchema = text(MAX_NAME_LENGTH).trim().pipe(z.email('Enter an e-mail address.'));

export function isEmailAddress(username) {
  return emailSchema.safeParse(username).success;
}

/** The start of the id keeps two deleted users apart in reports. */
export function deletedUserName({ id }) {
  return `Deleted user ${id.slice(0, ID_DIGITS_IN_NAME)}`;
}

export const newPasswordSchema = text(MAX_PASSWORD_LENGTH).min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const addressCodeSchema = text(MAX_NAME_LENGTH)
  .trim()
  .optional()
  .describe('From `POST /auth/address-code`. It takes the address from the account that has it.');

const fields = {
  username: requiredName('Enter a username or an e-mail address.'),
  password: newPasswordSchema,
  displayName: text(MAX_NAME_LENGTH).trim(),
  role: z.enum(ROLES),
  status: z.enum(STATUSES),
  serviceIds: z.array(idSchema),
  addressCode: addressCodeSchema,
};

export const newUserSchema = z.object({
  ...fields,
  displayName: fields.displayName.default(''),
  role: fields.role.default('operator'),
  status: fields.status.default('active'),
  serviceIds: fields.serviceIds.default([]),
});

export const userChangesSchema = z.object(fields).partial();

export const userSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  username: z.string(),
  isEmail: z.boolean(),
  displayName: z.string(),
  role: fields.role,
  status: fields.status,
  serviceIds: z.array(z.string()),
});

export const usersSchema = z.object({ users: z.array(userSchema) });
