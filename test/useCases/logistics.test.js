import { questionsAtRunEnd } from '@scanstead/core/useCases/runLines.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { at, CONNECTIONS, PICTURE, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();
const [P1, P2, P3, P4] = ['11', '28', '35', '42'].map((ending) => `0952000000000000${ending}`);
const LOAD = { route: 'R1', stage: 'Load' };
const DELIVER = { route: 'R1', stage: 'Deliver' };
const SIGNED = { signature: PICTURE };

async function depot(connection) {
  const rows = [
    ...[P1, P2, P3].map((parcel) => row(parcel, 'Lind', { route: 'R1' })),
    row(P4, 'Berg', { route: 'R2' }),
  ];
  const firm = await setUpUseCase(server, { use: 'logistics', rows, connection });
  at('03-01 07:00');
  return { ...firm, driver: await firm.phoneAt('Van') };
}

/** P1 and P2 are loaded, and P1 is signed for at the first stop. */
async function afterFirstStop(connection) {
  const firm = await depot(connection);
  await firm.driver.runAt('03-01 07:00', LOAD, [P1, P2, P4], { missingReason: 'Not at the dock' });
  await firm.driver.runAt('03-01 10:00', DELIVER, [P1], SIGNED);
  at('03-01 11:00');
  return firm;
}

describe.each(CONNECTIONS)('for a driver who is %s', (connection) => {
  async function loading() {
    const { driver } = await depot(connection);
    await driver.startRun(LOAD);
    return driver;
  }

  async function atSecondStop() {
    const firm = await afterFirstStop(connection);
    await firm.driver.startRun(DELIVER);
    return firm;
  }

  test('a GS1-128 label finds its parcel', async () => {
    const driver = await loading();

    expect(await driver.scan(`]C100${P1}`)).toMatchObject({ result: 'valid', code: P1 });
  });

  test('a batch tells a repeat, a new parcel and one of another route apart', async () => {
    const driver = await loading();
    await driver.scan(P1);

    expect(await driver.scanBatch([P1, P2, P4])).toMatchObject([
      { result: 'duplicate' },
      { result: 'valid' },
      { result: 'invalid', reason: 'Belongs to R2' },
    ]);
  });

  test("progress counts the route's loaded parcels, and lists the rest", async () => {
    const driver = await loading();

    await driver.scanBatch([P1, P2, P4]);

    expect(await driver.progress()).toMatchObject({
      found: 2,
      expected: 3,
      rowsLeft: [{ value: P3 }],
    });
  });

  test("the second stop does not miss the first one's parcel", async () => {
    const { driver } = await atSecondStop();

    await driver.scan(P2);

    expect(await driver.progress()).toMatchObject({
      found: 1,
      expected: 2,
      rowsLeft: [{ value: P3 }],
    });
  });

  test.each([
    ['a loaded parcel is delivered', P2, { result: 'valid', warning: '' }],
    ['a delivered parcel says so', P1, { result: 'duplicate', reason: 'Already delivered' }],
    ['a parcel that was never loaded warns', P3, { result: 'valid', warning: 'Was never loaded' }],
  ])('at the second stop, %s', async (title, parcel, verdict) => {
    const { driver } = await atSecondStop();

    expect(await driver.scan(parcel)).toMatchObject(verdict);
  });

  test('a parcel whose stop was cancelled is delivered later', async () => {
    const { driver } = await atSecondStop();
    await driver.scan(P2);
    await driver.cancelRun();
    await driver.startRun(DELIVER);

    expect((await driver.scanAt('03-01 16:00', P2)).result).toBe('valid');
  });

  test("the next day's route is 1 of 1", async () => {
    const { driver } = await afterFirstStop(connection);
    await driver.runAt('03-01 11:00', DELIVER, [P2], SIGNED);
    at('03-02 07:00');
    await driver.startRun(LOAD);

    await driver.scan(P3);

    expect(await driver.progress()).toMatchObject({ found: 1, expected: 1 });
  });
});

test.each([
  ['a load with a parcel missing asks why', 'Load', 1, ['missingReason']],
  ['a complete load asks nothing', 'Load', 0, []],
  ['a delivery asks for one signature', 'Deliver', 1, ['signature']],
])('closing %s', async (title, stage, missing, asked) => {
  const { service } = await setUpUseCase(server, { use: 'logistics' });

  expect(questionsAtRunEnd(service, { input: { stage }, missing }).map(({ id }) => id)).toEqual(
    asked,
  );
});

