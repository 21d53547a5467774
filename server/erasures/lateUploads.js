import { hash } from 'node:crypto';
import sql from 'sql-template-tag';

/** The code itself may be an e-mail address, so only this is kept. */
function hashOfCode({ serviceId, code }) {
  return hash('sha256', serviceId + code, 'buffer');
}

/** Remembers each `{ serviceId, code }`, for the scans that phones have not sent yet. */
export async function rememberErasedCodes(db, codes, { at, userId }) {
  await db.query(sql`
    insert into erased_codes (service_id, code_hash, erased_at, erased_by)
    select distinct service_id, code_hash, ${at}::timestamptz, ${userId}::uuid
    from unnest(${codes.map(({ serviceId }) => serviceId)}::uuid[], ${codes.map(hashOfCode)}::bytea[])
      as given(service_id, code_hash)
    on conflict (service_id, code_hash)
      do update set erased_at = excluded.erased_at, erased_by = excluded.erased_by`);
}

/** By scan id, the erasure `{ at, by }` of each scan that a phone decided before its code was erased. */
export async function findErasuresOf(db, uploads) {
  const shown = uploads.filter((upload) => upload.shown);
  if (shown.length === 0) return new Map();
  const erasures = await loadLaterErasures(db, shown);
  if (erasures.size === 0) return new Map();

  const byScanId = new Map();
  for (const scan of shown) {
    const erasure = erasures.get(hashOfCode(scan).toString('hex'));
    if (erasure && scan.scannedAt <= erasure.at) byScanId.set(scan.id, erasure);
  }
  return byScanId;
}

/** By the code's hash, what has been erased in these scans' services since the first was made. */
async function loadLaterErasures(db, scans) {
  const serviceIds = [...new Set(scans.map(({ serviceId }) => serviceId))];
  const [earliest] = scans.map(({ scannedAt }) => scannedAt).sort();
  const { rows } = await db.query(sql`
    select encode(code_hash, 'hex') as "codeHash", erased_at as at, coalesce(username, 'API') as by
    from erased_codes left join users on users.id = erased_by
    where service_id = any(${serviceIds}) and erased_at >= ${earliest}`);
  return new Map(rows.map(({ codeHash, ...erasure }) => [codeHash, erasure]));
}

/** Those of the scans or runs that may still be given a picture. The caller holds the pictures' lock. */
export async function withoutErased(db, orgId, owners) {
  const ids = owners.map(({ id }) => id);
  const { rows } = await db.query(sql`
    select id from scans where org_id = ${orgId} and id = any(${ids}) and erased
    union all select id from runs where org_id = ${orgId} and id = any(${ids}) and erased`);
  return owners.filter((owner) => !rows.some(({ id }) => id === owner.id));
}
