import { findConflict } from './findConflict.js';

export const NO_CONFLICT = { conflict: false, conflictReason: '', conflictWith: null };

/**
 * Flags the conflicts that newly arrived scans of one code bring. Each scan is judged by those made
 * before it, so of two entries the later is flagged, whichever arrived first.
 *
 * @param {object[]} scans all the code's accepted scans, oldest first
 * @param {Map<string, object>} factsOfNewScans the facts of each newly arrived scan, by its id
 * @returns {Map<string, object>} the conflict fields to change, by scan id
 */
export function flagConflicts(scans, factsOfNewScans) {
  const changes = new Map();
  const change = ({ id }, fields) => changes.set(id, { ...changes.get(id), ...fields });
  const asChanged = (scan) => ({ ...scan, ...changes.get(scan.id) });

  function flag(scan, { reason, firstEntry }) {
    change(scan, { conflict: true, conflictReason: reason });
    if (!firstEntry) return;
    change(scan, { conflictWith: describeScan(firstEntry) });
    if (!asChanged(firstEntry).conflictWith) {
      change(firstEntry, { conflictWith: describeScan(scan) });
    }
  }

  function unflag(scan, { firstEntry }) {
    change(scan, NO_CONFLICT);
    if (firstEntry.conflictWith?.id === scan.id) change(firstEntry, { conflictWith: null });
  }

  const earlierScans = [];
  const earlierStoredScans = [];

  function judgeNew(scan, facts) {
    const conflict = findConflict(scan, earlierScans, facts);
    if (conflict) flag(scan, conflict);
  }

  /** A stored scan's flag changes only where the new scans before it make the difference. */
  function judgeAgain(scan, facts) {
    const now = findConflict(scan, earlierScans, facts);
    const before = findConflict(scan, earlierStoredScans, facts);
    if (now?.firstEntry && !before?.firstEntry) flag(scan, now);
    // An exit that arrives late shows that the entry after it was in order.
    if (!now && before?.firstEntry && scan.conflict) unflag(scan, before);
  }

  let factsOfLastNewScan = null;
  for (const scan of scans) {
    if (factsOfNewScans.has(scan.id)) {
      factsOfLastNewScan = factsOfNewScans.get(scan.id);
      judgeNew(scan, factsOfLastNewScan);
    } else {
      if (factsOfLastNewScan) judgeAgain(scan, factsOfLastNewScan);
      earlierStoredScans.push(scan);
    }
    earlierScans.push(scan);
  }
  return changes;
}

function describeScan({ id, scannedAt, username, station }) {
  return { id, scannedAt, username, station };
}
