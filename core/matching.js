import { readContact } from './contact.js';
import { readGs1Fields } from './gs1.js';
import { gtinsOf, isPaddedUpcA, spellingsOfGtin } from './gtin.js';

const PARCEL_NUMBER = /^\d{18}$/;

/** For each `matchOn`, the ways in which a list may spell that part of a value. */
const SPELLINGS_OF_PART = {
  value: () => [],
  product: (value) => gtinsOf(readGs1Fields(value)?.['01'] ?? value).flatMap(spellingsOfGtin),
  parcel(value) {
    const number = PARCEL_NUMBER.test(value) ? value : readGs1Fields(value)?.['00'];
    return number ? [number, `00${number}`, `(00)${number}`] : [];
  },
  contact(value) {
    const email = readContact(value)?.email;
    return email ? [email.toLowerCase(), email] : [];
  },
};

/** What a database row is filed under: its exact value, with both spellings of a UPC-A as one. */
export function rowKey(value) {
  return isPaddedUpcA(value) ? value.slice(1) : value;
}

/** The row keys that a scanned value may be filed under. The first is its usual spelling. */
function lookupKeys(value, matchOn) {
  return [...SPELLINGS_OF_PART[matchOn](value), value].map(rowKey);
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
  const mainKeysOf = ({ columns }) => (columns.sameAs ? lookupKeys(columns.sameAs, matchOn) : []);
  const mainRows = await loadByKey([...listed.values()].flatMap(mainKeysOf), loadRows);

  return keysOfValues.map((keys) => {
    const found = firstUnder(keys, listed);
    if (!found) return { code: keys[0], row: null };
    const main = firstUnder(mainKeysOf(found), mainRows);
    const row = main ? throughOtherCode(main, found) : found;
    return { code: rowKey(row.value), row };
  });
}

async function loadByKey(keys, loadRows) {
  const rows = keys.length > 0 ? await loadRows([...new Set(keys)]) : [];
  return new Map(rows.map((row) => [rowKey(row.value), row]));
}

function firstUnder(keys, rowsByKey) {
  return rowsByKey.get(keys.find((key) => rowsByKey.has(key)));
}

/** Another code for a row brings its own pack size, and can be withdrawn alone, like a lost badge. */
function throughOtherCode(main, other) {
  const { status, response } = other.status === 'invalid' ? other : main;
  const { pack, ...columns } = main.columns;
  if (other.columns.pack) columns.pack = other.columns.pack;
  return { value: main.value, status, response, columns };
}
