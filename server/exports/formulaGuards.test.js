import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withFormulaGuards, withoutFormulaGuards } from './formulaGuards.js';

test.each([
  ['=1+1', "'=1+1"],
  ['＝1+1', "'＝1+1"],
  ['a;=2+2', "a;'=2+2"],
  ['\t=1', "\t'=1"],
  ['=1\n+1', "'=1\n'+1"],
  ['+44 20 7946 0000+SUM(A1)', "'+44 20 7946 0000+SUM(A1)"],
])('%j is written as %j', (text, guarded) => {
  expect(withFormulaGuards(text)).toBe(guarded);
});

test.each(['+44 20 7946 0000', '+1 (555) 010-0100', '-1.50', 'a-b', 'TEL:+15550100;'])(
  '%j needs no guard',
  (text) => {
    expect(withFormulaGuards(text)).toBe(text);
  },
);

test('taking the guards off gives the text back', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'\'"=+-@;\t\n a1') });

  fc.assert(
    fc.property(texts, (text) => {
      expect(withoutFormulaGuards(withFormulaGuards(text))).toBe(text);
    }),
  );
});
