import { USER_COLUMNS } from '../users/queries.js';

const ORGANISATION = `json_build_object('id', o.id, 'plan', o.plan, 'timeZone', o.time_zone)`;

export async function insertToken(db, userId, tokenHash) {
  await db.query('insert into tokens (hash, user_id) values ($1, $2)', [tokenHash, userId]);
}

export async function deleteToken(db, tokenHash) {
  await db.query('delete from tokens where hash = $1', [tokenHash]);
}

export async function deleteTokensOfUser(db, userId, keptHash = null) {
  await db.query('delete from tokens where user_id = $1 and hash is distinct from $2', [
    userId,
    keptHash,
  ]);
}

export async function findCallerByToken(db, tokenHash) {
  const { rows } = await db.query({
    name: 'caller-by-token',
    text: `select ${USER_COLUMNS}, ${ORGANISATION} as organisation
           from tokens t
           join users u on u.id = t.user_id and u.status = 'active'
           join organisations o on o.id = u.org_id
           where t.hash = $1`,
    values: [tokenHash],
  });
  if (rows.length === 0) return undefined;
  const { organisation, ...user } = rows[0];
  return { user, organisation };
}

export async function findOrganisationByApiKey(db, keyHash) {
  const { rows } = await db.query({
    name: 'organisation-by-api-key',
    text: `select ${ORGANISATION} as organisation from organisations o where o.api_key_hash = $1`,
    values: [keyHash],
  });
  return rows[0]?.organisation;
}
