import { describe, expect, test } from 'vitest';
import { listMaker } from '../support/databaseRows.js';
import { serverForTests } from '../support/server.js';
import { fillIn, pagesForTests, press, textOn } from './pages.js';

const server = serverForTests();
const newDatabase = listMaker(server);
const { openConsole } = pagesForTests(server);

const TOOLS = [
  { value: 'T-01', response: 'Drill' },
  { value: 'T-02', response: 'Saw' },
];

async function pageOfDatabase(rows) {
  const database = await newDatabase();
  await database.save(rows);
  const storedValues = async () => (await database.rows()).map(({ value }) => value);
  return { page: await openConsole(database.admin, `/databases/${database.id}`), storedValues };
}

const printedCodes = (page) => () => page.frameLocator('iframe').locator('.code').allTextContents();

async function loseReply(route) {
  await route.fetch();
  await route.abort();
}

describe('Add numbered codes', () => {
  async function withTwoMoreTyped() {
    const { page, storedValues } = await pageOfDatabase(TOOLS);
    await press(page, 'Add numbered codes');
    await fillIn(page, { Prefix: 'T-', 'How many': '2' });
    return { page, storedValues };
  }

  test('shows that a second batch goes on where the first ended', async () => {
    const { page } = await withTwoMoreTyped();

    await expect.poll(textOn(page)).toContain('Adds T-03 to T-04');
  });

  test('adds one batch on a double click', async () => {
    const { page, storedValues } = await withTwoMoreTyped();

    await page.getByRole('button', { name: 'Add codes' }).dblclick();

    await page.getByRole('dialog').waitFor({ state: 'detached' });
    expect(await storedValues()).toEqual(['T-01', 'T-02', 'T-03', 'T-04']);
  });

  test('adds no second batch when it is tried again after a lost reply', async () => {
    const { page, storedValues } = await withTwoMoreTyped();
    await page.route('**/numbered-codes', loseReply, { times: 1 });
    await press(page, 'Add codes');
    await page.getByText('Cannot reach the server').waitFor();

    await press(page, 'Add codes');

    await expect.poll(textOn(page)).toContain('These codes are all in the database already.');
    expect(await storedValues()).toEqual(['T-01', 'T-02', 'T-03', 'T-04']);
  });
});

describe('Print labels', () => {
  test('prints only what the search found', async () => {
    const { page } = await pageOfDatabase(TOOLS);
    await page.getByRole('searchbox').fill('saw');
    await press(page, 'Print labels');

    await press(page, 'Print 1 label');

    await expect.poll(printedCodes(page)).toEqual(['T-02']);
  });

  test('prints a second batch alone', async () => {
    const { page } = await pageOfDatabase(TOOLS);
    await press(page, 'Print labels');
    await fillIn(page, { 'From value (optional)': 'T-02' });

    await press(page, 'Print 1 label');

    await expect.poll(printedCodes(page)).toEqual(['T-02']);
  });

  test('prints a large database in parts', async () => {
    const rows = Array.from({ length: 1_002 }, (_, index) => ({ value: `T${10_001 + index}` }));
    const { page } = await pageOfDatabase(rows);
    await press(page, 'Print labels');
    await page.getByRole('combobox', { name: 'Values' }).click();
    await page.getByRole('option', { name: '1,001 to 1,002' }).click();

    await press(page, 'Print 2 labels');

    await expect.poll(printedCodes(page)).toEqual(['T11001', 'T11002']);
  });
});
