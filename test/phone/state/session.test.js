import { HOUR_MS } from '@scanstead/core/common/days.js';
import { expect, test } from 'vitest';
import { signOut } from '../../../mobile/state/session.js';
import { callerFor, newAdmin, newOperator, PASSWORD } from '../../support/callers.js';
import { eventWithTickets, eventWithTwoGates } from '../../support/event.js';
import { dropped, portalPage } from '../../support/networks.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';

const TEN_O_CLOCK = new Date('2027-03-01T10:00:00.000Z');
const server = serverForTests({ externals: { now: () => TEN_O_CLOCK } });
const userOn = (gate) => gate.phone.account.getState().user;

async function gateWithThreePending() {
  const event = await eventWithTickets(server, ['T1', 'T2', 'T3']);
  await event.north.goOffline();
  await event.north.read(event.service, ['T1', 'T2', 'T3']);
  return { ...event, author: event.north.operator.user };
}

async function authorsOnServer(service) {
  return (await scansOnServer(server, service)).map(({ username }) => username);
}

async function handOver(gate, caller) {
  await signOut(gate.phone);
  await gate.goOnline();
  await gate.signIn(caller);
}

test('a disabled user is signed out at the next sync, and their scans stay pending', async () => {
  const { admin, north, author } = await gateWithThreePending();
  await admin.patch(`/users/${author.id}`, { status: 'disabled' });

  await north.goOnline();

  expect(userOn(north)).toBeNull();
  expect((await north.storedScans()).map(({ syncState }) => syncState)).toEqual(
    Array(3).fill('pending'),
  );
});

test('scans that met a 401 go up when their author signs in again', async () => {
  const { service, north, author } = await gateWithThreePending();
  await north.operator.post('/auth/logout');
  await north.goOnline();
  const session = await callerFor(server).post('/auth/login', {
    username: author.username,
    password: PASSWORD,
  });

  await north.signIn({ session });

  expect(await authorsOnServer(service)).toEqual(Array(3).fill(author.username));
});

test("an admin who signs in sends an operator's scans under their author", async () => {
  const { admin, service, north, author } = await gateWithThreePending();

  await handOver(north, admin);

  expect(await authorsOnServer(service)).toEqual(Array(3).fill(author.username));
});

test("another operator who signs in does not send a colleague's scans", async () => {
  const { admin, service, north } = await gateWithThreePending();

  await handOver(north, await newOperator(server, admin, [service]));

  expect(await authorsOnServer(service)).toEqual([]);
});

test("a colleague's unsent scan still makes its ticket a duplicate on this phone", async () => {
  const { admin, service, north } = await gateWithThreePending();
  await handOver(north, await newOperator(server, admin, [service]));

  expect((await north.scan(service, 'T1')).result).toBe('duplicate');
});

test("an admin who has been demoted meanwhile does not send a colleague's scans as their own", async () => {
  const { admin, service, north } = await gateWithThreePending();
  const { session } = await newOperator(server, admin, [service]);

  await handOver(north, { session: { ...session, user: { ...session.user, role: 'admin' } } });

  expect(await authorsOnServer(service)).toEqual([]);
});

test("another organisation's admin is not told of the unsent scans", async () => {
  const { north } = await gateWithThreePending();

  await handOver(north, await newAdmin(server));

  expect(north.status().unsent).toMatchObject({ scans: 0, failed: 0 });
});

test.each([
  ['a network error', dropped],
  ["a Wi-Fi portal's 401", portalPage(401)],
])('%s never signs out', async (name, network) => {
  const { north, author } = await gateWithThreePending();
  north.network = network;

  await north.sync();

  expect(userOn(north).id).toBe(author.id);
});

test('signing out wipes the downloaded rows and scans', async () => {
  const { service, north, south } = await eventWithTwoGates(server, ['T1']);
  await south.scan(service, 'T1');
  await north.sync();

  await signOut(north.phone);

  const left = 'select body from list_rows union all select body from others_scans';
  expect(await north.phone.db.getAllAsync(left)).toEqual([]);
});

test('signing out revokes the token', async () => {
  const { north } = await eventWithTickets(server, []);

  await signOut(north.phone);

  await expect(north.operator.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
});

test('a phone whose clock says 08:00 reports its scan at 10:00', async () => {
  const { admin, service } = await eventWithTickets(server, ['T1']);
  const slow = await phoneFor(server, admin, { now: () => TEN_O_CLOCK - 2 * HOUR_MS });
  await slow.goOffline();
  await slow.restart();

  const scan = await slow.scan(service, 'T1');

  expect(scan.scannedAt).toBe('2027-03-01T10:00:00.000Z');
});
