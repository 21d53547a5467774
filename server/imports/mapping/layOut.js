import { columnNameFor, FIELDS_OF_A_ROW } from '@scanstead/core/cells/readCell.js';
import { columnsReadByConditions } from '@scanstead/core/checks/columns.js';
import { MAX_EXTRA_COLUMNS, MAX_NAME_LENGTH } from '@scanstead/core/common/limits.js';
import { columnsInUse } from '../../databases/columnsInUse.js';
import { TOO_MANY_COLUMNS } from '../../databases/mergeRows.js';
import { badFile } from '../files/refusals.js';
import { findColumn, isSameHeading, listHeadings } from './headings.js';
import { statusColumns } from './statusColumns.js';

/** The type of a column that a check reads. Only a date with two meanings is respelled in it. */
export const PERHAPS_DATE = 'perhapsDate';

/** Refuses a mapping that names a column which the file does not have. */
export function refuseUnknownHeadings(table, given) {
  const { valueColumn, secondValueColumn, groupColumn, statusColumn, reasonColumn } = given;
  const unknown = [
    [valueColumn, secondValueColumn, groupColumn, statusColumn, reasonColumn],
    given.responseColumns,
    given.columns?.map(({ heading }) => heading),
  ]
    .flat()
    .find((heading) => heading && !findColumn(table.columns, heading));
  if (unknown) throw badFile(`No column is named "${unknown}". ${listHeadings(table.columns)}`);
}

/**
 * Puts the table's columns in the place of a mapping's headings. The `further` ones get the `name`
 * that they are stored under, and those that a use case reads its `type`.
 */
export function layOut(table, mapping, { definitions, database, services }) {
  const columnOf = (heading) => findColumn(table.columns, heading);
  const knownNames = [...columnsInUse(services), ...database.columnNames];
  const checkedNames = table.isDownload ? [] : services.flatMap(columnsReadByConditions);
  const further = mapping.columns.map(({ heading, name: given }) => {
    const name = storedName(given, knownNames);
    const isChecked = checkedNames.includes(name);
    const type = definitions.find((definition) => definition.name === name)?.type;
    return { ...columnOf(heading), name, type: type ?? (isChecked ? PERHAPS_DATE : undefined) };
  });
  const layout = {
    value: columnOf(mapping.valueColumn),
    secondValue: columnOf(mapping.secondValueColumn),
    response: mapping.responseColumns.map(columnOf),
    group: columnOf(mapping.groupColumn),
    status: columnOf(mapping.statusColumn),
    reason: columnOf(mapping.reasonColumn),
    further,
  };
  return { ...layout, statuses: statusColumns(table, layout, mapping) };
}

/** A name takes the spelling that the database knows. A shop's own "Status" must not pass for ours. */
function storedName(given, knownNames) {
  if (knownNames.includes(given)) return given;
  if (FIELDS_OF_A_ROW.some((field) => isSameHeading(field, given))) {
    return storedName(`${given} in file`, knownNames);
  }
  const known = knownNames.map((name) => ({ name }));
  return knownNames.find((name) => isSameHeading(name, given)) ?? columnNameFor(known, given);
}

/** Why no row can be stored with this layout, or null. */
export function problemWith({ further }, mapping, database) {
  const names = further.map(({ name }) => name);
  if (new Set([...database.columnNames, ...names]).size > MAX_EXTRA_COLUMNS) {
    return `${TOO_MANY_COLUMNS} Leave some out.`;
  }
  if (names.some((name) => name.length > MAX_NAME_LENGTH)) {
    return `A column's name can have at most ${MAX_NAME_LENGTH} characters. Leave that column out.`;
  }
  const isSecondField = ({ heading, name }) =>
    heading !== name &&
    !database.columnNames.includes(name) &&
    FIELDS_OF_A_ROW.some((field) => isSameHeading(field, name));
  const repeated =
    mapping.columns.find(isSecondField)?.name.toLowerCase() ??
    names.find((name, index) => names.indexOf(name) !== index);
  return repeated ? `Two columns are named "${repeated}". Leave one out.` : null;
}
