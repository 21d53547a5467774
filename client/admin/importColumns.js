import { FIELDS_OF_A_ROW } from '@scanstead/core/cells/readCell.js';
import { columnsReadByConditions } from '@scanstead/core/checks/columns.js';
import { columnLabel } from '../columnLabel.js';
import { optionsFrom, optionsOf, shownFields } from './fields.js';
import { importWords } from './words/imports.js';

const words = importWords.fields;
const EXAMPLES = 3;

/** The fields that say which of a file's columns holds what. `guide` is from `useDatabaseGuide`. */
export function columnFields(form, guide) {
  const { preview, mapping, change } = form;
  const options = preview.file.columns.map(({ heading, cells }) => ({
    value: heading,
    label: heading,
    description: cells.filter(Boolean).slice(0, EXAMPLES).join(', '),
  }));
  const optionsOrNone = [{ value: null, label: words.none }, ...options];
  const field = (type, name, choices) => ({
    ...words[name],
    type,
    options: choices,
    value: mapping[name],
    onChange: (value) => change({ [name]: value }),
  });
  const readColumns = columnsThatAreRead(guide);

  return shownFields(
    field('select', 'valueColumn', options),
    field('several', 'responseColumns', options),
    field('select', 'statusColumn', optionsOrNone),
    field('select', 'secondValueColumn', optionsOrNone),
    mapping.secondValueColumn && field('select', 'secondValueUse', optionsFrom(words.secondUses)),
    readColumns.map((column) => fieldOfReadColumn(form, column, optionsOrNone)),
    keptColumnsField(form, readColumns, options),
    mapping.groupColumn && field('select', 'groupColumn', optionsOrNone),
    tableFields(form),
  );
}

function columnsThatAreRead({ columns, services }) {
  const ofUseCases = columns.filter(({ name }) => !FIELDS_OF_A_ROW.includes(name));
  const ofConditions = [...new Set(services.flatMap(columnsReadByConditions))]
    .filter((name) => !ofUseCases.some((column) => column.name === name))
    .map((name) => ({ name, help: words.readByCondition }));
  return [...ofUseCases, ...ofConditions];
}

function fieldOfReadColumn({ mapping, change }, { name, help }, options) {
  function take(heading) {
    const others = mapping.columns.filter((one) => one.name !== name && one.heading !== heading);
    change({ columns: heading ? [...others, { heading, name }] : others });
  }
  const value = mapping.columns.find((column) => column.name === name)?.heading ?? null;
  return { type: 'select', label: columnLabel(name), hint: help, options, value, onChange: take };
}

function keptColumnsField({ mapping, change }, readColumns, options) {
  const isRead = (column) => readColumns.some(({ name }) => name === column.name);
  const read = mapping.columns.filter(isRead);
  const kept = mapping.columns.filter((column) => !isRead(column));
  const columnFor = (heading) =>
    kept.find((column) => column.heading === heading) ?? { heading, name: heading };
  return {
    ...words.kept,
    type: 'several',
    options: options.filter(({ value }) => !read.some(({ heading }) => heading === value)),
    value: kept.map(({ heading }) => heading),
    onChange: (headings) => change({ columns: [...read, ...headings.map(columnFor)] }),
  };
}

/** Another sheet or header has other headings, so the choices made so far no longer apply. */
function tableFields({ preview: { file }, mapping, startOver }) {
  const lines = file.lines.map(({ line, text }) => ({
    value: line,
    label: importWords.lines([line]),
    description: text,
  }));
  return [
    file.sheets.length > 1 && {
      ...words.sheet,
      type: 'select',
      options: optionsOf(file.sheets),
      value: mapping.sheet,
      onChange: (sheet) => startOver({ sheet }),
    },
    {
      ...words.headerLine,
      type: 'select',
      options: [{ value: 0, label: words.noHeader }, ...lines],
      value: mapping.headerLine,
      onChange: (headerLine) => startOver({ sheet: mapping.sheet, headerLine }),
    },
  ];
}
