import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { embeddedBytes } from './embeddedBytes.js';
import { ALL_FORMATS } from './formats.js';
import { passesOver } from './passes.js';
import { inFractions, loadPicture, pixelsOf, regionOf, thumbnailOf } from './picture.js';
import { inReadingOrder, sightingOf, trustedSightings } from './sightings.js';

/** Any other text mode rewrites GS1 data and control characters. */
const OPTIONS = { formats: ALL_FORMATS, textMode: 'Plain' };

export function startCodeReader() {
  const overrides = { wasmBinary: embeddedBytes('zxing').buffer };
  return prepareZXingModule({ overrides, fireImmediately: true });
}

/** Reports the codes that each pass adds, and resolves to those of the last pass. */
export async function readCodes({ base64, crop, quick, thumbnails }, { report, isStopped }) {
  const picture = await loadPicture(base64);
  const allPasses = passesOver(regionOf(picture, crop));
  const passes = quick ? allPasses.slice(0, 1) : allPasses;
  const sightings = [];
  const reported = new Set();

  function newsAt(progress) {
    const trusted = trustedSightings(sightings, { isLastPass: progress === 1 });
    const fresh = trusted.filter(({ content }) => !reported.has(content.text));
    for (const { content } of fresh) reported.add(content.text);
    const codes = inReadingOrder(fresh).map(({ content, box }) => ({
      content,
      box: inFractions(box, picture),
      thumbnail: thumbnails ? thumbnailOf(picture, box) : undefined,
    }));
    return { codes, progress, width: picture.width, height: picture.height };
  }

  for (const [index, views] of passes.entries()) {
    for (const view of views) {
      await letMessagesThrough();
      if (isStopped()) return newsAt(index / passes.length);
      sightings.push(...(await sightingsIn(picture, view)));
    }
    if (index + 1 < passes.length) report(newsAt((index + 1) / passes.length));
  }
  return newsAt(1);
}

async function sightingsIn(picture, view) {
  const { pixels, toPicture } = pixelsOf(picture, view);
  const results = await readBarcodes(pixels, { ...OPTIONS, ...view.options });
  return results.map((result) => sightingOf(result, toPicture));
}

/** A timer would do, but a hidden page's timers are slowed to one a second. */
function letMessagesThrough() {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}
