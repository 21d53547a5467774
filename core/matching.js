import { isPaddedUpcA } from './gtin.js';

/** What a database row is filed under: its exact value, with both spellings of a UPC-A as one. */
export function rowKey(value) {
  return isPaddedUpcA(value) ? value.slice(1) : value;
}

/** The row keys that a scanned value may be filed under. The first is its usual spelling. */
export function lookupKeys(value) {
  return [rowKey(value)];
}

/**
 * Finds each value's database row and its `code`, which is what duplicates are counted by.
 * `loadRows(keys)` resolves to the database's rows that are filed under those keys.
 *
 * @returns {Promise<Array<{ code: string, row: object | null }>>} in the order of `values`
 */
export async function identifyValues(values, matchOn, loadRows) {
  const keysOfValues = values.map((value) => lookupKeys(value, matchOn));
  const listed = await loadByKey(keysOfValues.flat(), loadRows);
  const mainKeys = [...listed.values()].map(mainKeyOf).filter(Boolean);
  const mainRows = await loadByKey(mainKeys, loadRows);

  return keysOfValues.map((keys) => {
    const found = listed.get(keys.find((key) => listed.has(key)));
    if (!found) return { code: keys[0], row: null };
    const main = mainRows.get(mainKeyOf(found));
    const row = main ? throughOtherCode(main, found) : found;
    return { code: rowKey(row.value), row };
  });
}

async function loadByKey(keys, loadRows) {
  const rows = keys.length > 0 ? await loadRows([...new Set(keys)]) : [];
  return new Map(rows.map((row) => [rowKey(row.value), row]));
}

function mainKeyOf({ columns }) {
  return columns.sameAs ? rowKey(columns.sameAs) : null;
}

/** Another code for a row brings its own pack size, and can be withdrawn alone, like a lost badge. */
function throughOtherCode(main, other) {
  const { status, response } = other.status === 'invalid' ? other : main;
  const { pack, ...columns } = main.columns;
  if (other.columns.pack) columns.pack = other.columns.pack;
  return { value: main.value, status, response, columns };
}
