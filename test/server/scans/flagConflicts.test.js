import { describe, expect, test } from 'vitest';
import { newAdmin, newOperator, scanOf, serviceWithRows } from '../../support/callers.js';
import { ALLOW_LOOPBACK, startCustomerServer } from '../../support/customerServer.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });

const secondsAgo = (seconds) => new Date(Date.now() - seconds * 1000).toISOString();

async function eventWith(fields, rows = ['A105']) {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, rows, fields);
  const entry = (ago, more) =>
    scanOf(service, 'A105', {
      offline: true,
      result: 'valid',
      scannedAt: secondsAgo(ago),
      ...more,
    });
  const upload = async (ago, more) => (await admin.postScans([entry(ago, more)]))[0];
  const stored = ({ id }) => admin.get(`/scans/${id}`);
  return { admin, service, entry, upload, stored };
}

describe('of two entries', () => {
  test('the later is flagged although it arrived first, and each names the other', async () => {
    const { upload, stored } = await eventWith();
    const later = await upload(4, { station: 'South' });

    const earlier = await upload(30, { station: 'North' });

    expect(await stored(earlier)).toMatchObject({
      conflict: false,
      conflictWith: { id: later.id, scannedAt: later.scannedAt, station: 'South' },
    });
    expect(await stored(later)).toMatchObject({
      result: 'valid',
      conflict: true,
      conflictReason: 'Already scanned',
      conflictWith: { id: earlier.id, scannedAt: earlier.scannedAt, station: 'North' },
    });
  });

  test('the later is flagged when it arrives second', async () => {
    const { upload, stored } = await eventWith();
    const earlier = await upload(30);

    const later = await upload(4);

    expect([await stored(earlier), later]).toMatchObject([
      { conflict: false, conflictWith: { id: later.id } },
      { conflict: true, conflictWith: { id: earlier.id } },
    ]);
  });

  test('the later is flagged when one request holds both in the wrong order', async () => {
    const { admin, entry } = await eventWith();

    const answers = await admin.postScans([entry(4), entry(30)]);

    expect(answers).toMatchObject([{ conflict: true }, { conflict: false }]);
  });

  test('the later is flagged even if it was live', async () => {
    const { admin, service, upload, stored } = await eventWith();
    const live = await admin.scan(service, 'A105');

    await upload(30);

    expect(await stored(live)).toMatchObject({ result: 'valid', offline: false, conflict: true });
  });

  test('only one is flagged when both have the same time', async () => {
    const { upload, stored } = await eventWith();
    const first = await upload(30);

    const second = await upload(0, { scannedAt: first.scannedAt });

    expect([await stored(first), second]).toMatchObject([{ conflict: false }, { conflict: true }]);
  });

  test('both with the same time are flagged when an earlier entry arrives', async () => {
    const { upload, stored } = await eventWith();
    const first = await upload(4);
    const second = await upload(0, { scannedAt: first.scannedAt });

    await upload(30);

    expect([await stored(first), await stored(second)]).toMatchObject([
      { conflict: true },
      { conflict: true },
    ]);
  });

  test('neither is flagged if the earlier was undone', async () => {
    const { upload, stored } = await eventWith();
    const later = await upload(4);

    await upload(30, { voided: { at: secondsAgo(20) } });

    expect(await stored(later)).toMatchObject({ conflict: false, conflictWith: null });
  });

  test('the later is not flagged if its operator was warned and recorded it anyway', async () => {
    const { upload } = await eventWith({ duplicates: 'warn' });
    await upload(30);

    const later = await upload(4, { result: 'duplicate', recordedAnyway: true });

    expect(later).toMatchObject({ recordedAnyway: true, conflict: false });
  });
});

test('of three entries on a ticket for two, only the last is flagged', async () => {
  const { upload, stored } = await eventWith({ limit: { times: 2 } });
  const [last, middle] = [await upload(10), await upload(20)];

  const first = await upload(30);

  const scans = await Promise.all([first, middle, last].map(stored));
  expect(scans.map(({ conflict }) => conflict)).toEqual([false, false, true]);
});

test('an exit that arrives late clears the flag of the entry after it', async () => {
  const { upload, stored } = await eventWith({ use: 'access', duplicates: 'allow' });
  await upload(3000, { input: { direction: 'In' }, details: { direction: 'in' } });
  const again = await upload(1000, { input: { direction: 'In' }, details: { direction: 'in' } });

  await upload(2000, { input: { direction: 'Out' }, details: { direction: 'out' } });

  expect([again, await stored(again)]).toMatchObject([{ conflict: true }, { conflict: false }]);
});

test("the customer's server hears of a flag that another scan caused", async () => {
  const customer = await startCustomerServer();
  const { upload } = await eventWith({ postbackUrl: customer.url });
  const later = await upload(4);

  await upload(30);

  const { body } = await customer.heard('scan.updated');
  expect(body).toMatchObject({ id: later.id, conflict: true });
});

test('a deleted account is no longer named as the other entry', async () => {
  const { admin, service, entry, upload, stored } = await eventWith();
  const operator = await newOperator(server, admin, [service]);
  await operator.postScans([entry(30)]);
  const later = await upload(4);

  await operator.post('/account/deletion');

  expect((await stored(later)).conflictWith.username).not.toBe(operator.user.username);
});
