import { questionsForScan } from '@scanstead/core/questions/questionsForScan.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { at, CONNECTIONS, PICTURE, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();
const [TEA, JAM] = ['0012345678905', '9520000000028'];
const onShelf = (shelfPrice) => ({ input: { shelfPrice } });

async function grocer(connection, settings) {
  const offer = { offerPrice: '2.50', offerFrom: '1 March 2027', offerUntil: '7.3.2027' };
  const rows = [
    row('012345678905', 'Tea', { price: '2.49' }),
    row(JAM, 'Jam', { price: '3', ...offer }),
    row('2012345000001', 'Rice', { price: '1,20 €' }),
  ];
  const chain = await setUpUseCase(server, { use: 'priceAudits', rows, settings, connection });
  at('03-05 10:00');
  return { ...chain, north: await chain.phoneAt('North') };
}

describe.each(CONNECTIONS)('for an auditor who is %s', (connection) => {
  test('a price typed with a comma matches, and needs no photo', async () => {
    const { north, service, card } = await grocer(connection);

    const scan = await north.scan(TEA, onShelf('2,49'));

    expect(card(scan)).toMatchObject({ title: 'Tea', headline: 'Match' });
    expect(questionsForScan(service, scan)).toEqual([]);
  });

  test('the usual price during an offer is a mismatch', async () => {
    const { north } = await grocer(connection);

    expect(await north.scan(JAM, onShelf('3.00'))).toMatchObject({
      result: 'valid',
      warning: 'Expected 2.50, +0.50',
    });
  });

  test('a mismatch requires a photo', async () => {
    const { north, service } = await grocer(connection);

    const scan = await north.scan(JAM, onShelf('3.00'));

    expect(questionsForScan(service, scan)).toMatchObject([{ type: 'photo', required: true }]);
  });
});

test("a scale label's price is shown beside the shelf's", async () => {
  const { north, card } = await grocer('online', { scaleLabels: 'price' });

  const scan = await north.scan('2012345007505', onShelf('1.20'));

  expect(card(scan).facts).toContainEqual({ label: 'On the pack', value: '7.50' });
});

test("one store's match does not hide another's wrong label", async () => {
  const { north, phoneAt, report } = await grocer();
  await north.scan(JAM, onShelf('3.00'));

  await (await phoneAt('South')).scanAt('03-05 11:00', JAM, onShelf('2.50'));

  expect(await report()).toMatchObject({
    figures: { checked: 1, mismatches: 1, accuracy: 50 },
    rows: [{ name: 'Jam', station: 'North' }],
  });
});

describe.each(CONNECTIONS)('the report of two days that were scanned %s', (connection) => {
  const FRIDAY = { to: '2027-03-05' };
  let report;

  beforeAll(async () => {
    const { north, ...chain } = await grocer(connection);
    await north.scan(TEA, onShelf('2,49'));
    await north.answer(await north.scan(JAM, onShelf('3.00')), { labelPhoto: PICTURE });
    await north.scanAt('03-06 10:00', JAM, onShelf('2.50'));
    report = chain.report;
  });

  test('gives accuracy as the share of checked labels that match', async () => {
    expect((await report(FRIDAY)).figures).toMatchObject({
      items: 3,
      checked: 2,
      mismatches: 1,
      accuracy: 50,
    });
  });

  test('lists the label to fix with both prices and its photo', async () => {
    expect((await report(FRIDAY)).rows).toMatchObject([
      {
        name: 'Jam',
        price: '2.50',
        shelfPrice: '3.00',
        difference: '0.50',
        'answer:labelPhoto': expect.stringContaining('labelPhoto'),
      },
    ]);
  });

  test('names the item that was not checked', async () => {
    expect((await report({ view: 'notChecked' })).rows).toMatchObject([{ name: 'Rice' }]);
  });

  test('has nothing to fix once the store has checked the label again', async () => {
    expect((await report({ view: 'stations' })).rows).toEqual([
      { label: 'North', checked: 2, mismatches: 0, accuracy: 100 },
    ]);
  });
});

test('a check that replaced an undone one carries no mark', async () => {
  const { north, report } = await grocer();
  await north.undo(await north.scan(TEA, onShelf('24.90')));

  await north.scanAt('03-05 10:01', TEA, onShelf('2.49'));

  expect((await report({ view: 'items', code: TEA })).table.rows).toMatchObject([
    { correction: '' },
  ]);
});
