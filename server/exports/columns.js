import { columnOf } from '../db/columns.js';

/* A column has a `heading`, a `type`, and the `sql` that reads it from `scans`. */

function textColumn(heading, sql = columnOf(heading)) {
  return { heading, type: 'text', sql };
}

function numberColumn(heading) {
  return { heading, type: 'number', sql: columnOf(heading) };
}

/** Milliseconds are cheaper than a formatted time, which would be parsed only to be written again. */
function timeColumn(heading, instant = columnOf(heading)) {
  return { heading, type: 'time', sql: `round(date_part('epoch', ${instant}) * 1000)` };
}

/** What every export starts with. */
export const FIXED_COLUMNS = [
  textColumn('id'),
  timeColumn('scannedAt'),
  textColumn('service', 'service.name'),
  textColumn('value'),
  textColumn('result'),
  textColumn('reason'),
  textColumn('response'),
  textColumn('warning'),
  textColumn('username'),
  textColumn('station'),
  textColumn('deviceId'),
  textColumn('captureType'),
  textColumn('symbology'),
  textColumn('mode'),
  textColumn('validatedBy'),
  textColumn('serviceId'),
  textColumn('runId'),
  textColumn('note'),
  textColumn('offline'),
  textColumn('overLimit'),
  textColumn('conflict'),
  textColumn('conflictReason'),
  textColumn('recordedAnyway'),
  textColumn('unanswered'),
  textColumn('details', "nullif(details, '{}')::text"),
  numberColumn('lat'),
  numberColumn('lng'),
  numberColumn('accuracyM'),
  timeColumn('voidedAt', "(voided ->> 'at')::timestamptz"),
  textColumn('voidedBy', "voided ->> 'by'"),
  textColumn('voidReason', "voided ->> 'reason'"),
  timeColumn('receivedAt'),
  textColumn('code'),
  textColumn('conflictWith', "conflict_with ->> 'id'"),
  textColumn('unchecked'),
  textColumn('uncheckedReason'),
  textColumn('timeUncertain'),
  textColumn('missed'),
  textColumn('erased'),
];
