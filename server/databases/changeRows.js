import sql from 'sql-template-tag';

/** Each of these changes many rows in one statement. The caller holds the database's lock. */

export const ALL_ROWS = sql`true`;

export function rowsWithKeys(keys) {
  return sql`key = any(${keys})`;
}

export function rowsWithOtherKeys(keys) {
  return sql`key not in (select json_array_elements_text(${JSON.stringify(keys)}))`;
}

/** A deleted row stays, emptied, so that phones learn of the deletion. */
export async function markRowsDeleted(db, databaseId, which) {
  const emptied = sql`deleted = true, response = '', reason = '', columns = '{}'`;
  const count = await changeRows(db, databaseId, which, emptied);
  await db.query(
    sql`update databases set row_count = row_count - ${count} where id = ${databaseId}`,
  );
  return count;
}

/** A row that is invalid already keeps its own reason. */
export function markRowsInvalid(db, databaseId, which, reason) {
  const change = sql`status = 'invalid', reason = ${reason}`;
  return changeRows(db, databaseId, sql`${which} and status = 'valid'`, change);
}

export async function renameCells(db, databaseId, name, newName) {
  const moved = sql`columns = (columns - ${name}::text)
    || jsonb_build_object(${newName}::text, columns -> ${name}::text)`;
  await changeRows(db, databaseId, sql`columns ? ${name}`, moved);
  await db.query(sql`
    update databases set column_names = array_replace(column_names, ${name}, ${newName})
    where id = ${databaseId}`);
}

export async function removeCells(db, databaseId, name) {
  await changeRows(db, databaseId, sql`columns ? ${name}`, sql`columns = columns - ${name}::text`);
  await db.query(sql`
    update databases set column_names = array_remove(column_names, ${name})
    where id = ${databaseId}`);
}

/**
 * Gives each changed row a new version, so that phones download it, and resolves to their number.
 * The join is by `ctid`, the row's address, which is quick however old PostgreSQL's statistics are.
 */
async function changeRows(db, databaseId, which, change) {
  const { rowCount } = await db.query(sql`
    with chosen as materialized (
      select ctid as address, row_number() over () as place from database_values
      where database_id = ${databaseId} and not deleted and ${which}
    )
    update database_values
    set ${change}, version = place + (select version from databases where id = ${databaseId})
    from chosen where ctid = address`);
  await db.query(
    sql`update databases set version = version + ${rowCount} where id = ${databaseId}`,
  );
  return rowCount;
}
