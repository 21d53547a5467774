import { prepareZXingModule } from 'zxing-wasm/reader';
import { inReadingOrder, overlapOf } from './boxes.js';
import { greyPictureOf } from './codes/greyPicture.js';
import { boxOf } from './codes/pixels/frames.js';
import { searchPicture } from './codes/search.js';
import { embeddedBytes } from './embeddedBytes.js';
import { inFractions, loadPicture, regionOf, thumbnailOf } from './picture.js';

/** The page hears a request to stop only while it pauses. */
const PAUSE_EVERY_MS = 100;

export function startCodeReader() {
  const overrides = { wasmBinary: embeddedBytes('zxing').buffer };
  return prepareZXingModule({ overrides, fireImmediately: true });
}

/** Reports the codes that each step adds, and resolves to the boxes of those that stayed unread. */
export async function readCodes({ base64, ...options }, job) {
  const picture = await loadPicture(base64);
  try {
    return await readPicture(picture, options, job);
  } finally {
    picture.close();
  }
}

async function readPicture(picture, { crop, thumbnails }, { report, isStopped }) {
  const { width, height } = picture;
  const region = regionOf(picture, crop);
  let reported = 0;

  function boxInPicture({ frame }) {
    const box = boxOf(frame);
    return overlapOf(region, { ...box, x: region.x + box.x, y: region.y + box.y });
  }

  function describe(code) {
    const box = boxInPicture(code);
    const thumbnail = thumbnails ? thumbnailOf(picture, box) : undefined;
    return { content: code.content, box: inFractions(box, picture), thumbnail };
  }

  function onStep(codes, progress) {
    const fresh = inReadingOrder(codes.slice(reported), boxInPicture);
    reported = codes.length;
    report({ codes: fresh.map(describe), progress, width, height });
  }

  const drawCopy = (shrink) => ({ image: greyPictureOf(picture, region, shrink), shrink });
  const mayGoOn = pausingCheck(isStopped);
  const places = await searchPicture({ size: region, drawCopy }, { onStep, mayGoOn });
  const unread = places.map((place) => inFractions(boxInPicture(place), picture));
  return { codes: [], unread, width, height };
}

function pausingCheck(isStopped) {
  let nextPause = 0;
  return async () => {
    if (performance.now() >= nextPause) {
      await letMessagesThrough();
      nextPause = performance.now() + PAUSE_EVERY_MS;
    }
    return !isStopped();
  };
}

/** A timer would do, but a hidden page's timers are slowed to one a second. */
function letMessagesThrough() {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}
