import { BAR_FORMATS, MATRIX_FORMATS } from './formats.js';
import { longSide } from './picture.js';

const OVERVIEW_SIDE = 800;
const TILE_SIDE = 800;
/** Bars read up to about 10° off level, and each view is also tried a quarter turn on. */
const TURNS = [15, 75, 30, 60, 45];

const AS_IT_IS = { tryRotate: false, tryInvert: false, tryDownscale: false };

/**
 * The passes over a region, the most rewarding first. A pass is a list of views, each with its
 * options for zxing.
 */
export function passesOver(region) {
  const overview = { region, scale: Math.min(1, OVERVIEW_SIDE / longSide(region)) };
  const turned = (angle) => [
    { region, angle, options: { ...AS_IT_IS, formats: BAR_FORMATS, tryRotate: true } },
  ];
  return [
    [{ region, options: AS_IT_IS }, overview],
    [{ region }],
    tilesOf(region).map((tile) => ({ region: tile, options: { formats: MATRIX_FORMATS } })),
    ...TURNS.map(turned),
  ];
}

/** Among many codes zxing overlooks some. Tiles overlap by half, so each code is whole in one. */
function tilesOf({ x, y, width, height }) {
  const size = { width: Math.min(width, TILE_SIDE), height: Math.min(height, TILE_SIDE) };
  return tileStarts(height).flatMap((top) =>
    tileStarts(width).map((left) => ({ x: x + left, y: y + top, ...size })),
  );
}

function tileStarts(side) {
  if (side <= TILE_SIDE) return [0];
  const lastStart = side - TILE_SIDE;
  const steps = Math.ceil(lastStart / (TILE_SIDE / 2));
  return Array.from({ length: steps + 1 }, (_, step) => Math.round((step * lastStart) / steps));
}
