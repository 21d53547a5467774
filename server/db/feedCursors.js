import { z } from 'zod';
import { readCursor, writeCursor } from './cursors.js';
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
const HEAD_SQL = `
  select left(md5(concat_ws(':', (select system_identifier from pg_control_system()),
                                 (select timeline_id from pg_control_checkpoint()),
                                 'scans'::regclass::oid)), 12) || $1 as copy,
         id as start, last_write as "lastWrite", pg_current_snapshot()::text as snapshot,
         case when $2::text is null then true
              when $2 = id then $3 < pg_snapshot_xmax(pg_current_snapshot())
              else exists (select from postgres_starts where id = $2 and last_write >= $3)
         end as "hasSeenWrites"
  from present_start`;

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
  const { rows } = await db.query({
    name: 'feed-head',
    text: HEAD_SQL,
    values: [feedId, given?.start, given?.lastWrite],
  });
  const { snapshot, hasSeenWrites, ...origin } = rows[0];

  return {
    position: given?.copy === origin.copy && hasSeenWrites ? position : undefined,
    cursorAt: (next) => writeCursor({ ...origin, ...next }),
    snapshot,
    restarted: given?.start !== origin.start,
  };
}
