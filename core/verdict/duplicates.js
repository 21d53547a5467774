import { dayOf, MINUTE_MS, spanOfDay } from '../common/days.js';
import { REASONS } from './results.js';

/** Two gates' live scans can reach the server in either order, and their clocks differ a little. */
const SAME_MOMENT_MS = MINUTE_MS;

/** The earlier scans that fall in the same period of the service's limit as this one. */
export function earlierInPeriod({ service, scan, earlierScans, timeZone }) {
  const { per, dayStartsAt } = service.limit;
  if (per === 'ever' || earlierScans.length === 0) return earlierScans;
  if (per === 'run') return earlierScans.filter(({ runId }) => runId === scan.runId);
  const day = dayOf(scan.scannedAt, timeZone, dayStartsAt);
  const { from, to } = spanOfDay(day, timeZone, dayStartsAt);
  return earlierScans.filter(({ scannedAt }) => scannedAt >= from && scannedAt < to);
}

/** `{ reason, lastScan }` when the code has had its `times` uses in this period, otherwise null. */
export function findDuplicate(facts, times = facts.service.limit.times) {
  const used = earlierInPeriod(facts);
  if (used.length < times) return null;
  const reason = times === 1 ? REASONS.alreadyScanned : `${used.length} of ${times} used`;
  return { reason, lastScan: used[used.length - 1] };
}

/**
 * The scan that gives the code's state, such as in or out, at the time of this one. A missed scan
 * is added after scans that were made later, and those say nothing about it.
 */
export function previousScan({ scan, earlierScans }) {
  const until = Date.parse(scan.scannedAt) + SAME_MOMENT_MS;
  return earlierScans.filter(({ scannedAt }) => Date.parse(scannedAt) <= until).pop();
}

/** The code's other scans less than this many minutes before or after this scan, oldest first. */
export function scansWithin({ scan, earlierScans }, minutes) {
  const time = Date.parse(scan.scannedAt);
  return earlierScans.filter(
    ({ scannedAt }) => Math.abs(Date.parse(scannedAt) - time) < minutes * MINUTE_MS,
  );
}
