import { randomUUID } from 'node:crypto';
import { minutesAfter } from '@scanstead/core/common/days.js';
import { inputOfRun } from '@scanstead/core/useCases/runLines.js';
import { asVoided } from '@scanstead/core/verdict/results.js';
import { inTransaction } from '../db/pool.js';
import { found, invalidField, Refusal } from '../errors.js';
import { findRuns } from '../runs/queries.js';
import { findService } from '../services/queries.js';
import { afterChanges, locksFor } from './afterChanges.js';
import { mendLaterScans } from './mendLaterScans.js';
import { findScans, takeLocks } from './queries.js';
import { receiveScans } from './receiveScans.js';
import { updateScans } from './writeQueries.js';

/** The form starts at the minute on the admin's own clock, which may be a little ahead. */
const CLOCK_SLACK_MINUTES = 1;

export async function loadScan(db, orgId, id) {
  const [scan] = await findScans(db, orgId, [id]);
  return found(scan, 'scan');
}

/** A scan that is void already keeps its first who, when and why. */
export function voidScan(pool, { orgId, username }, { id, reason }, now) {
  return inTransaction(pool, async (db) => {
    await takeLocks(db, locksFor(await loadScan(db, orgId, id)));
    const before = await loadScan(db, orgId, id);
    if (before.voided) return before;

    const scan = asVoided(before, { at: now.toISOString(), by: username, reason });
    const service = await findService(db, orgId, scan.serviceId);
    await updateScans(db, [scan]);
    await afterChanges(db, orgId, [{ service, scan, before }], now);
    return scan;
  });
}

/** Decides and stores it like a live scan. `username`, `receivedAt` and `note` say who, when and why. */
export async function addMissedScan(pool, sender, missed, now) {
  const { orgId } = sender.user;
  const service = found(await findService(pool, orgId, missed.serviceId), 'service');
  if (new Date(missed.scannedAt) > minutesAfter(now, CLOCK_SLACK_MINUTES)) {
    throw invalidField('scannedAt', 'A missed scan cannot be in the future.');
  }
  const run = missed.runId ? await loadRunOf(pool, orgId, missed) : null;
  const input = { ...inputOfRun(run), ...missed.input };
  const upload = { ...missed, id: missed.id ?? randomUUID(), captureType: 'manual', input };

  const post = { user: sender.user, item: upload, missed: true };
  const [scan] = (await receiveScans(pool, sender.organisation, [post], now)).scans;
  if (scan.error) throw new Refusal(409, scan.error.code, scan.error.message);
  await mendLaterScans(pool, service, scan);
  return scan;
}

async function loadRunOf(db, orgId, { runId, serviceId }) {
  const [run] = await findRuns(db, orgId, [runId]);
  if (run?.serviceId !== serviceId) throw invalidField('runId', 'This service has no such run.');
  return run;
}
