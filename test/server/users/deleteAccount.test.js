import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { tablesHolding } from '../../support/accounts.js';
import {
  callerFor,
  newAdmin,
  newEmail,
  newOperator,
  newService,
  PASSWORD,
  serviceWithRows,
} from '../../support/callers.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';

const DELETED_USER = expect.stringMatching(/^Deleted user \w{4}$/);

const server = serverForTests();

async function gateWithOperator() {
  const admin = await newAdmin(server, { plan: 'free' });
  const service = await serviceWithRows(admin, ['T1', 'T2']);
  return { admin, service, operator: await newOperator(server, admin, [service], newEmail()) };
}

/** Has the administrator leave their name in every place that keeps one. */
async function busyOrganisation() {
  const { admin, operator, service } = await gateWithOperator();
  const leads = await newService(admin, { use: 'leads' });
  await admin.patch(`/users/${operator.user.id}`, { serviceIds: [service.id, leads.id] });
  for (const caller of [admin, operator]) {
    await caller.scan(service, 'T1');
    await caller.scan(leads, 'BADGE-1');
  }
  const { id } = await operator.scan(service, 'T2');
  await admin.post(`/scans/${id}/void`, { reason: 'A mistake' });
  const run = {
    id: randomUUID(),
    serviceId: service.id,
    startedAt: new Date(),
    closedAt: new Date(),
  };
  await admin.post('/runs', { runs: [run] });
  await admin.post(`/runs/${run.id}/cancel`, { reason: 'A mistake' });
  await admin.post('/devices/check-in', { deviceId: 'phone-1' });
  await admin.post('/plan-orders', {
    company: 'Harbour',
    contactName: 'Ada',
    email: admin.user.username,
    address: '1 Quay',
  });
  return { admin, operator, service };
}

describe('deleting an account', () => {
  test('keeps its scans, without its name', async () => {
    const { operator, service } = await gateWithOperator();
    await operator.scan(service, 'T1');

    await operator.post('/account/deletion');

    expect(await scansOnServer(server, service)).toMatchObject([
      { value: 'T1', result: 'valid', username: DELETED_USER },
    ]);
  });

  test('leaves neither its present nor an earlier name in any table', async () => {
    const { admin, operator } = await busyOrganisation();
    await admin.patch(`/users/${operator.user.id}`, { role: 'admin' });
    const renamed = await admin.patch(`/users/${admin.user.id}`, { username: newEmail() });

    await admin.post('/account/deletion');

    expect(await tablesHolding(server, admin.user.username)).toEqual([]);
    expect(await tablesHolding(server, renamed.username)).toEqual([]);
  });

  test('ends its sessions and its password', async () => {
    const { operator } = await gateWithOperator();

    await operator.post('/account/deletion');

    const credentials = { username: operator.user.username, password: PASSWORD };
    await expect(operator.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
    await expect(callerFor(server).post('/auth/login', credentials)).rejects.toThrow(
      'Wrong username',
    );
  });

  test('leaves no user for an administrator to see or revive', async () => {
    const { admin, operator } = await gateWithOperator();

    await operator.post('/account/deletion');

    expect(await admin.get('/users')).toEqual({ users: [admin.user] });
    await expect(
      admin.patch(`/users/${operator.user.id}`, { status: 'active' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('an administrator who deletes a user', () => {
  test('leaves their scans, and their name in no table', async () => {
    const { admin, operator, service } = await busyOrganisation();

    await admin.delete(`/users/${operator.user.id}`);

    expect(await scansOnServer(server, service)).toHaveLength(3);
    expect(await tablesHolding(server, operator.user.username)).toEqual([]);
  });

  test('signs them out', async () => {
    const { admin, operator } = await gateWithOperator();

    await admin.delete(`/users/${operator.user.id}`);

    await expect(operator.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
  });

  test('still sees which of their phones has unsent scans', async () => {
    const { admin, operator } = await gateWithOperator();
    await operator.post('/devices/check-in', { deviceId: 'behind', unsent: 3 });
    await operator.post('/devices/check-in', { deviceId: 'up to date' });

    await admin.delete(`/users/${operator.user.id}`);

    expect((await admin.get('/overview')).phones).toMatchObject([
      { deviceId: 'behind', username: DELETED_USER, unsent: 3 },
    ]);
  });

  test('sends those scans by signing in on that phone', async () => {
    const { admin, operator, service } = await gateWithOperator();
    const handset = await phoneFor(server, operator);
    await handset.goOffline();
    await handset.scan(service, 'T1');
    await admin.delete(`/users/${operator.user.id}`);
    await handset.goOnline();

    await handset.signIn(admin);

    expect(await scansOnServer(server, service)).toMatchObject([
      { value: 'T1', username: DELETED_USER },
    ]);
  });

  test('is refused if that is the last administrator', async () => {
    const admin = await newAdmin(server);

    const deleting = admin.delete(`/users/${admin.user.id}`);

    await expect(deleting).rejects.toMatchObject({ code: 'last_admin' });
  });
});

describe('more time than a short request gets is allowed for deleting', () => {
  /** Stands in for so many scans that going through them takes a minute. */
  async function gateWithSlowScans() {
    const gate = await gateWithOperator();
    await gate.operator.scan(gate.service, 'T1');
    await server.db.query(`
      create function take_a_minute() returns trigger language plpgsql as $$
      begin
        assert current_setting('statement_timeout')::interval > '1 minute', 'timed out';
        return null;
      end $$;
      create trigger slow after update or delete on scans execute function take_a_minute()`);
    onTestFinished(() => server.db.query('drop function take_a_minute cascade'));
    return gate;
  }

  test.each([
    ['an account', ({ operator }) => operator.post('/account/deletion')],
    ['a user', ({ admin, operator }) => admin.delete(`/users/${operator.user.id}`)],
    [
      'an organisation',
      ({ admin }) => admin.post('/account/deletion', { organisationName: 'Harbour Events' }),
    ],
  ])('%s', async (_, remove) => {
    expect(await remove(await gateWithSlowScans())).toHaveProperty('deletesOrganisation');
  });
});

describe("deleting the last administrator's account", () => {
  test("is refused without the organisation's name", async () => {
    const { admin } = await gateWithOperator();

    await expect(admin.post('/account/deletion')).rejects.toThrow('Type “Harbour Events”');
    expect(await admin.get('/account/deletion')).toEqual({ deletesOrganisation: true });
  });

  test('leaves nothing of the organisation in any table', async () => {
    const { admin, service } = await busyOrganisation();

    await admin.post('/account/deletion', { organisationName: 'Harbour Events' });

    expect(await tablesHolding(server, admin.organisation.id)).toEqual([]);
    expect(await tablesHolding(server, service.databaseId)).toEqual([]);
  });

  test('leaves other organisations whole', async () => {
    const { admin } = await gateWithOperator();
    const other = await gateWithOperator();
    await other.operator.scan(other.service, 'T1');

    await admin.post('/account/deletion', { organisationName: 'Harbour Events' });

    expect(await other.operator.scan(other.service, 'T1')).toMatchObject({ result: 'duplicate' });
  });
});
