import { beforeAll, describe, expect, test } from 'vitest';
import { removeLine } from '../../mobile/scanning/runs.js';
import { retryScan } from '../../mobile/scanning/saveReads.js';
import { ALLOW_LOOPBACK, startCustomerServer } from '../support/customerServer.js';
import { replyLost, withoutTimeout } from '../support/networks.js';
import { at, CONNECTIONS, row, serverWithClock, setUpUse } from './workday.js';

const server = serverWithClock(ALLOW_LOOPBACK);
const COUPON = row('K3', '5.00 off', { uses: '3', worth: '5.00' });
const CARD = row('L1', 'Ada', { stamps: '8' });
const LOYALTY = { use: 'coupons', settings: { rewardStamps: 9 }, rows: [CARD] };
const REWARD = { input: { action: 'Reward' } };

describe.each(CONNECTIONS)('coupons, %s', (connection) => {
  const seen = {};
  let day;

  beforeAll(async () => {
    const rows = [COUPON, row('K0', 'Old offer', { validUntil: '2027-02-28' })];
    day = await setUpUse(server, { use: 'coupons', rows, connection });
    const [north, south] = [await day.phoneAt('North'), await day.phoneAt('South')];
    at('03-01 09:00');
    seen.uses = [await north.scan('K3'), await north.scan('K3'), await south.scan('K3')];
    seen.fourth = await south.scan('K3');
    await day.admin.post(`/scans/${seen.uses[1].id}/void`, { reason: 'Rung up twice' });
    seen.afterVoid = await south.scan('K3');
    seen.expired = await south.scan('K0');
  });

  test('each use says how many are left', () => {
    expect(seen.uses.map(({ details }) => details.usesLeft)).toEqual([2, 1, 0]);
  });

  test('a fourth use is a duplicate', () => {
    expect(seen.fourth).toMatchObject({ result: 'duplicate', reason: '3 of 3 used' });
  });

  test('a void gives one use back', () => {
    expect(seen.afterVoid).toMatchObject({ result: 'valid', details: { usesLeft: 0 } });
  });

  test('an expired coupon is invalid', () => {
    expect(seen.expired).toMatchObject({ result: 'invalid', reason: 'Expired 28 February' });
  });

  test('the report has redemptions and their value by store', async () => {
    expect((await day.report()).rows).toMatchObject([
      { label: 'North', redemptions: 1, value: '5.00' },
      { label: 'South', redemptions: 2, value: '10.00', conflicts: 0 },
    ]);
  });
});

test('50 phones racing on a three-use coupon get exactly three Valid', async () => {
  const day = await setUpUse(server, { use: 'coupons', rows: [COUPON] });
  const tills = await Promise.all(
    Array.from({ length: 50 }, (unused, index) => day.phoneAt(`Till ${index}`)),
  );
  for (const { handset } of tills) handset.network = withoutTimeout;

  const scans = await Promise.all(tills.map((till) => till.read(['K3'])));

  expect(scans.flat().filter(({ result }) => result === 'valid')).toHaveLength(3);
});

describe.each(CONNECTIONS)('loyalty, with stamps given %s', (connection) => {
  const seen = {};
  let day;

  beforeAll(async () => {
    day = await setUpUse(server, { ...LOYALTY, connection });
    const till = await day.phoneAt('North');
    at('03-01 08:59');
    [seen.tooSoon] = await till.read(['L1'], REWARD);
    at('03-01 09:00');
    seen.stamp = await till.scan('L1');
    at('03-01 09:01');
    seen.secondStamp = await till.scan('L1');
    at('03-01 09:02');
    [seen.reward] = await till.read(['L1'], REWARD);
  });

  test('a reward needs enough stamps', () => {
    expect(seen.tooSoon).toMatchObject({ result: 'invalid', reason: 'Needs 9, has 8' });
  });

  test('a stamp adds to the balance', () => {
    expect(day.card(seen.stamp).headline).toBe('9 of 9 stamps');
  });

  test('a second stamp a minute later is a duplicate', () => {
    expect(seen.secondStamp).toMatchObject({
      result: 'duplicate',
      reason: '10 minutes between stamps',
    });
  });

  test('a reward empties the card', async () => {
    expect(seen.reward).toMatchObject({ result: 'valid', details: { balance: 0 } });
    expect((await day.report({ view: 'balances' })).rows).toMatchObject([
      { code: 'L1', balance: 0 },
    ]);
  });
});

