import { expect, test } from 'vitest';
import {
  checkedText,
  describeAnswers,
  earlierScanText,
  notableMarksOf,
  otherEntryText,
  placeText,
  responseText,
} from './scanFacts.js';

const ZONE = 'Europe/Berlin';
const lastUse = { scannedAt: '2027-07-10T16:00:00Z', username: 'anna', station: 'North gate' };
const labelsOf = (scan) => notableMarksOf(scan).map(({ label }) => label);

test("an earlier scan is told on the organisation's clock", () => {
  const scan = { lastUse, scannedAt: '2027-07-10T16:02:00Z' };

  expect(earlierScanText(scan, ZONE)).toBe('Used 18:00 at North gate by anna');
});

test("after the organisation's midnight an earlier scan has its date", () => {
  const scan = { lastUse, scannedAt: '2027-07-10T22:30:00Z' };

  expect(earlierScanText(scan, ZONE)).toContain('10 Jul 2027, 18:00');
});

test('a place on the equator is still a place', () => {
  expect(placeText({ lat: 0, lng: 32.5, accuracyM: null })).toBe('0.00000, 32.50000');
});

test('a recorded scan never claims to have been checked', () => {
  const scan = { result: 'recorded', reason: '', validatedBy: 'server' };

  expect(checkedText(scan)).toBe('Recorded without a check');
});

test('marks come gravest first', () => {
  const scan = { unanswered: true, overLimit: true, conflict: true };

  expect(labelsOf(scan)).toEqual(['Conflict', 'Over limit', 'Unanswered']);
});

test('a voided scan is not also marked unanswered', () => {
  expect(labelsOf({ unanswered: true, voided: { by: 'maria', reason: '' } })).toEqual(['Voided']);
});

test('an erased scan is not also marked voided', () => {
  expect(labelsOf({ erased: true, voided: { by: 'maria', reason: 'Erased' } })).toEqual(['Erased']);
});

test('the first of two entries is marked, but not as a conflict', () => {
  expect(labelsOf({ conflict: false, conflictWith: lastUse })).toEqual(['Used again']);
});

test.each([
  [true, 'First used 18:00 at North gate by anna'],
  [false, 'Used again 18:00 at North gate by anna'],
])('an entry whose conflict is %s names the other', (conflict, text) => {
  const scan = { conflict, conflictWith: lastUse, scannedAt: lastUse.scannedAt };

  expect(otherEntryText(scan, ZONE)).toBe(text);
});

test('an unchecked scan never claims to have been checked', () => {
  const scan = { result: 'invalid', validatedBy: 'server', unchecked: true };

  expect(checkedText(scan)).toBe('Not checked online');
});

test('a photo whose question is gone is still shown as a photo', () => {
  const answers = [{ questionId: 'old', value: '', mediaPath: '1.jpg' }];

  expect(describeAnswers(answers, { questions: [] })).toMatchObject([{ type: 'photo' }]);
});

test('a response that is also the reason is not said twice', () => {
  expect(responseText({ response: 'Refunded', reason: 'Refunded' })).toBe('');
});
