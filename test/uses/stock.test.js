import { questionsForScan } from '@scanstead/core/questions.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { undoScan } from '../../mobile/scanning/changeScans.js';
import { dropped, onlyFor } from '../support/networks.js';
import { phoneFor } from '../support/phone.js';
import { at, CONNECTIONS, PICTURE, row, serverWithClock, setUpUse } from './workday.js';

const server = serverWithClock();

describe.each(CONNECTIONS)('inventory, %s', (connection) => {
  const [BOLTS, NUTS, WASHERS] = ['9520000000011', '9520000000028', '9520000000035'];
  const [PACK_OF_BOLTS, UNLISTED] = ['19520000000018', '9520000000097'];
  const seen = {};
  let day;

  beforeAll(async () => {
    const rows = [
      row(BOLTS, 'Bolts', { bin: 'A1', expected: '30', cost: '0,50' }),
      row(PACK_OF_BOLTS, '', { sameAs: BOLTS, pack: '12' }),
      row(NUTS, 'Nuts', { bin: 'A1', expected: '10', cost: '0.20' }),
      row(WASHERS, 'Washers', { bin: 'B2', expected: '5', cost: '0.10' }),
    ];
    day = await setUpUse(server, { use: 'inventory', rows, connection });
    const counter = await day.phoneAt('Store');
    const countOn = async (scan) => day.card(scan, (await counter.runSummary()).lines).headline;
    at('03-01 09:00');
    seen.firstRun = await counter.startRun({ bin: 'A1' });
    seen.packs = [
      await countOn(await counter.scan(PACK_OF_BOLTS)),
      await countOn(await counter.scan(PACK_OF_BOLTS)),
    ];
    for (const second of [1, 2, 3, 4]) {
      at('03-01 09:00', second);
      seen.press = await counter.scan(BOLTS);
    }
    seen.afterPresses = await countOn(seen.press);
    await counter.act((phone) => undoScan(phone, seen.press.id));
    seen.afterUndo = await countOn(seen.press);
    seen.stray = await counter.scan(WASHERS, { input: { quantity: '2' } });
    seen.unlisted = await counter.scan(UNLISTED);
    await counter.closeRun();
    seen.report = await day.report();

    at('03-01 11:00');
    await counter.startRun({ bin: 'a1' });
    await counter.scan(BOLTS, { input: { quantity: '30' } });
    await counter.closeRun();
    await counter.startRun({ bin: 'B2' });
    await counter.closeRun();
  });

  test('a pack code counts twelve each time', () => {
    expect(seen.packs).toEqual(['12 counted', '24 counted']);
  });

  test('presses a second apart each count', () => {
    expect(seen.afterPresses).toBe('28 counted');
  });

  test('Undo takes the last one back, and marks the line', () => {
    expect(seen.afterUndo).toBe('27 counted');
    expect(seen.report.table.rows[0].correction).toMatch(/^Voided by /);
  });

  test('an item of another bin is kept with a warning', () => {
    expect(seen.stray).toMatchObject({ result: 'valid', warning: 'Belongs in B2' });
  });

  test('an unlisted item is kept with a warning', () => {
    expect(seen.unlisted).toMatchObject({ result: 'recorded', warning: 'Not listed' });
  });

  test("the bin's report has expected against counted, with value", () => {
    expect(seen.report.rows.filter(({ section }) => section === 'A1')).toMatchObject([
      { code: BOLTS, expected: 30, counted: 27, difference: -3, value: '-1.50' },
      { code: NUTS, expected: 10, counted: 0, difference: -10, value: '-2.00' },
      { code: WASHERS, expected: 0, counted: 2, difference: 2, value: '0.20' },
      { code: UNLISTED, expected: null, counted: 1, difference: 1, value: null },
    ]);
    expect(seen.report.figures.netValue).toBe('-3.30');
  });

  test('a bin that nobody counted is not a loss', () => {
    expect(seen.report.rows.at(-1)).toMatchObject({
      section: 'B2',
      status: 'Not started',
      difference: null,
    });
  });

  test('a recount replaces the earlier run', async () => {
    expect((await day.report({ code: BOLTS })).rows).toMatchObject([
      { counted: 30, status: 'Correct' },
    ]);
  });

  test('the earlier run can still be reported alone', async () => {
    const { figures, table } = await day.report({ runId: seen.firstRun.id });
    expect([figures.netValue, table.total]).toEqual(['-3.30', 4]);
  });

  test('a bin that was closed empty is a loss', async () => {
    expect((await day.report({ code: WASHERS })).rows).toMatchObject([
      { section: 'B2', difference: -5 },
    ]);
  });
});

test('a pack that is scanned before the list has arrived still counts twelve', async () => {
  const day = await setUpUse(server, {
    use: 'inventory',
    rows: [row('CASE', 'Bolts', { pack: '12' })],
  });
  const handset = await phoneFor(server, day.admin, { network: onlyFor('/values', dropped) });
  await handset.goOffline();
  await handset.scan(day.service, 'CASE');

  await handset.goOnline();

  expect((await day.report()).figures.counted).toBe(12);
});

describe.each(CONNECTIONS)('price audits, %s', (connection) => {
  const seen = {};
  let day;

  beforeAll(async () => {
    const offer = { offerPrice: '2.50', offerFrom: '1 March 2027', offerUntil: '7.3.2027' };
    const rows = [
      row('012345678905', 'Tea', { price: '2.49' }),
      row('9520000000028', 'Jam', { price: '3', ...offer }),
      row('9520000000035', 'Rice', { price: '1,20 €' }),
    ];
    day = await setUpUse(server, { use: 'priceAudits', rows, connection });
    const auditor = await day.phoneAt('Aisle 1');
    at('03-05 10:00');
    seen.tea = await auditor.scan('0012345678905', { input: { shelfPrice: '2,49' } });
    seen.jam = await auditor.scan('9520000000028', { input: { shelfPrice: '3.00' } });
    await auditor.answer(seen.jam, { labelPhoto: PICTURE });
  });

  test('a price typed with a comma matches, and needs no photo', () => {
    expect(day.card(seen.tea)).toMatchObject({ title: 'Tea', headline: 'Match' });
    expect(questionsForScan(day.service, seen.tea)).toEqual([]);
  });

  test('the usual price during an offer is a mismatch', () => {
    expect(seen.jam).toMatchObject({ result: 'valid', warning: 'Expected 2.50, +0.50' });
  });

  test('a mismatch requires a photo', () => {
    expect(questionsForScan(day.service, seen.jam)).toMatchObject([
      { type: 'photo', required: true },
    ]);
  });

  test('accuracy is the share of checked labels that match', async () => {
    expect((await day.report()).figures).toMatchObject({
      items: 3,
      checked: 2,
      mismatches: 1,
      accuracy: 50,
    });
  });

  test('the label to fix is listed with both prices', async () => {
    expect((await day.report()).rows).toMatchObject([
      { name: 'Jam', price: '2.50', shelfPrice: '3.00', difference: '0.50' },
    ]);
  });

  test('the item that was not checked is named', async () => {
    expect((await day.report({ view: 'notChecked' })).rows).toMatchObject([{ name: 'Rice' }]);
  });
});
