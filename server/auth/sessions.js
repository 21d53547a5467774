import { inTransaction } from '../db/pool.js';
import { Refusal } from '../errors.js';
import { findOrganisation, insertOrganisation } from '../organisations/queries.js';
import { createUser } from '../users/saveUser.js';
import { findLogin, usernameKey } from '../users/queries.js';
import { passwordMatches } from './passwords.js';
import { insertToken } from './queries.js';
import { hashSecret, newSecret } from './secrets.js';
import { checkThrottles, clearThrottles, countTry } from './throttles.js';

const WRONG_PASSWORDS = { ofUserAtAddress: 10, ofUser: 100, atAddress: 2_000 };
const REGISTRATIONS_PER_ADDRESS = 300;

/** Signs in a user who has proved who they are, by whatever method. */
export async function openSession(db, user, now) {
  if (user.status !== 'active') {
    throw new Refusal(403, 'user_disabled', 'This account is disabled. Ask your administrator.');
  }
  const token = newSecret();
  await insertToken(db, user.id, hashSecret(token));
  return { token, user, organisation: await findOrganisation(db, user.orgId, now) };
}

/** Only wrong passwords count against the throttles, so any number of phones can share an address. */
export async function signInWithPassword(pool, { username, password }, address, now) {
  const name = usernameKey(username);
  const ofUser = [
    { key: ['password', name, address], limit: WRONG_PASSWORDS.ofUserAtAddress },
    { key: ['password', name], limit: WRONG_PASSWORDS.ofUser },
  ];
  const throttles = [
    ...ofUser,
    { key: ['passwords from', address], limit: WRONG_PASSWORDS.atAddress },
  ];
  await checkThrottles(pool, throttles, now);

  const login = await findLogin(pool, username);
  if (!(await passwordMatches(password, login?.passwordHash))) {
    await countTry(pool, throttles, now);
    throw new Refusal(401, 'wrong_credentials', 'Wrong username or password.');
  }
  // Guesses sent all at once pass the first check together.
  await checkThrottles(pool, throttles, now);
  await clearThrottles(pool, ofUser);
  return openSession(pool, login.user, now);
}

export async function register(pool, registration, address, now) {
  const { organisationName, email, password, timeZone } = registration;
  const throttle = { key: ['registrations from', address], limit: REGISTRATIONS_PER_ADDRESS };
  await countTry(pool, [throttle], now);

  return inTransaction(pool, async (db) => {
    const orgId = await insertOrganisation(db, organisationName, timeZone);
    const admin = await createUser(db, orgId, {
      username: email,
      password,
      displayName: '',
      role: 'admin',
      status: 'active',
      serviceIds: [],
    });
    return openSession(db, admin, now);
  });
}
