import { valueSchema } from '@scanstead/core/schemas/common.js';
import { readCursor } from '../db/cursors.js';
import { containing, pageOf } from '../db/pages.js';

const MATCHING = `from database_values
  where database_id = $1 and not deleted and ($2::text is null or status = $2)
    and ($3::text is null or value ilike $3 or response ilike $3 or (columns <> '{}' and
         exists (select from jsonb_each_text(columns) as cell where cell.value ilike $3)))`;

/** One page of the rows that match, in the order of their values, and how many match in all. */
export async function searchValues(db, database, { q, status, cursor, limit }) {
  const filters = [database.id, status, q && containing(q)];
  const { rows } = await db.query(
    `select key, value, response, status, columns ${MATCHING} and key > $4 order by key limit $5`,
    [...filters, readCursor(cursor, valueSchema) ?? '', limit + 1],
  );
  const { items, ...page } = pageOf(rows, limit, ({ key }) => key);
  const values = items.map(({ key, ...row }) => row);

  if (!q && !status) return { values, total: database.rowCount, ...page };
  if (!cursor && !page.more) return { values, total: values.length, ...page };
  const counted = await db.query(`select count(*) ${MATCHING}`, filters);
  return { values, total: counted.rows[0].count, ...page };
}
