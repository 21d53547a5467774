import { MAX_VALUE_LENGTH } from '@scanstead/core/common/limits.js';
import { text } from '@scanstead/core/schemas/common.js';
import { codesOfSearch } from '@scanstead/core/verdict/codesOfSearch.js';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { indexKey } from '../db/columns.js';
import { readCursor } from '../db/cursors.js';
import { pageOf } from '../db/pages.js';
import { searchPattern } from '../db/searchPattern.js';
import { findCodesWithoutStalling } from '../scans/slowPatterns.js';
import { listServicesUsing } from './queries.js';
import { indexKeyOfValue } from './rowQueries.js';

const positionSchema = z.object({ isExact: z.boolean(), key: text(MAX_VALUE_LENGTH) });
const START = { isExact: true, key: '' };

/**
 * One page of the rows that match, and how many match in all. A row whose code is the searched text
 * comes first, and the others follow in the order of their codes.
 */
export async function searchRows(db, database, { q, status, from, cursor, skip = 0, limit }) {
  const exactKeys = q ? await keysOfSearch(db, database, q) : [];
  const ofDatabase = sql`from database_values
    where database_id = ${database.id} and not deleted ${status ? sql`and status = ${status}` : empty}
      ${from ? startingAt(indexKeyOfValue(from)) : empty}`;
  const exact = sql`${ofDatabase} and key = any(${exactKeys})`;
  const others = sql`${ofDatabase} and key <> all(${exactKeys}) ${q ? holding(q) : empty}`;

  const after = readCursor(cursor, positionSchema) ?? START;
  const { rows } = await db.query(sql`
    (select true as "isExact", key, value, response, status, reason, columns
     ${exact} and ${after.isExact} and key > ${after.key})
    union all
    (select false, key, value, response, status, reason, columns
     ${others} and key > ${after.isExact ? '' : after.key} order by key limit ${skip + limit + 1})
    order by "isExact" desc, key offset ${skip}`);
  const { items, ...page } = pageOf(rows, limit, ({ isExact, key }) => ({ isExact, key }));
  const values = items.map(({ isExact, key, ...row }) => row);

  if (!q && !status && !from) return { values, total: database.rowCount, ...page };
  if (!cursor && !page.more) return { values, total: values.length, ...page };
  const counted = await db.query(
    sql`select (select count(*) ${exact}) + (select count(*) ${others}) as total`,
  );
  return { values, total: counted.rows[0].total, ...page };
}

async function keysOfSearch(db, database, q) {
  const services = await listServicesUsing(db, database);
  return (await codesOfSearch(q, services, findCodesWithoutStalling)).map(indexKey);
}

/** Codes that differ only in their last number are compared by it, so that T10 is not before T9. */
function startingAt(firstKey) {
  const prefixOf = (code) => sql`rtrim(${code}, '0123456789')`;
  const numberOf = (code) => sql`('0' || substring(${code} from '[0-9]*$'))::numeric`;
  const key = sql`key`;
  return sql`and case when ${prefixOf(key)} = ${prefixOf(firstKey)}
    then ${numberOf(key)} >= ${numberOf(firstKey)} else key >= ${firstKey} end`;
}

function holding(part) {
  const pattern = searchPattern(part);
  return sql`and (value ~ ${pattern} or response ~ ${pattern} or reason ~ ${pattern}
    or (columns <> '{}' and
        exists (select from jsonb_each_text(columns) as cell where cell.value ~ ${pattern})))`;
}
