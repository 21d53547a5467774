import { listRunsLeftEmpty } from '../storage/erasedWork.js';
import { findScans, replaceSyncedScans } from '../storage/scans.js';
import { eraseWork } from './eraseWork.js';
import { lacksChanges } from './lostWork.js';

/** Takes in the flags, voids and erasures that the server has put on this phone's own scans. */
export async function applyRevisedScans(phone, revised) {
  const erasedIds = revised.filter(({ erased }) => erased).map(({ id }) => id);
  if (erasedIds.length > 0) await eraseScans(phone, erasedIds);

  const copies = new Map(revised.map((scan) => [scan.id, scan]));
  const newer = (await findScans(phone.db, [...copies.keys()]))
    .filter((scan) => !lacksChanges(copies.get(scan.id), scan))
    .map(({ id }) => copies.get(id));
  await replaceSyncedScans(phone.db, newer);
}

async function eraseScans(phone, scanIds) {
  const runIds = await listRunsLeftEmpty(phone.db, scanIds);
  await eraseWork(phone, [...scanIds, ...runIds]);
}
