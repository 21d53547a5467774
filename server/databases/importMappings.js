import sql from 'sql-template-tag';

/** A database may be fed by several systems, each with headings of its own. */
const MOST_REMEMBERED = 5;

/** The mappings of a database's last imports, the latest first, each with its file's `headings`. */
export async function listMappings(db, databaseId) {
  const { rows } = await db.query(
    sql`select import_mappings as mappings from databases where id = ${databaseId}`,
  );
  return rows[0]?.mappings ?? [];
}

/** Takes the place of an earlier mapping that had the code under the same heading. */
export async function rememberMapping(db, databaseId, mapping) {
  const others = (await listMappings(db, databaseId)).filter(
    ({ valueColumn }) => valueColumn !== mapping.valueColumn,
  );
  await saveMappings(db, databaseId, [mapping, ...others].slice(0, MOST_REMEMBERED));
}

/** Replaces each remembered mapping's `columns` with `change(columns)`. */
export async function changeMappedColumns(db, databaseId, change) {
  const mappings = await listMappings(db, databaseId);
  const changed = mappings.map((mapping) => ({ ...mapping, columns: change(mapping.columns) }));
  await saveMappings(db, databaseId, changed);
}

function saveMappings(db, databaseId, mappings) {
  return db.query(
    sql`update databases set import_mappings = ${JSON.stringify(mappings)} where id = ${databaseId}`,
  );
}
