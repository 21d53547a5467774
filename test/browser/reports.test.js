import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { newAdmin } from '../support/callers.js';
import { closed, importCsv, postRun, runOf } from '../support/dataFlow.js';
import { serverForTests } from '../support/server.js';
import { fillIn, pagesForTests, press, textOn } from './pages.js';

const server = serverForTests();
const { openConsole } = pagesForTests(server);

/** The report of a trade counter that has sold three pairs of gloves. */
async function openReport() {
  const admin = await newAdmin(server);
  const service = await admin.post('/services/from-use', { use: 'orders' });
  await importCsv(admin, service.databaseId, 'value,response,price,SKU\nG,Gloves,19.99,GL-XL');

  async function sell(customer, quantity) {
    const run = runOf(service, { answers: [{ questionId: 'customer', value: customer }] });
    await admin.scan(service, 'G', { runId: run.id, input: { quantity } });
    await postRun(admin, closed(run, 1));
  }

  await sell('Lind Bakery', '3');
  return { admin, sell, page: await openConsole(admin, '/reports') };
}

test("Reports opens on a service's figures and its first table", async () => {
  const { page } = await openReport();

  await expect.poll(textOn(page)).toMatch(/Total\s+59\.97[^]*Lind Bakery/);
});

test('an open report refreshes itself', async () => {
  const { page, sell } = await openReport();
  await page.clock.install();
  await page.reload();
  await page.getByText('Lind Bakery').waitFor();
  await sell('Sato Books', '1');

  await page.clock.fastForward('00:15');

  await expect.poll(textOn(page)).toContain('Sato Books');
});

test("a table's download carries the row's own columns", async () => {
  const { page } = await openReport();
  await page.getByRole('tab', { name: 'Order lines' }).click();
  await page.getByText('Gloves').waitFor();
  await press(page, 'Other formats');
  const download = page.waitForEvent('download');

  await page.getByRole('menuitem', { name: 'Download CSV' }).click();

  expect(await text(await (await download).createReadStream())).toMatch(/,SKU\r\n.*,GL-XL\r\n$/);
});

test('an admin cancels an order from its line', async () => {
  const { page, admin } = await openReport();
  await press(page, 'More about this line');
  await page.getByRole('menuitem', { name: 'Cancel this run' }).click();
  await fillIn(page, { Reason: 'Ordered twice' });

  await press(page, 'Yes, cancel the run');

  await expect
    .poll(() => admin.get('/runs'))
    .toMatchObject({ runs: [{ cancelled: { reason: 'Ordered twice' } }] });
});
