import { createHmac } from 'node:crypto';
import { SECOND_MS } from '@scanstead/core/days.js';
import { API_TIMEOUT_MS, MAX_CUSTOMER_REPLY_BYTES } from '@scanstead/core/limits.js';
import { bodyOf } from './bodies.js';

/** Makes one try. In the outcome, `problem` is empty when the customer's server took the postback. */
export async function sendPostback(parts, delivery) {
  const { url } = delivery;
  const body = JSON.stringify(await bodyOf(parts, delivery));
  const { status = null, problem } = await parts.callCustomer({
    url,
    method: 'POST',
    headers: { 'content-type': 'application/json', ...signatureHeaders(delivery, body) },
    body,
    timeoutMs: API_TIMEOUT_MS,
    maxBytes: MAX_CUSTOMER_REPLY_BYTES,
  });
  return { url, status, problem: problem ?? problemWith(status) };
}

/** As the Standard Webhooks convention says. Receivers compare the timestamp with a real clock. */
function signatureHeaders({ id, signingKey }, body) {
  const timestamp = Math.floor(Date.now() / SECOND_MS);
  const signature = createHmac('sha256', signingKey).update(`${id}.${timestamp}.${body}`);
  return {
    'webhook-id': id,
    'webhook-timestamp': timestamp,
    'webhook-signature': `v1,${signature.digest('base64')}`,
  };
}

function problemWith(status) {
  if (status < 300) return '';
  if (status < 400) return `It answered with a redirect (${status}). Enter the final address.`;
  return `It answered with status ${status}.`;
}
