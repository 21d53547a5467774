import { expect, test } from 'vitest';
import { syncIfDue, watchService } from '../../mobile/sync/triggers.js';
import { writeCursor } from '../../server/db/cursors.js';
import { newAdmin, serviceWithRows } from '../support/callers.js';
import { eventWithTickets, eventWithTwoGates } from '../support/event.js';
import { dropped, onlyFor, recordTraffic } from '../support/networks.js';
import { phoneFor } from '../support/phone.js';
import { serverForTests } from '../support/server.js';

const server = serverForTests();

async function phoneCutOffAt400Of1000() {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(
    admin,
    Array.from({ length: 1000 }, (_, index) => `R${index + 1}`),
  );
  const firstPageOnly = (request, send) =>
    request.params.cursor ? dropped() : send({ ...request, params: { limit: 400 } });
  const gate = await phoneFor(server, admin, { network: onlyFor('/values', firstPageOnly) });
  return { service, gate };
}

test('offline, a row that an unfinished first download lacks is only recorded', async () => {
  const { service, gate } = await phoneCutOffAt400Of1000();
  await gate.goOffline();

  const scan = await gate.scan(service, 'R900');

  expect(scan).toMatchObject({ result: 'recorded', reason: 'List still downloading' });
});

test('online, the server answers for a row that has not been downloaded yet', async () => {
  const { service, gate } = await phoneCutOffAt400Of1000();
  await gate.restart();

  const scan = await gate.scan(service, 'R900');

  expect(scan).toMatchObject({ result: 'valid', validatedBy: 'server' });
});

test('an unfinished download says how far it is', async () => {
  const { service, gate } = await phoneCutOffAt400Of1000();

  expect(gate.status().feeds[service.databaseId]).toMatchObject({
    complete: false,
    loaded: 400,
    total: 1000,
  });
});

test('a download goes on after a restart from where it stopped', async () => {
  const { gate } = await phoneCutOffAt400Of1000();
  await gate.restart();
  const traffic = recordTraffic(gate);

  await gate.sync();

  const { reply } = traffic.find(({ request }) => request.url.endsWith('/values'));
  expect(JSON.parse(reply.data).values).toHaveLength(600);
});

test('a broken refresh keeps the old list', async () => {
  const { service, north, saveRows } = await eventWithTickets(server, ['T1']);
  await saveRows([{ value: 'T2' }]);
  north.network = onlyFor('/values', dropped);
  await north.sync();
  await north.goOffline();

  const scan = await north.scan(service, 'T1');

  expect(scan.result).toBe('valid');
});

test("with Scan open, the next tick brings an edited row to the phone's copy", async () => {
  const { service, north, saveRows } = await eventWithTickets(server, ['T1']);
  watchService(north.phone, service.id);
  await saveRows([{ value: 'T1', status: 'invalid', response: 'Refunded' }]);

  await syncIfDue(north.phone);

  await north.goOffline();
  expect(await north.scan(service, 'T1')).toMatchObject({ result: 'invalid', reason: 'Refunded' });
});

test("with Scan open, the next tick brings another phone's scan", async () => {
  const { service, north, south } = await eventWithTwoGates(server, ['T1']);
  watchService(north.phone, service.id);
  await south.scan(service, 'T1');

  await syncIfDue(north.phone);

  await north.goOffline();
  expect((await north.scan(service, 'T1')).result).toBe('duplicate');
});

test("a deleted row leaves the phone's copy", async () => {
  const { admin, service, north } = await eventWithTickets(server, ['T1']);
  await admin.post(`/databases/${service.databaseId}/values/delete`, { values: ['T1'] });

  await north.sync();

  await north.goOffline();
  expect(await north.scan(service, 'T1')).toMatchObject({
    result: 'invalid',
    reason: 'Not in database',
  });
});

test("an admin's void frees the ticket on the phone that scanned it", async () => {
  const { admin, service, north } = await eventWithTickets(server, ['T1']);
  const { id } = await north.scan(service, 'T1');
  await admin.post(`/scans/${id}/void`, { reason: 'Wrong person' });

  await north.sync();

  await north.goOffline();
  expect((await north.scan(service, 'T1')).result).toBe('valid');
});

test('after the server is restored from a backup, rows that the backup lacks leave the phone', async () => {
  const { service, north } = await eventWithTickets(server, ['KEPT', 'LOST']);
  await server.db.query("delete from database_values where database_id = $1 and key = 'LOST'", [
    service.databaseId,
  ]);
  const cursor = writeCursor({ copy: 'before the restore', after: 2, startedAt: 2 });
  north.network = onlyFor('/values', (request, send) => send({ ...request, params: { cursor } }));

  await north.sync();

  await north.goOffline();
  const outcomes = await north.read(service, ['KEPT', 'LOST']);
  expect(outcomes.map(({ scan }) => scan.result)).toEqual(['valid', 'invalid']);
});

test('the list of a service that is no longer assigned leaves the phone', async () => {
  const { admin, north } = await eventWithTickets(server, ['T1']);
  await admin.patch(`/users/${north.operator.user.id}`, { serviceIds: [] });

  await north.sync();

  expect(await north.phone.db.getAllAsync('select * from list_rows')).toEqual([]);
});

test('a service that is opened during a download gets its list first', async () => {
  const admin = await newAdmin(server);
  const gate = await phoneFor(server, admin);
  const services = [];
  for (const name of ['A', 'B', 'C']) services.push(await serviceWithRows(admin, ['T1'], { name }));
  const downloaded = [];
  gate.network = onlyFor('/values', (request, send) => {
    downloaded.push(services.find(({ databaseId }) => request.url.includes(databaseId)).name);
    watchService(gate.phone, services.at(-1).id);
    return send(request);
  });

  await gate.sync();

  expect(downloaded).toEqual(['A', 'C', 'B']);
});
