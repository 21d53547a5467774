import { MAX_IDS_PER_CHECK, storedWorkSchema } from '@scanstead/core/schemas/device.js';
import { countWaitingAuthors, storageChanged } from '../state/storageChanged.js';
import { queuePicturesAgain, queueRunsAgain, queueScansAgain } from '../storage/lostWork.js';
import { clearDoubtsUpTo, listDoubts } from '../storage/receipts.js';
import { findScans } from '../storage/scans.js';

/** Asks the server about the work that a restore may have cost it, and queues what it lacks again. */
export async function queueLostWork(phone, { orgId }) {
  const limit = Math.ceil(MAX_IDS_PER_CHECK * phone.pace);
  const nextDoubts = () => listDoubts(phone.db, orgId, limit);

  for (let doubts = await nextDoubts(); doubts.length > 0; doubts = await nextDoubts()) {
    const ids = doubts.map(({ id }) => id);
    await queueWhatIsLost(phone, ids);
    await clearDoubtsUpTo(phone.db, orgId, doubts.at(-1).seq);
    await storageChanged(phone);
    await countWaitingAuthors(phone);
  }
}

async function queueWhatIsLost({ api, db }, ids) {
  const stored = await api.post('/devices/stored-work', { ids }, { schema: storedWorkSchema });
  const storedScans = new Map(stored.scans.map((scan) => [scan.id, scan]));
  const lostIds = (await findScans(db, ids))
    .filter((scan) => mustGoAgain(scan, storedScans.get(scan.id)))
    .map(({ id }) => id);

  await queueScansAgain(db, lostIds);
  await queueRunsAgain(db, ids, stored.runs);
  // Lost answers may have replaced a picture, so the one that the server holds counts for nothing.
  const wholeScans = stored.scans.filter(({ id }) => !lostIds.includes(id));
  await queuePicturesAgain(db, ids, [...wholeScans, ...stored.runs]);
}

/** Where only the flag differs, the reply to the upload puts the phone's right. */
function mustGoAgain(scan, stored) {
  return !stored || lacksChanges(stored, scan) || stored.conflict !== Boolean(scan.conflict);
}

/** Whether the server's copy of a scan is older than the phone's. None of these changes is ever undone. */
export function lacksChanges(stored, scan) {
  if (stored.erased) return false;
  const lacksAnswers = (scan.answeredAt ?? '') > (stored.answeredAt ?? '');
  const lacks = (field) => scan[field] && !stored[field];
  return lacksAnswers || ['voided', 'recordedAnyway', 'offline'].some(lacks);
}
