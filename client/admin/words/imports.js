import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@scanstead/core/common/limits.js';
import { countOf, describeByteLimit, formatCount } from '@scanstead/core/common/text.js';

const LINES_NAMED = 5;

/** "A, B and 3 more". */
function someOf(names, total) {
  const rest = total - names.length;
  return names.join(', ') + (rest > 0 ? ` and ${formatCount(rest)} more` : '');
}

export const importWords = {
  title: 'Import a file',
  intro: `Choose a CSV or Excel file of up to ${formatCount(MAX_IMPORT_ROWS)} rows, just as your ticketing, shop or asset system exports it. You check its columns before anything is stored.`,
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  tooLarge: `This file is larger than ${describeByteLimit(MAX_IMPORT_BYTES)}. Split it and import each part.`,
  sending: 'Sending the file…',
  checking: 'Checking the rows…',
  saving: 'Saving the rows…',
  retry: 'Try again',
  agree: 'Yes',

  file: 'In the file',
  columns: 'Which column holds what',
  sample: 'As it will be stored',
  skipped: 'Skipped rows',
  figures: { added: 'New', updated: 'Changed', missing: 'Missing', skipped: 'Skipped' },
  lines: (lines) =>
    `${lines.length === 1 ? 'Line' : 'Lines'} ${someOf(lines.slice(0, LINES_NAMED), lines.length)}`,
  firstOfSeveral: (reason) => `${reason} The others are alike.`,
  outcome: ({ added, updated, skipped }) =>
    `${countOf(added, 'value')} added, ${formatCount(updated)} changed, ${formatCount(skipped.length)} skipped.`,
  changes: {
    new: { label: 'New', tone: 'good' },
    changed: { label: 'Changed', tone: 'accent' },
    unchanged: { label: 'Unchanged', tone: 'neutral' },
  },

  fields: {
    none: 'None',
    valueColumn: { label: 'Code', hint: 'What is scanned. It becomes the value.' },
    responseColumns: {
      label: 'Response',
      hint: 'What the operator sees. Several columns are joined.',
      placeholder: 'None',
    },
    statusColumn: {
      label: 'Status',
      hint: 'Other status columns count too. With None, you are only asked about refusals.',
    },
    secondValueColumn: { label: 'Second code', hint: 'Such as a SKU or a serial number.' },
    secondValueUse: {
      label: 'Use the second code',
      hint: 'Either way it stands in for an empty code.',
    },
    secondUses: {
      fallback: 'Only where the code is empty',
      anotherCode: 'As another code for the row',
    },
    groupColumn: {
      label: 'Same product',
      hint: "Lines that are alike here share the first one's title.",
    },
    readByCondition: 'A check or question reads it.',
    kept: {
      label: 'Other columns to keep',
      hint: "Operators' phones get only those that a service reads or shows.",
      placeholder: 'None',
    },
    sheet: { label: 'Sheet' },
    headerLine: { label: 'Header' },
    noHeader: 'The file has no header',
  },

  questions: {
    missing: ({ missing, missingSample }) => ({
      label: `${countOf(missing, 'stored value is', 'stored values are')} missing from this file`,
      hint: someOf(
        missingSample.map(({ value, response }) => response || value),
        missing,
      ),
    }),
    missingChoices: { keep: 'Keep', invalid: 'Mark invalid', delete: 'Delete' },
    status: (word, count) => ({ label: `Status "${word}"`, hint: countOf(count, 'row') }),
    dateOrder: {
      label: 'Which day is 03/04/2027?',
      hint: 'Dates in this file can be read both ways.',
    },
    dateOrders: { dayFirst: '3 April', monthFirst: '4 March' },
  },

  awaited: {
    agreement: 'Answer the question first',
    missing: 'Decide on missing values',
    status: 'Say what each status means',
    dateOrder: 'Say how dates are written',
  },
  confirm: {
    store: (count) => `Import ${countOf(count, 'value')}`,
    invalid: (count) => `Mark ${countOf(count, 'value')} invalid`,
    delete: (count) => `Delete ${countOf(count, 'value')}`,
    nothing: 'Nothing to import',
  },
};
