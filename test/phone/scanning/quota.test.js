import { beforeEach, expect, test } from 'vitest';
import { newAdmin, newService, scanOf } from '../../support/callers.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';

let now;
const server = serverForTests({ externals: { now: () => new Date(now ?? Date.now()) } });

beforeEach(() => {
  now = Date.parse('2027-03-31T23:59:00Z');
});

async function freeOrganisation({ duplicates = 'reject' } = {}) {
  const admin = await newAdmin(server, { plan: 'free' });
  const service = await newService(admin, { duplicates });
  const gate = await phoneFor(server, admin, { now: () => now });
  const spend = (count) =>
    admin.postScans(Array.from({ length: count }, (_, index) => scanOf(service, `V${index}`)));
  return { admin, service, gate, spend };
}

test('at 50 scans the server refuses a live scan, and it is saved nowhere', async () => {
  const { service, gate, spend } = await freeOrganisation();
  await spend(50);

  const [{ refusal }] = await gate.read(service, ['A']);

  expect(refusal.message).toBe('Monthly scan limit reached');
  expect(await gate.storedScans()).toEqual([]);
  expect(await scansOnServer(server, service)).toHaveLength(50);
});

test('a phone that has been told of 50 scans refuses by itself offline', async () => {
  const { service, gate, spend } = await freeOrganisation();
  await spend(50);
  await gate.sync();
  await gate.goOffline();

  const [{ refusal }] = await gate.read(service, ['A']);

  expect(refusal.message).toBe('Monthly scan limit reached');
});

test('offline scans past the limit are stored and flagged', async () => {
  const { service, gate, spend } = await freeOrganisation();
  await spend(49);
  await gate.goOffline();
  await gate.read(service, ['A', 'B']);

  await gate.goOnline();

  expect(await gate.storedScans()).toMatchObject([
    { syncState: 'synced', overLimit: false },
    { syncState: 'synced', overLimit: true },
  ]);
});

test('a batch that crosses the limit says which codes were not saved', async () => {
  const { service, gate, spend } = await freeOrganisation();
  await spend(49);

  const outcomes = await gate.read(service, ['A', 'B', 'C']);

  expect(outcomes.filter(({ refusal }) => refusal).map(({ read }) => read.value)).toEqual([
    'B',
    'C',
  ]);
});

async function recordServiceAt45() {
  const organisation = await freeOrganisation({ duplicates: 'allow' });
  await organisation.spend(45);
  await organisation.gate.sync();
  return organisation;
}

const codes = (count) => Array.from({ length: count }, (_, index) => `B${index}`);

test('at 45, a batch of 12 on a service that never waits saves 5 and refuses 7', async () => {
  const { service, gate } = await recordServiceAt45();

  const outcomes = await gate.read(service, codes(12));

  expect(outcomes).toMatchObject([
    ...Array(5).fill({ scan: { offline: false, overLimit: false } }),
    ...Array(7).fill({ refusal: { code: 'quota_reached' } }),
  ]);
});

test('at 45, a burst of 12 single reads on such a service saves 5', async () => {
  const { service, gate } = await recordServiceAt45();

  await Promise.all(codes(12).map((code) => gate.read(service, [code])));

  await gate.sync();
  expect(await scansOnServer(server, service)).toHaveLength(50);
});

test('far from the limit, such a service does not wait on the free plan either', async () => {
  const { service, gate } = await freeOrganisation({ duplicates: 'allow' });
  gate.network = () => new Promise(() => {});

  expect((await gate.scan(service, 'A')).result).toBe('recorded');
});

test('the count starts again on the first of the month in UTC', async () => {
  const { service, gate, spend } = await freeOrganisation();
  await spend(50);
  await gate.sync();
  now = Date.parse('2027-04-01T00:00:00Z');

  await gate.scan(service, 'A');

  expect(gate.phone.account.getState().organisation).toMatchObject({
    scansThisMonth: 1,
    monthStart: '2027-04-01',
  });
});

test('a void refunds nothing', async () => {
  const { admin, spend } = await freeOrganisation();
  const [{ id }] = await spend(1);

  await admin.post(`/scans/${id}/void`, { reason: 'A test scan' });

  expect((await admin.get('/account')).organisation.scansThisMonth).toBe(1);
});

test('the paid plan lifts the limit at the next sync', async () => {
  const { admin, service, gate, spend } = await freeOrganisation();
  await spend(50);
  await gate.sync();
  await server.setPlan(admin.organisation.id, 'paid');

  await gate.sync();

  expect((await gate.scan(service, 'A')).result).toBe('recorded');
});
