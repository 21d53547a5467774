/*
 * Triggers add a receipt whenever the server acknowledges a scan, a run or one of their pictures. A
 * cursor shows the server whether a restore has lost anything written before it. Receipts stand for
 * what was sent after the last cursor, and are dropped once a newer one is saved. After a restart or a
 * restore they are "in doubt", until the server has said whether it still has that work.
 */

export async function findLastReceipt(db) {
  const { last } = await db.getFirstAsync('select coalesce(max(seq), 0) as last from receipts');
  return last;
}

export async function dropReceiptsUpTo(db, seq) {
  await db.runAsync('delete from receipts where seq <= ? and not in_doubt', [seq]);
}

export async function doubtReceipts(db) {
  await db.runAsync('update receipts set in_doubt = 1');
}

export async function doubtAllSentWork(db) {
  await db.runAsync(
    `insert into receipts (id, org_id, in_doubt)
     select id, org_id, 1 from scans where synced_at is not null
     union all select id, org_id, 1 from runs where synced_at is not null`,
  );
}

/** The oldest `{ seq, id }` of this organisation's scans and runs that the server may have lost. */
export function listDoubts(db, orgId, limit) {
  return db.getAllAsync(
    'select seq, id from receipts where in_doubt and org_id = ? order by seq limit ?',
    [orgId, limit],
  );
}

/** The server has answered for these. They stay as receipts, until a cursor covers them. */
export async function clearDoubtsUpTo(db, orgId, seq) {
  await db.runAsync('update receipts set in_doubt = 0 where in_doubt and org_id = ? and seq <= ?', [
    orgId,
    seq,
  ]);
}
