import { beforeAll, describe, expect, test } from 'vitest';
import { dropped, onlyFor } from '../support/networks.js';
import { phoneFor } from '../support/phone.js';
import { at, CONNECTIONS, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();
const [BOLTS, NUTS, WASHERS] = ['9520000000011', '9520000000028', '9520000000035'];
const [PACK_OF_BOLTS, UNLISTED] = ['19520000000018', '9520000000097'];

async function countingA1(connection) {
  const rows = [
    row(BOLTS, 'Bolts', { bin: 'A1', expected: '30', cost: '0,50' }),
    row(PACK_OF_BOLTS, '', { sameAs: BOLTS, pack: '12' }),
    row(NUTS, 'Nuts', { bin: 'A1', expected: '10', cost: '0.20' }),
    row(WASHERS, 'Washers', { bin: 'B2', expected: '5', cost: '0.10' }),
  ];
  const store = await setUpUseCase(server, { use: 'inventory', rows, connection });
  const counter = await store.phoneAt('Store');
  at('03-01 09:00');
  const run = await counter.startRun({ bin: 'A1' });
  const countOn = async (scan) => store.card(scan, (await counter.runSummary()).lines).headline;
  return { ...store, counter, run, countOn };
}

describe.each(CONNECTIONS)('in a count that is %s', (connection) => {
  test('a pack code counts twelve each time', async () => {
    const { counter, countOn } = await countingA1(connection);
    await counter.scan(PACK_OF_BOLTS);

    expect(await countOn(await counter.scan(PACK_OF_BOLTS))).toBe('24 counted');
  });

  test('presses a second apart each count', async () => {
    const { counter, countOn } = await countingA1(connection);
    await counter.scan(BOLTS);
    at('03-01 09:00', 1);

    expect(await countOn(await counter.scan(BOLTS))).toBe('2 counted');
  });

  test('Undo takes the last one back', async () => {
    const { counter, countOn } = await countingA1(connection);
    await counter.scan(PACK_OF_BOLTS);
    const press = await counter.scan(BOLTS);

    await counter.undo(press);

    expect(await countOn(press)).toBe('12 counted');
  });

  test.each([
    ['an item of another bin', WASHERS, { result: 'valid', warning: 'Belongs in B2' }],
    ['an unlisted item', UNLISTED, { result: 'recorded', warning: 'Not listed' }],
  ])('%s is kept with a warning', async (title, item, verdict) => {
    const { counter } = await countingA1(connection);

    expect(await counter.scan(item)).toMatchObject(verdict);
  });

  test.each([
    ['the same serial number is a duplicate', 'SN1', 'duplicate', 1],
    ['another serial number is another unit', 'SN2', 'valid', 2],
  ])('%s', async (title, serial, result, counted) => {
    const { counter, report } = await countingA1(connection);
    await counter.scan(`(01)0${NUTS}(21)SN1`);

    const second = await counter.scanAt('03-01 09:05', `(01)0${NUTS}(21)${serial}`);

    await counter.closeRun();
    expect([second.result, (await report()).figures.counted]).toEqual([result, counted]);
  });

  test('a serial number counts again in the next count', async () => {
    const { counter } = await countingA1(connection);
    await counter.scan(`(01)0${NUTS}(21)SN1`);
    await counter.closeRun();
    await counter.startRun({ bin: 'A1' });

    expect((await counter.scanAt('03-02 09:00', `(01)0${NUTS}(21)SN1`)).result).toBe('valid');
  });
});

test.each([
  [`(02)0${NUTS}(37)12`, 12],
  [`(01)0${NUTS}(30)24`, 24],
  [`(01)0${BOLTS}(3103)000750`, 0.75],
  [`(02)${PACK_OF_BOLTS}(37)5`, 60],
])('the label %s counts %d units', async (label, units) => {
  const { counter } = await countingA1();

  expect(await counter.scan(label)).toMatchObject({ result: 'valid', details: { units } });
});

test('a corrected quantity stays with its lot and expiry', async () => {
  const { counter, report } = await countingA1();
  await counter.scanBatch([`(01)0${NUTS}(17)270430(10)L7`, `(01)0${NUTS}(17)280200(10)L9`]);

  await counter.correctLine(NUTS, '6');

  await counter.closeRun();
  expect((await report({ view: 'lots' })).rows).toMatchObject([
    { code: NUTS, lot: 'L7', expiry: '2027-04-30', counted: 6 },
    { code: NUTS, lot: 'L9', expiry: '2028-02-29', counted: 1 },
  ]);
});

describe.each(CONNECTIONS)('the report of two days that were counted %s', (connection) => {
  const MONDAY = { from: '2027-03-01', to: '2027-03-01' };
  let report;
  let firstRun;

  beforeAll(async () => {
    const { counter, ...store } = await countingA1(connection);
    await counter.scan(PACK_OF_BOLTS, { input: { quantity: '2' } });
    await counter.scan(BOLTS, { input: { quantity: '3' } });
    await counter.undo(await counter.scan(BOLTS));
    await counter.scan(WASHERS, { input: { quantity: '2' } });
    await counter.scan(UNLISTED);
    await counter.closeRun();
    await counter.runAt('03-02 11:00', { bin: 'a1' }, [[BOLTS, '30']]);
    await counter.runAt('03-02 12:00', { bin: 'B2' }, []);
    ({ report, run: firstRun } = store);
  });

  test("has the bin's expected against counted, with value", async () => {
    const { rows, figures } = await report(MONDAY);
    expect(rows.filter(({ section }) => section === 'A1')).toMatchObject([
      { code: BOLTS, expected: 30, counted: 27, difference: -3, value: '-1.50' },
      { code: NUTS, expected: 10, counted: 0, difference: -10, value: '-2.00' },
      { code: WASHERS, expected: 0, counted: 2, difference: 2, value: '0.20' },
      { code: UNLISTED, expected: null, counted: 1, difference: 1, value: null },
    ]);
    expect(figures.netValue).toBe('-3.30');
  });

  test('marks the line of the scan that was undone', async () => {
    expect((await report(MONDAY)).table.rows[0].correction).toMatch(/^Voided by /);
  });

  test('takes a bin that nobody counted for no loss', async () => {
    expect((await report(MONDAY)).rows.at(-1)).toMatchObject({
      section: 'B2',
      status: 'Not started',
      difference: null,
    });
  });

  test('lets a recount replace the earlier run', async () => {
    expect((await report({ code: BOLTS })).rows).toMatchObject([
      { counted: 30, status: 'Correct' },
    ]);
  });

  test('can still give the earlier run alone', async () => {
    const { figures, table } = await report({ runId: firstRun.id });
    expect([figures.netValue, table.total]).toEqual(['-3.30', 4]);
  });

  test('takes a bin that was closed empty for a loss', async () => {
    expect((await report({ code: WASHERS })).rows).toMatchObject([
      { section: 'B2', difference: -5 },
    ]);
  });
});

test('a pack that is scanned before the list has arrived still counts twelve', async () => {
  const day = await setUpUseCase(server, {
    use: 'inventory',
    rows: [row('CASE', 'Bolts', { pack: '12' })],
  });
  const handset = await phoneFor(server, day.admin, { network: onlyFor('/values', dropped) });
  await handset.goOffline();
  await handset.scan(day.service, 'CASE');

  await handset.goOnline();

  expect((await day.report()).figures.counted).toBe(12);
});

test('an item that only an open count has found is being counted, by item too', async () => {
  const { counter, report } = await countingA1();

  await counter.scan(NUTS);

  expect((await report({ view: 'totals', code: NUTS })).rows).toMatchObject([
    { status: 'Being counted' },
  ]);
});
