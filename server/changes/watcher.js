import { setTimeout } from 'node:timers/promises';
import { listChangedTopics, takeSnapshot } from './queries.js';

const LOOK_EVERY_MS = 100;

/**
 * Wakes the requests that wait in this process. While there are any, one query ten times a second finds
 * what has changed, whichever server or script wrote it. NOTIFY would make all scans' commits take turns.
 */
export function startWatcher(pool, log) {
  const waiters = new Set();
  let isStopped = false;
  /** The snapshot of the last look, or null if the last look was left out or failed. */
  let seen = null;

  async function look() {
    if (!seen) {
      seen = await takeSnapshot(pool);
      // What changed before this snapshot is unknown here, so each waiter looks for itself.
      for (const waiter of waiters) waiter.finish(true);
      return;
    }
    const { snapshot, topics } = await listChangedTopics(pool, seen);
    seen = snapshot;
    if (topics.length === 0) return;
    const changed = new Set(topics);
    for (const waiter of waiters) {
      if (waiter.topics.some((topic) => changed.has(topic))) waiter.finish(true);
    }
  }

  async function keepLooking() {
    while (!isStopped) {
      try {
        if (waiters.size > 0) await look();
        else seen = null;
      } catch (err) {
        if (seen) log.warn({ err }, 'could not look for changes');
        seen = null;
      }
      await setTimeout(LOOK_EVERY_MS, null, { ref: false });
    }
  }
  keepLooking();

  return {
    /** Resolves to true when one of the topics may have changed, or to false on abort or shutdown. */
    nextChange(topics, signal) {
      return new Promise((resolve) => {
        const waiter = {
          topics,
          finish(mayHaveChanged) {
            waiters.delete(waiter);
            resolve(mayHaveChanged);
          },
        };
        waiters.add(waiter);
        signal.onabort = () => waiter.finish(false);
        if (isStopped || signal.aborted) waiter.finish(false);
      });
    },

    stop() {
      isStopped = true;
      for (const waiter of waiters) waiter.finish(false);
    },
  };
}
