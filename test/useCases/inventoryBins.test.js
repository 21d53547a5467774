import { describe, expect, test } from 'vitest';
import { findEarlierCount } from '../../mobile/scanning/runStart.js';
import { at, CONNECTIONS, instant, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();
const IN_TWO_BINS =
  'value,response,bin,expected\nMUG,Mug,Floor,3\nJUG,Jug,Floor,1\nMUG,Mug,Back,2\n';
const WITHOUT_BINS = 'value,response,expected\nMUG,Mug,5\nJUG,Jug,1\n';
const AT_THE_DOCK = 'value,response,bin,expected\nMUG,Mug,Dock,100\n';

async function shopWith(file, connection) {
  const shop = await setUpUseCase(server, { use: 'inventory', connection });
  await shop.importFile(file);
  return { ...shop, counter: await shop.phoneAt('Shop') };
}

describe('an item with a line for each of two bins', () => {
  test('is imported with no skip', async () => {
    const { importFile } = await setUpUseCase(server, { use: 'inventory' });

    expect(await importFile(IN_TWO_BINS)).toMatchObject({ added: 2, skipped: [] });
  });

  test('comes back unchanged from a download of the database', async () => {
    const { admin, service, importFile } = await shopWith(IN_TWO_BINS);
    const file = await admin.get(`/databases/${service.databaseId}/export`, {
      responseType: 'text',
    });

    expect(await importFile(file)).toMatchObject({ added: 0, updated: 0, skipped: [] });
  });

  test.each([
    ['back', { warning: '', details: { expected: 2 } }],
    ['Loft', { warning: 'Belongs in Floor or Back', details: { expected: 0 } }],
  ])('gets its verdict in the bin %s', async (bin, verdict) => {
    const { counter } = await shopWith(IN_TWO_BINS);
    await counter.startRun({ bin });

    expect(await counter.scan('MUG')).toMatchObject(verdict);
  });

  test("is part of each bin's progress", async () => {
    const { counter } = await shopWith(IN_TWO_BINS);

    await counter.startRun({ bin: 'Back' });

    expect(await counter.progress()).toMatchObject({ expected: 1, rowsLeft: [{ value: 'MUG' }] });
  });

  test('is compared in each bin, and totalled by item', async () => {
    const { counter, report } = await shopWith(IN_TWO_BINS);
    await counter.runAt('03-01 09:00', { bin: 'Floor' }, [['MUG', '4']]);

    await counter.runAt('03-01 10:00', { bin: 'Back' }, ['MUG']);

    expect((await report({ code: 'MUG' })).rows).toMatchObject([
      { section: 'Back', expected: 2, difference: -1 },
      { section: 'Floor', expected: 3, difference: 1 },
    ]);
    expect((await report({ code: 'MUG', view: 'totals' })).rows).toMatchObject([
      { expected: 5, counted: 5, status: 'Correct' },
    ]);
  });

  test('is not short while one of its bins is still to be counted', async () => {
    const { counter, report } = await shopWith(IN_TWO_BINS);

    await counter.runAt('03-01 09:00', { bin: 'Floor' }, [['MUG', '3']]);

    expect((await report({ code: 'MUG', view: 'totals' })).rows).toMatchObject([
      { expected: 5, counted: 3, difference: null, status: 'Partly counted' },
    ]);
  });
});

describe('in a database without bins', () => {
  test('an item is counted anywhere without a warning', async () => {
    const { counter } = await shopWith(WITHOUT_BINS);
    await counter.startRun({ bin: 'Floor' });

    expect(await counter.scan('MUG')).toMatchObject({ result: 'valid', warning: '' });
  });

  test('3 on the floor and 2 in the back make the 5 expected', async () => {
    const { counter, report } = await shopWith(WITHOUT_BINS);
    await counter.runAt('03-01 09:00', { bin: 'Floor' }, [['MUG', '3']]);

    await counter.runAt('03-01 10:00', { bin: 'Back' }, [['MUG', '2']]);

    expect((await report()).rows).toMatchObject([
      { code: 'JUG', difference: -1, status: 'Not found' },
      { code: 'MUG', counted: 5, status: 'Correct' },
    ]);
  });

  test('a count with no bin named expects every item', async () => {
    const { counter } = await shopWith(WITHOUT_BINS);
    await counter.startRun({});

    await counter.scan('MUG');

    expect(await counter.progress()).toMatchObject({ found: 1, expected: 2 });
  });

  test('stock below zero is expected as it is', async () => {
    const { counter, report } = await shopWith('value,response,expected\nMUG,Mug,-2\n');

    await counter.runAt('03-01 09:00', {}, ['MUG']);

    expect((await report()).rows).toMatchObject([{ expected: -2, difference: 3 }]);
  });
});

describe.each(CONNECTIONS)('after a colleague counted 60 at the dock, %s,', (connection) => {
  async function afterSixty() {
    const shop = await shopWith(AT_THE_DOCK, connection);
    await (await shop.phoneAt('Dock')).runAt('03-01 09:00', { bin: 'Dock' }, [['MUG', '60']]);
    at('03-02 09:00');
    return shop;
  }

  test.each([
    ['Add', 100],
    ['Recount', 40],
  ])('40 more with the answer %s make %i', async (earlierCount, counted) => {
    const { counter, report } = await afterSixty();

    await counter.runAt('03-02 09:00', { bin: 'Dock', earlierCount }, [['MUG', '40']]);

    expect((await report()).rows).toMatchObject([{ counted }]);
  });

  test('a recount that its operator cancels replaces nothing', async () => {
    const { counter, report } = await afterSixty();
    await counter.startRun({ bin: 'Dock', earlierCount: 'Recount' });
    await counter.scan('MUG');

    await counter.cancelRun();

    expect((await report()).table.rows).toMatchObject([{ cells: { counted: 60 }, correction: '' }]);
  });

  test('an empty recount that an admin cancels gives the 60 back', async () => {
    const { counter, cancelRun, report } = await afterSixty();
    const recount = await counter.runAt(
      '03-02 09:00',
      { bin: 'Dock', earlierCount: 'Recount' },
      [],
    );

    await cancelRun(recount);

    expect((await report()).rows).toMatchObject([{ counted: 60 }]);
  });
});

test('an open count shows what it has so far, and stays out of the figures', async () => {
  const { counter, report } = await shopWith(AT_THE_DOCK);
  await counter.startRun({ bin: 'Dock' });

  await counter.scan('MUG');

  expect(await report()).toMatchObject({
    figures: { counted: 0, differences: 0, notStarted: 1 },
    rows: [{ counted: 1, difference: null, status: 'Being counted' }],
  });
});

describe('a phone that starts a count', () => {
  const earlierCountIn = ({ counter, service }, bin) =>
    findEarlierCount(counter.handset.phone, service, bin);

  test("learns of a colleague's count of that bin", async () => {
    const shop = await shopWith(AT_THE_DOCK);
    await (await shop.phoneAt('Dock', 'dock-hand')).runAt('03-01 09:00', { bin: 'Dock' }, ['MUG']);

    expect((await earlierCountIn(shop, ' dock')).latest).toMatchObject({
      username: 'dock-hand',
      startedAt: instant('03-01 09:00'),
    });
  });

  test('is sure that a bin whose count was cancelled has none', async () => {
    const shop = await shopWith(AT_THE_DOCK);
    await shop.cancelRun(await shop.counter.runAt('03-01 09:00', { bin: 'Dock' }, ['MUG']));

    expect(await earlierCountIn(shop, 'Dock')).toEqual({ latest: null, isSure: true });
  });

  test('knows its own count while offline, and that there may be others', async () => {
    const shop = await shopWith(AT_THE_DOCK);
    await shop.counter.runAt('03-01 09:00', { bin: 'Dock' }, ['MUG']);
    await shop.counter.handset.goOffline();

    expect(await earlierCountIn(shop, 'Dock')).toMatchObject({
      latest: { bin: 'Dock' },
      isSure: false,
    });
  });
});
