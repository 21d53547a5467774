import { randomInt } from 'node:crypto';
import { minutesAfter } from '@scanstead/core/common/days.js';
import { RESET_CODE_DIGITS, RESET_CODE_MINUTES } from '@scanstead/core/schemas/auth.js';
import { inTransaction } from '../db/pool.js';
import { invalidField } from '../errors.js';
import { findLoginById, resetPasswordHash, usernameKey } from '../users/queries.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { signOutEverywhere } from './queries.js';
import { deleteResetCode, saveResetCode, tryResetCode } from './resetQueries.js';
import { openSession } from './sessions.js';
import { countTry } from './throttles.js';

const TRIES_PER_CODE = 5;
const CODES = { perEmail: 3, perAddress: 300 };

/** Makes a code and returns the mail that carries it, or null if nobody is to get one. */
export async function prepareResetMail(pool, email, address, now) {
  const throttles = [
    { key: ['resets from', address], limit: CODES.perAddress },
    { key: ['reset', usernameKey(email)], limit: CODES.perEmail },
  ];
  await countTry(pool, throttles, now);

  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const expiresAt = minutesAfter(now, RESET_CODE_MINUTES);
  const saved = await saveResetCode(pool, email, await hashPassword(code), expiresAt);
  if (!saved) return null;

  const lines = [
    `Your code is ${code}`,
    `Enter it within ${RESET_CODE_MINUTES} minutes to choose a new password for your account in “${saved.organisationName}”.`,
    'If that is not your organisation, or you never had an account, do not use the code: others control that account. Choose “Create an account” to take your address back.',
    'If you did not ask for it, do nothing: your password stays as it is.',
  ];
  return { to: email, subject: 'Reset your password', text: lines.join('\n\n') };
}

/** Sets the new password, signs the user out everywhere, and opens a new session. */
export async function resetPassword(pool, { email, code, password }, now) {
  const reset = await tryResetCode(pool, email, TRIES_PER_CODE, now);
  if (!(await passwordMatches(code, reset?.codeHash))) throw wrongCode();

  const passwordHash = await hashPassword(password);
  return inTransaction(pool, async (db) => {
    await resetPasswordHash(db, reset.userId, passwordHash);
    if (!(await deleteResetCode(db, reset))) throw wrongCode();
    await signOutEverywhere(db, reset.userId);
    return openSession(db, await findLoginById(db, reset.userId), now);
  });
}

function wrongCode() {
  return invalidField('code', 'That code is wrong or has expired. Check it, or ask for a new one.');
}
