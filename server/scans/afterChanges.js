import { queueScanPostbacks } from '../postbacks/queueScanPostbacks.js';
import { updateRunsOfScans } from '../runs/completeRuns.js';
import { runLock } from '../runs/queries.js';

/** The locks that whoever stores or changes this scan must hold. */
export function locksFor({ serviceId, code, runId }) {
  const codeLock = `code ${serviceId} ${code}`;
  return runId ? [codeLock, runLock(runId)] : [codeLock];
}

/**
 * What follows from storing scans, done in the same transaction. A scan outside a run whose service
 * has no postback address costs no query here.
 *
 * @param {Array<{ service, scan, before }>} changes `before` is missing for a new scan
 */
export async function afterChanges(db, orgId, changes, now) {
  await queueScanPostbacks(db, orgId, changes);
  const scans = changes.map(({ scan }) => scan);
  await updateRunsOfScans(db, orgId, scans, now);
}
