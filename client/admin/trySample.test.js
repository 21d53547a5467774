import { serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { expect, test } from 'vitest';
import { trySample } from './trySample.js';

const MASKED = serviceInputSchema.parse({
  name: 'Gate',
  validation: 'mask',
  maskPattern: '^TKT\\d{6}$',
  rules: [{ field: 'prefix', op: 'startsWith', value: 'TKT' }],
  checks: [
    {
      when: [{ subject: 'value', op: 'matches', value: '^TKT9' }],
      outcome: 'warn',
      message: 'Press',
    },
    {
      when: [{ subject: 'value', op: 'is', value: 'TKT999999' }],
      outcome: 'refuse',
      message: 'Stolen',
    },
  ],
});

function messageFor(value, service = MASKED) {
  const scan = { value, station: '', scannedAt: '2027-03-05T10:00:00Z' };
  return trySample({ service, scan, row: null, timeZone: 'UTC' }).message;
}

test.each([
  ['TKT123456', 'Valid'],
  ['TKT12345', 'Invalid: Pattern mismatch'],
  ['VIP123456', 'Ignored by the rule: Prefix starts with TKT'],
  ['TKT900000', 'Warning: Press (Warn when the scanned value matches the pattern ^TKT9)'],
  ['TKT999999', 'Invalid: Stolen (Refuse when the scanned value is TKT999999)'],
])('%s gives "%s"', (value, message) => {
  expect(messageFor(value)).toBe(message);
});

test('a half-typed mask gives its problem', () => {
  expect(messageFor('TKT1', { ...MASKED, maskPattern: 'TKT(' })).toMatch('cannot be read');
});
