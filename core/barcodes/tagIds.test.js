import { expect, test } from 'vitest';
import { isChangingTagId, tagIdOfDeskNumber } from './tagIds.js';

test.each([
  ['08C4197E', true],
  ['04C4197E', false],
  ['08C4197E2A3B80', false],
])('whether the id %s changes at every read is %s', (id, changes) => {
  expect(isChangingTagId(id)).toBe(changes);
});

test('a number too large for four bytes is no tag', () => {
  expect(tagIdOfDeskNumber('4294967296')).toBeNull();
});
