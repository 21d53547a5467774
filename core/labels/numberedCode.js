/** A number that is longer than `digits` is kept whole. */
export function numberedCode({ prefix, digits }, number) {
  return prefix + String(number).padStart(digits, '0');
}
