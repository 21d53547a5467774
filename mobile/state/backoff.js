import { retryDelay } from './retryDelay.js';

/** Remembers failures in a row, and how long to wait after the last. */
export function createBackoff({ now }) {
  let failures = 0;
  let failedAt = 0;
  let delay = 0;

  return {
    hasFailed: () => failures > 0,
    // The distance either way, so that a clock set back does not prolong the wait.
    isWaiting: (longest = Infinity) => Math.abs(now() - failedAt) < Math.min(delay, longest),
    fail() {
      failures += 1;
      failedAt = now();
      delay = retryDelay(failures, Math.random());
    },
    reset() {
      failures = 0;
      delay = 0;
    },
  };
}
