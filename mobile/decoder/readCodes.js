import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { inReadingOrder } from './boxes.js';
import { embeddedBytes } from './embeddedBytes.js';
import { ALL_FORMATS } from './formats.js';
import { closeLooks, quickPasses, slowPasses } from './passes.js';
import { inFractions, loadPicture, pixelsOf, regionOf, thumbnailOf } from './picture.js';
import { sightingsOf, weighSightings } from './sightings.js';

/** Any other text mode rewrites GS1 data and control characters. */
const OPTIONS = { formats: ALL_FORMATS, textMode: 'Plain' };

export function startCodeReader() {
  const overrides = { wasmBinary: embeddedBytes('zxing').buffer };
  return prepareZXingModule({ overrides, fireImmediately: true });
}

/** Reports the codes that each pass adds, and resolves to those of the last pass. */
export async function readCodes({ base64, crop, quick, thumbnails }, { report, isStopped }) {
  const picture = await loadPicture(base64);
  const region = regionOf(picture, crop);
  const passes = [...quickPasses(region), ...(quick ? [] : slowPasses(region))];
  const sightings = [];
  const reported = new Set();

  async function lookAt(views) {
    for (const view of views) {
      await letMessagesThrough();
      if (!isStopped()) sightings.push(...(await sightingsIn(picture, view)));
    }
    return weighSightings(sightings);
  }

  function newsOf(trusted) {
    const fresh = trusted.filter(({ content }) => !reported.has(content.text));
    for (const { content } of fresh) reported.add(content.text);
    const codes = inReadingOrder(fresh).map(({ content, box }) => ({
      content,
      box: inFractions(box, picture),
      thumbnail: thumbnails ? thumbnailOf(picture, box) : undefined,
    }));
    return { codes, width: picture.width, height: picture.height };
  }

  for (const [index, views] of passes.entries()) {
    const { sure } = await lookAt(views);
    if (isStopped()) return newsOf(sure);
    report({ ...newsOf(sure), progress: (index + 1) / (passes.length + 1) });
  }
  const { sure, confirmed } = await lookAt(closeLooks(region, weighSightings(sightings).doubtful));
  return newsOf([...sure, ...confirmed]);
}

async function sightingsIn(picture, view) {
  const { pixels, toPicture } = pixelsOf(picture, view);
  const results = await readBarcodes(pixels, { ...OPTIONS, ...view.options });
  return sightingsOf(results, view, toPicture);
}

/** A timer would do, but a hidden page's timers are slowed to one a second. */
function letMessagesThrough() {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}
