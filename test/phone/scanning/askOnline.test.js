import { describe, expect, test } from 'vitest';
import { ALLOW_LOOPBACK, answerWith, startCustomerServer } from '../../support/customerServer.js';
import { eventWithTickets, openGate } from '../../support/event.js';
import { recordTraffic } from '../../support/networks.js';
import { timeoutError } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });
const WELCOME = { valid: true, response: 'Welcome, Ada' };

/** An event whose service asks a customer's server, which gives `reply` for every value. */
function eventAsking(reply, fields, rows) {
  return eventAnswering(answerWith(200, JSON.stringify(reply)), fields, rows);
}

async function eventAnswering(answer, fields, rows = []) {
  const customer = await startCustomerServer(answer);
  const onlineUrl = `${customer.url}?key=k%201`;
  const event = await eventWithTickets(server, rows, { onlineUrl, ...fields });
  return { ...event, customer, requests: customer.calls };
}

describe('hybrid', () => {
  const hybrid = { validation: 'hybrid' };

  test('a value that is absent on the phone but present online is validated by the server', async () => {
    const { service, north, saveRows } = await eventWithTickets(server, [], hybrid);
    await saveRows([{ value: 'LATE', response: 'Bought at the door' }]);

    const scan = await north.scan(service, 'LATE');

    expect(scan).toMatchObject({
      result: 'valid',
      response: 'Bought at the door',
      validatedBy: 'server',
    });
  });

  test('a value that is nowhere is not in the database', async () => {
    const { service, north } = await eventWithTickets(server, [], hybrid);

    expect(await north.scan(service, 'FORGED')).toMatchObject({
      result: 'invalid',
      reason: 'Not in database',
    });
  });

  test('offline, a miss is invalid and says that it was validated offline', async () => {
    const { service, north } = await eventWithTickets(server, [], hybrid);
    await north.goOffline();

    expect(await north.scan(service, 'LATE')).toMatchObject({
      result: 'invalid',
      reason: 'Validated offline',
    });
  });

  test("a miss is put to the customer's server", async () => {
    const { service, north } = await eventAsking(WELCOME, hybrid);

    const scan = await north.scan(service, 'LATE');

    expect(scan).toMatchObject({
      result: 'valid',
      response: 'Welcome, Ada',
      validatedBy: 'third-party',
    });
  });

  test("a row that is marked invalid is not put to the customer's server", async () => {
    const { service, north, requests } = await eventAsking(WELCOME, hybrid, [
      { value: 'T1', status: 'invalid' },
    ]);

    await north.scan(service, 'T1');

    expect(requests).toEqual([]);
  });

  test("when the customer's server gives no answer the phone's copy decides", async () => {
    const { service, north } = await eventAsking('Down for maintenance', hybrid);

    expect(await north.scan(service, 'LATE')).toMatchObject({
      result: 'invalid',
      reason: 'Validated offline',
    });
  });
});

describe('url', () => {
  const direct = { validation: 'url', databaseId: null };

  test("the customer's refusal is shown with its reason", async () => {
    const { service, north } = await eventAsking({ valid: false, response: 'Expired' }, direct);

    const scan = await north.scan(service, 'T1');

    expect(scan).toMatchObject({
      result: 'invalid',
      reason: 'Expired',
      validatedBy: 'third-party',
    });
  });

  test("the value is encoded, and the address's own parameters are kept", async () => {
    const { service, north, requests } = await eventAsking(WELCOME, direct);

    await north.scan(service, 'a&b=c d');

    expect(requests[0].url).toMatch(/^\/hook\?key=k%201&value=a%26b%3Dc%20d&scanId=/);
  });

  test("the customer's server never sees the operator's token", async () => {
    const { service, north, requests } = await eventAsking(WELCOME, direct);

    await north.scan(service, 'T1');

    expect(requests[0].headers.authorization).toBeUndefined();
  });

  test("the customer's server is given 5 s", async () => {
    const { service, north } = await eventAsking(WELCOME, direct);
    const traffic = recordTraffic(north);

    await north.scan(service, 'T1');

    expect(traffic[0].request.timeout).toBe(5000);
  });

  test('our server still decides duplicates', async () => {
    const { admin, service, north } = await eventAsking(WELCOME, direct);
    const south = await openGate(server, { admin, service }, 'South gate');
    await north.scan(service, 'T1');

    expect((await south.scan(service, 'T1')).result).toBe('duplicate');
  });

  test('a reply whose "valid" is not a boolean admits nobody in green', async () => {
    const { service, north } = await eventAsking({ valid: 'false' }, direct);

    expect(await north.scan(service, 'T1')).toMatchObject({
      result: 'recorded',
      reason: 'Validated offline',
    });
  });

  test('offline and with no database, the scan is only recorded', async () => {
    const { service, north } = await eventAsking(WELCOME, direct);
    await north.goOffline();

    expect(await north.scan(service, 'T1')).toMatchObject({
      result: 'recorded',
      reason: 'Validated offline',
    });
  });

  test("offline, the service's database decides", async () => {
    const { service, north } = await eventAsking(WELCOME, { validation: 'url' }, ['T1']);
    await north.goOffline();

    expect(await north.scan(service, 'T1')).toMatchObject({
      result: 'valid',
      reason: 'Validated offline',
    });
  });
});

