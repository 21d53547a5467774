import { expect, test } from 'vitest';
import { allowPreview } from '../../dev/allowPreview.js';
import { newAdmin, serviceWithRows } from '../support/callers.js';
import { serverForTests } from '../support/server.js';
import { pagesForTests, press, textOn } from './pages.js';

const server = serverForTests({ externals: { plugins: [allowPreview] } });
const { openPhone } = pagesForTests(server);

/** The stand-in camera's sample of printed text says SN-48213. */
async function aimAtSampleText(rows) {
  const admin = await newAdmin(server);
  await serviceWithRows(admin, rows);
  const page = await openPhone(admin);
  await page.getByText('Ready offline').click();
  await page.getByRole('radio', { name: 'Printed text' }).click();
  await page.locator('.scene-picker').getByText('Printed text').dispatchEvent('click');
  return page;
}

test('printed text before the camera is read, confirmed and found in the database', async () => {
  const page = await aimAtSampleText(['SN-48213']);
  await press(page, 'Read text');

  await press(page, 'Save scan');

  await expect.poll(textOn(page)).toMatch(/Valid.*SN-48213/s);
});
