import sql from 'sql-template-tag';

const RETRY_MINUTES = 10;

export async function queueOrderMail(db, id) {
  await db.query(sql`update plan_orders set mail_at = now() where id = ${id}`);
}

/** Takes one order whose mail is due, if there is one. Unless it is marked, it falls due again. */
export async function claimOrderMail(db) {
  const { rows } = await db.query(sql`
    update plan_orders set mail_at = now() + ${RETRY_MINUTES} * interval '1 minute'
    where id = (select id from plan_orders where mail_at <= now() limit 1 for update skip locked)
    returning id, org_id as "orgId"`);
  return rows[0];
}

export async function markOrderMailed(db, id) {
  await db.query(sql`update plan_orders set mail_at = null where id = ${id}`);
}
