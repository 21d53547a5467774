import { earlierScansWanted } from '@scanstead/core/verdict/earlierScans.js';
import { identifyScans, possibleCodes } from '@scanstead/core/verdict/matching.js';
import { findRows } from '../databases/rowQueries.js';
import { findServices } from '../services/queries.js';
import {
  listAcceptedScansAfter,
  listScannedServiceIds,
  listScansOfCodes,
  updateCodes,
} from './recodeQueries.js';

// Duplicates are counted by code. When an edit gives a value another code, the value's stored scans
// must follow, or a used ticket would be valid again. Call these in the edit's transaction.

const FIELDS_THAT_GIVE_CODES = ['databaseId', 'matchOn', 'matchPattern'];

/** `values` are those of the rows whose `sameAs` has changed, and what those used to name. */
export async function recodeScansOfRows(db, database, values) {
  if (values.length === 0) return;
  const serviceIds = await listScannedServiceIds(db, database.id);
  for (const service of await findServices(db, database.orgId, serviceIds)) {
    const codes = values.flatMap((value) => possibleCodes({ value }, service));
    const scans = await listScansOfCodes(db, service.id, [...new Set(codes)]);
    await recode(db, service, scans, codeAfterRowEdit);
  }
}

/** `before` is the service as it was. Only the scans that can still decide a verdict are moved. */
export async function recodeScansOfService(db, service, before, now) {
  if (FIELDS_THAT_GIVE_CODES.every((field) => service[field] === before[field])) return;
  const wanted = earlierScansWanted(service, { scannedAt: now.toISOString() });
  if (!wanted) return;

  let page = await listAcceptedScansAfter(db, service.id, { scannedAt: wanted.since });
  while (page.length > 0) {
    await recode(db, service, page, codeAfterServiceEdit);
    page = await listAcceptedScansAfter(db, service.id, page.at(-1));
  }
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
  const loadRows = (codes) => findRows(db, service.databaseId, codes);
  const storedCodes = scans.map(({ code }) => ({ value: code }));
  const byValues = await identifyScans(scans, service, loadRows);
  const byCodes = await identifyScans(storedCodes, service, loadRows);

  const moved = scans.flatMap((scan, index) => {
    const code = newCodeOf({ scan, byCode: byCodes[index], byValue: byValues[index] });
    return code === scan.code ? [] : [{ id: scan.id, code }];
  });
  await updateCodes(db, service.orgId, moved);
}
