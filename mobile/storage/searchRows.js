import { collect, DATABASE_ROWS } from './collect.js';
import { holdsText } from './holdsText.js';

/** The row's value, response and cells, without the columns' names. */
const ROW_TEXT = `(body ->> 'value' || ' ' || (body ->> 'response') || ' ' ||
  coalesce((select group_concat(cell.value, ' ') from json_each(body, '$.columns') as cell), ''))`;

/** Up to `limit` rows that hold every one of these words. */
export async function searchRows(db, databaseId, words, { limit, signal }) {
  const tests = words.map((word, index) => holdsText(ROW_TEXT, word, `word${index}`, 'body'));
  const bodies = await collect(db, {
    select: 'body',
    from: DATABASE_ROWS,
    where: tests.map(({ condition }) => condition).join(' and '),
    params: Object.assign({ $id: databaseId }, ...tests.map(({ params }) => params)),
    isEnough: ({ size }) => size >= limit || signal?.aborted,
  });
  return [...bodies].slice(0, limit).map((body) => JSON.parse(body));
}
