import { findColumn, isOurHeading, isSameHeading } from './headings.js';

const SINGLE_COLUMNS = ['secondValueColumn', 'groupColumn', 'statusColumn', 'reasonColumn'];

/**
 * The mapping of the last file that was like this one. A download needs none, and neither does a
 * file in our own layout that merely has the heading of another file's codes among its columns.
 */
export function findRemembered(table, remembered, givenValue, proposedValue) {
  if (table.isDownload) return undefined;
  if (givenValue) return remembered.find((last) => isSameHeading(last.valueColumn, givenValue));

  return remembered
    .filter(({ headings }) => !isOurHeading(proposedValue.heading) || headings.some(isOurHeading))
    .find(({ valueColumn }) => findColumn(table.columns, valueColumn));
}

/** A remembered mapping without the columns that this file lacks, in this file's spelling. */
export function choicesThatStillFit(table, last) {
  const respelled = (heading) => findColumn(table.columns, heading)?.heading;
  const { validWords, invalidWords, dateOrder } = last;
  const choices = { validWords, invalidWords, dateOrder };

  for (const field of SINGLE_COLUMNS) {
    if (respelled(last[field])) choices[field] = respelled(last[field]);
  }
  if (choices.secondValueColumn) choices.secondValueUse = last.secondValueUse;
  const responseColumns = last.responseColumns.map(respelled).filter(Boolean);
  if (responseColumns.length > 0) choices.responseColumns = responseColumns;
  choices.columns = last.columns
    .map(({ heading, name }) => ({ heading: respelled(heading), name }))
    .filter(({ heading }) => heading);
  return choices;
}
