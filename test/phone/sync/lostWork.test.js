import { describe, expect, test } from 'vitest';
import { undoScan } from '../../../mobile/scanning/changeScans.js';
import { closeRun } from '../../../mobile/scanning/runs.js';
import { signOut } from '../../../mobile/state/session.js';
import { quickSync } from '../../../mobile/sync/runSync.js';
import { copyFiles, copyRows } from '../../support/backups.js';
import { newOperator } from '../../support/callers.js';
import { eventWithTickets, eventWithTwoGates } from '../../support/event.js';
import { recordTraffic } from '../../support/networks.js';
import { openOrder } from '../../support/operator.js';
import { addPhoto, PHOTO_QUESTION } from '../../support/photos.js';
import { restorableServer } from '../../support/restorableServer.js';
import { scansOnServer } from '../../support/stored.js';

async function eventThatLostAScan(server) {
  const event = await eventWithTwoGates(server, ['A']);
  await server.backUp();
  const scan = await event.north.scan(event.service, 'A');
  await server.restore();
  return { ...event, scan };
}

/** A sync that ends as if the app were killed just before it saved the cursor for changes. */
async function syncCutShort(handset) {
  const { db } = handset.phone;
  await db.execAsync(`create trigger killed before update on feeds when new.id = 'changes'
                      begin select raise(abort, 'killed'); end`);
  await handset.sync();
  await db.execAsync('drop trigger killed');
  await handset.restart();
}

describe.each([
  ['a dump', copyRows],
  ['a copy of the files', copyFiles],
])('after a restore from %s', (name, copyDatabase) => {
  const server = restorableServer(copyDatabase);

  test('a phone sends again the scan that the server lost, as it was', async () => {
    const { service, north, scan } = await eventThatLostAScan(server);

    await north.sync();

    const { id, scannedAt, offline } = scan;
    expect(await scansOnServer(server, service)).toMatchObject([
      { id, scannedAt, offline, result: 'valid', conflict: false },
    ]);
  });

  test('a phone sends again the answers, picture and Undo that a kept scan lost', async () => {
    const fields = { questions: [PHOTO_QUESTION] };
    const { admin, service, north } = await eventWithTickets(server, ['A'], fields);
    const scan = await north.scan(service, 'A');
    await server.backUp();
    await addPhoto(north, [scan]);
    await undoScan(north.phone, scan.id);
    await north.sync();
    await server.restore();

    await north.sync();

    expect(await admin.get(`/scans/${scan.id}`)).toMatchObject({
      answers: [{ questionId: 'photo' }],
      media: [{ questionId: 'photo' }],
      voided: { reason: 'Undone on the phone' },
    });
  });

  test('feeds start over, so a phone knows what was used, refunded and lost', async () => {
    const event = await eventWithTickets(server, ['USED', 'REFUNDED', 'FREED']);
    const { admin, service, north, saveRows } = event;
    await server.backUp();
    await saveRows([{ value: 'LOST' }, { value: 'ALSO LOST' }]);
    await admin.scan(service, 'FREED');
    await north.sync();
    await server.restore();
    await admin.scan(service, 'USED');
    await saveRows([{ value: 'REFUNDED', status: 'invalid' }]);

    await north.sync();

    await north.goOffline();
    const outcomes = await north.read(service, ['USED', 'REFUNDED', 'LOST', 'FREED']);
    const results = outcomes.map(({ scan }) => scan.result);
    expect(results).toEqual(['duplicate', 'invalid', 'invalid', 'valid']);
  });

  test('the scans that the backup holds still reach other phones', async () => {
    const { admin, service, north } = await eventWithTickets(server, ['A']);
    await admin.scan(service, 'A');
    await server.backUp();
    await server.restore();

    await north.sync();

    await north.goOffline();
    expect((await north.scan(service, 'A')).result).toBe('duplicate');
  });
});

describe('after any restore', () => {
  const server = restorableServer(copyFiles);

  test('a ticket that got in again meanwhile is flagged', async () => {
    const { service, north, south } = await eventThatLostAScan(server);
    await south.scan(service, 'A');

    await north.sync();

    expect(await scansOnServer(server, service)).toMatchObject([
      { station: 'North gate', result: 'valid', conflict: false },
      { station: 'South gate', result: 'valid', conflict: true },
    ]);
  });

  test('a lost scan is sent again although the sync after it was cut short', async () => {
    const { service, north } = await eventWithTickets(server, ['A']);
    await server.backUp();
    await north.scan(service, 'A');
    await syncCutShort(north);
    await server.restore();

    await north.sync();

    expect(await scansOnServer(server, service)).toHaveLength(1);
  });

  test('a lost scan is sent again although the server still had it after an earlier restore', async () => {
    const { service, north } = await eventWithTickets(server, ['A']);
    await server.backUp();
    await server.restore();
    await server.backUp();
    await north.scan(service, 'A');
    await syncCutShort(north);
    await quickSync(north.phone);
    await server.restore();

    await north.sync();

    expect(await scansOnServer(server, service)).toHaveLength(1);
  });

  test("a phone's flags agree with the server's again", async () => {
    const { admin, service, north } = await eventWithTickets(server, ['A']);
    await north.scan(service, 'A');
    await server.backUp();
    const earlier = { offline: true, result: 'valid', scannedAt: '2026-01-01T00:00:00Z' };
    await admin.scan(service, 'A', earlier);
    await north.sync();
    await server.restore();

    await north.sync();

    expect(await north.storedScans()).toMatchObject([{ conflict: false }]);
  });

  test('a phone sends again the close of a run', async () => {
    const { handset, run, scan } = await openOrder(server);
    await scan('GLOVES');
    await handset.sync();
    await server.backUp();
    await closeRun(handset.phone, run);
    await handset.sync();
    await server.restore();

    await handset.sync();

    const { rows } = await server.db.query('select completed_at from runs where id = $1', [run.id]);
    expect(rows).toEqual([{ completed_at: expect.any(String) }]);
  });

  test("a colleague's lost scan waits on the phone for its author", async () => {
    const { admin, service, north } = await eventThatLostAScan(server);
    await signOut(north.phone);

    await north.signIn(await newOperator(server, admin, [service]));

    const { username } = north.operator.user;
    expect(north.status().waitingAuthors).toMatchObject([{ username, unsent: 1 }]);
  });

  test('a scan that the backup holds is not sent again', async () => {
    const { service, north } = await eventWithTickets(server, ['A']);
    await north.scan(service, 'A');
    await server.backUp();
    await server.restore();
    const traffic = recordTraffic(north);

    await north.sync();

    expect(traffic.map(({ request }) => request.url)).not.toContain('/scans');
  });

  test('a phone whose whole organisation the backup lacks keeps its scans', async () => {
    await server.backUp();
    const { service, north } = await eventWithTickets(server, ['A']);
    await north.scan(service, 'A');
    await server.restore();

    await north.sync();

    expect(await north.storedScans()).toHaveLength(1);
  });

  test('no feed starts over if nothing was lost, as after a mere restart', async () => {
    const { admin, service, north, saveRows } = await eventWithTickets(server, ['A']);
    await server.backUp();
    await server.restore();
    await saveRows([{ value: 'B' }]);
    await admin.scan(service, 'B');
    const traffic = recordTraffic(north);

    await north.sync();

    const replies = traffic.map(({ reply }) => JSON.parse(reply.data));
    const pages = replies.filter((reply) => 'more' in reply);
    expect(pages).toMatchObject([{ fromStart: false }, { fromStart: false }]);
  });
});
