import { afterAll, beforeAll, inject, onTestFinished } from 'vitest';
import { launchChromium } from '../../dev/tools/chromium.js';

const PHONE = { width: 390, height: 844 };
const DESK = { width: 1280, height: 800 };

/** One Chromium for a test file. Each page has storage of its own, signed in if a caller is given. */
export function pagesForTests(server) {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());

  async function open(address, viewport, saved) {
    const localStorage = Object.entries(saved).map(([name, value]) => ({ name, value }));
    const storageState = { cookies: [], origins: [{ origin: address.origin, localStorage }] };
    const page = await browser.newPage({ viewport, storageState });
    onTestFinished(() => page.close());
    await page.goto(address.href);
    return page;
  }

  return {
    openPhone(caller, path = '/') {
      const saved = { serverUrl: server.url };
      if (caller) saved.account = JSON.stringify({ state: caller.session, version: 0 });
      return open(new URL(path, inject('previewUrl')), PHONE, saved);
    },
    openConsole(caller, path = '/') {
      const saved = caller ? { session: JSON.stringify(caller.session) } : {};
      return open(new URL(`/console${path}`, server.url), DESK, saved);
    },
  };
}

export function press(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Types into fields, given by their labels. */
export async function fillIn(page, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }
}

/** For `expect.poll`: all the text that the page shows. */
export function textOn(page) {
  return () => page.locator('body').innerText();
}
