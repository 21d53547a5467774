import { readCell, readColumns } from '../../cells/readCell.js';
import { dayOf } from '../../common/days.js';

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

/** What was answered to one of a scan's questions, or '' if nothing was. */
export function answerTo({ answers = [] }, id) {
  return answers.find(({ questionId }) => questionId === id)?.value ?? '';
}

/** The latest filled answer to a question among these scans, which come oldest first. */
export function latestAnswerTo(scans, id) {
  const answers = scans.map((scan) => answerTo(scan, id));
  return answers.filter(Boolean).pop();
}

/** The service's day at the time of the scan. */
export function dayOfScan({ service, scan, timeZone }) {
  return dayOf(scan.scannedAt, timeZone, service.limit.dayStartsAt);
}
