import { idSchema, instantSchema } from '@scanstead/core/schemas/common.js';
import sql, { empty, raw } from 'sql-template-tag';
import { z } from 'zod';
import { readCursor, writeCursor } from '../db/cursors.js';
import { pageOf } from '../db/pages.js';
import { SCAN_COLUMNS } from './columns.js';
import { hasCode, holdsText, passesFilters } from './scanFilters.js';

/** The scan that a page starts after, and whether it was among a search's exact matches. */
const positionSchema = z.union([
  z.object({ scannedAt: instantSchema, id: idSchema, isExact: z.boolean().default(false) }),
  z.strictObject({ isExact: z.literal(false) }),
]);
const START_OF_EXACT = { isExact: true };
const START_OF_OTHERS = { isExact: false };

/**
 * One page of the scans in a scope, newest first. A search gives its exact matches first, on pages
 * of their own: an index finds those at once, and the others take reading every scan.
 */
export async function listScans(db, scope, { cursor, limit, ...filters }) {
  const after = readCursor(cursor, positionSchema) ?? START_OF_EXACT;
  const count = limit + 1;

  const exact =
    filters.q && after.isExact ? await listExact(db, scope, filters, { after, count }) : [];
  if (exact.length > limit) return pageOfScans(exact, limit, { isExact: true });
  if (exact.length > 0) return { scans: exact, cursor: writeCursor(START_OF_OTHERS), more: true };

  const others = await listOthers(db, scope, filters, {
    after: after.isExact ? START_OF_OTHERS : after,
    count,
  });
  return pageOfScans(others, limit, { isExact: false });
}

function pageOfScans(scans, limit, { isExact }) {
  const { items, ...page } = pageOf(scans, limit, ({ scannedAt, id }) => ({
    scannedAt,
    id,
    isExact,
  }));
  return { scans: items, ...page };
}

async function listExact(db, scope, filters, { after, count }) {
  const { rows } = await db.query(sql`
    select ${raw(SCAN_COLUMNS)} from scans s
    where ${hasCode(scope)} and ${passesFilters(scope, filters)}
      ${andOlderThan(after)}
    order by s.scanned_at desc, s.id desc limit ${count}`);
  return rows;
}

/** Each service's index gives its share in order. */
async function listOthers(db, scope, filters, { after, count }) {
  const { q } = filters;
  const andFound = q ? sql`and ${holdsText(q)} and not ${hasCode(scope)}` : empty;
  const { rows } = await db.query(sql`
    select ${raw(SCAN_COLUMNS)} from unnest(${scope.serviceIds}::uuid[]) as service(id), lateral (
      select * from scans
      where service_id = service.id and ${passesFilters(scope, filters)}
        ${andFound} ${andOlderThan(after)}
      order by scanned_at desc, id desc limit ${count}
    ) as s
    order by s.scanned_at desc, s.id desc limit ${count}`);
  return rows;
}

function andOlderThan(position) {
  if (!position.id) return empty;
  return sql`and (scanned_at, id) < (${position.scannedAt}::timestamptz, ${position.id}::uuid)`;
}
