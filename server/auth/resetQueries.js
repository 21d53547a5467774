import sql from 'sql-template-tag';
import { usernameKey } from '../users/queries.js';

/** Replaces the user's earlier code. Returns `{ organisationName }` if an active user has this address. */
export async function saveResetCode(db, email, codeHash, expiresAt) {
  const { rows } = await db.query(sql`
    insert into password_resets (user_id, username_key, code_hash, expires_at)
    select id, username_key, ${codeHash}, ${expiresAt} from users
    where username_key = ${usernameKey(email)} and is_email and status = 'active'
    on conflict (user_id) do update
    set username_key = excluded.username_key, code_hash = excluded.code_hash,
        expires_at = excluded.expires_at, tries = 0
    returning (select o.name from organisations o join users u on u.org_id = o.id
               where u.id = user_id) as "organisationName"`);
  return rows[0];
}

/** Counts a try before the code is compared, so that guesses sent at once cannot pass the limit. */
export async function tryResetCode(db, email, mostTries, now) {
  const { rows } = await db.query(sql`
    update password_resets r set tries = tries + 1 from users u
    where u.id = r.user_id and u.username_key = r.username_key
      and u.username_key = ${usernameKey(email)} and tries < ${mostTries} and expires_at > ${now}
    returning user_id as "userId", code_hash as "codeHash"`);
  return rows[0];
}

/** False if another request has used the code first. */
export async function deleteResetCode(db, { userId, codeHash }) {
  const { rowCount } = await db.query(sql`
    delete from password_resets where user_id = ${userId} and code_hash = ${codeHash}`);
  return rowCount === 1;
}
