import { beforeAll, describe, expect, test } from 'vitest';
import { at, CONNECTIONS, instant, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();

async function workplace(connection) {
  const rows = ['E1', 'E2', 'E3'].map((badge) => row(badge, `Wearer of ${badge}`));
  const firm = await setUpUseCase(server, { use: 'attendance', rows, connection });
  return { ...firm, clock: await firm.phoneAt('Clock') };
}

describe.each(CONNECTIONS)('at a clock that is %s', (connection) => {
  async function clockedInAt(moment) {
    const firm = await workplace(connection);
    await firm.clock.scanAt(moment, 'E1');
    return firm;
  }

  test('the first scan is an In', async () => {
    const { clock } = await workplace(connection);

    expect(await clock.scanAt('03-27 22:00', 'E1')).toMatchObject({
      result: 'valid',
      details: { direction: 'in' },
    });
  });

  test('a repeat after 20 seconds is ignored', async () => {
    const { clock } = await clockedInAt('03-27 22:00');
    at('03-27 22:00', 20);

    expect(await clock.scan('E1')).toMatchObject({ result: 'duplicate', reason: 'Already in' });
  });

  test('the next scan is an Out', async () => {
    const { clock } = await clockedInAt('03-27 22:00');

    const { details } = await clock.scanAt('03-28 06:00', 'E1');

    expect(details).toEqual({ direction: 'out', since: instant('03-27 22:00') });
  });

  test('a scan after an In has lapsed is another In', async () => {
    const { clock } = await clockedInAt('03-27 09:00');

    expect((await clock.scanAt('03-28 09:00', 'E1')).details.direction).toBe('in');
  });

  test("the morning's scan is an In once yesterday's forgotten clock-in was added", async () => {
    const { clock, addMissedScan } = await clockedInAt('03-01 17:00');
    await addMissedScan('E1', '03-01 09:00', { direction: 'In' });

    expect((await clock.scanAt('03-02 08:00', 'E1')).details.direction).toBe('in');
  });
});

test('someone who clocked in at 22:00 is in now after midnight', async () => {
  const { clock, report } = await workplace();
  await clock.scanAt('03-01 22:00', 'E1');

  at('03-02 01:00');

  expect(await report()).toMatchObject({
    figures: { inNow: 1, absent: 2 },
    rows: [{ code: 'E1', status: 'In now' }],
  });
});

test("adding a forgotten clock-in mends that shift and the next day's", async () => {
  const { clock, addMissedScan, report } = await workplace();
  for (const moment of ['03-01 17:00', '03-02 08:00', '03-02 15:00']) {
    await clock.scanAt(moment, 'E1');
  }

  await addMissedScan('E1', '03-01 09:00', { direction: 'In' });

  expect((await report({ from: '2027-03-01' })).rows).toMatchObject([
    { inAt: instant('03-02 08:00'), minutes: 420 },
    { inAt: instant('03-01 09:00'), minutes: 480 },
  ]);
});

test('adding both ends of a forgotten shift leaves the next shift as it was', async () => {
  const { clock, addMissedScan, report } = await workplace();
  for (const moment of ['03-02 08:00', '03-02 15:00']) await clock.scanAt(moment, 'E1');
  await addMissedScan('E1', '03-01 18:00', { direction: 'In' });

  await addMissedScan('E1', '03-01 20:00', { direction: 'Out' });

  expect((await report({ from: '2027-03-01' })).rows).toMatchObject([
    { minutes: 420 },
    { minutes: 120 },
  ]);
});

describe.each(CONNECTIONS)('the report of a weekend that was scanned %s', (connection) => {
  const SATURDAY = { from: '2027-03-27', to: '2027-03-27' };
  let report;

  async function workWeekend() {
    const { clock, ...firm } = await workplace(connection);
    await clock.scanAt('03-27 09:00', 'E2');
    await clock.scanAt('03-27 22:00', 'E1');
    await clock.scanAt('03-28 06:00', 'E1');
    await clock.scanAt('03-28 09:00', 'E2');
    return firm;
  }

  beforeAll(async () => {
    ({ report } = await workWeekend());
  });

  test('has seven hours for the night in which the clocks went forward', async () => {
    expect((await report(SATURDAY)).rows[0]).toMatchObject({ code: 'E1', minutes: 420 });
  });

  test('invents no hours for a missing clock-out', async () => {
    expect((await report(SATURDAY)).rows[1]).toMatchObject({
      status: 'Missing clock-out',
      minutes: null,
    });
  });

  test('has someone who never clocked in as absent', async () => {
    expect((await report({ ...SATURDAY, view: 'absent' })).rows).toMatchObject([{ code: 'E3' }]);
  });

  test('completes and marks the shift whose clock-out the admin adds', async () => {
    const firm = await workWeekend();

    await firm.addMissedScan('E2', '03-27 17:00', { direction: 'Out' });

    const { table, figures } = await firm.report(SATURDAY);
    const { cells, correction } = table.rows[1];
    expect(cells).toMatchObject({ code: 'E2', minutes: 480 });
    expect(correction).toMatch(/^Entered by hand by .+, 2027-03-28 09:00: Forgot to scan$/);
    expect(figures.minutes).toBe(900);
  });
});

test('hours by person are in the order of the names, whatever their letter case', async () => {
  const { clock, saveRows, report } = await workplace();
  await saveRows([row('E1', 'Park'), row('E2', 'de Vries')]);
  at('03-01 09:00');

  await clock.scanBatch(['E1', 'E2']);

  expect((await report({ view: 'people' })).rows).toMatchObject([{ code: 'E2' }, { code: 'E1' }]);
});
