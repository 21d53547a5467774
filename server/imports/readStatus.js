import { REASONS } from '@scanstead/core/verdict/results.js';
import { isSameHeading } from './mapping/headings.js';
import { meaningOf, plainWord, shortened } from './mapping/statusWords.js';
import { readStatusCell } from './readStatusCell.js';

/** A column with more different cells holds no status, and remembering them all would fill the heap. */
const MOST_REMEMBERED_CELLS = 200;
/** A quick way past the numbers, codes and long texts in a column that is no status. */
const FEW_WORDS = /^[^\d@]{4,30}$/;

const refuses = ({ status }) => status === 'invalid';
const isUnknown = ({ status }) => !status;
const isOfChosenColumn = ({ isChosen }) => isChosen;

/**
 * Makes the function that gives a line's `{ statusWords, status, reason }`. One refusal makes it
 * invalid. It is valid when the chosen column says so, and no word of it is unknown.
 */
export function createStatusReader(file) {
  const { table, layout } = file;
  const readers = layout.statuses.map((column) => createCellReader(column, file));

  return (cells) => {
    const statusWords = [];
    for (const read of readers) {
      const word = read(cells);
      if (word) statusWords.push(word);
    }
    const deciding =
      statusWords.find(refuses) ??
      statusWords.find(isUnknown) ??
      statusWords.find(isOfChosenColumn);
    const reason = layout.reason
      ? shortened(table.textOf(cells[layout.reason.at])) || (deciding?.reason ?? '')
      : deciding?.reason;
    return { statusWords, status: deciding?.status ?? undefined, reason };
  };
}

/** A file has few status words and many rows, so each word is worked out once. */
function createCellReader(column, { table, layout, mapping }) {
  const { at, isChosen, isStatus, yesMeans } = column;
  const remembered = new Map();

  function describe(cell) {
    const read = cell && readStatusCell(cell, column, mapping);
    if (!read) return null;
    const reason = read.status === 'invalid' ? reasonFor(cell, read.word, layout) : undefined;
    return { ...read, reason, isChosen };
  }

  return (cells) => {
    const cell = cells[at] ?? '';
    if (!isStatus && !yesMeans && !FEW_WORDS.test(cell)) return null;
    const known = remembered.get(cell);
    if (known !== undefined) return known;
    const described = describe(shortened(table.textOf(cell).trim()));
    if (remembered.size < MOST_REMEMBERED_CELLS) remembered.set(cell, described);
    return described;
  };
}

/** What the card says of a refused row. In our own layout the response may say it. */
function reasonFor(cell, word, { response }) {
  if (plainWord(cell) !== 'invalid') return meaningOf(cell) === 'invalid' ? cell : word;
  const isNamed = response.some(({ heading }) => !isSameHeading(heading, 'response'));
  return isNamed ? REASONS.markedInvalid : undefined;
}
