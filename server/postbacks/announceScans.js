import { HOUR_MS } from '@scanstead/core/days.js';
import { queuePostbacks, releasePostbacks } from './queueQueries.js';

const WAIT_FOR_ANSWERS_MS = HOUR_MS;
const NEWSWORTHY_FIELDS = ['result', 'conflict', 'recordedAnyway', 'answeredAt'];

/**
 * Queues the postbacks for changes to scans, in the transaction that stores them.
 *
 * @param {Array<{ service, scan, before }>} allChanges `before` is missing for a new scan
 */
export async function announceScans(db, orgId, allChanges) {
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
  const isNews = NEWSWORTHY_FIELDS.some((field) => scan[field] !== before[field]);
  if (!isNews || released.includes(scan.id)) return null;
  return { service, scanId: scan.id, event: 'scan.updated' };
}
