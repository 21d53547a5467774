import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@scanstead/core/common/days.js';
import { expect, test, vi } from 'vitest';
import { syncIfDue, watchService } from '../../../mobile/sync/triggers.js';
import { createFakeServer } from '../../fakeApi/index.js';
import { newAdmin, newService, serviceWithRows } from '../../support/callers.js';
import { recordTraffic, serverError } from '../../support/networks.js';
import { phoneFor } from '../../support/phone.js';

const SYNC_NOW = ['/devices/check-in', '/changes', '/account', '/services'];
const urlsOf = (traffic) => traffic.map(({ request }) => request.url);

async function recordingPhone() {
  const server = createFakeServer();
  const admin = await newAdmin(server);
  const service = await newService(admin);
  const clock = { now: Date.now() };
  return {
    server,
    admin,
    service,
    clock,
    gate: await phoneFor(server, admin, { now: () => clock.now }),
  };
}

async function phoneAfterLongOutage() {
  const { gate, clock, service } = await recordingPhone();
  gate.network = serverError(503);
  for (let tries = 0; tries < 20; tries += 1) {
    clock.now += HOUR_MS;
    await syncIfDue(gate.phone);
  }
  return { gate, clock, service, traffic: recordTraffic(gate) };
}

test('a saved scan goes up without being asked', async () => {
  const { server, service, gate } = await recordingPhone();

  await gate.scan(service, 'A');

  await vi.waitFor(() => expect(server.data.scans).toHaveLength(1));
});

test('upload comes before download', async () => {
  const { service, gate } = await recordingPhone();
  await gate.goOffline();
  await gate.scan(service, 'A');
  const traffic = recordTraffic(gate);

  await gate.sync();

  expect(urlsOf(traffic)).toEqual(['/scans', ...SYNC_NOW]);
});

test('syncs that are asked for together run as one', async () => {
  const { gate } = await recordingPhone();
  const traffic = recordTraffic(gate);

  await Promise.all([gate.sync(), gate.sync(), gate.sync()]);

  expect(urlsOf(traffic)).toEqual(SYNC_NOW);
});

test("the minute's sync makes two requests, however many services have not changed", async () => {
  const { admin, gate, clock } = await recordingPhone();
  for (let count = 0; count < 20; count += 1) await serviceWithRows(admin, ['T1']);
  await gate.sync();
  const traffic = recordTraffic(gate);
  clock.now += MINUTE_MS;

  await syncIfDue(gate.phone);

  expect(urlsOf(traffic)).toEqual(['/devices/check-in', '/changes']);
});

test('after many failures the phone leaves the server alone for a long while', async () => {
  const { gate, clock, traffic } = await phoneAfterLongOutage();
  clock.now += HOUR_MS / 4;

  await syncIfDue(gate.phone);

  expect(traffic).toEqual([]);
});

test('the phone tries again within an hour', async () => {
  const { gate, clock } = await phoneAfterLongOutage();
  clock.now += HOUR_MS;

  await syncIfDue(gate.phone);

  expect(gate.status().syncProblem).toBeNull();
});

test('with Scan open the phone tries again within 15 s', async () => {
  const { gate, clock, service } = await phoneAfterLongOutage();
  watchService(gate.phone, service.id);
  clock.now += 15 * SECOND_MS;

  await syncIfDue(gate.phone);

  expect(gate.status().reachable).toBe(true);
});

test('a reconnect does not wait out the backoff', async () => {
  const { gate } = await phoneAfterLongOutage();

  await gate.goOnline();

  expect(gate.status().syncProblem).toBeNull();
});
