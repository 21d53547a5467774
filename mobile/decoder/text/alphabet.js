import { embeddedBytes } from '../embeddedBytes.js';

/** What the reader gives between two characters. */
export const NOTHING = '';
const LATIN = /^[ -~°£€À-ÖØ-öø-ÿ]?$/;

/**
 * The reader's Latin characters, each with its `place` among all that it knows, which are mostly
 * Chinese. Its wide forms, such as "：", count as the plain ones.
 */
export function loadAlphabet() {
  const listed = new TextDecoder().decode(embeddedBytes('alphabet')).trimEnd().split('\n');
  return [NOTHING, ...listed, ' ']
    .map((character, place) => ({ character: character.normalize('NFKC'), place }))
    .filter(({ character }) => LATIN.test(character));
}
