import { expect, test } from 'vitest';
import { needsChoice, verdictOf } from '../../../mobile/scanning/outcomeFacts.js';

const SERVICE = { duplicates: 'reject' };

test('a scan for a service that is gone is "Not available"', () => {
  expect(verdictOf({ refusal: { code: 'service_unavailable' } }).word).toBe('Not available');
});

test('a reward that the server has not confirmed waits for Retry or Skip', () => {
  expect(needsChoice(SERVICE, { scan: { result: 'invalid' }, canRetry: true })).toBe(true);
});

test('an unchecked scan can be retried without holding up the next', () => {
  const scan = { result: 'recorded', unchecked: true };

  expect(needsChoice(SERVICE, { scan, canRetry: true })).toBe(false);
});
