import { mayActFor } from '@scanstead/core/common/roles.js';
import { withPrompts } from '@scanstead/core/questions/prompts.js';
import { runUploadSchema } from '@scanstead/core/schemas/run.js';
import { idOfItem } from '@scanstead/core/schemas/scan.js';
import { inTransaction } from '../db/pool.js';
import { found, notFound, parseOrRefuse, Refusal } from '../errors.js';
import { hasHadService } from '../scans/formerAssignments.js';
import { loadAuthors } from '../scans/incomingScans.js';
import { takeLocks } from '../scans/queries.js';
import { findService } from '../services/queries.js';
import { afterCancelling } from './cancelRun.js';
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
  const service = found(await findService(pool, orgId, upload.serviceId), 'service');
  if (!(await hasHadService(pool, user, service))) throw notFound('service');
  const [author] = await loadAuthors(pool, orgId, [{ user, upload }]);
  found(author, 'author');

  return inTransaction(pool, async (db) => {
    await takeLocks(db, [runLock(upload.id)]);
    const [before] = await findRuns(db, orgId, [upload.id]);
    if (before && !isSameRun(before, upload, user)) {
      throw new Refusal(409, 'id_taken', 'Another run already has this id.');
    }
    await saveRun(db, author, { ...upload, answers: withPrompts(service, upload.answers) });
    await completeRuns(db, orgId, [upload], now);
    const [run] = await findRuns(db, orgId, [upload.id]);
    if (run.cancelled && !before?.cancelled) await afterCancelling(db, run);
    return run;
  });
}

function isSameRun(stored, upload, user) {
  return stored.serviceId === upload.serviceId && mayActFor(user, stored.userId);
}

function asRefused(item, error) {
  if (!(error instanceof Refusal)) throw error;
  const { code, message, field } = error;
  return { id: idOfItem(item), error: { code, message, field } };
}
