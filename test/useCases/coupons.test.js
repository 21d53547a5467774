import { describe, expect, test } from 'vitest';
import { retryScan } from '../../mobile/scanning/saveReads.js';
import { replyLost, withoutTimeout } from '../support/networks.js';
import { at, CONNECTIONS, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();
const COUPON = row('K3', '5.00 off', { uses: '3', worth: '5.00' });
const CARD = row('L1', 'Ada', { stamps: '8' });
const LOYALTY = { use: 'coupons', settings: { rewardStamps: 9 }, rows: [CARD] };
const REWARD = { input: { action: 'Reward' } };

describe.each(CONNECTIONS)('with coupons, %s,', (connection) => {
  async function stores() {
    const rows = [COUPON, row('K0', 'Old offer', { validUntil: '2027-02-28' })];
    const chain = await setUpUseCase(server, { use: 'coupons', rows, connection });
    at('03-01 09:00');
    return { ...chain, north: await chain.phoneAt('North'), south: await chain.phoneAt('South') };
  }

  async function afterThreeUses() {
    const chain = await stores();
    const { north, south } = chain;
    const uses = [
      await north.scanAt('03-01 09:00', 'K3'),
      await north.scanAt('03-01 10:00', 'K3'),
      await south.scanAt('03-02 09:00', 'K3'),
    ];
    at('03-02 10:00');
    return { ...chain, uses };
  }

  test('each use says how many are left', async () => {
    const { uses } = await afterThreeUses();

    expect(uses.map(({ details }) => details.usesLeft)).toEqual([2, 1, 0]);
  });

  test('a fourth use is a duplicate', async () => {
    const { south } = await afterThreeUses();

    expect(await south.scan('K3')).toMatchObject({ result: 'duplicate', reason: '3 of 3 used' });
  });

  test('a void gives one use back', async () => {
    const { south, uses, voidScan } = await afterThreeUses();
    await voidScan(uses[1]);

    expect(await south.scan('K3')).toMatchObject({ result: 'valid', details: { usesLeft: 0 } });
  });

  test('an expired coupon is invalid', async () => {
    const { south } = await stores();

    expect(await south.scan('K0')).toMatchObject({
      result: 'invalid',
      reason: 'Expired 28 February',
    });
  });

  test('the report has two days of redemptions and their value by store', async () => {
    const { south, uses, voidScan, report } = await afterThreeUses();
    await voidScan(uses[1]);
    await south.scan('K3');

    expect((await report()).rows).toMatchObject([
      { label: 'North', redemptions: 1, value: '5.00' },
      { label: 'South', redemptions: 2, value: '10.00', conflicts: 0 },
    ]);
  });
});

test('Reward does not redeem a coupon', async () => {
  const { phoneAt } = await setUpUseCase(server, { use: 'coupons', rows: [COUPON] });
  const till = await phoneAt('North');

  expect(await till.scan('K3', REWARD)).toMatchObject({
    result: 'invalid',
    reason: 'Not a loyalty card',
  });
});

test('offline uses of a coupon that was deleted since are no conflict', async () => {
  const { admin, service, importFile } = await setUpUseCase(server, {
    use: 'coupons',
    rows: [COUPON],
  });
  const upload = (scannedAt, usesLeft) =>
    admin.scan(service, 'K3', { offline: true, result: 'valid', scannedAt, details: { usesLeft } });
  await importFile('value\nK9', { missing: 'delete' });
  await upload('2020-03-01T09:00:00Z', 2);

  expect((await upload('2020-03-01T10:00:00Z', 1)).conflict).toBe(false);
});

test('50 phones racing on a three-use coupon get exactly three Valid', async () => {
  const day = await setUpUseCase(server, { use: 'coupons', rows: [COUPON] });
  const tills = await Promise.all(
    Array.from({ length: 50 }, (unused, index) => day.phoneAt(`Till ${index}`)),
  );
  for (const { handset } of tills) handset.network = withoutTimeout;

  const scans = await Promise.all(tills.map((till) => till.read(['K3'])));

  expect(scans.flat().filter(({ result }) => result === 'valid')).toHaveLength(3);
});

describe.each(CONNECTIONS)('with stamps given %s,', (connection) => {
  async function cafe(choice) {
    const shop = await setUpUseCase(server, { ...LOYALTY, connection, ...choice });
    return { ...shop, till: await shop.phoneAt('North') };
  }

  async function withFullCard() {
    const shop = await cafe();
    const stamp = await shop.till.scanAt('03-01 09:00', 'L1');
    at('03-01 09:01');
    return { ...shop, stamp };
  }

  async function afterSpentStampIsVoided() {
    const shop = await withFullCard();
    await shop.till.read(['L1'], REWARD);
    await shop.voidScan(shop.stamp);
    return shop;
  }

  test('a reward needs enough stamps', async () => {
    const { till } = await cafe();

    expect(await till.read(['L1'], REWARD)).toMatchObject([
      { result: 'invalid', reason: 'Needs 9, has 8' },
    ]);
  });

  test.each([
    [10, '9 of 10 stamps'],
    [9, 'A reward is due'],
    [5, 'A reward is due'],
  ])('the ninth stamp of %i says "%s"', async (rewardStamps, headline) => {
    const { till, card } = await cafe({ settings: { rewardStamps } });

    expect(card(await till.scan('L1')).headline).toBe(headline);
  });

  test('a second stamp a minute later is a duplicate', async () => {
    const { till } = await withFullCard();

    expect(await till.scan('L1')).toMatchObject({
      result: 'duplicate',
      reason: '10 minutes between stamps',
    });
  });

  test('a reward empties the card', async () => {
    const { till, report } = await withFullCard();

    const [reward] = await till.read(['L1'], REWARD);

    expect(reward).toMatchObject({ result: 'valid', details: { balance: 0 } });
    expect((await report({ view: 'balances' })).rows).toMatchObject([{ code: 'L1', balance: 0 }]);
  });

  test('voiding a stamp that was spent leaves the balance at 0', async () => {
    const { report } = await afterSpentStampIsVoided();

    expect((await report({ view: 'balances' })).rows).toMatchObject([{ balance: 0 }]);
  });

  test("the next day's stamp then makes 1, on the card and in the report", async () => {
    const { till, report } = await afterSpentStampIsVoided();

    const { details } = await till.scanAt('03-02 09:00', 'L1');

    expect([details, ...(await report({ view: 'balances' })).rows]).toMatchObject([
      { balance: 1 },
      { balance: 1 },
    ]);
  });
});

describe('a reward whose reply was lost', () => {
  async function askForReward() {
    const day = await setUpUseCase(server, {
      ...LOYALTY,
      rows: [row('L1', 'Ada', { stamps: '20' })],
    });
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

test('a stamp that is refused shows no balance with it', async () => {
  const { phoneAt, card } = await setUpUseCase(server, LOYALTY);
  const till = await phoneAt('North');
  await till.scanAt('03-01 09:00', 'L1');

  expect(card(await till.scanAt('03-01 09:01', 'L1')).facts).toEqual([]);
});
