import { API_TIMEOUT_MS } from '@scanstead/core/limits.js';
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
  constructor(kind, { code, message, field }) {
    super(message);
    Object.assign(this, { name: 'ApiError', kind, code, field });
  }
}

/**
 * The API client of phone and console. Each method resolves to the reply's body or throws an
 * ApiError. Options are axios's, and `schema`, which the body must satisfy.
 */
export function createApi({ baseUrl, getToken, onSignedOut, adapter }) {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: API_TIMEOUT_MS,
    validateStatus: null,
  });

  function send(request) {
    const deadline = Date.now() + (request.timeout ?? API_TIMEOUT_MS);
    return http.request(request).catch(({ code }) => {
      // Android reports its timeout as a plain network error.
      const timedOut = TIMEOUT_CODES.includes(code) || Date.now() >= deadline;
      throw unavailable(timedOut ? 'timed_out' : 'unreachable');
    });
  }

  async function call({ schema, headers, ...request }) {
    const token = getToken();
    const authorization = token ? `Bearer ${token}` : undefined;
    const reply = await send({ ...request, headers: { authorization, ...headers } });

    if (reply.status === 200) return bodyOf(reply, schema ?? defaultSchema(request));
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

    /** A GET to someone else's server, which never sees our token. No cache may answer for it. */
    async getElsewhere(url, { schema, ...options }) {
      const headers = { 'cache-control': 'no-cache' };
      const reply = await send({ ...options, method: 'GET', url, headers });
      if (reply.status !== 200) throw unavailable('unexpected_reply');
      return bodyOf(reply, schema);
    },
  };
}

function defaultSchema({ responseType }) {
  return responseType ? z.unknown() : anyObject;
}

function bodyOf({ data }, schema) {
  const parsed = schema.safeParse(data);
  if (!parsed.success) throw unavailable('unexpected_reply');
  return parsed.data;
}

async function errorFor({ status, data }) {
  const body = errorSchema.safeParse(await asJson(data)).data;
  if (!body) return unavailable('unexpected_reply');
  if (status === 401 && body.code === 'signed_out') return new ApiError('signedOut', body);
  const isRetried = status >= 500 || RETRIED_STATUSES.includes(status);
  return new ApiError(isRetried ? 'unavailable' : 'refused', body);
}

/** A call that asked for a file gets its errors as text or as a Blob too. */
async function asJson(data) {
  const body = data?.text ? await data.text() : data;
  if (typeof body !== 'string') return body;
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

function unavailable(code) {
  return new ApiError('unavailable', { code, message: UNREACHABLE });
}
