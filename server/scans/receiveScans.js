import { historyWanted } from '@scanstead/core/history.js';
import { takeInScans } from '@scanstead/core/intake.js';
import { monthlyLimit, monthStartOf } from '@scanstead/core/quota.js';
import { inTransaction } from '../db/pool.js';
import { addUsage, countUsage } from '../organisations/queries.js';
import { afterChanges, locksFor } from './afterChanges.js';
import { readArrivals } from './arrivals.js';
import { findEarlierUses, findScans, findStoredIds, takeLocks } from './queries.js';
import { insertScans, updateScans } from './writeQueries.js';

/** Decides and stores each posted `{ user, item }` in one transaction, and answers in that order. */
export async function receiveScans(pool, organisation, posts, now) {
  const all = await readArrivals(pool, organisation.id, posts, now);
  const arrivals = all.filter(({ error }) => !error);
  const monthStart = monthStartOf(now);

  const { outcomes, usage } = await inTransaction(pool, async (db) => {
    const known = await lockAndLoad(db, organisation, arrivals, monthStart);
    const outcomes = takeInScans(arrivals, known, organisation);
    const counted = outcomes.filter(({ newlyCounted }) => newlyCounted).length;
    const changes = outcomes
      .map((outcome, index) => ({ service: arrivals[index].service, ...outcome }))
      .filter(({ changed }) => changed);
    await Promise.all([store(db, changes), addUsage(db, organisation.id, monthStart, counted)]);
    await afterChanges(db, organisation.id, changes, now);
    const isLimited = known.scansThisMonth !== null;
    const usage = isLimited ? { scansThisMonth: known.scansThisMonth + counted, monthStart } : null;
    return { outcomes, usage };
  });

  const answers = new Map(
    arrivals.map((arrival, index) => [arrival, answerFor(arrival, outcomes[index])]),
  );
  return { scans: all.map((arrival) => answers.get(arrival) ?? arrival), usage };
}

/**
 * The statements run in the order sent, so the facts are read once the locks are held, and nobody
 * can change them before the commit. Only a plan with a limit makes its scans take turns.
 */
async function lockAndLoad(db, organisation, arrivals, monthStart) {
  const isLimited = monthlyLimit(organisation.plan) !== null;
  const locks = arrivals.flatMap(({ upload }) => locksFor(upload));
  if (isLimited) locks.push(`quota ${organisation.id}`);
  const ids = arrivals.map(({ upload }) => upload.id);
  const wanted = arrivals.map(({ service, upload }) => historyWanted(service, upload));

  const [, storedIds, earlier, scansThisMonth] = await Promise.all([
    takeLocks(db, locks),
    findStoredIds(db, organisation.id, ids),
    findEarlierUses(db, wanted.filter(Boolean)),
    isLimited ? countUsage(db, organisation.id, monthStart) : null,
  ]);
  return { stored: await findScans(db, organisation.id, storedIds), earlier, scansThisMonth };
}

/** One request may hold an id twice: it is inserted once, and its last change is what stays. */
function store(db, changes) {
  const added = changes.filter(({ before }) => !before).map(({ scan }) => scan);
  const updated = new Map(
    changes.filter(({ before }) => before).map(({ scan }) => [scan.id, scan]),
  );
  return Promise.all([insertScans(db, added), updateScans(db, [...updated.values()])]);
}

function answerFor({ upload }, { scan, error }) {
  return error ? { id: upload.id, error } : scan;
}
