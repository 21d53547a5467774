import { placeIn, stripAround } from './strips.js';

const MIDDLE = { x: 0, y: 0 };
/** How far off the middle an operator's aim commonly is, as a share of the box. */
const AIM_ERROR = 0.15;
// In heights of a patch, which is about half as high as its letters.
const WIDEST_GAP = 8;
const FURTHEST_OFF_LINE = 0.7;

/** Of the patches of print in a guide box, the strip along the line that the operator aimed at. */
export function aimedLine(patches, box) {
  const pieces = patches.map((points) => ({ points, ...stripAround(points) }));
  const [main, ...others] = pieces.sort((a, b) => prominence(b, box) - prominence(a, box));
  const distanceOf = ({ centre }) => Math.abs(placeIn(main, centre).along);

  let line = main;
  for (const piece of others.sort((a, b) => distanceOf(a) - distanceOf(b))) {
    if (!continues(line, piece)) continue;
    const points = [...line.points, ...piece.points];
    line = { points, ...stripAround(points) };
  }
  return line;
}

/** Size counts, but nearness to the middle of the box counts far more. */
function prominence(piece, box) {
  const { along, across } = placeIn(piece, MIDDLE);
  const pastEnd = Math.max(0, Math.abs(along) - piece.length / 2);
  const distance = Math.hypot(pastEnd / box.width, across / box.height);
  return piece.points.length * Math.exp(-((distance / AIM_ERROR) ** 2));
}

function continues(line, piece) {
  const { along, across } = placeIn(line, piece.centre);
  const gap = Math.abs(along) - (line.length + piece.length) / 2;
  return gap < line.height * WIDEST_GAP && Math.abs(across) < line.height * FURTHEST_OFF_LINE;
}
