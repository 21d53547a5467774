import { expect, test, vi } from 'vitest';
import { createFakeServer } from '../../fakeApi/index.js';
import { eventWithTickets } from '../../support/event.js';

async function gateWithBugInSync() {
  const server = createFakeServer();
  const reports = [];
  server.calls['POST /diagnostics'] = ({ body }) => ({ count: reports.push(body) });
  const { north } = await eventWithTickets(server, ['T1']);
  vi.spyOn(north.phone.db, 'runAsync').mockRejectedValue(new TypeError('x is not a function'));
  return { north, reports };
}

test('a TypeError in sync is reported to diagnostics', async () => {
  const { north, reports } = await gateWithBugInSync();

  await north.sync();

  await vi.waitFor(() => expect(reports).toMatchObject([{ errorName: 'TypeError' }]));
});

test('a TypeError in sync is shown in plain words, and not as a lost connection', async () => {
  const { north } = await gateWithBugInSync();

  await north.sync();

  expect(north.status()).toMatchObject({
    reachable: true,
    syncProblem: expect.stringContaining('Sync could not finish on this phone'),
  });
});
