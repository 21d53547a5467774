import { serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { describe, expect, test } from 'vitest';
import { changedFields } from './calls.js';
import { summariseImport } from './csvImport.js';
import { QUESTION_LIST } from './questionList.js';
import { typedMissedScanSchema } from './scans.js';
import { trySample } from './trySample.js';
import { asTypedQuestion, typedQuestionSchema } from './typedQuestion.js';
import { typedServiceSchema } from './typedService.js';
import { cellOf, columnLabel } from './values.js';

const serviceWith = (fields) =>
  serviceInputSchema.parse({ name: 'Gate', validation: 'record', ...fields });
const faultyFields = ({ error }) => error.issues.map(({ path }) => path.join('.'));

describe('the service editor', () => {
  const check = (saved, typed) => typedServiceSchema(saved).safeParse({ ...saved, ...typed });

  test('an empty PIN field keeps the saved PIN', () => {
    const kioskPin = `${'a'.repeat(32)}:${'b'.repeat(64)}`;

    const { data } = check(serviceWith({ kiosk: true, kioskPin }), { kioskPin: '' });

    expect(data.kioskPin).toBe(kioskPin);
  });

  test('a new kiosk needs a PIN', () => {
    expect(faultyFields(check(serviceWith(), { kiosk: true, kioskPin: '' }))).toEqual(['kioskPin']);
  });

  test('a bad mask left in a hidden field does not block saving', () => {
    expect(check(serviceWith(), { maskPattern: '(' }).data.maskPattern).toBeNull();
  });

  test('a limit typed as text is sent as a number', () => {
    const typed = { duplicates: 'reject', limit: { times: '3', per: 'day' } };

    expect(check(serviceWith(), typed).data.limit.times).toBe(3);
  });

  test('only changed fields are sent', () => {
    expect(changedFields(serviceWith(), serviceWith({ name: 'Door' }))).toEqual({ name: 'Door' });
  });
});

describe('a sample value', () => {
  const masked = serviceWith({
    validation: 'mask',
    maskPattern: '^TKT\\d{6}$',
    rules: [{ field: 'prefix', op: 'startsWith', value: 'TKT' }],
  });

  test.each([
    ['TKT123456', 'Valid'],
    ['TKT12345', 'Invalid: Pattern mismatch'],
    ['VIP123456', 'Ignored by the rule: Prefix starts with TKT'],
  ])('%s gives "%s"', (sample, message) => {
    expect(trySample(masked, sample).message).toBe(message);
  });

  test('a half-typed mask gives its problem', () => {
    expect(trySample({ ...masked, maskPattern: 'TKT(' }, 'TKT1').message).toMatch('cannot be read');
  });
});

describe('a question', () => {
  const COUNT = { id: 'count', type: 'number', prompt: 'How many?', askAt: 'scan', options: [] };
  const check = (typed) => typedQuestionSchema.safeParse({ ...asTypedQuestion(COUNT), ...typed });

  test('options are typed one a line, without blanks or repeats', () => {
    expect(check({ type: 'choice', options: ' Yes\r\n\nNo\nYes\n' }).data.options).toEqual([
      'Yes',
      'No',
    ]);
  });

  test('a minimum may be negative and have a decimal comma', () => {
    expect(check({ min: '-1,5' }).data.min).toBe(-1.5);
  });

  test('a saved bound is not read again as typed text', () => {
    expect(check({ max: 1.125 }).data.max).toBe(1.125);
  });

  test('a maximum below the minimum is refused at its field', () => {
    expect(faultyFields(check({ min: '5', max: '2' }))).toEqual(['max']);
  });

  test('a condition needs the answer to wait for', () => {
    expect(faultyFields(check({ dependsOn: 'damaged' }))).toEqual(['showIf']);
  });

  test('a follow-up moved above its question says what is wrong', () => {
    const followUp = { ...COUNT, id: 'why', showIf: { questionId: 'count', equals: '0' } };

    expect(QUESTION_LIST.describe([followUp, COUNT])[0].problem).toMatch('not asked before it');
  });
});

describe('a missed scan', () => {
  const services = [
    { ...serviceWith(), id: 'gate' },
    { ...serviceWith({ use: 'attendance' }), id: 'clock' },
  ];
  const typed = { value: 'E2', note: 'Forgot', day: '2027-03-28', time: '17:00', input: {} };
  const check = (fields) =>
    typedMissedScanSchema(services, 'Europe/Berlin').safeParse({ ...typed, ...fields });

  test("its time is on the organisation's clock, also on the day that the clocks change", () => {
    expect(check({ serviceId: 'gate' }).data.scannedAt).toBe('2027-03-28T15:00:00.000Z');
  });

  test('attendance needs In or Out', () => {
    expect(faultyFields(check({ serviceId: 'clock' }))).toEqual(['input.direction']);
  });

  test('an input typed for another service is not sent', () => {
    expect(check({ serviceId: 'gate', input: { direction: 'Out' } }).data.input).toEqual({});
  });
});

describe('a database', () => {
  test('an import lists its first hundred skips and counts the rest', () => {
    const skipped = Array.from({ length: 1_350 }, (_, line) => ({ line, reason: 'Empty' }));

    const summary = summariseImport({ added: 1, updated: 0, skipped });

    expect(summary.skipped).toHaveLength(100);
    expect(summary.moreSkipped).toBe('And 1,250 more.');
  });

  test("a use's column shows in words, and a user's as they wrote it", () => {
    expect(['validFrom', 'SKU no.'].map(columnLabel)).toEqual(['Valid from', 'SKU no.']);
  });

  test('an empty cell of a column called constructor is empty', () => {
    expect(cellOf({ columns: {} }, 'constructor')).toBe('');
  });
});
