import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { keepDraft } from '../../mobile/scanning/answerDrafts.js';
import { deleteAccount } from '../../mobile/sync/deleteAccount.js';
import {
  callerFor,
  newAdmin,
  newEmail,
  newOperator,
  newService,
  PASSWORD,
  serviceWithRows,
} from '../support/callers.js';
import { phoneFor } from '../support/phone.js';
import { serverForTests } from '../support/server.js';
import { scansOnServer } from '../support/stored.js';
import { tablesHolding } from './support.js';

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
  await admin.post('/runs', {
    runs: [{ id: randomUUID(), serviceId: service.id, startedAt: new Date() }],
  });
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

describe('deleting an account on a phone', () => {
  async function phoneWithUnsentScan(caller, service) {
    const handset = await phoneFor(server, caller);
    await handset.goOffline();
    await handset.scan(service, 'T1');
    handset.network = (request, send) => send(request);
    handset.phone.status.setState({ connected: true });
    return handset;
  }

  test('sends its waiting scans first', async () => {
    const { operator, service } = await gateWithOperator();
    const { phone } = await phoneWithUnsentScan(operator, service);

    await deleteAccount(phone, {});

    expect(await scansOnServer(server, service)).toMatchObject([
      { value: 'T1', username: DELETED_USER },
    ]);
  });

  test('is refused while a scan cannot be sent', async () => {
    const { operator, service } = await gateWithOperator();
    const handset = await phoneWithUnsentScan(operator, service);
    handset.network = (request, send) =>
      request.url === '/scans' ? { status: 503, data: '' } : send(request);

    await expect(deleteAccount(handset.phone, {})).rejects.toThrow('has not reached the server');
  });

  test('takes the name off the scans that stay on it', async () => {
    const { operator, service } = await gateWithOperator();
    const handset = await phoneWithUnsentScan(operator, service);

    await deleteAccount(handset.phone, {});

    expect(await handset.storedScans()).toMatchObject([{ username: DELETED_USER }]);
  });

  test("removes a deleted organisation's scans from it", async () => {
    const { admin, service } = await gateWithOperator();
    const handset = await phoneWithUnsentScan(admin, service);

    await deleteAccount(handset.phone, { organisationName: 'Harbour Events' });

    expect(await handset.storedScans()).toEqual([]);
  });

  test("keeps only another organisation's unfinished answers on it", async () => {
    const [other, own] = [await gateWithOperator(), await gateWithOperator()];
    const handset = await phoneWithUnsentScan(other.admin, other.service);
    await handset.signIn(own.admin);
    await handset.scan(own.service, 'T1');
    for (const { id, serviceId } of await handset.storedScans()) {
      await keepDraft(handset.phone, { serviceId, scanIds: [id], askAt: 'scan', answers: [] });
    }

    await deleteAccount(handset.phone, { organisationName: 'Harbour Events' });

    const { answerDrafts } = handset.phone.preferences.getState();
    expect(answerDrafts).toMatchObject([{ serviceId: other.service.id }]);
  });
});
