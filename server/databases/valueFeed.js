import { z } from 'zod';
import { DATA_COPY_SQL, readCursor, writeCursor } from '../db/cursors.js';

/** `after` is the last version sent. Deletions up to `startedAt` concern rows that were never sent. */
const positionSchema = z.object({ copy: z.string(), after: z.int(), startedAt: z.int() });

/** One page of a database's values: all of them at first, and later what has changed. */
export async function readValueFeed(db, databaseId, { cursor, limit }) {
  const given = readCursor(cursor, positionSchema);
  const { copy, version, rowCount } = await findHead(db, databaseId);
  const fromStart = given?.copy !== copy;
  const position = fromStart ? { copy, after: 0, startedAt: version } : given;

  const rows = position.after < version ? await listAfter(db, databaseId, position, limit) : [];
  const lastSent = rows.at(-1)?.version ?? position.after;
  const more = rows.length === limit && lastSent < version;
  return {
    values: rows.map(({ version: _, ...row }) => row),
    cursor: writeCursor({ ...position, after: more ? lastSent : Math.max(lastSent, version) }),
    more,
    fromStart,
    rowCount,
  };
}

async function findHead(db, databaseId) {
  const { rows } = await db.query({
    name: 'value-feed-head',
    text: `select ${DATA_COPY_SQL} || id as copy, version, row_count as "rowCount"
           from databases where id = $1`,
    values: [databaseId],
  });
  return rows[0];
}

async function listAfter(db, databaseId, { after, startedAt }, limit) {
  const { rows } = await db.query(
    `select value, response, status, columns, deleted, version from database_values
     where database_id = $1 and version > 0 and version > $2 and (not deleted or version > $3)
     order by version limit $4`,
    [databaseId, after, startedAt, limit],
  );
  return rows;
}
