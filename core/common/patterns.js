import { RE2JS } from 're2js';

/** Matching takes time for each step of the pattern, and `{100}` makes a hundred of each. */
const MAX_PATTERN_STEPS = 600;
const TOO_LARGE = `This pattern is too large: with its repeats written out, it can have at most ${MAX_PATTERN_STEPS} steps. Use + or smaller numbers in { }.`;
const MAX_CACHED_PATTERNS = 200;
const compiledPatterns = new Map();

// Admins write these patterns, so they run on RE2, whose time is linear in the text.
function compile(pattern) {
  if (!compiledPatterns.has(pattern)) {
    if (compiledPatterns.size >= MAX_CACHED_PATTERNS) compiledPatterns.clear();
    compiledPatterns.set(pattern, RE2JS.compile(pattern));
  }
  return compiledPatterns.get(pattern);
}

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
export function stepsOf(pattern) {
  return compile(pattern).programSize();
}

/** Why the pattern cannot be used, or null when it can. */
export function patternProblem(pattern) {
  try {
    return stepsOf(pattern) > MAX_PATTERN_STEPS ? TOO_LARGE : null;
  } catch (error) {
    return `This pattern cannot be read: ${error.message.replace('error parsing regexp: ', '')}`;
  }
}
