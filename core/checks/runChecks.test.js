import { describe, expect, test } from 'vitest';
import { serviceInputSchema } from '../schemas/service.js';
import { decideScan } from '../verdict/decideScan.js';
import { cardCellsOf } from './copiedCells.js';

const PRODUCT = '(01)09520000000011';
const refuse = (...when) => ({ when, outcome: 'refuse', message: 'No' });
const warn = (message, ...when) => ({ when, outcome: 'warn', message });
const cell = (op, value) => ({ subject: 'column', name: 'Cell', op, value });
const gs1 = (name, op, value) => ({ subject: 'gs1', name, op, value });
const ALWAYS = { subject: 'value', op: 'notEmpty' };

/** The verdict on Friday 5 March 2027 at 11:00 in Berlin, unless `at` says otherwise. */
function decide(
  checks,
  { value = 'A1', at = '03-05T11:00', station = '', Cell, service, ...facts } = {},
) {
  return decideScan({
    service: serviceInputSchema.parse({
      name: 'Dock',
      validation: 'database',
      databaseId: 'new',
      checks,
      ...service,
    }),
    scan: { value, station, scannedAt: `2027-${at}:00+01:00`, input: {} },
    row: { value, status: 'valid', response: '', columns: Cell === undefined ? {} : { Cell } },
    earlierScans: [],
    databaseIsComplete: true,
    decidedBy: 'device',
    timeZone: 'Europe/Berlin',
    ...facts,
  });
}

const reasonFor = (condition, facts) => decide([refuse(condition)], facts).reason;

describe('a verdict', () => {
  test('a refusal gives Invalid with its message, and outranks a warning', () => {
    expect(decide([warn('Look', ALWAYS), refuse(ALWAYS)])).toMatchObject({
      result: 'invalid',
      reason: 'No',
      warning: '',
    });
  });

  test('every warning is shown', () => {
    expect(decide([warn('Look', ALWAYS), warn('Twice', ALWAYS)])).toMatchObject({
      result: 'valid',
      warning: 'Look · Twice',
    });
  });

  test('a check applies only when all its conditions hold', () => {
    const atBar = { subject: 'station', op: 'is', value: 'Bar' };

    expect(decide([refuse(ALWAYS, atBar)], { station: 'Gate' }).result).toBe('valid');
  });

  test("the method's refusal keeps its reason", () => {
    expect(reasonFor(ALWAYS, { row: null })).toBe('Not in database');
  });

  test('a row that is still downloading is not refused for its cells', () => {
    const verdict = decide([refuse(cell('empty'))], { row: null, databaseIsComplete: false });

    expect(verdict).toMatchObject({ result: 'recorded', reason: 'List still downloading' });
  });

  test('a tool is taken back, with a warning, although a check would not lend it', () => {
    const scan = { value: 'A1', scannedAt: '2027-03-05T10:00:00Z', input: { direction: 'In' } };

    const verdict = decide([refuse(ALWAYS)], {
      scan,
      service: { use: 'assets', duplicates: 'allow' },
    });

    expect(verdict).toMatchObject({ result: 'valid', warning: expect.stringMatching(/No$/) });
  });

  test("the scan keeps the cells of the card's columns", () => {
    const service = { cardColumns: ['Cell', 'constructor'] };

    const verdict = decide([], { Cell: '14C', service });

    expect(cardCellsOf(service, verdict)).toEqual([{ label: 'Cell', value: '14C' }]);
  });
});

