import { dayOf } from './days.js';
import { REASONS } from './results.js';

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
