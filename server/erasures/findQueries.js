import sql from 'sql-template-tag';
import { indexKey } from '../db/columns.js';

/* What tells that two leads are one. A list may say "none" for many people's address, hence the @. */
const ROW_CONTACTS = sql`array[substring(lower(columns ->> 'email') from '.+@.+')]`;
const SCAN_CONTACTS = sql`array[
  substring(details ->> 'email' from '.+@.+'),
  lower(details ->> 'name') || ' ' || nullif(regexp_replace(details ->> 'phone', '[^0-9]', '', 'g'), '')]`;

/** Deleted rows are among them, since those still hold their value. */
export async function findRowsOfPerson(db, { databaseId }, { codes, contacts }) {
  if (!databaseId) return [];
  const { rows } = await db.query(sql`
    select key, value, response, columns ->> 'sameAs' as "sameAs", ${ROW_CONTACTS} as contacts
    from database_values
    where database_id = ${databaseId}
      and (key = any(${codes.map(indexKey)})
        or columns ->> 'sameAs' = any(${codes})
        or ${ROW_CONTACTS} && ${contacts})
    order by key`);
  return rows;
}

export async function findScansOfPerson(db, { services }, { value, codes, contacts }) {
  const { rows } = await db.query(sql`
    select id, service_id as "serviceId", run_id as "runId", code, capture_type as "captureType",
           ${SCAN_CONTACTS} as contacts, ${SCAN_CONTACTS} && ${contacts} as "hasContact"
    from scans
    where service_id = any(${services.map(({ id }) => id)}) and not erased
      and (code_key = any(${codes.map(indexKey)})
        or value = ${value}
        or ${SCAN_CONTACTS} && ${contacts})`);
  return rows;
}

/** The scanned codes that have one of these inside them, in services that match on a part of a value. */
export async function listCodesAround(db, { services }, codes) {
  const ids = services.filter(({ matchOn }) => matchOn !== 'value').map(({ id }) => id);
  const { rows } = await db.query(sql`
    select distinct code from scans, unnest(${codes}::text[]) as part
    where service_id = any(${ids}) and code <> part and strpos(code, part) > 0`);
  return rows.map(({ code }) => code);
}

export async function countPictures(db, orgId, scans) {
  const { rows } = await db.query(sql`
    select count(*) from media
    where org_id = ${orgId} and owner_id = any(${scans.map(({ id }) => id)})`);
  return rows[0].count;
}