describe('a cell', () => {
  test.each([
    '2027-03-04',
    '20.12.2026',
    '4.3.27',
    '3/4/2026',
    '12/20/2026',
    '20/12/2026',
    '4 Mar 2027',
    'March 4, 2027',
    '04-MAR-27',
    '20270304',
    ' 2027-03-04 14:30:00 ',
    '12/20/2026 2:30 PM',
    '2027-03-04T22:59:00Z',
  ])('the date "%s" is past', (Cell) => {
    expect(reasonFor(cell('below', 'today'), { Cell })).toBe('No');
  });

  test.each(['05.03.2027', '15.11.2027', '3/4/2028', '2027-03-04T23:00:00Z', '', ' ', undefined])(
    'the date "%s" is not past',
    (Cell) => {
      expect(reasonFor(cell('below', 'today'), { Cell })).toBe('');
    },
  );

  test.each([
    ['n/a', 'Cannot check Cell: "n/a" is not a date.'],
    ['03/04/2027', 'could have the day or the month first'],
  ])('the date "%s" does not pass in silence', (Cell, reason) => {
    expect(reasonFor(cell('below', 'today'), { Cell })).toMatch(reason);
  });

  test('one that cannot be compared does not matter when another condition fails', () => {
    expect(decide([refuse(cell('below', 18), cell('empty'))], { Cell: 'adult' }).result).toBe(
      'valid',
    );
  });

  test.each([
    ['9', 'below', '18', 'No'],
    ['18', 'below', 18, ''],
    ['17,5', 'below', 18, 'No'],
    ['-2', 'below', '0', 'No'],
    ['1.234,50 €', 'above', 1000, 'No'],
    ['340123451234567896', 'above', '340123451234567895', 'No'],
    ['7 pm', 'above', '18:30', 'No'],
    [' vip', 'is', 'VIP', 'No'],
    ['00123', 'is', '123', ''],
    ['18.0', 'is', 18, 'No'],
    ['5 March 2027', 'is', 'today', 'No'],
    ['', 'isNot', 'VIP', 'No'],
    ['Crew', 'oneOf', 'VIP, crew', 'No'],
    ['Crew', 'oneOf', [7, 'crew'], 'No'],
    ['Crew', 'notOneOf', ['VIP', 'Crew'], ''],
    ['TEST-1', 'matches', '^TEST', 'No'],
    [' ', 'notEmpty', undefined, ''],
  ])('"%s" %s %j gives the reason "%s"', (Cell, op, value, reason) => {
    expect(reasonFor(cell(op, value), { Cell })).toBe(reason);
  });
});

describe('a GS1 field', () => {
  test.each([
    ['(17)270304', 'No'],
    ['(17)270305', ''],
    ['(17)270200', 'No'],
    ['(17)270300', ''],
    ['(17)991231', 'No'],
    ['(10)L7', ''],
  ])('the expiry in %s gives the reason "%s"', (fields, reason) => {
    expect(reasonFor(gs1('17', 'below', 'today'), { value: PRODUCT + fields })).toBe(reason);
  });

  test('an expiry that no calendar has does not pass in silence', () => {
    expect(reasonFor(gs1('17', 'below', 'today'), { value: `${PRODUCT}(17)271301` })).toMatch(
      'Cannot check Expiry',
    );
  });

  test('a weight is compared with its decimals', () => {
    expect(reasonFor(gs1('3103', 'below', '1.2'), { value: `${PRODUCT}(3103)001125` })).toBe('No');
  });

  test("it can be compared with the row's cell", () => {
    const condition = { ...gs1('17', 'is'), other: { subject: 'column', name: 'Cell' } };

    expect(reasonFor(condition, { value: `${PRODUCT}(17)271115`, Cell: '15.11.2027' })).toBe('No');
  });
});

describe('the clock', () => {
  const WEEKEND = { subject: 'weekday', op: 'oneOf', value: ['saturday', 'Sun'] };

  test("the time of day is the organisation's", () => {
    expect(reasonFor({ subject: 'timeOfDay', op: 'above', value: '10:30' })).toBe('No');
  });

  test("the weekday turns at the organisation's midnight", () => {
    expect(reasonFor(WEEKEND, { at: '03-06T00:30' })).toBe('No');
  });

  test('a night belongs to the day before when the day starts at 05:00', () => {
    const service = { limit: { per: 'day', dayStartsAt: 5 } };

    expect(reasonFor(WEEKEND, { at: '03-06T00:30', service })).toBe('');
  });

  test('weekdays may be a span', () => {
    expect(reasonFor({ subject: 'weekday', op: 'is', value: 'Mon-Fri' })).toBe('No');
  });
});
