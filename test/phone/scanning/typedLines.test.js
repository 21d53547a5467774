import { expect, test } from 'vitest';
import { createLineCutter } from '../../../mobile/scanning/typedLines.js';

function afterScanning(...lines) {
  const cutter = createLineCutter();
  lines.forEach((_, index) => cutter.submitted(lines.slice(0, index + 1).join('')));
  return cutter;
}

test('a code is not read before its line ends', () => {
  expect(createLineCutter().changed('B7')).toEqual([]);
});

test('the same code twice running is two lines', () => {
  expect(afterScanning('A1').submitted('A1A1')).toEqual(['A1']);
});

test('one paste can hold several codes', () => {
  expect(createLineCutter().changed('A1\r\nA2\r\nA')).toEqual(['A1', 'A2']);
});

test('the field may be cleared only after many lines', () => {
  expect(afterScanning('A1').mayClear()).toBe(false);
  expect(afterScanning(...Array(20).fill('A1')).mayClear()).toBe(true);
});

test('after the field was cleared, a code that starts like the last is read whole', () => {
  expect(afterScanning(...Array(20).fill('A1')).submitted('A10')).toEqual(['A10']);
});

test('a backspace does not bring earlier codes back', () => {
  const cutter = afterScanning('A1', 'A2');
  cutter.changed('A1A');

  expect(cutter.submitted('A1AB7')).toEqual(['B7']);
});

test('a line that a dialog cut off does not join the next', () => {
  const cutter = createLineCutter();
  cutter.changed('B7');
  cutter.interrupted();

  expect(cutter.submitted('B7A1')).toEqual(['A1']);
});
