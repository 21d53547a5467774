import { inTransaction } from '../db/pool.js';
import { Refusal } from '../errors.js';
import { findOrganisation, insertOrganisation } from '../organisations/queries.js';
import { findLogin, usernameKey } from '../users/queries.js';
import { storeNewUser } from '../users/saveUser.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { deleteLapsedTokens, insertToken } from './queries.js';
import { hashSecret, newSecret } from './secrets.js';
import { checkThrottles, clearThrottles, countTry } from './throttles.js';

const WRONG_PASSWORDS = { ofUserAtAddress: 10, ofUser: 100, atAddress: 2_000 };
const REGISTRATIONS_PER_ADDRESS = 300;
const FIRST_ADMIN = { displayName: '', role: 'admin', status: 'active', serviceIds: [] };
const DISABLED =
  'This account is disabled. Any unsent scans stay on your phone. They are sent when an administrator signs in on it, or enables you to sign in again.';

/** Signs in a user who has proved who they are, by whatever method. `login` is from `findLogin`. */
export async function openSession(db, login, now, { joinedWithCode = false } = {}) {
  const { user } = login;
  if (user.status !== 'active') throw new Refusal(403, 'user_disabled', DISABLED);
  const token = newSecret();
  if (!(await insertToken(db, login, { hash: hashSecret(token), joinedWithCode }, now))) {
    throw new Refusal(400, 'sign_in_expired', 'This account has just been changed. Sign in again.');
  }
  await deleteLapsedTokens(db, user.id, now);
  return { token, user, organisation: await findOrganisation(db, user.orgId, now) };
}

export async function signInWithPassword(pool, credentials, address, now) {
  const login = await checkPassword(pool, credentials, address, now);
  if (!login) throw new Refusal(401, 'wrong_credentials', 'Wrong username or password.');
  return openSession(pool, login, now);
}

/**
 * The login that has this username and password, or null. Only wrong passwords count against the
 * throttles, so any number of phones can share an address.
 */
export async function checkPassword(pool, { username, password }, address, now) {
  const login = await findLogin(pool, username);
  // Guesses count against the password that they were aimed at, so a new one starts with none.
  const key = ['password', usernameKey(username), login?.passwordHash];
  const ofUser = [
    { key: [...key, address], limit: WRONG_PASSWORDS.ofUserAtAddress },
    { key, limit: WRONG_PASSWORDS.ofUser },
  ];
  const throttles = [
    ...ofUser,
    { key: ['passwords from', address], limit: WRONG_PASSWORDS.atAddress },
  ];
  await checkThrottles(pool, throttles, now);

  if (!(await passwordMatches(password, login?.passwordHash))) {
    await countTry(pool, throttles, now);
    return null;
  }
  // Guesses sent all at once pass the first check together.
  await checkThrottles(pool, throttles, now);
  await clearThrottles(pool, ofUser);
  return login;
}

export async function register(pool, registration, address, now) {
  const { organisationName, email, password, timeZone, addressCode } = registration;
  const throttle = { key: ['registrations from', address], limit: REGISTRATIONS_PER_ADDRESS };
  await countTry(pool, [throttle], now);

  const passwordHash = await hashPassword(password);
  return inTransaction(pool, async (db) => {
    const orgId = await insertOrganisation(db, organisationName, timeZone);
    const admin = { ...FIRST_ADMIN, username: email, passwordHash, addressCode };
    const user = await storeNewUser(db, orgId, admin, now);
    return openSession(db, { user, passwordHash }, now);
  });
}
