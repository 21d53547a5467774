import { directionAt } from '../pixels/frames.js';
import { firstPixelOf, PIXEL_STEP, slopeAcross, slopeDown, TILE_SIDE } from '../pixels/tiles.js';

/** Half a turn is cut into this many bins, of 5° each. */
const BINS = 36;
/** A direction takes in the bins this near to it. */
const NEAR = [-2, -1, 0, 1, 2];
const BINS_TO_FADE = 3;
const FEWEST_BINS_APART = 9;
const MOST_TILES = 40;

/**
 * The two directions in which most edges of a patch run: those of a code's rows and columns, which
 * are not at right angles when it is seen from a corner. `edgesOnGrid` is the share of edges that
 * run in those two, and `balanceOfEdges` is 1 when both have as many.
 */
export function gridDirections(tiles, patch) {
  const bins = edgesByDirection(tiles, patch);
  const strengthAt = (bin) => bins[(bin + BINS) % BINS];
  const sumNear = (bin, weightOf) =>
    NEAR.reduce((sum, by) => sum + strengthAt(bin + by) * weightOf(by), 0);

  function strongestBetween(low, high) {
    let best = { peak: -1 };
    for (let bin = low; bin <= high; bin += 1) {
      const peak = sumNear(bin, (by) => 1 - Math.abs(by) / BINS_TO_FADE);
      if (peak > best.peak) best = { bin, peak };
    }
    const strength = sumNear(best.bin, () => 1);
    const exact = best.bin + sumNear(best.bin, (by) => by) / (strength || 1);
    return { bin: best.bin, strength, direction: directionAt((exact / BINS) * Math.PI) };
  }

  const first = strongestBetween(0, BINS - 1);
  const second = strongestBetween(
    first.bin + FEWEST_BINS_APART,
    first.bin + BINS - FEWEST_BINS_APART,
  );
  const edgesOnGrid = (first.strength + second.strength) / bins.reduce((sum, bin) => sum + bin, 1);
  return {
    across: first.direction,
    down: second.direction,
    edgesOnGrid,
    balanceOfEdges: second.strength / first.strength,
  };
}

function edgesByDirection(tiles, patch) {
  const { greys, width } = tiles.image;
  const bins = new Float32Array(BINS);
  for (let index = 0; index < patch.length; index += Math.ceil(patch.length / MOST_TILES)) {
    const corner = firstPixelOf(tiles, patch[index]);
    for (let y = 1; y < TILE_SIDE; y += PIXEL_STEP) {
      for (let x = 1; x < TILE_SIDE; x += PIXEL_STEP) {
        const across = slopeAcross(greys, corner + y * width + x, width);
        const down = slopeDown(greys, corner + y * width + x, width);
        // An edge runs at right angles to its slope.
        const bin = Math.round((Math.atan2(across, -down) / Math.PI + 1) * BINS);
        bins[bin % BINS] += across * across + down * down;
      }
    }
  }
  return bins;
}
