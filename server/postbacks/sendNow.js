import { found, Refusal } from '../errors.js';
import { findService } from '../services/queries.js';
import { findDelivery, insertTest, markUndelivered, recordTry } from './queries.js';
import { sendPostback } from './send.js';

/** Makes one try outside the schedule, and returns the log entry. */
export async function resend(parts, orgId, id) {
  const delivery = found(await findDelivery(parts.pool, orgId, id), 'postback');
  if (!delivery.url) throw noAddress();
  const outcome = await sendPostback(parts, delivery);
  if (outcome.problem) await markUndelivered(parts.pool, id);
  return recordTry(parts.pool, id, outcome);
}

export async function sendTest(parts, orgId, serviceId) {
  const service = found(await findService(parts.pool, orgId, serviceId), 'service');
  if (!service.postbackUrl) throw noAddress();
  return resend(parts, orgId, await insertTest(parts.pool, service));
}

function noAddress() {
  return new Refusal(400, 'no_postback_url', 'Give this service a postback address first.');
}
