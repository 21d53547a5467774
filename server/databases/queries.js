import { selectList } from '../db/columns.js';
import { listServices } from '../services/queries.js';

const DATABASE_COLUMNS = selectList('d', ['id', 'orgId', 'name', 'rowCount', 'columnNames']);
const WITH_VERSION_SQL = `select ${DATABASE_COLUMNS}, version from databases d
  where org_id = $1 and id = $2`;
const LOCK_SQL = `${WITH_VERSION_SQL} for no key update`;

export async function insertDatabase(db, orgId, { name, columnNames = [] }) {
  const { rows } = await db.query(
    `insert into databases as d (org_id, name, column_names) values ($1, $2, $3)
     returning ${DATABASE_COLUMNS}`,
    [orgId, name, columnNames],
  );
  return rows[0];
}

export async function listDatabases(db, orgId) {
  const { rows } = await db.query(
    `select ${DATABASE_COLUMNS} from databases d where org_id = $1 order by lower(name), id`,
    [orgId],
  );
  return rows;
}

export async function findDatabase(db, orgId, id) {
  const { rows } = await db.query(
    `select ${DATABASE_COLUMNS} from databases d where org_id = $1 and id = $2`,
    [orgId, id],
  );
  return rows[0];
}

export async function findDatabaseWithVersion(db, orgId, id) {
  const { rows } = await db.query(WITH_VERSION_SQL, [orgId, id]);
  return rows[0];
}

export async function renameDatabase(db, orgId, id, name) {
  const { rows } = await db.query(
    `update databases d set name = $3 where org_id = $1 and id = $2 returning ${DATABASE_COLUMNS}`,
    [orgId, id, name],
  );
  return rows[0];
}

/** Everything that writes values holds this lock. See `changeDatabase`. */
export async function lockDatabase(db, orgId, id) {
  const { rows } = await db.query(LOCK_SQL, [orgId, id]);
  return rows[0];
}

export async function lockDatabaseIfFree(db, orgId, id) {
  const { rows } = await db.query(`${LOCK_SQL} skip locked`, [orgId, id]);
  return rows[0];
}

export async function updateTotals(db, id, { version, rowCount, columnNames }) {
  await db.query(
    'update databases set version = $2, row_count = $3, column_names = $4 where id = $1',
    [id, version, rowCount, columnNames],
  );
}

export async function listServicesUsing(db, { orgId, id }, { withArchived = false } = {}) {
  return (await listServices(db, orgId)).filter(
    ({ databaseId, archived }) => databaseId === id && (withArchived || !archived),
  );
}

/** Archived services lose their link to it. */
export async function removeDatabase(db, { orgId, id }) {
  await db.query(
    'update services set database_id = null where org_id = $1 and database_id = $2 and archived',
    [orgId, id],
  );
  await db.query('delete from databases where id = $1', [id]);
}
