import { isAdmin } from '@scanstead/core/common/roles.js';
import { earlierScansScope, earlierScansWanted } from '@scanstead/core/verdict/earlierScans.js';
import { notFound } from '../errors.js';
import { SHARED_ANSWERS_SQL } from '../runs/sharedAnswers.js';
import { EARLIER_SCAN_COLUMNS } from '../scans/columns.js';
import { readScanFeed } from '../scans/scanFeed.js';

const columns = `${EARLIER_SCAN_COLUMNS}, s.voided, s.counts_as_use as counts,
  ${SHARED_ANSWERS_SQL} as answers`;

/** An operator gets colleagues' scans only where verdicts depend on earlier scans. */
export function checkMayReadAcceptedScans(user, service) {
  if (!isAdmin(user) && earlierScansScope(service) === 'none') throw notFound('duplicate index');
}

/** One page of the scans that a phone needs to tell this service's duplicates offline. */
export function readAcceptedScans(db, service, query, now) {
  const feed = { serviceIds: [service.id], columns };
  if (earlierScansScope(service) !== 'day') return readScanFeed(db, feed, query);

  // An id of its own makes the feed start over if the service comes to need the older scans too.
  const { since } = earlierScansWanted(service, { scannedAt: now.toISOString() });
  return readScanFeed(db, { ...feed, id: `${service.id} recent`, startsAt: since }, query);
}
