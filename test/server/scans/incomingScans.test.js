import { describe, expect, test } from 'vitest';
import {
  adminWithService,
  newAdmin,
  newOperator,
  scanOf,
  serviceWithRows,
} from '../../support/callers.js';
import { send } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const ADMITTED = { offline: true, result: 'valid' };

describe('an offline scan by an operator who does not have the service', () => {
  async function eventWithStranger() {
    const admin = await newAdmin(server);
    const service = await serviceWithRows(admin, [{ value: 'T1', response: 'Ada Lind' }]);
    const operator = await newOperator(server, admin, []);
    const editOperator = (changes) => admin.patch(`/users/${operator.user.id}`, changes);
    return { admin, service, operator, editOperator };
  }

  test('gets a refusal and nothing else', async () => {
    const { service, operator } = await eventWithStranger();
    const scan = scanOf(service, 'T1', ADMITTED);

    const answers = await operator.postScans([scan]);

    const error = { code: 'service_unavailable', message: expect.any(String) };
    expect(answers).toEqual([{ id: scan.id, error }]);
  });

  test('does not use the ticket up', async () => {
    const { admin, service, operator } = await eventWithStranger();
    await operator.scan(service, 'T1', ADMITTED);

    expect((await admin.scan(service, 'T1')).result).toBe('valid');
  });

  test('is stored if they once had it', async () => {
    const { service, operator, editOperator } = await eventWithStranger();
    await editOperator({ serviceIds: [service.id] });
    await editOperator({ serviceIds: [] });

    expect(await operator.scan(service, 'T1', ADMITTED)).toMatchObject(ADMITTED);
  });

  test('is stored if they were an admin', async () => {
    const { service, operator, editOperator } = await eventWithStranger();
    await editOperator({ role: 'admin' });
    await editOperator({ role: 'operator' });

    expect(await operator.scan(service, 'T1', ADMITTED)).toMatchObject(ADMITTED);
  });
});

test("no field that is the server's is taken from a scan's body", async () => {
  const { admin, service } = await adminWithService(server);
  const claims = { username: 'someone', code: 'B2', conflict: true, missed: true, erased: true };

  const scan = await admin.scan(service, 'A1', { ...ADMITTED, ...claims });

  const { username } = admin.user;
  expect(scan).toMatchObject({
    username,
    code: 'A1',
    conflict: false,
    missed: false,
    erased: false,
  });
});

const recordOf = (keys, value) =>
  Object.fromEntries(Array.from({ length: keys }, (_, index) => [`key${index}`, value]));

describe.each(['details', 'input', 'gs1'])("a scan's %s", (field) => {
  test('is refused past 100 keys', async () => {
    const { admin, service } = await adminWithService(server);

    const { error } = await admin.scan(service, 'A1', { [field]: recordOf(101, 'x') });

    expect(error.message).toBe(`${field}: Use at most 100 keys.`);
  });

  test('is refused past 32,000 characters', async () => {
    const { admin, service } = await adminWithService(server);

    const { error } = await admin.scan(service, 'A1', { [field]: recordOf(5, 'x'.repeat(8000)) });

    expect(error.message).toBe(`${field}: Use at most 32,000 characters in all.`);
  });
});

test("a scan's answers are refused past 100,000 characters", async () => {
  const { admin, service } = await adminWithService(server);
  const answers = Array(13).fill({ questionId: 'note', value: 'x'.repeat(8000) });

  const { error } = await admin.scan(service, 'A1', { answers });

  expect(error.message).toBe('answers: Use at most 100,000 characters in all.');
});

test('a deeply nested id is refused like any other that is no UUID', async () => {
  const body = `{"scans": [{"id": ${'['.repeat(50_000)}${']'.repeat(50_000)}}]}`;
  const options = { method: 'POST', headers: { 'content-type': 'application/json' }, body };

  const reply = await send(server, await newAdmin(server), '/scans', options);

  expect((await reply.json()).scans).toMatchObject([
    { id: null, error: { message: 'id: Must be a UUID.' } },
  ]);
});
