import { expect, test } from 'vitest';
import { confirmButton, summariseImport } from './importSummary.js';

const PREVIEW = { added: 0, updated: 0, missing: 0, skipped: [], statusWords: [] };

test('a thousand skips with one reason are one line', () => {
  const skipped = Array.from({ length: 1_350 }, (_, index) => ({
    line: index + 2,
    reason: 'Empty.',
  }));

  expect(summariseImport({ ...PREVIEW, skipped }).skipped).toEqual([
    { lines: 'Lines 2, 3, 4, 5, 6 and 1,345 more', reason: 'Empty.' },
  ]);
});

test('reasons that differ only in a quoted cell or a number are one line', () => {
  const reasons = [
    '"1E+9" is damaged.',
    'Repeats line 7.',
    '"2E+9" is damaged.',
    'Repeats line 12.',
  ];
  const skipped = reasons.map((reason, index) => ({ line: index + 2, reason }));

  const groups = summariseImport({ ...PREVIEW, skipped }).skipped;

  expect(groups.map(({ lines }) => lines)).toEqual(['Lines 2, 4', 'Lines 3, 5']);
});

test.each([
  ['rows are missing', { missing: 1 }],
  ['a status has no meaning', { statusWords: [{ word: 'On hold', status: null }] }],
  ['the columns are a guess', { question: 'Is this the code?' }],
  ['dates have two meanings', { needsDateOrder: true }],
])('a file cannot be stored unasked while %s', (_, open) => {
  expect(confirmButton({ ...PREVIEW, added: 1, ...open }, null, true).disabled).toBe(true);
});

test('a file that changes no row can still delete the missing ones', () => {
  expect(confirmButton({ ...PREVIEW, missing: 2 }, 'delete', true)).toEqual({
    label: 'Delete 2 values',
    disabled: false,
  });
});
