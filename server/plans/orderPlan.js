import { countTry } from '../auth/throttles.js';
import { inTransaction } from '../db/pool.js';
import { Refusal } from '../errors.js';
import { queueOrderMail } from './mailQueries.js';
import { insertOrder } from './queries.js';

/** Enough to correct a mistake in the address. */
const ORDERS_IN_A_ROW = 3;

/** The mail is queued, so that an order placed while the mail server is down still reaches its reader. */
export async function orderPlan({ pool, config, now }, { user, organisation }, details) {
  if (organisation.plan === 'paid') {
    throw new Refusal(409, 'already_paid', 'Your organisation is on the paid plan already.');
  }
  await countTry(pool, [{ key: ['plan order', organisation.id], limit: ORDERS_IN_A_ROW }], now());
  return inTransaction(pool, async (db) => {
    const order = await insertOrder(db, user, details, now());
    if (config.ORDERS_EMAIL) await queueOrderMail(db, order.id);
    return order;
  });
}
