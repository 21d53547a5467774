import { isHandsFree, skipReasonFor, wantedReads } from './modes.js';

/** A live frame may name only unwanted codes. After this long, a still looks for a wanted one. */
const WAIT_BEFORE_STILL_MS = 600;
/** How long the crosshair rests on a code, so that codes it only passes over are not read. */
const REST_MS = 250;
/** expo-camera holds back an unchanged event for 500 ms. A longer silence means the code is gone. */
export const OUT_OF_VIEW_MS = 700;

/**
 * Follows what the camera sees over time, and picks the reads that become scans. `see` (for a live
 * frame) and `seeStill` take `{ aim, reads, now, armed }`, and give either `{ read }` to scan or
 * `{ skipReason, wantsStill }`. modes.js describes `aim`. `armed` is false while Scan wants no read,
 * as when a card is up, and then both only note which codes are in view.
 */
export function createReadPicker(recentCodes) {
  let inViewAtLastScan = [];
  let inLastStill = [];
  let skippedFrames = null;
  let framesOnCode = null;

  function pick({ aim, reads, now, armed }) {
    recentCodes.forgetOld(now);
    recentCodes.markSeen(valuesOf(reads), now);
    if (reads.length === 0) return {};
    if (!armed) {
      // A live frame names only some of its codes, and no still is taken now to look for the rest.
      recentCodes.markSeen(inViewAtLastScan, now);
      return {};
    }

    const wanted = wantedReads(aim, reads);
    const read = wanted.find(({ value }) => !isHandsFree(aim.mode) || !recentCodes.has(value));
    if (read) return { read };
    return { skipReason: wanted.length > 0 ? 'repeat' : skipReasonFor(aim, reads[0]) };
  }

  function take(read, { reads, now }) {
    recentCodes.add(read.value, now);
    inViewAtLastScan = valuesOf(reads);
    skippedFrames = null;
    return { read };
  }

  return {
    see(frame) {
      const { aim, now } = frame;
      const { read, skipReason } = pick(frame);
      if (skipReason) {
        skippedFrames = extendStreak(skippedFrames, now);
        return { skipReason, wantsStill: now - skippedFrames.since >= WAIT_BEFORE_STILL_MS };
      }
      if (!read) return {};
      framesOnCode = extendStreak(framesOnCode, now, read.value);
      const isPassingOver = aim.mode === 'targeting' && now - framesOnCode.since < REST_MS;
      return isPassingOver ? {} : take(read, frame);
    },

    seeStill(frame) {
      // A code that is in two stills in a row counts as in view between them.
      const values = valuesOf(frame.reads);
      const stayed = values.filter((value) => inLastStill.includes(value));
      recentCodes.markSeen(stayed, frame.now);
      inLastStill = values;
      skippedFrames = null;

      const { read, skipReason } = pick(frame);
      return read ? take(read, frame) : { skipReason };
    },

    /** The camera stops. Codes that have left by now must not come back with `resume`. */
    pause(now) {
      recentCodes.markSeen(inLastStill, now);
      recentCodes.forgetOld(now);
    },

    /** The camera was off, as during questions, which does not show that any code has left. */
    resume: recentCodes.markAllSeen,
  };
}

function valuesOf(reads) {
  return reads.map(({ value }) => value);
}

/** A streak is a row of frames with no gap, all showing the same `value` if one is given. */
function extendStreak(streak, now, value) {
  const isUnbroken = streak && streak.value === value && now - streak.last < OUT_OF_VIEW_MS;
  return { value, since: isUnbroken ? streak.since : now, last: now };
}
