const USUAL_LONGEST_WAIT_MS = 500;

/**
 * Returns `(key, item) => result`. An item goes to `work` at once, unless `work` is busy with its key.
 * Items that wait go together next, `largest` at most. `work(items)` resolves to a result for each.
 * A group that takes over `longestWaitMs`, as on a dead connection, no longer holds up the next.
 */
export function gatherWhileBusy(work, largest, longestWaitMs = USUAL_LONGEST_WAIT_MS) {
  const queues = new Map();

  async function drain(key, queue) {
    queues.set(key, queue);
    while (queue.length > 0) {
      const group = queue.splice(0, largest);
      const working = work(group.map(({ item }) => item));
      group.forEach(({ resolve }, index) => resolve(working.then((results) => results[index])));
      await settledOrLate(working, longestWaitMs);
    }
    queues.delete(key);
  }

  return (key, item) =>
    new Promise((resolve) => {
      if (queues.has(key)) queues.get(key).push({ item, resolve });
      else drain(key, [{ item, resolve }]);
    });
}

async function settledOrLate(promise, longestWaitMs) {
  let timer;
  await new Promise((resolve) => {
    timer = setTimeout(resolve, longestWaitMs);
    promise.then(resolve, resolve);
  });
  clearTimeout(timer);
}
