import { expect, test } from 'vitest';
import { eventWithTickets, eventWithTwoGates } from '../../support/event.js';
import { recordTraffic, replying, replyLost } from '../../support/networks.js';
import { timeoutError } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';

const server = serverForTests();
const neverAnswers = () => new Promise(() => {});

test('a phone with a verdict of its own gives the server 1.5 s', async () => {
  const { service, north } = await eventWithTickets(server, ['T1']);
  const traffic = recordTraffic(north);

  await north.scan(service, 'T1');

  expect(traffic[0].request).toMatchObject({ url: '/scans', timeout: 1500 });
});

test('when the reply is late the phone shows its own verdict as validated offline', async () => {
  const { service, north } = await eventWithTickets(server, ['T1']);
  north.network = replyLost;

  const scan = await north.scan(service, 'T1');

  expect(scan).toMatchObject({
    result: 'valid',
    reason: 'Validated offline',
    validatedBy: 'device',
  });
});

test('after a late reply the next scan does not wait for the server', async () => {
  const { service, north } = await eventWithTickets(server, ['T1', 'T2']);
  north.network = replyLost;
  await north.scan(service, 'T1');
  north.network = neverAnswers;

  const scan = await north.scan(service, 'T2');

  expect(scan.offline).toBe(true);
});

test('once a request has succeeded the server has the last word again', async () => {
  const { service, north } = await eventWithTickets(server, ['T1', 'T2']);
  north.network = replyLost;
  await north.scan(service, 'T1');
  await north.goOnline();

  const scan = await north.scan(service, 'T2');

  expect(scan.validatedBy).toBe('server');
});

test('what the operator saw replaces a live result that came too late, and is flagged', async () => {
  const { service, north, south } = await eventWithTwoGates(server, ['T1']);
  await south.scan(service, 'T1');
  north.network = replyLost;
  const { id } = await north.scan(service, 'T1');

  await north.goOnline();

  const stored = (await scansOnServer(server, service)).find((scan) => scan.id === id);
  expect(stored).toMatchObject({ result: 'valid', offline: true, conflict: true });
});

test('a live request that arrives after its offline copy changes nothing', async () => {
  const { service, north, south } = await eventWithTwoGates(server, ['T1']);
  await south.scan(service, 'T1');
  let deliverLate;
  north.network = (request, send) => {
    deliverLate ??= () => send(request);
    throw timeoutError();
  };
  await north.scan(service, 'T1');
  await north.goOnline();
  const before = await scansOnServer(server, service);

  await deliverLate();

  expect(await scansOnServer(server, service)).toEqual(before);
});

test('a scan survives the app being killed while it waits for the server', async () => {
  const { service, north } = await eventWithTickets(server, ['T1']);
  await new Promise((requested) => {
    north.network = () => neverAnswers(requested());
    north.scan(service, 'T1');
  });
  await north.restart();

  await north.goOnline();

  expect(await scansOnServer(server, service)).toMatchObject([{ value: 'T1', result: 'valid' }]);
});

test('a service that allows duplicates and has its list never waits', async () => {
  const { service, north } = await eventWithTickets(server, ['T1'], { duplicates: 'allow' });
  north.network = neverAnswers;

  const scan = await north.scan(service, 'T1');

  expect(scan).toMatchObject({ result: 'valid', reason: '' });
});

test('online, a ticket cancelled a moment ago is refused although the phone has it as valid', async () => {
  const { service, north, saveRows } = await eventWithTickets(server, ['T1']);
  await saveRows([{ value: 'T1', status: 'invalid', response: 'Refunded' }]);

  const scan = await north.scan(service, 'T1');

  expect(scan).toMatchObject({ result: 'invalid', reason: 'Refunded' });
});

async function eventWithUnassignedGate(fields) {
  const event = await eventWithTickets(server, ['T1'], fields);
  await event.admin.patch(`/users/${event.north.operator.user.id}`, { serviceIds: [] });
  return event;
}

test.each([
  ['database', 'T1'],
  ['hybrid', 'NOT-ON-THE-PHONE'],
])(
  'an online operator is refused at once by a %s service taken away',
  async (validation, value) => {
    const { service, north } = await eventWithUnassignedGate({ validation });

    const [outcome] = await north.read(service, [value]);

    expect(outcome.refusal.code).toBe('service_unavailable');
    expect(await north.storedScans()).toEqual([]);
  },
);

test('that refusal takes the service off the phone', async () => {
  const { service, north } = await eventWithUnassignedGate();

  await north.read(service, ['T1']);

  await expect.poll(() => north.phone.account.getState().services, { timeout: 20_000 }).toEqual([]);
});

test('a request that our server refuses whole is not taken for a lost connection', async () => {
  const { service, north } = await eventWithTickets(server, ['T1']);
  north.network = replying(400, { code: 'invalid_input', message: 'Update the app.' });

  const [outcome] = await north.read(service, ['T1']);

  expect(outcome.refusal.message).toBe('Update the app.');
});

test('a scan made online without waiting is not stored as offline', async () => {
  const { service, north } = await eventWithTickets(server, ['T1'], { duplicates: 'allow' });
  await north.scan(service, 'T1');

  await north.sync();

  expect(await scansOnServer(server, service)).toMatchObject([
    { result: 'valid', validatedBy: 'device', offline: false },
  ]);
});

test('the same scan made without a connection is stored as offline', async () => {
  const { service, north } = await eventWithTickets(server, ['T1'], { duplicates: 'allow' });
  await north.goOffline();
  await north.scan(service, 'T1');

  await north.goOnline();

  expect(await scansOnServer(server, service)).toMatchObject([{ offline: true }]);
});

test('a code past 8,000 characters is refused by name, and the others in its batch are saved', async () => {
  const { service, north } = await eventWithTickets(server, ['T1']);

  const outcomes = await north.read(service, ['x'.repeat(8001), 'T1']);

  expect(outcomes).toMatchObject([
    { refusal: { message: 'This code is longer than 8,000 characters' } },
    { scan: { result: 'valid' } },
  ]);
});
