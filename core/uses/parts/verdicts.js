import Big from 'big.js';
import { readCell, readColumns } from '../../cells.js';
import { dayOf, daysBetween, describeDay, weekdayOf, WEEKDAY_NAMES } from '../../days.js';

/** Enough for any quantity or price, and too many to be taken for a group of thousands. */
const PLACES_OF_A_NUMBER = 6;

export function refuse(reason, details = {}) {
  return { result: 'invalid', reason, details };
}

/**
 * The row's cells in their one spelling, and none when the code has no row.
 *
 * @returns {{ cells: object, problem?: string }} `problem` names a cell that cannot be read
 */
export function cellsOf(row, definitions) {
  const { columns = {}, problem } = readColumns(definitions, row?.columns ?? {});
  return { cells: columns, problem: problem && `Fix the list. ${problem}` };
}

export function textInput(input, name) {
  return String(input[name] ?? '').trim();
}

/** A number or price that was typed, or sent by a script as a number. As `readCell` gives it. */
export function numberInput(input, name, type = 'number') {
  const given = input[name] ?? '';
  return readCell(
    type,
    typeof given === 'number' ? given.toFixed(PLACES_OF_A_NUMBER) : String(given),
  );
}

/** People type the name of a bin, route or zone in any letter case. */
export function isSameName(one = '', other = '') {
  return one.trim().toLowerCase() === other.trim().toLowerCase();
}

export function chose(input, name, option) {
  return isSameName(textInput(input, name), option);
}

/**
 * What a scan counts for: the `units` of a corrected line, or `quantity` times the code's pack.
 *
 * @returns {{ units: Big } | { problem: string }}
 */
export function unitsOf(input, { pack }, usualQuantity = 1) {
  const isInUnits = textInput(input, 'units') !== '';
  const { value, problem } = numberInput(input, isInUnits ? 'units' : 'quantity');
  if (problem) return { problem: `Quantity ${problem}` };
  return { units: isInUnits ? new Big(value) : new Big(value || usualQuantity).times(pack || 1) };
}

/** The service's day at the time of the scan. */
export function dayOfScan({ service, scan, timeZone }) {
  return dayOf(scan.scannedAt, timeZone, service.limit.dayStartsAt);
}

/** Why a row's `validFrom` and `validUntil` rule out this scan, or undefined. */
export function outsideValidDays({ validFrom, validUntil }, facts) {
  if (!validFrom && !validUntil) return undefined;
  const today = dayOfScan(facts);
  if (validUntil && validUntil < today) return `Expired ${describeDay(validUntil, today)}`;
  if (!validFrom || validFrom <= today) return undefined;
  const isThisWeek = daysBetween(today, validFrom) < WEEKDAY_NAMES.length;
  return `Not valid until ${isThisWeek ? weekdayOf(validFrom) : describeDay(validFrom, today)}`;
}
