import { afterEach, beforeEach, expect, test } from 'vitest';
import { adminWithService, newAdmin } from '../../support/callers.js';
import { eventually } from '../../support/customerServer.js';
import { send } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const HALF_OF_BULK_POOL = 3;
let blocker;

// Reports read the phones' table, so while it is locked they stay under way like huge ones.
beforeEach(async () => {
  blocker = await server.db.connect();
  await blocker.query('begin');
});
afterEach(() => blocker.query('rollback').finally(() => blocker.release()));

async function countWaitingQueries() {
  const { rowCount } = await server.db.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** One organisation asks for eight reports that do not finish. Returns how it walks away. */
async function askForEndlessReports() {
  const { admin, service } = await adminWithService(server);
  await blocker.query('lock table devices');
  const leaving = new AbortController();
  const ask = () =>
    send(server, admin, `/services/${service.id}/report`, { signal: leaving.signal });
  const replies = Promise.allSettled(Array.from({ length: 8 }, ask));
  await eventually(async () => (await countWaitingQueries()) >= HALF_OF_BULK_POOL);
  return function leave() {
    leaving.abort();
    return replies;
  };
}

test("one organisation's reports leave connections for another's scan list", async () => {
  const other = await newAdmin(server);
  const leave = await askForEndlessReports();

  const { scans } = await other.get('/scans');

  await leave();
  expect(scans).toEqual([]);
});

test('reports whose caller has left are stopped in PostgreSQL', async () => {
  const leave = await askForEndlessReports();

  await leave();

  await expect.poll(countWaitingQueries, { timeout: 20_000 }).toBe(0);
});
