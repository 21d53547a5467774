import { beforeAll, describe, expect, test } from 'vitest';
import { at, CONNECTIONS, instant, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();
const NIGHT = { from: '2027-03-01', to: '2027-03-01' };
const NEAR = { place: { lat: 52.5201, lng: 13.405 } };
const FAR = { place: { lat: 52.522, lng: 13.405 } };

async function site(connection, schedule) {
  const rows = [
    row('C1', 'Gate'),
    row('C2', 'Dock', { lat: '52.5200', lng: '13,4050', radius: '50' }),
    row('C3', 'Roof'),
  ];
  const settings = { firstRoundAt: '22:00', roundMinutes: 120, rounds: 3, ...schedule };
  const firm = await setUpUseCase(server, { use: 'patrols', settings, rows, connection });
  return { ...firm, guard: await firm.phoneAt('Guard') };
}

describe.each(CONNECTIONS)('for a guard who is %s', (connection) => {
  test.each([
    ['from 11 m away is on site', NEAR, { warning: '', details: { distanceM: 11 } }],
    ['from 222 m away is kept with a warning', FAR, { warning: '222 m away' }],
  ])('a scan %s', async (title, capture, verdict) => {
    const { guard } = await site(connection);

    expect(await guard.scanAt('03-01 22:10', 'C2', capture)).toMatchObject({
      result: 'valid',
      ...verdict,
    });
  });

  test('a scan with no fix says so', async () => {
    const { guard, card } = await site(connection);

    expect(card(await guard.scanAt('03-01 22:05', 'C1')).facts).toEqual([
      { label: 'Location', value: 'No location' },
    ]);
  });

  test.each([
    ["Friday's rounds run into Saturday", '03-06 01:00', ''],
    ['Saturday has none', '03-06 23:00', 'No round is due now'],
  ])('with rounds on weekdays, %s', async (title, moment, warning) => {
    const { guard } = await site(connection, { days: 'Mon-Fri' });

    expect((await guard.scanAt(moment, 'C1')).warning).toBe(warning);
  });
});

test('a week of weekday rounds has none at the weekend', async () => {
  const { report } = await site('online', { days: 'Mon-Fri' });

  at('03-08 12:00');

  expect((await report({ from: '2027-03-01' })).table.total).toBe(15);
});

test('an on-site scan is not undone by a later one from far away', async () => {
  const { guard, report } = await site();
  await guard.scanAt('03-01 22:10', 'C2', NEAR);

  await guard.scanAt('03-01 22:40', 'C2', FAR);

  expect((await report({ view: 'checkpoints', code: 'C2' })).rows).toMatchObject([
    { status: 'Scanned', location: '11 m away' },
  ]);
});

test('a checkpoint with a place that was scanned with no fix has its own status', async () => {
  const { guard, report } = await site();

  await guard.scanAt('03-01 22:10', 'C2');

  expect(await report({ view: 'checkpoints', code: 'C2' })).toMatchObject({
    figures: { noLocation: 1, offSite: 0 },
    rows: [{ status: 'No location' }],
  });
});

test('an incident whose scan is undone does not count', async () => {
  const { guard, report } = await site();
  const scan = await guard.scanAt('03-01 22:15', 'C3');
  await guard.answer(scan, { incident: 'Hatch open' });

  await guard.undo(scan);

  expect((await report()).figures.incidents).toBe(0);
});

test("an undone scan marks its checkpoint's line, not the round", async () => {
  const { guard, report } = await site();

  await guard.undo(await guard.scanAt('03-01 22:15', 'C1'));

  const marksIn = async (view) =>
    (await report({ view })).table.rows.map(({ correction }) => correction !== '');
  expect(await marksIn('checkpoints')).toEqual([true, false, false]);
  expect(await marksIn('rounds')).toEqual([false]);
});

test('a new round length leaves the rounds that have begun alone', async () => {
  const { guard, changeSettings, report } = await site();
  at('03-01 22:05');
  await guard.scanBatch(['C1', 'C2']);
  await guard.scanAt('03-02 00:10', 'C3');

  await changeSettings({ roundMinutes: 180, rounds: 2 });

  at('03-02 08:00');
  expect((await report(NIGHT)).rows).toMatchObject([
    { label: '2 Mar 02:00–04:00', missed: 3 },
    { label: '2 Mar 00:00–02:00', missed: 2 },
    { label: '1 Mar 22:00–00:00', missed: 1 },
  ]);
});

test('a new round length holds from the next night on', async () => {
  const { changeSettings, report } = await site();
  at('03-01 12:00');

  await changeSettings({ roundMinutes: 180, rounds: 2 });

  at('03-02 08:00');
  expect((await report(NIGHT)).rows).toMatchObject([
    { label: '2 Mar 01:00–04:00' },
    { label: '1 Mar 22:00–01:00' },
  ]);
});

describe.each(CONNECTIONS)('the report of two nights that were scanned %s', (connection) => {
  let report;

  beforeAll(async () => {
    const { guard, ...firm } = await site(connection);
    await guard.scanAt('03-01 22:05', 'C1');
    await guard.scanAt('03-01 22:10', 'C2', NEAR);
    await guard.answer(await guard.scanAt('03-01 22:15', 'C3'), { incident: 'Hatch open' });
    await guard.scanAt('03-02 00:10', 'C1');
    await guard.scanAt('03-02 00:12', 'C2', FAR);
    await guard.scanAt('03-02 22:05', 'C1');
    report = firm.report;
  });

  test('misses nothing while its round still runs', async () => {
    expect((await report({ at: instant('03-02 00:12') })).figures).toMatchObject({
      due: 6,
      scanned: 5,
      missed: 0,
    });
  });

  test('counts what was due, scanned and missed in the first night', async () => {
    expect((await report(NIGHT)).figures).toMatchObject({
      due: 9,
      scanned: 5,
      offSite: 1,
      missed: 4,
    });
  });

  test('starts the second night afresh', async () => {
    expect((await report()).figures).toMatchObject({ due: 3, scanned: 1, missed: 0, incidents: 0 });
  });

  test('has a round without any scan too', async () => {
    expect((await report(NIGHT)).rows).toMatchObject([
      { label: '2 Mar 02:00–04:00', scanned: 0, due: 3 },
      { label: '2 Mar 00:00–02:00', scanned: 2, due: 3 },
      { label: '1 Mar 22:00–00:00', scanned: 3, due: 3 },
    ]);
  });

  test('lists an incident with its checkpoint', async () => {
    const { rows } = await report({ ...NIGHT, view: 'incidents' });
    expect(rows).toMatchObject([{ name: 'Roof', 'answer:incident': 'Hatch open' }]);
  });
});
