import { collect, LIST } from './collect.js';
import { inAnyCase } from './inAnyCase.js';

/** The row's value, response and cells, without the columns' names. */
const ROW_TEXT = `(body ->> 'value' || ' ' || (body ->> 'response') || ' ' ||
  coalesce((select group_concat(cell.value, ' ') from json_each(body, '$.columns') as cell), ''))`;

/** Up to `limit` rows that hold every one of these words in any letter case. */
export async function searchRows(db, databaseId, words, { limit, signal }) {
  const params = { $id: databaseId };
  const conditions = [];
  for (const [index, word] of words.entries()) {
    params[`$word${index}`] = `*${inAnyCase(word)}*`;
    params[`$rough${index}`] = `%${word.replace(/[^a-z\d]+/gi, '%')}%`;
    // A quick look for the word's plain letters spares parsing the rows that cannot match.
    conditions.unshift(`body like $rough${index}`);
    conditions.push(`${ROW_TEXT} glob $word${index}`);
  }
  const bodies = await collect(db, {
    select: 'body',
    from: LIST,
    where: conditions.join(' and '),
    params,
    isEnough: ({ size }) => size >= limit || signal?.aborted,
  });
  return [...bodies].slice(0, limit).map((body) => JSON.parse(body));
}
