import { isDeepStrictEqual } from 'node:util';
import { readGs1Fields } from '@scanstead/core/barcodes/gs1.js';
import { GS1_IDENTIFIERS, identifiersIn, LINK_KEYS } from '@scanstead/core/barcodes/gs1Table.js';

const LONGEST_FIELD = 90;
/** A part of a format in GS1's dictionary, such as `N14,csum` or `[X..17]`. */
const PART = /(\[)?\b([NXYZ])(\.\.)?(\d+)\]?(\S*)/g;

export function checkGs1Cases(cases) {
  const failed = cases.filter(({ input, expected }) => {
    return !isDeepStrictEqual(readGs1Fields(input), expected);
  });
  const wrong = failed.map(({ input }) => input);
  return { total: cases.length, right: cases.length - wrong.length, wrong };
}

/** Holds our table beside the text of GS1's syntax dictionary, identifier by identifier. */
export function checkGs1Table(dictionary) {
  const lines = dictionary.split('\n').filter((line) => /^\d/.test(line));
  const entries = new Map(lines.flatMap(entriesIn));
  const ids = [...new Set([...entries.keys(), ...GS1_IDENTIFIERS.keys()])];
  const wrong = ids.filter((id) => !isDeepStrictEqual(entries.get(id), ourEntry(id)));
  return { total: ids.length, right: ids.length - wrong.length, wrong };
}

function entriesIn(line) {
  const [facts] = line.split('#');
  const [range] = facts.split(' ');
  const format = [...facts.matchAll(PART)].map(patternOf).join('');
  const entry = {
    behaviour: behaviourOf(new RegExp(`^${format}$`)),
    setLength: facts.includes('*') ? Number(/N(\d+)/.exec(facts)[1]) : undefined,
    hasCheckPair: facts.includes('csumalpha'),
    isLinkKey: facts.includes('dlpkey'),
  };
  return identifiersIn(range).map((id) => [id, entry]);
}

function ourEntry(id) {
  if (!GS1_IDENTIFIERS.has(id)) return null;
  const { pattern, setLength, kind } = GS1_IDENTIFIERS.get(id);
  return {
    behaviour: behaviourOf(pattern),
    setLength,
    hasCheckPair: kind === 'model',
    isLinkKey: LINK_KEYS.includes(id),
  };
}

function patternOf([, isOptional, type, isUpTo, length, checks]) {
  const run = `${type === 'N' ? '\\d' : '.'}{${isUpTo ? '1,' : ''}${length}}`;
  const group = checks.split(',').includes('csum') ? `(${run})` : `(?:${run})`;
  return isOptional ? `${group}?` : group;
}

/** Which runs of digits and then letters a format takes, and how many digits its check covers. */
function behaviourOf(pattern) {
  const taken = [];
  for (let length = 0; length <= LONGEST_FIELD + 1; length += 1) {
    for (let digits = 0; digits <= length; digits += 1) {
      const match = pattern.exec('1'.repeat(digits).padEnd(length, 'A'));
      if (match) taken.push([length, digits, match[1]?.length]);
    }
  }
  return taken;
}
