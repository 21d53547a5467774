import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createKeyboardScanner } from '../../../mobile/scanning/keyboardScanner.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function plugIn(saved = {}) {
  const preferences = createStore(() => saved);
  const scanner = createKeyboardScanner({ device: { now: () => Date.now() }, preferences });
  const lines = [];
  scanner.listen((line) => lines.push(line));
  let text = '';

  function type(keys, keyMs = 5) {
    for (const key of keys) {
      text += key;
      scanner.changed(text);
      vi.advanceTimersByTime(keyMs);
    }
  }

  return {
    scanner,
    lines,
    type,
    typeAndPause(keys) {
      type(keys);
      vi.advanceTimersByTime(300);
    },
    pressEnter: () => scanner.submitted(text),
    waiting: () => scanner.store.getState().waiting,
  };
}

test('codes that end with a typed Tab are two lines', () => {
  const { type, lines } = plugIn();

  type('B77\tB78\t');

  expect(lines).toEqual(['B77', 'B78']);
});

test('a code that begins while Tab has the focus elsewhere is read whole', () => {
  const { scanner, type, lines } = plugIn();
  type('B77');
  scanner.tabbed();
  scanner.changedAfterTab('B');
  scanner.focused();
  type('78');

  scanner.tabbed();

  expect(lines).toEqual(['B77', 'B78']);
});

test('ETX ends a code, and an Enter after it adds nothing', () => {
  const { type, pressEnter, lines } = plugIn();
  type('\u0002B77\u0003');

  pressEnter();

  expect(lines).toEqual(['\u0002B77']);
});

test('codes with no ending wait, each by itself', () => {
  const { typeAndPause, waiting, lines } = plugIn();
  typeAndPause('B77');

  typeAndPause('B78');

  expect(waiting()).toEqual(['B77', 'B78']);
  expect(lines).toEqual([]);
});

test('a waiting code does not join one that has an ending', () => {
  const { type, typeAndPause, waiting, lines } = plugIn();
  typeAndPause('B77');

  type('B78\r\n');

  expect(lines).toEqual(['B78']);
  expect(waiting()).toEqual(['B77']);
});

test('once the operator agrees, waiting codes and later ones are passed on', () => {
  const { scanner, typeAndPause, waiting, lines } = plugIn();
  typeAndPause('B77');

  scanner.endOnPause();
  typeAndPause('B78');

  expect(lines).toEqual(['B77', 'B78']);
  expect(waiting()).toEqual([]);
});

test('a kiosk ends codes on a pause without asking', () => {
  const { typeAndPause, lines } = plugIn({ kioskServiceId: 'lobby' });

  typeAndPause('B77');

  expect(lines).toEqual(['B77']);
});

test('a late Enter ends the waiting code', () => {
  const { typeAndPause, pressEnter, lines } = plugIn();
  typeAndPause('B77');

  pressEnter();

  expect(lines).toEqual(['B77']);
});

test("a person's slow typing is not cut at its pauses", () => {
  const { type, pressEnter, lines } = plugIn({ scannerEndsOnPause: true });
  type('B77', 400);

  pressEnter();

  expect(lines).toEqual(['B77']);
});
