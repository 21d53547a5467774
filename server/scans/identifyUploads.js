import { factsAt, serviceAt } from '@scanstead/core/intake/factsAtTheTime.js';
import { REASONS } from '@scanstead/core/verdict/results.js';
import { findRowsWithHistory } from '../databases/rowQueries.js';
import { listFormerServices } from './formerServices.js';
import { identifyWithoutStalling } from './slowPatterns.js';

/**
 * The `{ code, row, rowInOtherCase, formerServices }` of each of a service's uploads, in order. A scan
 * that was already shown gets the row that it had then, even if that is no longer the service's.
 */
export async function identifyUploads(db, service, uploads) {
  const identities = await identifyWithoutStalling(db, service, uploads);

  const differing = uploads.filter(
    ({ shown, code }, index) => shown && code && code !== identities[index].code,
  );
  const relinked = await findRelinked(db, service, differing);
  if (relinked.length > 0) {
    const asMatched = (one) =>
      relinked.includes(one) ? { ...one, value: one.code, code: '' } : one;
    return identifyUploads(db, service, uploads.map(asMatched));
  }

  const shown = uploads.filter((upload) => upload.shown);
  const [earliest] = shown.map(({ scannedAt }) => scannedAt).sort();
  const formerServices = earliest ? await listFormerServices(db, service, earliest) : [];
  const versionOf = ({ scannedAt }) => serviceAt(scannedAt, { service, formerServices });
  const outdated = uploads.filter(
    (upload, index) => upload.shown && (!identities[index].row || versionOf(upload) !== service),
  );

  const formerRows = new Map();
  for (const version of new Set(outdated.map(versionOf))) {
    const scans = outdated.filter((upload) => versionOf(upload) === version);
    const found = await identifyWithoutStalling(db, version, scans, findFormerRows);
    const wasSwapped = version.databaseId && version.databaseId !== service.databaseId;
    scans.forEach((scan, index) => {
      formerRows.set(scan, found[index].row ?? (wasSwapped ? unknownRow(scan, version) : null));
    });
  }

  return identities.map(({ code, row, rowInOtherCase }, index) => ({
    code,
    row: formerRows.has(uploads[index]) ? formerRows.get(uploads[index]) : row,
    rowInOtherCase,
    formerServices,
  }));
}

/**
 * Those of the scans whose own row was valid, and has been edited or deleted since. Its `sameAs` may
 * have named another row then, which only the phone's `code` can still tell.
 */
async function findRelinked(db, service, scans) {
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
