import { expect, test } from 'vitest';
import { listMaker } from '../support/databaseRows.js';
import { serverForTests } from '../support/server.js';
import { fillIn, pagesForTests, press, textOn } from './pages.js';

const server = serverForTests();
const newDatabase = listMaker(server);
const { openConsole } = pagesForTests(server);

async function previewOf(text, { admin, id }) {
  const page = await openConsole(admin, `/databases/${id}`);
  const file = { name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  page.on('filechooser', (chooser) => chooser.setFiles(file));
  await press(page, 'Import a file');
  await press(page, 'Choose a file');
  return page;
}

test("the admin says what a file's own status word means", async () => {
  const list = await newDatabase('assets');
  const page = await previewOf('Asset Tag,Name,Status\n007,Drill,In repair', list);
  await page.getByRole('radio', { name: 'Invalid' }).click();

  await press(page, 'Import 1 value');

  await expect.poll(list.rows).toMatchObject([{ response: 'Drill', reason: 'In repair' }]);
});

test('another column can be chosen for the code', async () => {
  const list = await newDatabase('tickets');
  const page = await previewOf('Barcode,Band,Name\nT1,W7,Ada', list);
  await page.getByRole('combobox', { name: 'Code', exact: true }).click();
  await page.getByRole('option', { name: 'Band' }).click();

  await press(page, 'Import 1 value');

  await expect.poll(list.rows).toMatchObject([{ value: 'W7', response: 'Ada' }]);
});

test('saving a value that someone has deleted says that it no longer exists', async () => {
  const { admin, id, save } = await newDatabase();
  await save([{ value: 'T1', status: 'invalid' }]);
  const page = await openConsole(admin, `/databases/${id}`);
  await page.getByText('T1').click();
  await fillIn(page, { Response: 'Ada' });
  await admin.post(`/databases/${id}/values/delete`, { values: ['T1'] });

  await press(page, 'Save');

  await expect.poll(textOn(page)).toContain('no longer exists');
});