test('a parcel is not delivered until it is signed for', async () => {
  const { driver, report } = await afterFirstStop();
  await driver.startRun(DELIVER);

  await driver.scan(P2);

  const { figures, rows } = await report({ view: 'delivery' });
  expect([figures.delivered, rows[1].status]).toEqual([1, 'Not signed for yet']);
});

test('a parcel keeps its own signature when another phone, offline, delivers it again', async () => {
  const { driver, phoneAt, report } = await depot();
  const other = await phoneAt('Second van');
  await other.startRun(DELIVER);
  await other.handset.goOffline();
  const firstStop = await driver.runAt('03-01 10:00', DELIVER, [P1], SIGNED);
  at('03-01 11:00');
  await other.read([P1]);

  await other.closeRun(SIGNED);

  expect((await report({ view: 'delivery' })).rows[0].signature).toContain(firstStop.id);
});

test('a parcel that came back is missing from a later load that lacks it', async () => {
  const { driver, report } = await afterFirstStop();

  await driver.runAt('03-02 07:00', LOAD, [P3], { missingReason: 'Lost' });

  expect((await report({ view: 'missing' })).rows).toMatchObject([
    { code: P2, missingReason: 'Lost' },
  ]);
});

test("tomorrow's parcel is not missing from today's load", async () => {
  const { saveRows, report } = await afterFirstStop();

  await saveRows([row('P9', 'Sato', { route: 'R1' })]);

  expect((await report({ view: 'missing' })).rows).toMatchObject([{ code: P3 }]);
});

test("a voided scan marks its parcel's line, not the route", async () => {
  const { driver, report } = await depot();
  await driver.startRun(LOAD);

  await driver.undo(await driver.scan(P1));

  const marksIn = async (view) =>
    (await report({ view })).table.rows.map(({ correction }) => correction !== '');
  expect(await marksIn('loading')).toEqual([true, false, false, false]);
  expect(await marksIn('routes')).toEqual([false, false]);
});

describe.each(CONNECTIONS)('the report of two days that were scanned %s', (connection) => {
  const MONDAY = { from: '2027-03-01', to: '2027-03-01' };
  let report;

  beforeAll(async () => {
    const { driver, ...firm } = await depot(connection);
    await driver.runAt('03-01 07:00', LOAD, [P1, P2, P4], { missingReason: 'Not at the dock' });
    await driver.runAt('03-01 10:00', DELIVER, [P1, P2], SIGNED);
    await driver.runAt('03-02 07:00', LOAD, [P3]);
    report = firm.report;
  });

  test('shows the signature with both parcels', async () => {
    const [first, second, third] = (await report({ view: 'delivery' })).rows;
    expect([second.signature, third.signature]).toEqual([first.signature, null]);
    expect((await fetch(new URL(first.signature, server.url))).status).toBe(200);
  });

  test('compares each route with the manifest', async () => {
    expect((await report(MONDAY)).rows).toEqual([
      { label: 'R1', expected: 3, loaded: 2, delivered: 2, missing: 1, wrongRoute: 1 },
      { label: 'R2', expected: 1, loaded: 0, delivered: 0, missing: 0, wrongRoute: 0 },
    ]);
  });

  test('names the missing parcel with the reason', async () => {
    expect((await report({ ...MONDAY, view: 'missing' })).rows).toMatchObject([
      { code: P3, missingReason: 'Not at the dock' },
    ]);
  });

  test("expects none of Monday's deliveries on Tuesday", async () => {
    expect((await report({ from: '2027-03-02' })).rows[0]).toMatchObject({
      expected: 1,
      loaded: 1,
      missing: 0,
    });
  });
});

test.each([
  ['03-01 09:00', 'duplicate'],
  ['03-02 07:00', 'valid'],
])('after a load outside any run on 03-01, another at %s is %s', async (moment, result) => {
  const { addMissedScan } = await depot();
  at('03-03 08:00');
  await addMissedScan(P1, '03-01 07:00', LOAD);

  expect(await addMissedScan(P1, moment, LOAD)).toMatchObject({ result });
});

test('a delivery carries no mark of the stop that was cancelled the day before', async () => {
  const { driver, report } = await afterFirstStop();
  await driver.startRun(DELIVER);
  await driver.scan(P2);
  await driver.cancelRun();

  await driver.runAt('03-02 10:00', DELIVER, [P2], SIGNED);

  expect((await report({ view: 'delivery', code: P2 })).table.rows).toMatchObject([
    { cells: { status: 'Delivered' }, correction: '' },
  ]);
});
