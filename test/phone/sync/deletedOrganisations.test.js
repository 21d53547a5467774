import { expect, test } from 'vitest';
import { signOut } from '../../../mobile/state/session.js';
import { adminWithService } from '../../support/callers.js';
import { eventWithTickets } from '../../support/event.js';
import { dropped, onlyFor, replying } from '../../support/networks.js';
import { contentsOf } from '../../support/phoneContents.js';
import { addPhoto, PHOTO_QUESTION } from '../../support/photos.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const ITS_DATA = /TICKET|photo\.jpg|Main gate|North gate/;

async function gateWithSentAndUnsentWork() {
  const fields = { questions: [PHOTO_QUESTION] };
  const event = await eventWithTickets(server, ['TICKET1', 'TICKET2', 'TICKET3'], fields);
  const { admin, service, north } = event;
  await north.scan(service, 'TICKET1');
  await north.goOffline();
  await addPhoto(north, [await north.scan(service, 'TICKET2')]);
  const deleteOrganisation = () =>
    admin.post('/account/deletion', { organisationName: 'Harbour Events' });
  return { north, deleteOrganisation };
}

test("a deleted organisation's databases, scans and pictures leave a phone at its next sync", async () => {
  const { north, deleteOrganisation } = await gateWithSentAndUnsentWork();
  await deleteOrganisation();

  await north.goOnline();

  expect(await contentsOf(north)).not.toMatch(ITS_DATA);
});

test('they also leave a phone that lost the connection just after it was signed out', async () => {
  const { north, deleteOrganisation } = await gateWithSentAndUnsentWork();
  await deleteOrganisation();
  north.network = onlyFor('/deleted-organisations', dropped);
  await north.sync();
  await north.restart();

  await north.goOnline();

  expect(await contentsOf(north)).not.toMatch(ITS_DATA);
});

test("on a phone that has moved to another organisation, only the deleted one's scans go", async () => {
  const { north, deleteOrganisation } = await gateWithSentAndUnsentWork();
  const other = await adminWithService(server);
  await signOut(north.phone);
  await north.goOnline();
  await north.signIn(other.admin);
  await north.scan(other.service, 'KEPT');
  await deleteOrganisation();

  await north.sync();

  expect(await north.storedScans()).toMatchObject([{ value: 'KEPT' }]);
});

test('a revoked token wipes no scan', async () => {
  const { north } = await gateWithSentAndUnsentWork();
  await north.operator.post('/auth/logout');

  await north.goOnline();

  expect(await north.storedScans()).toHaveLength(2);
});

test('a 401 to every request wipes no scan', async () => {
  const { north } = await gateWithSentAndUnsentWork();
  north.network = replying(401, { code: 'signed_out', message: 'Sign in to continue.' });

  await north.sync();

  expect(await north.storedScans()).toHaveLength(2);
});
