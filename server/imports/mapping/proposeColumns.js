import { readCell } from '@scanstead/core/cells/readCell.js';
import { MAX_NAME_LENGTH } from '@scanstead/core/common/limits.js';
import { columnsHeaded, hasCells, likelyColumns, wordsOf } from './headings.js';
import * as words from './headingWords.js';
import { meaningOf } from './statusWords.js';

/** Longer cells are descriptions, which no card or check has use for. */
const LONGEST_USEFUL_CELL = 200;
const HEADINGS_BY_NAME = new Map(Object.entries(words.USE_CASE_COLUMNS));

/** The columns that are joined into the response. */
export function proposeResponse(candidates) {
  const likeliest = (patterns) => likelyColumns(candidates.filter(hasCells), patterns).slice(0, 1);
  const fullName = likeliest(words.FULL_NAME);
  if (fullName.length > 0) return fullName;
  const firstName = likeliest(words.FIRST_NAME);
  if (firstName.length > 0) return [...firstName, ...likeliest(words.LAST_NAME)];
  return [
    ...likeliest([...words.OTHER_NAME, ...words.LAST_NAME]),
    ...columnsHeaded(candidates, words.PRODUCT_OPTION),
  ];
}

/**
 * Of several status columns, one that refuses somebody. A shop's status says whether an item is on
 * its website, which is no reason to refuse the one on the shelf.
 */
export function proposeStatus(candidates, { isOfProducts }) {
  const named = likelyColumns(candidates, words.STATUS);
  const holding = (status) => (column) => column.cells.some((cell) => meaningOf(cell) === status);
  const refusing = named.find(holding('invalid'));
  return refusing ?? (isOfProducts ? named.find(holding('valid')) : named[0]);
}

/** @returns {Array<{ heading, name }>} the file's column for each of a use case's that has one */
export function proposeUseCaseColumns(candidates, definitions) {
  const proposed = [];
  for (const { name, type } of definitions) {
    const free = candidates.filter(
      ({ heading }) => !proposed.some((one) => one.heading === heading),
    );
    const [column] = [
      ...free.filter(({ label }) => lettersOf(label) === lettersOf(name)),
      ...likelyColumns(free, HEADINGS_BY_NAME.get(name) ?? []).filter((one) => mayHold(one, type)),
    ];
    if (column) proposed.push({ heading: column.heading, name });
  }
  return proposed;
}

function lettersOf(heading) {
  return wordsOf(heading).replaceAll(' ', '');
}

/** Under "In stock" a shop may write yes and no, which are no quantities. */
function mayHold({ cells }, type) {
  const filled = cells.filter(Boolean);
  const fits = (cell) => /\d/.test(cell) || !readCell(type, cell).problem;
  return filled.length === 0 || filled.some(fits);
}

/** The further columns that may be of use at a gate or a shelf. */
export function proposeOthers(candidates) {
  const isShort = ({ heading, cells }) =>
    heading.length <= MAX_NAME_LENGTH && cells.every(({ length }) => length <= LONGEST_USEFUL_CELL);
  const personal = columnsHeaded(candidates, words.PRIVATE);
  return candidates.filter((one) => hasCells(one) && isShort(one) && !personal.includes(one));
}
