import { describe, expect, test } from 'vitest';
import { decideScan } from './decideScan.js';

const TICKET = { value: 'T1', status: 'valid', response: 'Row 4', columns: {} };
const REFUNDED = { ...TICKET, status: 'invalid', response: 'Refunded' };
const SATURDAY_EVENING = '2027-07-10T16:00:00.000Z';
const ADMISSION = { scannedAt: SATURDAY_EVENING, username: 'ada', station: 'North', runId: 'r1' };

function verdictOf({ limit, ...service }, { value = 'T1', scannedAt, runId, ...facts } = {}) {
  return decideScan({
    service: {
      checks: [],
      questions: [],
      cardColumns: [],
      validation: 'database',
      duplicates: 'reject',
      limit: { times: 1, per: 'ever', dayStartsAt: 0, ...limit },
      ...service,
    },
    scan: { value, scannedAt, runId },
    row: TICKET,
    earlierScans: [],
    databaseIsComplete: true,
    decidedBy: 'device',
    timeZone: 'Europe/Berlin',
    ...facts,
  });
}

describe('the method', () => {
  test('a record service checks nothing', () => {
    expect(verdictOf({ validation: 'record' }, { row: null }).result).toBe('recorded');
  });

  test('a listed value is valid, with its response', () => {
    expect(verdictOf({})).toMatchObject({
      result: 'valid',
      response: 'Row 4',
      validatedBy: 'device',
    });
  });

  test('a row that is marked invalid gives its response as the reason', () => {
    expect(verdictOf({}, { row: REFUNDED })).toMatchObject({
      result: 'invalid',
      reason: 'Refunded',
    });
  });

  test('an unlisted value is not in the database', () => {
    expect(verdictOf({}, { row: null })).toMatchObject({
      result: 'invalid',
      reason: 'Not in database',
    });
  });

  test.each([
    ['TKT123456', 'valid'],
    ['TKT12345', 'invalid'],
    ['XTKT1234567', 'invalid'],
    ['TKT123456\nX', 'invalid'],
  ])('a mask must match the whole value, so %j is %s', (value, result) => {
    const service = { validation: 'mask', maskPattern: 'TKT\\d{6}' };

    expect(verdictOf(service, { value })).toMatchObject({ result, validatedBy: 'mask' });
  });

  test('a mask that would stall a backtracking engine gets its answer', () => {
    const service = { validation: 'mask', maskPattern: '(a+)+' };

    expect(verdictOf(service, { value: `${'a'.repeat(7000)}!` }).reason).toBe('Pattern mismatch');
  });
});

describe('a code that was used before', () => {
  const earlierScans = [ADMISSION];

  test.each(['reject', 'warn'])('is a duplicate that names its last use under %s', (duplicates) => {
    expect(verdictOf({ duplicates }, { earlierScans })).toMatchObject({
      result: 'duplicate',
      lastUse: { scannedAt: SATURDAY_EVENING, username: 'ada', station: 'North' },
    });
  });

  test('is valid again under allow', () => {
    expect(verdictOf({ duplicates: 'allow' }, { earlierScans }).result).toBe('valid');
  });

  test('cannot be recorded anyway once it has been refunded', () => {
    expect(verdictOf({ duplicates: 'warn' }, { earlierScans, row: REFUNDED }).result).toBe(
      'invalid',
    );
  });

  test('is valid while it has uses left', () => {
    expect(verdictOf({ limit: { times: 2 } }, { earlierScans }).result).toBe('valid');
  });

  test.each([
    ['04:59', 'duplicate'],
    ['05:00', 'valid'],
  ])('once a day from 05:00, at %s the next morning is %s', (time, result) => {
    const service = { limit: { per: 'day', dayStartsAt: 5 } };
    const scannedAt = `2027-07-11T${time}:00+02:00`;

    expect(verdictOf(service, { earlierScans, scannedAt }).result).toBe(result);
  });

  test.each([
    ['r1', 'duplicate'],
    ['r2', 'valid'],
  ])('once a run, in run %s is %s', (runId, result) => {
    expect(verdictOf({ limit: { per: 'run' } }, { earlierScans, runId }).result).toBe(result);
  });
});
