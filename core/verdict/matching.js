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

/**
 * Finds the database row and the code of each `{ value, captureType }`, in order.
 * `loadRows(codes)` resolves to the database's rows that have those codes.
 *
 * @returns {Promise<Array<{ code: string, row: object | null, rowInOtherCase: object | null }>>}
 *   `rowInOtherCase` is no match. It is what a typed value would have found in another letter case.
 */
export async function identifyScans(scans, service, loadRows) {
  const codesOf = (scan) => possibleCodes(scan, service);
  const mainCodesOf = ({ columns }) => (columns.sameAs ? codesOf({ value: columns.sameAs }) : []);
  const wanted = scans.map((scan) => ({
    codes: codesOf(scan),
    otherCases: inOtherCases(scan).flatMap((value) => codesOf({ value })),
  }));

  const allCodes = wanted.flatMap(({ codes, otherCases }) => [...codes, ...otherCases]);
  const rows = await loadByCode(allCodes, loadRows);
  const mainRows = await loadByCode([...rows.values()].flatMap(mainCodesOf), loadRows);

  return wanted.map(({ codes, otherCases }) => {
    const found = firstFound(codes, rows);
    if (!found) return { code: codes[0], row: null, rowInOtherCase: firstFound(otherCases, rows) };
    const main = firstFound(mainCodesOf(found), mainRows);
    const row = main ? mainRowThrough(found, main) : found;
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
