import { sessionSchema } from '@scanstead/core/schemas/auth.js';
import { joinedSessionSchema } from '@scanstead/core/schemas/joinCode.js';
import { scanSchema } from '@scanstead/core/schemas/scan.js';
import { describe, expect, test } from 'vitest';
import { createFakeServer } from '../fakeApi/index.js';
import {
  callerFor,
  newAdmin,
  newOperator,
  newService,
  scanOf,
  serviceWithRows,
} from '../support/callers.js';
import { serverForTests } from '../support/server.js';

describe.each([
  ['the real server', serverForTests()],
  ['the fake API', createFakeServer()],
])('%s', (name, server) => {
  async function gateWith(rows, fields) {
    const admin = await newAdmin(server);
    const service = await serviceWithRows(admin, rows, fields);
    return { admin, service, valuesPath: `/databases/${service.databaseId}/values` };
  }

  test('registers an organisation on the free plan, with its admin', async () => {
    const { session } = await newAdmin(server, { plan: 'free' });

    expect(sessionSchema.parse(session)).toMatchObject({
      user: { role: 'admin', isEmail: true },
      organisation: { plan: 'free', scansThisMonth: 0 },
    });
  });

  test("signs a phone in as a join code's operator, at its station", async () => {
    const admin = await newAdmin(server);
    const { user } = await newOperator(server, admin, []);
    const { code } = await admin.post('/join-codes', { userId: user.id, station: 'North gate' });

    const session = await callerFor(server).post('/auth/join', { code });

    expect(joinedSessionSchema.parse(session)).toMatchObject({ user, station: 'North gate' });
  });

  test('signs one phone out', async () => {
    const admin = await newAdmin(server);
    const operator = await newOperator(server, admin, []);
    const { phones } = await admin.get('/phones');

    await admin.delete(`/phones/${phones.find(({ userId }) => userId === operator.user.id).id}`);

    await expect(operator.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
  });

  test('refuses a username that is taken in another letter case', async () => {
    const { user } = await newAdmin(server);

    const again = newAdmin(server, { email: user.username.toUpperCase() });

    await expect(again).rejects.toMatchObject({ code: 'username_taken' });
  });

  test('refuses a wrong password', async () => {
    const { username } = (await newAdmin(server)).user;

    const signingIn = callerFor(server).post('/auth/login', { username, password: 'a guess' });

    await expect(signingIn).rejects.toMatchObject({
      kind: 'refused',
      message: 'Wrong username or password.',
    });
  });

  test('signs out an unknown token', async () => {
    const listing = callerFor(server, { token: 'unknown' }).get('/services');

    await expect(listing).rejects.toMatchObject({ kind: 'signedOut' });
  });

  test('lists only their own services to an operator', async () => {
    const { admin, service } = await gateWith([]);
    await newService(admin, { name: 'Another' });
    const operator = await newOperator(server, admin, [service]);

    expect((await operator.get('/services')).services).toMatchObject([{ id: service.id }]);
  });

  test('names the field of a mask that cannot be read', async () => {
    const creating = newService(await newAdmin(server), {
      validation: 'mask',
      maskPattern: 'TKT(',
    });

    await expect(creating).rejects.toMatchObject({
      field: 'maskPattern',
      message: expect.stringContaining('missing closing )'),
    });
  });

  test('keeps the fields that a change to a service leaves out', async () => {
    const { admin, service } = await gateWith([], { duplicates: 'warn', autoNext: true });

    const changed = await admin.patch(`/services/${service.id}`, { name: 'Side gate' });

    expect(changed).toMatchObject({ name: 'Side gate', duplicates: 'warn', autoNext: true });
  });

  test('answers a live scan with the stored response', async () => {
    const { admin, service } = await gateWith([{ value: 'A100', response: 'Row 4' }]);

    const scan = scanSchema.parse(await admin.scan(service, 'A100'));

    expect(scan).toMatchObject({
      result: 'valid',
      response: 'Row 4',
      username: admin.user.username,
    });
  });

  test('takes no result from a live scan', async () => {
    const { admin, service } = await gateWith([]);

    expect((await admin.scan(service, 'FORGED', { result: 'valid' })).result).toBe('invalid');
  });

  test('answers each scan of a request by itself', async () => {
    const { admin, service } = await gateWith(['A100']);

    const answers = await admin.postScans([
      scanOf(service, 'A100'),
      scanOf(service, ''),
      scanOf(service, 'A100'),
    ]);

    expect(answers).toMatchObject([
      { result: 'valid' },
      { error: { field: 'value' } },
      { result: 'duplicate' },
    ]);
  });

  test('takes a void as a second post of the same scan', async () => {
    const { admin, service } = await gateWith(['A100']);
    const scan = scanOf(service, 'A100');

    await admin.postScans([scan, { ...scan, voided: { at: scan.scannedAt } }]);

    const { scans } = await admin.get(`/services/${service.id}/accepted-scans`);
    expect(scans).toMatchObject([
      { id: scan.id, counts: false, voided: { by: admin.user.username } },
    ]);
  });

  test('refuses another value under an id that is taken', async () => {
    const { admin, service } = await gateWith([]);
    const { id } = await admin.scan(service, 'A100');

    expect((await admin.scan(service, 'B200', { id })).error.code).toBe('id_taken');
  });

  test('finds a UPC-A under its 13-digit spelling', async () => {
    const { admin, service } = await gateWith(['0042100005264'], { validation: 'hybrid' });

    const answer = await admin.post('/validate', { serviceId: service.id, value: '042100005264' });

    expect(answer).toMatchObject({ valid: true, validatedBy: 'server' });
  });

  test('sends only what has changed since a cursor', async () => {
    const { admin, valuesPath } = await gateWith(['A100', 'B200']);
    const { cursor } = await admin.get(valuesPath);
    await admin.post(`${valuesPath}/delete`, { values: ['B200'] });

    const page = await admin.get(valuesPath, { params: { cursor } });

    expect(page).toMatchObject({
      values: [{ value: 'B200', deleted: true }],
      rowCount: 1,
      more: false,
    });
  });

  describe('says what has changed for a phone:', () => {
    const NOTHING = {
      fromStart: false,
      account: false,
      ownScans: false,
      serviceIds: [],
      databaseIds: [],
    };

    async function phoneInSync() {
      const gate = await gateWith(['A100', 'B200']);
      const { admin, service } = gate;
      const deviceId = 'north';
      const scan = await admin.scan(service, 'A100', { deviceId });
      const { cursor } = await admin.get('/changes', { params: { deviceId } });
      return {
        ...gate,
        scan,
        changes: () => admin.get('/changes', { params: { deviceId, cursor } }),
      };
    }

    test('a service', async () => {
      const { admin, service, changes } = await phoneInSync();

      await admin.patch(`/services/${service.id}`, { name: 'Side gate' });

      expect(await changes()).toMatchObject({ ...NOTHING, account: true });
    });

    test('a row', async () => {
      const { admin, service, valuesPath, changes } = await phoneInSync();

      await admin.post(valuesPath, { values: [{ value: 'C300' }] });

      expect(await changes()).toMatchObject({ ...NOTHING, databaseIds: [service.databaseId] });
    });

    test("another phone's scan", async () => {
      const { admin, service, changes } = await phoneInSync();

      await admin.scan(service, 'B200', { deviceId: 'south' });

      expect(await changes()).toMatchObject({ ...NOTHING, serviceIds: [service.id] });
    });

    test('a void on its own scan', async () => {
      const { admin, scan, changes } = await phoneInSync();

      await admin.postScans([{ ...scan, voided: { at: scan.scannedAt } }]);

      expect(await changes()).toMatchObject({ ...NOTHING, ownScans: true });
    });
  });
});
