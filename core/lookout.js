import { isHandsFree, objectionTo, wantedReads } from './modes.js';

/** A scanned code is ignored until it has been out of view for this long. */
export const REPEAT_MS = 3_000;
/** A code in two stills running, at most this far apart, counts as in view all the while. */
const LONGEST_STILL_GAP_MS = 10_000;
/** How long live reads may yield nothing before a still looks for a code that they hide. */
const PATIENCE_MS = 600;
/** How long the crosshair rests on a code, so that codes it only passes over are not read. */
const REST_MS = 250;
/** expo-camera holds back an unchanged event for 500 ms. A longer silence means the code is gone. */
export const OUT_OF_VIEW_MS = 700;

/**
 * Follows what the camera sees over time, and picks the reads that become scans. `see` and
 * `seeStill` take `{ aim, reads, now, armed }`, and give either `{ read }` to scan or
 * `{ objection, wantsStill }`. While not armed they only note which codes are still in view.
 */
export function createLookout() {
  const scannedLastSeen = new Map();
  let lastStill = { values: [], at: -Infinity };
  let fruitless = null;
  let resting = null;

  function pick({ aim, reads, now, armed }) {
    for (const [value, at] of scannedLastSeen) {
      if (now - at >= REPEAT_MS) scannedLastSeen.delete(value);
    }
    stillInView(valuesOf(reads), now);
    if (!armed || reads.length === 0) return {};

    const wanted = wantedReads(aim, reads);
    const read = wanted.find(({ value }) => !isHandsFree(aim.mode) || !scannedLastSeen.has(value));
    if (read) return { read };
    return { objection: wanted.length > 0 ? 'repeat' : objectionTo(aim, reads[0]) };
  }

  function stillInView(values, now) {
    for (const value of values) if (scannedLastSeen.has(value)) scannedLastSeen.set(value, now);
  }

  function take(read, now) {
    scannedLastSeen.set(read.value, now);
    fruitless = null;
    return { read };
  }

  return {
    see(sight) {
      const { aim, now } = sight;
      const { read, objection } = pick(sight);
      if (objection) {
        fruitless = continued(fruitless, now);
        return { objection, wantsStill: now - fruitless.since >= PATIENCE_MS };
      }
      if (!read) return {};
      resting = continued(resting, now, read.value);
      const isPassingOver = aim.mode === 'targeting' && now - resting.since < REST_MS;
      return isPassingOver ? {} : take(read, now);
    },

    seeStill(sight) {
      const { reads, now } = sight;
      const values = valuesOf(reads);
      const stayed = values.filter((value) => lastStill.values.includes(value));
      if (now - lastStill.at < LONGEST_STILL_GAP_MS) stillInView(stayed, now);
      lastStill = { values, at: now };
      fruitless = null;

      const { read, objection } = pick(sight);
      return read ? take(read, now) : { objection };
    },

    /** The camera was off, as during questions, which does not show that any code has left. */
    resume(now) {
      stillInView([...scannedLastSeen.keys()], now);
    },
  };
}

function valuesOf(reads) {
  return reads.map(({ value }) => value);
}

/** A stretch of frames with no gap, all about the same `subject`. */
function continued(stretch, now, subject) {
  const goesOn = stretch && stretch.subject === subject && now - stretch.last < OUT_OF_VIEW_MS;
  return { subject, since: goesOn ? stretch.since : now, last: now };
}
