import fc from 'fast-check';
import { expect, test } from 'vitest';
import { columnNameFor, readCell, readColumns } from './cells.js';

const TYPES = ['date', 'time', 'weekdays', 'number', 'wholeNumber', 'price', 'latitude'];

test.each([
  ['date', '10.07.2027', '2027-07-10'],
  ['date', '7/25/27', '2027-07-25'],
  ['date', 'Sat, 10th July 2027', '2027-07-10'],
  ['date', 'Jul 10, 2027', '2027-07-10'],
  ['date', '10-Jul-27', '2027-07-10'],
  ['date', '2027-07-10 00:00:00', '2027-07-10'],
  ['time', '7 pm', '19:00'],
  ['time', '0730', '07:30'],
  ['weekdays', 'Fri to Mon', 'Mon, Fri, Sat, Sun'],
  ['number', '1,5', '1.5'],
  ['number', '1 200', '1200'],
  ['wholeNumber', '3.0', '3'],
  ['price', '1.234,50 €', '1234.50'],
  ['price', '$1,234.5', '1234.50'],
  ['price', '5,-', '5.00'],
  ['price', '0.125', '0.125'],
  ['latitude', '52,520°', '52.52'],
])('the %s "%s" is read as %s', (type, typed, value) => {
  expect(readCell(type, typed)).toEqual({ value });
});

test.each([
  ['date', '03/04/2027', 'Write 2027-04-03 or 2027-03-04'],
  ['date', '30.02.2027', 'is not a date'],
  ['date', '2027-07-10 18:00', 'has a time of day'],
  ['time', '25:00', 'is not a time of day'],
  ['number', '1,200', 'Write 1200 or 1.2'],
  ['wholeNumber', '2.5', 'is not a whole number'],
  ['price', '-1', 'is below zero'],
  ['latitude', '91', 'from -90 to 90'],
])('the %s "%s" is refused with its cause', (type, typed, cause) => {
  expect(readCell(type, typed).problem).toContain(cause);
});

test('a cell that was read once reads back as itself', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0011223579.,-/: €'), maxLength: 10 });
  const readsBack = fc.property(fc.constantFrom(...TYPES), typing, (type, typed) => {
    const { value = '' } = readCell(type, typed);
    expect(readCell(type, value)).toEqual({ value });
  });
  fc.assert(readsBack, { numRuns: 5000 });
});

test("a row's problem names its column", () => {
  const { problem } = readColumns([{ name: 'cost', type: 'price' }], { cost: 'cheap' });
  expect(problem).toMatch(/^cost: "cheap" is not a number/);
});

test('a header finds its column in any spelling', () => {
  expect(columnNameFor([{ name: 'validFrom' }], 'Valid From')).toBe('validFrom');
});
