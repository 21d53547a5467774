import sql from 'sql-template-tag';
import { z } from 'zod';
import { readCursor, writeCursor } from './cursors.js';
import { prepared } from './pool.js';
import { transactionSchema } from './snapshots.js';

/** Where a cursor was made: in which copy of the data, and how far that copy had got. */
const originSchema = z.object({
  copy: z.string(),
  start: z.string().optional(),
  lastWrite: transactionSchema.optional(),
});

/**
 * A restored dump or a promoted standby is another `copy`. A restored copy of PostgreSQL's files is
 * the same one, but lacks the last write that the cursor has seen.
 */
async function findHead(db, feedId, { start, lastWrite } = {}) {
  const statement = sql`
    select left(md5(concat_ws(':', (select system_identifier from pg_control_system()),
                                   (select timeline_id from pg_control_checkpoint()),
                                   'scans'::regclass::oid)), 12) || ${feedId} as copy,
           id as start, last_write as "lastWrite", pg_current_snapshot()::text as snapshot,
           case when ${start}::text is null then true
                when ${start} = id then ${lastWrite} < pg_snapshot_xmax(pg_current_snapshot())
                else exists (select from postgres_starts
                             where id = ${start} and last_write >= ${lastWrite})
           end as "hasSeenWrites"
    from present_start`;
  const { rows } = await db.query(prepared('feed-head', statement));
  return rows[0];
}

/**
 * Reads the cursor of a feed of changes. A restored backup hands out again the versions and transaction
 * numbers that cursors have passed, so after one the feed starts over, as it does for another feed's cursor.
 *
 * @returns `position`, as given to `cursorAt` last time, or undefined to start over; `cursorAt(position)`;
 *   the present `snapshot`; and whether PostgreSQL has `restarted` since the cursor was made
 */
export async function openFeed(db, feedId, cursor, positionSchema) {
  const given = readCursor(cursor, originSchema);
  const position = readCursor(cursor, positionSchema);
  const { snapshot, hasSeenWrites, ...origin } = await findHead(db, feedId, given);

  return {
    position: given?.copy === origin.copy && hasSeenWrites ? position : undefined,
    cursorAt: (next) => writeCursor({ ...origin, ...next }),
    snapshot,
    restarted: given?.start !== origin.start,
  };
}
