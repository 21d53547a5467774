import { MAX_NAME_LENGTH } from '@scanstead/core/common/limits.js';
import { plainLetters } from '@scanstead/core/common/search.js';
import * as words from './headingWords.js';

const asWhole = (pattern) => new RegExp(`^(?:${pattern})$`);

const CODE_HEADING = asWhole(['value', ...words.CODE, ...words.PERHAPS_CODE].join('|'));
const OTHER_HEADING = asWhole(
  [
    words.FIRST_NAME,
    words.LAST_NAME,
    words.FULL_NAME,
    words.OTHER_NAME,
    words.STATUS,
    Object.keys(words.USE_CASE_COLUMNS).map(wordsOf),
    ...Object.values(words.USE_CASE_COLUMNS),
  ]
    .flat()
    .join('|'),
);

/** "Ticket_No.", "ticketNumber" and "Ticket #" all give "ticket number". */
export function wordsOf(heading) {
  return plainLetters(heading.slice(0, MAX_NAME_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\([^()]*\)$/, '')
    .replace(/[^\p{L}\d#]+/gu, ' ')
    .replace(/ ?#| (no|nr|num)\b/g, ' number')
    .trim();
}

export function isSameHeading(one, other) {
  return one.trim().toLowerCase() === other.trim().toLowerCase();
}

/** A file with its codes under this heading is in our own layout. */
export function isOurHeading(heading) {
  return isSameHeading(heading, 'value');
}

export function findColumn(columns, heading) {
  return heading ? columns.find((column) => isSameHeading(column.heading, heading)) : undefined;
}

export function namesACode(heading) {
  return CODE_HEADING.test(wordsOf(heading));
}

export function isKnownHeading(heading) {
  const text = wordsOf(heading);
  return CODE_HEADING.test(text) || OTHER_HEADING.test(text);
}

export function columnsHeaded(columns, pattern) {
  const whole = asWhole(pattern);
  return columns.filter(({ label }) => whole.test(wordsOf(label)));
}

/** The columns that one of these patterns finds, the likeliest first. */
export function likelyColumns(columns, patterns) {
  return [...new Set(patterns.flatMap((pattern) => columnsHeaded(columns, pattern)))];
}

export function hasCells({ cells }) {
  return cells.some(Boolean);
}

export function listHeadings(columns) {
  return `The file's columns are: ${columns.map(({ heading }) => `"${heading}"`).join(', ')}.`;
}
