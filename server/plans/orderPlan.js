import { inTransaction } from '../db/pool.js';
import { Refusal } from '../errors.js';
import { addJob } from '../jobs/queries.js';
import { findOrganisation } from '../organisations/queries.js';
import { insertOrder, listOrders } from './queries.js';

export const MAIL_ORDER_TASK = 'mailPlanOrder';

/** The mail is a job, so that an order placed while the mail server is down still reaches its reader. */
export function orderPlan({ pool, config, now }, { user, organisation }, details) {
  if (organisation.plan === 'paid') {
    throw new Refusal(409, 'already_paid', 'Your organisation is on the paid plan already.');
  }
  return inTransaction(pool, async (db) => {
    const order = await insertOrder(db, user, details, now());
    if (config.ORDERS_EMAIL) await addJob(db, MAIL_ORDER_TASK, { orgId: user.orgId, id: order.id });
    return order;
  });
}

export async function mailOrder({ pool, config, mailer, now }, { orgId, id }) {
  const order = (await listOrders(pool, orgId)).find((stored) => stored.id === id);
  if (!order) return;
  const { name } = await findOrganisation(pool, orgId, now());
  const lines = [
    'An organisation has ordered the paid plan. Once it is invoiced, give its',
    "administrator's username to: npm run set-plan -- USERNAME paid",
    '',
    `Organisation: ${name}`,
    `Administrator: ${order.orderedBy}`,
    `Invoice to: ${order.company}`,
    `Contact: ${order.contactName}, ${order.email}`,
    `Tax number: ${order.taxId}`,
    `Address: ${order.address}`,
    `Note: ${order.note}`,
  ];
  await mailer.sendMail({
    to: config.ORDERS_EMAIL,
    replyTo: order.email,
    subject: `Paid plan ordered by ${name}`,
    text: lines.join('\n'),
  });
}
