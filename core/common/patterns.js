import { RE2JS } from 're2js';

/** Matching takes time for each step of the pattern, and `{100}` makes a hundred of each. */
const MAX_PATTERN_STEPS = 600;
const TOO_LARGE = `This pattern is too large: with its repeats written out, it can have at most ${MAX_PATTERN_STEPS} steps. Use + or smaller numbers in { }.`;
const MAX_CACHED_PATTERNS = 200;
/** The server asks for the size of all a service's patterns at every scan. */
const MAX_CACHED_SIZES = 10_000;

function cached(most, work) {
  const results = new Map();
  return (pattern) => {
    if (!results.has(pattern)) {
      if (results.size >= most) results.clear();
      results.set(pattern, work(pattern));
    }
    return results.get(pattern);
  };
}

// Admins write these patterns, so they run on RE2, whose time is linear in the text.
const compile = cached(MAX_CACHED_PATTERNS, (pattern) => RE2JS.compile(pattern));

export function matchesWhole(pattern, text) {
  return compile(pattern).matcher(text).matches();
}

export function matchesAnywhere(pattern, text) {
  return compile(pattern).matcher(text).find();
}

/** What the pattern's first group holds where the pattern first matches, or null. */
export function firstGroupIn(pattern, text) {
  const matcher = compile(pattern).matcher(text);
  return matcher.find() ? matcher.group(1) : null;
}

export function hasGroup(pattern) {
  return compile(pattern).groupCount() > 0;
}

/** Matching takes at most this many steps for each character. */
export const stepsOf = cached(MAX_CACHED_SIZES, (pattern) => compile(pattern).programSize());

/** Why the pattern cannot be used, or null when it can. */
export function patternProblem(pattern) {
  try {
    return stepsOf(pattern) > MAX_PATTERN_STEPS ? TOO_LARGE : null;
  } catch (error) {
    return `This pattern cannot be read: ${error.message.replace('error parsing regexp: ', '')}`;
  }
}
