import { expect, test } from 'vitest';
import { storableText } from './text.js';

test('a NUL becomes a visible character', () => {
  expect(storableText('A\0B')).toBe('A␀B');
});

test('half a surrogate pair becomes the replacement character', () => {
  expect(storableText('A\uD83CB')).toBe('A\uFFFDB');
});

test('emoji and separators stay as they are', () => {
  expect(storableText('🎫\u001D\n')).toBe('🎫\u001D\n');
});
