import { expect, test } from 'vitest';
import { answerScans } from '../../../mobile/scanning/changeScans.js';
import { retryFailed } from '../../../mobile/sync/triggers.js';
import { eventWithTickets } from '../../support/event.js';
import {
  dropped,
  portalPage,
  recordTraffic,
  replying,
  replyLost,
  serverError,
} from '../../support/networks.js';
import { timeoutError } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';

const server = serverForTests();
const syncStates = async (gate) => (await gate.storedScans()).map(({ syncState }) => syncState);
const valuesOnServer = async (service) =>
  (await scansOnServer(server, service)).map(({ value }) => value);

async function gateWithQueue(values, serviceFields) {
  const event = await eventWithTickets(server, [], { validation: 'record', ...serviceFields });
  await event.north.goOffline();
  for (const value of values) await event.north.scan(event.service, value);
  return event;
}

test('scans made in airplane mode wait as pending', async () => {
  const { north } = await gateWithQueue(['A', 'B', 'C']);

  expect(await syncStates(north)).toEqual(['pending', 'pending', 'pending']);
});

test('reconnecting syncs the waiting scans, each of them once', async () => {
  const { service, north } = await gateWithQueue(['A', 'B', 'C']);

  await north.goOnline();

  expect(await syncStates(north)).toEqual(['synced', 'synced', 'synced']);
  expect(await valuesOnServer(service)).toEqual(['A', 'B', 'C']);
});

test('the queue survives a restart', async () => {
  const { service, north } = await gateWithQueue(['A']);
  await north.restart();

  await north.goOnline();

  expect(await valuesOnServer(service)).toEqual(['A']);
});

test('an upload whose reply was lost is not stored twice', async () => {
  const { service, north } = await gateWithQueue(['A']);
  north.network = replyLost;
  await north.sync();

  await north.goOnline();

  expect(await valuesOnServer(service)).toEqual(['A']);
});

test.each([
  ['408', serverError(408)],
  ['429', serverError(429)],
  ['503', serverError(503)],
  ["a Wi-Fi portal's page", portalPage(200)],
  ["a Wi-Fi portal's 403", portalPage(403)],
  ["another service's JSON", replying(200, { ok: true })],
])('a scan answered with %s stays pending', async (name, network) => {
  const { north } = await gateWithQueue(['A']);
  north.network = network;

  await north.sync();

  expect(await syncStates(north)).toEqual(['pending']);
});

test('a malformed scan is kept with its reason and holds up no other', async () => {
  const { service, north } = await gateWithQueue(['S1']);
  await north.scan(service, 'S2', { mode: 'sideways' });
  await north.scan(service, 'S3');

  await north.goOnline();

  expect(await north.storedScans()).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'failed', syncError: expect.stringContaining('mode') },
    { syncState: 'synced' },
  ]);
});

test('a refused scan goes up on Retry', async () => {
  const { north } = await gateWithQueue(['A']);
  north.network = replying(400, { code: 'invalid_input', message: 'Not now.' });
  await north.sync();
  await north.goOnline();
  expect(await syncStates(north)).toEqual(['failed']);

  await retryFailed(north.phone);

  expect(await syncStates(north)).toEqual(['synced']);
});

test('an answer to a question that has since been removed is stored', async () => {
  const question = { id: 'seat', type: 'text', prompt: 'Seat' };
  const { admin, service, north } = await gateWithQueue(['S1'], { questions: [question] });
  const answers = [{ questionId: 'seat', value: '12F' }];
  await answerScans(north.phone, [(await north.storedScans())[0].id], [question], answers);
  await admin.patch(`/services/${service.id}`, { questions: [] });

  await north.goOnline();

  expect(await scansOnServer(server, service)).toMatchObject([{ answers }]);
});

function duringNextRequest(gate, work) {
  gate.network = async (request, send) => {
    gate.network = (next) => send(next);
    await work();
    return send(request);
  };
}

test('a scan saved during an upload goes up in the same sync', async () => {
  const { service, north } = await gateWithQueue(['S1']);
  duringNextRequest(north, () => north.scan(service, 'S3'));

  await north.sync();

  expect(await valuesOnServer(service)).toEqual(['S1', 'S3']);
});

test("answers given during their scan's upload are not lost to its reply", async () => {
  const question = { id: 'seat', type: 'text', prompt: 'Seat' };
  const { service, north } = await gateWithQueue(['S1'], { questions: [question] });
  const [{ id }] = await north.storedScans();
  const answers = [{ questionId: 'seat', value: '12F' }];
  duringNextRequest(north, () => answerScans(north.phone, [id], [question], answers));

  await north.sync();

  expect(await scansOnServer(server, service)).toMatchObject([{ answers, unanswered: false }]);
});

test.each([
  ['a NUL', 'a\0b', 'a\u2400b'],
  ['half a surrogate pair', 'a\uD83Db', 'a\uFFFDb'],
])('a value with %s is stored with the scans around it', async (name, value, stored) => {
  const { service, north } = await gateWithQueue(['A', value, 'c'], { duplicates: 'reject' });

  await north.goOnline();

  expect(await valuesOnServer(service)).toEqual(['A', stored, 'c']);
});

test('a value of 7,000 characters is stored whole with the scans around it', async () => {
  const long = Array.from({ length: 7000 }, (_, index) =>
    String.fromCodePoint(0x4e00 + index),
  ).join('');
  const { service, north } = await gateWithQueue(['A', long, 'C'], { duplicates: 'reject' });

  await north.goOnline();

  expect((await valuesOnServer(service)).sort()).toEqual(['A', 'C', long]);
});

const manyValues = (count) => Array.from({ length: count }, (_, index) => `V${index}`);

test('a long queue goes up in batches of 200', async () => {
  const { north } = await gateWithQueue(manyValues(450));
  const traffic = recordTraffic(north);

  await north.sync();

  const uploads = traffic.filter(({ request }) => request.url === '/scans');
  expect(uploads.map(({ request }) => JSON.parse(request.data).scans.length)).toEqual([
    200, 200, 50,
  ]);
});

test("a code's second scan never overtakes its first", async () => {
  const { service, north } = await gateWithQueue([...manyValues(250), 'V0']);
  const holdsFirst = ({ data }) => data.includes('"V1"');
  north.network = (request, send) => (holdsFirst(request) ? dropped() : send(request));

  await north.sync();

  expect((await valuesOnServer(service)).sort()).toEqual(manyValues(250).slice(200));
});

test('a contact card that spells a NUL is stored', async () => {
  const card = 'BEGIN:VCARD\nEMAIL;ENCODING=QUOTED-PRINTABLE:a=00@example.com\nEND:VCARD';
  const { service, north } = await gateWithQueue([card], { matchOn: 'contact' });

  await north.goOnline();

  expect(await valuesOnServer(service)).toEqual([card]);
});

test('a network too slow for a full batch gets smaller ones', async () => {
  const { service, north } = await gateWithQueue(manyValues(200));
  const fits = ({ url, data }) => url !== '/scans' || JSON.parse(data).scans.length < 200;
  north.network = (request, send) =>
    fits(request) ? send(request) : Promise.reject(timeoutError());
  await north.sync();
  await north.sync();

  await north.sync();

  expect(await valuesOnServer(service)).toHaveLength(200);
});

test('an offline scan for a service that has since been archived is stored', async () => {
  const { admin, service, north } = await gateWithQueue(['A']);
  await admin.delete(`/services/${service.id}`);

  await north.goOnline();

  expect(await valuesOnServer(service)).toEqual(['A']);
});
