import { findOrganisation } from '../organisations/queries.js';
import { claimOrderMail, markOrderMailed } from './mailQueries.js';
import { listOrders } from './queries.js';

export async function mailDueOrders(parts) {
  const { pool } = parts;
  for (let due = await claimOrderMail(pool); due; due = await claimOrderMail(pool)) {
    await mailOrder(parts, due);
    await markOrderMailed(pool, due.id);
  }
}

async function mailOrder({ pool, config, mailer, now }, { orgId, id }) {
  const order = (await listOrders(pool, orgId)).find((stored) => stored.id === id);
  if (!order) return;
  const { name } = await findOrganisation(pool, orgId, now());
  const lines = [
    'An organisation has ordered the paid plan. Once it is invoiced, give its',
    "administrator's username to: npm run set-plan -- USERNAME paid",
    '',
    `Organisation: ${name}`,
    `Administrator: ${order.orderedBy}`,
    `Price shown: ${order.price}`,
    `Terms shown: ${order.terms}`,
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
