import { grown, longSide, overlapOf } from './boxes.js';
import { BAR_FORMATS, MATRIX_FORMATS } from './formats.js';

const GLANCE_SIDE = 2000;
const OVERVIEW_SIDE = 800;
const TILE_SIDE = 1200;
const TILE_OVERLAP = 400;
/** Bars read up to about 10° off level, and each view is also tried a quarter turn on. */
const TURNS = [-8, 8, -20, 20, -32, 32, 45];
const CLOSE_MARGIN = 0.3;
const ENLARGEMENT = 2;
/** Enlarging helps with fine bars, and harms with blurred ones. */
const CLOSE_LOOKS = [
  { turn: -4, enlargement: ENLARGEMENT },
  { turn: -2, enlargement: 1 },
  { turn: 0, enlargement: ENLARGEMENT },
  { turn: 2, enlargement: 1 },
  { turn: 4, enlargement: ENLARGEMENT },
];

const AS_IT_IS = { tryRotate: false, tryInvert: false, tryDownscale: false };
/** zxing tries only the square types light on dark. */
const LIGHT_BARS = { inverted: true, options: { formats: BAR_FORMATS } };

// A pass is a list of views of the picture, each with its options for zxing.

/** Finds codes that are upright and dark on light, and any large code. */
export function quickPasses(region) {
  const overview = { region, scale: scaleToFit(region, OVERVIEW_SIDE) };
  const glance = [
    { region, scale: scaleToFit(region, GLANCE_SIDE), options: AS_IT_IS },
    overview,
    { ...overview, ...LIGHT_BARS },
  ];
  return longSide(region) > GLANCE_SIDE ? [glance, [{ region, options: AS_IT_IS }]] : [glance];
}

/** Finds codes that are tilted, light on dark, crowded or tiny. */
export function slowPasses(region) {
  const turned = TURNS.map((angle) => [{ region, angle, options: { formats: BAR_FORMATS } }]);
  return [...turned, [{ region }], [{ region, ...LIGHT_BARS }], detailsOf(region)];
}

/** Looks again at doubtful codes, from a few degrees either side. */
export function closeLooks(region, sightings) {
  return sightings.flatMap(({ box, angle, inverted }) => {
    const around = overlapOf(region, grown(box, longSide(box) * CLOSE_MARGIN));
    return CLOSE_LOOKS.map(({ turn, enlargement }) => {
      const scale = enlargement * scaleToFit(around, OVERVIEW_SIDE);
      return { region: around, angle: angle + turn, scale, inverted };
    });
  });
}

function detailsOf(region) {
  if (longSide(region) > TILE_SIDE) {
    const options = { formats: MATRIX_FORMATS, tryInvert: false };
    return tilesOf(region).map((tile) => ({ region: tile, options }));
  }
  return [
    { region, scale: ENLARGEMENT },
    { region, options: { binarizer: 'GlobalHistogram', tryDenoise: true } },
  ];
}

function scaleToFit(region, side) {
  return Math.min(1, side / longSide(region));
}

/** Among many codes zxing overlooks some. Tiles overlap, so each small code is whole in one. */
function tilesOf({ x, y, width, height }) {
  const size = { width: Math.min(width, TILE_SIDE), height: Math.min(height, TILE_SIDE) };
  return tileStarts(height).flatMap((top) =>
    tileStarts(width).map((left) => ({ x: x + left, y: y + top, ...size })),
  );
}

function tileStarts(side) {
  if (side <= TILE_SIDE) return [0];
  const lastStart = side - TILE_SIDE;
  const steps = Math.ceil(lastStart / (TILE_SIDE - TILE_OVERLAP));
  return Array.from({ length: steps + 1 }, (_, step) => Math.round((step * lastStart) / steps));
}
