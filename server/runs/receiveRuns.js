import { mayActFor } from '@scanstead/core/roles.js';
import { runUploadSchema } from '@scanstead/core/schemas/run.js';
import { inTransaction } from '../db/pool.js';
import { found, parseOrRefuse, Refusal } from '../errors.js';
import { loadAuthors } from '../scans/arrivals.js';
import { takeLocks } from '../scans/queries.js';
import { findService } from '../services/queries.js';
import { completeRuns } from './completeRuns.js';
import { findRuns, runLock, saveRun } from './queries.js';

/** Answers for each posted run in the order given, with the stored run or `{ id, error }`. */
export async function receiveRuns(pool, user, items, now) {
  const runs = [];
  for (const item of items) {
    runs.push(await receiveRun(pool, user, item, now).catch((error) => asRefused(item, error)));
  }
  return { runs };
}

/** Like an offline scan, a run is kept even when its service was archived or unassigned since. */
async function receiveRun(pool, user, item, now) {
  const { orgId } = user;
  const upload = parseOrRefuse(runUploadSchema, item);
  found(await findService(pool, orgId, upload.serviceId), 'service');
  const [author] = await loadAuthors(pool, orgId, [{ user, upload }]);
  found(author, 'author');

  return inTransaction(pool, async (db) => {
    await takeLocks(db, [runLock(upload.id)]);
    const [before] = await findRuns(db, orgId, [upload.id]);
    if (before && !isSameRun(before, upload, user)) {
      throw new Refusal(409, 'id_taken', 'Another run already has this id.');
    }
    await saveRun(db, author, upload);
    await completeRuns(db, orgId, [upload], now);
    const [run] = await findRuns(db, orgId, [upload.id]);
    return run;
  });
}

function isSameRun(stored, upload, user) {
  return stored.serviceId === upload.serviceId && mayActFor(user, stored.userId);
}

function asRefused(item, error) {
  if (!(error instanceof Refusal)) throw error;
  const { code, message, field } = error;
  return { id: item?.id ?? null, error: { code, message, field } };
}
