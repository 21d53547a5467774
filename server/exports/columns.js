import { columnOf } from '../db/columns.js';

/*
 * A column has a `heading` and the `sql` that reads it as text. Where that text is not the cell
 * itself, `cellOf(text, { service, writeTime })` makes the cell.
 */

function textColumn(heading, sql = columnOf(heading)) {
  return { heading, sql, cellOf: null };
}

/** As a number, a value below zero is not taken for a formula. */
function numberColumn(heading) {
  return { heading, sql: columnOf(heading), cellOf: Number };
}

/** Milliseconds are cheaper than a formatted time, which would be parsed only to be written again. */
function timeColumn(heading, instant = columnOf(heading)) {
  return {
    heading,
    sql: `round(date_part('epoch', ${instant}) * 1000)`,
    cellOf: (milliseconds, { writeTime }) => writeTime(Number(milliseconds)),
  };
}

/** What every export starts with. `readPages` pages by the first two. */
export const FIXED_COLUMNS = [
  textColumn('id'),
  timeColumn('scannedAt'),
  { heading: 'service', sql: 'service_id', cellOf: (_, { service }) => service.name },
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
  textColumn('details', "nullif(details, '{}')"),
  numberColumn('lat'),
  numberColumn('lng'),
  numberColumn('accuracyM'),
  timeColumn('voidedAt', "(voided ->> 'at')::timestamptz"),
  textColumn('voidedBy', "voided ->> 'by'"),
  textColumn('voidReason', "voided ->> 'reason'"),
  timeColumn('receivedAt'),
];

export function fixedCells(texts, context) {
  return FIXED_COLUMNS.map(({ cellOf }, index) => {
    const text = texts[index];
    if (!text) return null;
    return cellOf ? cellOf(text, context) : text;
  });
}
