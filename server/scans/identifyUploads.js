import { serviceAt } from '@scanstead/core/intake/factsAtTheTime.js';
import { findRelinked, findRowsAtTheTime } from './formerRows.js';
import { listFormerServices } from './formerServices.js';
import { identifyWithoutStalling } from './slowPatterns.js';

/**
 * The `{ code, row, rowInOtherCase, formerServices }` of each of a service's uploads, in order. A scan
 * that was already shown gets the row that it had then, even if that is no longer the service's.
 */
export async function identifyUploads(db, service, uploads) {
  const identities = await identifyAsLinkedThen(db, service, uploads);

  const shown = uploads.filter((upload) => upload.shown);
  const [earliest] = shown.map(({ scannedAt }) => scannedAt).sort();
  const formerServices = earliest ? await listFormerServices(db, service, earliest) : [];
  const versionOf = ({ scannedAt }) => serviceAt(scannedAt, { service, formerServices });
  const outdated = uploads.filter(
    (upload, index) => upload.shown && (!identities[index].row || versionOf(upload) !== service),
  );
  const formerRows = await findRowsAtTheTime(db, service, outdated, versionOf);

  return identities.map(({ code, row, rowInOtherCase }, index) => ({
    code,
    row: formerRows.has(uploads[index]) ? formerRows.get(uploads[index]) : row,
    rowInOtherCase,
    formerServices,
  }));
}

/** A badge that was handed on after its scan is looked up by the code that its phone found. */
async function identifyAsLinkedThen(db, service, uploads) {
  const identities = await identifyWithoutStalling(db, service, uploads);
  const differing = uploads.filter(
    ({ shown, code }, index) => shown && code && code !== identities[index].code,
  );
  const relinked = await findRelinked(db, service, differing);
  if (relinked.length === 0) return identities;

  const asMatched = uploads.map((one) => (relinked.includes(one) ? { value: one.code } : one));
  return identifyWithoutStalling(db, service, asMatched);
}
