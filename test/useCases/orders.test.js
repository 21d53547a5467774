import { describe, expect, test } from 'vitest';
import { ALLOW_LOOPBACK, startCustomerServer } from '../support/customerServer.js';
import { at, CONNECTIONS, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock(ALLOW_LOOPBACK);
const LINES = [
  { code: 'Gloves', units: 3, amount: '59.97' },
  { code: 'Clips', units: 24, amount: '8.40' },
  { code: 'Rope', units: 0.5, amount: '1.01' },
];

async function openOrder(choice) {
  const rows = [
    row('Gloves', '', { price: '19.99' }),
    row('Clips', '', { price: '0.35', multiple: '12' }),
    row('Rope', '', { price: '2.01', unit: 'metre' }),
    row('Tape', '', { price: '4.00' }),
    row('2012345000001', 'Cheese', { price: '12.00', unit: 'kg' }),
    row('2099999007501', 'Own-brand soap', { price: '2.00' }),
    row('9520000000028', 'Nuts', { price: '0.20' }),
  ];
  const shop = await setUpUseCase(server, { use: 'orders', rows, ...choice });
  const seller = await shop.phoneAt('Counter');
  at('03-01 09:00');
  await seller.startRun({ customer: 'C42' });
  return { ...shop, seller };
}

describe.each(CONNECTIONS)('at a counter that is %s', (connection) => {
  async function filledBasket() {
    const shop = await openOrder({ connection });
    const wanted = [
      ['Gloves', '2'],
      ['Gloves', '1'],
      ['Clips', '20'],
      ['Clips', '24'],
      ['Rope', '0,5'],
      ['Tape', '1'],
    ];
    for (const [second, [item, quantity]] of wanted.entries()) {
      at('03-01 09:00', second);
      await shop.seller.scan(item, { input: { quantity } });
    }
    await shop.seller.handset.restart();
    await shop.seller.removeLine('Tape');
    return shop;
  }

  test('a quantity that is no multiple is refused', async () => {
    const { seller } = await openOrder({ connection });

    expect(await seller.scan('Clips', { input: { quantity: '20' } })).toMatchObject({
      result: 'invalid',
      reason: 'Sold in multiples of 12',
    });
  });

  test('the basket has one line an item, each rounded half up', async () => {
    const { seller } = await filledBasket();

    expect(await seller.runSummary()).toMatchObject({ lines: LINES, total: '69.38' });
  });

  test("changing a quantity keeps the line's price", async () => {
    const { seller, saveRows, report } = await openOrder({ connection });
    await seller.scan('Tape');
    await saveRows([row('Tape', '', { price: '9.99' })]);

    await seller.correctLine('Tape', '3');

    expect((await seller.runSummary()).total).toBe('12.00');
    expect((await report({ view: 'lines' })).rows).toMatchObject([
      { price: '4.00', amount: '12.00' },
    ]);
  });

  test('closing sends one postback with the three lines', async () => {
    const customer = await startCustomerServer();
    const { admin, service, seller } = await filledBasket();
    await admin.patch(`/services/${service.id}`, { postbackUrl: customer.url });

    await seller.closeRun();

    expect((await customer.heard('run.completed')).body).toMatchObject({
      lines: LINES,
      total: '69.38',
    });
    const { postbacks } = await admin.get('/postbacks');
    expect(postbacks.filter(({ event }) => event.startsWith('run.'))).toHaveLength(1);
  });

  test('a cancelled order is never posted as completed', async () => {
    const customer = await startCustomerServer();
    const { admin, service, seller } = await filledBasket();
    await admin.patch(`/services/${service.id}`, { postbackUrl: customer.url });

    await seller.cancelRun();

    const { postbacks } = await admin.get('/postbacks');
    expect(postbacks.filter(({ event }) => event.startsWith('run.'))).toMatchObject([
      { event: 'run.cancelled' },
    ]);
  });

  test("the report has the basket's lines", async () => {
    const { seller, report } = await filledBasket();

    await seller.closeRun();

    expect((await report({ view: 'lines' })).rows.reverse()).toMatchObject(LINES);
  });

  test("the next day's price leaves the first day's total alone", async () => {
    const { seller, saveRows, report } = await filledBasket();
    await seller.closeRun();
    await saveRows([row('Gloves', '', { price: '25.00' })]);

    await seller.runAt('03-02 09:00', { customer: 'C43' }, ['Gloves']);

    expect(await report()).toMatchObject({
      figures: { orders: 2, lines: 4, total: '94.38' },
      rows: [
        { customer: 'C43', total: '25.00' },
        { customer: 'C42', lines: 3, total: '69.38', runState: 'Closed' },
      ],
    });
  });
});

test('an open order is listed, but stays out of the figures', async () => {
  const { seller, report } = await openOrder();

  await seller.scan('Tape');

  expect(await report()).toMatchObject({
    figures: { orders: 0, total: '0.00' },
    rows: [{ total: '4.00', runState: 'Open' }],
  });
});

test.each([
  ['weight', '2012345007505', { units: 0.75, amount: '9.00' }],
  ['price', '2012345007505', { units: 1, amount: '7.50' }],
  ['nothing', '2012345007505', { units: 1, amount: '12.00' }],
  ['weight', '2099999007501', { units: 1, amount: '2.00' }],
  ['nothing', '(02)09520000000028(37)12', { units: 12, amount: '2.40' }],
])('where scale labels hold %s, %s orders %j', async (scaleLabels, label, line) => {
  const { seller } = await openOrder({ settings: { scaleLabels } });

  await seller.scan(label);

  expect((await seller.runSummary()).lines).toMatchObject([line]);
});

test.each([
  ['2027-03-01', { orders: 1, total: '23.99' }],
  ['2027-03-02', { orders: 0, total: '0.00' }],
])('an order that goes on overnight counts whole on its first day: %s', async (day, figures) => {
  const { seller, report } = await openOrder();
  await seller.scan('Gloves');
  await seller.scanAt('03-02 08:00', 'Tape');

  await seller.closeRun();

  expect((await report({ from: day, to: day })).figures).toMatchObject(figures);
});
