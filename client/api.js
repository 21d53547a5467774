import { API_TIMEOUT_MS } from '@scanstead/core/common/limits.js';
import { parseJson } from '@scanstead/core/common/parseJson.js';
import { errorSchema } from '@scanstead/core/schemas/common.js';
import axios from 'axios';
import { z } from 'zod';

const UNREACHABLE = 'Cannot reach the server. Check your connection and try again.';
const RETRIED_STATUSES = [408, 429];
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const anyObject = z.looseObject({});

/**
 * A failed call. `kind` says what to do about it:
 * - `refused`: our API said no, and would say so again.
 * - `signedOut`: the token is no longer good.
 * - `unavailable`: nothing was decided, so try again. Also a reply that is not our API's.
 */
class ApiError extends Error {
  constructor(kind, { code, message, field }, cause) {
    super(message, { cause });
    Object.assign(this, { name: 'ApiError', kind, code, field });
  }
}

/**
 * The API client of phone and console. Each method resolves to the reply's body or throws an
 * ApiError. Options are axios's, and `schema`, which the body must satisfy. JSON that does not
 * is a fault in the app or the server, and also goes to `onUnexpectedReply`, for diagnostics.
 */
export function createApi({ baseUrl, getToken, onSignedOut, onUnexpectedReply, ...axiosOptions }) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: API_TIMEOUT_MS,
    validateStatus: null,
    ...axiosOptions,
  });

  function send(request) {
    const deadline = Date.now() + (request.timeout ?? API_TIMEOUT_MS);
    return http.request(request).catch((error) => {
      // Android reports its timeout as a plain network error.
      const timedOut = TIMEOUT_CODES.includes(error.code) || Date.now() >= deadline;
      throw unavailable(timedOut ? 'timed_out' : 'unreachable', error);
    });
  }

  function bodyOf({ data }, schema, request) {
    const parsed = (schema ?? defaultSchema(request)).safeParse(data);
    if (parsed.success) return parsed.data;
    const error = unavailable('unexpected_reply', parsed.error);
    // A Wi-Fi portal's page stays text, and is nobody's fault.
    if (schema && typeof data === 'object') onUnexpectedReply?.(error);
    throw error;
  }

  async function call({ schema, headers, ...request }) {
    const token = getToken();
    const authorization = token ? `Bearer ${token}` : undefined;
    const reply = await send({ ...request, headers: { authorization, ...headers } });

    if (reply.status === 200) return bodyOf(reply, schema, request);
    const error = await errorFor(reply);
    // A reply to an earlier session's request must not end the present one.
    if (error.kind === 'signedOut' && token && token === getToken()) onSignedOut?.();
    throw error;
  }

  return {
    get: (url, options) => call({ ...options, method: 'GET', url }),
    post: (url, data = {}, options) => call({ ...options, method: 'POST', url, data }),
    patch: (url, data, options) => call({ ...options, method: 'PATCH', url, data }),
    delete: (url, options) => call({ ...options, method: 'DELETE', url }),

    /**
     * The `{ status, body }` of a GET to someone else's server, with the body as text. That server
     * never sees our token, and no cache may answer for it.
     */
    async getElsewhere(url, { timeout }) {
      const headers = { 'cache-control': 'no-cache' };
      const reply = await send({ method: 'GET', url, headers, timeout, responseType: 'text' });
      return { status: reply.status, body: reply.data };
    },
  };
}

/** A call that names no schema asks for a file, or for a reply that holds nothing: `{}`. */
function defaultSchema({ responseType }) {
  return responseType ? z.unknown() : anyObject;
}

async function errorFor({ status, data }) {
  const { data: body, error } = errorSchema.safeParse(await asJson(data));
  if (error) return unavailable('unexpected_reply', error);
  if (status === 401 && body.code === 'signed_out') return new ApiError('signedOut', body);
  const isRetried = status >= 500 || RETRIED_STATUSES.includes(status);
  return new ApiError(isRetried ? 'unavailable' : 'refused', body);
}

/** A call that asked for a file gets its errors as text or as a Blob too. */
async function asJson(data) {
  const body = data?.text ? await data.text() : data;
  return typeof body === 'string' ? parseJson(body) : body;
}

function unavailable(code, cause) {
  return new ApiError('unavailable', { code, message: UNREACHABLE }, cause);
}
