import sql from 'sql-template-tag';
import { hashSecret } from '../auth/secrets.js';

const ENDING_LENGTH = 4;

const LINK_COLUMNS = sql`
  link.id, link.service_id as "serviceId", link.view, link.view_title as "viewTitle", link.days,
  link.secret_ending as ending, link.created_at as "createdAt", link.last_read_at as "lastReadAt",
  (select name from services where id = link.service_id) as "serviceName",
  (select username from users where id = link.created_by) as "createdBy"`;

export async function insertLink(db, user, { serviceId, view, days, secret }, now) {
  const { rows } = await db.query(sql`
    insert into report_links as link
      (org_id, service_id, view, view_title, days, secret_hash, secret_ending, created_by, created_at)
    values (${user.orgId}, ${serviceId}, ${view.id}, ${view.title}, ${days}, ${hashSecret(secret)},
            ${secret.slice(-ENDING_LENGTH)}, ${user.id}, ${now})
    returning ${LINK_COLUMNS}`);
  return rows[0];
}

export async function listLinks(db, orgId) {
  const { rows } = await db.query(sql`
    select ${LINK_COLUMNS} from report_links link
    where org_id = ${orgId} order by created_at desc, id`);
  return rows;
}

export async function deleteLink(db, orgId, id) {
  const { rows } = await db.query(sql`
    delete from report_links link where org_id = ${orgId} and id = ${id} returning ${LINK_COLUMNS}`);
  return rows[0];
}

/** Notes that the link with this secret was read, and returns it. */
export async function markLinkRead(db, secret, now) {
  const { rows } = await db.query(sql`
    update report_links set last_read_at = ${now} where secret_hash = ${hashSecret(secret)}
    returning org_id as "orgId", service_id as "serviceId", view, days`);
  return rows[0];
}
