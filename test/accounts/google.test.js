import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startOpenIdProvider } from '../../dev/standIns/openIdProvider.js';
import { newAdmin, newEmail, newOperator } from '../support/callers.js';
import { serverForTests } from '../support/server.js';
import {
  APP_RETURN_URL,
  appWithVerifier,
  letMinutesPass,
  publicSettings,
  redirectOf,
  visit,
} from './support.js';

const provider = await startOpenIdProvider([]);
const server = serverForTests({
  settings: {
    ...(await publicSettings()),
    ...provider.settings,
    SIGN_IN_RETURN_URLS: 'harbour://signed-in',
  },
  world: { google: provider.google },
});
afterAll(() => provider.stop());

/** Goes as far as the provider's redirect, which the browser has yet to follow to our server. */
async function chooseAccount(email, returnUrl = APP_RETURN_URL) {
  const { api, trip, finish } = appWithVerifier(server);
  const { url } = await api.post('/auth/google', { ...trip, returnUrl });
  const chosen = `${provider.google.issuer}/authorize${new URL(url).search}&login_hint=${email}`;
  return { callbackUrl: await redirectOf(chosen), finish };
}

async function backInApp(email, returnUrl) {
  const { callbackUrl, finish } = await chooseAccount(email, returnUrl);
  return { returnedUrl: await redirectOf(callbackUrl), finish };
}

async function signInAs(email) {
  const { returnedUrl, finish } = await backInApp(email);
  return finish(returnedUrl);
}

async function knownEmail() {
  return (await newAdmin(server)).user.username;
}

function signTokensWith(claims) {
  const change = ({ payload }) => Object.assign(payload, claims);
  provider.service.on('beforeTokenSigning', change);
  onTestFinished(() => provider.service.off('beforeTokenSigning', change));
}

describe('Google sign-in', () => {
  test('signs in the user whose username is the verified address', async () => {
    const { user } = await newAdmin(server);

    expect(await signInAs(user.username.toUpperCase())).toMatchObject({ user });
  });

  test('tells someone without a user what to do', async () => {
    await expect(signInAs(newEmail())).rejects.toThrow('Ask your administrator to add it');
  });

  test('refuses a disabled user', async () => {
    const admin = await newAdmin(server);
    const { user } = await newOperator(server, admin, [], newEmail());
    await admin.patch(`/users/${user.id}`, { status: 'disabled' });

    await expect(signInAs(user.username)).rejects.toMatchObject({ code: 'user_disabled' });
  });

  test('refuses another Google account that has taken over the address', async () => {
    const email = await knownEmail();
    await signInAs(email);

    signTokensWith({ sub: 'someone else' });

    await expect(signInAs(email)).rejects.toMatchObject({ code: 'other_google_account' });
  });

  test('says so when the user cancels at Google', async () => {
    const { callbackUrl, finish } = await chooseAccount(newEmail());

    const returnedUrl = await redirectOf(callbackUrl.replace(/code=[^&]+/, 'error=access_denied'));

    await expect(finish(returnedUrl)).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe("Google's token is refused", () => {
  test.each([
    ['expired', { exp: 1 }],
    ['for another audience', { aud: 'another-client' }],
    ['from another issuer', { iss: 'https://elsewhere.example' }],
    ['from another sign-in', { nonce: 'another nonce' }],
    ['for an unverified address', { email_verified: false }],
  ])('when it is %s', async (_, claims) => {
    signTokensWith(claims);

    await expect(signInAs(await knownEmail())).rejects.toMatchObject({ code: 'not_confirmed' });
  });

  test('when it was altered after signing', async () => {
    const email = await knownEmail();
    provider.service.once('beforeResponse', ({ body }) => {
      const [header, payload, signature] = body.id_token.split('.');
      const claims = JSON.stringify({ ...JSON.parse(Buffer.from(payload, 'base64url')), email });
      body.id_token = [header, Buffer.from(claims).toString('base64url'), signature].join('.');
    });

    await expect(signInAs(newEmail())).rejects.toMatchObject({ code: 'not_confirmed' });
  });
});

describe('the way back from the provider', () => {
  test('works once', async () => {
    const { callbackUrl } = await chooseAccount(await knownEmail());
    await visit(callbackUrl);

    expect(await (await visit(callbackUrl)).text()).toContain('expired or was already used');
  });

  test('expires after fifteen minutes', async () => {
    const { callbackUrl } = await chooseAccount(await knownEmail());

    letMinutesPass(15);

    expect((await visit(callbackUrl)).status).toBe(400);
  });

  test('leads to a rebranded app that the settings list', async () => {
    const { returnedUrl } = await backInApp(newEmail(), 'harbour://signed-in');

    expect(returnedUrl).toMatch(/^harbour:\/\/signed-in\?code=\w+$/);
  });

  test.each([
    'https://elsewhere.example/console/sign-in/return',
    'other://signed-in',
    `${APP_RETURN_URL}.example`,
  ])('never leads to %s', async (returnUrl) => {
    await expect(chooseAccount(newEmail(), returnUrl)).rejects.toMatchObject({
      code: 'unknown_return_url',
    });
  });
});

describe('the one-time code', () => {
  const EXPIRED = { code: 'sign_in_expired' };

  test('is worth nothing to an app without the verifier', async () => {
    const { returnedUrl } = await backInApp(await knownEmail());

    await expect(appWithVerifier(server).finish(returnedUrl)).rejects.toMatchObject(EXPIRED);
  });

  test('works once', async () => {
    const { returnedUrl, finish } = await backInApp(await knownEmail());
    await finish(returnedUrl);

    await expect(finish(returnedUrl)).rejects.toMatchObject(EXPIRED);
  });

  test('expires after two minutes', async () => {
    const { returnedUrl, finish } = await backInApp(await knownEmail());

    letMinutesPass(2);

    await expect(finish(returnedUrl)).rejects.toMatchObject(EXPIRED);
  });

  test('is refused when altered', async () => {
    const { returnedUrl, finish } = await backInApp(await knownEmail());

    await expect(finish(`${returnedUrl}0`)).rejects.toMatchObject(EXPIRED);
  });
});
