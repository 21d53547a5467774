import { expect, test } from 'vitest';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

const MONDAY = 'value,response\nT1,Ada\nT2,Bo';
const FRIDAY = 'value,response\nT1,Ada';

async function afterMonday() {
  const list = await newDatabase();
  await list.import(MONDAY);
  return list;
}

test('a preview counts and names the rows that the file lacks', async () => {
  const list = await afterMonday();

  const preview = await list.preview(FRIDAY, { missing: 'delete' });

  expect(preview).toMatchObject({ missing: 1, missingSample: [{ value: 'T2', response: 'Bo' }] });
  expect(await list.search()).toMatchObject({ total: 2 });
});

test.each([
  [undefined, [{ status: 'valid' }]],
  ['invalid', [{ status: 'invalid', response: 'Bo', reason: 'No longer listed' }]],
  ['delete', []],
])('with missing=%s, the row that a file lacks ends as %j', async (missing, rest) => {
  const list = await afterMonday();

  expect(await list.import(FRIDAY, { missing })).toMatchObject({ missing: 1 });

  const values = [{ value: 'T1', status: 'valid' }, ...rest];
  expect(await list.search()).toMatchObject({ total: values.length, values });
});

test.each(['invalid', 'delete'])('phones learn of missing=%s', async (missing) => {
  const list = await afterMonday();
  const path = `/databases/${list.id}/values`;
  const { cursor } = await list.admin.get(path);

  await list.import(FRIDAY, { missing });

  expect((await list.admin.get(path, { params: { cursor } })).values).toMatchObject([
    { value: 'T2' },
  ]);
});

test('a row whose line is skipped is not missing', async () => {
  const list = await afterMonday();

  const reply = await list.import('value,status\nT1,valid\nT2,on hold', { missing: 'delete' });

  expect(reply).toMatchObject({ missing: 0 });
});

test('a refunded ticket keeps its reason when it drops out of the file', async () => {
  const list = await afterMonday();
  await list.import('value,status\nT2,Refunded');

  await list.import(FRIDAY, { missing: 'invalid' });

  expect((await list.rows())[1]).toMatchObject({ reason: 'Refunded' });
});

test('a row that was invalid only for being missing is valid once a file has it again', async () => {
  const list = await afterMonday();
  await list.import(FRIDAY, { missing: 'invalid' });

  await list.import(MONDAY);

  expect((await list.rows())[1]).toMatchObject({ status: 'valid' });
});

test('an export that came out empty deletes nothing', async () => {
  const list = await afterMonday();

  await expect(list.import('value,response\n', { missing: 'delete' })).rejects.toThrow(/No row/);
  expect(await list.search()).toMatchObject({ total: 2 });
});
