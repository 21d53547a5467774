import { CHANGING_FIELDS, CONFLICT_FIELDS } from '@scanstead/core/intake/scanFields.js';
import { isStillAccepted } from '@scanstead/core/verdict/results.js';
import sql, { empty, raw } from 'sql-template-tag';
import { columnOf, indexKey } from '../db/columns.js';
import { prepared } from '../db/pool.js';
import { SCAN_FIELDS } from './columns.js';

const FIELDS = SCAN_FIELDS.map((field) => ({ field, column: columnOf(field) }));
const COLUMN_NAMES = [...SCAN_FIELDS.map(columnOf), 'code_key', 'counts_as_use'];
const COLUMNS = raw(COLUMN_NAMES.join(', '));
const BLANK_ROW = Object.fromEntries(COLUMN_NAMES.map((column) => [column, null]));

const UPDATE = updateOf([...CHANGING_FIELDS.map(columnOf), 'counts_as_use']);
const UPDATE_CONFLICTS = updateOf(CONFLICT_FIELDS.map(columnOf));

export function insertScans(db, scans) {
  return write(db, 'insert-scans', scans);
}

export function updateScans(db, scans) {
  return write(db, 'update-scans', scans, UPDATE);
}

/** Writes nothing else, because these scans' runs are not locked and may be voiding them. */
export function updateConflicts(db, scans) {
  return write(db, 'update-conflicts', scans, UPDATE_CONFLICTS);
}

/**
 * `on conflict` finds each stored scan by its key. A plain `update` is planned from statistics, which
 * know nothing yet of a new event, and then reads all the organisation's scans.
 */
function updateOf(columns) {
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return raw(`on conflict (org_id, id) do update set ${assignments}`);
}

async function write(db, name, scans, update = empty) {
  if (scans.length === 0) return;
  const statement = sql`
    insert into scans (${COLUMNS})
    select ${COLUMNS} from json_populate_recordset(null::scans, ${JSON.stringify(scans.map(asRow))})
    ${update}`;
  await db.query(prepared(name, statement));
}

function asRow(scan) {
  const row = { ...BLANK_ROW, code_key: indexKey(scan.code), counts_as_use: isStillAccepted(scan) };
  for (const { field, column } of FIELDS) row[column] = scan[field];
  return row;
}
