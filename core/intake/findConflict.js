import { decideScan } from '../verdict/decideScan.js';
import { factsAt } from './factsAtTheTime.js';

const CUSTOMER_SAID_VALID = { valid: true, response: '', validatedBy: 'third-party' };

/**
 * Why the server would have refused an accepted scan at the time it was made, or null.
 *
 * @param {object[]} earlierScans the code's accepted scans that were made before it, oldest first
 * @returns {{ reason: string, firstEntry?: object } | null} with `firstEntry` if an earlier scan is why
 */
export function findConflict(scan, earlierScans, presentFacts) {
  const onlineAnswer = scan.validatedBy === 'third-party' ? CUSTOMER_SAID_VALID : null;
  const facts = { ...factsAt(scan.scannedAt, presentFacts), scan: { ...scan, onlineAnswer } };
  const { result, reason, lastUse } = decideScan({ ...facts, earlierScans });

  if (result === 'duplicate') {
    const wasAllowed = scan.recordedAnyway && facts.service.duplicates !== 'reject';
    const firstEntry = earlierScans.findLast(({ scannedAt }) => scannedAt === lastUse?.scannedAt);
    return wasAllowed ? null : { reason, firstEntry };
  }
  if (result !== 'invalid') return null;

  // "Inside since 08:00" is due to an earlier scan, and "Expired" is not.
  const isDueToEarlierScan = decideScan({ ...facts, earlierScans: [] }).reason !== reason;
  if (isDueToEarlierScan) return { reason, firstEntry: earlierScans.at(-1) };

  const mayBeDueToLaterEdit = facts.cellsHaveChanged && facts.row.status === 'valid';
  return mayBeDueToLaterEdit ? null : { reason };
}
