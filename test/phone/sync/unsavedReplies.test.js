import { expect, test, vi } from 'vitest';
import { eventWithTickets } from '../../support/event.js';
import { dropped, recordTraffic } from '../../support/networks.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';

const server = serverForTests();
const QUEUED = 1500;

/** Neither SQLite nor AsyncStorage takes any write until `freeSpace` is called. */
async function fullPhoneWithQueue() {
  const event = await eventWithTickets(server, [], { validation: 'record' });
  const { service, north } = event;
  await north.goOffline();
  await north.read(
    service,
    Array.from({ length: QUEUED }, (_, index) => `V${index}`),
  );

  const isFull = new Error('database or disk is full');
  const writes = [
    vi.spyOn(north.phone.db, 'runAsync').mockRejectedValue(isFull),
    vi.spyOn(north.device.keyValues, 'setItem').mockRejectedValue(isFull),
  ];
  return { ...event, freeSpace: () => writes.forEach((write) => write.mockRestore()) };
}

const scansSentIn = (traffic) => traffic.filter(({ request }) => request.url === '/scans');

test('a phone with full storage sends its whole queue', async () => {
  const { service, north } = await fullPhoneWithQueue();

  await north.goOnline();

  expect(await scansOnServer(server, service)).toHaveLength(QUEUED);
});

test('Overview hears how many scans it could not send', async () => {
  const { admin, service, north } = await fullPhoneWithQueue();
  north.network = (request, send) => (request.data?.includes('"V700"') ? dropped() : send(request));

  await north.sync();

  const unsent = QUEUED - (await scansOnServer(server, service)).length;
  expect(unsent).toBeGreaterThan(0);
  expect((await admin.get('/overview')).phones).toMatchObject([{ unsent }]);
});

test('it says that its storage may be full', async () => {
  const { north } = await fullPhoneWithQueue();

  await north.goOnline();

  expect(north.status()).toMatchObject({
    reachable: true,
    syncProblem: expect.stringContaining('storage'),
  });
});

test('it sends no batch twice', async () => {
  const { north } = await fullPhoneWithQueue();
  await north.goOnline();
  const traffic = recordTraffic(north);

  await north.sync();

  expect(scansSentIn(traffic)).toEqual([]);
});

test('once there is room, its scans show as synced', async () => {
  const { north, freeSpace } = await fullPhoneWithQueue();
  await north.goOnline();
  freeSpace();

  await north.sync();

  expect(north.status()).toMatchObject({ unsent: { scans: 0 }, syncProblem: null });
});
