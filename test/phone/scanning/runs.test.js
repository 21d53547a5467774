import { describe, expect, test } from 'vitest';
import { questionsAtRunStart } from '../../../mobile/scanning/runStart.js';
import {
  closeRun,
  cancelRun,
  findOpenRun,
  removeLine,
  startRun,
} from '../../../mobile/scanning/runs.js';
import { newOperator } from '../../support/callers.js';
import { openCount, openOrder, operatorOf, STOCK } from '../../support/operator.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';
import { row } from '../../useCases/workday.js';

const server = serverForTests();

async function runsOnServer({ id }) {
  const sql = 'select name, completed_at is not null as complete from runs where service_id = $1';
  return (await server.db.query(sql, [id])).rows;
}

describe('a run', () => {
  test('is still open, with its lines, after a restart without a network', async () => {
    const { handset, service, run, scan, contents } = await openOrder(server, { offline: true });
    await scan('GLOVES', { quantity: '2' });

    await handset.restart();

    expect(await findOpenRun(handset.phone, service)).toEqual(run);
    expect((await contents()).total).toBe('39.98');
  });

  test('that was closed offline is complete on the server once the phone is back', async () => {
    const { handset, service, run, scan } = await openOrder(server, { offline: true });
    await scan('GLOVES');
    await scan('NOT LISTED');
    await closeRun(handset.phone, run);

    await handset.goOnline();

    expect(await runsOnServer(service)).toEqual([{ name: 'C42', complete: true }]);
  });

  test('is not started a second time while it is open', async () => {
    const { handset, service, run } = await openOrder(server);

    expect(await startRun(handset.phone, service)).toEqual(run);
  });

  test('is not open for the next person who signs in on the phone', async () => {
    const { admin, handset, service } = await openOrder(server);

    await handset.signIn(await newOperator(server, admin, [service]));

    expect(await findOpenRun(handset.phone, service)).toBeNull();
  });

  test('that is cancelled before any scan never reaches the server', async () => {
    const { handset, service, run } = await openCount(server, 'B2');
    await handset.sync();

    await cancelRun(handset.phone, run);

    expect(await findOpenRun(handset.phone, service)).toBeNull();
    expect(await runsOnServer(service)).toEqual([]);
  });

  test('that is cancelled offline reaches the server with its scans voided, and is never complete', async () => {
    const { handset, service, run, scan } = await openOrder(server, { offline: true });
    await scan('GLOVES');
    await cancelRun(handset.phone, run);

    await handset.goOnline();

    expect(await runsOnServer(service)).toEqual([{ name: 'C42', complete: false }]);
    expect(await scansOnServer(server, service)).toMatchObject([
      { voided: { reason: 'Cancelled on the phone' } },
    ]);
  });

  test('that is closed cannot be cancelled on the phone', async () => {
    const { handset, run, scan, contents } = await openOrder(server, { offline: true });
    await scan('GLOVES');
    await closeRun(handset.phone, run);

    await cancelRun(handset.phone, run);

    expect((await contents()).total).toBe('19.99');
  });

  test('of an empty bin reaches the server when it is closed', async () => {
    const { handset, service, run } = await openCount(server, 'B2');

    await closeRun(handset.phone, run);
    await handset.sync();

    expect(await runsOnServer(service)).toEqual([{ name: 'B2', complete: true }]);
  });

  test('is started with the bins of the list as suggestions', async () => {
    const { handset, service } = await operatorOf(server, 'inventory', STOCK);

    const [bin] = await questionsAtRunStart(handset.phone, service);

    expect(bin.suggestions).toEqual(['B2', 'Ü1']);
  });
});

describe('a correction', () => {
  test('sets a line to the units given, whatever packs were scanned', async () => {
    const { scan, correct, contents } = await openCount(server, 'Ü1');
    await scan('BOX');
    await scan('BOLTS');

    await correct('BOLTS', '27');

    expect((await contents()).lines).toMatchObject([{ name: 'Bolts', units: 27 }]);
  });

  test('made offline leaves the replaced scan on the server, voided with the reason', async () => {
    const { handset, service, scan, correct } = await openOrder(server, { offline: true });
    const [{ scan: replaced }] = await scan('GLOVES');
    await correct('GLOVES', '3');

    await handset.goOnline();

    const voided = (await scansOnServer(server, service)).filter((stored) => stored.voided);
    expect(voided).toMatchObject([
      { id: replaced.id, voided: { reason: 'Line corrected on the phone' } },
    ]);
  });

  test('that is refused leaves the line as it was', async () => {
    const { scan, correct, contents } = await openOrder(server);
    await scan('CLIPS', { quantity: '24' });

    const { scan: refused } = await correct('CLIPS', '20');

    expect(refused.reason).toBe('Sold in multiples of 12');
    expect((await contents()).lines).toMatchObject([{ units: 24 }]);
  });

  test('leaves the line that the same item has at another price', async () => {
    const { handset, run, scan, contents, lineOf, saveRows } = await openOrder(server);
    await scan('GLOVES');
    await saveRows([row('GLOVES', 'Gloves', { price: '21.00' })]);
    await handset.sync();
    await scan('GLOVES');

    await removeLine(handset.phone, run, await lineOf('GLOVES'));

    expect((await contents()).total).toBe('21.00');
  });

  test('that removes a line takes it out of the total', async () => {
    const { handset, run, scan, contents, lineOf } = await openOrder(server);
    await scan('CLIPS');
    await scan('GLOVES');
    await scan('GLOVES');

    await removeLine(handset.phone, run, await lineOf('GLOVES'));

    expect(await contents()).toMatchObject({ lines: [{ name: 'Clips' }], total: '4.20' });
  });
});
