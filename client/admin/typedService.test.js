import { serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { describe, expect, test } from 'vitest';
import { changedFields } from './calls.js';
import { typedServiceSchema } from './typedService.js';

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
