import { readDate, readTime } from './cells/dates.js';
import { readDegrees, readNumber, readPrice, readWholeNumber } from './cells/numbers.js';
import { readWeekdays } from './cells/weekdays.js';
import { storableText } from './text.js';

const LONGEST_TYPED_CELL = 80;
const COLUMNS_OF_ANY_LIST = ['sameAs', 'pack'];
const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

const READERS = {
  date: readDate,
  time: readTime,
  weekdays: readWeekdays,
  number: readNumber,
  wholeNumber: readWholeNumber,
  price: readPrice,
  latitude: (text) => readDegrees(text, MAX_LATITUDE),
  longitude: (text) => readDegrees(text, MAX_LONGITUDE),
};

/**
 * Reads what a person typed into a cell or a field.
 *
 * @param {string} type `text`, or one of the keys of READERS
 * @returns {{ value: string } | { problem: string }} `value` has the type's one spelling, such as
 *   2027-07-10, 07:00 or 1234.50, and reads back as itself. An empty cell gives ''.
 */
export function readCell(type, typed) {
  if (type === 'text') return { value: typed.trim() };
  const text = typed.replace(/\s+/g, ' ').trim();
  if (text === '') return { value: '' };
  const { value, problem } =
    text.length > LONGEST_TYPED_CELL ? { problem: 'is too long.' } : READERS[type](text);
  if (!problem) return { value };
  return { problem: `"${storableText(text.slice(0, LONGEST_TYPED_CELL))}" ${problem}` };
}

/**
 * Reads a row's further columns by the types that a use gives them. Others stay as they are.
 *
 * @param {Array<{ name, type }>} definitions a use's `columns`
 * @returns {{ columns: object } | { column: string, problem: string }} `problem` names the column
 */
export function readColumns(definitions, typed) {
  const columns = { ...typed };
  for (const { name, type } of definitions) {
    if (typed[name] === undefined) continue;
    const { value, problem } = readCell(type, typed[name]);
    if (problem) return { column: name, problem: `${name}: ${problem}` };
    columns[name] = value;
  }
  return { columns };
}

/** The use's own spelling of a header such as "Valid From". Other headers stay as they are. */
export function columnNameFor(definitions, header) {
  const letters = header.toLowerCase().replace(/[\s_-]/g, '');
  const names = [...definitions.map(({ name }) => name), ...COLUMNS_OF_ANY_LIST];
  return names.find((name) => name.toLowerCase() === letters) ?? header;
}
