import sql from 'sql-template-tag';

export async function insertBrowserSignIn(db, signIn, now) {
  const { stateHash, method, orgId, challenge, expiresAt } = signIn;
  await db.query(sql`delete from browser_sign_ins where expires_at <= ${now}`);
  await db.query(sql`
    insert into browser_sign_ins (state_hash, method, org_id, challenge, expires_at)
    values (${stateHash}, ${method}, ${orgId}, ${challenge}, ${expiresAt})`);
}

/** Gives the sign-in its code. Of all the replies that name one state, only the first gets a row. */
export async function claimBrowserSignIn(db, { stateHash, method, codeHash, expiresAt }, now) {
  const { rows } = await db.query(sql`
    update browser_sign_ins set code_hash = ${codeHash}, expires_at = ${expiresAt}
    where state_hash = ${stateHash} and method = ${method}
      and code_hash is null and expires_at > ${now}
    returning org_id as "orgId"`);
  return rows[0];
}

export async function saveOutcome(db, codeHash, { userId, newSubject, refusal }, expiresAt) {
  await db.query(sql`
    update browser_sign_ins
    set user_id = ${userId}, new_subject = ${newSubject}, refusal = ${refusal},
        expires_at = ${expiresAt}
    where code_hash = ${codeHash}`);
}

export async function findBrowserSignIn(db, { codeHash, challenge }, now) {
  const { rows } = await db.query(sql`
    select user_id as "userId", new_subject as "newSubject", refusal from browser_sign_ins
    where code_hash = ${codeHash} and challenge = ${challenge} and expires_at > ${now}`);
  return rows[0];
}

/** False if another request has used the code first. */
export async function deleteBrowserSignIn(db, codeHash) {
  const { rowCount } = await db.query(sql`
    delete from browser_sign_ins where code_hash = ${codeHash}`);
  return rowCount === 1;
}
