import { metBy } from '@scanstead/core/useCases/leads.js';

/** The names that the user has had, but for any that has since passed to a colleague. */
export async function listNamesOf(db, { id, orgId }) {
  const { rows } = await db.query(
    `select unnest(former_usernames || username) as name from users where id = $1
     except select username from users where org_id = $2 and id <> $1`,
    [id, orgId],
  );
  return rows.map(({ name }) => name);
}

/** Keys of usernames are lower case, so this one can match no sign-in and collide with no user. */
export async function blankUser(db, id, alias) {
  await db.query(
    `update users
     set deleted = true, status = 'disabled', username = $2, username_key = 'DELETED ' || id,
         former_usernames = '{}', is_email = false, display_name = '', service_ids = '{}',
         password_hash = null, auth_subject = null
     where id = $1`,
    [id, alias],
  );
  // A phone with unsent scans stays on the Overview, so that an administrator goes to fetch them.
  await db.query(`delete from devices where user_id = $1 and unsent = 0 and waiting = '[]'`, [id]);
}

/* Setting `changed_in` sends each renamed scan to the phones again. */

export async function renameAuthor(db, { id, orgId }, alias) {
  const values = [orgId, id, alias];
  await db.query(
    'update scans set username = $3, changed_in = default where org_id = $1 and user_id = $2',
    values,
  );
  await db.query('update runs set username = $3 where org_id = $1 and user_id = $2', values);
}

/**
 * Anyone's scan can say who voided it, who else used its code, or who had met a lead before, and anyone's
 * run who cancelled it.
 */
export async function renameMentions(db, orgId, name, alias) {
  await db.query(
    `update scans
     set voided = case when voided ->> 'by' = $2
           then voided || jsonb_build_object('by', $3::text) else voided end,
         last_use = case when last_use ->> 'username' = $2
           then last_use || jsonb_build_object('username', $3::text) else last_use end,
         conflict_with = case when conflict_with ->> 'username' = $2
           then conflict_with || jsonb_build_object('username', $3::text) else conflict_with end,
         warning = replace(warning, $4, $5),
         changed_in = default
     where org_id = $1
       and ($2 in (voided ->> 'by', last_use ->> 'username', conflict_with ->> 'username')
         or strpos(warning, $4) > 0)`,
    [orgId, name, alias, metBy(name), metBy(alias)],
  );
  await db.query(
    `update runs set cancelled = cancelled || jsonb_build_object('by', $3::text)
     where org_id = $1 and cancelled ->> 'by' = $2`,
    [orgId, name, alias],
  );
}

export async function renameBillingContact(db, orgId, name, alias) {
  await db.query(
    `update plan_orders set contact_name = $3, email = '' where org_id = $1 and lower(email) = lower($2)`,
    [orgId, name, alias],
  );
}
