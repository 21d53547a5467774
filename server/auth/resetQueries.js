import { usernameKey } from '../users/queries.js';

/** Replaces the user's earlier code. Returns `{ organisationName }` if an active user has this address. */
export async function saveResetCode(db, email, codeHash, expiresAt) {
  const { rows } = await db.query(
    `insert into password_resets (user_id, username_key, code_hash, expires_at)
     select id, $1, $2, $3 from users where username_key = $1 and is_email and status = 'active'
     on conflict (user_id) do update set username_key = $1, code_hash = $2, expires_at = $3, tries = 0
     returning (select o.name from organisations o join users u on u.org_id = o.id
                where u.id = user_id) as "organisationName"`,
    [usernameKey(email), codeHash, expiresAt],
  );
  return rows[0];
}

/** Counts a try before the code is compared, so that guesses sent at once cannot pass the limit. */
export async function tryResetCode(db, email, mostTries, now) {
  const { rows } = await db.query(
    `update password_resets r set tries = tries + 1 from users u
     where u.id = r.user_id and u.username_key = $1 and r.username_key = $1
       and tries < $2 and expires_at > $3
     returning user_id as "userId", code_hash as "codeHash"`,
    [usernameKey(email), mostTries, now],
  );
  return rows[0];
}

/** False if another request has used the code first. */
export async function deleteResetCode(db, { userId, codeHash }) {
  const { rowCount } = await db.query(
    'delete from password_resets where user_id = $1 and code_hash = $2',
    [userId, codeHash],
  );
  return rowCount === 1;
}
