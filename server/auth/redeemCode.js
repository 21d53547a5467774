import { invalidField, Refusal } from '../errors.js';
import { findLoginById, tieToSubject } from '../users/queries.js';
import { deleteBrowserSignIn, findBrowserSignIn } from './browserQueries.js';
import { hashSecret } from './secrets.js';
import { checkPassword, openSession } from './sessions.js';

/** Exchanges the one-time code of a sign-in through the browser for a session. */
export async function redeemCode(pool, { code, verifier, password }, address, now) {
  const codeHash = hashSecret(code);
  const challenge = hashSecret(verifier).toString('hex');
  const { userId, newSubject, refusal } =
    (await findBrowserSignIn(pool, { codeHash, challenge }, now)) ?? {};
  if (refusal) throw new Refusal(refusal.status, refusal.code, refusal.message);
  const login = userId && (await findLoginById(pool, userId));
  if (!login) throw expired();

  if (newSubject) await requirePassword(pool, login, password, address, now);
  if (!(await deleteBrowserSignIn(pool, codeHash))) throw expired();
  if (newSubject) await tieToSubject(pool, userId, newSubject);
  return openSession(pool, login, now);
}

/** Anyone can make an account under any address, so Google's word does not show whose it is. */
async function requirePassword(pool, { user, organisationName }, password, address, now) {
  const { username } = user;
  if (!password) {
    const message = `${username} has an account in “${organisationName}”. Enter its password once, and from then on Google is enough.`;
    throw new Refusal(403, 'password_needed', message);
  }
  if (!(await checkPassword(pool, { username, password }, address, now))) {
    throw invalidField('password', "That is not this account's password.");
  }
}

function expired() {
  const message = 'This sign-in has expired or was already used. Start it again.';
  return new Refusal(400, 'sign_in_expired', message);
}
