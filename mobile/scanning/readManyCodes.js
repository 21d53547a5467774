import { passesRules } from '@scanstead/core/rules.js';
import { createTurns } from '@scanstead/core/turns.js';

/**
 * Reads every code in one still. After each pass of the decoder, `onChange` gets what is known:
 * `{ picture, reads, leftOut, tooMany, progress }`, and `{ outcomes }` if there is a `save`.
 *
 * @returns `{ reads, leftOut, outcomes }` and, if the picture was not read to the end, a `problem`
 */
export async function readManyCodes({ service, camera, save, signal, onChange }) {
  const found = { reads: [], leftOut: 0, outcomes: [] };
  const inTurn = createTurns();

  async function takeIn(picture, { codes, tooMany, progress = 1 }) {
    // Once the list is closed, nobody would see a further code's result.
    if (signal.aborted) return;
    const allowed = codes.filter((code) => passesRules(service, code));
    const fresh = allowed.slice(found.reads.length).map(asCameraRead);
    found.reads = [...found.reads, ...fresh];
    found.leftOut = codes.length - allowed.length;
    onChange({ ...found, picture, tooMany, progress });
    if (!save || fresh.length === 0) return;

    found.outcomes = [...found.outcomes, ...(await save(fresh))];
    onChange({ outcomes: found.outcomes });
  }

  try {
    const picture = await camera.takeStill(camera.view);
    const onProgress = (pass) => inTurn(() => takeIn(picture, pass));
    await onProgress(await camera.readCodes(picture, { thumbnails: !save, signal, onProgress }));
    return found;
  } catch (error) {
    return inTurn(() => ({ ...found, problem: error.message }));
  }
}

function asCameraRead(code) {
  return { ...code, captureType: 'camera' };
}
