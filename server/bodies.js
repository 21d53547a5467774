import { SECOND_MS } from '@scanstead/core/common/days.js';
import { KB, MB } from '@scanstead/core/common/limits.js';
import { formatCount } from '@scanstead/core/common/text.js';
import { ANYONE } from './auth/authenticate.js';
import { Refusal } from './errors.js';

/** Enough for a SAML reply with its certificates and groups. */
const BYTES_BEFORE_SIGN_IN = 256 * KB;
const USUAL_BYTES = 2 * MB;
const BYTES_OF_A_BATCH = 16 * MB;
const ROUTES_WITH_BATCHES = [
  '/scans',
  '/runs',
  '/databases/:id/values',
  '/databases/:id/values/delete',
];

/** Each object or array is one character of JSON, and a hundred bytes or more once it is parsed. */
const MAX_OBJECTS_AND_ARRAYS = 250_000;
const STALLED_MS = 30 * SECOND_MS;

/** Limits how large a request's body may be, and how long it may stall. */
export function limitBodies(app, { stalledMs = STALLED_MS }) {
  app.addHook('onRoute', (route) => {
    route.bodyLimit ??= bodyLimitOf(route);
  });

  app.addHook('onRequest', async (request, reply) => {
    reply.raw.setTimeout(stalledMs, () => {
      if (!request.raw.complete) request.raw.destroy();
    });
  });

  const { onProtoPoisoning, onConstructorPoisoning } = app.initialConfig;
  const parseJson = app.getDefaultJsonParser(onProtoPoisoning, onConstructorPoisoning);
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Scripts often send the JSON content type with every call, also one that needs no body.
    if (text === '') done(null, {});
    else if (hasTooManyObjects(text)) done(tooManyObjects());
    else parseJson(request, text, done);
  });
}

function bodyLimitOf({ url, config }) {
  if (config?.access === ANYONE.access) return BYTES_BEFORE_SIGN_IN;
  return ROUTES_WITH_BATCHES.includes(url) ? BYTES_OF_A_BATCH : USUAL_BYTES;
}

function hasTooManyObjects(json) {
  const opening = /[[{]/g;
  let count = 0;
  while (count <= MAX_OBJECTS_AND_ARRAYS && opening.test(json)) count += 1;
  return count > MAX_OBJECTS_AND_ARRAYS;
}

function tooManyObjects() {
  const most = formatCount(MAX_OBJECTS_AND_ARRAYS);
  return new Refusal(413, 'too_large', `A request can hold at most ${most} objects and arrays.`);
}
