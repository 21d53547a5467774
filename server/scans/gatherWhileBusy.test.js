import { afterEach, expect, test, vi } from 'vitest';
import { gatherWhileBusy } from './gatherWhileBusy.js';

afterEach(() => vi.useRealTimers());

function doubling(largest = 10) {
  const work = vi.fn(async (numbers) => numbers.map((number) => number * 2));
  const gather = gatherWhileBusy(work, largest);
  return {
    work,
    gather,
    gatherAll: (numbers) => Promise.all(numbers.map((one) => gather('a', one))),
  };
}

test('each item gets its own result', async () => {
  expect(await doubling().gatherAll([1, 2, 3])).toEqual([2, 4, 6]);
});

test('the first item goes at once, and those that wait go together up to the limit', async () => {
  const { work, gatherAll } = doubling(2);

  await gatherAll([1, 2, 3, 4]);

  expect(work.mock.calls.flat()).toEqual([[1], [2, 3], [4]]);
});

test('items with different keys never go together', async () => {
  const { work, gather } = doubling();

  await Promise.all([gather('a', 1), gather('a', 2), gather('b', 3)]);

  expect(work.mock.calls.flat()).toEqual([[1], [3], [2]]);
});

test('a group that fails does not stop the next', async () => {
  const { work, gather } = doubling();
  work.mockRejectedValueOnce(new Error('Connection lost'));

  const outcomes = await Promise.allSettled([gather('a', 1), gather('a', 2)]);

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 4 }]);
});

test('a group that hangs does not stop the next', async () => {
  vi.useFakeTimers();
  const { work, gather } = doubling();
  work.mockReturnValueOnce(new Promise(() => {}));
  gather('a', 1);
  const next = gather('a', 2);

  await vi.runAllTimersAsync();

  expect(await next).toBe(4);
});
