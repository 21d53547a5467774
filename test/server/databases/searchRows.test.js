import { expect, test } from 'vitest';
import { listMaker } from '../../support/databaseRows.js';
import { csvOfTickets } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

test('pages hold every value once', async () => {
  const list = await newDatabase();
  await list.import(csvOfTickets(3));

  const first = await list.search({ limit: 2 });
  const second = await list.search({ limit: 2, cursor: first.cursor });

  expect([...first.values, ...second.values].map(({ value }) => value)).toEqual(['T0', 'T1', 'T2']);
  expect([first.more, second.more]).toEqual([true, false]);
});

test.each([
  [{ q: 'lovel' }, 'A1'],
  [{ q: 'balc' }, 'A2'],
  [{ q: '%' }, 'A3'],
  [{ status: 'invalid' }, 'A2'],
])('a search for %o finds only %s', async (params, value) => {
  const list = await newDatabase();
  await list.import(
    'value,response,status,seat\nA1,Ada Lovelace\nA2,Bo,invalid,Balcony\nA3,10% off',
  );

  expect(await list.search(params)).toMatchObject({ total: 1, values: [{ value }] });
});

test.each([
  ['zoe', 'Zoë'],
  ['muller', 'Müller'],
  ['MÜLLER', 'Muller'],
  ['O’Brien', "O'Brien"],
  ["o'brien", 'O’Brien'],
  ['lukasz soren', 'Łukasz Søren'],
  ['nguyen', 'Nguyễn'],
  ['strauss', 'Strauß'],
  ['michael strauß', 'Michael Strauß'],
  ['ελενη', 'Ελένη'],
  ['a^b\\c]-[.*', 'A^B\\C]-[.*'],
  ['入場', '入場券'],
])('a search for %s finds %s', async (q, response) => {
  const list = await newDatabase();
  await list.save([{ value: 'T1', response }, { value: 'T2' }]);

  expect(await list.search({ q })).toMatchObject({ total: 1, values: [{ response }] });
});

test.each([
  ['as it is stored', '99', ['199', '99', '990'], '99'],
  ['in another letter case', 't9', ['AT9', 'T9'], 'T9'],
  [
    "in a UPC-A's other spelling",
    '0042100005264',
    ['00042100005264X', '042100005264'],
    '042100005264',
  ],
])('a code searched %s comes first', async (_, q, values, first) => {
  const list = await newDatabase();
  await list.save(values.map((value) => ({ value })));

  const page = await list.search({ q, limit: 1 });

  expect(page).toMatchObject({ total: values.length, values: [{ value: first }] });
});

test('the page after the exact code holds the other matches', async () => {
  const list = await newDatabase();
  await list.import('value\n199\n99\n990');
  const { cursor } = await list.search({ q: '99', limit: 1 });

  const { values } = await list.search({ q: '99', cursor });

  expect(values).toMatchObject([{ value: '199' }, { value: '990' }]);
});
