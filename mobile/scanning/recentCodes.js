/** A scanned code is ignored until no reader has seen it for this long. */
const REPEAT_MS = 3_000;

/** The codes that were just scanned, and when each was last seen. All readers share one. */
export function createRecentCodes() {
  const lastSeen = new Map();

  function forgetOld(now) {
    for (const [value, seenAt] of lastSeen) {
      if (now - seenAt >= REPEAT_MS) lastSeen.delete(value);
    }
  }

  function markSeen(values, now) {
    for (const value of values) {
      if (lastSeen.has(value)) lastSeen.set(value, now);
    }
  }

  return {
    add: (value, now) => lastSeen.set(value, now),
    has: (value) => lastSeen.has(value),
    forget: (value) => lastSeen.delete(value),
    forgetAll: () => lastSeen.clear(),
    forgetOld,
    markSeen,
    markAllSeen: (now) => markSeen([...lastSeen.keys()], now),
  };
}
