/** The rest of a longer text narrows no search down, and would make its pattern huge. */
const LONGEST_SEARCH = 200;
const ACCENTS = /[\u0300-\u036f]/g;
/** Latin, Greek and Cyrillic, then Vietnamese, then dashes and quotation marks. */
const UNICODE_RANGES = [
  [0x20, 0x52f],
  [0x1e00, 0x1eff],
  [0x2010, 0x202f],
];

/** Characters that people type as a plain one, although Unicode sees no accent on them. */
const LOOKALIKES = {
  d: 'đð',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  σ: 'ς',
  "'": '‘’ʼ`´',
  '"': '“”„',
  '-': '‐‑–—',
  ' ': '\u00a0\u202f',
};
const PLAIN_OF_LOOKALIKE = new Map(
  Object.entries(LOOKALIKES).flatMap(([plain, others]) => [...others].map((one) => [one, plain])),
);
const JOINED_LETTERS = { ss: 'ß', ae: 'æ', oe: 'œ' };
const SPLIT_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe' };

/** Written alone between brackets, these two would not mean themselves. */
const SPECIAL_SETS = { '^': 'ˆ^', '\\': '\\\\' };

let formsByPlainCharacter;

/** "Zoë O’Brien" as "zoe o'brien". */
export function plainLetters(text) {
  const bare = text.toLowerCase().normalize('NFD').replace(ACCENTS, '').normalize();
  return [...bare].map((character) => PLAIN_OF_LOOKALIKE.get(character) ?? character).join('');
}

/** "Strauß" as "strauss". */
export function withSplitLetters(text) {
  return plainLetters(text).replace(/[ßæœ]/g, (letter) => SPLIT_LETTERS[letter]);
}

/**
 * Patterns that find this text whatever its letter case, accents and kind of apostrophe, such as
 * `[Zzž][Ooö][Eeë]`. SQLite's GLOB and PostgreSQL's regular expressions read them alike.
 *
 * @returns {string[]} one pattern, and more when the text can be written with ß, æ or œ
 */
export function searchPatterns(text) {
  const typed = [...text].slice(0, LONGEST_SEARCH).join('');
  const split = withSplitLetters(typed);
  const joined = split.replace(/ss|ae|oe/g, (letters) => JOINED_LETTERS[letters]);
  const patterns = [typed, split, joined].map((spelling) => [...spelling].map(anyFormOf).join(''));
  return [...new Set(patterns)];
}

function anyFormOf(character) {
  formsByPlainCharacter ??= listForms();
  const forms = SPECIAL_SETS[character] ?? formsByPlainCharacter.get(plainLetters(character));
  return `[${forms ?? character}]`;
}

function listForms() {
  const forms = new Map();
  for (const [first, last] of UNICODE_RANGES) {
    for (let point = first; point <= last; point += 1) {
      const character = String.fromCodePoint(point);
      const plain = plainLetters(character);
      forms.set(plain, (forms.get(plain) ?? '') + character);
    }
  }
  return forms;
}
