import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished, vi } from 'vitest';

export const ALLOW_LOOPBACK = { OUTBOUND_ALLOW: '127.0.0.1' };

/** Resolves to the first truthy result of `look`. */
export function eventually(look) {
  return vi.waitUntil(look, { timeout: 40_000 });
}

/**
 * A customer's server on a loopback port, closed when the test ends. It keeps each request in
 * `calls`, and replies through `answer(response)`, which a test may replace.
 */
export async function startCustomerServer(answer = (response) => response.end()) {
  const calls = [];
  const listener = createServer(async (request, response) => {
    const raw = await text(request);
    calls.push({ url: request.url, headers: request.headers, raw, body: raw && JSON.parse(raw) });
    customer.answer(response);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close().closeAllConnections());

  const customer = {
    url: `http://127.0.0.1:${listener.address().port}/hook`,
    calls,
    answer,
    heard: (event) => eventually(() => calls.find(({ body }) => body.event === event)),
  };
  return customer;
}

export const neverAnswer = () => {};

export const answerWith = (status, body) => (response) => response.writeHead(status).end(body);
