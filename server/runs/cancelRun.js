import { asVoided } from '@scanstead/core/verdict/results.js';
import { inTransaction } from '../db/pool.js';
import { found, Refusal } from '../errors.js';
import { queuePostbacks } from '../postbacks/queueQueries.js';
import { queueScanPostbacks } from '../postbacks/queueScanPostbacks.js';
import { takeLocks } from '../scans/queries.js';
import { findService } from '../services/queries.js';
import { findUser } from '../users/queries.js';
import { findRuns, markCancelled, runLock, voidScansOfRun } from './queries.js';

/**
 * An administrator's cancelling of a run. An open one is left to its operator, who would otherwise go
 * on scanning for nothing, unless they were deleted. A cancelled one keeps its first who, when and why.
 */
export function cancelRun(pool, { orgId, username }, { id, reason }, now) {
  return inTransaction(pool, async (db) => {
    await takeLocks(db, [runLock(id)]);
    const [before] = await findRuns(db, orgId, [id]);
    if (found(before, 'run').cancelled) return before;
    if (!before.closedAt && (await findUser(db, orgId, before.userId))) {
      const message = `This run is still open. ${before.username} can cancel it on their phone.`;
      throw new Refusal(409, 'run_open', message);
    }

    const cancelled = { at: now.toISOString(), by: username, reason };
    const run = { ...before, closedAt: before.closedAt ?? cancelled.at, cancelled };
    await markCancelled(db, run);
    await afterCancelling(db, run);
    return run;
  });
}

/** The caller holds the run's lock, which is enough. A count can hold more codes than PostgreSQL has locks. */
export async function afterCancelling(db, run) {
  const service = await findService(db, run.orgId, run.serviceId);
  const changes = (await voidScansOfRun(db, run)).map((before) => ({
    service,
    before,
    scan: asVoided(before, run.cancelled),
  }));
  await queueScanPostbacks(db, run.orgId, changes);
  await queuePostbacks(db, [{ service, runId: run.id, event: 'run.cancelled' }]);
}
