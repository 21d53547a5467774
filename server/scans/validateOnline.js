import { MAX_CUSTOMER_REPLY_BYTES, ONLINE_URL_TIMEOUT_MS } from '@scanstead/core/limits.js';
import { identifyValues } from '@scanstead/core/matching.js';
import { addressWithValue } from '@scanstead/core/onlineUrl.js';
import { REASONS } from '@scanstead/core/results.js';
import { customerReplySchema } from '@scanstead/core/schemas/validation.js';
import { findRows } from '../databases/valueQueries.js';
import { Refusal } from '../errors.js';

/** The online half of a hybrid check: our copy of the database first, then the customer's server. */
export async function validateOnline({ pool, callCustomer }, service, value) {
  const loadRows = (keys) => findRows(pool, service.databaseId, keys);
  const [{ row }] = await identifyValues([value], service.matchOn, loadRows);
  if (row) return { valid: row.status === 'valid', response: row.response, validatedBy: 'server' };

  if (service.validation !== 'hybrid' || !service.onlineUrl) {
    return { valid: false, response: REASONS.notInDatabase, validatedBy: 'server' };
  }
  const answer = await askCustomer(callCustomer, addressWithValue(service.onlineUrl, value));
  return { ...answer, validatedBy: 'third-party' };
}

async function askCustomer(callCustomer, url) {
  const request = { url, timeoutMs: ONLINE_URL_TIMEOUT_MS, maxBytes: MAX_CUSTOMER_REPLY_BYTES };
  const { status, body, problem } = await callCustomer(request);
  if (problem) throw noAnswer(problem);
  if (status !== 200) throw noAnswer(`It answered with status ${status}.`);
  try {
    return customerReplySchema.parse(JSON.parse(body));
  } catch {
    throw noAnswer('Its reply was not JSON of the form { "valid": true, "response": "..." }.');
  }
}

function noAnswer(why) {
  return new Refusal(502, 'online_check_failed', `The online check gave no answer. ${why}`);
}
