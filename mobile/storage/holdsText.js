import { searchPatterns, withSplitLetters } from '@scanstead/core/common/search.js';

/**
 * The condition that an SQL expression has this part, as `searchPatterns` finds it. `source` is the
 * stored text that the expression is worked out from.
 *
 * @returns {{ condition: string, params: object }} the parameters' names start with `name`
 */
export function holdsText(expression, part, name = 'search', source = expression) {
  const globs = searchPatterns(part).map((pattern, index) => [`$${name}_${index}`, `*${pattern}*`]);
  const matches = globs.map(([parameter]) => `${expression} glob ${parameter}`).join(' or ');

  // Such a GLOB takes twenty times as long as a LIKE, which can rule out any text that is all ASCII.
  const roughly = `%${withSplitLetters(part).replace(/[^a-z\d]+/g, '%')}%`;
  const mayMatch = `${source} like $${name} or length(${source}) < length(cast(${source} as blob))`;
  return {
    condition: `((${mayMatch}) and (${matches}))`,
    params: { [`$${name}`]: roughly, ...Object.fromEntries(globs) },
  };
}
