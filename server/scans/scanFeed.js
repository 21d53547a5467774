import { z } from 'zod';
import { DATA_COPY_SQL, FIRST_ID, readCursor, writeCursor } from '../db/cursors.js';

const BEFORE_EVERYTHING = '1:1:';

const snapshotSchema = z.string().regex(/^\d{1,18}:\d{1,18}:[\d,]*$/);
const positionSchema = z.object({
  copy: z.string(),
  seen: snapshotSchema,
  pass: z
    .object({ upTo: snapshotSchema, changedIn: z.string().regex(/^\d{1,18}$/), id: z.guid() })
    .optional(),
});

/**
 * One page of the scans that were stored or changed since the cursor.
 *
 * Transactions commit out of order, so a cursor that counted rows or told the time would skip some.
 * This one holds a PostgreSQL snapshot, `seen`. A pass sends every row whose transaction is visible
 * in a newer snapshot, `upTo`, but was not in `seen`.
 *
 * A feed of several services needs an `id` that stays the same when a service is added.
 */
export async function readScanFeed(db, feed, { cursor, limit }) {
  const { serviceIds, columns, id = serviceIds[0] } = feed;
  const given = readCursor(cursor, positionSchema);
  const { copy, snapshot } = await findHead(db, id);
  const fromStart = given?.copy !== copy;
  const position = fromStart ? { seen: BEFORE_EVERYTHING } : given;
  const { seen } = position;
  const pass = position.pass ?? { upTo: snapshot, changedIn: oldestOpenIn(seen), id: FIRST_ID };

  const rows = await listChanged(db, { serviceIds, columns, seen, pass, limit: limit + 1 });
  const more = rows.length > limit;
  const page = rows.slice(0, limit);
  const last = page.at(-1);
  const next = more
    ? { copy, seen, pass: { upTo: pass.upTo, changedIn: last.changedIn, id: last.id } }
    : { copy, seen: pass.upTo };
  const scans = page.map(({ changedIn, ...scan }) => scan);
  return { scans, cursor: writeCursor(next), more, fromStart };
}

function oldestOpenIn(snapshot) {
  return snapshot.split(':')[0];
}

async function findHead(db, feedId) {
  const { rows } = await db.query({
    name: 'scan-feed-head',
    text: `select ${DATA_COPY_SQL} || $1 as copy, pg_current_snapshot()::text as snapshot`,
    values: [feedId],
  });
  return rows[0];
}

async function listChanged(db, { serviceIds, columns, seen, pass, limit }) {
  const { rows } = await db.query(
    `select changed.* from unnest($1::uuid[]) as service(id), lateral (
       select ${columns}, s.changed_in as "changedIn" from scans s
       where s.service_id = service.id and (s.changed_in, s.id) > ($2::xid8, $3::uuid)
         and not pg_visible_in_snapshot(s.changed_in, $4) and pg_visible_in_snapshot(s.changed_in, $5)
       order by s.changed_in, s.id limit $6
     ) as changed
     order by "changedIn", changed.id limit $6`,
    [serviceIds, pass.changedIn, pass.id, seen, pass.upTo, limit],
  );
  return rows;
}
