import { selectList } from '../db/columns.js';

const DATABASE_COLUMNS = selectList('d', ['id', 'orgId', 'name', 'rowCount', 'columnNames']);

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

export async function renameDatabase(db, orgId, id, name) {
  const { rows } = await db.query(
    `update databases d set name = $3 where org_id = $1 and id = $2 returning ${DATABASE_COLUMNS}`,
    [orgId, id, name],
  );
  return rows[0];
}

/** Everything that writes values takes this lock first. */
export async function lockDatabase(db, orgId, id) {
  const { rows } = await db.query(
    `select ${DATABASE_COLUMNS}, version from databases d
     where org_id = $1 and id = $2 for no key update`,
    [orgId, id],
  );
  return rows[0];
}

export async function updateTotals(db, id, { version, rowCount, columnNames }) {
  await db.query(
    'update databases set version = $2, row_count = $3, column_names = $4 where id = $1',
    [id, version, rowCount, columnNames],
  );
}

export async function updateColumnNames(db, id, columnNames) {
  await db.query('update databases set column_names = $2 where id = $1', [id, columnNames]);
}

export async function listServicesUsing(db, { orgId, id }) {
  const { rows } = await db.query(
    `select name, use from services
     where org_id = $1 and database_id = $2 and not archived order by name`,
    [orgId, id],
  );
  return rows;
}

/** Archived services lose their link to it. */
export async function removeDatabase(db, { orgId, id }) {
  await db.query(
    'update services set database_id = null where org_id = $1 and database_id = $2 and archived',
    [orgId, id],
  );
  await db.query('delete from databases where id = $1', [id]);
}
