import sql, { raw } from 'sql-template-tag';
import { USER_COLUMNS } from '../users/queries.js';

const ORGANISATION = `json_build_object('id', o.id, 'plan', o.plan, 'timeZone', o.time_zone)`;

const IDLE_DAYS = { console: 7, elsewhere: 90 };

/** When the token `t` lapses, unless it is used before. */
export const LAPSES_AT = `t.used_at + interval '24 hours'
  * case when t.in_console then ${IDLE_DAYS.console} else ${IDLE_DAYS.elsewhere} end`;

/**
 * False if the user has been disabled or given another password since `login` was read. The lock makes
 * such a change either come first, or wait and then find this token to revoke.
 */
export async function insertToken(db, login, { hash, joinedWithCode }, now) {
  const { rowCount } = await db.query(sql`
    insert into tokens (hash, user_id, joined_with_code, created_at, used_at)
    select ${hash}, id, ${joinedWithCode}, ${now}, ${now} from users
    where id = ${login.user.id} and status = 'active' and password_hash = ${login.passwordHash}
    for share`);
  return rowCount === 1;
}

/** Skips a token that another request is writing, so that no scan waits for this. */
export async function markTokenUsed(db, id, inConsole, now) {
  await db.query(sql`
    update tokens set used_at = ${now}, in_console = in_console or ${inConsole}
    where id = (select id from tokens where id = ${id} for update skip locked)`);
}

export async function deleteToken(db, id) {
  await db.query(sql`delete from tokens where id = ${id}`);
}

export async function deleteLapsedTokens(db, userId, now) {
  await db.query(sql`
    delete from tokens t where user_id = ${userId} and ${raw(LAPSES_AT)} <= ${now}`);
}

/** Revokes the user's tokens, but for `keptTokenId`, and every code that could become a new one. */
export async function signOutEverywhere(db, userId, keptTokenId = null) {
  await db.query(sql`delete from password_resets where user_id = ${userId}`);
  await db.query(sql`delete from browser_sign_ins where user_id = ${userId}`);
  await db.query(sql`delete from join_codes where user_id = ${userId}`);
  await db.query(sql`
    delete from tokens where user_id = ${userId} and id is distinct from ${keptTokenId}`);
}

export async function findCallerByToken(db, tokenHash, now) {
  const { rows } = await db.query({
    name: 'caller-by-token',
    text: `select ${USER_COLUMNS}, ${ORGANISATION} as organisation,
                  json_build_object('id', t.id, 'usedAt', t.used_at, 'inConsole', t.in_console,
                    'joinedWithCode', t.joined_with_code, 'deviceId', t.device_id) as token
           from tokens t
           join users u on u.id = t.user_id and u.status = 'active'
           join organisations o on o.id = u.org_id
           where t.hash = $1 and ${LAPSES_AT} > $2
             and not (t.joined_with_code and u.role = 'admin')`,
    values: [tokenHash, now],
  });
  if (rows.length === 0) return undefined;
  const { organisation, token, ...user } = rows[0];
  return { user, organisation, token };
}

export async function findOrganisationByApiKey(db, keyHash) {
  const { rows } = await db.query({
    name: 'organisation-by-api-key',
    text: `select ${ORGANISATION} as organisation from organisations o where o.api_key_hash = $1`,
    values: [keyHash],
  });
  return rows[0]?.organisation;
}
