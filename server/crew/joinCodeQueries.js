import sql from 'sql-template-tag';

const COLUMNS = sql`c.id, c.user_id as "userId", c.station, c.phones, c.expires_at as "expiresAt",
                    (select username from users where id = c.user_id) as username`;

export async function insertJoinCode(db, { userId, codeHash, station, expiresAt }, now) {
  await db.query(sql`delete from join_codes where user_id = ${userId} and expires_at <= ${now}`);
  const { rows } = await db.query(sql`
    insert into join_codes as c (user_id, code_hash, station, expires_at)
    values (${userId}, ${codeHash}, ${station}, ${expiresAt})
    returning ${COLUMNS}`);
  return rows[0];
}

export async function listJoinCodes(db, orgId, now) {
  const { rows } = await db.query(sql`
    select ${COLUMNS} from join_codes c join users u on u.id = c.user_id
    where u.org_id = ${orgId} and c.expires_at > ${now}
    order by c.expires_at desc`);
  return rows;
}

export async function findJoinCode(db, codeHash, now) {
  const { rows } = await db.query(sql`
    select ${COLUMNS} from join_codes c where code_hash = ${codeHash} and expires_at > ${now}`);
  return rows[0];
}

/** False if the code has just been withdrawn. */
export async function countJoinedPhone(db, id) {
  const { rowCount } = await db.query(sql`
    update join_codes set phones = phones + 1 where id = ${id}`);
  return rowCount === 1;
}

export async function deleteJoinCode(db, orgId, id) {
  const { rows } = await db.query(sql`
    delete from join_codes c using users u
    where u.id = c.user_id and u.org_id = ${orgId} and c.id = ${id}
    returning ${COLUMNS}`);
  return rows[0];
}

export async function revokeJoinCodesAndPhones(db, userId) {
  await db.query(sql`delete from join_codes where user_id = ${userId}`);
  await db.query(sql`delete from tokens where user_id = ${userId} and joined_with_code`);
}
