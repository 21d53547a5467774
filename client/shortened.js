const KEPT_AT_EACH_END = 35;

/** Long text without its middle, so that two texts that differ only at the end still look different. */
export function shortened(text) {
  const characters = [...text];
  if (characters.length <= 2 * KEPT_AT_EACH_END + 1) return text;
  return [
    ...characters.slice(0, KEPT_AT_EACH_END),
    '…',
    ...characters.slice(-KEPT_AT_EACH_END),
  ].join('');
}
