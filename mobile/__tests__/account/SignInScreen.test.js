import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { refuse } from '../../../test/fakeApi/refuse.js';
import { newAdmin, newService, PASSWORD } from '../../../test/support/callers.js';
import { renderApp, tap, testPhone, typeInto } from '../support/renderApp.js';

const servicesHeading = () => screen.findByRole('heading', { name: 'Services' });

/** The Sign-in screen, with a known user's address typed in. */
async function signInScreen() {
  const server = createFakeServer();
  const admin = await newAdmin(server);
  const phone = await testPhone(server);
  await renderApp(phone);
  await typeInto('E-mail or username', admin.user.username);
  return { server, admin, device: phone.device };
}

async function signedIn() {
  const server = createFakeServer();
  return { server, phone: await testPhone(server, await newAdmin(server)) };
}

async function submitPassword(password) {
  await typeInto('Password', password);
  await tap('Sign in');
}

test('signing in leads to Services', async () => {
  await signInScreen();

  await submitPassword(PASSWORD);

  expect(await servicesHeading()).toBeOnTheScreen();
});

test('a wrong password gets a clear message', async () => {
  await signInScreen();

  await submitPassword('not the password');

  expect(await screen.findByText('Wrong username or password.')).toBeOnTheScreen();
});

test('an unreachable server gets a clear message, and what was typed stays', async () => {
  const { device } = await signInScreen();
  device.network.connected = false;

  await submitPassword(PASSWORD);

  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test('a session that the server ended is explained', async () => {
  const { server, phone } = await signedIn();
  server.data.tokens.clear();

  await renderApp(phone);

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test("registering sends the phone's time zone", async () => {
  const { server } = await signInScreen();
  const zone = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'en', timeZone: 'Asia/Tokyo' });
  await tap('Create an account');
  await typeInto('Organisation name', 'Quay Market');
  await typeInto('E-mail', 'ada@quay.example');
  await typeInto('Password', PASSWORD);

  await tap('Create account');

  zone.mockRestore();
  expect(server.data.organisations[1]).toMatchObject({
    name: 'Quay Market',
    timeZone: 'Asia/Tokyo',
  });
});

test('a reset is not offered for a username that is no e-mail address', async () => {
  await signInScreen();

  await typeInto('E-mail or username', 'north-gate');

  expect(screen.queryByText('Forgot password?')).toBeNull();
});

test('the mailed code and a new password lead to Services', async () => {
  const { server, admin } = await signInScreen();
  const confirm = jest.fn(() => admin.session);
  Object.assign(server.calls, {
    'POST /auth/reset': () => ({}),
    'POST /auth/reset/confirm': confirm,
  });
  await tap('Forgot password?');
  await tap('Send code');
  await typeInto('Code', '12345678');
  await typeInto('New password', PASSWORD);

  await tap('Set password and sign in');

  expect(await servicesHeading()).toBeOnTheScreen();
  expect(confirm.mock.lastCall[0].body).toEqual({
    email: admin.user.username,
    code: '12345678',
    password: PASSWORD,
  });
});

test('the mailed code can still be entered after going Back', async () => {
  const { server } = await signInScreen();
  const send = jest.fn(() => ({}));
  server.calls['POST /auth/reset'] = send;
  await tap('Forgot password?');
  await tap('Send code');
  await tap('Back');
  await tap('Forgot password?');

  await tap('I already have a code');

  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
  expect(send).toHaveBeenCalledTimes(1);
});

test('an address that is in use is registered with the code that was mailed to it', async () => {
  const { server, admin } = await signInScreen();
  const email = admin.user.username;
  await tap('Create an account');
  await typeInto('Organisation name', 'Quay Market');
  await typeInto('E-mail', email);
  await typeInto('Password', PASSWORD);
  await tap('Create account');
  const [send, register] = [jest.fn(() => ({})), jest.fn(() => admin.session)];
  Object.assign(server.calls, { 'POST /auth/address-code': send, 'POST /auth/register': register });
  await tap('E-mail a code');
  await typeInto('Code from the e-mail', 'AB12-CD34');

  await tap('Create account');

  expect(send.mock.lastCall[0].body).toEqual({ email });
  expect(register.mock.lastCall[0].body).toMatchObject({ email, addressCode: 'AB12-CD34' });
});

describe('the first Google sign-in', () => {
  const QUESTION = 'You have an account in “Harbour Events”. Enter its password once.';

  async function backFromGoogle() {
    const { server, admin, device } = await signInScreen();
    Object.assign(server.calls, {
      'POST /auth/google': () => ({ url: 'https://provider.example/' }),
      'POST /auth/exchange': ({ body }) =>
        body.password === PASSWORD ? admin.session : refuse(403, 'password_needed', QUESTION),
    });
    device.signInBrowser.open.mockResolvedValue('scanstead://signed-in?code=abc123');
    await tap('Google');
  }

  test('names the organisation', async () => {
    await backFromGoogle();

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });

  test("leads to Services with the account's password", async () => {
    await backFromGoogle();
    await typeInto("This account's password", PASSWORD);

    await tap('Continue');

    expect(await servicesHeading()).toBeOnTheScreen();
  });

  test('leads someone whose account it is not on to making their own', async () => {
    await backFromGoogle();

    await tap('This is not my account');

    expect(await screen.findByText('Create your organisation')).toBeOnTheScreen();
  });
});

test("Google's code is exchanged with the verifier behind the challenge", async () => {
  const { server, admin, device } = await signInScreen();
  const start = jest.fn(() => ({ url: 'https://provider.example/' }));
  const exchange = jest.fn(() => admin.session);
  Object.assign(server.calls, { 'POST /auth/google': start, 'POST /auth/exchange': exchange });
  device.signInBrowser.open.mockResolvedValue('scanstead://signed-in?code=abc123#');

  await tap('Google');

  const { code, verifier } = exchange.mock.lastCall[0].body;
  expect(code).toBe('abc123');
  expect(await device.sha256(verifier)).toBe(start.mock.lastCall[0].body.challenge);
});

test('a confirmed deletion of the account ends at Sign-in', async () => {
  const { server, phone } = await signedIn();
  const outcome = () => ({ deletesOrganisation: false });
  Object.assign(server.calls, {
    'GET /account/deletion': outcome,
    'POST /account/deletion': outcome,
  });
  await renderApp(phone, '/delete-account');
  await tap('Delete my account');

  await tap('Delete');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('a screen that throws', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  async function brokenScreen() {
    const server = createFakeServer();
    const admin = await newAdmin(server);
    await newService(admin);
    const report = jest.fn(() => ({}));
    server.calls['POST /diagnostics'] = report;
    const Camera = () => {
      throw new Error('A fault in the app');
    };
    await renderApp(await testPhone(server, admin, { Camera }));
    await tap(/Main gate/);
    await screen.findByText('Something went wrong');
    return report;
  }

  test('is reported without the token', async () => {
    const report = await brokenScreen();

    expect(report.mock.lastCall[0]).toMatchObject({
      token: undefined,
      body: { appVersion: '1.0.0' },
    });
  });

  test('offers a way back to Services', async () => {
    await brokenScreen();

    await tap('Back to the app');

    expect(await servicesHeading()).toBeOnTheScreen();
  });
});
