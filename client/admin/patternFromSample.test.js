import { firstGroupIn } from '@scanstead/core/common/patterns.js';
import { expect, test } from 'vitest';
import { patternFromSample } from './patternFromSample.js';

test.each([
  ['https://tickets.example/t?id=Q5X9', 'https://tickets.example/t?lang=de&id=K-77z&x=1', 'K-77z'],
  ['https://t.example/?event-id=7&id=Q5X9', 'https://t.example/?event-id=812&id=K7', 'K7'],
  ['https://t.example/fest/Q5X9/show', 'https://t.example/summer-gala/K7/show?x=1', 'K7'],
  ['{"event":7,"ticket": "Q5X9"}', '{"event":812,"ticket": "K 7"}', 'K 7'],
  ['FEST|Ada Lind|Q5X9|a91f', 'GALA|Bo|K7|0c', 'K7'],
  ['Q5X9;Ada', 'K7;Bo', 'K7'],
  ['XQ5X91 Q5X9', 'Other K7', 'K7'],
  ['2027Q5X977', '2028K7AB01', 'K7AB'],
])('the pattern for Q5X9 in %s finds the code in %s', (sample, another, code) => {
  expect(firstGroupIn(patternFromSample(sample, 'Q5X9'), another)).toBe(code);
});

test('a code that is not in the sample gives no pattern', () => {
  expect(patternFromSample('https://tickets.example/t?id=Q5X9', 'q5(')).toBeNull();
});
