import { describe, expect, test } from 'vitest';
import { ALLOW_LOOPBACK, answerWith, startCustomerServer } from '../support/customerServer.js';
import { eventWithTickets, openGate } from '../support/event.js';
import { recordTraffic } from '../support/networks.js';
import { serverForTests } from '../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });
const WELCOME = { valid: true, response: 'Welcome, Ada' };

/** An event whose service asks a customer's server, which gives `reply` for every value. */
async function eventAsking(reply, fields, rows = []) {
  const customer = await startCustomerServer(answerWith(200, JSON.stringify(reply)));
  const onlineUrl = `${customer.url}?key=k%201`;
  const event = await eventWithTickets(server, rows, { onlineUrl, ...fields });
  return { ...event, requests: customer.calls };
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

    expect(requests[0].url).toBe('/hook?key=k%201&value=a%26b%3Dc%20d');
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
