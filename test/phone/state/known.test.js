import { expect, test } from 'vitest';
import { signOut } from '../../../mobile/state/session.js';
import { createFakeServer } from '../../fakeApi/index.js';
import { adminWithService, newAdmin } from '../../support/callers.js';
import { eventWithTickets } from '../../support/event.js';
import { phoneFor } from '../../support/phone.js';
import { contentsOf } from '../../support/phoneContents.js';

const server = createFakeServer();
const stationOf = ({ phone }) => phone.preferences.getState().station;
const knownServicesOn = ({ phone }) => phone.known.getState().services;

test('a station name stays for the next user of the same organisation', async () => {
  const { admin, north } = await eventWithTickets(server, []);
  await signOut(north.phone);

  await north.signIn(admin);

  expect(stationOf(north)).toBe('North gate');
});

test('a station name does not follow the phone into another organisation', async () => {
  const { north } = await eventWithTickets(server, []);
  await signOut(north.phone);
  await north.restart();

  await north.signIn(await newAdmin(server));

  expect(stationOf(north)).toBe('');
});

test('an unassigned service is still known if the phone has scans of it', async () => {
  const { admin, service, north } = await eventWithTickets(server, ['T1']);
  await north.scan(service, 'T1');
  await admin.patch(`/users/${north.operator.user.id}`, { serviceIds: [] });

  await north.sync();

  expect(knownServicesOn(north)).toMatchObject([{ name: 'Main gate' }]);
});

test('signing out forgets the services that have no scans', async () => {
  const { north } = await eventWithTickets(server, []);

  await signOut(north.phone);

  expect(knownServicesOn(north)).toEqual([]);
});

test('signing out leaves no address that may hold a secret', async () => {
  const { admin, service } = await adminWithService(server, {
    postbackUrl: 'https://example.com/?key=SECRET',
  });
  const handset = await phoneFor(server, admin);
  await handset.scan(service, 'A');

  await signOut(handset.phone);

  expect(await contentsOf(handset)).not.toContain('SECRET');
});
