import sql from 'sql-template-tag';
import { z } from 'zod';

/*
 * Transactions commit out of order, so a cursor that counted rows or told the time would skip some.
 * Ours hold a PostgreSQL snapshot instead: "oldest open:first not begun:those open", as numbers of
 * transactions. Each row's `changed_in` is the transaction that last wrote it.
 */

export const BEFORE_EVERYTHING = '1:1:';

export const transactionSchema = z.string().regex(/^\d{1,18}$/);

export const snapshotSchema = z.string().regex(/^\d{1,18}:\d{1,18}:(\d{1,18}(,\d{1,18})*)?$/);

export function oldestOpenIn(snapshot) {
  return snapshot.split(':')[0];
}

/** A condition for the rows that were written after this snapshot was taken. */
export function changedSince(snapshot) {
  const [oldestOpen, firstNotBegun, open] = snapshot.split(':');
  // The two outer bounds leave nothing out. They show PostgreSQL how little of an index it has to read.
  return sql`changed_in >= ${oldestOpen}
    and (changed_in between ${firstNotBegun} and pg_snapshot_xmax(pg_current_snapshot())
         or changed_in = any(${`{${open}}`}))`;
}
