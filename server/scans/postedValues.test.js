import { expect, test } from 'vitest';
import { splitByValueLength } from './postedValues.js';

const postOf = (length) => ({ item: { value: 'a'.repeat(length) } });

test('a full request of usual values stays one part', () => {
  const posts = Array.from({ length: 200 }, () => postOf(36));

  expect(splitByValueLength(posts)).toEqual([posts]);
});

test('long values are split in order, at 8,000 characters', () => {
  const posts = [8_000, 5_000, 3_000, 1].map(postOf);

  expect(splitByValueLength(posts)).toEqual([[posts[0]], [posts[1], posts[2]], [posts[3]]]);
});

test('long answers count like long values', () => {
  const post = { item: { value: 'T1', answers: [{ value: 'a'.repeat(5_000) }] } };

  expect(splitByValueLength([post, post])).toEqual([[post], [post]]);
});

test('items that are no scans are kept, so that each gets its refusal', () => {
  const posts = [{ item: null }, { item: { value: { length: 9_000 } } }, postOf(1)];

  expect(splitByValueLength(posts)).toEqual([posts]);
});
