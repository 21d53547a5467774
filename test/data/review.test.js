import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { newAdmin, newOperator, newService, scanOf, serviceWithRows } from '../support/callers.js';
import { eventually } from '../support/customerServer.js';
import { serverForTests } from '../support/server.js';

const NOW = '2027-07-10T12:00:00.000Z';
const server = serverForTests({ world: { now: () => new Date(NOW) } });

async function gate(fields) {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(
    admin,
    [{ value: 'T1', response: 'Ada Lovelace' }, 'T10'],
    fields,
  );
  const valuesOf = async (params) =>
    (await admin.get('/scans', { params })).scans.map(({ value }) => value);
  return { admin, service, valuesOf };
}

const at = (time) => ({ scannedAt: `2027-07-${time}:00Z` });

describe('the list of scans', () => {
  test('pages run newest first across services', async () => {
    const { admin, service, valuesOf } = await gate();
    const other = await newService(admin);
    await admin.postScans([
      scanOf(service, 'A', at('10T08:00')),
      scanOf(other, 'B', at('10T09:00')),
      scanOf(service, 'C', at('10T10:00')),
    ]);

    const { scans, cursor } = await admin.get('/scans', { params: { limit: 2 } });

    expect(scans).toMatchObject([{ value: 'C' }, { value: 'B' }]);
    expect(await valuesOf({ cursor })).toEqual(['A']);
  });

  test.each([
    [{ result: 'invalid' }, ['X9']],
    [{ flag: 'conflict' }, ['T10']],
    [{ from: '2027-07-09', to: '2027-07-09' }, ['T1']],
    [{ q: 'T1' }, ['T1']],
    [{ q: 'X9' }, ['X9']],
    [{ q: 'lovelace' }, ['T1']],
  ])('the filter %o finds %o', async (params, values) => {
    const { admin, service, valuesOf } = await gate();
    await admin.postScans([
      scanOf(service, 'T1', at('08T22:30')),
      scanOf(service, 'X9', at('10T08:00')),
      scanOf(service, 'T10', at('10T09:00')),
      scanOf(service, 'T10', { ...at('10T09:01'), offline: true, result: 'valid' }),
    ]);

    expect(await valuesOf(params)).toEqual(values);
  });

  test('a filter by author or by run leaves the other scans out', async () => {
    const { admin, service, valuesOf } = await gate();
    const operator = await newOperator(server, admin, [service]);
    const runId = randomUUID();
    await operator.scan(service, 'T1');
    await admin.scan(service, 'T10', { runId });

    expect(await valuesOf({ userId: operator.user.id })).toEqual(['T1']);
    expect(await valuesOf({ runId })).toEqual(['T10']);
  });

  test('the changes cursor misses none of the scans that arrive while it is followed', async () => {
    const { admin, service } = await gate();
    const seen = new Set();
    let cursor;
    async function follow() {
      const page = await admin.get('/scans/changes', { params: { cursor, limit: 7 } });
      page.scans.forEach(({ id }) => seen.add(id));
      cursor = page.cursor;
      return seen.size === 60;
    }

    const posting = Promise.all(
      Array.from({ length: 60 }, (_, index) => admin.scan(service, `X${index}`)),
    );
    await eventually(follow);

    expect(seen).toEqual(new Set((await posting).map(({ id }) => id)));
  });

  test('the changes cursor brings a scan again once it is voided', async () => {
    const { admin, service } = await gate();
    const [{ id }] = await admin.postScans([scanOf(service, 'T1'), scanOf(service, 'T10')]);
    const { cursor } = await admin.get('/scans/changes');

    await admin.post(`/scans/${id}/void`, { reason: 'Wrong guest' });

    expect((await admin.get('/scans/changes', { params: { cursor } })).scans).toMatchObject([
      { id },
    ]);
  });

  test("another service's changes cursor starts the feed over", async () => {
    const { admin, service } = await gate();
    const other = await newService(admin);
    await admin.scan(service, 'T1');
    const { cursor } = await admin.get('/scans/changes', { params: { serviceId: other.id } });

    const page = await admin.get('/scans/changes', { params: { serviceId: service.id, cursor } });

    expect(page).toMatchObject({ fromStart: true, scans: [{ value: 'T1' }] });
  });

  test("a new service does not start the organisation's feed over", async () => {
    const { admin, service } = await gate();
    await admin.scan(service, 'T1');
    const { cursor } = await admin.get('/scans/changes');
    await admin.scan(await newService(admin, { name: 'Annex' }), 'B1');

    const page = await admin.get('/scans/changes', { params: { cursor } });

    expect(page).toMatchObject({ fromStart: false, scans: [{ value: 'B1' }] });
  });

  test("the overview counts results by the organisation's days", async () => {
    const { admin, service } = await gate();
    await admin.postScans([
      scanOf(service, 'T1', at('09T21:59')),
      scanOf(service, 'T1', at('09T22:00')),
    ]);

    expect(await admin.get('/overview?days=2')).toMatchObject({
      days: [
        { day: '2027-07-09', valid: 1, duplicate: 0 },
        { day: '2027-07-10', valid: 0, duplicate: 1 },
      ],
      services: [{ name: 'Main gate', scans: 2 }],
    });
  });
});

describe('corrections', () => {
  test('a second void keeps who, when and why of the first', async () => {
    const { admin, service } = await gate();
    const { id } = await admin.scan(service, 'T1');
    await admin.post(`/scans/${id}/void`, { reason: 'Wrong guest' });

    const { voided } = await admin.post(`/scans/${id}/void`, { reason: 'Again' });

    expect(voided).toEqual({ by: admin.user.username, at: NOW, reason: 'Wrong guest' });
  });

  test('a void frees the ticket', async () => {
    const { admin, service } = await gate();
    const { id } = await admin.scan(service, 'T1');

    await admin.post(`/scans/${id}/void`, { reason: 'Wrong guest' });

    expect(await admin.scan(service, 'T1')).toMatchObject({ result: 'valid' });
  });

  test('a missed scan is decided, and keeps who, when and why', async () => {
    const { admin, service } = await gate();

    const scan = await admin.post('/scans/missed', {
      serviceId: service.id,
      value: 'T1',
      note: 'Flat battery',
      ...at('09T18:00'),
    });

    expect(scan).toMatchObject({
      result: 'valid',
      captureType: 'manual',
      username: admin.user.username,
      receivedAt: NOW,
      note: 'Flat battery',
    });
  });
});
