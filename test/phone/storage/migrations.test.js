import { expect, test } from 'vitest';
import { MIGRATIONS } from '../../../mobile/storage/migrations.js';
import { prepareDatabase } from '../../../mobile/storage/prepareDatabase.js';
import { createFakeServer } from '../../fakeApi/index.js';
import { eventWithTickets } from '../../support/event.js';

async function gateWithPendingScan() {
  const { service, north } = await eventWithTickets(createFakeServer(), ['T1']);
  await north.goOffline();
  await north.scan(service, 'T1');
  return north;
}

test("a later version's migration runs on the scans that are there", async () => {
  const { db } = (await gateWithPendingScan()).phone;

  await prepareDatabase(db, [
    ...MIGRATIONS,
    "alter table scans add column mood text default 'fine'",
  ]);

  expect(await db.getAllAsync('select value, mood from scans')).toEqual([
    { value: 'T1', mood: 'fine' },
  ]);
});

test('a migration that fails half way changes nothing', async () => {
  const gate = await gateWithPendingScan();

  const migrating = prepareDatabase(gate.phone.db, [
    ...MIGRATIONS,
    'delete from scans; select * from nowhere',
  ]);

  await expect(migrating).rejects.toThrow('no such table');
  expect(await gate.storedScans()).toHaveLength(1);
});
