import { storableText } from '../common/text.js';
import { readDate, readDateAndTime, readTime } from './dates.js';
import {
  readDegrees,
  readNumber,
  readPrice,
  readSignedNumber,
  readWholeNumber,
} from './numbers.js';
import { readWeekdays } from './weekdays.js';

const LONGEST_TYPED_CELL = 80;
const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

/** The headings of a row's own fields in a file. No further column is named like one. */
export const FIELDS_OF_A_ROW = ['value', 'response', 'status', 'invalidReason'];

/** Matching reads these, with or without a use case. */
export const COLUMNS_OF_ANY_DATABASE = ['sameAs', 'pack'];

const READERS = {
  date: readDate,
  dateAndTime: readDateAndTime,
  time: readTime,
  weekdays: readWeekdays,
  number: readNumber,
  signedNumber: readSignedNumber,
  wholeNumber: readWholeNumber,
  price: readPrice,
  latitude: (text) => readDegrees(text, MAX_LATITUDE),
  longitude: (text) => readDegrees(text, MAX_LONGITUDE),
};

/**
 * Reads what a person typed into a cell or a field.
 *
 * @param {string} type `text`, or one of the keys of READERS
 * @param {{ dateOrder?: 'dayFirst' | 'monthFirst', timeZone?: string }} [dates] how to read them
 * @returns {{ value: string } | { problem: string }} `value` has the type's one spelling, such as
 *   2027-07-10, 07:00 or 1234.50, and reads back as itself. An empty cell gives ''.
 */
export function readCell(type, typed, dates = {}) {
  if (type === 'text') return { value: typed.trim() };
  const text = typed.replace(/\s+/g, ' ').trim();
  if (text === '') return { value: '' };
  const { value, problem } =
    text.length > LONGEST_TYPED_CELL ? { problem: 'is too long.' } : READERS[type](text, dates);
  if (!problem) return { value };
  return { problem: `"${storableText(text.slice(0, LONGEST_TYPED_CELL))}" ${problem}` };
}

/**
 * Reads a row's further columns by the types that a use case gives them. Others stay as they are.
 *
 * @param {Array<{ name, type }>} definitions a use case's `columns`
 * @returns {{ columns: object } | { column: string, problem: string }} `problem` names the column
 */
export function readColumns(definitions, typed, dates) {
  const columns = { ...typed };
  for (const { name, type } of definitions) {
    if (typed[name] === undefined) continue;
    const { value, problem } = readCell(type, typed[name], dates);
    if (problem) return { column: name, problem: `${name}: ${problem}` };
    columns[name] = value;
  }
  return { columns };
}

/** A row's cell, or '' when it has none. A column may be called "constructor". */
export function cellOf({ columns }, name) {
  return typeof columns[name] === 'string' ? columns[name] : '';
}

/** The use case's own spelling of a header such as "Valid From". Other headers stay as they are. */
export function columnNameFor(definitions, header) {
  const letters = header.toLowerCase().replace(/[\s_-]/g, '');
  const names = [...definitions.map(({ name }) => name), ...COLUMNS_OF_ANY_DATABASE];
  return names.find((name) => name.toLowerCase() === letters) ?? header;
}
