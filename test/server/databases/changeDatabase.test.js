import { expect, test } from 'vitest';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

const WRITERS = 20;

/** Posts values while the database is locked, as by another server's import. */
async function waitingWriters() {
  const list = await newDatabase('tickets');
  await list.save([{ value: 'T' }]);
  const importer = await server.db.connect();
  await importer.query('begin');
  await importer.query('select from databases where id = $1 for no key update', [list.id]);
  const saving = Array.from({ length: WRITERS }, (_, index) => list.save([{ value: `T${index}` }]));

  async function endImport() {
    await importer.query('commit');
    importer.release();
    await Promise.all(saving);
  }
  await list.search();
  return { ...list, endImport };
}

test("writers that wait for an import leave even their own organisation's scans a connection", async () => {
  const { admin, service, endImport } = await waitingWriters();

  const scan = await admin.scan(service, 'T').finally(endImport);

  expect(scan).toMatchObject({ result: 'valid' });
});

test('each waiting value is stored once the import has ended', async () => {
  const { search, endImport } = await waitingWriters();

  await endImport();

  expect(await search()).toMatchObject({ total: WRITERS + 1 });
});
