import { Refusal } from '../errors.js';
import { findLogin, tieToSubject } from '../users/queries.js';

/** Google signs in only a user who exists, and never creates one. */
export async function findGoogleUser(pool, { email, sub }) {
  const login = await findLogin(pool, email);
  if (!login) {
    const message = `No user has the address ${email}. Ask your administrator to add it, or create an account.`;
    throw new Refusal(403, 'no_such_user', message);
  }
  // An address can pass to someone else. A Google account's subject cannot.
  if (!(await tieToSubject(pool, login.user.id, sub))) {
    const message = `${email} was used here with another Google account. Reset your password to use this one.`;
    throw new Refusal(403, 'other_google_account', message);
  }
  return login.user;
}
