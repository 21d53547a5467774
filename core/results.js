export const REASONS = {
  notInDatabase: 'Not in database',
  markedInvalid: 'Marked invalid',
  patternMismatch: 'Pattern mismatch',
  refusedOnline: 'Refused by the online check',
  validatedOffline: 'Validated offline',
  listDownloading: 'List still downloading',
  alreadyScanned: 'Already scanned',
  needsConnection: 'This needs a connection',
};

/** Whether the operator let it through. */
export function isAccepted({ result, recordedAnyway }) {
  if (result === 'duplicate') return Boolean(recordedAnyway);
  return result !== 'invalid';
}

/** Whether the scan uses up its code, so that a later scan of it can be a duplicate. */
export function countsAsUse(scan) {
  return isAccepted(scan) && !scan.voided;
}
