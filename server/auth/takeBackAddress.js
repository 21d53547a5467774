import { randomBytes } from 'node:crypto';
import { minutesAfter } from '@scanstead/core/common/days.js';
import { invalidField } from '../errors.js';
import { findLogin, usernameKey } from '../users/queries.js';
import { deleteAddressCode, insertAddressCode, renameHolder } from './addressQueries.js';
import { hashSecret } from './secrets.js';
import { countTry } from './throttles.js';

/*
 * Anyone can register or add any e-mail address. A password reset would only lead its owner into that
 * stranger's organisation, so the owner can instead move the address to an account of their own.
 *
 * The stranger cannot get in the way. A code is too long to guess, so wrong tries need not use it up.
 * It also outlasts the throttle, so whoever is refused another code already has one that works.
 */

const CODE_BYTES = 8;
const CODE_MINUTES = 60;
const CODES = { perEmail: 3, perAddress: 300 };
const NEW_USERNAME = { keptCharacters: 64, addedDigits: 8 };

/** Makes a code and returns the mail that carries it, or null if no account has the address. */
export async function prepareAddressMail(pool, email, address, now) {
  const throttles = [
    { key: ['address codes from', address], limit: CODES.perAddress },
    { key: ['address code', usernameKey(email)], limit: CODES.perEmail },
  ];
  await countTry(pool, throttles, now);
  const holder = await findLogin(pool, email);
  if (!holder) return null;

  const code = randomBytes(CODE_BYTES).toString('hex').toUpperCase().match(/.{4}/g).join('-');
  await insertAddressCode(pool, hashOf(email, code), minutesAfter(now, CODE_MINUTES), now);
  const lines = [
    `Your code is ${code}`,
    `An account in “${holder.organisationName}” uses this address. For ${CODE_MINUTES} minutes, the code moves the address to another account. Enter it yourself, or give it to an administrator whom you asked to add you, and to nobody else.`,
    `The old account then goes on under the username ${usernameInstead(email, code)} with its password and its data.`,
    'If you did not ask for this, do nothing.',
  ];
  return { to: email, subject: 'Take your address back', text: lines.join('\n\n') };
}

/** Call it in the transaction that gives the address to its new user, so that nobody gets between. */
export async function takeBackAddress(db, email, code, now) {
  if (!(await deleteAddressCode(db, hashOf(email, code), now))) {
    const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
    throw invalidField('addressCode', message);
  }
  await renameHolder(db, email, usernameInstead(email, code));
}

function hashOf(email, typedCode) {
  const code = typedCode.replace(/\W/g, '').toUpperCase();
  return hashSecret(`${usernameKey(email)} ${code}`);
}

/** Only the mail's reader can know this name, so nobody can block the move by taking it first. */
function usernameInstead(email, code) {
  const name = usernameKey(email).split('@')[0].slice(0, NEW_USERNAME.keptCharacters);
  return `${name}-${hashOf(email, code).toString('hex').slice(0, NEW_USERNAME.addedDigits)}`;
}
