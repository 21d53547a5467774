import { clockTime, dayOf } from '@scanstead/core/common/days.js';
import { formatPrice } from '@scanstead/core/common/money.js';
import { NUMERIC_TYPES } from '@scanstead/core/schemas/report.js';
import sql from 'sql-template-tag';
import { columnOf } from '../db/columns.js';

const DECIMAL = /^-?\d{1,40}(\.\d+)?$/;

export function countSqlOf(view) {
  return view.countSql ?? sql`select count(*) from (${view.sql}) as line`;
}

/**
 * Adds to lines which of their `pictures` have arrived. One is uploaded after the answer that
 * announces it, perhaps days later.
 */
export function withPictures(lines, { service, view }) {
  if (!view.columns.some(({ type }) => type === 'link')) return lines;
  return sql`
    select *, array(select question_id from media
                    where org_id = ${service.orgId} and owner_id in (line.scan_id, line.run_id)) as pictures
    from (${lines}) as line`;
}

/** A line of a view as the API gives it. `linkTo(ownerId, questionId)` makes a picture's link. */
export function presentLine(line, { view, timeZone }, linkTo) {
  const cells = view.columns.map((column) => [column.key, cellOf(line, column, linkTo)]);
  return {
    cells: Object.fromEntries(cells),
    code: line.code ?? null,
    scanId: line.scan_id ?? null,
    runId: line.run_id ?? null,
    tone: view.tones?.[line.status] ?? null,
    correction: describeCorrection(line.correction, timeZone),
  };
}

function cellOf(line, { key, type, isDetail, questionId, answerKey, isOfRun }, linkTo) {
  if (type === 'link') {
    const hasPicture = line.answers?.[answerKey] && line.pictures.includes(questionId);
    return hasPicture ? linkTo(isOfRun ? line.run_id : line.scan_id, questionId) : null;
  }
  if (questionId) return typedValue(type, line.answers?.[answerKey]);
  return typedValue(type, isDetail ? line.details?.[key] : line[columnOf(key)]);
}

/** A value in the API's form for its type. A script may have put any text where a number belongs. */
export function typedValue(type, value = null) {
  if (value === null) return null;
  if (type === 'time') return new Date(value).toISOString();
  if (type === 'day') return String(value) || null;
  if (!NUMERIC_TYPES.includes(type)) return String(value);

  const digits = String(value).replace(/^\+/, '');
  if (typeof value !== 'number' && !DECIMAL.test(digits)) return null;
  const amount = typeof value === 'number' ? value : digits;
  return type === 'money' ? formatPrice(amount) : Number(amount);
}

/** "Voided by ana, 2027-03-27 17:05: Wrong badge" */
function describeCorrection(correction, timeZone) {
  if (!correction) return '';
  const [at, kind, by, reason] = JSON.parse(correction);
  const who = `${kind} by ${by}, ${dayOf(at, timeZone)} ${clockTime(at, timeZone)}`;
  return reason ? `${who}: ${reason}` : who;
}
