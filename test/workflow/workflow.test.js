import { describe, expect, test } from 'vitest';
import { undoScan } from '../../mobile/scanning/changeScans.js';
import { findByName, MOST_ROWS_FOUND, readOfRow } from '../../mobile/scanning/findByName.js';
import { createProgressReader, questionsAtRunStart } from '../../mobile/scanning/progress.js';
import {
  closeRun,
  contentsOfRun,
  correctLine,
  discardRun,
  findOpenRun,
  removeLine,
  saveInRun,
  startRun,
} from '../../mobile/scanning/runs.js';
import { saveReads } from '../../mobile/scanning/saveReads.js';
import { newAdmin, newOperator } from '../support/callers.js';
import { phoneFor } from '../support/phone.js';
import { serverForTests } from '../support/server.js';
import { scansOnServer } from '../support/stored.js';

const server = serverForTests();

const row = (value, response, columns = {}) => ({ value, response, columns });
const manyRows = (count) =>
  Array.from({ length: count }, (unused, index) => row(`T${index}`, `Guest ${index}`));
const CATALOGUE = [
  row('GLOVES', 'Gloves', { price: '19.99' }),
  row('CLIPS', 'Clips', { price: '0.35', multiple: '12' }),
];
const STOCK = [
  row('BOLTS', 'Bolts', { bin: 'Ü1', expected: '30' }),
  row('BOX', 'Box of bolts', { sameAs: 'BOLTS', pack: '12' }),
  row('NUTS', 'Nuts', { bin: 'Ü1', expected: '10' }),
  row('WASHERS', 'Washers', { bin: 'B2', expected: '5' }),
];

async function operatorOf(use, values) {
  const admin = await newAdmin(server);
  const service = await admin.post('/services/from-use', { use });
  const saveRows = (rows) =>
    admin.post(`/databases/${service.databaseId}/values`, { values: rows });
  await saveRows(values);
  const handset = await phoneFor(server, await newOperator(server, admin, [service]));
  const readProgress = createProgressReader(handset.phone);
  return { admin, service, handset, saveRows, progress: (run) => readProgress(service, run) };
}

async function openRunOf(use, values, answer, { offline } = {}) {
  const operator = await operatorOf(use, values);
  const { handset, service } = operator;
  if (offline) await handset.goOffline();
  const run = await startRun(handset.phone, service, [answer]);
  return {
    ...operator,
    run,
    scan: (value, input) =>
      saveInRun(handset.phone, run, { service, mode: 'single', input }, [
        { value, captureType: 'camera' },
      ]),
    correct: (code, units) => correctLine(handset.phone, { service, run, code }, { units }),
    contents: () => contentsOfRun(handset.phone, service, run),
  };
}

const openOrder = (options) =>
  openRunOf('orders', CATALOGUE, { questionId: 'customer', value: 'C42' }, options);
const openCount = (bin) => openRunOf('inventory', STOCK, { questionId: 'bin', value: bin });

async function runsOnServer({ id }) {
  const sql = 'select name, completed_at is not null as complete from runs where service_id = $1';
  return (await server.db.query(sql, [id])).rows;
}

describe('a run', () => {
  test('is still open, with its lines, after a restart without a network', async () => {
    const { handset, service, run, scan, contents } = await openOrder({ offline: true });
    await scan('GLOVES', { quantity: '2' });

    await handset.restart();

    expect(await findOpenRun(handset.phone, service)).toEqual(run);
    expect((await contents()).total).toBe('39.98');
  });

  test('that was closed offline is complete on the server once the phone is back', async () => {
    const { handset, service, run, scan } = await openOrder({ offline: true });
    await scan('GLOVES');
    await scan('NOT LISTED');
    await closeRun(handset.phone, run);

    await handset.goOnline();

    expect(await runsOnServer(service)).toEqual([{ name: 'C42', complete: true }]);
  });

  test('is not started a second time while it is open', async () => {
    const { handset, service, run } = await openOrder();

    expect(await startRun(handset.phone, service)).toEqual(run);
  });

  test('is not open for the next person who signs in on the phone', async () => {
    const { admin, handset, service } = await openOrder();

    await handset.signIn(await newOperator(server, admin, [service]));

    expect(await findOpenRun(handset.phone, service)).toBeNull();
  });

  test('that is discarded before any scan never reaches the server', async () => {
    const { handset, service, run } = await openCount('B2');
    await handset.sync();

    await discardRun(handset.phone, run);

    expect(await findOpenRun(handset.phone, service)).toBeNull();
    expect(await runsOnServer(service)).toEqual([]);
  });

  test('with a scan cannot be discarded', async () => {
    const { handset, service, run, scan } = await openOrder({ offline: true });
    await scan('GLOVES');

    await discardRun(handset.phone, run);

    expect(await findOpenRun(handset.phone, service)).toEqual(run);
  });

  test('of an empty bin reaches the server when it is closed', async () => {
    const { handset, service, run } = await openCount('B2');

    await closeRun(handset.phone, run);
    await handset.sync();

    expect(await runsOnServer(service)).toEqual([{ name: 'B2', complete: true }]);
  });

  test('is started with the bins of the list as suggestions', async () => {
    const { handset, service } = await operatorOf('inventory', STOCK);

    const [bin] = await questionsAtRunStart(handset.phone, service);

    expect(bin.suggestions).toEqual(['B2', 'Ü1']);
  });
});

