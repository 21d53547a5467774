import { isDeepStrictEqual } from 'node:util';
import { MAX_EXTRA_COLUMNS } from '@scanstead/core/limits.js';
import { Refusal } from '../errors.js';
import { updateTotals } from './queries.js';
import { findStoredRows, insertRows, keyOf, updateRows } from './valueQueries.js';

/** Small enough that live scans get their turn between two batches. */
const BATCH_SIZE = 1000;
const BLANK_ROW = { response: '', status: 'valid', columns: {} };

/**
 * Merges values into a database whose lock the caller holds. No two may have the same key.
 *
 * @param {Iterable<object>} values
 * @returns {Promise<object[]>} each row as stored, with its `change`: new, changed or unchanged
 */
export async function mergeValues(db, database, values, { isPreview = false } = {}) {
  const names = new Set(database.columnNames);
  const merged = [];
  let { version } = database;
  let writing;
  // PostgreSQL writes one batch while the next is being read from `values`.
  for (const batch of inBatches(values)) {
    await writing;
    addColumnNames(names, batch);
    const keys = batch.map(({ value }) => keyOf(value));
    const stored = database.version > 0 ? await findStoredRows(db, database.id, keys) : new Map();
    const rows = batch.map((given, index) =>
      mergeRow(given, stored.get(keys[index]), { key: keys[index], version: version + index + 1 }),
    );
    if (!isPreview) writing = writeRows(db, database.id, rows, stored);
    merged.push(...rows);
    version += rows.length;
  }
  await writing;

  const rowCount = database.rowCount + countChanges(merged).added;
  if (!isPreview) {
    await updateTotals(db, database.id, { version, rowCount, columnNames: [...names] });
  }
  return merged;
}

function* inBatches(values) {
  let batch = [];
  for (const value of values) {
    batch.push(value);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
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
    line: given.line,
    value: old.value ?? given.value,
    response: given.response ?? old.response,
    status: given.status ?? old.status,
    columns: given.columns ? withoutBlanks({ ...old.columns, ...given.columns }) : old.columns,
  };
  if (!isNew) row.change = hasSameContent(row, old) ? 'unchanged' : 'changed';
  return row;
}

function withoutBlanks(columns) {
  if (!Object.values(columns).includes('')) return columns;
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

function addColumnNames(names, values) {
  for (const { columns } of values) {
    for (const name in columns) names.add(name);
  }
  if (names.size <= MAX_EXTRA_COLUMNS) return;
  const message = `A database can have at most ${MAX_EXTRA_COLUMNS} columns beside value, response and status.`;
  throw new Refusal(400, 'too_many_columns', message);
}
