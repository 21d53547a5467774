import { once } from 'node:events';
import { request } from 'node:http';
import { MB } from '@scanstead/core/common/limits.js';
import { expect, test } from 'vitest';
import { adminWithService, newAdmin, scanOf } from '../support/callers.js';
import { send } from '../support/dataFlow.js';
import { serverForTests } from '../support/server.js';

const server = serverForTests({ externals: { stalledMs: 2_000 } });
const JSON_TYPE = { 'content-type': 'application/json' };

/** Announces a body of this size, and sends only its first character. */
function startPosting(path, bytes) {
  const headers = { ...JSON_TYPE, 'content-length': bytes };
  const posting = request(server.url + path, { method: 'POST', headers });
  posting.write('[');
  return posting;
}

test.each([
  ['/auth/login', 413],
  ['/scans', 401],
  ['/nowhere', 413],
])('16 MB for %s with no token gets %i before it has been sent', async (path, status) => {
  const posting = startPosting(path, 16 * MB);

  const [reply] = await once(posting, 'response');

  reply.destroy();
  expect(reply.statusCode).toBe(status);
});

test('a body that stalls is cut off', async () => {
  const [error] = await once(startPosting('/auth/login', 100), 'error');

  expect(error.code).toBe('ECONNRESET');
});

test('a million nested arrays from a signed-in user are refused by a limit', async () => {
  const body = '['.repeat(1_000_000) + ']'.repeat(1_000_000);
  const options = { method: 'POST', headers: JSON_TYPE, body };

  const reply = await send(server, await newAdmin(server), '/scans', options);

  expect((await reply.json()).message).toMatch(/at most 250,000 objects and arrays/);
});

test('a full batch of the longest values is taken', async () => {
  const { admin, service } = await adminWithService(server);
  const scans = Array.from({ length: 200 }, () => scanOf(service, '€'.repeat(8_000)));

  const stored = await admin.postScans(scans);

  expect(stored.filter(({ result }) => result === 'recorded')).toHaveLength(200);
});
