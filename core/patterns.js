import { RE2JS } from 're2js';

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

/** Why the pattern cannot be used, or null when it can. */
export function patternProblem(pattern) {
  try {
    compile(pattern);
    return null;
  } catch (error) {
    return `This pattern cannot be read: ${error.message.replace('error parsing regexp: ', '')}`;
  }
}
