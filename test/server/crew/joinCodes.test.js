import { describe, expect, test } from 'vitest';
import { letMinutesPass, tablesHolding } from '../../support/accounts.js';
import { adminWithService, callerFor, newAdmin, newOperator } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const EXPIRED = { code: 'join_code_expired' };
const SIGNED_OUT = { kind: 'signedOut' };

const server = serverForTests();

async function join({ code }) {
  return callerFor(server, await callerFor(server).post('/auth/join', { code }));
}

async function operatorWithCode() {
  const { admin, service } = await adminWithService(server);
  const operator = await newOperator(server, admin, [service]);
  const userId = operator.user.id;
  const joinCode = await admin.post('/join-codes', { userId, station: 'North gate' });
  const changeOperator = (changes) => admin.patch(`/users/${userId}`, changes);
  return { admin, operator, joinCode, changeOperator };
}

describe('a join code', () => {
  test('signs a phone in as its operator, at its station', async () => {
    const { operator, joinCode } = await operatorWithCode();

    const { session } = await join(joinCode);

    expect(session).toMatchObject({ user: operator.user, station: 'North gate' });
  });

  test('serves 25 phones at once, each with its own token', async () => {
    const { joinCode } = await operatorWithCode();

    const phones = await Promise.all(Array.from({ length: 25 }, () => join(joinCode)));

    expect(new Set(phones.map(({ token }) => token)).size).toBe(25);
  });

  test('is listed with the number of phones that joined, and without its secret', async () => {
    const { admin, joinCode } = await operatorWithCode();
    const { code, ...listed } = joinCode;

    await join({ code });

    expect(await admin.get('/join-codes')).toEqual({ joinCodes: [{ ...listed, phones: 1 }] });
  });

  test('is not stored as it is', async () => {
    const { joinCode } = await operatorWithCode();

    expect(await tablesHolding(server, joinCode.code.slice(-20))).toEqual([]);
  });

  test('expires after 30 minutes', async () => {
    const { admin, joinCode } = await operatorWithCode();

    letMinutesPass(30);

    await expect(join(joinCode)).rejects.toMatchObject(EXPIRED);
    expect(await admin.get('/join-codes')).toEqual({ joinCodes: [] });
  });

  test('can be withdrawn', async () => {
    const { admin, joinCode } = await operatorWithCode();

    await admin.delete(`/join-codes/${joinCode.id}`);

    await expect(join(joinCode)).rejects.toMatchObject(EXPIRED);
  });

  test.each([{ role: 'admin' }, { status: 'disabled' }, { password: 'a new password' }])(
    'ends for good when its operator is changed to %o',
    async (changes) => {
      const { joinCode, changeOperator } = await operatorWithCode();
      await changeOperator(changes);

      await changeOperator({ role: 'operator', status: 'active' });

      await expect(join(joinCode)).rejects.toMatchObject(EXPIRED);
    },
  );

  test.each([{ role: 'admin' }, { status: 'disabled' }])(
    'cannot be made for a user with %o',
    async (changes) => {
      const { admin, changeOperator } = await operatorWithCode();
      const { id } = await changeOperator(changes);

      const making = admin.post('/join-codes', { userId: id });

      await expect(making).rejects.toMatchObject({ field: 'userId' });
    },
  );

  test("cannot be made for another organisation's operator", async () => {
    const { operator } = await operatorWithCode();

    const making = (await newAdmin(server)).post('/join-codes', { userId: operator.user.id });

    await expect(making).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a phone that joined', () => {
  test('stays signed in when the code is withdrawn', async () => {
    const { admin, operator, joinCode } = await operatorWithCode();
    const volunteer = await join(joinCode);

    await admin.delete(`/join-codes/${joinCode.id}`);

    expect((await volunteer.get('/account')).user).toEqual(operator.user);
  });

  test('is signed out when its operator is promoted, unlike one with the password', async () => {
    const { operator, joinCode, changeOperator } = await operatorWithCode();
    const volunteer = await join(joinCode);

    await changeOperator({ role: 'admin' });

    await expect(volunteer.get('/users')).rejects.toMatchObject(SIGNED_OUT);
    expect(await operator.get('/users')).toHaveProperty('users');
  });

  test('is no administrator even if it joined during the promotion', async () => {
    const { operator, joinCode } = await operatorWithCode();
    const volunteer = await join(joinCode);

    await server.db.query("update users set role = 'admin' where id = $1", [operator.user.id]);

    await expect(volunteer.get('/users')).rejects.toMatchObject(SIGNED_OUT);
  });

  test("cannot delete the crew's account", async () => {
    const volunteer = await join((await operatorWithCode()).joinCode);

    await expect(volunteer.post('/account/deletion')).rejects.toMatchObject({
      code: 'joined_with_code',
    });
  });
});
