import sql from 'sql-template-tag';
import { usernameKey } from '../users/queries.js';

export async function insertAddressCode(db, hash, expiresAt, now) {
  await db.query(sql`delete from address_codes where expires_at <= ${now}`);
  await db.query(sql`insert into address_codes (hash, expires_at) values (${hash}, ${expiresAt})`);
}

/** False if there is no such code, or it has expired. */
export async function deleteAddressCode(db, hash, now) {
  const { rowCount } = await db.query(sql`
    delete from address_codes where hash = ${hash} and expires_at > ${now}`);
  return rowCount === 1;
}

/** Gives whoever has the address, in whichever organisation, a username that is no address. */
export async function renameHolder(db, email, username) {
  await db.query(sql`
    update users
    set username = ${username}, username_key = ${usernameKey(username)}, is_email = false,
        auth_subject = null, former_usernames = former_usernames || username
    where username_key = ${usernameKey(email)}`);
}
