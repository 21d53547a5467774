import { describe, expect, test } from 'vitest';
import { keepDraft } from '../../../mobile/scanning/answerDrafts.js';
import { undoScan } from '../../../mobile/scanning/changeScans.js';
import { closeRun } from '../../../mobile/scanning/runs.js';
import { signOut } from '../../../mobile/state/session.js';
import { newOperator } from '../../support/callers.js';
import { eventWithTickets, eventWithTwoGates } from '../../support/event.js';
import { openOrder } from '../../support/operator.js';
import { contentsOf } from '../../support/phoneContents.js';
import { addPhoto, PHOTO_QUESTION, picturesOn } from '../../support/photos.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();

test("an admin's void reaches the phone on a service that only records", async () => {
  const { admin, service, north } = await eventWithTickets(server, [], { validation: 'record' });
  const { id } = await north.scan(service, 'A');
  await north.sync();
  await admin.post(`/scans/${id}/void`, { reason: 'Wrong shelf' });

  await north.sync();

  expect(await north.storedScans()).toMatchObject([{ voided: { reason: 'Wrong shelf' } }]);
});

test("a flag that another phone's late upload causes reaches the phone", async () => {
  const { service, north, south } = await eventWithTwoGates(server, ['T1']);
  await north.goOffline();
  await north.scan(service, 'T1');
  await south.sync();
  await south.scan(service, 'T1');
  await north.goOnline();

  await south.sync();

  expect(await south.storedScans()).toMatchObject([{ conflict: true, syncState: 'synced' }]);
});

describe('an erased person', () => {
  const PERSONAL = /BADGE-7|Zoë|photo\.jpg/;

  async function eventWithGuest() {
    const rows = [{ value: 'BADGE-7', response: 'Zoë' }, 'OTHER'];
    const event = await eventWithTwoGates(server, rows, { questions: [PHOTO_QUESTION] });
    return { ...event, erase: () => event.admin.post('/erasures', { value: 'BADGE-7' }) };
  }

  async function guestPhotographedAtNorth() {
    const event = await eventWithGuest();
    const scan = await event.north.scan(event.service, 'BADGE-7');
    await addPhoto(event.north, [scan]);
    await event.north.sync();
    await event.south.sync();
    return { ...event, scan };
  }

  test('leaves the phone that scanned them', async () => {
    const { north, erase } = await guestPhotographedAtNorth();
    await erase();

    await north.sync();

    expect(await contentsOf(north)).not.toMatch(PERSONAL);
  });

  test('leaves the other phones', async () => {
    const { south, erase } = await guestPhotographedAtNorth();
    await erase();

    await south.sync();

    expect(await contentsOf(south)).not.toMatch(PERSONAL);
  });

  test('leaves a phone on which another operator has signed in', async () => {
    const { admin, service, north, erase } = await guestPhotographedAtNorth();
    await signOut(north.phone);
    await erase();

    await north.signIn(await newOperator(server, admin, [service]));

    expect(await contentsOf(north)).not.toMatch(PERSONAL);
  });

  test('leaves a phone that still had a change to send', async () => {
    const { north, scan, erase } = await guestPhotographedAtNorth();
    await north.goOffline();
    await undoScan(north.phone, scan.id);
    await erase();

    await north.goOnline();

    expect(await contentsOf(north)).not.toMatch(PERSONAL);
  });

  test('leaves a phone that had not sent the scan yet', async () => {
    const { service, north, erase } = await eventWithGuest();
    await north.goOffline();
    await addPhoto(north, [await north.scan(service, 'BADGE-7')]);
    await erase();

    await north.goOnline();

    expect(await contentsOf(north)).not.toMatch(PERSONAL);
  });

  test('leaves half-entered answers', async () => {
    const { service, north, erase } = await eventWithGuest();
    const { id } = await north.scan(service, 'BADGE-7');
    north.device.mediaFiles.files.set('photo.jpg', new Blob());
    const answers = [{ questionId: 'photo', value: '', mediaPath: 'photo.jpg' }];
    await keepDraft(north.phone, { serviceId: service.id, scanIds: [id], askAt: 'scan', answers });
    await erase();

    await north.sync();

    expect(await contentsOf(north)).not.toMatch(PERSONAL);
  });

  test('takes no other scan of the batch along, nor its picture', async () => {
    const { service, north, erase } = await eventWithGuest();
    const outcomes = await north.read(service, ['BADGE-7', 'OTHER']);
    await addPhoto(
      north,
      outcomes.map(({ scan }) => scan),
    );
    await north.sync();
    await erase();

    await north.sync();

    expect(await north.storedScans()).toMatchObject([{ value: 'OTHER' }]);
    expect(picturesOn(north)).toEqual(['photo.jpg']);
  });

  test('takes along a closed run that held nothing else', async () => {
    const { admin, handset, run, scan } = await openOrder(server);
    await scan('GLOVES');
    await closeRun(handset.phone, run);
    await handset.sync();
    await admin.post('/erasures', { value: 'GLOVES' });

    await handset.sync();

    expect(await handset.phone.db.getAllAsync('select id from runs')).toEqual([]);
  });
});
