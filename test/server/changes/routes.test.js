import { describe, expect, test } from 'vitest';
import { newAdmin, newOperator, newService, serviceWithRows } from '../../support/callers.js';
import { serverForTests, SMALL_POOL } from '../../support/server.js';
import { startServerProcess } from '../../support/serverProcess.js';

const server = serverForTests();
const NOTHING = {
  fromStart: false,
  restarted: false,
  account: false,
  ownScans: false,
  serviceIds: [],
  databaseIds: [],
};

/** An operator of two services, whose phone "north" has scanned T1 and heard of all changes since. */
async function gateInSync({ plan, on = server } = {}) {
  const admin = await newAdmin(server, { plan });
  const service = await serviceWithRows(admin, ['T1', 'T2']);
  const closedService = await serviceWithRows(admin, ['T1']);
  const operator = await newOperator(on, admin, [service, closedService]);
  const scan = await operator.scan(service, 'T1', { deviceId: 'north' });
  const { cursor } = await operator.get('/changes', { params: { deviceId: 'north' } });
  const ask = (params) =>
    operator.get('/changes', { params: { deviceId: 'north', cursor, ...params } });

  /** Resolves once the server holds the request, which it would for longer than the client waits. */
  async function startWaiting() {
    const reply = ask({ wait: 25, serviceId: service.id });
    await ask({ wait: 0.3 });
    return { reply };
  }
  return { admin, operator, service, closedService, scan, ask, startWaiting };
}

const editRow = (admin, { databaseId }) =>
  admin.post(`/databases/${databaseId}/values`, { values: [{ value: 'T1', status: 'invalid' }] });

describe('a waiting phone hears at once', () => {
  test("of another phone's scan", async () => {
    const { admin, service, startWaiting } = await gateInSync();
    const { reply } = await startWaiting();

    await admin.scan(service, 'T2');

    expect(await reply).toMatchObject({ ...NOTHING, serviceIds: [service.id] });
  });

  test('of an edited row', async () => {
    const { admin, service, startWaiting } = await gateInSync();
    const { reply } = await startWaiting();

    await editRow(admin, service);

    expect(await reply).toMatchObject({ ...NOTHING, databaseIds: [service.databaseId] });
  });

  test('of a void on its own scan', async () => {
    const { admin, scan, startWaiting } = await gateInSync();
    const { reply } = await startWaiting();

    await admin.post(`/scans/${scan.id}/void`, { reason: 'Wrong person' });

    expect(await reply).toMatchObject({ ...NOTHING, ownScans: true });
  });

  test.each([
    [
      'a changed service',
      ({ admin, service }) => admin.patch(`/services/${service.id}`, { name: 'B' }),
    ],
    ['an archived service', ({ admin, service }) => admin.delete(`/services/${service.id}`)],
    [
      'being unassigned',
      ({ admin, operator }) => admin.patch(`/users/${operator.user.id}`, { serviceIds: [] }),
    ],
    ['a renamed organisation', ({ admin }) => admin.patch('/organisation', { name: 'Quay' })],
    ['a plan that a script has set', ({ admin }) => server.setPlan(admin.user.orgId, 'free')],
    ['its revoked token', ({ operator }) => operator.post('/auth/logout')],
    [
      'its deleted organisation',
      ({ admin }) => admin.post('/account/deletion', { organisationName: 'Harbour Events' }),
    ],
  ])('of %s', async (name, change) => {
    const gate = await gateInSync();
    const { reply } = await gate.startWaiting();

    await change(gate);

    expect(await reply).toMatchObject({ account: true });
  });

  test("on the free plan, of a scan that changes the month's count", async () => {
    const { admin, closedService, startWaiting } = await gateInSync({ plan: 'free' });
    const { reply } = await startWaiting();

    await admin.scan(closedService, 'T1');

    expect(await reply).toMatchObject({ account: true });
  });
});

test('a wait in which nothing changes ends with nothing', async () => {
  const { ask } = await gateInSync();

  expect(await ask({ wait: 0.2 })).toMatchObject(NOTHING);
});

test("a phone's own new scan is no change to it", async () => {
  const { operator, service, ask } = await gateInSync();

  await operator.scan(service, 'T2', { deviceId: 'north' });

  expect(await ask()).toMatchObject(NOTHING);
});

test('an operator hears nothing of the rows and scans of a service that is not theirs', async () => {
  const { admin, ask } = await gateInSync();

  await admin.scan(await serviceWithRows(admin, ['S1']), 'S1');

  expect(await ask()).toMatchObject({ serviceIds: [], databaseIds: [] });
});

test("another organisation's changes are none of a phone's", async () => {
  const { ask } = await gateInSync();
  const stranger = await newAdmin(server);
  const { id } = await stranger.scan(await newService(stranger), 'X', { deviceId: 'north' });

  await stranger.post(`/scans/${id}/void`, { reason: 'Mistake' });

  expect(await ask()).toMatchObject(NOTHING);
});

test('a change in a service that is not open waits for one in the open service', async () => {
  const { admin, service, closedService, startWaiting, ask } = await gateInSync();
  const { reply } = await startWaiting();
  await editRow(admin, closedService);
  await ask({ wait: 0.3, serviceId: service.id });

  await admin.scan(service, 'T2');

  expect(await reply).toMatchObject({
    serviceIds: [service.id],
    databaseIds: [closedService.databaseId],
  });
});

test('a change that commits after a later one is still reported', async () => {
  const { admin, service, ask } = await gateInSync();
  const slow = await server.db.connect();
  await slow.query('begin');
  await slow.query("update services set name = 'Late' where id = $1", [service.id]);
  await admin.post('/databases', { name: 'Meanwhile' });
  const { cursor } = await ask();

  await slow.query('commit').finally(() => slow.release());

  expect(await ask({ cursor })).toMatchObject({ account: true });
});

test('more phones can wait than the server has connections', async () => {
  const { admin, service, startWaiting } = await gateInSync();
  const length = 4 * SMALL_POOL.DATABASE_POOL_SIZE;
  const phones = await Promise.all(Array.from({ length }, startWaiting));

  await admin.scan(service, 'T2');

  const replies = await Promise.all(phones.map(({ reply }) => reply));
  expect(replies.flatMap(({ serviceIds }) => serviceIds)).toHaveLength(length);
});

describe('with a second server', () => {
  async function phoneWaitingOnSecondServer(onTestFinished) {
    const second = await startServerProcess(server.databaseUrl, SMALL_POOL);
    onTestFinished(second.kill);
    const gate = await gateInSync({ on: second });
    return { second, ...gate, ...(await gate.startWaiting()) };
  }

  test('a scan posted to one wakes a phone that waits on the other', async ({ onTestFinished }) => {
    const { admin, service, reply } = await phoneWaitingOnSecondServer(onTestFinished);

    await admin.scan(service, 'T2');

    expect(await reply).toMatchObject({ serviceIds: [service.id] });
  });

  test('one that is shut down answers its waiting phones first', async ({ onTestFinished }) => {
    const { second, reply } = await phoneWaitingOnSecondServer(onTestFinished);

    const [exitCode, changes] = await Promise.all([second.stop(), reply]);

    expect({ exitCode, ...changes }).toMatchObject({ exitCode: 0, ...NOTHING });
  });
});
