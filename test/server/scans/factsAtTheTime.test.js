import { describe, expect, test } from 'vitest';
import { newAdmin, scanOf, serviceWithRows } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();

async function eventWith(fields) {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ['T1'], fields);
  const valuesPath = `/databases/${service.databaseId}/values`;
  return {
    admin,
    service,
    admit: (value = 'T1') => scanOf(service, value, { offline: true, result: 'valid' }),
    upload: async (...scans) => (await admin.postScans(scans)).at(-1),
    editTicket: (changes) => admin.post(valuesPath, { values: [{ value: 'T1', ...changes }] }),
    deleteTicket: () => admin.post(`${valuesPath}/delete`, { values: ['T1'] }),
    editService: (changes) => admin.patch(`/services/${service.id}`, changes),
  };
}

async function replaceDatabase({ admin, service, editService }) {
  const { id } = await admin.post('/databases', { name: 'Next week' });
  await editService({ databaseId: id });
  await admin.delete(`/databases/${service.databaseId}`);
}

const REFUSE_T1 = {
  when: [{ subject: 'value', op: 'is', value: 'T1' }],
  outcome: 'refuse',
  message: 'Recalled',
};

describe.each([
  ['deleting the ticket', (event) => event.deleteTicket()],
  ['cancelling the ticket', (event) => event.editTicket({ status: 'invalid' })],
  ['ending its validity', (event) => event.editTicket({ columns: { validUntil: '2020-01-01' } })],
  [
    'changing the method',
    (event) => event.editService({ use: null, validation: 'mask', maskPattern: 'X' }),
  ],
  ['adding a check', (event) => event.editService({ checks: [REFUSE_T1] })],
  ['replacing the database', replaceDatabase],
])('%s', (name, change) => {
  test('after an offline scan flags nothing', async () => {
    const event = await eventWith({ use: 'tickets' });
    const scan = event.admit();
    await change(event);

    expect(await event.upload(scan)).toMatchObject({ conflict: false });
  });

  test('before an offline scan flags it', async () => {
    const event = await eventWith({ use: 'tickets' });
    await change(event);

    expect(await event.upload(event.admit())).toMatchObject({ result: 'valid', conflict: true });
  });
});

test.each([
  ['the service is renamed', (event) => event.editService({ name: 'Side gate' })],
  ['its cells are edited', (event) => event.editTicket({ columns: { Seat: '4' } })],
  ['it is deleted', (event) => event.deleteTicket()],
])('a ticket cancelled before its scan is flagged although %s after it', async (name, change) => {
  const event = await eventWith();
  await event.editTicket({ status: 'invalid' });
  const scan = event.admit();
  await change(event);

  expect(await event.upload(scan)).toMatchObject({ conflict: true });
});

test('a second entry is flagged although the ticket is deleted after it', async () => {
  const event = await eventWith();
  const scans = [event.admit(), event.admit()];
  await event.deleteTicket();

  expect(await event.upload(...scans)).toMatchObject({ conflictReason: 'Already scanned' });
});

test('a second entry is not flagged if duplicates were allowed at the time', async () => {
  const event = await eventWith({ duplicates: 'allow' });
  const scans = [event.admit(), event.admit()];
  await event.editService({ duplicates: 'reject' });

  expect(await event.upload(...scans)).toMatchObject({ conflict: false });
});

test('a code that was never in the database is flagged', async () => {
  const event = await eventWith();

  const scan = await event.upload(event.admit('FORGED'));

  expect(scan).toMatchObject({ conflict: true, conflictReason: 'Not in database' });
});
