import { minutesAfter } from '@scanstead/core/days.js';
import { Refusal } from '../errors.js';
import {
  claimBrowserSignIn,
  insertBrowserSignIn,
  saveOutcome,
  takeBrowserSignIn,
} from './browserQueries.js';
import { hashSecret, newSecret } from './secrets.js';
import { openSession } from './sessions.js';
import { countTry } from './throttles.js';

/*
 * What Google and single sign-on share. The browser carries back only a one-time code, which is
 * worth nothing without the verifier that never left the app that started the trip.
 */

const TRIP_MINUTES = 15;
const CODE_MINUTES = 2;
const TRIPS_PER_ADDRESS = 2_000;
const EXPIRED = 'This sign-in has expired or was already used. Go back and start again.';

export function publicAddress({ PUBLIC_URL }, path) {
  return new URL(path, PUBLIC_URL).href;
}

export function notSetUp(feature) {
  return new Refusal(409, 'not_set_up', `${feature} is not set up on this server.`);
}

/** Returns the `state` that the provider must hand back. */
export async function beginTrip({ pool, config, now }, address, trip) {
  const allowed = [
    publicAddress(config, '/console/sign-in/return'),
    'scanstead://signed-in',
    ...config.SIGN_IN_RETURN_URLS,
  ];
  if (!allowed.includes(trip.returnUrl)) {
    const message = `This server is not set up to send sign-ins back to ${trip.returnUrl}.`;
    throw new Refusal(400, 'unknown_return_url', message);
  }
  await countTry(pool, [{ key: ['trips from', address], limit: TRIPS_PER_ADDRESS }], now());

  const state = newSecret();
  const expiresAt = minutesAfter(now(), TRIP_MINUTES);
  await insertBrowserSignIn(pool, { ...trip, stateHash: hashSecret(state), expiresAt }, now());
  return state;
}

/**
 * Answers the browser that a provider has sent back. `identify({ orgId })` resolves to the user. If
 * it throws a Refusal, the app gets that in exchange for the code.
 */
export async function endTrip({ pool, now }, reply, { method, state, identify }) {
  const code = newSecret();
  const codeHash = hashSecret(code);
  const claim = {
    stateHash: hashSecret(state),
    method,
    codeHash,
    expiresAt: minutesAfter(now(), CODE_MINUTES),
  };
  const trip = await claimBrowserSignIn(pool, claim, now());
  if (!trip) return reply.status(400).send(EXPIRED);

  const outcome = await identify(trip).then((user) => ({ userId: user.id }), keepRefusal);
  await saveOutcome(pool, codeHash, outcome);
  return reply.redirect(`${trip.returnUrl}?code=${code}`, 303);
}

function keepRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
  return { refusal: { status: error.status, code: error.code, message: error.message } };
}

export async function redeemCode(pool, { code, verifier }, now) {
  const proof = { codeHash: hashSecret(code), challenge: hashSecret(verifier).toString('hex') };
  const { user, refusal } = (await takeBrowserSignIn(pool, proof, now)) ?? {};
  if (refusal) throw new Refusal(refusal.status, refusal.code, refusal.message);
  if (!user) throw new Refusal(400, 'sign_in_expired', EXPIRED);
  return openSession(pool, user, now);
}
