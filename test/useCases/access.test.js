import { beforeAll, describe, expect, test } from 'vitest';
import { at, CONNECTIONS, instant, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();
const IN = { input: { direction: 'In' } };
const OUT = { input: { direction: 'Out' } };

async function lab(connection) {
  const rows = [
    row('B1', 'Ada', { zones: 'Office, lab' }),
    row('B2', 'Ben', { zones: 'Office' }),
    row('B3', 'Cem', { zones: 'Lab', validUntil: '28/02/2027' }),
  ];
  const settings = { zone: 'Lab', days: 'Mon–Fri', opensAt: '7:00', closesAt: '7 pm' };
  const site = await setUpUseCase(server, { use: 'access', settings, rows, connection });
  return { ...site, door: await site.phoneAt('Lab door') };
}

describe.each(CONNECTIONS)('a door that is %s', (connection) => {
  test.each([
    ['admits a badge with its zone', '08:00', 'B1', { result: 'valid' }],
    ['refuses a badge without it', '08:05', 'B2', { result: 'invalid', reason: 'No Lab access' }],
    [
      'refuses an expired badge',
      '08:06',
      'B3',
      { result: 'invalid', reason: 'Expired 28 February' },
    ],
    ['refuses entry after hours', '19:35', 'B1', { result: 'invalid', reason: 'Outside hours' }],
  ])('%s', async (title, time, badge, verdict) => {
    const { door } = await lab(connection);

    expect(await door.scanAt(`03-01 ${time}`, badge, IN)).toMatchObject(verdict);
  });

  test.each([
    [
      'refuses a badge that is inside',
      '08:01',
      IN,
      { result: 'invalid', reason: 'Inside since 08:00' },
    ],
    ['lets a badge out after hours', '19:30', OUT, { result: 'valid' }],
  ])('%s', async (title, time, capture, verdict) => {
    const { door } = await lab(connection);
    await door.scanAt('03-01 08:00', 'B1', IN);

    expect(await door.scanAt(`03-01 ${time}`, 'B1', capture)).toMatchObject(verdict);
  });
});

describe.each(CONNECTIONS)('the report of two days that were scanned %s', (connection) => {
  let report;

  beforeAll(async () => {
    const { door, ...site } = await lab(connection);
    await door.scanAt('03-01 08:00', 'B1', IN);
    await door.scanAt('03-01 08:01', 'B1', IN);
    await door.scanAt('03-01 08:05', 'B2', IN);
    await door.scanAt('03-01 08:06', 'B3', IN);
    await door.scanAt('03-01 19:30', 'B1', OUT);
    await door.scanAt('03-01 19:35', 'B1', IN);
    await door.scanAt('03-02 09:00', 'B1', IN);
    report = site.report;
  });

  test('has the fire roll as it stood at noon', async () => {
    const { rows } = await report({ at: instant('03-01 12:00') });
    expect(rows).toMatchObject([{ name: 'Ada', time: instant('03-01 08:00') }]);
  });

  test('has nobody inside in the evening, after four refusals', async () => {
    const { figures } = await report({ at: instant('03-01 20:00') });
    expect(figures).toMatchObject({ inside: 0, refusals: 4, conflicts: 0 });
  });

  test('pairs each entry with its exit', async () => {
    expect((await report({ view: 'visits' })).rows).toMatchObject([
      { inAt: instant('03-02 09:00'), outAt: null, status: 'Inside' },
      { inAt: instant('03-01 08:00'), outAt: instant('03-01 19:30'), status: 'Left' },
    ]);
  });
});

describe('a door that uploads late', () => {
  async function afterOfflineEntry() {
    const day = await setUpUseCase(server, { use: 'access', rows: [row('B1', 'Ada')] });
    const [back, front] = [await day.phoneAt('Back'), await day.phoneAt('Front')];
    await back.handset.goOffline();
    at('03-01 08:00');
    await back.read(['B1'], IN);
    return { day, back, front };
  }

  test('is in no conflict with an entry that was made hours later', async () => {
    const { day, back, front } = await afterOfflineEntry();
    at('03-01 12:00');
    await back.read(['B1'], OUT);
    at('03-01 13:00');
    await front.scan('B1', IN);

    await back.handset.goOnline();

    expect((await day.report()).figures).toMatchObject({ conflicts: 0, inside: 1 });
  });

  test('is in conflict when the badge got in at another door two minutes later', async () => {
    const { day, back, front } = await afterOfflineEntry();
    at('03-01 08:02');
    await front.scan('B1', IN);

    await back.handset.goOnline();

    expect((await day.report()).figures.conflicts).toBe(1);
  });
});
