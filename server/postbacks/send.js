import { API_TIMEOUT_MS } from '@scanstead/core/common/limits.js';
import { signatureHeaders } from '../outbound/signature.js';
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
  });
  return { url, status, problem: problem ?? problemWith(status) };
}

function problemWith(status) {
  if (status < 300) return '';
  if (status < 400) return `It answered with a redirect (${status}). Enter the final address.`;
  return `It answered with status ${status}.`;
}
