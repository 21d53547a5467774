import { describe, expect, test } from 'vitest';
import { at, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();
const MONDAY = { from: '2027-03-01', to: '2027-03-01' };
const TUESDAY = { from: '2027-03-02', to: '2027-03-02' };

describe.each([
  ['tickets', 'noShows'],
  ['assets', 'neverSeen'],
  ['logistics', 'expected'],
  ['attendance', 'absent'],
  ['patrols', 'missed', { rounds: 1, roundMinutes: 1440 }],
  ['priceAudits', 'notChecked'],
])('in %s, a row that is added on Tuesday', (use, figure, settings) => {
  async function figureOf(day) {
    const { saveRows, report } = await setUpUseCase(server, { use, settings, rows: [row('OLD')] });
    at('03-02 08:00');
    await saveRows([row('OLD', 'Renamed'), row('NEW')]);
    at('03-03 08:00');
    return (await report(day)).figures[figure];
  }

  test(`is not among Monday's ${figure}`, async () => {
    expect(await figureOf(MONDAY)).toBe(1);
  });

  test(`is among Tuesday's ${figure}`, async () => {
    expect(await figureOf(TUESDAY)).toBe(2);
  });
});

describe('a checkpoint that is taken out of use on Tuesday', () => {
  async function retiredCheckpoint() {
    const settings = { firstRoundAt: '20:00', rounds: 2 };
    const site = await setUpUseCase(server, {
      use: 'patrols',
      settings,
      rows: [row('C1', 'Gate')],
    });
    await (await site.phoneAt('Guard')).scanAt('03-01 20:30', 'C1');
    at('03-02 08:00');
    await site.saveRows([row('C1', 'Gate', {}, 'invalid')]);
    at('03-03 08:00');
    return site;
  }

  test("leaves Monday's rounds as they were", async () => {
    const { report } = await retiredCheckpoint();

    expect((await report(MONDAY)).figures).toMatchObject({ due: 2, scanned: 1, missed: 1 });
  });

  test('is due no more', async () => {
    const { report } = await retiredCheckpoint();

    expect((await report(TUESDAY)).figures.due).toBe(0);
  });
});

test('a patrol misses no rounds while it is archived', async () => {
  const site = await setUpUseCase(server, { use: 'patrols', rows: [row('C1', 'Gate')] });
  at('03-01 04:00');
  await site.changeService({ archived: true });
  at('03-02 00:00');

  await site.changeService({ archived: false });

  expect((await site.report(MONDAY)).figures.missed).toBe(2);
});

describe('an overdue asset that is written off', () => {
  async function writtenOff() {
    const store = await setUpUseCase(server, { use: 'assets', rows: [row('A17', 'Drill')] });
    const loan = { direction: 'Out', holder: 'Crew 1', dueInDays: '1' };
    await (await store.phoneAt('Store')).runAt('03-01 08:00', loan, ['A17']);
    at('03-09 08:00');
    await store.saveRows([row('A17', 'Drill', {}, 'invalid')]);
    return store;
  }

  test('is no longer out or overdue', async () => {
    const { report } = await writtenOff();

    expect((await report()).figures).toMatchObject({ out: 0, overdue: 0 });
  });

  test('was still out on Monday', async () => {
    const { report } = await writtenOff();

    expect((await report(MONDAY)).figures.out).toBe(1);
  });

  test('keeps its name and holder once its row is deleted', async () => {
    const { admin, service, report } = await writtenOff();

    await admin.post(`/databases/${service.databaseId}/values/delete`, { values: ['A17'] });

    expect((await report()).rows).toMatchObject([
      { name: 'Drill', status: 'No longer listed', holder: 'Crew 1' },
    ]);
  });
});

test('an item that was counted right stays correct once it is discontinued', async () => {
  const cells = { bin: 'A1', expected: '4' };
  const store = await setUpUseCase(server, { use: 'inventory', rows: [row('GLUE', '', cells)] });
  await (await store.phoneAt('Store')).runAt('03-01 08:00', { bin: 'A1' }, [['GLUE', '4']]);

  await store.saveRows([row('GLUE', '', cells, 'invalid')]);

  expect(await store.report()).toMatchObject({
    figures: { differences: 0 },
    rows: [{ status: 'Correct' }],
  });
});
