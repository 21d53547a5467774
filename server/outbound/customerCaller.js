import { SECOND_MS } from '@scanstead/core/common/days.js';
import { describeByteLimit } from '@scanstead/core/common/text.js';
import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

/**
 * Makes the one function through which the server calls addresses that customers give it. Private
 * and loopback targets are refused unless `allowedAddresses` (IPs or CIDR ranges) lists them.
 *
 * The function resolves to `{ status, body }`, or to `{ problem }` when there was no usable reply.
 * Without `maxBytes`, the body is not read.
 */
export function createCustomerCaller(allowedAddresses) {
  const agentOptions = { allowIPAddressList: allowedAddresses };
  const client = axios.create({
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
    headers: { 'user-agent': 'Scanstead' },
  });

  return async function callCustomer({ url, method = 'GET', headers, body, timeoutMs, maxBytes }) {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const reply = await client.request({
        url,
        method,
        headers,
        data: body,
        signal,
        responseType: maxBytes ? 'text' : 'stream',
        maxContentLength: maxBytes,
      });
      if (maxBytes) return { status: reply.status, body: reply.data };
      reply.data.destroy();
      return { status: reply.status };
    } catch (error) {
      return { problem: describeFailure(error, { signal, timeoutMs, maxBytes }) };
    }
  };
}

function describeFailure({ message, code }, { signal, timeoutMs, maxBytes }) {
  if (signal.aborted) return `There was no reply within ${timeoutMs / SECOND_MS} s.`;
  if (message.includes('maxContentLength')) {
    return `The reply was larger than ${describeByteLimit(maxBytes)}.`;
  }
  if (message.includes('is not allowed')) {
    return 'The address is on a private network, which is not allowed.';
  }
  return `The address could not be reached (${code ?? 'no connection'}).`;
}
