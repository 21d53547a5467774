import { withoutGs1Punctuation } from '../barcodes/gs1.js';
import { isPaddedUpcA } from '../barcodes/gtin.js';
import { inOtherCases, spellingsOf } from './spellings.js';

/**
 * The code that a value stands for. Rows are stored and duplicates are counted under it, so a change
 * here needs a migration on server and phone. It is the value itself, without what depends only on
 * the reader: white space around it, GS1's brackets or separators, and a zero before a UPC-A.
 */
export function canonicalCode(value) {
  const code = withoutGs1Punctuation(value.trim() || value);
  return isPaddedUpcA(code) ? code.slice(1) : code;
}

/** The codes under which the service's database may hold a `{ value, captureType }`, the usual one first. */
export function possibleCodes(scan, service) {
  return spellingsOf(scan, service).map(canonicalCode);
}

/** The `possibleCodes` of each `{ value, captureType, service }`. */
export function possibleCodesOfEach(lookUps) {
  return lookUps.map((lookUp) => possibleCodes(lookUp, lookUp.service));
}

/**
 * Finds the database row and the code of each `{ value, captureType }`, in order.
 * `loadRows(codes)` resolves to the database's rows that have those codes. The server hands in a
 * `findCodes` that can run a slow pattern on another thread.
 *
 * @returns {Promise<Array<{ code: string, row: object | null, rowInOtherCase: object | null }>>}
 *   `rowInOtherCase` is no match. It is what a typed value would have found in another letter case.
 */
export async function identifyScans(scans, service, loadRows, findCodes = possibleCodesOfEach) {
  const spelled = await findCodes(
    scans.map(({ value, captureType }) => ({ value, captureType, service })),
  );
  const rows = await loadByCode(spelled.flat(), loadRows);
  const found = spelled.map((codes) => firstFound(codes, rows));

  // A row may name its main row, and a value without a row may have one in another letter case.
  const nextValues = scans.flatMap((scan, index) =>
    found[index] ? found[index].columns.sameAs || [] : inOtherCases(scan),
  );
  const nextSpelled = await findCodes(nextValues.map((value) => ({ value, service })));
  const nextRows = await loadByCode(nextSpelled.flat(), loadRows);
  const rowOf = new Map(
    nextValues.map((value, index) => [value, firstFound(nextSpelled[index], nextRows)]),
  );

  return found.map((own, index) => {
    if (!own) {
      const inOtherCase = inOtherCases(scans[index]).map((value) => rowOf.get(value));
      return {
        code: spelled[index][0],
        row: null,
        rowInOtherCase: inOtherCase.find(Boolean) ?? null,
      };
    }
    const main = rowOf.get(own.columns.sameAs);
    const row = main ? mainRowThrough(own, main) : own;
    return { code: canonicalCode(row.value), row, rowInOtherCase: null };
  });
}

async function loadByCode(codes, loadRows) {
  const rows = codes.length > 0 ? await loadRows([...new Set(codes)]) : [];
  return new Map(rows.map((row) => [canonicalCode(row.value), row]));
}

function firstFound(codes, rowsByCode) {
  return rowsByCode.get(codes.find((code) => rowsByCode.has(code))) ?? null;
}

/** A `sameAs` row brings its own pack size, and can be made invalid alone, like a lost badge. */
function mainRowThrough(other, main) {
  const { pack, ...columns } = main.columns;
  if (other.columns.pack) columns.pack = other.columns.pack;
  return { ...(other.status === 'invalid' ? other : main), value: main.value, columns };
}
