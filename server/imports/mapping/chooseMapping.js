import { columnsReadByConditions } from '@scanstead/core/checks/columns.js';
import { findColumn, isOurHeading, isSameHeading } from './headings.js';
import { proposeForOtherLayout, proposeForOurLayout } from './proposeMapping.js';
import { proposeValue } from './proposeValue.js';
import { choicesThatStillFit, findRemembered } from './remembered.js';

const NOTHING_CHOSEN = {
  secondValueColumn: null,
  secondValueUse: 'fallback',
  groupColumn: null,
  reasonColumn: null,
  validWords: [],
  invalidWords: [],
  dateOrder: null,
};

/**
 * Settles which column holds what. What the caller has `given` comes first, then what the database
 * remembers of such a file, and then our proposal for the headings that it has not seen before.
 *
 * @returns {{ mapping: object, question: string | null }} `question` is what we cannot tell alone
 */
export function chooseMapping(table, given, target) {
  const proposed = proposeValue(table.columns);
  const last = findRemembered(table, target.remembered, given.valueColumn, proposed.column);
  const knownValue = given.valueColumn ?? last?.valueColumn;
  const value = findColumn(table.columns, knownValue) ?? proposed.column;

  const { columns: keptBefore = [], ...chosenBefore } = last
    ? choicesThatStillFit(table, last)
    : {};
  const isNew = ({ heading }) => !last?.headings.some((seen) => isSameHeading(seen, heading));
  const candidates = table.columns.filter((column) => column !== value && isNew(column));
  const propose = isOurHeading(value.heading) ? proposeForOurLayout : proposeForOtherLayout;
  const chosen = { ...chosenBefore, ...given, valueColumn: value.heading };
  const filledIn = propose(candidates, chosen, { table, ...target });

  const isFree = ({ name }) => !keptBefore.some((kept) => kept.name === name);
  const mapping = {
    ...NOTHING_CHOSEN,
    ...filledIn,
    columns: given.columns ?? [...keptBefore, ...filledIn.columns.filter(isFree)],
    sheet: table.reading.sheet ?? null,
    headerLine: table.headerLine,
  };
  const isValueSure = Boolean(knownValue) || proposed.isSure;
  const lostStatus =
    given.statusColumn === undefined && !mapping.statusColumn && last?.statusColumn;
  const unfilled = !given.valueColumn && unfilledColumn(mapping, target);
  const question = questionAbout(table, mapping, { isValueSure, lostStatus, unfilled });
  return { mapping, question };
}

/** A column that a check or question reads, and that the database would still lack after this file. */
function unfilledColumn({ columns }, { database, services }) {
  const names = [...database.columnNames, ...columns.map(({ name }) => name)];
  return services
    .flatMap(columnsReadByConditions)
    .find((read) => !names.some((name) => isSameHeading(name, read)));
}

function questionAbout(table, { sheet, valueColumn }, { isValueSure, lostStatus, unfilled }) {
  if (table.isSheetUnsure) return `Several sheets hold codes. Is "${sheet}" the one to import?`;
  if (!isValueSure && !table.header) {
    return 'This file seems to have no header. Is its first line a row like the others?';
  }
  if (!isValueSure) return `Is "${valueColumn}" the column with the codes that are scanned?`;
  if (isOurHeading(valueColumn)) return null;
  if (lostStatus) {
    return `The last file had its statuses under "${lostStatus}". Is it right that this one has none?`;
  }
  if (unfilled) {
    return `A check or question reads the column "${unfilled}". Is it right that this file has none?`;
  }
  return null;
}
