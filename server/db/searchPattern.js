import { searchPatterns } from '@scanstead/core/common/search.js';

/** For `text ~ pattern`: holds when the text has this part, as `searchPatterns` finds it. */
export function searchPattern(part) {
  return searchPatterns(part).join('|');
}
