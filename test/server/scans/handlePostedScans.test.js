import { Webhook } from 'standardwebhooks';
import { describe, expect, test } from 'vitest';
import { newAdmin, scanOf, serviceWithRows } from '../../support/callers.js';
import {
  ALLOW_LOOPBACK,
  answerWith,
  eventually,
  neverAnswer,
  startCustomerServer,
} from '../../support/customerServer.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });
const welcome = answerWith(200, '{ "valid": true, "response": "Welcome, Ada" }');

async function serviceAsking(answer, fields = { validation: 'url', databaseId: null }) {
  const customer = await startCustomerServer(answer);
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ['LISTED'], { onlineUrl: customer.url, ...fields });
  return { admin, service, customer };
}

describe.each(['url', 'hybrid'])("a script's live scan on a %s service", (validation) => {
  test("gets the customer's answer", async () => {
    const { admin, service } = await serviceAsking(welcome, { validation });

    expect(await admin.scan(service, 'T1')).toMatchObject({
      result: 'valid',
      response: 'Welcome, Ada',
      validatedBy: 'third-party',
    });
  });

  test('is refused by a 403 that says so', async () => {
    const banned = answerWith(403, '{ "valid": false, "response": "Banned" }');
    const { admin, service } = await serviceAsking(banned, { validation });

    expect(await admin.scan(service, 'T1')).toMatchObject({ result: 'invalid', reason: 'Banned' });
  });

  test('is unchecked, with the cause, after a 500', async () => {
    const { admin, service } = await serviceAsking(answerWith(500), { validation });

    expect(await admin.scan(service, 'T1')).toMatchObject({
      unchecked: true,
      uncheckedReason: expect.stringContaining('status 500'),
    });
  });
});

test("the customer's server is told the scan, the service, the user and the station", async () => {
  const { admin, service, customer } = await serviceAsking(welcome);

  const { id } = await admin.scan(service, 'T1', { station: 'Süd & West' });

  expect(Object.fromEntries(new URL(customer.calls[0].url, customer.url).searchParams)).toEqual({
    value: 'T1',
    scanId: id,
    serviceId: service.id,
    username: admin.user.username,
    station: 'Süd & West',
  });
});

test("the query string is signed with the organisation's secret", async () => {
  const { admin, service, customer } = await serviceAsking(welcome);
  const webhook = new Webhook((await admin.get('/developer')).signingSecret);

  const { id } = await admin.scan(service, "O'Brien 1");

  const [{ url, headers }] = customer.calls;
  const sentAt = new Date(headers['webhook-timestamp'] * 1000);
  expect(headers['webhook-signature']).toBe(webhook.sign(id, sentAt, url.split('?')[1]));
});

test('a checked scan that is posted again is not asked about again', async () => {
  const { admin, service, customer } = await serviceAsking(welcome);
  const scan = scanOf(service, 'T1');
  await admin.postScans([scan]);

  await admin.postScans([scan]);

  expect(customer.calls).toHaveLength(1);
});

test('an unchecked scan that is posted again gets its answer', async () => {
  const { admin, service, customer } = await serviceAsking(answerWith(500));
  const scan = scanOf(service, 'T1');
  await admin.postScans([scan]);
  customer.answer = welcome;

  expect(await admin.postScans([scan])).toMatchObject([{ result: 'valid', unchecked: false }]);
});

test('an offline scan is not asked about', async () => {
  const { admin, service, customer } = await serviceAsking(welcome);

  await admin.scan(service, 'T1', { offline: true, result: 'recorded' });

  expect(customer.calls).toEqual([]);
});

test('scans that are asked about keep their places among those that are not', async () => {
  const { admin, service } = await serviceAsking(welcome, { validation: 'hybrid' });

  const answers = await admin.postScans(
    ['T1', 'LISTED', '', 'T1'].map((value) => scanOf(service, value)),
  );

  expect(answers).toMatchObject([
    { result: 'valid', validatedBy: 'third-party' },
    { result: 'valid', validatedBy: 'server' },
    { error: { field: 'value' } },
    { result: 'duplicate' },
  ]);
});

test('a scan that waits for the customer holds up no other scan of its code', async () => {
  const { admin, service, customer } = await serviceAsking(neverAnswer);
  const hanging = new Promise((resolve) => (customer.answer = resolve));
  const waiting = admin.scan(service, 'T1');
  await eventually(() => customer.calls.length);

  const other = await admin.scan(service, 'T1', { onlineAnswer: { valid: true } });

  welcome(await hanging);
  expect([other, await waiting]).toMatchObject([{ result: 'valid' }, { result: 'duplicate' }]);
});
