import { describe, expect, test } from 'vitest';
import { GROUP_SEPARATOR as GS, readGs1Fields, withoutGs1Punctuation } from './gs1.js';
import { describeGs1Fields } from './gs1Display.js';
import { GS1_IDENTIFIERS } from './gs1Table.js';

const GTIN = '09520000000011';
const SCANNED_AT = '2026-06-01T08:00:00Z';

describe('readGs1Fields', () => {
  test.each([
    ['scan data with an AIM prefix', `]d201${GTIN}10L7${GS}17271231`],
    ['scan data that starts with a separator', `${GS}10L7${GS}1727123101${GTIN}`],
    ['bare scan data', `01${GTIN}10L7${GS}17271231`],
    ['bare scan data with the product last', `1727123110L7${GS}01${GTIN}`],
    ['bracketed text', `(01)${GTIN}(10)L7(17)271231`],
    ['bracketed text as it is printed', '(01) 0 9520000 00001 1 (10) L7 (17) 271231'],
    ['a Digital Link', `https://id.example.com/shop/01/${GTIN}/10/L%37?utm=x&17=271231`],
  ])('%s gives product, lot and expiry', (_, text) => {
    expect(readGs1Fields(text)).toEqual({ '01': GTIN, 10: 'L7', 17: '271231' });
  });

  test('a dropped separator lengthens the lot and invents no expiry', () => {
    expect(readGs1Fields(`01${GTIN}10L717271231`)).toEqual({ '01': GTIN, 10: 'L717271231' });
  });

  test('a model number with its two check characters is read', () => {
    const model = '1987654Ad4X4bL5ttr2310c2K';

    expect(readGs1Fields(`(8013)${model}`)).toEqual({ 8013: model });
  });

  test.each([
    ['a ticket number', '10234567'],
    ['a ticket number that starts like a date', '1727123110234567'],
    ['a phone number', '(403) 555 0100'],
    ['a wrong check digit', ']C10109520000000012'],
    ['wrong check characters', '(8013)1987654Ad4X4bL5ttr2310c2L'],
    ['an unknown identifier', '(89)1'],
    ['a date that is too short', ']C1172712'],
    ['two different lots', '(10)A(10)B'],
    ['an ordinary link', 'https://example.com/2026/01/news'],
    ['a prefix alone', ']C1'],
  ])('%s is not GS1', (_, text) => {
    expect(readGs1Fields(text)).toBeNull();
  });

  test('the table holds 541 identifiers', () => {
    expect(GS1_IDENTIFIERS.size).toBe(541);
  });
});

test('a label typed with its printed spaces is the code that a scanner reads', () => {
  expect(withoutGs1Punctuation('(00) 3 4012345 123456789 5')).toBe('00340123451234567895');
});

describe('describeGs1Fields', () => {
  test.each([
    ['10', 'L7', 'Lot', 'L7'],
    ['17', '271231', 'Expiry', '31 December 2027'],
    ['17', '270200', 'Expiry', 'February 2027'],
    ['17', '271341', 'Expiry', '271341'],
    ['11', '980105', 'Made on', '5 January 1998'],
    ['7003', '2712311430', 'Expiry', '31 December 2027, 14:30'],
    ['3103', '001250', 'Net weight', '1.250 kg'],
    ['3932', '9781099', 'Price', '10.99 (currency 978)'],
    ['4333', '001850-', 'Lowest temperature', '−18.50 °C'],
    ['89', 'x', 'Field (89)', 'x'],
  ])('(%s)%s is shown as %s: %s', (id, value, label, text) => {
    expect(describeGs1Fields({ [id]: value }, SCANNED_AT)).toEqual([{ id, label, text }]);
  });

  test('the product comes before its lot', () => {
    const fields = describeGs1Fields({ 10: 'L7', '01': GTIN }, SCANNED_AT);

    expect(fields.map(({ id }) => id)).toEqual(['01', '10']);
  });
});
