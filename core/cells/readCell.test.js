import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellOf, columnNameFor, readCell, readColumns } from './readCell.js';

const TYPES = [
  'date',
  'dateAndTime',
  'time',
  'weekdays',
  'number',
  'signedNumber',
  'wholeNumber',
  'price',
  'latitude',
];

test.each([
  ['date', '10.07.2027', '2027-07-10'],
  ['date', '7/25/27', '2027-07-25'],
  ['date', 'Sat, 10th July 2027', '2027-07-10'],
  ['date', 'Jul 10, 2027', '2027-07-10'],
  ['date', '10-Jul-27', '2027-07-10'],
  ['date', '2027-07-10 00:00:00', '2027-07-10'],
  ['date', '2027-07-10 23:59:59', '2027-07-10'],
  ['dateAndTime', '10.07.2027', '2027-07-10'],
  ['dateAndTime', '2027-07-10 00:00', '2027-07-10'],
  ['dateAndTime', '2027-07-10T18:00:30', '2027-07-10 18:00'],
  ['dateAndTime', 'Jul 10, 2027 at 6:00 PM', '2027-07-10 18:00'],
  ['dateAndTime', '10.07.2027 24:00', '2027-07-10 23:59'],
  ['signedNumber', '−2', '-2'],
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
  ['dateAndTime', '2027-07-10T16:00Z', 'has a time zone'],
  ['time', '25:00', 'is not a time of day'],
  ['number', '1,200', 'Write 1200 or 1.2'],
  ['wholeNumber', '2.5', 'is not a whole number'],
  ['price', '-1', 'is below zero'],
  ['latitude', '91', 'from -90 to 90'],
])('the %s "%s" is refused with its cause', (type, typed, cause) => {
  expect(readCell(type, typed).problem).toContain(cause);
});

test.each([
  ['dayFirst', '2027-04-03'],
  ['monthFirst', '2027-03-04'],
])('03/04/2027 read %s is %s', (dateOrder, value) => {
  expect(readCell('date', '03/04/2027', { dateOrder })).toEqual({ value });
});

test("a time with an offset is put on the organisation's wall clock", () => {
  const cell = readCell('dateAndTime', '2027-07-10 12:00:00 -0400', { timeZone: 'Europe/Berlin' });
  expect(cell).toEqual({ value: '2027-07-10 18:00' });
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

test('an empty cell of a column called constructor is empty', () => {
  expect(cellOf({ columns: {} }, 'constructor')).toBe('');
});
