import { CHANGING_FIELDS, CONFLICT_FIELDS } from '@scanstead/core/intake/scanFields.js';
import { isStillAccepted } from '@scanstead/core/verdict/results.js';
import { columnOf, indexKey } from '../db/columns.js';
import { SCAN_FIELDS } from './columns.js';

const FIELDS_AND_COLUMNS = SCAN_FIELDS.map((field) => [field, columnOf(field)]);
const ALL_COLUMNS = [...SCAN_FIELDS.map(columnOf), 'code_key', 'counts_as_use'];

const INSERT = `insert into scans (${ALL_COLUMNS})
  select ${ALL_COLUMNS} from json_populate_recordset(null::scans, $1)`;
const UPDATE = updateOf([...CHANGING_FIELDS.map(columnOf), 'counts_as_use']);
const UPDATE_CONFLICTS = updateOf(CONFLICT_FIELDS.map(columnOf));

export function insertScans(db, scans) {
  return write(db, 'insert-scans', INSERT, scans);
}

export function updateScans(db, scans) {
  return write(db, 'update-scans', UPDATE, scans);
}

/** Writes nothing else, because these scans' runs are not locked and may be voiding them. */
export function updateConflicts(db, scans) {
  return write(db, 'update-conflicts', UPDATE_CONFLICTS, scans);
}

/**
 * `on conflict` finds each stored scan by its key. A plain `update` is planned from statistics, which
 * know nothing yet of a new event, and then reads all the organisation's scans.
 */
function updateOf(columns) {
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return `${INSERT} on conflict (org_id, id) do update set ${assignments}`;
}

async function write(db, name, text, scans) {
  if (scans.length === 0) return;
  await db.query({ name, text, values: [JSON.stringify(scans.map(asRow))] });
}

function asRow(scan) {
  const row = { code_key: indexKey(scan.code), counts_as_use: isStillAccepted(scan) };
  for (const [field, column] of FIELDS_AND_COLUMNS) row[column] = scan[field];
  return row;
}
