import { describe, expect, test } from 'vitest';
import { letMinutesPass } from '../../support/accounts.js';
import { callerFor, newAdmin, newEmail, newOperator, PASSWORD } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const OWN_PASSWORD = 'known to the owner alone';
const WRONG_CODE = { field: 'addressCode' };

const mails = [];
const server = serverForTests({
  externals: { mailer: { sendMail: async (mail) => mails.push(mail) } },
});

const lastMailTo = (email) => mails.findLast(({ to }) => to === email)?.text;
const signIn = (username, password) =>
  callerFor(server).post('/auth/login', { username, password });
const register = (email, addressCode) =>
  newAdmin(server, { email, addressCode, organisationName: 'My own', password: OWN_PASSWORD });

async function mailedCode(email, path = '/auth/address-code') {
  await callerFor(server).post(path, { email });
  return /Your code is (.+)/.exec(lastMailTo(email))[1];
}

async function addressThatStrangerRegistered() {
  const email = newEmail();
  const stranger = await newAdmin(server, { email, organisationName: 'Strangers Ltd' });
  return { email, stranger, code: await mailedCode(email) };
}

test('"already in use" says how to take the address back', async () => {
  const { user } = await newAdmin(server);

  await expect(register(user.username)).rejects.toThrow(/already in use.*take it back.*code/);
});

describe('registering with the mailed code', () => {
  test('gives the owner an organisation with nobody else in it', async () => {
    const { email, code } = await addressThatStrangerRegistered();

    const owner = await register(email, code);

    expect(await owner.get('/users')).toEqual({ users: [owner.user] });
    expect((await signIn(email, OWN_PASSWORD)).organisation.name).toBe('My own');
  });

  test("leaves the stranger's password and token no hold on the address", async () => {
    const { email, stranger, code } = await addressThatStrangerRegistered();

    await register(email, code);

    await expect(signIn(email, PASSWORD)).rejects.toMatchObject({ code: 'wrong_credentials' });
    expect(await stranger.get('/account')).toMatchObject({
      user: { isEmail: false },
      organisation: { name: 'Strangers Ltd' },
    });
  });

  test('leaves the old account whole, under the username that the mail gave', async () => {
    const { email, stranger, code } = await addressThatStrangerRegistered();
    const [, username] = /under the username (\S+)/.exec(lastMailTo(email));

    await register(email, code);

    expect((await signIn(username, PASSWORD)).user.id).toBe(stranger.user.id);
  });

  test('takes the code however it is typed', async () => {
    const { email, code } = await addressThatStrangerRegistered();

    const typed = ` ${code.toLowerCase().replaceAll('-', ' ')}\n`;

    expect(await register(email.toUpperCase(), typed)).toHaveProperty('token');
  });
});

describe("with the owner's code, their administrator", () => {
  test('adds them as a user', async () => {
    const { email, code } = await addressThatStrangerRegistered();
    const admin = await newAdmin(server);

    await admin.post('/users', { username: email, password: OWN_PASSWORD, addressCode: code });

    expect((await signIn(email, OWN_PASSWORD)).organisation.id).toBe(admin.organisation.id);
  });

  test('gives the address to a user who exists', async () => {
    const { email, code } = await addressThatStrangerRegistered();
    const admin = await newAdmin(server);

    await admin.patch(`/users/${admin.user.id}`, { username: email, addressCode: code });

    expect((await signIn(email, PASSWORD)).user.id).toBe(admin.user.id);
  });
});

describe('a stranger does not keep the owner out', () => {
  test('by disabling the user', async () => {
    const stranger = await newAdmin(server);
    const { user } = await newOperator(server, stranger, [], newEmail());

    await stranger.patch(`/users/${user.id}`, { status: 'disabled' });

    expect(await register(user.username, await mailedCode(user.username))).toHaveProperty('token');
  });

  test('by moving the address to another account after the code was sent', async () => {
    const { email, stranger, code } = await addressThatStrangerRegistered();
    await stranger.patch(`/users/${stranger.user.id}`, { username: newEmail() });

    await newAdmin(server, { email });

    expect(await register(email, code)).toHaveProperty('token');
  });

  test('by asking for codes until no more are sent', async () => {
    const { email, code } = await addressThatStrangerRegistered();
    await Promise.all([mailedCode(email), mailedCode(email)]);

    await expect(mailedCode(email)).rejects.toMatchObject({ code: 'too_many_tries' });

    expect(await register(email, code)).toHaveProperty('token');
  });

  test('by entering wrong codes', async () => {
    const { email, code } = await addressThatStrangerRegistered();

    await Promise.allSettled(Array.from({ length: 10 }, () => register(email, 'AAAA')));

    expect(await register(email, code)).toHaveProperty('token');
  });
});

describe('a code', () => {
  test('works once', async () => {
    const { email, code } = await addressThatStrangerRegistered();
    await register(email, code);

    await expect(register(email, code)).rejects.toMatchObject(WRONG_CODE);
  });

  test('expires after an hour', async () => {
    const { email, code } = await addressThatStrangerRegistered();

    letMinutesPass(60);

    await expect(register(email, code)).rejects.toMatchObject(WRONG_CODE);
  });

  test('takes no address but the one that it went to', async () => {
    const { code } = await addressThatStrangerRegistered();
    const { user } = await newAdmin(server);

    await expect(register(user.username, code)).rejects.toMatchObject(WRONG_CODE);
  });

  test('is not sent to an address that nobody uses', async () => {
    const email = newEmail();

    await callerFor(server).post('/auth/address-code', { email });

    expect(lastMailTo(email)).toBeUndefined();
  });
});

test('the mail for a password reset names the organisation that it leads into', async () => {
  const { email } = await addressThatStrangerRegistered();

  await mailedCode(email, '/auth/reset');

  expect(lastMailTo(email)).toMatch(/“Strangers Ltd”.*take your address back/s);
});
