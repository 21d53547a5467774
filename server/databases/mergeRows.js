import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { MAX_EXTRA_COLUMNS } from '@scanstead/core/common/limits.js';
import { REASONS } from '@scanstead/core/verdict/results.js';
import { Refusal } from '../errors.js';
import { recodeScansOfRows } from '../scans/recodeScans.js';
import { updateTotals } from './queries.js';
import { findStoredRows, insertRows, updateRows } from './rowQueries.js';

/** Small enough to go to PostgreSQL in one write, and to give live scans their turn in between. */
const BATCH_SIZE = 500;
const SAMPLE_SIZE = 20;
const BLANK_ROW = { response: '', status: 'valid', reason: '', columns: {} };

/** The reason on a row that was made invalid because a file lacked it. */
export const NO_LONGER_LISTED = 'No longer listed';
export const TOO_MANY_COLUMNS = `A database can have at most ${MAX_EXTRA_COLUMNS} columns beside value, response and status.`;

/**
 * Merges rows into a database whose lock the caller holds. A preview writes nothing and needs no lock.
 *
 * @param {Iterable<object[]>} batches of rows, each with a `key` that no other has, and from a
 *   file with its `line`
 * @returns {Promise<{ added, updated, unchanged, sample }>} `sample` is the first rows as stored
 */
export async function mergeRows(db, database, batches, { isPreview = false } = {}) {
  const names = new Set(database.columnNames);
  const counts = { new: 0, changed: 0, unchanged: 0 };
  const sample = [];
  const relinked = [];
  let { version } = database;
  let writing;
  try {
    // PostgreSQL writes one batch while the next is being read from `batches`. A preview only
    // lets other requests in.
    for (const batch of batches) {
      addColumnNames(names, batch);
      const keys = batch.map(({ key }) => key);
      await writing;
      const stored = database.version > 0 ? await findStoredRows(db, database.id, keys) : new Map();
      const rows = batch.map((row, index) =>
        mergeRow(row, stored.get(row.key), version + index + 1),
      );
      writing = isPreview ? setImmediate() : writeRows(db, database.id, rows, stored);

      version += rows.length;
      for (const { change } of rows) counts[change] += 1;
      sample.push(...rows.slice(0, SAMPLE_SIZE - sample.length));
      relinked.push(...rows.flatMap((row) => relinkedValues(row, stored.get(row.key))));
    }
  } finally {
    await writing;
  }

  if (!isPreview) {
    const rowCount = database.rowCount + counts.new;
    await updateTotals(db, database.id, { version, rowCount, columnNames: [...names] });
    await recodeScansOfRows(db, database, relinked);
  }
  return { added: counts.new, updated: counts.changed, unchanged: counts.unchanged, sample };
}

export function* inBatches(rows) {
  let batch = [];
  for (const row of rows) {
    batch.push(row);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** What is not given stays as it is, so a file without statuses never revives a refunded ticket. */
function mergeRow(given, stored, version) {
  const isNew = !stored || stored.deleted;
  const old = isNew ? BLANK_ROW : stored;
  const isListedAgain = given.line !== undefined && old.reason === NO_LONGER_LISTED;
  const status = given.status ?? (isListedAgain ? 'valid' : old.status);
  const row = {
    key: given.key,
    version,
    change: 'new',
    line: given.line,
    value: old.value ?? given.value,
    response: given.response ?? old.response,
    status,
    reason: status === 'invalid' ? reasonOf(given, old) : '',
    columns: mergeCells(old.columns, given.columns),
  };
  if (!isNew) row.change = hasSameContent(row, old) ? 'unchanged' : 'changed';
  return row;
}

/** Without a reason the card gives the response as one, which must not be a valid row's "Welcome". */
function reasonOf(given, old) {
  const keepsResponse = old.response !== '' && (given.response ?? old.response) === old.response;
  if (old.status === 'valid' && keepsResponse) return given.reason || REASONS.markedInvalid;
  return given.reason ?? old.reason;
}

/** An empty cell clears the stored one. */
function mergeCells(stored, given) {
  const cells = { ...stored, ...given };
  if (!Object.values(cells).includes('')) return cells;
  return Object.fromEntries(Object.entries(cells).filter(([, cell]) => cell !== ''));
}

function hasSameContent(row, old) {
  return Object.keys(BLANK_ROW).every((field) => isDeepStrictEqual(row[field], old[field]));
}

/** The values whose scans count under another code, now that this row's `sameAs` has changed. */
function relinkedValues(row, stored) {
  const before = stored?.columns.sameAs;
  return row.columns.sameAs === before ? [] : [row.value, before].filter(Boolean);
}

async function writeRows(db, databaseId, rows, stored) {
  const unknown = rows.filter(({ key }) => !stored.has(key));
  const rewritten = rows.filter(({ key, change }) => stored.has(key) && change !== 'unchanged');
  if (unknown.length > 0) await insertRows(db, databaseId, unknown);
  if (rewritten.length > 0) await updateRows(db, databaseId, rewritten);
}

function addColumnNames(names, rows) {
  for (const { columns } of rows) {
    for (const name in columns) names.add(name);
  }
  if (names.size > MAX_EXTRA_COLUMNS) throw new Refusal(400, 'too_many_columns', TOO_MANY_COLUMNS);
}
