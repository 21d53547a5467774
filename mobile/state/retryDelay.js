import { HOUR_MS, SECOND_MS } from '@scanstead/core/common/days.js';

const FIRST_DELAY_MS = 2 * SECOND_MS;
const LONGEST_DELAY_MS = HOUR_MS;

/**
 * How long to wait after `failures` failed tries in a row. `chance`, from 0 to 1, picks a point in
 * the upper half of the delay, so that a venue's phones do not all come back at once.
 */
export function retryDelay(failures, chance) {
  const ceiling = Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS);
  return Math.round((ceiling * (1 + chance)) / 2);
}
