import { Refusal } from '../errors.js';
import { findLogin } from '../users/queries.js';

/**
 * Google signs in only a user who exists, and never creates one. At their first time, `newSubject` is
 * the Google account, which is tied to them only once they have given their password.
 */
export async function findGoogleUser(pool, { email, sub }) {
  const login = await findLogin(pool, email);
  if (!login) {
    const message = `No user has the address ${email}. Ask your administrator to add it, or create an account.`;
    throw new Refusal(403, 'no_such_user', message);
  }
  if (!login.authSubject) return { userId: login.user.id, newSubject: sub };

  // An address can pass to someone else. A Google account's subject cannot.
  if (login.authSubject !== sub) {
    const message = `${email} was used here with another Google account. Reset your password to use this one.`;
    throw new Refusal(403, 'other_google_account', message);
  }
  return { userId: login.user.id };
}
