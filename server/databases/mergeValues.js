import { isDeepStrictEqual } from 'node:util';
import { MAX_EXTRA_COLUMNS } from '@scanstead/core/limits.js';
import { Refusal } from '../errors.js';
import { updateTotals } from './queries.js';
import { findStoredRows, insertRows, keyOf, updateRows } from './valueQueries.js';

/** Small enough that live scans get their turn between two batches. */
const BATCH_SIZE = 5000;
const BLANK_ROW = { response: '', status: 'valid', columns: {} };

/**
 * Merges values into a database whose lock the caller holds. No two may have the same key.
 *
 * @returns {Promise<object[]>} each row as stored, with its `change`: new, changed or unchanged
 */
export async function mergeValues(db, database, values, { isPreview = false } = {}) {
  const columnNames = columnNamesWith(database, values);
  const merged = [];
  for (let start = 0; start < values.length; start += BATCH_SIZE) {
    const batch = values.slice(start, start + BATCH_SIZE);
    const keys = batch.map(({ value }) => keyOf(value));
    const stored = database.version > 0 ? await findStoredRows(db, database.id, keys) : new Map();
    const rows = batch.map((given, index) => {
      const place = { key: keys[index], version: database.version + start + index + 1 };
      return mergeRow(given, stored.get(place.key), place);
    });
    if (!isPreview) await writeRows(db, database.id, rows, stored);
    merged.push(...rows);
  }

  const version = database.version + values.length;
  const rowCount = database.rowCount + countChanges(merged).added;
  if (!isPreview) await updateTotals(db, database.id, { version, rowCount, columnNames });
  return merged;
}

export function countChanges(rows) {
  const count = (wanted) => rows.filter(({ change }) => change === wanted).length;
  return { added: count('new'), updated: count('changed') };
}

/** What is not given stays as it is, so a list without statuses never revives a refunded ticket. */
function mergeRow(given, stored, { key, version }) {
  const isNew = !stored || stored.deleted;
  const old = isNew ? BLANK_ROW : stored;
  const row = {
    key,
    version,
    change: 'new',
    value: old.value ?? given.value,
    response: given.response ?? old.response,
    status: given.status ?? old.status,
    columns: given.columns ? withoutBlanks({ ...old.columns, ...given.columns }) : old.columns,
  };
  if (!isNew) row.change = hasSameContent(row, old) ? 'unchanged' : 'changed';
  return row;
}

function withoutBlanks(columns) {
  return Object.fromEntries(Object.entries(columns).filter(([, cell]) => cell !== ''));
}

function hasSameContent(row, old) {
  return Object.keys(BLANK_ROW).every((field) => isDeepStrictEqual(row[field], old[field]));
}

async function writeRows(db, databaseId, rows, stored) {
  const unknown = rows.filter(({ key }) => !stored.has(key));
  const rewritten = rows.filter(({ key, change }) => stored.has(key) && change !== 'unchanged');
  await insertRows(db, databaseId, unknown);
  await updateRows(db, databaseId, rewritten);
}

function columnNamesWith(database, values) {
  const names = new Set(database.columnNames);
  for (const { columns } of values) {
    for (const name in columns) names.add(name);
  }
  if (names.size <= MAX_EXTRA_COLUMNS) return [...names];
  const message = `A database can have at most ${MAX_EXTRA_COLUMNS} columns beside value, response and status.`;
  throw new Refusal(400, 'too_many_columns', message);
}
