import { planOrderInputSchema } from '@scanstead/core/schemas/plan.js';
import sql, { raw } from 'sql-template-tag';
import { selectList } from '../db/columns.js';

const FIELDS = [
  'id',
  'orderedAt',
  'price',
  'terms',
  'isOpen',
  ...Object.keys(planOrderInputSchema.shape),
];
const ORDER_COLUMNS = `${selectList('p', FIELDS)},
  coalesce((select username from users where id = p.user_id), '') as "orderedBy"`;

export async function insertOrder(db, user, order, now) {
  const { company, contactName, email, address, taxId, note, price, terms } = order;
  const { rows } = await db.query(sql`
    insert into plan_orders as p
      (org_id, user_id, company, contact_name, email, address, tax_id, note, price, terms, ordered_at)
    values (${user.orgId}, ${user.id}, ${company}, ${contactName}, ${email}, ${address}, ${taxId},
            ${note}, ${price}, ${terms}, ${now})
    returning ${raw(ORDER_COLUMNS)}`);
  return rows[0];
}

export async function listOrders(db, orgId) {
  const { rows } = await db.query(sql`
    select ${raw(ORDER_COLUMNS)} from plan_orders p
    where org_id = ${orgId} order by ordered_at desc`);
  return rows;
}
