import { networkError, timeoutError } from './phone.js';

/** Ways in which a network fails, for a test phone's `network`. */

export const dropped = () => Promise.reject(networkError());

export async function replyLost(request, send) {
  await send(request);
  throw timeoutError();
}

/** On a busy test machine a phone could give up waiting for the server, and decide alone. */
export const withoutTimeout = (request, send) => send({ ...request, timeout: 0 });

export function replying(status, body) {
  return async () => ({
    status,
    headers: {},
    data: typeof body === 'string' ? body : JSON.stringify(body),
  });
}

export const portalPage = (status) =>
  replying(status, '<html><h1>Sign in to the guest Wi-Fi</h1></html>');

export const serverError = (status) =>
  replying(status, { code: 'server_error', message: 'Try again.' });

/** Lets every request through but those whose address holds `part`. */
export function onlyFor(part, network) {
  return (request, send) => (request.url.includes(part) ? network(request, send) : send(request));
}

/** Puts the phone on a working network, and returns the list that its `{ request, reply }` go into. */
export function recordTraffic(handset) {
  const traffic = [];
  handset.network = async (request, send) => {
    const entry = { request };
    traffic.push(entry);
    entry.reply = await send(request);
    return { ...entry.reply };
  };
  return traffic;
}
