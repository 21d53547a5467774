import { describe, expect, test } from 'vitest';
import { appWithVerifier, letMinutesPass, tablesHolding } from '../../support/accounts.js';
import { callerFor, newAdmin, newEmail, newOperator, PASSWORD } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();

function signIn(username, password = PASSWORD, address = '192.0.2.1') {
  const headers = { 'x-forwarded-for': address };
  return callerFor(server).post('/auth/login', { username, password }, { headers, timeout: 0 });
}

/** Tries wrong passwords all at once, and returns the code of each refusal. */
function guess(username, times) {
  const refusalCode = () => signIn(username, 'a wrong guess').catch(({ code }) => code);
  return Promise.all(Array.from({ length: times }, refusalCode));
}

describe('registering', () => {
  test('makes an administrator of a new organisation on the free plan', async () => {
    const { user, organisation } = await newAdmin(server, { plan: 'free', timeZone: 'Asia/Tokyo' });

    expect(user).toMatchObject({ role: 'admin', isEmail: true });
    expect(organisation).toMatchObject({ plan: 'free', scansThisMonth: 0, timeZone: 'Asia/Tokyo' });
  });

  test('with a taken address in another letter case is refused, and stores nothing', async () => {
    const { user } = await newAdmin(server);

    const again = newAdmin(server, {
      email: user.username.toUpperCase(),
      organisationName: 'Second try',
    });

    await expect(again).rejects.toMatchObject({ code: 'username_taken' });
    expect(await tablesHolding(server, 'Second try')).toEqual([]);
  });

  test.each([
    ['organisationName', ' '],
    ['email', 'no address'],
    ['password', 'short'],
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', 'BST'],
  ])('with the %s %j names that field', async (field, value) => {
    await expect(newAdmin(server, { [field]: value })).rejects.toMatchObject({ field });
  });

  test('stores neither the password nor the token as they are', async () => {
    const { token } = await newAdmin(server);

    expect(await tablesHolding(server, PASSWORD)).toEqual([]);
    expect(await tablesHolding(server, token)).toEqual([]);
  });
});

describe('signing in', () => {
  test('ignores letter case and spaces around the username', async () => {
    const { user } = await newOperator(server, await newAdmin(server), [], 'Zoë');

    expect(await signIn(' ZOË ')).toMatchObject({ user });
  });

  test('gives an unknown user the message of a wrong password', async () => {
    const { user } = await newAdmin(server);

    await expect(signIn(user.username, 'wrong')).rejects.toThrow('Wrong username or password.');
    await expect(signIn(newEmail())).rejects.toThrow('Wrong username or password.');
  });

  test('while the password is being changed leaves no token for the old one', async () => {
    const admin = await newAdmin(server);
    const { user } = await newOperator(server, admin, []);

    await Promise.allSettled([
      admin.patch(`/users/${user.id}`, { password: 'a new password' }),
      ...Array.from({ length: 9 }, () => signIn(user.username)),
    ]);

    const { rows } = await server.db.query('select from tokens where user_id = $1', [user.id]);
    expect(rows).toEqual([]);
  });

  test('is undone by signing out', async () => {
    const admin = await newAdmin(server);

    await admin.post('/auth/logout');

    await expect(admin.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
  });
});

describe('the throttle', () => {
  test('answers only ten of many guesses sent at once', async () => {
    const codes = await guess(newEmail(), 25);

    expect(codes.filter((code) => code === 'wrong_credentials')).toHaveLength(10);
  });

  test('refuses even the right password after ten wrong ones', async () => {
    const { user } = await newAdmin(server);
    await guess(user.username, 10);

    await expect(signIn(user.username)).rejects.toMatchObject({ code: 'too_many_tries' });
  });

  test('lets go after fifteen minutes', async () => {
    const { user } = await newAdmin(server);
    await guess(user.username, 10);

    letMinutesPass(15);

    expect(await signIn(user.username)).toMatchObject({ user });
  });

  test('lets go once an administrator has set a new password', async () => {
    const admin = await newAdmin(server);
    const { user } = await newOperator(server, admin, []);
    await guess(user.username, 10);

    await admin.patch(`/users/${user.id}`, { password: 'a new password' });

    expect(await signIn(user.username, 'a new password')).toMatchObject({ user });
  });

  test('by default does not let guesses from one forwarded address lock the user out at another', async () => {
    const { user } = await newAdmin(server);
    await guess(user.username, 10);

    expect(await signIn(user.username, PASSWORD, '192.0.2.2')).toMatchObject({ user });
  });

  test("does not hold colleagues' mistakes at the same address against a user", async () => {
    const { user } = await newAdmin(server);
    await Promise.all(Array.from({ length: 100 }, () => guess(newEmail(), 1)));

    expect(await signIn(user.username)).toMatchObject({ user });
  });

  test('refuses the 301st registration from one address', async () => {
    const headers = { 'x-forwarded-for': '192.0.2.3' };
    const details = { organisationName: 'Harbour', password: PASSWORD };
    const register = () =>
      callerFor(server).post('/auth/register', { ...details, email: newEmail() }, { headers });
    await server.db.query('delete from throttles');
    await register();
    await server.db.query('update throttles set tries = 300');

    await expect(register()).rejects.toMatchObject({ code: 'too_many_tries' });
  });

  test('lets 100 phones behind one address sign in at once', async () => {
    const { user } = await newAdmin(server);

    const sessions = await Promise.all(Array.from({ length: 100 }, () => signIn(user.username)));

    expect(new Set(sessions.map(({ token }) => token)).size).toBe(100);
  });
});

describe('a server without the settings says so', () => {
  test('for a password reset', async () => {
    const asking = callerFor(server).post('/auth/reset', { email: newEmail() });

    await expect(asking).rejects.toThrow('E-mail is not set up on this server.');
  });

  test('for Google', async () => {
    const { api, attempt } = appWithVerifier(server);

    await expect(api.post('/auth/google', attempt)).rejects.toThrow('Google sign-in is not set up');
  });

  test('for single sign-on', async () => {
    const asking = callerFor(server).get('/auth/sso?domain=example.com');

    await expect(asking).rejects.toThrow('Single sign-on is not set up on this server.');
  });
});
