import { USER_COLUMNS } from '../users/queries.js';

export async function insertBrowserSignIn(db, signIn, now) {
  const { stateHash, method, orgId, challenge, returnUrl, expiresAt } = signIn;
  await db.query('delete from browser_sign_ins where expires_at <= $1', [now]);
  await db.query(
    `insert into browser_sign_ins (state_hash, method, org_id, challenge, return_url, expires_at)
     values ($1, $2, $3, $4, $5, $6)`,
    [stateHash, method, orgId, challenge, returnUrl, expiresAt],
  );
}

/** Gives the sign-in its code. Of all the replies that name one state, only the first gets a row. */
export async function claimBrowserSignIn(db, { stateHash, method, codeHash, expiresAt }, now) {
  const { rows } = await db.query(
    `update browser_sign_ins set code_hash = $3, expires_at = $4
     where state_hash = $1 and method = $2 and code_hash is null and expires_at > $5
     returning org_id as "orgId", return_url as "returnUrl"`,
    [stateHash, method, codeHash, expiresAt, now],
  );
  return rows[0];
}

export async function saveOutcome(db, codeHash, { userId, refusal }) {
  await db.query('update browser_sign_ins set user_id = $2, refusal = $3 where code_hash = $1', [
    codeHash,
    userId,
    refusal,
  ]);
}

/** Removes the sign-in, and returns its `user` or its `refusal`. */
export async function takeBrowserSignIn(db, { codeHash, challenge }, now) {
  const { rows } = await db.query(
    `delete from browser_sign_ins b where code_hash = $1 and challenge = $2 and expires_at > $3
     returning refusal,
       (select to_json(one) from (select ${USER_COLUMNS} from users u where id = b.user_id) one) as "user"`,
    [codeHash, challenge, now],
  );
  return rows[0];
}
