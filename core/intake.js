import { createLedger } from './history.js';
import { countsTowardQuota, isQuotaSpent, QUOTA_REFUSAL } from './quota.js';
import { mayActFor, mayUseService } from './roles.js';
import { hasChanged, settleUpload } from './settle.js';

const ID_TAKEN = { code: 'id_taken', message: 'Another scan already has this id.' };
const SERVICE_CLOSED = {
  code: 'service_unavailable',
  message: 'This service is archived or not assigned to you.',
};

/**
 * Decides an organisation's scans in order, as the server does while it holds their locks.
 *
 * @param {Array<{ user, upload, service, row }>} arrivals `user` is who sent it
 * @param {object} known `stored`: the scans with these ids; `earlier`: these codes' accepted scans;
 *   `scansThisMonth`, which matters only on a plan with a limit
 * @returns one outcome for each arrival: `{ error }`, or `{ scan, before, changed, newlyCounted }`
 */
export function takeInScans(arrivals, known, { plan, timeZone }) {
  const storedById = new Map(known.stored.map((scan) => [scan.id, scan]));
  const ledger = createLedger(known.earlier);
  let { scansThisMonth } = known;

  return arrivals.map(({ user, upload, service, row }) => {
    const before = storedById.get(upload.id);
    const isNewLiveScan = !before && !upload.offline;
    if (before && !isSameScan(before, upload, user)) return { error: ID_TAKEN };
    if (isNewLiveScan && !mayUseService(user, service)) return { error: SERVICE_CLOSED };

    const quotaIsSpent = isQuotaSpent(plan, scansThisMonth);
    if (isNewLiveScan && quotaIsSpent) return { error: QUOTA_REFUSAL };

    const earlier = ledger.otherUses(upload);
    const facts = { service, row, earlier, timeZone, listIsComplete: true, checker: 'server' };
    const scan = settleUpload(upload, before, facts);
    if (before && !hasChanged(before, scan)) {
      return { scan: before, before, changed: false, newlyCounted: false };
    }

    const newlyCounted = !scan.counted && countsTowardQuota(scan);
    if (newlyCounted) {
      scan.counted = true;
      scan.overLimit = quotaIsSpent;
      scansThisMonth += 1;
    }
    storedById.set(scan.id, scan);
    ledger.enter(scan);
    return { scan, before, changed: true, newlyCounted };
  });
}

function isSameScan(stored, upload, user) {
  const isSameRead = stored.serviceId === upload.serviceId && stored.value === upload.value;
  return isSameRead && mayActFor(user, stored.userId);
}
