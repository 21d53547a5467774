import { countOf } from '@scanstead/core/common/text.js';

export const databaseWords = {
  title: 'Databases',
  summary: 'Values to check scans against',
  create: 'Create a database',
  rename: 'Rename database',
  renameOrDelete: 'Rename or delete',
  menu: 'More for this database',
  share: 'Share as CSV',
  empty: {
    title: 'No databases yet',
    message: 'A database lists your tickets, badges or products.',
  },
  noValues: {
    title: 'No values yet',
    message: 'Import a CSV or Excel file, or add values one by one.',
  },
  search: 'Search values',
  addValue: 'Add a value',
  editValue: 'Edit value',
  valueSaved: 'Value saved',
  columns: 'Columns',
  columnsHint: 'Rename or remove a column',
  editColumn: 'Rename column',
  columnName: {
    label: 'Column name',
    hint: 'Cards, checks and later imports follow the new name.',
  },
  removeColumn: {
    label: 'Remove column',
    title: 'Remove this column?',
    message: 'Its cells are deleted from every row, and later files leave it out.',
  },
  sameAs: (value) => `Same as ${value}`,
  template: 'Get the CSV template',
  count: (count) => countOf(count, 'value'),
  deleteValue: {
    label: 'Delete value',
    title: 'Delete this value?',
    message: 'Scans of it will no longer find it. Earlier scans are kept.',
  },
  deleteAllValues: {
    label: 'Delete all values',
    title: 'Delete all values?',
    message: 'Its services will find no code until you add values again. Scans are kept.',
  },
  deleteDatabase: {
    label: 'Delete database',
    title: 'Delete this database?',
    message: 'All its values are deleted for good. Scans are kept.',
  },
};
