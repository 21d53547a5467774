import { CHANGING_FIELDS } from '@scanstead/core/intake/scanFields.js';
import { selectList } from '../db/columns.js';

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
  'timeUncertain',
  'receivedAt',
  'deviceId',
  'station',
  'lat',
  'lng',
  'accuracyM',
  'runId',
  'input',
  'note',
  'missed',
  'erased',
  ...CHANGING_FIELDS,
];

export const SCAN_COLUMNS = selectList('s', SCAN_FIELDS);

/** As much of another phone's scan as a phone's verdict needs. */
export const EARLIER_SCAN_COLUMNS = selectList('s', [
  'id',
  'serviceId',
  'code',
  'scannedAt',
  'username',
  'station',
  'runId',
  'details',
  'unchecked',
]);
