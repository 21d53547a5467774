import { isEmailAddress } from '@scanstead/core/schemas/user.js';
import sql, { raw } from 'sql-template-tag';
import { selectList } from '../db/columns.js';

export const USER_COLUMNS = selectList('u', [
  'id',
  'orgId',
  'username',
  'isEmail',
  'displayName',
  'role',
  'status',
  'serviceIds',
]);

const WRITTEN_COLUMNS = sql`username, username_key, is_email, display_name, role, status, service_ids`;

/** Usernames are unique whatever their letter case, and however a keyboard composes accents. */
export function usernameKey(username) {
  return username.normalize('NFC').toLowerCase();
}

/** The user as JSON that `json_populate_record` reads as a row of the table. */
function asRow({ username, displayName, role, status, serviceIds }) {
  return JSON.stringify({
    username,
    username_key: usernameKey(username),
    is_email: isEmailAddress(username),
    display_name: displayName,
    role,
    status,
    service_ids: serviceIds,
  });
}

export async function insertUser(db, orgId, user, passwordHash) {
  const { rows } = await db.query(sql`
    insert into users as u (org_id, password_hash, ${WRITTEN_COLUMNS})
    select ${orgId}, ${passwordHash}, ${WRITTEN_COLUMNS}
    from json_populate_record(null::users, ${asRow(user)})
    returning ${raw(USER_COLUMNS)}`);
  return rows[0];
}

/** A null `passwordHash` keeps the password. A new username is no longer tied to a Google account. */
export async function updateUser(db, user, passwordHash) {
  const { rows } = await db.query(sql`
    with given as (select * from json_populate_record(null::users, ${asRow(user)}))
    update users u
    set (${WRITTEN_COLUMNS}) = (select ${WRITTEN_COLUMNS} from given),
        password_hash = coalesce(${passwordHash}, u.password_hash),
        auth_subject = case when u.username_key = given.username_key then u.auth_subject end,
        former_usernames = u.former_usernames || array_remove(array[u.username], given.username)
    from given
    where u.id = ${user.id} and not u.deleted
    returning ${raw(USER_COLUMNS)}`);
  return rows[0];
}

/** Whoever has the mailbox owns the account, so any Google account tied to it earlier is let go. */
export async function resetPasswordHash(db, id, passwordHash) {
  await db.query(sql`
    update users set password_hash = ${passwordHash}, auth_subject = null where id = ${id}`);
}

export async function tieToSubject(db, id, subject) {
  await db.query(sql`update users set auth_subject = ${subject} where id = ${id}`);
}

export async function listUsers(db, orgId) {
  const { rows } = await db.query(sql`
    select ${raw(USER_COLUMNS)} from users u where org_id = ${orgId} and not deleted
    order by status, username_key`);
  return rows;
}

export async function findUser(db, orgId, id) {
  const { rows } = await db.query(sql`
    select ${raw(USER_COLUMNS)} from users u where org_id = ${orgId} and id = ${id} and not deleted`);
  return rows[0];
}

/** Deleted users too, whose unsent scans an administrator's phone may still bring. */
export async function findUsers(db, orgId, ids) {
  const { rows } = await db.query(sql`
    select ${raw(USER_COLUMNS)} from users u where org_id = ${orgId} and id = any(${ids})`);
  return rows;
}

/** A login is the `user` with what sign-ins need: `passwordHash`, `authSubject`, `organisationName`. */
export function findLogin(db, username) {
  return findLoginWhere(db, sql`u.username_key = ${usernameKey(username)}`);
}

export function findLoginById(db, id) {
  return findLoginWhere(db, sql`u.id = ${id}`);
}

async function findLoginWhere(db, condition) {
  const { rows } = await db.query(sql`
    select ${raw(USER_COLUMNS)}, u.password_hash as "passwordHash", u.auth_subject as "authSubject",
           o.name as "organisationName"
    from users u join organisations o on o.id = u.org_id where ${condition}`);
  if (rows.length === 0) return undefined;
  const { passwordHash, authSubject, organisationName, ...user } = rows[0];
  return { user, passwordHash, authSubject, organisationName };
}

/** Locks them, so that two admins cannot each remove the other at the same moment. */
export async function lockActiveAdminIds(db, orgId) {
  const { rows } = await db.query(sql`
    select id from users where org_id = ${orgId} and role = 'admin' and status = 'active'
    order by id for no key update`);
  return rows.map(({ id }) => id);
}
