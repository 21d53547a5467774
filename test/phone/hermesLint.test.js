import { Linter } from 'eslint';
import { expect, test } from 'vitest';
import { hermesLint } from '../../dev/hermesLint.js';

const problemsIn = (code, file = 'mobile/sync/push.js') =>
  new Linter().verify(code, [hermesLint], file).map(({ message }) => message);

test.each([
  'scans.toSorted()',
  'Object.groupBy(scans, dayOf)',
  'Map.groupBy(scans, dayOf)',
  'Array.fromAsync(pages)',
  'rows.values().map(valueOf)',
  'text.matchAll(pattern).toArray()',
  'Iterator.from(rows)',
  'crypto.randomUUID()',
  'globalThis.crypto.randomUUID()',
  'WebAssembly.compile(bytes)',
  'new Intl.PluralRules()',
  'new Intl.RelativeTimeFormat()',
  'new Intl.ListFormat()',
  "Intl.supportedValuesOf('timeZone')",
])('phone code may not use %s', (code) => {
  expect(problemsIn(code)).toEqual([expect.stringContaining('Hermes')]);
});

test.each([
  '[...scans].sort()',
  '[...rows.values()].map(valueOf)',
  'Object.values(rows).map(valueOf)',
  'new Intl.NumberFormat()',
])('phone code may use %s', (code) => {
  expect(problemsIn(code)).toEqual([]);
});

test.each([
  ['core/verdict/decideScan.js', 1],
  ['client/api.js', 1],
  ['mobile/decoder/readText.js', 0],
  ['server/api.js', 0],
])('toSorted in %s is %i problems', (file, count) => {
  expect(problemsIn('scans.toSorted()', file)).toHaveLength(count);
});
