/**
 * A scan's `details` keep a copy of the cells that are needed after its verdict, each as `column:NAME`:
 * those that the card shows, and those that its questions and the checks on its answers read.
 */

import { MAX_NAME_LENGTH } from '../common/limits.js';
import { namesRead, reads } from './conditions.js';
import { cellOfRow } from './runChecks.js';

const keyOf = (name) => `column:${name}`.slice(0, MAX_NAME_LENGTH);

export function withCopiedCells(verdict, { service, row, databaseIsComplete }) {
  const answerChecks = service.checks.filter(({ when }) => reads(when, 'answer'));
  const conditions = [...answerChecks, ...service.questions].flatMap(({ when }) => when);
  const names = [...service.cardColumns, ...namesRead(conditions, 'column')];
  if (names.length === 0 || !(row || databaseIsComplete)) return verdict;
  const cells = Object.fromEntries(names.map((name) => [keyOf(name), cellOfRow(row, name)]));
  return { ...verdict, details: { ...verdict.details, ...cells } };
}

/** The copy of one cell, or undefined when the scan has none. */
export function copiedCell({ details }, name) {
  return details[keyOf(name)]?.toString();
}

/** The filled cells that the service's card shows, as `{ label, value }`. */
export function cardCellsOf({ cardColumns }, scan) {
  return cardColumns
    .map((name) => ({ label: name, value: copiedCell(scan, name) }))
    .filter(({ value }) => value);
}
