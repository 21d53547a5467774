import sql, { raw } from 'sql-template-tag';
import { z } from 'zod';
import { FIRST_ID } from '../db/cursors.js';
import { openFeed } from '../db/feedCursors.js';
import {
  BEFORE_EVERYTHING,
  oldestOpenIn,
  snapshotSchema,
  transactionSchema,
} from '../db/snapshots.js';

/** A pass sends, page by page, every scan that shows in the snapshot `upTo` but did not in `seen`. */
const positionSchema = z.object({
  seen: snapshotSchema,
  pass: z.object({ upTo: snapshotSchema, changedIn: transactionSchema, id: z.guid() }).optional(),
});

/**
 * One page of these services' scans that were stored or changed since the cursor. A feed of several
 * services needs an `id` that stays the same when one is added. The first pass leaves out the scans
 * that were made before `startsAt`.
 */
export function readScanFeed(db, feed, query) {
  const { serviceIds, columns, id = serviceIds[0], startsAt = '-infinity' } = feed;
  return readScanPage(db, id, query, ({ isInPass, isFirstPass, limit }) => {
    const earliest = isFirstPass ? startsAt : '-infinity';
    return sql`
      select changed.* from unnest(${serviceIds}::uuid[]) as service(id), lateral (
        select ${raw(columns)}, s.changed_in as "changedIn" from scans s
        where s.service_id = service.id and s.scanned_at >= ${earliest} and ${isInPass}
        order by s.changed_in, s.id limit ${limit}
      ) as changed
      order by "changedIn", changed.id limit ${limit}`;
  });
}

/** One page of any feed of scans. `statementFor` selects them from `scans s`, by `changedIn` and id. */
export async function readScanPage(db, feedId, { cursor, limit }, statementFor) {
  const { position, cursorAt, snapshot } = await openFeed(db, feedId, cursor, positionSchema);
  const seen = position?.seen ?? BEFORE_EVERYTHING;
  const pass = position?.pass ?? { upTo: snapshot, changedIn: oldestOpenIn(seen), id: FIRST_ID };

  const isInPass = sql`(s.changed_in, s.id) > (${pass.changedIn}::xid8, ${pass.id}::uuid)
    and not pg_visible_in_snapshot(s.changed_in, ${seen})
    and pg_visible_in_snapshot(s.changed_in, ${pass.upTo})`;
  const isFirstPass = seen === BEFORE_EVERYTHING;
  const { rows } = await db.query(statementFor({ isInPass, isFirstPass, limit: limit + 1 }));

  const more = rows.length > limit;
  const page = rows.slice(0, limit);
  const last = page.at(-1);
  const next = more
    ? { seen, pass: { upTo: pass.upTo, changedIn: last.changedIn, id: last.id } }
    : { seen: pass.upTo };
  const scans = page.map(({ changedIn, ...scan }) => scan);
  return { scans, cursor: cursorAt(next), more, fromStart: !position };
}
