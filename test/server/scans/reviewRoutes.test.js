import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  newAdmin,
  newOperator,
  newService,
  scanOf,
  serviceWithRows,
} from '../../support/callers.js';
import { eventually } from '../../support/customerServer.js';
import { serverForTests } from '../../support/server.js';

const NOW = '2027-07-10T12:00:00.000Z';
const server = serverForTests({ externals: { now: () => new Date(NOW) } });

async function gate(fields) {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(
    admin,
    [{ value: 'T1', response: 'Ada Lovelace' }, 'T10'],
    fields,
  );

  async function pagesOf(params) {
    const { scans, cursor, more } = await admin.get('/scans', { params });
    const page = scans.map(({ value }) => value);
    return more ? [page, ...(await pagesOf({ ...params, cursor }))] : [page];
  }
  const valuesOf = async (params) => (await pagesOf(params)).flat();
  return { admin, service, pagesOf, valuesOf };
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
    [{ q: 'T1' }, ['T1', 'T10', 'T10']],
    [{ q: 'T1', flag: 'conflict' }, ['T10']],
    [{ q: 'X9' }, ['X9']],
    [{ q: 'lovelace' }, ['T1']],
    [{ q: 'Lóvelace' }, ['T1']],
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

  test('the pages of a search hold each match once, the exact ones first', async () => {
    const { admin, service, pagesOf } = await gate();
    const values = ['123', 'A123', '123', '1234', '123'];
    await admin.postScans(
      values.map((value, hour) => scanOf(service, value, at(`10T0${hour}:00`))),
    );

    const pages = await pagesOf({ q: '123', limit: 2 });

    expect(pages).toEqual([['123', '123'], ['123'], ['1234', 'A123']]);
  });

  test('the exact matches are answered before the others are looked for', async () => {
    const { admin, service, pagesOf } = await gate();
    await admin.postScans([scanOf(service, '123'), scanOf(service, '1234')]);

    expect(await pagesOf({ q: '123' })).toEqual([['123'], ['1234']]);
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

  function addMissed({ admin, service }, fields) {
    const missed = { serviceId: service.id, value: 'T1', note: 'Flat battery', ...at('09T18:00') };
    return admin.post('/scans/missed', { ...missed, ...fields });
  }

  test.each([
    ['next year', '2028-07-10T08:00:00Z'],
    ['later today', '2027-07-10T12:05:00Z'],
  ])('a missed scan for %s is refused', async (_, scannedAt) => {
    await expect(addMissed(await gate(), { scannedAt })).rejects.toMatchObject({
      field: 'scannedAt',
    });
  });

  test('a missed scan on a service with questions is not left unanswered', async () => {
    const questions = [{ id: 'seat', type: 'text', prompt: 'Seat', required: true }];

    expect(await addMissed(await gate({ questions }))).toMatchObject({ unanswered: false });
  });

  test('a missed scan can be told from a row that an operator found by name', async () => {
    const event = await gate();
    await event.admin.scan(event.service, 'T10', { captureType: 'manual' });

    await addMissed(event);

    expect(await event.valuesOf({ flag: 'missed' })).toEqual(['T1']);
  });

  test('a missed scan typed with a trailing space finds its row', async () => {
    const scan = await addMissed(await gate(), { value: 'T1 ' });

    expect(scan).toMatchObject({ value: 'T1', result: 'valid' });
  });
});
