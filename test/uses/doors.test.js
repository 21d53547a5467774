import { beforeAll, describe, expect, test } from 'vitest';
import { at, CONNECTIONS, instant, row, serverWithClock, setUpUse } from './workday.js';

const server = serverWithClock();
const IN = { input: { direction: 'In' } };
const OUT = { input: { direction: 'Out' } };

describe.each(CONNECTIONS)('ticket checks, %s', (connection) => {
  const WEEKEND = { type: 'Weekend', validFrom: '10.07.2027', validUntil: '11 July 2027' };
  const SATURDAY = { from: '2027-07-10', to: '2027-07-10' };
  const seen = {};
  let day;

  beforeAll(async () => {
    const rows = [
      ...['T1', 'T4', 'T5'].map((ticket) => row(ticket, `Holder of ${ticket}`, WEEKEND)),
      row('T2', 'Refunded', WEEKEND, 'invalid'),
      row('T3', 'Holder of T3', { validFrom: '2027-07-11', validUntil: '2027-07-11' }),
    ];
    day = await setUpUse(server, {
      use: 'tickets',
      limit: { per: 'day', dayStartsAt: 5 },
      rows,
      connection,
    });
    const [a, b] = [await day.phoneAt('Gate A'), await day.phoneAt('Gate B')];
    at('07-10 18:00');
    seen.first = await a.scan('T1');
    at('07-10 18:02');
    seen.second = await b.scan('T1');
    at('07-10 18:05');
    seen.refunded = [await a.scan('T2'), await a.scan('T2')];
    at('07-10 18:10');
    seen.early = await a.scan('T3');
    await Promise.all([a.handset.goOffline(), b.handset.goOffline()]);
    at('07-10 19:00');
    seen.cutOff = await a.read(['T4']);
    at('07-10 19:01');
    seen.cutOff.push(...(await b.read(['T4'])));
    await a.handset.goOnline();
    await b.handset.goOnline();
    at('07-11 00:30');
    seen.afterMidnight = await a.scan('T1');
    at('07-11 12:00');
    seen.sunday = await a.scanBatch(['T1', 'T3']);
  });

  test('a ticket is valid the first time', () => {
    expect(seen.first.result).toBe('valid');
  });

  test('a second gate is told when and where it was used', () => {
    expect(seen.second).toMatchObject({
      result: 'duplicate',
      lastUse: { scannedAt: instant('07-10 18:00'), station: 'Gate A' },
    });
  });

  test("a duplicate still shows the ticket's details", () => {
    expect(day.card(seen.second)).toMatchObject({
      title: 'Holder of T1',
      facts: [{ value: 'Weekend' }],
    });
  });

  test('a refunded ticket is invalid both times', () => {
    expect(seen.refunded).toMatchObject(Array(2).fill({ result: 'invalid', reason: 'Refunded' }));
  });

  test("Sunday's ticket is refused on Saturday", () => {
    expect(seen.early).toMatchObject({ result: 'invalid', reason: 'Not valid until Sunday' });
  });

  test('two offline gates both admit a ticket, and one entry is reported as double', async () => {
    const { rows } = await day.report({ ...SATURDAY, view: 'doubleEntries' });
    expect(seen.cutOff.map(({ result }) => result)).toEqual(['valid', 'valid']);
    expect(rows).toMatchObject([{ code: 'T4', station: 'Gate B', status: 'Conflict' }]);
  });

  test('half past midnight is still Saturday', () => {
    expect(seen.afterMidnight.result).toBe('duplicate');
  });

  test('both tickets are valid on Sunday', () => {
    expect(seen.sunday.map(({ result }) => result)).toEqual(['valid', 'valid']);
  });

  test("Saturday's figures count guests and scans", async () => {
    const { figures } = await day.report(SATURDAY);
    expect(figures).toMatchObject({ expected: 3, arrived: 2, noShows: 1 });
    expect(figures).toMatchObject({ scans: 8, accepted: 3, conflicts: 1 });
    expect(figures).toMatchObject({ duplicates: 2, invalid: 3 });
  });

  test('the no-show is named', async () => {
    expect((await day.report({ ...SATURDAY, view: 'noShows' })).rows).toMatchObject([
      { code: 'T5' },
    ]);
  });

  test('the chart has the arrivals of each local hour', async () => {
    expect((await day.report(SATURDAY)).chart.points).toEqual([
      { label: '10 Jul 18:00', values: { entries: 1 } },
      { label: '10 Jul 19:00', values: { entries: 2 } },
    ]);
  });

  test('the gate that has not synced since Saturday ended is named', async () => {
    expect((await day.report(SATURDAY)).unsyncedPhones).toMatchObject([{ station: 'Gate B' }]);
  });
});

