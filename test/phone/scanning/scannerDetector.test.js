import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createScannerDetector } from '../../../mobile/scanning/scannerDetector.js';

const PERSON_MS = 150;
const SCANNER_MS = 10;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** A field in which a person has typed "Ada". */
function fieldWithName({ endsOnPause = false } = {}) {
  const detector = createScannerDetector({ now: () => Date.now(), endsOnPause: () => endsOnPause });
  const field = { text: '', lines: [] };
  const listeners = {
    onText: (text) => Object.assign(field, { text }),
    onLine: (line) => field.lines.push(line),
  };

  function type(keys, keyMs) {
    for (const key of keys) {
      detector.changed(field.text, field.text + key, listeners);
      vi.advanceTimersByTime(keyMs);
    }
  }
  type('Ada', PERSON_MS);
  return { field, type, pressEnter: () => detector.ended(listeners) };
}

test("a scanner's code is taken out of the field at its Enter", () => {
  const { field, type, pressEnter } = fieldWithName();
  type('B2', SCANNER_MS);

  pressEnter();

  expect(field).toEqual({ text: 'Ada', lines: ['B2'] });
});

test('a code that is pasted with its ending never reaches the field', () => {
  const { field, type } = fieldWithName();

  type(['B2\t'], SCANNER_MS);

  expect(field).toEqual({ text: 'Ada', lines: ['B2'] });
});

test("the second Enter of CRLF is the scanner's too", () => {
  const { type, pressEnter } = fieldWithName();
  type('B2', SCANNER_MS);
  pressEnter();

  expect(pressEnter()).toBe(true);
});

test("a person's Enter is left to the field", () => {
  expect(fieldWithName().pressEnter()).toBe(false);
});

test("a last key and Enter in quick succession are still a person's", () => {
  const { type, pressEnter } = fieldWithName();
  type('m', SCANNER_MS);

  expect(pressEnter()).toBe(false);
});

test('where codes end on a pause, the pause takes the code out', () => {
  const { field, type } = fieldWithName({ endsOnPause: true });
  type('B200', SCANNER_MS);

  vi.advanceTimersByTime(300);

  expect(field).toEqual({ text: 'Ada', lines: ['B200'] });
});
