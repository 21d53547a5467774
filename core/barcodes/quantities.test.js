import { expect, test } from 'vitest';
import { quantityInCode, readScaleLabel } from './quantities.js';

test.each([
  ['(02)09520000000035(37)6', '6'],
  ['(01)09520000000035(30)048', '48'],
  ['(01)09520000000035(3102)001250', '12.5'],
  ['(02)09520000000035(3102)001250(37)6', '6'],
  ['(01)09520000000035(3302)001250', null],
  ['9520000000035', null],
])('the label %s stands for the quantity %s', (value, quantity) => {
  expect(quantityInCode({ value })).toBe(quantity);
});

test('a count that is no number is no quantity', () => {
  expect(quantityInCode({ value: 'A1', gs1: { 37: 'many' } })).toBeNull();
});

test.each([
  ['2154321012506', '2154321000008'],
  ['254321012505', '254321000007'],
])("the scale's label %s names the item %s and its amount", (value, item) => {
  expect(readScaleLabel(value)).toEqual({ item, weight: '1.25', price: '12.5' });
});

test.each(['9520000000035', '2154321000008'])("%s is no scale's label", (value) => {
  expect(readScaleLabel(value)).toBeNull();
});
