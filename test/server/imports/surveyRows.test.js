import { describe, expect, test } from 'vitest';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

describe('statuses', () => {
  test.each(['Refunded', 'CANCELED', 'revoked', 'Not Attending', 'Storniert'])(
    'a ticket that a later file calls %s is refused for that reason, under its name',
    async (word) => {
      const list = await newDatabase('tickets');
      await list.import('value,response,status\nR1,Fay,valid');

      await list.import(`value,response,status\nR1,Fay,${word}`);

      const scan = await list.admin.scan(list.service, 'R1');
      expect(scan).toMatchObject({ result: 'invalid', reason: word, response: 'Fay' });
    },
  );

  test('a row that is set to invalid does not give its welcome as the reason', async () => {
    const list = await newDatabase('tickets');
    await list.import('value,response\nT4,"Welcome, guest 4"');

    await list.import('value,status\nT4,invalid');

    expect(await list.admin.scan(list.service, 'T4')).toMatchObject({
      reason: 'Marked invalid',
      response: 'Welcome, guest 4',
    });
  });

  test('a preview lists each word once, with what it is known to mean', async () => {
    const list = await newDatabase();

    const { statusWords } = await list.preview('value,status\nA,On hold\nB,on_hold\nC,Void');

    expect(statusWords).toEqual([
      { word: 'On hold', count: 2, status: null },
      { word: 'Void', count: 1, status: 'invalid' },
    ]);
  });

  test('a mere Yes is explained by its heading', async () => {
    const list = await newDatabase();

    await list.import('Barcode,Cancelled\nT1,Yes', { mapping: { invalidWords: ['Yes'] } });

    expect(await list.rows()).toMatchObject([{ reason: 'Cancelled: Yes' }]);
  });
});

describe('one value on two lines', () => {
  test.each([
    ['last', 'K8,Eli,valid\nK8,Refunded,invalid', 2],
    ['first', 'K8,Refunded,invalid\nK8,Eli,valid', 3],
  ])('is invalid when the %s says so, and the clash is reported', async (_, lines, line) => {
    const list = await newDatabase();

    const reply = await list.import(`value,response,status\n${lines}`);

    expect(reply).toMatchObject({
      added: 1,
      skipped: [{ line, reason: expect.stringMatching(/Clashes/) }],
    });
    expect(await list.rows()).toMatchObject([{ response: 'Refunded', status: 'invalid' }]);
  });

  test('is one item when the lines are for different bins', async () => {
    const list = await newDatabase('inventory');

    const reply = await list.import('EAN,Item,Location,On hand\n952,Tea,Floor,3\n952,Tea,Back,2');

    expect(reply).toMatchObject({ added: 1, skipped: [] });
    expect((await list.rows())[0].columns).toEqual({ bin: 'Floor = 3; Back = 2', expected: '5' });
  });
});

describe('a second code', () => {
  const ASSETS = 'Asset Tag,Name,Serial Number\n007,Drill,SN-1\n008,Saw,Unknown\n009,Vice,Unknown';

  test('finds the row of its line', async () => {
    const list = await newDatabase('tickets');

    await list.import(ASSETS);

    expect(await list.admin.scan(list.service, 'SN-1')).toMatchObject({
      code: '007',
      response: 'Drill',
    });
  });

  test('stands in for a code that is only a dash', async () => {
    const list = await newDatabase();

    await list.import('Barcode,SKU\n-,MUG');

    expect(await list.rows()).toMatchObject([{ value: 'MUG' }]);
  });

  test('that several lines share is reported, and their rows are stored without it', async () => {
    const list = await newDatabase();

    const { skipped } = await list.import(ASSETS);

    expect(skipped).toMatchObject([{ line: 3 }, { line: 4 }]);
    expect((await list.rows()).map(({ value }) => value)).toEqual(['007', '008', '009', 'SN-1']);
  });
});

test.each(['-', 'N/A', 'NULL'])('%s in the place of a date is an empty cell', async (cell) => {
  const list = await newDatabase('tickets');

  const reply = await list.import(`Barcode,Valid until\nT1,${cell}`);

  expect(reply).toMatchObject({ added: 1, skipped: [] });
});

test('cells of several lines are read whole throughout a long file', async () => {
  const list = await newDatabase();
  const note = 'Zoë 入場\n'.repeat(20).trim();
  const rows = Array.from({ length: 3000 }, (_, index) => `T${index},"${note}"\n`);

  const reply = await list.import(`value,response\n${rows.join('')},Nobody`);

  expect(reply).toMatchObject({ added: 3000, skipped: [{ line: 60_002 }] });
  expect(await list.search({ q: note })).toMatchObject({ total: 3000 });
});
