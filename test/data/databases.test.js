import { expect, test } from 'vitest';
import { serviceWithRows } from '../support/callers.js';
import { csvOfTickets } from '../support/dataFlow.js';
import { serverForTests } from '../support/server.js';
import { listMaker } from './lists.js';

const server = serverForTests();
const newList = listMaker(server);

test('pages hold every value once', async () => {
  const list = await newList();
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
  const list = await newList();
  await list.import(
    'value,response,status,seat\nA1,Ada Lovelace\nA2,Bo,invalid,Balcony\nA3,10% off',
  );

  expect(await list.search(params)).toMatchObject({ total: 1, values: [{ value }] });
});

test("another database's cursor starts the values over", async () => {
  const [list, longer] = [await newList(), await newList()];
  await list.import(csvOfTickets(1));
  await longer.import(csvOfTickets(3));
  const { cursor } = await list.admin.get(`/databases/${longer.id}/values`);

  const page = await list.admin.get(`/databases/${list.id}/values`, { params: { cursor } });

  expect(page).toMatchObject({ fromStart: true, values: [{ value: 'T0' }] });
});

test('adding a value that is listed already leaves its row alone', async () => {
  const list = await newList();
  await list.save([{ value: 'T1', response: 'Ada' }]);

  await expect(list.save([{ value: 'T1', response: 'Bo' }], { onlyNew: true })).rejects.toThrow(
    /already/,
  );
  expect(await list.rows()).toMatchObject([{ response: 'Ada' }]);
});

test('a request that gives one value twice is refused', async () => {
  const list = await newList();

  await expect(list.save([{ value: 'T1' }, { value: 'T1' }])).rejects.toThrow(/given twice/);
});

test('a database that a service checks cannot be deleted', async () => {
  const { admin } = await newList();
  const { databaseId } = await serviceWithRows(admin, ['T1']);

  await expect(admin.delete(`/databases/${databaseId}`)).rejects.toThrow(/Main gate/);
});

test('a database can be deleted once its service is archived', async () => {
  const { admin } = await newList();
  const { id, databaseId } = await serviceWithRows(admin, ['T1']);
  await admin.delete(`/services/${id}`);

  await admin.delete(`/databases/${databaseId}`);

  await expect(admin.get(`/databases/${databaseId}`)).rejects.toMatchObject({
    code: 'not_found',
  });
});
