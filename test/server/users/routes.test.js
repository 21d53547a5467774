import { describe, expect, test } from 'vitest';
import { apiKeyOf } from '../../support/accounts.js';
import {
  callerFor,
  newEmail,
  newAdmin,
  newOperator,
  newService,
  PASSWORD,
} from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();

async function organisationWithOperator() {
  const admin = await newAdmin(server);
  const operator = await newOperator(server, admin, []);
  const changeOperator = (changes) => admin.patch(`/users/${operator.user.id}`, changes);
  const signIn = (password) =>
    callerFor(server).post('/auth/login', { username: operator.user.username, password });
  return { admin, operator, changeOperator, signIn };
}

describe('users', () => {
  test('a username is taken across organisations, whatever its letter case', async () => {
    await newOperator(server, await newAdmin(server), [], 'Gate-Ä');

    const again = newOperator(server, await newAdmin(server), [], 'gate-ä');

    await expect(again).rejects.toMatchObject({ code: 'username_taken' });
  });

  test('a disabled user is signed out', async () => {
    const { operator, changeOperator } = await organisationWithOperator();

    await changeOperator({ status: 'disabled' });

    await expect(operator.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
  });

  test('an administrator who disabled themselves stays signed out when enabled again', async () => {
    const { operator, changeOperator } = await organisationWithOperator();
    await changeOperator({ role: 'admin' });
    await operator.patch(`/users/${operator.user.id}`, { status: 'disabled' });

    await changeOperator({ status: 'active' });

    await expect(operator.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
  });

  test('an administrator who changes their own password stays signed in', async () => {
    const admin = await newAdmin(server);

    await admin.patch(`/users/${admin.user.id}`, { password: 'a new password' });

    expect(await admin.get('/account')).toMatchObject({ user: admin.user });
  });

  test('a disabled user who signs in is told so, and how unsent scans get through', async () => {
    const { changeOperator, signIn } = await organisationWithOperator();
    await changeOperator({ status: 'disabled' });

    await expect(signIn(PASSWORD)).rejects.toMatchObject({
      code: 'user_disabled',
      message: expect.stringMatching(/disabled.*administrator signs in/),
    });
  });

  test('a wrong password does not give away that a user is disabled', async () => {
    const { changeOperator, signIn } = await organisationWithOperator();
    await changeOperator({ status: 'disabled' });

    await expect(signIn('a guess')).rejects.toMatchObject({ code: 'wrong_credentials' });
  });

  test("a password that an administrator sets replaces the user's sessions", async () => {
    const { operator, changeOperator, signIn } = await organisationWithOperator();

    await changeOperator({ password: 'a new password' });

    await expect(operator.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
    expect(await signIn('a new password')).toHaveProperty('token');
  });

  test.each([{ status: 'disabled' }, { role: 'operator' }])(
    'the last administrator cannot be changed to %o',
    async (changes) => {
      const admin = await newAdmin(server);

      await expect(admin.patch(`/users/${admin.user.id}`, changes)).rejects.toMatchObject({
        code: 'last_admin',
      });
    },
  );

  test('of two administrators who demote each other at once, one stays', async () => {
    const { admin, operator, changeOperator } = await organisationWithOperator();
    await changeOperator({ role: 'admin' });

    const outcomes = await Promise.allSettled([
      changeOperator({ role: 'operator' }),
      operator.patch(`/users/${admin.user.id}`, { role: 'operator' }),
    ]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('an operator cannot make themselves an administrator', async () => {
    const { operator } = await organisationWithOperator();

    const promoting = operator.patch(`/users/${operator.user.id}`, { role: 'admin' });

    await expect(promoting).rejects.toMatchObject({ code: 'admins_only' });
  });

  test("an administrator cannot change another organisation's user", async () => {
    const { operator } = await organisationWithOperator();
    const stranger = await newAdmin(server);

    const changing = stranger.patch(`/users/${operator.user.id}`, { password: 'a new password' });

    await expect(changing).rejects.toMatchObject({ code: 'not_found' });
  });

  test("a user cannot be assigned another organisation's service", async () => {
    const { changeOperator } = await organisationWithOperator();
    const service = await newService(await newAdmin(server));

    await expect(changeOperator({ serviceIds: [service.id] })).rejects.toMatchObject({
      field: 'serviceIds',
    });
  });
});

describe('the API key', () => {
  const newUser = (role) => ({ username: newEmail(), password: PASSWORD, role });

  async function organisationWithKey() {
    const { admin, operator } = await organisationWithOperator();
    const secondAdmin = await admin.post('/users', newUser('admin'));
    return {
      key: await apiKeyOf(server, admin),
      adminPath: `/users/${secondAdmin.id}`,
      operatorPath: `/users/${operator.user.id}`,
    };
  }

  test.each([
    ['make an administrator', ({ key }) => key.post('/users', newUser('admin'))],
    ['promote an operator', ({ key, operatorPath }) => key.patch(operatorPath, { role: 'admin' })],
    [
      "set an administrator's password",
      ({ key, adminPath }) => key.patch(adminPath, { password: PASSWORD }),
    ],
    [
      "change an administrator's address",
      ({ key, adminPath }) => key.patch(adminPath, { username: newEmail() }),
    ],
    ['demote an administrator', ({ key, adminPath }) => key.patch(adminPath, { role: 'operator' })],
    ['delete an administrator', ({ key, adminPath }) => key.delete(adminPath)],
  ])('cannot %s', async (_, act) => {
    await expect(act(await organisationWithKey())).rejects.toMatchObject({ code: 'people_only' });
  });

  test('makes an operator', async () => {
    const { key } = await organisationWithKey();

    expect(await key.post('/users', newUser('operator'))).toMatchObject({ role: 'operator' });
  });

  test('disables an operator', async () => {
    const { key, operatorPath } = await organisationWithKey();

    expect((await key.patch(operatorPath, { status: 'disabled' })).status).toBe('disabled');
  });

  test('deletes an operator', async () => {
    const { key, operatorPath } = await organisationWithKey();

    await key.delete(operatorPath);

    await expect(key.get(operatorPath)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe("an organisation's settings", () => {
  const brand = { name: 'Harbour', color: '#0F766E', logoUrl: 'https://harbour.example/logo.png' };

  test('bring the brand to its operators', async () => {
    const { admin, operator } = await organisationWithOperator();

    await admin.patch('/organisation', { brand: { ...brand, color: '0f766e' } });

    expect((await operator.get('/account')).organisation.brand).toEqual(brand);
  });

  test('keep what a change does not name', async () => {
    const admin = await newAdmin(server);
    await admin.patch('/organisation', { brand, name: 'Harbour Ltd' });

    const organisation = await admin.patch('/organisation', { timeZone: 'Asia/Tokyo' });

    expect(organisation).toMatchObject({ brand, name: 'Harbour Ltd', timeZone: 'Asia/Tokyo' });
  });

  test('lose the brand when it is set to null', async () => {
    const admin = await newAdmin(server);
    await admin.patch('/organisation', { brand });

    expect(await admin.patch('/organisation', { brand: null })).toMatchObject({ brand: null });
  });

  test.each([
    ['color', 'teal'],
    ['logoUrl', 'http://harbour.example/logo.png'],
  ])('refuse the %s %s', async (field, value) => {
    const admin = await newAdmin(server);

    const saving = admin.patch('/organisation', { brand: { ...brand, [field]: value } });

    await expect(saving).rejects.toMatchObject({ field: `brand.${field}` });
  });

  test('cannot be changed by an operator', async () => {
    const { operator } = await organisationWithOperator();

    await expect(operator.patch('/organisation', { brand })).rejects.toMatchObject({
      code: 'admins_only',
    });
  });
});
