import { isAccepted, isStillAccepted } from '@scanstead/core/verdict/results.js';

/** Counts accepted and refused scans. One that is undone, or recorded anyway, is counted afresh. */
export function createTally() {
  const accepted = new Set();
  const refused = new Set();

  return {
    /** Returns the new totals. */
    count(scans) {
      for (const scan of scans) {
        accepted.delete(scan.id);
        refused.delete(scan.id);
        if (isStillAccepted(scan)) accepted.add(scan.id);
        if (!isAccepted(scan)) refused.add(scan.id);
      }
      return { accepted: accepted.size, refused: refused.size };
    },
  };
}
