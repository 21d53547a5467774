import { findBars } from './bars/findBars.js';
import { measureBars } from './bars/measureBars.js';
import { findBullseyes } from './maxicode/findBullseyes.js';
import { COLUMNS, GAP_RADIUS } from './maxicode/layout.js';
import { overlap, scaled, times } from './pixels/frames.js';
import { centreOfTile, measureTiles } from './pixels/tiles.js';
import { findSquares } from './squares/findSquares.js';
import { measureSquare } from './squares/measureSquare.js';

// A place is a `frame` that may hold a code of one `kind`: 'bars', 'square' or 'maxicode'. Its
// `promise`, from 0 to 1, says how much it looks like one. A code often gives a place in several
// copies of the picture, and any of them may be the one that reads.

const LIKELY = 0.6;
const WORTH_A_LOOK = 0.01;
/** A MaxiCode is always an inch wide, so it shows well in a reduced copy of a large photo. */
const MOST_PIXELS_FOR_MAXICODE = 4_000_000;

/** The places in one copy of the picture, but for those whose code has been read. */
export function findPlaces({ copies, findings }, copy) {
  const tiles = measureTiles(copy);
  const bars = findBars(tiles)
    .filter((frame) => findings.isUnread({ frame }))
    .map((frame) => measureBars(copies, frame, copy.shrink));
  const squares = findSquares(tiles)
    .filter(([seed]) => !findings.hasCodeAt(centreOfTile(tiles, seed)))
    .map((patch) => measureSquare(copies, tiles, patch));
  return [...maxiCodesIn(copy), ...bars, ...squares].filter(
    (place) => place?.promise >= WORTH_A_LOOK,
  );
}

function maxiCodesIn({ image, shrink }) {
  if (image.greys.length > MOST_PIXELS_FOR_MAXICODE) return [];
  return findBullseyes(image).map(({ centre, across, down }) => {
    const bullseye = { centre: times(centre, shrink), across, down };
    const frame = scaled(bullseye, (shrink * COLUMNS) / GAP_RADIUS);
    return { kind: 'maxicode', frame, promise: 1 };
  });
}

export function bestFirst(places) {
  return [...places].sort((a, b) => b.promise - a.promise);
}

/** One place for each thing that looks very much like a code. */
export function likelyPlaces(places) {
  const chosen = [];
  for (const place of bestFirst(places.filter(({ promise }) => promise >= LIKELY))) {
    if (!chosen.some(({ frame }) => overlap(frame, place.frame))) chosen.push(place);
  }
  return chosen;
}
