import { randomUUID } from 'node:crypto';
import { MAX_CUSTOMER_REPLY_BYTES, ONLINE_URL_TIMEOUT_MS } from '@scanstead/core/common/limits.js';
import {
  notAnswered,
  onlineCheckUrl,
  readCustomerReply,
} from '@scanstead/core/verdict/onlineUrl.js';
import sql from 'sql-template-tag';
import { signatureHeaders } from '../outbound/signature.js';

/**
 * Asks the service's `onlineUrl` about a scan, and resolves to `{ onlineAnswer, uncheckedReason }`.
 * It can take seconds, so never call it inside a transaction.
 */
export async function askCustomer({ pool, callCustomer }, service, scan) {
  const url = new URL(onlineCheckUrl(service, scan));
  const signingKey = await findSigningKey(pool, service.orgId);
  // A GET has no body, so its query string is what is signed.
  const headers = signatureHeaders(
    { id: scan.id ?? randomUUID(), signingKey },
    url.search.slice(1),
  );

  const reply = await callCustomer({
    url: url.href,
    headers,
    timeoutMs: ONLINE_URL_TIMEOUT_MS,
    maxBytes: MAX_CUSTOMER_REPLY_BYTES,
  });
  return reply.problem ? notAnswered(reply.problem) : readCustomerReply(reply);
}

async function findSigningKey(db, orgId) {
  const { rows } = await db.query(sql`select signing_key from organisations where id = ${orgId}`);
  return rows[0].signing_key;
}
