import { expect, test } from 'vitest';
import { signOut } from '../../../mobile/state/session.js';
import { newAdmin, newOperator } from '../../support/callers.js';
import { eventWithTickets } from '../../support/event.js';
import { onlyFor, serverError } from '../../support/networks.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const phonesOnOverview = async (admin) => (await admin.get('/overview')).phones;

async function gateWithTwoUnsent() {
  const event = await eventWithTickets(server, ['T1', 'T2']);
  await event.north.goOffline();
  await event.north.read(event.service, ['T1', 'T2']);
  return event;
}

async function handOver(gate, caller) {
  await signOut(gate.phone);
  await gate.goOnline();
  await gate.signIn(caller);
}

test("Overview shows a phone's station and version", async () => {
  const { admin } = await eventWithTickets(server, []);

  expect(await phonesOnOverview(admin)).toMatchObject([
    { station: 'North gate', appVersion: '1.0.0' },
  ]);
});

test('Overview hears of scans whose upload keeps failing', async () => {
  const { admin, north } = await gateWithTwoUnsent();
  north.network = onlyFor('/scans', serverError(500));

  await north.sync();

  expect(await phonesOnOverview(admin)).toMatchObject([{ unsent: 2 }]);
});

test('Overview says whose scans wait on a phone that has changed hands', async () => {
  const { admin, service, north } = await gateWithTwoUnsent();

  await handOver(north, await newOperator(server, admin, [service]));

  expect(await phonesOnOverview(admin)).toMatchObject([
    { unsent: 2, waiting: [{ username: north.operator.user.username, unsent: 2 }] },
  ]);
});

test("another organisation's Overview hears nothing of them", async () => {
  const { north } = await gateWithTwoUnsent();
  const stranger = await newAdmin(server);

  await handOver(north, stranger);

  expect(await phonesOnOverview(stranger)).toMatchObject([{ unsent: 0, waiting: [] }]);
});
