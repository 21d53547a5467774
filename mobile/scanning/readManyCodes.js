import { passesRules } from '@scanstead/core/barcodes/rules.js';
import pLimit from 'p-limit';

/**
 * Reads every code in one still. The decoder goes over it several times. Once it has read a code that
 * the rules allow, each pass ends with `onFound(found, newReads)`, where `found` is
 * `{ picture, reads, leftOut, unread, tooMany, progress }`: `leftOut` counts the codes that the rules
 * refuse, and `unread` has the boxes of codes that would not decode.
 *
 * @returns the last `found`, with a `problem` if the picture was not read to the end
 */
export async function readManyCodes({ camera, service, thumbnails, signal, onFound }) {
  const oneAtATime = pLimit(1);
  let found = { reads: [], leftOut: 0, unread: [] };

  async function takeIn(picture, { codes, unread = [], tooMany, progress = 1 }) {
    // Once the list is closed, nobody would see a further code's result.
    if (signal.aborted) return;
    const allowed = codes.filter((code) => passesRules(service, code));
    const newReads = allowed.slice(found.reads.length).map(asCameraRead);
    const reads = [...found.reads, ...newReads];
    found = { picture, reads, leftOut: codes.length - allowed.length, unread, tooMany, progress };
    if (reads.length > 0) await onFound(found, newReads);
  }

  try {
    const picture = await camera.takeStill();
    const onProgress = (pass) => oneAtATime(() => takeIn(picture, pass));
    await onProgress(await camera.readCodes(picture, service, { thumbnails, signal, onProgress }));
    return found;
  } catch (error) {
    return oneAtATime(() => ({ ...found, problem: error.message }));
  }
}

function asCameraRead(code) {
  return { ...code, captureType: 'camera' };
}
