import { columnNameFor } from '@scanstead/core/cells.js';
import { MAX_EXTRA_COLUMNS, MAX_NAME_LENGTH } from '@scanstead/core/limits.js';
import { storableText } from '@scanstead/core/text.js';
import { badFile, MAIN_COLUMNS } from './readTable.js';

/**
 * Says where each column stands. A heading takes the spelling that it has among `knownNames`, and a
 * column without one, such as a spreadsheet's row numbers, is left out.
 *
 * @returns {{ value, response, status, further: Array<{ name, at }>, width }} -1 for an absent one
 */
export function readHeader(headings, knownNames) {
  const known = [...MAIN_COLUMNS, ...knownNames].map((name) => ({ name }));
  const names = headings.map((heading) => {
    const isSame = (name) => name.toLowerCase() === heading.toLowerCase();
    return columnNameFor(known, knownNames.find(isSame) ?? storableText(heading));
  });
  const further = names
    .map((name, at) => ({ name, at }))
    .filter(({ name }) => name && !MAIN_COLUMNS.includes(name));

  if (further.length > MAX_EXTRA_COLUMNS) {
    throw badFile(
      `A file can have at most ${MAX_EXTRA_COLUMNS} columns beside value, response and status.`,
    );
  }
  if (names.some((name) => name.length > MAX_NAME_LENGTH)) {
    throw badFile(`A column's name can have at most ${MAX_NAME_LENGTH} characters.`);
  }
  const repeated = names.find((name, at) => name && names.indexOf(name) !== at);
  if (repeated) throw badFile(`Two columns are named "${repeated}". Rename or remove one.`);

  const [value, response, status] = MAIN_COLUMNS.map((name) => names.indexOf(name));
  return { value, response, status, further, width: names.findLastIndex(Boolean) + 1 };
}
