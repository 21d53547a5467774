import { MAX_VALUE_LENGTH } from '@scanstead/core/common/limits.js';

/** The item has not been checked yet, so it may be anything. */
export function postedValue(item) {
  return typeof item?.value === 'string' ? item.value : '';
}

/**
 * Splits posts, in order, into parts whose values and answers together are no longer than one value
 * may be. A service's patterns take time for each character, and a transaction has to stay short.
 */
export function splitByValueLength(posts) {
  const parts = [[]];
  let lengthOfPart = 0;
  for (const post of posts) {
    const length = lengthOf(post);
    if (lengthOfPart > 0 && lengthOfPart + length > MAX_VALUE_LENGTH) {
      parts.push([]);
      lengthOfPart = 0;
    }
    parts.at(-1).push(post);
    lengthOfPart += length;
  }
  return parts;
}

function lengthOf({ item }) {
  const answers = Array.isArray(item?.answers) ? item.answers : [];
  return [item, ...answers].reduce((sum, one) => sum + postedValue(one).length, 0);
}
