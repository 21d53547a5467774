import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { launchChromium } from './chromium.js';
import { openInWebKit } from './webKit.js';

/** Android's WebView is Chromium, and an iPhone's is WebKit. */
const BROWSERS = { chromium: openInChromium, webkit: openInWebKit };

/** What react-native-webview gives a page before its scripts run, and a log of refused requests. */
const BRIDGE = `<script>
  window.outbox = [];
  window.ReactNativeWebView = {
    postMessage(text) {
      window.outbox.push(text);
      window.onOutbox?.();
    },
  };
  window.refusedUrls = [];
  addEventListener('securitypolicyviolation', (event) => refusedUrls.push(event.blockedURI));
</script>`;

/** Shows `html` in a browser of its own, which stands in for a phone's WebView. */
export async function openWebView(html, browserName) {
  const open = BROWSERS[browserName];
  if (!open) throw new Error(`The browser must be ${Object.keys(BROWSERS).join(' or ')}.`);

  const folder = await mkdtemp(join(tmpdir(), 'scanstead-'));
  const file = join(folder, 'page.html');
  await writeFile(file, BRIDGE + html);
  const removeFile = () => rm(folder, { recursive: true });
  const { evaluate, close } = await open(pathToFileURL(file).href).finally(removeFile);
  return {
    evaluate,
    close,
    postMessage: (text) => evaluate((data) => window.postMessage(data, '*'), text),
    takeMessages: () => evaluate(takeMessages),
    requestedUrls: () => evaluate(requestedUrls),
  };
}

async function openInChromium(url) {
  const browser = await launchChromium();
  const page = await browser.newPage();
  await page.goto(url);
  return {
    evaluate: (inPage, argument) => page.evaluate(inPage, argument),
    close: () => browser.close(),
  };
}

/** Runs in the page. It waits only briefly, because WebKit takes one command at a time. */
async function takeMessages() {
  const longestWaitMs = 50;
  if (window.outbox.length === 0) {
    await new Promise((resolve) => {
      window.onOutbox = resolve;
      setTimeout(resolve, longestWaitMs);
    });
  }
  return window.outbox.splice(0);
}

/** Runs in the page. */
function requestedUrls() {
  const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
  return [...loaded, ...window.refusedUrls];
}
