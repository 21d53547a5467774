import { expect, test } from 'vitest';
import { mergeEdits } from './mergeEdits.js';

const SEAT = { id: 'seat', prompt: 'Seat?' };
const ROW = { id: 'seat', prompt: 'Row?' };
const NAME = { id: 'name', prompt: 'Name?' };
const AGE = { id: 'age', prompt: 'Age?' };

test.each([
  ['what each added is kept', [SEAT, NAME], [SEAT, AGE], [SEAT, NAME, AGE]],
  ['their change to an item that I left alone is kept', [SEAT, NAME], [ROW], [ROW, NAME]],
  ['what they removed stays removed', [SEAT, NAME], [], [NAME]],
  ['what I removed stays removed', [], [SEAT, AGE], [AGE]],
  ['my change to an item that they removed is kept', [ROW], [], [ROW]],
])('%s', (title, mine, theirs, merged) => {
  expect(mergeEdits({ opened: [SEAT], mine, theirs })).toEqual(merged);
});
