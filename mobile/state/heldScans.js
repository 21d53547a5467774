/**
 * The saved scans that sync must not upload yet, because their verdict may still change. A scan is
 * held while the network's answer is awaited, and while only Retry can get it accepted. This is kept
 * in memory, so after a crash each goes up with the verdict that it was saved with.
 */
export function createHeldScans() {
  const unconfirmed = new Set();
  const awaitingRetry = new Set();

  return {
    ids: () => [...unconfirmed, ...awaitingRetry],
    isUnconfirmed: (id) => unconfirmed.has(id),

    holdUntilConfirmed(id) {
      awaitingRetry.delete(id);
      unconfirmed.add(id);
    },

    endConfirming(id) {
      unconfirmed.delete(id);
    },

    holdForRetry(id) {
      awaitingRetry.add(id);
    },

    /** Lets sync have the scans that waited for Retry, and says whether there were any. */
    giveUpRetry() {
      const wereAny = awaitingRetry.size > 0;
      awaitingRetry.clear();
      return wereAny;
    },
  };
}
