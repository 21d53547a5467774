import { describe, expect, test, vi } from 'vitest';
import { recordAnyway } from '../../../mobile/scanning/changeScans.js';
import { eventWithTickets } from '../../support/event.js';
import { dropped } from '../../support/networks.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';

const server = serverForTests();

/** Storage fills once the scan is saved and on its way. It has room again after `freeSpace`. */
async function readAsStorageFills({ service, north }, value, network = north.network) {
  const { phone, network: workingNetwork } = north;
  const write = vi.spyOn(phone.db, 'runAsync');
  north.network = (request, send) => {
    write.mockRejectedValue(new Error('database or disk is full'));
    north.network = workingNetwork;
    return network(request, send);
  };
  const [outcome] = await north.read(service, [value]);
  await north.sync();
  return { ...outcome, freeSpace: () => write.mockRestore() };
}

async function eventWithUsedTicket(fields) {
  const event = await eventWithTickets(server, ['T1'], fields);
  await event.admin.scan(event.service, 'T1');
  return event;
}

describe('when storage fills while a scan is being confirmed', () => {
  test('a valid ticket gets its card', async () => {
    const event = await eventWithTickets(server, ['T1']);

    expect((await readAsStorageFills(event, 'T1')).scan.result).toBe('valid');
  });

  test('it gets its card also if the server gives no reply', async () => {
    const event = await eventWithTickets(server, ['T1']);

    expect((await readAsStorageFills(event, 'T1', dropped)).scan.result).toBe('valid');
  });

  test('a ticket that only the server knows as used is a duplicate', async () => {
    const event = await eventWithUsedTicket();

    expect((await readAsStorageFills(event, 'T1')).scan.result).toBe('duplicate');
  });

  test('that duplicate goes on record as one', async () => {
    const event = await eventWithUsedTicket();
    const { freeSpace } = await readAsStorageFills(event, 'T1');
    freeSpace();

    await event.north.sync();

    expect(await event.north.storedScans()).toMatchObject([
      { result: 'duplicate', syncState: 'synced' },
    ]);
  });

  test('it can be recorded anyway once there is room', async () => {
    const event = await eventWithUsedTicket({ duplicates: 'warn' });
    const { scan, freeSpace } = await readAsStorageFills(event, 'T1');
    freeSpace();

    await recordAnyway(event.north.phone, event.service, scan.id);
    await event.north.sync();

    expect(await event.admin.get(`/scans/${scan.id}`)).toMatchObject({
      result: 'duplicate',
      recordedAnyway: true,
    });
  });

  test('the card of a ticket that the phone lacks agrees with the record after a restart', async () => {
    const event = await eventWithTickets(server, []);
    await event.saveRows([{ value: 'NEW' }]);
    const { scan, freeSpace } = await readAsStorageFills(event, 'NEW');
    freeSpace();

    await event.north.restart();
    await event.north.sync();

    expect((await event.admin.get(`/scans/${scan.id}`)).result).toBe(scan.result);
  });

  test('a scan that the server refuses is not kept', async () => {
    const event = await eventWithTickets(server, ['T1']);
    await event.admin.patch(`/users/${event.north.operator.user.id}`, { serviceIds: [] });
    const { refusal, freeSpace } = await readAsStorageFills(event, 'T1');
    freeSpace();

    await event.north.sync();

    expect(refusal.code).toBe('service_unavailable');
    expect(await scansOnServer(server, event.service)).toEqual([]);
  });
});
