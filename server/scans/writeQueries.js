import { countsAsUse } from '@scanstead/core/results.js';
import { columnOf, indexKey } from '../db/columns.js';
import { CHANGING_FIELDS, SCAN_FIELDS } from './columns.js';

const COLUMN_OF_FIELD = new Map(SCAN_FIELDS.map((field) => [field, columnOf(field)]));
const INSERTED = [...COLUMN_OF_FIELD.values(), 'code_key', 'counts_as_use'];
const UPDATED = [...CHANGING_FIELDS.map(columnOf), 'counts_as_use'];

/** The rows of `$2`, each with the columns that it leaves out taken from `$1`. */
const GIVEN_ROWS = 'json_populate_recordset(json_populate_record(null::scans, $1), $2) as given';

const INSERT_SQL = `insert into scans (${INSERTED}) select ${INSERTED} from ${GIVEN_ROWS}`;

const UPDATE_SQL = `update scans s
  set (${UPDATED}) = (${UPDATED.map((column) => `given.${column}`)}), changed_in = pg_current_xact_id()
  from ${GIVEN_ROWS}
  where s.org_id = given.org_id and s.id = given.id`;

export async function insertScans(db, scans) {
  if (scans.length === 0) return;
  await db.query({ name: 'insert-scans', text: INSERT_SQL, values: asGivenRows(scans) });
}

export async function updateScans(db, scans) {
  if (scans.length === 0) return;
  await db.query(UPDATE_SQL, asGivenRows(scans));
}

/** A batch's scans are mostly alike, so each is sent as what differs from the first. */
function asGivenRows(scans) {
  const [first] = scans;
  const differences = scans.map((scan) => columnsThatDiffer(scan, first));
  return [JSON.stringify(columnsThatDiffer(first, {})), JSON.stringify(differences)];
}

function columnsThatDiffer(scan, other) {
  const row = { code_key: indexKey(scan.code), counts_as_use: countsAsUse(scan) };
  for (const field in scan) {
    const value = scan[field];
    if (value !== other[field] && COLUMN_OF_FIELD.has(field)) {
      row[COLUMN_OF_FIELD.get(field)] = value ?? null;
    }
  }
  return row;
}
