import { DAY_MS } from '../common/days.js';
import { findUseCase } from '../useCases/index.js';
import { isStillAccepted } from './results.js';

/** Covers a whole day in any zone, whatever hour it starts at and across a change of the clocks. */
const RECENT_MS = 2 * DAY_MS;
const ALWAYS = new Date(0).toISOString();

/** Which earlier scans of a code the service's verdicts depend on: none, run, day or ever. */
export function earlierScansScope(service) {
  const forLimit = service.duplicates === 'allow' ? 'none' : service.limit.per;
  const forUseCase = findUseCase(service)?.history ?? 'none';
  if (forLimit === 'none') return forUseCase;
  if (forUseCase === 'none' || forUseCase === forLimit) return forLimit;
  return 'ever';
}

/** Which earlier scans to load before deciding this one, or null when none matter. */
export function earlierScansWanted(service, { code, scannedAt, runId }) {
  const scope = earlierScansScope(service);
  if (scope === 'none') return null;
  const since =
    scope === 'day' ? new Date(Date.parse(scannedAt) - RECENT_MS).toISOString() : ALWAYS;
  return { serviceId: service.id, code, since, runId: scope === 'run' ? runId : null };
}

/** Holds accepted scans by code while a batch is decided, so each scan sees those before it. */
export function createScanIndex(acceptedScans) {
  const scansByCode = new Map();

  function scansOfCode({ serviceId, code }) {
    const key = `${serviceId} ${code}`;
    if (!scansByCode.has(key)) scansByCode.set(key, new Map());
    return scansByCode.get(key);
  }

  for (const scan of acceptedScans) scansOfCode(scan).set(scan.id, scan);

  return {
    earlierScansOf(scan) {
      return [...scansOfCode(scan).values()].filter(({ id }) => id !== scan.id).sort(oldestFirst);
    },
    /** Each code's scans, oldest first. */
    byCode() {
      return [...scansByCode.values()].map((scans) => [...scans.values()].sort(oldestFirst));
    },
    update(scan) {
      if (isStillAccepted(scan)) scansOfCode(scan).set(scan.id, scan);
      else scansOfCode(scan).delete(scan.id);
    },
  };
}

/** Of two scans with the same time, the one that was flagged for it must go on counting as the later. */
function oldestFirst(one, other) {
  if (one.scannedAt === other.scannedAt) return (one.conflict ? 1 : 0) - (other.conflict ? 1 : 0);
  return one.scannedAt < other.scannedAt ? -1 : 1;
}