describe('a reward whose reply was lost', () => {
  async function askForReward() {
    const day = await setUpUse(server, { ...LOYALTY, rows: [row('L1', 'Ada', { stamps: '20' })] });
    const { handset } = await day.phoneAt('North');
    const working = handset.network;
    handset.network = replyLost;
    const [unanswered] = await handset.read(day.service, ['L1'], REWARD);
    handset.network = working;
    return { day, handset, unanswered };
  }

  test('is not given, and offers Retry', async () => {
    const { unanswered } = await askForReward();

    expect(unanswered).toMatchObject({ canRetry: true, scan: { result: 'invalid' } });
  });

  test('is paid once on Retry, under the same id', async () => {
    const { day, handset, unanswered } = await askForReward();

    const { scan } = await retryScan(handset.phone, day.service, unanswered);

    expect(scan).toMatchObject({
      id: unanswered.scan.id,
      result: 'valid',
      details: { balance: 11 },
    });
  });
});

describe.each(CONNECTIONS)('scan-to-order, %s', (connection) => {
  const LINES = [
    { code: 'Gloves', units: 3, amount: '59.97' },
    { code: 'Clips', units: 24, amount: '8.40' },
    { code: 'Rope', units: 0.5, amount: '1.01' },
  ];
  let seen;
  let day;

  async function takeOrder(postbackUrl) {
    const rows = [
      row('Gloves', '', { price: '19.99' }),
      row('Clips', '', { price: '0.35', multiple: '12' }),
      row('Rope', '', { price: '2.01', unit: 'metre' }),
      row('Tape', '', { price: '4.00' }),
    ];
    const shop = await setUpUse(server, { use: 'orders', rows, connection });
    await shop.admin.patch(`/services/${shop.service.id}`, { postbackUrl });
    const seller = await shop.phoneAt('Counter');
    let seconds = 0;
    function order(item, quantity) {
      seconds += 1;
      at('03-01 09:00', seconds);
      return seller.scan(item, { input: { quantity } });
    }
    at('03-01 09:00');
    await seller.startRun({ customer: 'C42' });
    await order('Gloves', '2');
    await order('Gloves', '1');
    const oddClips = await order('Clips', '20');
    await order('Clips', '24');
    await seller.handset.restart();
    await order('Rope', '0,5');
    await order('Tape', '1');
    await seller.act((phone, run) => removeLine(phone, run, 'Tape'));
    const basket = await seller.runSummary();
    await seller.closeRun();
    return { shop, oddClips, basket };
  }

  beforeAll(async () => {
    seen = await takeOrder();
    day = seen.shop;
    at('03-02 09:00');
    await day.saveRows([row('Gloves', '', { price: '25.00' })]);
  });

  test('a quantity that is no multiple is refused', () => {
    expect(seen.oddClips).toMatchObject({ result: 'invalid', reason: 'Sold in multiples of 12' });
  });

  test('the basket has one line an item, each rounded half up', () => {
    expect(seen.basket).toMatchObject({ lines: LINES, total: '69.38' });
  });

  test('closing sends one postback with the three lines', async () => {
    const customer = await startCustomerServer();
    const { shop } = await takeOrder(customer.url);

    const { body } = await customer.heard('run.completed');

    const { postbacks } = await shop.admin.get('/postbacks');
    expect(body).toMatchObject({ lines: LINES, total: '69.38' });
    expect(postbacks.filter(({ event }) => event.startsWith('run.'))).toHaveLength(1);
  });

  test("the report has the basket's lines", async () => {
    const { rows } = await day.report({ view: 'lines' });
    expect(rows.reverse()).toMatchObject(LINES);
  });

  test('a later price change leaves the total alone', async () => {
    expect((await day.report()).rows).toMatchObject([
      { customer: 'C42', lines: 3, total: '69.38', runState: 'Closed' },
    ]);
  });
});
