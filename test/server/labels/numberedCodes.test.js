import { describe, expect, test } from 'vitest';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

const THREE_TOOLS = { prefix: 'T-', first: 1, count: 3, digits: 3 };

const add = ({ admin, id }, codes) =>
  admin.post(`/databases/${id}/numbered-codes`, { ...THREE_TOOLS, ...codes });
const nextNumber = ({ admin, id }, prefix) =>
  admin.get(`/databases/${id}/next-number`, { params: { prefix } });
const valuesIn = async (database) => (await database.rows()).map(({ value }) => value);

test.each([
  [{ first: 9 }, ['T-009', 'T-010', 'T-011']],
  [{ first: 9, digits: 1 }, ['T-10', 'T-11', 'T-9']],
  [{ prefix: '', first: 0 }, ['000', '001', '002']],
  [{ prefix: ' Zoë ', count: 1 }, ['Zoë 001']],
])('%o adds %o', async (codes, values) => {
  const database = await newDatabase();

  await add(database, codes);

  expect(await valuesIn(database)).toEqual(values);
});

test('a stored row is left as it is', async () => {
  const database = await newDatabase();
  const drill = { value: 'T-002', response: 'Drill', status: 'invalid', reason: 'Lost' };
  await database.save([drill]);

  const reply = await add(database);

  expect(reply).toEqual({ added: 2, alreadyStored: 1 });
  expect((await database.rows())[1]).toMatchObject(drill);
});

test('a request that is sent twice at once adds each code once', async () => {
  const database = await newDatabase();

  const replies = await Promise.all([add(database), add(database)]);

  expect(replies.map(({ added }) => added).sort()).toEqual([0, 3]);
  expect((await database.search()).total).toBe(3);
});

test('more than 10,000 codes are refused', async () => {
  await expect(add(await newDatabase(), { count: 10_001 })).rejects.toMatchObject({
    message: 'count: Enter a whole number from 1 to 10,000.',
  });
});

describe('the next number', () => {
  test.each([
    ['T-', [], { first: 1, digits: 4 }],
    ['T-', ['T-049', 'T-050', 'K-900', 'T-77b', 'T-X-80'], { first: 51, digits: 3 }],
    ['T-', ['T-9', 'T-10'], { first: 11, digits: 2 }],
    ['李.%', ['李.%07', '李xx99'], { first: 8, digits: 2 }],
    ['', ['0007', '4006381333931'], { first: 8, digits: 4 }],
  ])('for %o after %o is %o', async (prefix, values, next) => {
    const database = await newDatabase();
    await database.save(values.map((value) => ({ value })));

    expect(await nextNumber(database, prefix)).toEqual(next);
  });

  test('is not that of a deleted value, whose label may still be in use', async () => {
    const database = await newDatabase();
    await add(database);

    await database.admin.post(`/databases/${database.id}/values/delete`, { values: ['T-003'] });

    expect((await nextNumber(database, 'T-')).first).toBe(4);
  });
});
