import { expect, test } from 'vitest';
import { newAdmin } from '../support/callers.js';
import { serverForTests } from '../support/server.js';
import { pagesForTests, textOn } from './pages.js';

const server = serverForTests();
const { openConsole } = pagesForTests(server);

/** As in a busy browser, where the second click is handled before any timer. */
async function clickTwice(button) {
  button.click();
  await new Promise((resolve) =>
    globalThis.scheduler.postTask(resolve, { priority: 'user-blocking' }),
  );
  button.click();
}

test('a double click on Create a key makes one key', async () => {
  const page = await openConsole(await newAdmin(server), '/developer');
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));

  await page.getByRole('button', { name: 'Create a key' }).evaluate(clickTwice);

  await expect.poll(textOn(page)).toContain('Copy');
  expect(requests.filter((url) => url.endsWith('/developer/api-key'))).toHaveLength(1);
});
