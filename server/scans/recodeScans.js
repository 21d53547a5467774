import { earlierScansScope, earlierScansWanted } from '@scanstead/core/verdict/earlierScans.js';
import { listServicesUsing } from '../databases/queries.js';
import { listFormerServices } from './formerServices.js';
import { takeLocks } from './queries.js';
import {
  hasScans,
  listScansOfCodes,
  listUnvoidedScansAfter,
  updateCodes,
} from './recodeQueries.js';
import { findCodesWithoutStalling, identifyWithoutStalling } from './slowPatterns.js';

// Duplicates are counted by code. When an edit gives a value another code, the value's stored scans
// must follow, or a used ticket would be valid again. Call these in the edit's transaction.

const FIELDS_THAT_GIVE_CODES = ['databaseId', 'matchOn', 'matchPattern'];

/** Incoming scans share this lock and an edit takes it alone, so each scan is either moved or waits. */
export function recodingLock(orgId, serviceId) {
  return `recoding ${orgId} ${serviceId}`;
}

/** `values` are those of the rows whose `sameAs` has changed, and what those used to name. */
export async function recodeScansOfRows(db, database, values) {
  if (values.length === 0) return;
  const services = await listServicesUsing(db, database, { withArchived: true });
  const locks = services.map(({ id }) => recodingLock(database.orgId, id));
  await takeLocks(db, locks);

  for (const service of services) {
    if (!(await hasScans(db, service.id))) continue;
    const codes = await findCodesWithoutStalling(values.map((value) => ({ value, service })));
    const scans = await listScansOfCodes(db, service.id, [...new Set(codes.flat())]);
    await recode(db, service, scans, codeAfterRowEdit);
  }
}

/** `before` is the service as it was. Only the scans that can still decide a verdict are moved. */
export async function recodeScansOfService(db, service, before, now) {
  const wanted = earlierScansWanted(service, { scannedAt: now.toISOString() });
  if (!wanted) return;
  // Scans that did not matter at an earlier edit may do so from now on.
  const keepsScope = earlierScansScope(service) === earlierScansScope(before);
  const formerServices = keepsScope
    ? [before]
    : await listFormerServices(db, service, wanted.since);
  if (formerServices.every((former) => givesSameCodes(former, service))) return;
  await takeLocks(db, [recodingLock(service.orgId, service.id)]);

  let page = await listUnvoidedScansAfter(db, service.id, { scannedAt: wanted.since });
  while (page.length > 0) {
    await recode(db, service, page, codeAfterServiceEdit);
    page = await listUnvoidedScansAfter(db, service.id, page.at(-1));
  }
}

function givesSameCodes(one, other) {
  return FIELDS_THAT_GIVE_CODES.every((field) => one[field] === other[field]);
}

/**
 * A scan follows the row that it used, and not its value: a badge that is handed on leaves its past
 * with its last holder. A scan that an earlier edit moved follows its value, so the edit can be undone.
 */
function codeAfterRowEdit({ scan, byCode, byValue }) {
  if (scan.recoded && byValue.row) return byValue.code;
  return byCode.row ? byCode.code : scan.code;
}

function codeAfterServiceEdit({ byCode, byValue }) {
  return byCode.row ? byCode.code : byValue.code;
}

async function recode(db, service, scans, newCodeOf) {
  const storedCodes = scans.map(({ code }) => ({ value: code }));
  const byValues = await identifyWithoutStalling(db, service, scans);
  const byCodes = await identifyWithoutStalling(db, service, storedCodes);

  const moved = scans.flatMap((scan, index) => {
    const code = newCodeOf({ scan, byCode: byCodes[index], byValue: byValues[index] });
    return code === scan.code ? [] : [{ id: scan.id, code }];
  });
  await updateCodes(db, service.orgId, moved);
}
