import { DAY_MS } from './days.js';
import { countsAsUse } from './results.js';
import { findUse } from './uses/index.js';

/** Covers a whole day in any zone, whatever hour it starts at and across a change of the clocks. */
const RECENT_MS = 2 * DAY_MS;
const ALWAYS = new Date(0).toISOString();

/** How much of a code's past the service's verdicts depend on: none, run, day or ever. */
export function historyScope(service) {
  const forLimit = service.duplicates === 'allow' ? 'none' : service.limit.per;
  const forUse = findUse(service)?.history ?? 'none';
  if (forLimit === 'none') return forUse;
  if (forUse === 'none' || forUse === forLimit) return forLimit;
  return 'ever';
}

/** Which earlier scans to load before deciding this one, or null when none matter. */
export function historyWanted(service, { code, scannedAt, runId }) {
  const scope = historyScope(service);
  if (scope === 'none') return null;
  const since =
    scope === 'day' ? new Date(Date.parse(scannedAt) - RECENT_MS).toISOString() : ALWAYS;
  return { serviceId: service.id, code, since, runId: scope === 'run' ? runId : null };
}

/** Holds the uses of some codes while a batch is decided, so each scan sees those before it. */
export function createLedger(acceptedScans) {
  const usesByCode = new Map();

  function usesOf({ serviceId, code }) {
    const key = `${serviceId} ${code}`;
    if (!usesByCode.has(key)) usesByCode.set(key, new Map());
    return usesByCode.get(key);
  }

  for (const scan of acceptedScans) usesOf(scan).set(scan.id, scan);

  return {
    otherUses(scan) {
      return [...usesOf(scan).values()].filter(({ id }) => id !== scan.id).sort(oldestFirst);
    },
    enter(scan) {
      if (countsAsUse(scan)) usesOf(scan).set(scan.id, scan);
      else usesOf(scan).delete(scan.id);
    },
  };
}

function oldestFirst(one, other) {
  return Date.parse(one.scannedAt) - Date.parse(other.scannedAt);
}
