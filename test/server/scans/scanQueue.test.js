import { expect, test } from 'vitest';
import { adminWithService, newAdmin, scanOf, serviceWithRows } from '../../support/callers.js';
import { holdCode, untilWaiting } from '../../support/locks.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();

/** Ticket T1 is locked, as by a frozen server, and 12 scans of it are `waiting` until `letGo`. */
async function withLockedTicket() {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ['T1', 'T2']);
  const letGo = await holdCode(server, service, 'T1');

  const waiting = Promise.all(Array.from({ length: 12 }, () => admin.scan(service, 'T1')));
  await untilWaiting(server, 1);
  return { admin, service, waiting, letGo };
}

test('a ticket that arrives with a locked one gets its verdict while the lock is held', async () => {
  const { admin, service, waiting, letGo } = await withLockedTicket();

  const [locked, other] = ['T1', 'T2'].map((ticket) => admin.scan(service, ticket));

  const { result } = await other.finally(letGo);
  await Promise.all([waiting, locked]);
  expect(result).toBe('valid');
});

test('of the scans that waited for a locked ticket, one gets in', async () => {
  const { waiting, letGo } = await withLockedTicket();

  await letGo();

  const results = (await waiting).map(({ result }) => result).sort();
  expect(results).toEqual([...Array(11).fill('duplicate'), 'valid']);
});

test("one organisation's waiting backlogs do not hold up another's", async () => {
  const [stuck, other] = [await adminWithService(server), await adminWithService(server)];
  const upload = ({ admin, service }) =>
    admin.postScans(
      Array.from({ length: 20 }, () =>
        scanOf(service, 'T1', { offline: true, result: 'recorded' }),
      ),
    );
  const letGo = await holdCode(server, stuck.service, 'T1');
  const waiting = [upload(stuck), upload(stuck), upload(stuck)];
  await untilWaiting(server, 2);

  const [first] = await Promise.race([upload(other), ...waiting]).finally(letGo);

  await Promise.all(waiting);
  expect(first.serviceId).toBe(other.service.id);
});

test('a repeat is found across the parts of a request with long values', async () => {
  const admin = await newAdmin(server);
  const ticket = 'T'.repeat(5_000);
  const service = await serviceWithRows(admin, [ticket]);

  const scans = await admin.postScans([scanOf(service, ticket), scanOf(service, ticket)]);

  expect(scans.map(({ result }) => result)).toEqual(['valid', 'duplicate']);
});
