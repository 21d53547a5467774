import { findUseCase } from '@scanstead/core/useCases/index.js';
import { isStillAccepted } from '@scanstead/core/verdict/results.js';
import sql, { raw } from 'sql-template-tag';
import { indexKey } from '../db/columns.js';
import { inTransaction } from '../db/pool.js';
import { queuePostbacks } from '../postbacks/queueQueries.js';
import { locksFor } from './afterChanges.js';
import { SCAN_COLUMNS } from './columns.js';
import { takeLocks } from './queries.js';
import { updateScans } from './writeQueries.js';

/** Puts right the scans that were decided without this missed one, as after a forgotten clock-in. */
export async function mendLaterScans(pool, service, missedScan) {
  const mendAfter = findUseCase(service)?.mendAfter;
  if (!mendAfter || !isStillAccepted(missedScan)) return;

  await inTransaction(pool, async (db) => {
    await takeLocks(db, locksFor(missedScan));
    const mended = mendAfter(service, missedScan, await listLaterScans(db, missedScan));
    await updateScans(db, mended);
    await queuePostbacks(
      db,
      mended.map(({ id }) => ({ service, scanId: id, event: 'scan.updated' })),
    );
  });
}

async function listLaterScans(db, { serviceId, code, scannedAt }) {
  const { rows } = await db.query(sql`
    select ${raw(SCAN_COLUMNS)} from scans s
    where service_id::text || code_key = ${serviceId + indexKey(code)} and counts_as_use
      and scanned_at > ${scannedAt}
    order by scanned_at, received_at`);
  return rows;
}
