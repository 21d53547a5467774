import { minutesAfter } from '@scanstead/core/common/days.js';
import { Refusal } from '../errors.js';
import { claimBrowserSignIn, insertBrowserSignIn, saveOutcome } from './browserQueries.js';
import { hashSecret, newSecret } from './secrets.js';
import { countTry } from './throttles.js';

/*
 * What Google and single sign-on share. The browser carries back only a one-time code, which is
 * worth nothing without the verifier that never left the app that started the sign-in.
 */

const PROVIDER_MINUTES = 15;
const CODE_MINUTES = 2;
const PASSWORD_MINUTES = 15;
const SIGN_INS_PER_ADDRESS = 2_000;

export function publicAddress({ PUBLIC_URL }, path) {
  return new URL(path, PUBLIC_URL).href;
}

export function notSetUp(feature) {
  return new Refusal(409, 'not_set_up', `${feature} is not set up on this server.`);
}

function returnUrls(config) {
  return [
    publicAddress(config, '/console/sign-in/return'),
    'scanstead://signed-in',
    ...config.SIGN_IN_RETURN_URLS,
  ];
}

function returnUrlOf(config, state) {
  const urls = returnUrls(config);
  const [, place] = state.split('.');
  return urls[Number(place)] ?? urls[0];
}

/**
 * Returns the `state` that the provider must hand back. It ends in the return address's place among
 * `returnUrls`, so that even a sign-in that has expired leads back to its app.
 */
export async function beginBrowserSignIn({ pool, config, now }, address, attempt) {
  const place = returnUrls(config).indexOf(attempt.returnUrl);
  if (place === -1) {
    const message = `This server is not set up to send sign-ins back to ${attempt.returnUrl}.`;
    throw new Refusal(400, 'unknown_return_url', message);
  }
  await countTry(
    pool,
    [{ key: ['browser sign-ins from', address], limit: SIGN_INS_PER_ADDRESS }],
    now(),
  );

  const state = `${newSecret()}.${place}`;
  const expiresAt = minutesAfter(now(), PROVIDER_MINUTES);
  await insertBrowserSignIn(pool, { ...attempt, stateHash: hashSecret(state), expiresAt }, now());
  return state;
}

/**
 * Answers the browser that a provider has sent back. `identify({ orgId })` resolves to
 * `{ userId, newSubject }`. If it throws a Refusal, the app gets that in exchange for the code.
 */
export async function endBrowserSignIn({ pool, config, now }, reply, { method, state, identify }) {
  const returnUrl = returnUrlOf(config, state);
  const code = newSecret();
  const codeHash = hashSecret(code);
  const claim = {
    stateHash: hashSecret(state),
    method,
    codeHash,
    expiresAt: minutesAfter(now(), CODE_MINUTES),
  };
  const attempt = await claimBrowserSignIn(pool, claim, now());
  if (!attempt) return reply.redirect(returnUrl, 303);

  const outcome = await identify(attempt).catch(keepRefusal);
  // With a new Google account, the user has a password to look up before the code is used.
  const minutes = outcome.newSubject ? PASSWORD_MINUTES : CODE_MINUTES;
  await saveOutcome(pool, codeHash, outcome, minutesAfter(now(), minutes));
  return reply.redirect(`${returnUrl}?code=${code}`, 303);
}

function keepRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
  return { refusal: { status: error.status, code: error.code, message: error.message } };
}
