import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startOpenIdProvider } from '../../../dev/standIns/openIdProvider.js';
import {
  APP_RETURN_URL,
  appWithVerifier,
  letMinutesPass,
  publicSettings,
  redirectOf,
  visit,
} from '../../support/accounts.js';
import { newAdmin, newEmail, newOperator, PASSWORD } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const EXPIRED = { code: 'sign_in_expired' };

const provider = await startOpenIdProvider([]);
const server = serverForTests({
  settings: {
    ...(await publicSettings()),
    ...provider.settings,
    SIGN_IN_RETURN_URLS: 'harbour://signed-in',
  },
  externals: { google: provider.google },
});
afterAll(() => provider.stop());

/** Goes as far as the provider's redirect, which the browser has yet to follow to our server. */
async function chooseAccount(email, returnUrl = APP_RETURN_URL) {
  const { api, attempt, finish } = appWithVerifier(server);
  const { url } = await api.post('/auth/google', { ...attempt, returnUrl });
  const chosen = `${provider.google.issuer}/authorize${new URL(url).search}&login_hint=${email}`;
  return { callbackUrl: await redirectOf(chosen), finish };
}

async function backInApp(email, returnUrl) {
  const { callbackUrl, finish } = await chooseAccount(email, returnUrl);
  return { returnedUrl: await redirectOf(callbackUrl), finish };
}

async function signInAs(email) {
  const { returnedUrl, finish } = await backInApp(email);
  return finish(returnedUrl, PASSWORD);
}

async function knownEmail() {
  return (await newAdmin(server)).user.username;
}

async function emailThatHasUsedGoogle() {
  const email = await knownEmail();
  await signInAs(email);
  return email;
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

describe('the first Google sign-in', () => {
  test('names the organisation and asks for the password, where a stranger registered the address', async () => {
    const { user } = await newAdmin(server, { organisationName: 'Strangers Ltd' });
    const { returnedUrl, finish } = await backInApp(user.username);

    await expect(finish(returnedUrl)).rejects.toMatchObject({
      code: 'password_needed',
      message: expect.stringContaining('“Strangers Ltd”'),
    });
  });

  test('asks for it where a stranger added the address as a user', async () => {
    const { user } = await newOperator(server, await newAdmin(server), [], newEmail());
    const { returnedUrl, finish } = await backInApp(user.username);

    await expect(finish(returnedUrl)).rejects.toMatchObject({ code: 'password_needed' });
  });

  test('is the only one to ask', async () => {
    const { returnedUrl, finish } = await backInApp(await emailThatHasUsedGoogle());

    expect(await finish(returnedUrl)).toHaveProperty('token');
  });

  test('refuses a wrong password', async () => {
    const { returnedUrl, finish } = await backInApp(await knownEmail());

    await expect(finish(returnedUrl, 'a guess')).rejects.toMatchObject({ field: 'password' });
  });

  test('is still the first after a wrong password', async () => {
    const email = await knownEmail();
    const earlier = await backInApp(email);
    await Promise.allSettled([earlier.finish(earlier.returnedUrl, 'a guess')]);
    const { returnedUrl, finish } = await backInApp(email);

    await expect(finish(returnedUrl)).rejects.toMatchObject({ code: 'password_needed' });
  });

  test('leaves time to look the password up after a slip', async () => {
    const { returnedUrl, finish } = await backInApp(await knownEmail());
    await Promise.allSettled([finish(returnedUrl, 'a slip')]);

    letMinutesPass(10);

    expect(await finish(returnedUrl, PASSWORD)).toHaveProperty('token');
  });

  test('counts wrong passwords as Sign-in does', async () => {
    const { returnedUrl, finish } = await backInApp(await knownEmail());

    await Promise.allSettled(Array.from({ length: 10 }, () => finish(returnedUrl, 'a guess')));

    await expect(finish(returnedUrl, PASSWORD)).rejects.toMatchObject({ code: 'too_many_tries' });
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
    const { callbackUrl, finish } = await chooseAccount(await knownEmail());
    await visit(callbackUrl);

    await expect(finish(await redirectOf(callbackUrl))).rejects.toMatchObject(EXPIRED);
  });

  test('leads to the app with no code after fifteen minutes', async () => {
    const { callbackUrl } = await chooseAccount(await knownEmail());

    letMinutesPass(15);

    expect(await redirectOf(callbackUrl)).toBe(APP_RETURN_URL);
  });

  test('leads to the console when it names no sign-in', async () => {
    const returnedUrl = await redirectOf(`${server.url}/auth/google/callback?state=lost`);

    expect(returnedUrl).toBe(`${server.url}/console/sign-in/return`);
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
  test('is worth nothing to an app without the verifier', async () => {
    const { returnedUrl } = await backInApp(await knownEmail());

    await expect(appWithVerifier(server).finish(returnedUrl)).rejects.toMatchObject(EXPIRED);
  });

  test('works once', async () => {
    const { returnedUrl, finish } = await backInApp(await knownEmail());
    await finish(returnedUrl, PASSWORD);

    await expect(finish(returnedUrl)).rejects.toMatchObject(EXPIRED);
  });

  test('expires after two minutes', async () => {
    const { returnedUrl, finish } = await backInApp(await emailThatHasUsedGoogle());

    letMinutesPass(2);

    await expect(finish(returnedUrl)).rejects.toMatchObject(EXPIRED);
  });

  test('is refused when altered', async () => {
    const { returnedUrl, finish } = await backInApp(await knownEmail());

    await expect(finish(`${returnedUrl}0`)).rejects.toMatchObject(EXPIRED);
  });
});
