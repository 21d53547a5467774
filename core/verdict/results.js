export const REASONS = {
  notInDatabase: 'Not in database',
  capsLock: 'Not in database. Caps Lock seems to be on',
  markedInvalid: 'Marked invalid',
  patternMismatch: 'Pattern mismatch',
  refusedOnline: 'Refused by the online check',
  validatedOffline: 'Validated offline',
  listDownloading: 'List still downloading',
  alreadyScanned: 'Already scanned',
  noConnection: 'There was no connection for the online check.',
  needsConnection: 'This needs a connection',
};

/** Whether the operator let it through. */
export function isAccepted({ result, recordedAnyway }) {
  if (result === 'duplicate') return Boolean(recordedAnyway);
  return result !== 'invalid';
}

/** Accepted, and not voided since. Only such a scan makes a later one a duplicate. */
export function isStillAccepted(scan) {
  return isAccepted(scan) && !scan.voided;
}

/** `voided` is `{ at, by, reason }`. A scan that is void already keeps its own. */
export function asVoided(scan, voided) {
  return { ...scan, voided: scan.voided ?? voided, unanswered: false };
}
