import { metBy } from '@scanstead/core/useCases/leads.js';
import sql from 'sql-template-tag';

/** The names that the user has had, but for any that has since passed to a colleague. */
export async function listNamesOf(db, { id, orgId }) {
  const { rows } = await db.query(sql`
    select unnest(former_usernames || username) as name from users where id = ${id}
    except select username from users where org_id = ${orgId} and id <> ${id}`);
  return rows.map(({ name }) => name);
}

/** Keys of usernames are lower case, so this one can match no sign-in and collide with no user. */
export async function blankUser(db, id, alias) {
  await db.query(sql`
    update users
    set deleted = true, status = 'disabled', username = ${alias}, username_key = 'DELETED ' || id,
        former_usernames = '{}', is_email = false, display_name = '', service_ids = '{}',
        password_hash = null, auth_subject = null
    where id = ${id}`);
  // A phone with unsent scans stays on the Overview, so that an administrator goes to fetch them.
  await db.query(sql`delete from devices where user_id = ${id} and unsent = 0 and waiting = '[]'`);
}

/* Setting `changed_in` sends each renamed scan to the phones again. */

export async function renameAuthor(db, { id, orgId }, alias) {
  await db.query(sql`
    update scans set username = ${alias}, changed_in = default
    where org_id = ${orgId} and user_id = ${id}`);
  await db.query(sql`
    update runs set username = ${alias} where org_id = ${orgId} and user_id = ${id}`);
}

/**
 * Anyone's scan can say who voided it, who else used its code, or who had met a lead before, and anyone's
 * run who cancelled it.
 */
export async function renameMentions(db, orgId, name, alias) {
  await db.query(sql`
    update scans
    set voided = case when voided ->> 'by' = ${name}
          then voided || jsonb_build_object('by', ${alias}::text) else voided end,
        last_use = case when last_use ->> 'username' = ${name}
          then last_use || jsonb_build_object('username', ${alias}::text) else last_use end,
        conflict_with = case when conflict_with ->> 'username' = ${name}
          then conflict_with || jsonb_build_object('username', ${alias}::text) else conflict_with end,
        warning = replace(warning, ${metBy(name)}, ${metBy(alias)}),
        changed_in = default
    where org_id = ${orgId}
      and (${name} in (voided ->> 'by', last_use ->> 'username', conflict_with ->> 'username')
        or strpos(warning, ${metBy(name)}) > 0)`);
  await db.query(sql`
    update runs set cancelled = cancelled || jsonb_build_object('by', ${alias}::text)
    where org_id = ${orgId} and cancelled ->> 'by' = ${name}`);
}

export async function renameBillingContact(db, orgId, name, alias) {
  await db.query(sql`
    update plan_orders set contact_name = ${alias}, email = ''
    where org_id = ${orgId} and lower(email) = lower(${name})`);
}
