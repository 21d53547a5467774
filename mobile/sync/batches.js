import { MAX_SCANS_PER_REQUEST } from '@scanstead/core/limits.js';

/** iOS opens four connections to a host, and one must stay free for a live scan. */
export const BATCHES_AT_ONCE = 3;

/** Keeps a request far below the server's limit, however long its values and answers are. */
const MAX_BATCH_CHARACTERS = 1_000_000;

/**
 * Splits the head of a queue into batches that can be sent side by side. The server must see one
 * code's scans in order, so a scan whose code is in an earlier batch is left for the next round.
 */
export function intoBatches(items) {
  const batches = [];
  let rest = items;
  while (rest.length > 0 && batches.length < BATCHES_AT_ONCE) {
    const batch = firstBatchOf(rest);
    const codes = new Set(batch.map(({ record }) => record.code));
    batches.push(batch);
    rest = rest.filter(({ record }) => !codes.has(record.code));
  }
  return batches;
}

function firstBatchOf(items) {
  const batch = [];
  let characters = 0;
  for (const item of items.slice(0, MAX_SCANS_PER_REQUEST)) {
    batch.push(item);
    characters += item.size;
    if (characters >= MAX_BATCH_CHARACTERS) break;
  }
  return batch;
}
