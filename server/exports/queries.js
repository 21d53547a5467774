import { setImmediate as letQueryGoOut } from 'node:timers/promises';
import { FIRST_ID } from '../db/cursors.js';

const PAGE_SIZE = 400;

/** The GS1 identifiers and the questions that occur among the scans in a scope. */
export async function listFieldsInUse(db, { serviceIds, from, to }) {
  const { rows } = await db.query(
    `select distinct service_id as "serviceId", field.*
     from scans, lateral (
       select 'gs1' as kind, jsonb_object_keys(gs1) as id
       union all select 'question', jsonb_array_elements(answers) ->> 'questionId'
     ) as field
     where service_id = any($1) and scanned_at >= $2 and scanned_at < $3
       and (gs1 is not null or answers <> '[]')`,
    [serviceIds, from, to],
  );
  return rows;
}

/**
 * A service's scans in pages, oldest first. Each row holds the texts of `expressions`, first
 * the id and the time in milliseconds. Every page is a query of its own, so a stalled download holds
 * no connection and no transaction.
 */
export async function* readPages(db, expressions, { serviceId, from, to }) {
  // As one JSON value a page is quicker to read than as rows, and leaves the heap smaller.
  const text = `select array_to_json(array(
    select array[${expressions}]::text[] from scans
    where service_id = $1 and scanned_at < $2 and (scanned_at, id) >= ($3, $4)
    order by scanned_at, id limit ${PAGE_SIZE + 1})) as page`;
  const readFrom = (time, id) => db.query(text, [serviceId, to, time, id]);

  let reading = readFrom(from, FIRST_ID);
  while (reading) {
    const rows = (await reading).rows[0].page;
    const [nextId, nextTime] = rows[PAGE_SIZE] ?? [];
    // PostgreSQL reads the next page while this one is written. A failure surfaces at its turn.
    reading = nextId && readFrom(new Date(Number(nextTime)), nextId);
    reading?.catch(() => {});
    await letQueryGoOut();
    // Moved, not copied: a query's result can outlive its page by a long time.
    yield rows.splice(0, PAGE_SIZE);
  }
}
