import { MAX_SCANS_PER_REQUEST } from '@scanstead/core/common/limits.js';

/** iOS opens four connections to a host. One waits for changes, and one must stay free for a live scan. */
export const LANES = 2;
/** How much of the queue is read at a time. */
export const BATCHES_PER_ROUND = 16;

/** Keeps a request far below the server's limit, however long its values and answers are. */
const MAX_BATCH_CHARACTERS = 1_000_000;

/**
 * Splits queued items into lanes that can be sent side by side, each a list of batches. The server
 * must see one code's scans in order, so they all go into one lane.
 */
export function intoLanes(items) {
  const lanes = Array.from({ length: LANES }, () => []);
  const laneOfCode = new Map();
  items.forEach((item, index) => {
    const { code } = item.record;
    const lane = laneOfCode.get(code) ?? lanes[Math.floor(index / MAX_SCANS_PER_REQUEST) % LANES];
    laneOfCode.set(code, lane);
    lane.push(item);
  });
  return lanes.map(intoBatches);
}

function intoBatches(items) {
  const batches = [];
  let characters = Infinity;
  for (const item of items) {
    if (characters >= MAX_BATCH_CHARACTERS || batches.at(-1).length === MAX_SCANS_PER_REQUEST) {
      batches.push([]);
      characters = 0;
    }
    batches.at(-1).push(item);
    characters += item.size;
  }
  return batches;
}
