/**
 * A GLOB pattern for exactly this text in any letter case. SQLite's LIKE ignores the case of ASCII
 * letters only, so "özil" would not find "Özil".
 */
export function inAnyCase(text) {
  return [...text].map(anyCaseOf).join('');
}

function anyCaseOf(character) {
  const cases = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  const letters = [...cases].filter((letter) => letter.length === character.length);
  return character === ']' || character === '^' ? character : `[${letters.join('')}]`;
}
