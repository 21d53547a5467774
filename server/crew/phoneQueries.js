import sql, { raw } from 'sql-template-tag';
import { LAPSES_AT } from '../auth/queries.js';

/** Writes only at a token's first sync. */
export async function notePhoneOfToken(db, token, deviceId) {
  if (token.deviceId === deviceId) return;
  await db.query(sql`update tokens set device_id = ${deviceId} where id = ${token.id}`);
}

/** Goes by tokens and not by devices, so that nobody stays off the list by never syncing. */
export async function listSignedInPhones(db, orgId, now) {
  const { rows } = await db.query(sql`
    select t.id, u.id as "userId", u.username, t.created_at as "signedInAt",
           t.joined_with_code as "joinedWithCode", t.device_id as "deviceId",
           d.synced_at as "syncedAt", coalesce(d.station, '') as station,
           coalesce(d.unsent, 0) as unsent
    from users u
    join tokens t on t.user_id = u.id
    left join devices d on (d.org_id, d.id, d.user_id) = (u.org_id, t.device_id, u.id)
    where u.org_id = ${orgId} and not t.in_console and ${raw(LAPSES_AT)} > ${now}
    order by u.username_key, d.station, t.created_at`);
  return rows;
}

export async function findSignedInPhone(db, orgId, id) {
  const { rows } = await db.query(sql`
    select t.id, t.device_id as "deviceId", json_build_object('id', u.id, 'role', u.role) as "user"
    from tokens t join users u on u.id = t.user_id
    where u.org_id = ${orgId} and t.id = ${id}`);
  return rows[0];
}

/** A phone that once signed out offline has left an earlier token behind, which goes too. */
export async function signPhoneOut(db, { id, deviceId, user }) {
  await db.query(sql`
    delete from tokens where user_id = ${user.id} and (id = ${id} or device_id = ${deviceId})`);
}