describe.each(CONNECTIONS)('access control, %s', (connection) => {
  const STEPS = [
    ['08:00', 'B1', IN, { result: 'valid' }],
    ['08:01', 'B1', IN, { result: 'invalid', reason: 'Inside since 08:00' }],
    ['08:05', 'B2', IN, { result: 'invalid', reason: 'No Lab access' }],
    ['08:06', 'B3', IN, { result: 'invalid', reason: 'Expired 28 February' }],
    ['19:30', 'B1', OUT, { result: 'valid' }],
    ['19:35', 'B1', IN, { result: 'invalid', reason: 'Outside hours' }],
  ];
  const seen = {};
  let day;

  beforeAll(async () => {
    const rows = [
      row('B1', 'Ada', { zones: 'Office, lab' }),
      row('B2', 'Ben', { zones: 'Office' }),
      row('B3', 'Cem', { zones: 'Lab', validUntil: '28/02/2027' }),
    ];
    const settings = { zone: 'Lab', days: 'Mon–Fri', opensAt: '7:00', closesAt: '7 pm' };
    day = await setUpUse(server, { use: 'access', settings, rows, connection });
    const door = await day.phoneAt('Lab door');
    for (const [time, badge, capture] of STEPS) {
      at(`03-01 ${time}`);
      seen[time] = await door.scan(badge, capture);
    }
  });

  test.each(STEPS)('at %s, %s gets its verdict', (time, badge, capture, verdict) => {
    expect(seen[time]).toMatchObject(verdict);
  });

  test('the fire roll at noon names who is inside', async () => {
    const { rows } = await day.report({ at: instant('03-01 12:00') });
    expect(rows).toMatchObject([{ name: 'Ada', time: instant('03-01 08:00') }]);
  });

  test('in the evening nobody is inside, after four refusals', async () => {
    const { figures } = await day.report({ at: instant('03-01 20:00') });
    expect(figures).toMatchObject({ inside: 0, refusals: 4, conflicts: 0 });
  });
});

describe('a door that uploads late', () => {
  async function afterOfflineEntry() {
    const day = await setUpUse(server, { use: 'access', rows: [row('B1', 'Ada')] });
    const [back, front] = [await day.phoneAt('Back'), await day.phoneAt('Front')];
    await back.handset.goOffline();
    at('03-01 08:00');
    await back.read(['B1'], IN);
    return { day, back, front };
  }

  test('is in no conflict with an entry that was made hours later', async () => {
    const { day, back, front } = await afterOfflineEntry();
    at('03-01 12:00');
    await back.read(['B1'], OUT);
    at('03-01 13:00');
    await front.scan('B1', IN);

    await back.handset.goOnline();

    expect((await day.report()).figures).toMatchObject({ conflicts: 0, inside: 1 });
  });

  test('is in conflict when the badge got in at another door two minutes later', async () => {
    const { day, back, front } = await afterOfflineEntry();
    at('03-01 08:02');
    await front.scan('B1', IN);

    await back.handset.goOnline();

    expect((await day.report()).figures.conflicts).toBe(1);
  });
});
