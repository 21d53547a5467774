import { describe, expect, test } from 'vitest';
import { adminWithService, newAdmin, scanOf, serviceWithRows } from '../../support/callers.js';
import { eventWithTickets } from '../../support/event.js';
import { holdCode, holdLock, untilWaiting } from '../../support/locks.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const sameAs = (value, main) => ({ value, columns: { sameAs: main } });
const LINK = 'https://tickets.example/t?id=Q5X9';
const BY_ID = { matchOn: 'pattern', matchPattern: 'id=(\\w+)' };

describe('a used ticket that is given a sameAs', () => {
  async function afterJoining() {
    const event = await eventWithTickets(server, ['OLD', 'NEW']);
    await event.north.scan(event.service, 'OLD');
    await event.saveRows([sameAs('OLD', 'NEW')]);
    return event;
  }

  test.each(['OLD', 'NEW'])('is still used when scanned as %s', async (value) => {
    const { admin, service } = await afterJoining();

    expect((await admin.scan(service, value)).result).toBe('duplicate');
  });

  test('is still used offline, on the phone that let it in', async () => {
    const { service, north } = await afterJoining();
    await north.sync();
    await north.goOffline();

    expect((await north.scan(service, 'OLD')).result).toBe('duplicate');
  });

  test.each([
    ['OLD', 'duplicate'],
    ['NEW', 'valid'],
  ])('and loses it again leaves %s %s', async (value, result) => {
    const { admin, service, saveRows } = await afterJoining();
    await saveRows([sameAs('OLD', '')]);

    expect((await admin.scan(service, value)).result).toBe(result);
  });
});

test('a badge that is handed on leaves its scans with its last holder', async () => {
  const { admin, service, saveRows } = await eventWithTickets(server, [
    'E1',
    'E2',
    sameAs('FOB', 'E1'),
  ]);
  const { id } = await admin.scan(service, 'FOB');

  await saveRows([sameAs('FOB', 'E2')]);

  expect((await admin.get(`/scans/${id}`)).code).toBe('E1');
});

describe('an offline scan of a badge', () => {
  async function offlineGate() {
    const event = await eventWithTickets(server, ['E1', 'E2', sameAs('FOB', 'E1')]);
    const { admin, service, north } = event;
    await north.goOffline();
    return {
      ...event,
      deleteBadge: () =>
        admin.post(`/databases/${service.databaseId}/values/delete`, { values: ['FOB'] }),
      /** Sends the scan as one that was made this many seconds from now. */
      async upload(scan, seconds) {
        const scannedAt = new Date(Date.now() + seconds * 1_000).toISOString();
        return (await admin.postScans([{ ...scan, scannedAt, clock: null }]))[0];
      },
    };
  }
  const [BEFORE_THE_EDIT, AFTER_THE_EDIT] = [-3_600, 1];

  test.each([
    ['before', 'E1', BEFORE_THE_EDIT],
    ['after', 'E2', AFTER_THE_EDIT],
  ])('%s it was handed on counts for %s', async (name, code, seconds) => {
    const { service, north, saveRows, upload } = await offlineGate();
    const scan = await north.scan(service, 'FOB');
    await saveRows([sameAs('FOB', 'E2')]);

    expect(await upload(scan, seconds)).toMatchObject({ code, conflict: false });
  });

  test('is flagged as a second entry although the badge is deleted after it', async () => {
    const { service, north, deleteBadge, upload } = await offlineGate();
    const [badge, card] = [await north.scan(service, 'FOB'), await north.scan(service, 'E1')];
    await upload({ ...card, result: 'valid' }, 2 * BEFORE_THE_EDIT);
    await deleteBadge();

    expect((await upload(badge, BEFORE_THE_EDIT)).conflictReason).toBe('Already scanned');
  });
});

test('a used code is still used once its service matches on a pattern', async () => {
  const { admin, service } = await adminWithService(server, { duplicates: 'reject' });
  await admin.scan(service, LINK);
  await admin.patch(`/services/${service.id}`, BY_ID);

  expect((await admin.scan(service, 'Q5X9')).result).toBe('duplicate');
});

test('it is also still used if duplicates are rejected only after that edit', async () => {
  const { admin, service } = await adminWithService(server, { duplicates: 'allow' });
  await admin.scan(service, LINK);
  await admin.patch(`/services/${service.id}`, BY_ID);
  await admin.patch(`/services/${service.id}`, { duplicates: 'reject' });

  expect((await admin.scan(service, 'Q5X9')).result).toBe('duplicate');
});

test('a second entry whose refusal never reached its phone is flagged after that edit', async () => {
  const { admin, service } = await adminWithService(server, { duplicates: 'reject' });
  await admin.scan(service, LINK);
  const second = scanOf(service, LINK);
  await admin.postScans([second]);
  await admin.patch(`/services/${service.id}`, BY_ID);

  const [stored] = await admin.postScans([{ ...second, offline: true, result: 'recorded' }]);

  expect(stored).toMatchObject({ code: 'Q5X9', conflict: true });
});

describe.each([
  [
    'its row is given a sameAs',
    (admin, { databaseId }) =>
      admin.post(`/databases/${databaseId}/values`, { values: [sameAs(LINK, 'Q5X9')] }),
  ],
  ['its service gets a pattern', (admin, { id }) => admin.patch(`/services/${id}`, BY_ID)],
])('a ticket that is scanned just as %s', (name, edit) => {
  async function newEvent() {
    const admin = await newAdmin(server);
    return { admin, service: await serviceWithRows(admin, [LINK, 'Q5X9']) };
  }

  test('is used up if the scan began first', async () => {
    const { admin, service } = await newEvent();
    const letGo = await holdCode(server, service, LINK);
    const scanning = admin.scan(service, LINK);
    await untilWaiting(server, 1);

    const editing = edit(admin, service);
    await Promise.race([editing, untilWaiting(server, 2)]);
    await Promise.all([letGo(), scanning, editing]);

    expect((await admin.scan(service, 'Q5X9')).result).toBe('duplicate');
  });

  test('is used up if the edit began first', async () => {
    const { admin, service } = await newEvent();
    // An edit writes to this table as it commits.
    const letGo = await holdLock(server, (db) => db.query('lock changes in exclusive mode'));
    const editing = edit(admin, service);
    await untilWaiting(server, 1);

    const scanning = admin.scan(service, LINK);
    await Promise.race([scanning, untilWaiting(server, 2)]);
    await Promise.all([letGo(), scanning, editing]);

    expect((await admin.scan(service, 'Q5X9')).result).toBe('duplicate');
  });
});
