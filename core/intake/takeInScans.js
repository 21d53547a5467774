import { createScanIndex } from '../verdict/earlierScans.js';
import { asVoided, isStillAccepted } from '../verdict/results.js';
import { applyUpload, bringsVerdict } from './applyUpload.js';
import { erasedScan } from './erasedScan.js';
import { flagConflicts } from './flagConflicts.js';
import { countsTowardQuota, isQuotaSpent } from './quota.js';
import { findRefusal } from './refusals.js';
import { hasChanged } from './scanFields.js';

/**
 * @typedef {object} IncomingScan
 * @property {object} user who sent it
 * @property {object} upload as `addServerFields` gives it, with its `code`
 * @property {object} service
 * @property {object[]} formerServices the service's versions that were replaced after the scan
 * @property {object | null} row with `refusedSince` and `cellsChangedAt`, if it has changed
 * @property {object | null} rowInOtherCase
 */

/**
 * Decides an organisation's scans in order, as the server does while it holds their locks.
 *
 * @param {IncomingScan[]} incomingScans
 * @param {object} known `stored`: the scans with these ids; `earlierScans`: these codes' accepted
 *   scans; `runs`: those that the scans belong to; `erasures`: by scan id; `scansThisMonth`, which
 *   matters only on a plan with a limit
 * @returns {{ replies, changes, addedToQuota }} `replies` has the scan or `{ id, error }` for each
 *   incoming scan. `changes` has a `{ scan, before }` for each scan to store, including stored ones
 *   whose conflict flag has changed.
 */
export function takeInScans(incomingScans, known, { plan, timeZone }) {
  const storedById = new Map([...known.earlierScans, ...known.stored].map((one) => [one.id, one]));
  const scansById = new Map(storedById);
  const scanIndex = createScanIndex(known.earlierScans);
  const factsOfNewScans = new Map();
  let addedToQuota = 0;

  const refusals = incomingScans.map((incoming) => {
    const { upload } = incoming;
    const before = scansById.get(upload.id);
    const quotaIsSpent = isQuotaSpent(plan, known.scansThisMonth + addedToQuota);
    const refusal = findRefusal(incoming, before, quotaIsSpent);
    if (refusal || before?.erased) return refusal;

    const facts = serverFacts(incoming, scanIndex.earlierScansOf(upload), timeZone);
    const applied = applyUpload(upload, before, facts);
    if (applied.error) return applied.error;

    let scan = voidedIfCancelled(applied.scan, known.runs);
    if (!scan.counted && countsTowardQuota(scan)) {
      scan = { ...scan, counted: true, overLimit: quotaIsSpent };
      addedToQuota += 1;
    }
    const erasure = known.erasures.get(scan.id);
    if (erasure && !before) scan = erasedScan(scan, erasure);

    scansById.set(scan.id, scan);
    scanIndex.update(scan);
    if (wasDecidedElsewhere(upload, before)) factsOfNewScans.set(scan.id, facts);
    return null;
  });

  for (const scansOfCode of scanIndex.byCode()) {
    for (const [id, fields] of flagConflicts(scansOfCode, factsOfNewScans)) {
      scansById.set(id, { ...scansById.get(id), ...fields });
    }
  }

  const replies = incomingScans.map(({ upload: { id } }, index) =>
    refusals[index] ? { id, error: refusals[index] } : scansById.get(id),
  );
  const changes = [...scansById.values()]
    .map((scan) => ({ scan, before: storedById.get(scan.id) }))
    .filter(({ scan, before }) => !before || hasChanged(before, scan));
  return { replies, changes, addedToQuota };
}

/** The facts that the server gives `decideScan` about an incoming scan. */
export function serverFacts(incoming, earlierScans, timeZone) {
  const { upload, service, formerServices, row, rowInOtherCase } = incoming;
  return {
    scan: upload,
    service,
    formerServices,
    row,
    rowInOtherCase,
    cellsHaveChanged: false,
    earlierScans,
    timeZone,
    databaseIsComplete: true,
    decidedBy: 'server',
  };
}

/** A scan that arrives for a cancelled run is voided like the rest. */
function voidedIfCancelled(scan, runs) {
  const run = runs.find(({ id, serviceId }) => id === scan.runId && serviceId === scan.serviceId);
  return run?.cancelled && isStillAccepted(scan) ? asVoided(scan, run.cancelled) : scan;
}

/** Only a phone's own verdict, or a Record anyway, can let in what the server would refuse. */
function wasDecidedElsewhere(upload, before) {
  const isNewlyRecordedAnyway = upload.recordedAnyway && !before?.recordedAnyway;
  return isNewlyRecordedAnyway || (upload.shown && bringsVerdict(upload, before));
}
