import { dayOf, MINUTE_MS } from './days.js';
import { REASONS } from './results.js';

/** Two gates' live scans can reach the server in either order, and their clocks differ a little. */
const SAME_MOMENT_MS = MINUTE_MS;

/** The earlier scans that fall in the same period of the service's limit as this one. */
export function earlierInPeriod({ service, scan, earlier, timeZone }) {
  const { per, dayStartsAt } = service.limit;
  if (per === 'ever' || earlier.length === 0) return earlier;
  if (per === 'run') return earlier.filter(({ runId }) => runId === scan.runId);
  const day = dayOf(scan.scannedAt, timeZone, dayStartsAt);
  return earlier.filter(({ scannedAt }) => dayOf(scannedAt, timeZone, dayStartsAt) === day);
}

/** `{ reason, lastScan }` when the code has had its `times` uses in this period, otherwise null. */
export function findRepeat(facts, times = facts.service.limit.times) {
  const used = earlierInPeriod(facts);
  if (used.length < times) return null;
  const reason = times === 1 ? REASONS.alreadyScanned : `${used.length} of ${times} used`;
  return { reason, lastScan: used[used.length - 1] };
}

/**
 * The scan that gives the code's state, such as in or out, at the time of this one. An offline or
 * missed scan reaches the server after scans that were made later, and those say nothing about it.
 */
export function previousUse({ scan, earlier, checker }) {
  const isLateUpload = checker === 'server' && scan.offline;
  const until = Date.parse(scan.scannedAt) + (isLateUpload ? 0 : SAME_MOMENT_MS);
  return earlier.filter(({ scannedAt }) => Date.parse(scannedAt) <= until).pop();
}

/** The code's other uses less than this many minutes before or after this scan, oldest first. */
export function usesWithin({ scan, earlier }, minutes) {
  const time = Date.parse(scan.scannedAt);
  return earlier.filter(
    ({ scannedAt }) => Math.abs(Date.parse(scannedAt) - time) < minutes * MINUTE_MS,
  );
}
