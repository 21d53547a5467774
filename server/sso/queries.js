import sql, { raw } from 'sql-template-tag';
import { selectList } from '../db/columns.js';

const COLUMNS = selectList('c', [
  'orgId',
  'domain',
  'txtRecord',
  'proved',
  'metadataUrl',
  'metadataXml',
  'provider',
  'readAt',
]);

export async function findConnection(db, orgId) {
  const { rows } = await db.query(sql`
    select ${raw(COLUMNS)} from sso_connections c where org_id = ${orgId}`);
  return rows[0];
}

export async function findProvedConnection(db, domain) {
  const { rows } = await db.query(sql`
    select ${raw(COLUMNS)} from sso_connections c where domain = ${domain} and proved`);
  return rows[0];
}

/** An organisation keeps its first TXT record. Another domain must be proved anew. */
export async function upsertConnection(db, connection, now) {
  const { orgId, domain, txtRecord, metadataUrl, metadataXml, provider } = connection;
  await db.query(sql`
    insert into sso_connections as c
      (org_id, domain, txt_record, metadata_url, metadata_xml, provider, read_at)
    values (${orgId}, ${domain}, ${txtRecord}, ${metadataUrl}, ${metadataXml}, ${provider}, ${now})
    on conflict (org_id) do update
    set domain = excluded.domain, proved = c.proved and c.domain = excluded.domain,
        metadata_url = excluded.metadata_url, metadata_xml = excluded.metadata_xml,
        provider = excluded.provider, read_at = excluded.read_at`);
}

export async function updateProvider(db, { orgId, metadataUrl }, provider, now) {
  await db.query(sql`
    update sso_connections set provider = ${provider}, read_at = ${now}
    where org_id = ${orgId} and metadata_url = ${metadataUrl}`);
}

/** Takes the domain from an organisation whose record is no longer among its `txtRecords`. */
export async function markProved(db, { orgId, domain }, txtRecords) {
  await db.query(sql`
    update sso_connections set proved = false
    where domain = ${domain} and txt_record <> all(${txtRecords})`);
  await db.query(sql`
    update sso_connections set proved = true where org_id = ${orgId} and domain = ${domain}`);
}

export async function deleteConnection(db, orgId) {
  await db.query(sql`delete from sso_connections where org_id = ${orgId}`);
}