describe('a correction', () => {
  test('sets a line to the units given, whatever packs were scanned', async () => {
    const { scan, correct, contents } = await openCount('Ü1');
    await scan('BOX');
    await scan('BOLTS');

    await correct('BOLTS', '27');

    expect((await contents()).lines).toMatchObject([{ name: 'Bolts', units: 27 }]);
  });

  test('made offline leaves the replaced scan on the server, voided with the reason', async () => {
    const { handset, service, scan, correct } = await openOrder({ offline: true });
    const [{ scan: replaced }] = await scan('GLOVES');
    await correct('GLOVES', '3');

    await handset.goOnline();

    const voided = (await scansOnServer(server, service)).filter((stored) => stored.voided);
    expect(voided).toMatchObject([
      { id: replaced.id, voided: { reason: 'Line corrected on the phone' } },
    ]);
  });

  test('that is refused leaves the line as it was', async () => {
    const { scan, correct, contents } = await openOrder();
    await scan('CLIPS', { quantity: '24' });

    const { scan: refused } = await correct('CLIPS', '20');

    expect(refused.reason).toBe('Sold in multiples of 12');
    expect((await contents()).lines).toMatchObject([{ units: 24 }]);
  });

  test('leaves the line that the same item has at another price', async () => {
    const { handset, run, scan, contents, saveRows } = await openOrder();
    await scan('GLOVES');
    await saveRows([row('GLOVES', 'Gloves', { price: '21.00' })]);
    await handset.sync();
    await scan('GLOVES');

    await removeLine(handset.phone, run, 'GLOVES', '19.99');

    expect((await contents()).total).toBe('21.00');
  });

  test('that removes a line takes it out of the total', async () => {
    const { handset, run, scan, contents } = await openOrder();
    await scan('CLIPS');
    await scan('GLOVES');
    await scan('GLOVES');

    await removeLine(handset.phone, run, 'GLOVES');

    expect(await contents()).toMatchObject({ lines: [{ name: 'Clips' }], total: '4.20' });
  });
});

describe('progress', () => {
  test("of a count is that of its bin's items, in any letter case", async () => {
    const { run, scan, progress } = await openCount('ü1');
    await scan('BOX');
    await scan('WASHERS');

    expect(await progress(run)).toMatchObject({
      found: 1,
      expected: 2,
      rowsLeft: [{ response: 'Nuts' }],
    });
  });

  test('at a gate expects only the tickets that are valid today', async () => {
    const { progress } = await operatorOf('tickets', [
      row('T1', 'Ada'),
      { ...row('T2', 'Refunded'), status: 'invalid' },
      row('T3', 'Ben', { validFrom: '2999-01-01' }),
      row('T4', 'Cleo', { validUntil: '2001-01-01' }),
    ]);

    expect((await progress()).expected).toBe(1);
  });

  test('counts a ticket once, however many gates let it in', async () => {
    const { admin, handset, service, progress } = await operatorOf('tickets', manyRows(3));
    await handset.goOffline();
    await handset.scan(service, 'T0');
    await progress();
    await admin.scan(service, 'T0');
    await admin.scan(service, 'T1');

    await handset.goOnline();

    expect(await progress()).toMatchObject({ found: 2, expected: 3 });
  });

  test('goes back when a scan is undone', async () => {
    const { handset, service, progress } = await operatorOf('tickets', manyRows(3));
    const { id } = await handset.scan(service, 'T0');
    await progress();

    await undoScan(handset.phone, id);

    expect((await progress()).found).toBe(0);
  });

  test('follows a list that grows past what is read at once', async () => {
    const { handset, saveRows, progress } = await operatorOf('tickets', [row('VIP', 'Ada')]);
    await progress();
    await saveRows(manyRows(1000));

    await handset.sync();

    expect((await progress()).expected).toBe(1001);
  });
});

describe('finding by name', () => {
  const GUESTS = [
    row('T1', 'Mesut Özil', { type: 'Weekend' }),
    row('T2', 'Ada "100%" [Lind]', { type: 'Day' }),
  ];

  test.each([
    ['words in any order and letter case', 'özil, MES', ['T1']],
    ['a part of the code', 't2', ['T2']],
    ['a cell', 'weekend', ['T1']],
    ['quotes and brackets as they are', '"100%" [lind]', ['T2']],
    ['nothing for a wildcard', '*', []],
    ["nothing for a column's name", 'type', []],
  ])('finds %s', async (title, text, values) => {
    const { handset, service } = await operatorOf('tickets', GUESTS);
    await handset.goOffline();

    const found = await findByName(handset.phone, service, text);

    expect(found.map(({ value }) => value)).toEqual(values);
  });

  test('stops at a short list', async () => {
    const { handset, service } = await operatorOf('tickets', manyRows(100));

    expect(await findByName(handset.phone, service, 'guest')).toHaveLength(MOST_ROWS_FOUND);
  });

  test('does not let a used ticket in again', async () => {
    const { handset, service } = await operatorOf('tickets', GUESTS);
    await handset.scan(service, 'T1');
    const [found] = await findByName(handset.phone, service, 'mesut');

    const [{ scan }] = await saveReads(handset.phone, { service, mode: 'single' }, [
      readOfRow(found),
    ]);

    expect(scan).toMatchObject({ result: 'duplicate', captureType: 'manual' });
  });
});
