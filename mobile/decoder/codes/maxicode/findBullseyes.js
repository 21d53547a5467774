import { fromTo, lengthOf } from '../pixels/frames.js';
import { findStripes } from '../pixels/lines.js';
import { areRings, measureBullseye, RING_STRIPES } from './measureBullseye.js';

const ROW_STEP = 2;
/** In grey levels. */
const FAINTEST_RING = 20;
/** In pixels. A larger bullseye is found in a smaller copy. */
const LARGEST_RADIUS = 48;
/** How far out the inner ring lies, as a share of the outer ring's radius. */
const INNER_RING = { nearest: 0.14, furthest: 0.36 };

/** The rings in the middle of each MaxiCode in an image, as `measureBullseye` gives them. */
export function findBullseyes(image) {
  const found = [];
  const row = new Float32Array(image.width);
  for (let y = 0; y < image.height; y += ROW_STEP) {
    row.set(image.greys.subarray(y * image.width, (y + 1) * image.width));
    for (const { x, radius } of ringsOn(row)) {
      const isKnown = found.some(({ centre }) => lengthOf(fromTo(centre, { x, y })) < radius);
      const bullseye = !isKnown && measureBullseye(image, { x, y }, radius);
      if (bullseye) found.push(bullseye);
    }
  }
  return found;
}

/** The light points of a row that have three evenly spaced dark stripes on each side. */
function ringsOn(row) {
  const stripes = findStripes(row, FAINTEST_RING);
  const points = [];
  for (let middle = RING_STRIPES; middle + RING_STRIPES < stripes.length; middle += 1) {
    if (!areRings(stripes, middle - RING_STRIPES) || !areRings(stripes, middle + 1)) continue;
    const radius = (stripes[middle + RING_STRIPES] - stripes[middle - RING_STRIPES]) / 2;
    const x = stripes[middle - RING_STRIPES] + radius;
    const isLight = row[stripes[middle]] > row[stripes[middle + 1]];
    const hasInnerRing =
      isInnerRing(x - stripes[middle - 1], radius) && isInnerRing(stripes[middle + 1] - x, radius);
    if (isLight && hasInnerRing && radius <= LARGEST_RADIUS) points.push({ x: x + 0.5, radius });
  }
  return points;
}

function isInnerRing(distance, radius) {
  return distance > radius * INNER_RING.nearest && distance < radius * INNER_RING.furthest;
}
