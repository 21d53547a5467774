/**
 * Ready-made checks. Each has a `label`, the `inputs` that it asks for as zod schemas, their `fields`,
 * and `checksFrom` what was entered. One with a `questionType` reads the answer to such a question.
 */

import { readCell } from '@scanstead/core/cells/readCell.js';
import { countOf } from '@scanstead/core/common/text.js';
import { requiredName } from '@scanstead/core/schemas/common.js';
import { z } from 'zod';
import { columnOptions, shownFields } from './fields.js';

const MIDNIGHT = '00:00';
const EXPIRY = { subject: 'gs1', name: '17' };
const LOT = { subject: 'gs1', name: '10' };

const refuse = (message, ...when) => ({ when, outcome: 'refuse', message });
const warn = (message, ...when) => ({ when, outcome: 'warn', message });
const cell = (name) => ({ subject: 'column', name });
const answer = (name) => ({ subject: 'answer', name });
const time = (op, value) => ({ subject: 'timeOfDay', op, value });

const columnSchema = requiredName('Give the column.');

function cellSchema(type, messageWhenEmpty) {
  return requiredName(messageWhenEmpty).transform((typed, context) => {
    const { value, problem } = readCell(type, typed);
    if (problem) context.addIssue({ code: 'custom', message: problem });
    return value;
  });
}

/** A database that is still to be filled has no columns to choose from. */
function columnField({ columns, isDatabaseEmpty }, hint) {
  const input = isDatabaseEmpty
    ? { type: 'text' }
    : { type: 'select', options: columnOptions(columns) };
  return { ...input, name: 'column', label: 'Column', hint };
}

export const TEMPLATE_DEFAULTS = {
  days: '30',
  lots: '',
  column: '',
  lowest: '',
  station: '',
  opens: '',
  closes: '',
};

export const CHECK_TEMPLATES = {
  expiry: {
    label: 'Refuse an expired lot, and warn before it expires',
    inputs: {
      days: z
        .string()
        .trim()
        .regex(/^\d{1,4}$/, 'Enter a number of days.')
        .transform(Number),
    },
    fields: () => [
      {
        type: 'digits',
        name: 'days',
        label: 'Days of warning',
        hint: 'Reads the expiry date in a GS1 code. 0 gives no warning.',
      },
    ],
    checksFrom: ({ days }) =>
      shownFields(
        refuse('Expired', { ...EXPIRY, op: 'below', value: 'today' }),
        days > 0 &&
          warn(`Expires within ${countOf(days, 'day')}`, {
            ...EXPIRY,
            op: 'below',
            value: `today+${days}`,
          }),
      ),
  },
  recall: {
    label: 'Refuse recalled lots',
    inputs: { lots: z.string().regex(/[^\s,;]/, 'Enter at least one lot.') },
    fields: () => [
      {
        type: 'lines',
        name: 'lots',
        label: 'Recalled lots',
        hint: 'One on each line. Reads the lot in a GS1 code.',
      },
    ],
    checksFrom: ({ lots }) => [refuse('Recalled lot', { ...LOT, op: 'oneOf', value: lots })],
  },
  pastDate: {
    label: 'Refuse when a date in the database is past',
    needsDatabase: true,
    inputs: { column: columnSchema },
    fields: (editor) => [columnField(editor, 'Such as the next inspection. An empty cell passes.')],
    checksFrom: ({ column }) => [
      refuse(`${column} is past`, { ...cell(column), op: 'below', value: 'today' }),
    ],
  },
  lowNumber: {
    label: 'Warn when a number in the database is too low',
    needsDatabase: true,
    inputs: {
      column: columnSchema,
      lowest: cellSchema('signedNumber', 'Enter a number.'),
      station: z.string().trim(),
    },
    fields: (editor) => [
      columnField(editor, 'Such as an age. An empty cell passes.'),
      { type: 'number', name: 'lowest', label: 'Warn below' },
      { type: 'text', name: 'station', label: 'Only at the station (optional)' },
    ],
    checksFrom({ column, lowest, station }) {
      const atStation = station ? [{ subject: 'station', op: 'is', value: station }] : [];
      return [
        warn(
          `${column} is below ${lowest}`,
          { ...cell(column), op: 'below', value: lowest },
          ...atStation,
        ),
      ];
    },
  },
  hours: {
    label: 'Refuse outside opening hours',
    inputs: {
      opens: cellSchema('time', 'Enter a time.'),
      closes: cellSchema('time', 'Enter a time.'),
    },
    fields: () => [
      { type: 'time', name: 'opens', label: 'Opens at' },
      { type: 'time', name: 'closes', label: 'Closes at', hint: 'This may be past midnight.' },
    ],
    checksFrom({ opens, closes }) {
      const message = `Open from ${opens} to ${closes}`;
      const [early, late] = [time('below', opens), time('above', closes)];
      if (closes <= opens) return [refuse(message, late, early)];
      return shownFields(opens !== MIDNIGHT && refuse(message, early), refuse(message, late));
    },
  },
  secondScan: {
    label: 'Refuse a second scan that does not match',
    questionType: 'secondaryScan',
    inputs: { column: z.string() },
    fields: ({ columns }) => [
      {
        type: 'select',
        name: 'column',
        label: 'It must equal',
        options: [{ value: '', label: 'The first scan' }, ...columnOptions(columns ?? [])],
      },
    ],
    checksFrom({ questionId, column }) {
      const other = column ? cell(column) : { subject: 'value' };
      return [
        refuse(`Does not match ${column || 'the first scan'}`, {
          ...answer(questionId),
          op: 'isNot',
          other,
        }),
      ];
    },
  },
  highAnswer: {
    label: 'Warn when an answer is above a number in the database',
    needsDatabase: true,
    questionType: 'number',
    inputs: { column: columnSchema },
    fields: (editor) => [columnField(editor, 'Such as the highest temperature allowed.')],
    checksFrom: ({ questionId, column }) => [
      warn(`Above ${column}`, { ...answer(questionId), op: 'above', other: cell(column) }),
    ],
  },
};
