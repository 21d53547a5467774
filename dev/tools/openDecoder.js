import { readFile } from 'node:fs/promises';
import { codesLink, textLink } from '../../mobile/device/decoderLink.js';
import { stillDecoder } from '../../mobile/device/stillDecoder.js';
import { textReader } from '../../mobile/device/textReader.js';
import { openWebView } from './openWebView.js';

export const CODES_PAGE = new URL('../../mobile/decoder/dist/decoder.html', import.meta.url);
const TEXT_PAGE = new URL('../../mobile/decoder/dist/text.html', import.meta.url);

/**
 * The phone's still decoder and text reader, with a browser in place of the WebView: Chromium, or
 * WebKit when `DECODER_BROWSER` is `webkit`. Each page opens when it is first needed.
 */
export async function openDecoder(browserName = process.env.DECODER_BROWSER ?? 'chromium') {
  const opened = new Map();
  const openPages = () => Promise.all(opened.values());
  const still = (bytes) => ({ base64: bytes.toString('base64') });

  function openOnce(file, link) {
    if (!opened.has(file)) opened.set(file, openLinked(file, link, browserName));
    return opened.get(file);
  }

  return {
    async readCodes(bytes, options) {
      await openOnce(CODES_PAGE, codesLink);
      return stillDecoder.readCodes(still(bytes), options);
    },
    async readText(bytes, options) {
      await openOnce(TEXT_PAGE, textLink);
      return textReader.readText(still(bytes), options);
    },
    async requestedUrls() {
      const pages = await openPages();
      return (await Promise.all(pages.map((page) => page.requestedUrls()))).flat();
    },
    async close() {
      for (const page of await openPages()) await page.close();
    },
  };
}

/** Opens a page, and hands its messages to `link` until it is closed. */
async function openLinked(file, link, browserName) {
  const webView = await openWebView(await readFile(file, 'utf8'), browserName);
  let isOpen = true;

  async function listen() {
    while (isOpen) {
      for (const text of await webView.takeMessages()) link.hearPage(text, webView.postMessage);
    }
  }

  const listening = listen();
  return {
    requestedUrls: webView.requestedUrls,
    async close() {
      isOpen = false;
      await listening;
      link.restartPage();
      await webView.close();
    },
  };
}
