/** The row's value, response and cells, without the columns' names. */
const ROW_TEXT = `(body ->> 'value' || ' ' || (body ->> 'response') || ' ' ||
  coalesce((select group_concat(cell.value, ' ') from json_each(body, '$.columns') as cell), ''))`;

/** The first rows, by name, that hold every one of these words in any letter case. */
export async function searchRows(db, databaseId, words, limit) {
  const patterns = words.map(anyCasePattern);
  const holdsAll = (text) => patterns.map(() => `${text} glob ?`).join(' and ');
  // Looking at the stored text first spares parsing the rows that cannot match.
  const stored = words.map((word) => anyCasePattern(JSON.stringify(word).slice(1, -1)));
  const rows = await db.getAllAsync(
    `select body from (
       select body from list_rows
       where database_id = ? and ${holdsAll('body')} and ${holdsAll(ROW_TEXT)} limit ?)
     order by body ->> 'response' collate nocase`,
    [databaseId, ...stored, ...patterns, limit],
  );
  return rows.map(({ body }) => JSON.parse(body));
}

/** SQLite's LIKE ignores the case of ASCII letters only, so "özil" would not find "Özil". */
function anyCasePattern(word) {
  return `*${[...word].map(anyCaseOf).join('')}*`;
}

function anyCaseOf(character) {
  const cases = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  const letters = [...cases].filter((letter) => letter.length === character.length);
  return character === ']' || character === '^' ? character : `[${letters.join('')}]`;
}
