import { expect, test } from 'vitest';
import { newAdmin, serviceWithRows } from '../../support/callers.js';
import { ALLOW_LOOPBACK, answerWith, startCustomerServer } from '../../support/customerServer.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });

async function eventWith(rows, fields) {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, rows, fields);
  const validate = (value) => admin.post('/validate', { serviceId: service.id, value });
  return { admin, service, validate };
}

test('a listed ticket is valid, with its response', async () => {
  const { validate } = await eventWith([{ value: 'T1', response: 'Ada' }]);

  expect(await validate('T1')).toMatchObject({
    valid: true,
    response: 'Ada',
    validatedBy: 'server',
  });
});

test('validating a ticket does not use it up', async () => {
  const { admin, service, validate } = await eventWith(['T1']);
  await validate('T1');

  expect((await admin.scan(service, 'T1')).result).toBe('valid');
});

test('a used ticket is not valid', async () => {
  const { admin, service, validate } = await eventWith(['T1']);
  await admin.scan(service, 'T1');

  expect(await validate('T1')).toMatchObject({ valid: false, result: 'duplicate' });
});

test('an expired ticket is not valid', async () => {
  const expired = { value: 'T1', columns: { validUntil: '2020-03-01' } };
  const { validate } = await eventWith([expired], { use: 'tickets' });

  expect(await validate('T1')).toMatchObject({ valid: false, reason: 'Expired 1 March 2020' });
});

test.each([
  ['TKT123456', { valid: true, validatedBy: 'mask' }],
  ['TKT1', { valid: false, response: 'Pattern mismatch' }],
])('a mask service decides %s by its mask', async (value, answer) => {
  const { validate } = await eventWith([], { validation: 'mask', maskPattern: 'TKT\\d{6}' });

  expect(await validate(value)).toMatchObject(answer);
});

test("the customer's server can tell it from a scan, because it has no scan id", async () => {
  const customer = await startCustomerServer(answerWith(200, '{ "valid": true }'));
  const { validate } = await eventWith([], { validation: 'url', onlineUrl: customer.url });

  await validate('T1');

  expect(customer.calls[0].url).not.toContain('scanId');
});

test("a customer's server that gives no answer fails the call, with the cause", async () => {
  const customer = await startCustomerServer(answerWith(500));
  const { validate } = await eventWith([], { validation: 'hybrid', onlineUrl: customer.url });

  await expect(validate('T1')).rejects.toThrow('It replied with status 500.');
});
