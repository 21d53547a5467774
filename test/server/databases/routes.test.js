import { expect, test } from 'vitest';
import { serviceWithRows } from '../../support/callers.js';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

test('adding a value that is listed already leaves its row alone', async () => {
  const list = await newDatabase();
  await list.save([{ value: 'T1', response: 'Ada' }]);

  await expect(list.save([{ value: 'T1', response: 'Bo' }], { onlyNew: true })).rejects.toThrow(
    /already/,
  );
  expect(await list.rows()).toMatchObject([{ response: 'Ada' }]);
});

test('a request that gives one value twice is refused', async () => {
  const list = await newDatabase();

  await expect(list.save([{ value: 'T1' }, { value: 'T1' }])).rejects.toThrow(/given twice/);
});

test('a database that a service checks cannot be deleted', async () => {
  const { admin } = await newDatabase();
  const { databaseId } = await serviceWithRows(admin, ['T1']);

  await expect(admin.delete(`/databases/${databaseId}`)).rejects.toThrow(/Main gate/);
});

test('a database can be deleted once its service is archived', async () => {
  const { admin } = await newDatabase();
  const { id, databaseId } = await serviceWithRows(admin, ['T1']);
  await admin.delete(`/services/${id}`);

  await admin.delete(`/databases/${databaseId}`);

  await expect(admin.get(`/databases/${databaseId}`)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a row that is made valid again loses its reason', async () => {
  const list = await newDatabase();
  await list.save([{ value: 'T1', status: 'invalid', reason: 'Refunded' }]);

  await list.save([{ value: 'T1', status: 'valid' }]);

  expect(await list.rows()).toMatchObject([{ status: 'valid', reason: '' }]);
});

test('an edit of a value that someone has deleted does not bring it back', async () => {
  const list = await newDatabase();
  await list.save([{ value: 'T1', status: 'invalid' }]);
  await list.admin.post(`/databases/${list.id}/values/delete`, { values: ['T1'] });

  const saving = list.save([{ value: 'T1', response: 'Ada' }], { onlyStored: true });

  await expect(saving).rejects.toThrow(/no longer exists/);
  expect(await list.rows()).toEqual([]);
});

test('all values can be deleted while a service checks them, and phones are told', async () => {
  const list = await newDatabase('tickets');
  const path = `/databases/${list.id}/values`;
  await list.save([{ value: 'T1' }, { value: 'T2' }]);
  const { cursor } = await list.admin.get(path);

  await list.admin.post(`${path}/delete-all`);

  expect(await list.admin.get(path, { params: { cursor } })).toMatchObject({
    rowCount: 0,
    values: [{ deleted: true }, { deleted: true }],
  });
});
