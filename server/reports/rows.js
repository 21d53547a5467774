import { describeCorrection, typedValue } from './columns.js';
import { SHAPES } from './statement.js';

/** A row of `rowsSql` as the API gives it. `linkTo(ownerId, questionId)` makes a picture's link. */
export function presentRow(row, { view, timeZone }, linkTo) {
  const { cells: texts, status, correction, ...links } = row;
  const { shape, words } = view.lines;
  const [usualWord, tone = null] = SHAPES[shape].statuses[status] ?? [];

  function cellOf({ source, key, type, questionId }, text) {
    if (source === 'field' && key === 'status') return words?.[status] ?? usualWord;
    if (type === 'link' && text) {
      return linkTo(source === 'answer' ? links.scanId : links.runId, questionId);
    }
    return typedValue(type, text);
  }

  const cells = view.columns.map((column, index) => [column.key, cellOf(column, texts[index])]);
  return {
    ...links,
    cells: Object.fromEntries(cells),
    tone,
    correction: describeCorrection(correction, timeZone),
  };
}
