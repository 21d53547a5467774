import { expect, test } from 'vitest';
import { describeUnsynced, formatValue } from './format.js';
import { periodsOf } from './periods.js';
import { tableDownload } from './useReport.js';

const ZONE = 'Europe/Berlin';

test.each([
  ['money keeps its exact digits', '-1234567.10', { type: 'money' }, '−1,234,567.10'],
  ['a surplus has its plus sign', 2, { type: 'number', signed: true }, '+2'],
  ['a plus sign is not doubled', '+0.50', { type: 'money', signed: true }, '+0.50'],
  ['no difference has no sign', 0, { type: 'number', signed: true }, '0'],
  ['minutes read as hours', 425, { type: 'minutes' }, '7 h 05'],
  [
    "a time is on the organisation's clock",
    '2027-07-10T22:30:00Z',
    { type: 'time' },
    '11 Jul 2027, 00:30',
  ],
  ['a day is the same in every zone', '2027-03-03', { type: 'day' }, 'Wed 3 Mar 2027'],
  ['an empty cell says what it means', null, { type: 'number', blank: 'Not listed' }, 'Not listed'],
  ['a GS1 separator can be seen', '10L7\x1d21S', { type: 'text' }, '10L7‹GS›21S'],
  ['a code keeps its leading zeros', '0012345', { type: 'text' }, '0012345'],
])('%s', (title, value, column, words) => {
  expect(formatValue(value, column, ZONE)).toBe(words);
});

test('a phone that has not synced is named with its station and what it held', () => {
  const phone = { username: 'sam', station: 'Gate B', syncedAt: '2027-07-10T16:00:00Z', unsent: 3 };

  expect(describeUnsynced([phone], ZONE)).toBe(
    'Scans may still be on 1 phone: sam at Gate B (last sync 10 Jul 2027, 18:00, 3 scans unsent).',
  );
});

test("of a whole crew's phones, three are named, the one with unsent scans first", () => {
  const silent = { username: 'crew', station: '', syncedAt: '2027-07-10T16:00:00Z', unsent: 0 };
  const phones = [...Array(24).fill(silent), { ...silent, username: 'sam', unsent: 3 }];

  expect(describeUnsynced(phones, ZONE)).toMatch(/on 25 phones: sam .*; and 22 more\.$/);
});

test('the last seven days end today', () => {
  expect(periodsOf({ use: 'orders' }, '2027-03-04')).toContainEqual({
    label: '7 days',
    from: '2027-02-26',
    to: '2027-03-04',
  });
});

test('a daily report starts on today and is not offered for all time', () => {
  const labels = periodsOf({ use: 'patrols' }, '2027-03-04').map(({ label }) => label);

  expect(labels).toEqual(['Today', 'Yesterday', '7 days', '30 days']);
});

test("a service's name cannot put a path into the file's name", () => {
  const report = { view: 'log', from: null, to: null, today: '2027-03-04' };

  expect(tableDownload({ name: 'Gate A/../B' }, report, {}, 'csv').fileName).toBe(
    'Gate-A-B-log-2027-03-04.csv',
  );
});
