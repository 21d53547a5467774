import { selectList } from '../db/columns.js';

/** What a later upload of the same scan can change, with each field's SQL type. */
export const CHANGING_FIELDS = {
  offline: 'boolean',
  result: 'text',
  reason: 'text',
  response: 'text',
  warning: 'text',
  details: 'jsonb',
  lastUse: 'jsonb',
  validatedBy: 'text',
  answers: 'jsonb',
  answeredAt: 'timestamptz',
  unanswered: 'boolean',
  recordedAnyway: 'boolean',
  voided: 'jsonb',
  counted: 'boolean',
  overLimit: 'boolean',
  conflict: 'boolean',
  conflictReason: 'text',
};

/** Every field of a Scan as the API gives it. */
export const SCAN_FIELDS = {
  id: 'uuid',
  orgId: 'uuid',
  serviceId: 'uuid',
  userId: 'uuid',
  username: 'text',
  value: 'text',
  code: 'text',
  symbology: 'text',
  captureType: 'text',
  gs1: 'jsonb',
  mode: 'text',
  scannedAt: 'timestamptz',
  receivedAt: 'timestamptz',
  deviceId: 'text',
  station: 'text',
  lat: 'float8',
  lng: 'float8',
  accuracyM: 'float8',
  runId: 'uuid',
  input: 'jsonb',
  note: 'text',
  ...CHANGING_FIELDS,
};

export const SCAN_COLUMNS = selectList('s', Object.keys(SCAN_FIELDS));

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
