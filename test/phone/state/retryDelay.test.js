import { HOUR_MS } from '@scanstead/core/common/days.js';
import { expect, test } from 'vitest';
import { retryDelay } from '../../../mobile/state/retryDelay.js';

test('each failure doubles the wait', () => {
  expect([1, 2, 3].map((failures) => retryDelay(failures, 1))).toEqual([2000, 4000, 8000]);
});

test('the wait never passes an hour', () => {
  expect(retryDelay(5000, 1)).toBe(HOUR_MS);
});

test('chance shortens the wait by half at most', () => {
  expect(retryDelay(3, 0)).toBe(4000);
});
