/**
 * What each mode accepts. An `aim` is `{ service, mode, view, window }`, the last two being the
 * sizes of the camera's view and of the framing window. A camera's read has a `box`, or null.
 */

import { centredIn, centreOf, distanceToBox } from './boxes.js';
import { passesRules } from './rules.js';

/** iOS reports a linear code as a line with no height, so the crosshair needs some reach. */
const CROSSHAIR_REACH = 14;

const AIMED_MODES = ['framing', 'targeting'];

/** Whether the mode reads without a press. */
export function isHandsFree(mode) {
  return mode === 'single' || AIMED_MODES.includes(mode);
}

/** The size of the area in the middle of the view that a still is searched in. */
export function searchedArea({ mode, view, window }) {
  return mode === 'framing' ? window : view;
}

/** Why a read is not taken: `filtered`, `offAim`, or `unclear` when only a still can tell. Else null. */
export function objectionTo(aim, read) {
  if (read.partial) return 'unclear';
  if (!passesRules(aim.service, read)) return 'filtered';
  if (!read.box) return AIMED_MODES.includes(aim.mode) ? 'unclear' : null;
  if (!isAimedAt(aim, read.box)) return 'offAim';
  return read.mayBeTurned && !isAimedAt(withSquareWindow(aim), read.box) ? 'unclear' : null;
}

/** The middle square of the window is the part that stays inside it however the phone is held. */
function withSquareWindow(aim) {
  if (aim.mode !== 'framing') return aim;
  const side = Math.min(aim.window.width, aim.window.height);
  return { ...aim, window: { width: side, height: side } };
}

/** Android also reports codes that its sensor sees beyond the edges of the view. */
function isAimedAt(aim, box) {
  if (aim.mode === 'targeting') return distanceToBox(centreOf(aim.view), box) <= CROSSHAIR_REACH;
  return distanceToBox(centreOf(box), centredIn(aim.view, searchedArea(aim))) === 0;
}

/** The reads that mode and rules allow, the one nearest the middle of the view first. */
export function wantedReads(aim, reads) {
  const offCentre = ({ box }) => (box ? distanceToBox(centreOf(aim.view), box) : 0);
  return reads
    .filter((read) => !objectionTo(aim, read))
    .sort((one, other) => offCentre(one) - offCentre(other));
}