describe.each([
  ['url', { validation: 'url', databaseId: null }],
  ['hybrid', { validation: 'hybrid' }],
])('on a %s service', (name, fields) => {
  test.each([403, 404])('a refusal with status %i is Invalid, with its text', async (status) => {
    const banned = answerWith(status, '{ "valid": false, "response": "Banned" }');
    const { service, north } = await eventAnswering(banned, fields);

    expect(await north.scan(service, 'T1')).toMatchObject({
      result: 'invalid',
      reason: 'Banned',
      validatedBy: 'third-party',
    });
  });

  test.each([
    ['status 500', answerWith(500)],
    ['not JSON', answerWith(200, '<valid>true</valid>')],
  ])('a reply that is %s leaves the scan unchecked, with Retry', async (cause, answer) => {
    const { service, north } = await eventAnswering(answer, fields);

    const [outcome] = await north.read(service, ['T1']);

    expect(outcome).toMatchObject({
      canRetry: true,
      scan: { unchecked: true, uncheckedReason: expect.stringContaining(cause), offline: false },
    });
  });

  test('a check that times out leaves the scan unchecked', async () => {
    const { service, north } = await eventAsking(WELCOME, fields);
    north.network = () => Promise.reject(timeoutError());

    const scan = await north.scan(service, 'T1');

    expect(scan.uncheckedReason).toMatch(/no reply within \d+ s/);
  });

  test("the customer's server is told the scan, the service, the user and the station", async () => {
    const { service, north, customer } = await eventAsking(WELCOME, fields);

    const { id, username } = await north.scan(service, 'T1');

    expect(Object.fromEntries(new URL(customer.calls[0].url, customer.url).searchParams)).toEqual({
      key: 'k 1',
      value: 'T1',
      scanId: id,
      serviceId: service.id,
      username,
      station: 'North gate',
    });
  });

  test('the codes of a burst are asked about side by side', async () => {
    const held = [];
    function answerOnlyAllThree(response) {
      if (held.push(response) === 3) held.forEach(answerWith(200, JSON.stringify(WELCOME)));
    }
    const { service, north } = await eventAnswering(answerOnlyAllThree, fields);

    const scans = await Promise.all(['T1', 'T2', 'T3'].map((value) => north.scan(service, value)));

    expect(scans.map(({ result }) => result)).toEqual(['valid', 'valid', 'valid']);
  });
});

describe('a code that got in unchecked', () => {
  async function afterUncheckedEntry() {
    const event = await eventAnswering(answerWith(500), { validation: 'url', databaseId: null });
    return { ...event, entry: await event.north.scan(event.service, 'T1') };
  }

  test('is not said to be validated by the server', async () => {
    const { entry } = await afterUncheckedEntry();

    expect(entry).toMatchObject({ result: 'recorded', validatedBy: 'device' });
  });

  test("shows the customer's later refusal", async () => {
    const { service, north, customer } = await afterUncheckedEntry();
    customer.answer = answerWith(200, '{ "valid": false, "response": "Forged" }');

    expect(await north.scan(service, 'T1')).toMatchObject({ result: 'invalid', reason: 'Forged' });
  });

  test('is a duplicate if the customer later says that it is valid', async () => {
    const { service, north, customer } = await afterUncheckedEntry();
    customer.answer = answerWith(200, JSON.stringify(WELCOME));

    expect((await north.scan(service, 'T1')).result).toBe('duplicate');
  });
});
