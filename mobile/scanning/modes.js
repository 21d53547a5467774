/**
 * What each mode accepts. An `aim` is `{ service, mode, view, window }`, the last two being the
 * sizes of the camera's view and of the framing window. A camera's read has a `box`, or null.
 */

import { passesRules } from '@scanstead/core/barcodes/rules.js';
import { centredIn, centreOf, distanceToBox } from './boxes.js';

/** iOS reports a linear code as a line with no height, so the crosshair needs some reach. */
const CROSSHAIR_REACH = 14;

export const WINDOW_SHAPES = {
  square: { width: 200, height: 200 },
  band: { width: 300, height: 90 },
};

/** The guide box for printed text, which is all that the text reader sees. */
export const TEXT_GUIDE = { width: 300, height: 84 };

const AIMED_MODES = ['framing', 'targeting'];

/** Whether the mode reads without a press. */
export function isHandsFree(mode) {
  return mode === 'single' || AIMED_MODES.includes(mode);
}

/** The size of the area in the middle of the view that a still is searched in. */
export function searchedArea({ mode, view, window }) {
  return mode === 'framing' ? window : view;
}

/**
 * Why a read is not taken: `filtered` by the service's rules, `offAim` when it lies outside the view, the
 * window or the crosshair, or `unclear` when only a still can tell. Null if it is taken.
 */
export function skipReasonFor(aim, read) {
  if (read.partial) return 'unclear';
  if (!passesRules(aim.service, read)) return 'filtered';
  if (!read.box) return AIMED_MODES.includes(aim.mode) ? 'unclear' : null;
  if (!isAimedAt(aim, read.box)) return 'offAim';
  return read.mayBeTurned && !isInside(middleSquare(aim), aim, read.box) ? 'unclear' : null;
}

/** The part of the searched area that stays inside it however the phone is turned. */
function middleSquare(aim) {
  const { width, height } = searchedArea(aim);
  const side = Math.min(width, height);
  return { width: side, height: side };
}

/** Android also reports codes that its sensor sees beyond the edges of the view. */
function isAimedAt(aim, box) {
  if (aim.mode === 'targeting') return distanceToBox(centreOf(aim.view), box) <= CROSSHAIR_REACH;
  return isInside(searchedArea(aim), aim, box);
}

function isInside(area, { view }, box) {
  return distanceToBox(centreOf(box), centredIn(view, area)) === 0;
}

/** The reads that mode and rules allow, the one nearest the middle of the view first. */
export function wantedReads(aim, reads) {
  const offCentre = ({ box }) => (box ? distanceToBox(centreOf(aim.view), box) : 0);
  return reads
    .filter((read) => !skipReasonFor(aim, read))
    .sort((one, other) => offCentre(one) - offCentre(other));
}
