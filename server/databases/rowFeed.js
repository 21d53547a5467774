import { hash } from 'node:crypto';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { openFeed } from '../db/feedCursors.js';
import { onlyCells } from './rowQueries.js';

/** `after` is the last version sent. Deletions up to `startedAt` concern rows that were never sent. */
const positionSchema = z.object({ after: z.int(), startedAt: z.int() });

/**
 * One page of a database's values: all of them at first, and later what has changed. With
 * `onlyColumns`, the rows hold no others. The feed starts over when those differ from the cursor's,
 * which is how a phone gains and loses a column.
 */
export async function readRowFeed(db, databaseId, { cursor, limit, onlyColumns }) {
  const { id, version, rowCount } = await findHead(db, databaseId);
  const feedId = onlyColumns ? id + hash('sha1', JSON.stringify(onlyColumns), 'base64') : id;
  const feed = await openFeed(db, feedId, cursor, positionSchema);
  const fromStart = !feed.position;
  const position = feed.position ?? { after: 0, startedAt: version };

  const hasChanges = position.after < version;
  const rows = hasChanges ? await listAfter(db, databaseId, position, { limit, onlyColumns }) : [];
  const lastSent = rows.at(-1)?.version ?? position.after;
  const more = rows.length === limit && lastSent < version;
  return {
    values: rows.map(({ version: _, ...row }) => row),
    cursor: feed.cursorAt({ ...position, after: more ? lastSent : Math.max(lastSent, version) }),
    more,
    fromStart,
    rowCount,
  };
}

/** An erased row leaves nothing behind to send, so an erasure starts the feed over too. */
async function findHead(db, databaseId) {
  const { rows } = await db.query({
    name: 'value-feed-head',
    text: `select concat(id, last_erasure_id) as id, version, row_count as "rowCount"
           from databases where id = $1`,
    values: [databaseId],
  });
  return rows[0];
}

async function listAfter(db, databaseId, { after, startedAt }, { limit, onlyColumns }) {
  const { rows } = await db.query(sql`
    select value, response, status, reason, deleted, version,
           ${onlyColumns ? onlyCells(onlyColumns) : sql`columns`} as columns
    from database_values
    where database_id = ${databaseId} and version > 0 and version > ${after}
      and (not deleted or version > ${startedAt})
    order by version limit ${limit}`);
  return rows;
}
