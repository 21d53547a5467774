import { expect, test, vi } from 'vitest';
import {
  answered,
  askInRounds,
  notAnswered,
  onlineCheckUrl,
  readCustomerReply,
} from './onlineUrl.js';

const SCAN = { id: 's1', value: 'T1', username: 'ada', station: 'North' };
const scans = Array.from({ length: 12 }, (_, id) => ({ id }));

test("an address's own username is kept, and ours is not added", () => {
  const service = { id: 'v1', onlineUrl: 'https://example.com/check?username=shop&value=#top' };

  expect(onlineCheckUrl(service, SCAN)).toBe(
    'https://example.com/check?username=shop&value=T1&scanId=s1&serviceId=v1&station=North',
  );
});

test.each([
  [200, '{ "valid": true }', true],
  [201, '{ "valid": true, "response": null }', true],
  [200, '{ "valid": false, "response": 17 }', false],
  [404, '{ "valid": false }', false],
  [500, '{ "valid": false }', false],
])('status %i with %s is the answer %s', (status, body, valid) => {
  expect(readCustomerReply({ status, body }).onlineAnswer.valid).toBe(valid);
});

test.each([
  [500, '{ "valid": true }', 'status 500'],
  [403, 'Forbidden', 'status 403'],
  [200, '<valid>true</valid>', 'not JSON'],
  [200, '{ "valid": "false" }', 'not JSON of the form'],
  [204, '', 'not JSON'],
])('status %i with %j is no answer', (status, body, cause) => {
  expect(readCustomerReply({ status, body })).toEqual({
    onlineAnswer: null,
    uncheckedReason: expect.stringContaining(cause),
  });
});

test('a batch stops asking after a round without any answer, and every scan gets the cause', async () => {
  const ask = vi.fn(async () => notAnswered('It hangs.'));

  const checks = await askInRounds(scans, ask);

  expect(ask).toHaveBeenCalledTimes(5);
  expect([...checks.values()]).toEqual(Array(12).fill(notAnswered('It hangs.')));
});

test('one code without an answer does not stop the others from being asked', async () => {
  const ask = vi.fn(async ({ id }) => (id === 0 ? notAnswered('') : answered({ valid: true })));

  await askInRounds(scans, ask);

  expect(ask).toHaveBeenCalledTimes(12);
});
