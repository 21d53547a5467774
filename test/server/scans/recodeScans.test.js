import { describe, expect, test } from 'vitest';
import { adminWithService } from '../../support/callers.js';
import { eventWithTickets } from '../../support/event.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const sameAs = (value, main) => ({ value, columns: { sameAs: main } });

describe('a used ticket that is given a sameAs', () => {
  async function afterJoining() {
    const event = await eventWithTickets(server, ['OLD', 'NEW']);
    await event.north.scan(event.service, 'OLD');
    await event.saveRows([sameAs('OLD', 'NEW')]);
    return event;
  }

  test.each(['OLD', 'NEW'])('is still used when scanned as %s', async (value) => {
    const { admin, service } = await afterJoining();

    expect((await admin.scan(service, value)).result).toBe('duplicate');
  });

  test('is still used offline, on the phone that let it in', async () => {
    const { service, north } = await afterJoining();
    await north.sync();
    await north.goOffline();

    expect((await north.scan(service, 'OLD')).result).toBe('duplicate');
  });

  test.each([
    ['OLD', 'duplicate'],
    ['NEW', 'valid'],
  ])('and loses it again leaves %s %s', async (value, result) => {
    const { admin, service, saveRows } = await afterJoining();
    await saveRows([sameAs('OLD', '')]);

    expect((await admin.scan(service, value)).result).toBe(result);
  });
});

test('a badge that is handed on leaves its scans with its last holder', async () => {
  const { admin, service, saveRows } = await eventWithTickets(server, [
    'E1',
    'E2',
    sameAs('FOB', 'E1'),
  ]);
  const { id } = await admin.scan(service, 'FOB');

  await saveRows([sameAs('FOB', 'E2')]);

  expect((await admin.get(`/scans/${id}`)).code).toBe('E1');
});

test('a used code is still used once its service matches on a pattern', async () => {
  const { admin, service } = await adminWithService(server, { duplicates: 'reject' });
  await admin.scan(service, 'https://tickets.example/t?id=Q5X9');
  await admin.patch(`/services/${service.id}`, { matchOn: 'pattern', matchPattern: 'id=(\\w+)' });

  expect((await admin.scan(service, 'Q5X9')).result).toBe('duplicate');
});
