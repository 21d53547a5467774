import { describe, expect, test } from 'vitest';
import { answerScans } from '../../../mobile/scanning/changeScans.js';
import { retryScan } from '../../../mobile/scanning/saveReads.js';
import { ALLOW_LOOPBACK, answerWith, startCustomerServer } from '../../support/customerServer.js';
import { eventWithTickets } from '../../support/event.js';
import { dropped, onlyFor } from '../../support/networks.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });
const forged = answerWith(200, '{ "valid": false, "response": "Forged" }');
const welcome = answerWith(200, '{ "valid": true }');
const DIRECT = { validation: 'url', databaseId: null };

async function afterUncheckedScan(fields) {
  const customer = await startCustomerServer(answerWith(500));
  const event = await eventWithTickets(server, [], { onlineUrl: customer.url, ...fields });
  const [outcome] = await event.north.read(event.service, ['T1']);
  await event.north.sync();

  function retryWith(answer) {
    customer.answer = answer;
    return retryScan(event.north.phone, event.service, outcome);
  }
  return { ...event, customer, id: outcome.scan.id, retryWith };
}

describe.each([
  ['a url service', DIRECT],
  ['a url service that allows duplicates', { ...DIRECT, duplicates: 'allow' }],
  ['a hybrid service', { validation: 'hybrid' }],
])('Retry of an unchecked scan on %s', (name, fields) => {
  test.each([
    ['valid', welcome],
    ['invalid', forged],
  ])('makes that same scan %s, on the card and on the server', async (result, answer) => {
    const { service, north, id, retryWith } = await afterUncheckedScan(fields);

    const { scan } = await retryWith(answer);

    await north.sync();
    const checked = { id, result, unchecked: false, offline: false };
    expect([scan, ...(await scansOnServer(server, service))]).toMatchObject([checked, checked]);
  });

  test('can be tried again if it fails', async () => {
    const { retryWith } = await afterUncheckedScan(fields);

    expect(await retryWith(answerWith(500))).toMatchObject({
      canRetry: true,
      scan: { unchecked: true },
    });
  });
});

test("the customer's server sees a Retry under the same scan id", async () => {
  const { customer, id, retryWith } = await afterUncheckedScan(DIRECT);

  await retryWith(welcome);

  const call = { url: expect.stringContaining(`scanId=${id}`) };
  expect(customer.calls).toMatchObject([call, call]);
});

test('an answer that Retry gets while our server is away reaches it later', async () => {
  const { service, north, retryWith } = await afterUncheckedScan(DIRECT);
  north.network = onlyFor('/scans', dropped);
  await retryWith(forged);

  await north.goOnline();

  expect(await scansOnServer(server, service)).toMatchObject([
    { reason: 'Forged', unchecked: false },
  ]);
});

test('Retry keeps the answers that were given meanwhile', async () => {
  const questions = [{ id: 'seat', type: 'text', prompt: 'Seat' }];
  const { service, north, id, retryWith } = await afterUncheckedScan({ ...DIRECT, questions });
  await answerScans(north.phone, [id], service.questions, [{ questionId: 'seat', value: '4' }]);

  const { scan } = await retryWith(welcome);

  expect(scan).toMatchObject({ result: 'valid', answers: [{ value: '4' }] });
});
