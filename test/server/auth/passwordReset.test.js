import { afterAll, expect, test } from 'vitest';
import { startMailbox } from '../../../dev/standIns/mailbox.js';
import { letMinutesPass } from '../../support/accounts.js';
import { callerFor, newAdmin, newEmail, PASSWORD } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const NEW_PASSWORD = 'a brand new password';
const WRONG_CODE = 'That code is wrong or has expired.';

const mailbox = await startMailbox();
const server = serverForTests({ settings: mailbox.settings });
afterAll(() => mailbox.stop());

const askForCode = (email) => callerFor(server).post('/auth/reset', { email });
const confirm = (email, code) =>
  callerFor(server).post('/auth/reset/confirm', { email, code, password: NEW_PASSWORD });
const signIn = (username, password) =>
  callerFor(server).post('/auth/login', { username, password });
const altered = (code) => (code[0] === '1' ? '2' : '1') + code.slice(1);

async function mailedCode(email) {
  const [{ source }] = await Promise.all([mailbox.nextMessageTo(email), askForCode(email)]);
  return /Your code is (\d+)/.exec(source)[1];
}

async function userWithCode() {
  const admin = await newAdmin(server);
  const email = admin.user.username;
  return { admin, email, code: await mailedCode(email) };
}

test('the mailed code replaces the password', async () => {
  const { email, code } = await userWithCode();

  await confirm(email, code);

  expect(await signIn(email, NEW_PASSWORD)).toHaveProperty('token');
  await expect(signIn(email, PASSWORD)).rejects.toMatchObject({ code: 'wrong_credentials' });
});

test('a reset ends every session but the one that it opens', async () => {
  const { admin, email, code } = await userWithCode();

  const session = await confirm(email, code);

  await expect(admin.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
  expect(await callerFor(server, session).get('/account')).toMatchObject({ user: admin.user });
});

test('a code pasted with spaces works', async () => {
  const { email, code } = await userWithCode();

  expect(await confirm(email, ` ${code.slice(0, 4)} ${code.slice(4)}\n`)).toHaveProperty('token');
});

test('an unknown address gets the same reply, and no mail', async () => {
  const unknown = newEmail();

  const reply = await askForCode(unknown);

  const { email } = await userWithCode();
  const [, knownReply] = await Promise.all([mailbox.nextMessageTo(email), askForCode(email)]);
  expect(reply).toEqual(knownReply);
  expect(mailbox.messages.map(({ to }) => to)).not.toContain(unknown);
});

test('a code works once', async () => {
  const { email, code } = await userWithCode();
  await confirm(email, code);

  await expect(confirm(email, code)).rejects.toThrow(WRONG_CODE);
});

test('a code expires after fifteen minutes', async () => {
  const { email, code } = await userWithCode();

  letMinutesPass(15);

  await expect(confirm(email, code)).rejects.toThrow(WRONG_CODE);
});

test('an altered code is refused', async () => {
  const { email, code } = await userWithCode();

  await expect(confirm(email, altered(code))).rejects.toThrow(WRONG_CODE);
});

test('five wrong tries use the code up', async () => {
  const { email, code } = await userWithCode();

  await Promise.allSettled(Array.from({ length: 5 }, () => confirm(email, altered(code))));

  await expect(confirm(email, code)).rejects.toThrow(WRONG_CODE);
});

test("one user's code does not reset another's password", async () => {
  const { code } = await userWithCode();
  const { email } = await userWithCode();

  await expect(confirm(email, code)).rejects.toThrow(WRONG_CODE);
});

test('a new code voids the one before', async () => {
  const { email, code } = await userWithCode();

  await mailedCode(email);

  await expect(confirm(email, code)).rejects.toThrow(WRONG_CODE);
});

test('a code is void once the user has another address', async () => {
  const { admin, code } = await userWithCode();

  const { username } = await admin.patch(`/users/${admin.user.id}`, { username: newEmail() });

  await expect(confirm(username, code)).rejects.toThrow(WRONG_CODE);
});

test('a code is void once an administrator has set a new password', async () => {
  const { admin, email, code } = await userWithCode();

  await admin.patch(`/users/${admin.user.id}`, { password: 'set by an administrator' });

  await expect(confirm(email, code)).rejects.toThrow(WRONG_CODE);
});

test('a reset ends the wait after ten wrong passwords, also those from another address', async () => {
  const { email, code } = await userWithCode();
  const headers = { 'x-forwarded-for': '192.0.2.1' };
  const signInThere = (password) =>
    callerFor(server).post('/auth/login', { username: email, password }, { headers });
  await Promise.allSettled(Array.from({ length: 10 }, () => signInThere('a wrong guess')));

  await confirm(email, code);

  expect(await signInThere(NEW_PASSWORD)).toHaveProperty('token');
});

test('a fourth code for one address within minutes is refused', async () => {
  const email = newEmail();
  await Promise.all([askForCode(email), askForCode(email), askForCode(email)]);

  await expect(askForCode(email)).rejects.toMatchObject({ code: 'too_many_tries' });
});
