import { DAY_MS } from '@scanstead/core/common/days.js';
import { expect, test } from 'vitest';
import { watchService } from '../../../mobile/sync/triggers.js';
import { newAdmin, serviceWithRows } from '../../support/callers.js';
import { eventWithTickets, eventWithTwoGates, openGate } from '../../support/event.js';
import { dropped, onlyFor, portalPage, recordTraffic } from '../../support/networks.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';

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

test('a broken refresh keeps the old rows', async () => {
  const { service, north, saveRows } = await eventWithTickets(server, ['T1']);
  await saveRows([{ value: 'T2' }]);
  north.network = onlyFor('/values', dropped);
  await north.sync();
  await north.goOffline();

  const scan = await north.scan(service, 'T1');

  expect(scan.result).toBe('valid');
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

test('the database of a service that is no longer assigned leaves the phone', async () => {
  const { admin, north } = await eventWithTickets(server, ['T1']);
  await admin.patch(`/users/${north.operator.user.id}`, { serviceIds: [] });

  await north.sync();

  expect(await north.phone.db.getAllAsync('select * from list_rows')).toEqual([]);
});

test('a service that is opened during a download gets its rows first', async () => {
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

async function onceADayWithOldScan() {
  const event = await eventWithTickets(server, ['OLD', 'NEW'], { limit: { per: 'day' } });
  const { admin, service } = event;
  const scannedAt = new Date(Date.now() - 300 * DAY_MS).toISOString();
  await admin.scan(service, 'OLD', { scannedAt, offline: true, result: 'valid' });
  await admin.scan(service, 'NEW');
  return { ...event, south: await openGate(server, event, 'South gate') };
}

const othersCodesOn = async ({ phone }) =>
  (await phone.db.getAllAsync('select code from others_scans order by 1')).map(({ code }) => code);

test('a once-a-day service downloads only the last days of scans', async () => {
  const { south } = await onceADayWithOldScan();

  expect(await othersCodesOn(south)).toEqual(['NEW']);
});

test('a service that changes from once a day to once downloads the older scans too', async () => {
  const { admin, service, south } = await onceADayWithOldScan();
  await admin.patch(`/services/${service.id}`, { limit: { per: 'ever' } });

  await south.sync();

  expect(await othersCodesOn(south)).toEqual(['NEW', 'OLD']);
});

test("another phone's scan whose code has changed is kept under the new code only", async () => {
  const { service, north, south } = await eventWithTwoGates(server, ['T1']);
  const { id } = await south.scan(service, 'T1');
  await north.sync();
  await server.db.query("update scans set code = 'T2' where id = $1", [id]);

  await north.sync();

  expect(await othersCodesOn(north)).toEqual(['T2']);
});

test('a download that keeps failing leaves the last word with the server', async () => {
  const { service, north, saveRows } = await eventWithTickets(server, ['T1']);
  await saveRows([{ value: 'T2' }]);
  north.network = onlyFor('/values', portalPage(200));
  await north.sync();

  expect((await north.scan(service, 'T1')).validatedBy).toBe('server');
});
