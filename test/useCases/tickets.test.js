import { beforeAll, describe, expect, test } from 'vitest';
import { at, CONNECTIONS, instant, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();
const WEEKEND = { type: 'Weekend', validFrom: '10.07.2027', validUntil: '11 July 2027' };
const SATURDAY = { from: '2027-07-10', to: '2027-07-10' };
const ROWS = [
  ...['T1', 'T4', 'T5'].map((ticket) => row(ticket, `Holder of ${ticket}`, WEEKEND)),
  row('T2', 'Refunded', WEEKEND, 'invalid'),
  row('T3', 'Holder of T3', { type: 'Day', validFrom: '2027-07-11', validUntil: '2027-07-11' }),
];

async function festival(choice) {
  const limit = { per: 'day', dayStartsAt: 5 };
  const event = await setUpUseCase(server, {
    use: 'tickets',
    on: '07-01',
    limit,
    rows: ROWS,
    ...choice,
  });
  return { ...event, gate: await event.phoneAt('Gate A') };
}

describe.each(CONNECTIONS)('a gate that is %s', (connection) => {
  test.each([
    ['admits a ticket the first time', '07-10 18:00', 'T1', { result: 'valid' }],
    [
      "refuses Sunday's ticket on Saturday",
      '07-10 18:10',
      'T3',
      { result: 'invalid', reason: 'Not valid until Sunday' },
    ],
    ["admits Sunday's ticket on Sunday", '07-11 12:00', 'T3', { result: 'valid' }],
  ])('%s', async (title, moment, ticket, verdict) => {
    const { gate } = await festival({ connection });

    expect(await gate.scanAt(moment, ticket)).toMatchObject(verdict);
  });

  test('is told when and where a ticket was used', async () => {
    const { gate, phoneAt } = await festival({ connection });
    const otherGate = await phoneAt('Gate B');
    await gate.scanAt('07-10 18:00', 'T1');

    expect(await otherGate.scanAt('07-10 18:02', 'T1')).toMatchObject({
      result: 'duplicate',
      lastUse: { scannedAt: instant('07-10 18:00'), station: 'Gate A' },
    });
  });

  test("still shows a duplicate's details", async () => {
    const { gate, card } = await festival({ connection });
    await gate.scanAt('07-10 18:00', 'T1');

    const duplicate = await gate.scanAt('07-10 18:02', 'T1');

    expect(card(duplicate)).toMatchObject({ title: 'Holder of T1', facts: [{ value: 'Weekend' }] });
  });

  test('refuses a refunded ticket the second time too', async () => {
    const { gate } = await festival({ connection });
    await gate.scanAt('07-10 18:05', 'T2');

    expect(await gate.scanAt('07-10 18:06', 'T2')).toMatchObject({
      result: 'invalid',
      reason: 'Refunded',
    });
  });

  test.each([
    ['takes half past midnight for Saturday', '07-11 00:30', 'duplicate'],
    ["admits Saturday's guest again on Sunday", '07-11 12:00', 'valid'],
  ])('%s', async (title, moment, result) => {
    const { gate } = await festival({ connection });
    await gate.scanAt('07-10 18:00', 'T1');

    expect((await gate.scanAt(moment, 'T1')).result).toBe(result);
  });
});

test.each([
  ['07-09 19:00', { result: 'invalid', reason: 'Not valid until Saturday, 18:00' }],
  ['07-10 17:59', { result: 'invalid', reason: 'Not valid until 18:00' }],
  ['07-10 18:00', { result: 'valid' }],
  ['07-11 02:00', { result: 'valid' }],
  ['07-11 02:01', { result: 'invalid', reason: 'Expired 02:00' }],
])(
  'a ticket from 18:00 on Saturday until 02:00 gets its verdict on %s',
  async (moment, verdict) => {
    const night = { validFrom: '10.07.2027 18:00', validUntil: '2027-07-11 02:00' };
    const { gate } = await festival({ rows: [row('N1', 'Ada', night)] });

    expect(await gate.scanAt(moment, 'N1')).toMatchObject(verdict);
  },
);

test("tomorrow's ticket is no no-show", async () => {
  const { gate, report } = await festival({ limit: { per: 'ever' } });

  await gate.scanAt('07-10 18:00', 'T1');

  expect((await report()).figures).toMatchObject({
    expected: 3,
    arrived: 1,
    noShows: 2,
    stillToCome: 1,
  });
});

test("yesterday's guest is no no-show where a ticket gets in once", async () => {
  const { gate, report } = await festival({ limit: { per: 'ever' } });
  await gate.scanAt('07-10 18:00', 'T1');

  at('07-11 18:00');

  const { rows } = await report({ from: '2027-07-11', to: '2027-07-11', view: 'noShows' });
  expect(rows.map(({ code }) => code)).toEqual(['T3', 'T4', 'T5']);
});

test("the phone's count agrees with the report after refunds", async () => {
  const { gate, saveRows, report } = await festival();
  await gate.scanAt('07-10 18:00', 'T1');

  await saveRows(['T1', 'T4'].map((ticket) => row(ticket, 'Refunded', WEEKEND, 'invalid')));

  expect(await gate.progress()).toMatchObject({ found: 1, expected: 2 });
  expect((await report()).figures).toMatchObject({ arrived: 1, expected: 2 });
});

describe.each(CONNECTIONS)('the report of a weekend that was scanned %s', (connection) => {
  let report;

  beforeAll(async () => {
    const { gate: a, ...event } = await festival({ connection });
    const b = await event.phoneAt('Gate B');
    await a.scanAt('07-10 18:00', 'T1');
    await b.scanAt('07-10 18:02', 'T1');
    await a.scanAt('07-10 18:05', 'T2');
    await a.scanAt('07-10 18:06', 'T2');
    await a.scanAt('07-10 18:10', 'T3');
    await Promise.all([a.handset.goOffline(), b.handset.goOffline()]);
    at('07-10 19:00');
    await a.read(['T4']);
    at('07-10 19:01');
    await b.read(['T4']);
    await a.handset.goOnline();
    await b.handset.goOnline();
    await a.scanAt('07-11 00:30', 'T1');
    await a.scanAt('07-11 12:00', 'T1');
    await a.scanAt('07-11 12:01', 'T3');
    report = event.report;
  });

  test('has the ticket that two offline gates admitted as a double entry', async () => {
    const { rows } = await report({ ...SATURDAY, view: 'doubleEntries' });
    expect(rows).toMatchObject([{ code: 'T4', station: 'Gate B', status: 'Conflict' }]);
  });

  test("counts Saturday's guests and scans", async () => {
    const { figures } = await report(SATURDAY);
    expect(figures).toMatchObject({ expected: 3, arrived: 2, noShows: 1 });
    expect(figures).toMatchObject({ scans: 8, accepted: 3, conflicts: 1 });
    expect(figures).toMatchObject({ duplicates: 2, invalid: 3 });
  });

  test('names the no-show', async () => {
    expect((await report({ ...SATURDAY, view: 'noShows' })).rows).toMatchObject([{ code: 'T5' }]);
  });

  test("gives a guest's last entry and its gate", async () => {
    expect((await report({ ...SATURDAY, code: 'T4' })).rows).toMatchObject([
      { status: 'Arrived', time: instant('07-10 19:01'), station: 'Gate B' },
    ]);
  });

  test('charts each arrival once, in its local hour', async () => {
    expect((await report(SATURDAY)).chart.points).toEqual([
      { label: '10 Jul 18:00', values: { entries: 1 } },
      { label: '10 Jul 19:00', values: { entries: 1 } },
    ]);
  });

  test("totals Sunday's guests by type", async () => {
    expect((await report({ view: 'types' })).rows).toMatchObject([
      { label: 'Day', expected: 1, arrived: 1, noShows: 0 },
      { label: 'Weekend', expected: 3, arrived: 1, noShows: 2 },
    ]);
  });

  test('names the gate that has not synced since Saturday ended', async () => {
    expect((await report(SATURDAY)).unsyncedPhones).toMatchObject([{ station: 'Gate B' }]);
  });
});

test('a type has one line of totals, whatever its letter case', async () => {
  const rows = [row('T1', '', { type: 'Weekend' }), row('T2', '', { type: 'weekend' })];
  const { report } = await festival({ rows });

  expect((await report({ view: 'types' })).rows).toMatchObject([{ label: 'Weekend', expected: 2 }]);
});

test('a ticket whose sameAs names itself is expected', async () => {
  const { report } = await festival({ rows: [row('T1', 'Ada', { sameAs: 'T1' })] });

  expect((await report()).figures.expected).toBe(1);
});

test('a guest keeps their name and type when the ticket is refunded after entry', async () => {
  const { gate, saveRows, report } = await festival();
  await gate.scanAt('07-10 18:00', 'T1');

  await saveRows([row('T1', 'Refunded', WEEKEND, 'invalid')]);

  expect((await report({ code: 'T1' })).rows).toMatchObject([
    { code: 'T1', name: 'Holder of T1', type: 'Weekend', station: 'Gate A' },
  ]);
});
