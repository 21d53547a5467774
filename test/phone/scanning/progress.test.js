import { describe, expect, test, vi } from 'vitest';
import { undoScan } from '../../../mobile/scanning/changeScans.js';
import { manyRows, openCount, operatorOf } from '../../support/operator.js';
import { serverForTests } from '../../support/server.js';
import { row } from '../../useCases/workday.js';

const server = serverForTests();

describe('progress', () => {
  test("of a count is that of its bin's items, in any letter case", async () => {
    const { run, scan, progress } = await openCount(server, 'ü1');
    await scan('BOX');
    await scan('WASHERS');

    expect(await progress(run)).toMatchObject({
      found: 1,
      expected: 2,
      rowsLeft: [{ response: 'Nuts' }],
    });
  });

  test('expects a row whose sameAs is its own value, and no other with a sameAs', async () => {
    const { progress } = await operatorOf(server, 'tickets', [
      row('T1', 'Ada', { sameAs: 'T1' }),
      row('BAND', '', { sameAs: 'T1' }),
    ]);

    expect((await progress()).expected).toBe(1);
  });

  test('at a gate expects only the tickets that are valid today', async () => {
    const { progress } = await operatorOf(server, 'tickets', [
      row('T1', 'Ada'),
      { ...row('T2', 'Refunded'), status: 'invalid' },
      row('T3', 'Ben', { validFrom: '2999-01-01' }),
      row('T4', 'Cleo', { validUntil: '2001-01-01' }),
    ]);

    expect((await progress()).expected).toBe(1);
  });

  test('counts a ticket once, however many gates let it in', async () => {
    const { admin, handset, service, progress } = await operatorOf(server, 'tickets', manyRows(3));
    await handset.goOffline();
    await handset.scan(service, 'T0');
    await progress();
    await admin.scan(service, 'T0');
    await admin.scan(service, 'T1');

    await handset.goOnline();

    expect(await progress()).toMatchObject({ found: 2, expected: 3 });
  });

  test('goes back when a scan is undone', async () => {
    const { handset, service, progress } = await operatorOf(server, 'tickets', manyRows(3));
    const { id } = await handset.scan(service, 'T0');
    await progress();

    await undoScan(handset.phone, id);

    expect((await progress()).found).toBe(0);
  });

  test.each([
    ["this phone's scan", ({ handset, service }) => handset.scan(service, 'T7')],
    ["another phone's scan", ({ admin, service }) => admin.scan(service, 'T7')],
    ['an edited row', ({ saveRows }) => saveRows([row('T7', 'Ada')])],
  ])('looks at one code only after %s', async (title, change) => {
    const operator = await operatorOf(server, 'tickets', manyRows(1000));
    await operator.admin.scan(operator.service, 'T1');
    await operator.handset.scan(operator.service, 'T2');
    await operator.handset.sync();
    await operator.progress();
    await change(operator);
    await operator.handset.sync();
    const statements = vi.spyOn(operator.handset.phone.db, 'getFirstAsync');

    await operator.progress();

    expect(statements.mock.calls).toMatchObject([
      [expect.stringContaining('changed_codes'), expect.anything()],
      [expect.any(String), { $codes: '["T7"]' }],
    ]);
  });

  test('follows a database that grows past what is read at once', async () => {
    const { handset, saveRows, progress } = await operatorOf(server, 'tickets', [
      row('VIP', 'Ada'),
    ]);
    await progress();
    await saveRows(manyRows(1000));

    await handset.sync();

    expect((await progress()).expected).toBe(1001);
  });
});
