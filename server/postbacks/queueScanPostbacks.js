import { HOUR_MS } from '@scanstead/core/common/days.js';
import { isWorthAPostback } from '@scanstead/core/intake/scanFields.js';
import { queuePostbacks, releasePostbacks } from './queueQueries.js';

const WAIT_FOR_ANSWERS_MS = HOUR_MS;

/**
 * Queues the postbacks for changes to scans, in the transaction that stores them.
 *
 * @param {Array<{ service, scan, before }>} allChanges `before` is missing for a new scan
 */
export async function queueScanPostbacks(db, orgId, allChanges) {
  const changes = allChanges.filter(({ service }) => service.postbackUrl);
  const added = changes.filter(({ before }) => !before);
  await queuePostbacks(db, added.map(firstPostback));

  const later = changes.filter(({ before }) => before);
  const doneWaiting = later
    .filter(({ before, scan }) => before.unanswered && !scan.unanswered)
    .map(({ scan }) => scan.id);
  const released = await releasePostbacks(db, orgId, doneWaiting);
  const followUps = later.map((change) => followUp(change, released));
  await queuePostbacks(db, followUps.filter(Boolean));
}

function firstPostback({ service, scan }) {
  const waitMs = scan.unanswered ? WAIT_FOR_ANSWERS_MS : 0;
  return { service, scanId: scan.id, event: 'scan.created', waitMs };
}

function followUp({ service, scan, before }, released) {
  if (scan.voided && !before.voided) return { service, scanId: scan.id, event: 'scan.voided' };
  if (!isWorthAPostback(before, scan) || released.includes(scan.id)) return null;
  return { service, scanId: scan.id, event: 'scan.updated' };
}
