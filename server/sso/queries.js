import { selectList } from '../db/columns.js';

const COLUMNS = selectList('c', [
  'orgId',
  'domain',
  'txtRecord',
  'proved',
  'metadataUrl',
  'provider',
  'readAt',
]);

export async function findConnection(db, orgId) {
  const { rows } = await db.query(`select ${COLUMNS} from sso_connections c where org_id = $1`, [
    orgId,
  ]);
  return rows[0];
}

export async function findProvedConnection(db, domain) {
  const { rows } = await db.query(
    `select ${COLUMNS} from sso_connections c where domain = $1 and proved`,
    [domain],
  );
  return rows[0];
}

/** An organisation keeps its first TXT record. Another domain must be proved anew. */
export async function upsertConnection(
  db,
  { orgId, domain, txtRecord, metadataUrl, provider },
  now,
) {
  await db.query(
    `insert into sso_connections as c (org_id, domain, txt_record, metadata_url, provider, read_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (org_id) do update
     set domain = $2, proved = c.proved and c.domain = $2, metadata_url = $4, provider = $5, read_at = $6`,
    [orgId, domain, txtRecord, metadataUrl, provider, now],
  );
}

export async function updateProvider(db, { orgId, metadataUrl }, provider, now) {
  await db.query(
    'update sso_connections set provider = $3, read_at = $4 where org_id = $1 and metadata_url = $2',
    [orgId, metadataUrl, provider, now],
  );
}

/** Takes the domain from an organisation whose record is no longer among its `txtRecords`. */
export async function markProved(db, { orgId, domain }, txtRecords) {
  await db.query(
    'update sso_connections set proved = false where domain = $1 and txt_record <> all($2)',
    [domain, txtRecords],
  );
  await db.query('update sso_connections set proved = true where org_id = $1 and domain = $2', [
    orgId,
    domain,
  ]);
}

export async function deleteConnection(db, orgId) {
  await db.query('delete from sso_connections where org_id = $1', [orgId]);
}
