import { hearPage } from '../../mobile/device/decoderLink.js';
import { stillDecoder } from '../../mobile/device/stillDecoder.js';
import { textReader } from '../../mobile/device/textReader.js';
import { launchChromium } from './chromium.js';

export const DECODER_PAGE = new URL('../../mobile/decoder/dist/decoder.html', import.meta.url).href;

/** The phone's still decoder and text reader, with Chromium in place of the WebView. */
export async function openDecoder() {
  const browser = await launchChromium();
  const page = await browser.newPage();
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  const reply = (text) => page.evaluate((data) => window.postMessage(data, '*'), text);
  await page.exposeFunction('tellHost', (text) => hearPage(text, reply));
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (text) => window.tellHost(text) };
  });
  await page.goto(DECODER_PAGE);

  const still = (bytes) => ({ base64: bytes.toString('base64') });
  return {
    readCodes: (bytes, options) => stillDecoder.readCodes(still(bytes), options),
    readText: (bytes, options) => textReader.readText(still(bytes), options),
    requestedUrls,
    close: () => browser.close(),
  };
}
