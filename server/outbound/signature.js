import { SECOND_MS } from '@scanstead/core/common/days.js';
import { Webhook } from 'standardwebhooks';

/**
 * Signs `payload` by the Standard Webhooks convention. `signingKey` is the organisation's, as bytes.
 * The time is always the real one, because receivers compare it with their own clock.
 */
export function signatureHeaders({ id, signingKey }, payload) {
  const now = new Date();
  return {
    'webhook-id': id,
    'webhook-timestamp': Math.floor(now / SECOND_MS),
    'webhook-signature': new Webhook(signingKey, { format: 'raw' }).sign(id, now, payload),
  };
}
