import { factsAt } from '@scanstead/core/intake/factsAtTheTime.js';
import { REASONS } from '@scanstead/core/verdict/results.js';
import { findRowsWithHistory } from '../databases/rowQueries.js';
import { identifyWithoutStalling } from './slowPatterns.js';

/** By scan, the row that it had in `versionOf(scan)` of its service, or null. It may be deleted by now. */
export async function findRowsAtTheTime(db, service, scans, versionOf) {
  const rows = new Map();
  for (const version of new Set(scans.map(versionOf))) {
    const ofVersion = scans.filter((scan) => versionOf(scan) === version);
    const found = await identifyWithoutStalling(db, version, ofVersion, findFormerRows);
    const wasSwapped = version.databaseId && version.databaseId !== service.databaseId;
    ofVersion.forEach((scan, index) => {
      rows.set(scan, found[index].row ?? (wasSwapped ? unknownRow(scan, version) : null));
    });
  }
  return rows;
}

/**
 * Those of the scans whose own row was valid, and has been edited or deleted since. Its `sameAs` may
 * have named another row then, which only the phone's `code` can still tell.
 */
export async function findRelinked(db, service, scans) {
  const own = await identifyWithoutStalling(db, service, scans, findRowsWithoutLinks);
  return scans.filter(({ scannedAt }, index) => {
    const then = factsAt(scannedAt, { service, formerServices: [], row: own[index].row });
    return then.cellsHaveChanged && then.row.status === 'valid';
  });
}

async function findRowsWithoutLinks(db, databaseId, codes) {
  const rows = await findFormerRows(db, databaseId, codes);
  return rows.map((row) => ({ ...row, columns: {} }));
}

async function findFormerRows(db, databaseId, codes) {
  const rows = await findRowsWithHistory(db, databaseId, codes);
  return rows.map((row) => (row.deleted ? asRefused(row) : row));
}

function asRefused(deletedRow) {
  return { ...deletedRow, status: 'invalid', reason: REASONS.notInDatabase };
}

/** The service's former database may have been deleted, so a row that it lacks proves nothing. */
function unknownRow({ value }, { replacedAt }) {
  return { value, status: 'valid', response: '', columns: {}, cellsChangedAt: replacedAt };
}
