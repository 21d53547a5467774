const PAGE_SIZE = 400;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

/** Cheaper to read than a formatted time, which would be parsed only to be written again. */
export const inMilliseconds = (column) => `round(date_part('epoch', ${column}) * 1000)`;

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
 * A service's scans in pages, oldest first. Each row is an array of `expressions`, which start with
 * the id and the time in milliseconds. Every page is a query of its own, so a stalled download holds
 * no connection and no transaction.
 */
export async function* readPages(db, expressions, { serviceId, from, to }) {
  const text = `select ${expressions} from scans
    where service_id = $1 and scanned_at < $2 and (scanned_at, id) >= ($3, $4)
    order by scanned_at, id limit ${PAGE_SIZE + 1}`;

  const readFrom = (time, id) =>
    db.query({ text, values: [serviceId, to, time, id], rowMode: 'array' });

  let reading = readFrom(from, FIRST_ID);
  while (reading) {
    const { rows } = await reading;
    const [nextId, nextTime] = rows[PAGE_SIZE] ?? [];
    // PostgreSQL reads the next page while this one is written. A failure surfaces at its turn.
    reading = nextId && readFrom(new Date(nextTime), nextId);
    reading?.catch(() => {});
    yield rows.slice(0, PAGE_SIZE);
  }
}
