import { selectList } from '../db/columns.js';

/** What a later upload of the same scan can change. */
export const CHANGING_FIELDS = [
  'offline',
  'result',
  'reason',
  'response',
  'warning',
  'details',
  'lastUse',
  'validatedBy',
  'answers',
  'answeredAt',
  'unanswered',
  'recordedAnyway',
  'voided',
  'counted',
  'overLimit',
  'conflict',
  'conflictReason',
];

/** Every field of a Scan as the API gives it. */
export const SCAN_FIELDS = [
  'id',
  'orgId',
  'serviceId',
  'userId',
  'username',
  'value',
  'code',
  'symbology',
  'captureType',
  'gs1',
  'mode',
  'scannedAt',
  'receivedAt',
  'deviceId',
  'station',
  'lat',
  'lng',
  'accuracyM',
  'runId',
  'input',
  'note',
  ...CHANGING_FIELDS,
];

export const SCAN_COLUMNS = selectList('s', SCAN_FIELDS);

/** As much of an earlier scan as a verdict needs. */
export const USE_COLUMNS = selectList('s', [
  'id',
  'serviceId',
  'code',
  'scannedAt',
  'username',
  'station',
  'runId',
  'details',
]);
