import { loadPicture, regionOf } from '../picture.js';
import { openGuideBox } from './guideBox.js';
import { startModels } from './models.js';
import { readBox } from './readBox.js';

/**
 * The turns to try, in degrees. A picture turns with the phone, and a phone held flat over a label
 * cannot tell which way is up. A sideways picture has a tall guide box.
 */
const TURNS = { wide: [0, 180], tall: [90, 270, 0] };
/** Print that is read with this confidence was the right way up. */
const SURE = 0.9;

// The page opens when Printed text is chosen, so the models start while the operator aims.
const startedModels = startModels();

/** The line of print nearest to the middle of `crop`. */
export async function readText({ base64, crop }) {
  const models = await startedModels;
  const boxes = await guideBoxInEachTurn(base64, crop);
  try {
    const reads = [];
    for (const box of boxes) {
      const read = await readBox(models, box);
      if (read.confidence >= SURE) return read;
      reads.push(read);
    }
    return reads.sort((a, b) => b.confidence - a.confidence)[0];
  } finally {
    boxes.forEach((box) => box.close());
  }
}

async function guideBoxInEachTurn(base64, crop) {
  const picture = await loadPicture(base64);
  try {
    const region = regionOf(picture, crop);
    const turns = region.width >= region.height ? TURNS.wide : TURNS.tall;
    return await Promise.all(turns.map((angle) => openGuideBox(picture, region, angle)));
  } finally {
    picture.close();
  }
}
