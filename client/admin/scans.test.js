import { serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { describe, expect, test } from 'vitest';
import { typedMissedScanSchema } from './scans.js';

const serviceWith = (fields) =>
  serviceInputSchema.parse({ name: 'Gate', validation: 'record', ...fields });
const faultyFields = ({ error }) => error.issues.map(({ path }) => path.join('.'));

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
