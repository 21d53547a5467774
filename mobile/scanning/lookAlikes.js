/** What each character may really be, when a camera read it. */
const MISTAKEN_FOR = { 0: 'O', O: '0', o: '0O', 1: 'I', I: '1', l: '1I', 5: 'S', S: '5', s: '5S' };
/** Every spelling of a text with nine doubtful characters, and two changes in one with thirty. */
const MOST_SPELLINGS = 512;

/**
 * What printed text may really say: the text itself, then with 0 and O, 1 and I, or 5 and S swapped,
 * the fewest changes first. Last come other spacings, since a space is only a wider gap.
 */
export function lookAlikesOf(text) {
  const closedUp = text.replaceAll(' ', '');
  return [...new Set([...withSwaps(text), ...withSwaps(closedUp), ...withOneGapChanged(text)])];
}

function withSwaps(text) {
  const spellings = new Set([text]);
  // The loop also visits the spellings that it adds, each of which is one change further.
  for (const spelling of spellings) {
    if (spellings.size >= MOST_SPELLINGS) break;
    for (const next of withOneSwap(spelling)) spellings.add(next);
  }
  return spellings;
}

function withOneSwap(text) {
  return text.split('').flatMap((character, at) => {
    const others = [...(MISTAKEN_FOR[character] ?? '')];
    return others.map((other) => replaceAt(text, at, other));
  });
}

function withOneGapChanged(text) {
  return text.split('').map((character, at) => {
    const changed = character === ' ' ? '' : `${character} `;
    return replaceAt(text, at, changed).trim();
  });
}

function replaceAt(text, at, replacement) {
  return text.slice(0, at) + replacement + text.slice(at + 1);
}
