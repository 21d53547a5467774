import { questionsToAsk } from '@scanstead/core/answers.js';
import { questionsAtRunEnd } from '@scanstead/core/runLines.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { at, CONNECTIONS, PICTURE, row, serverWithClock, setUpUse } from './workday.js';

const server = serverWithClock();

describe.each(CONNECTIONS)('asset tracking, %s', (connection) => {
  const seen = {};
  let day;

  beforeAll(async () => {
    const rows = [
      row('A17', 'Drill'),
      row('SN-884', '', { sameAs: 'A17' }),
      row('A18', 'Ladder'),
      row('A19', 'Saw'),
    ];
    day = await setUpUse(server, { use: 'assets', rows, connection });
    const [store, yard] = [await day.phoneAt('Store'), await day.phoneAt('Yard')];
    at('03-01 08:00');
    await store.startRun({ direction: 'Out', holder: 'Crew 1', dueInDays: '2' });
    seen.lent = await store.scanBatch(['A17', 'A18']);
    await store.closeRun();
    at('03-02 08:00');
    await yard.startRun({ direction: 'Out', holder: 'Crew 2' });
    seen.taken = await yard.scan('SN-884');
    await store.startRun({ direction: 'In' });
    await store.answer(await store.scan('A18'), { condition: 'Damaged', damagePhoto: PICTURE });
    at('03-04 08:00');
  });

  test('assets go out to a holder with a due day', () => {
    expect(seen.lent.map(({ result }) => result)).toEqual(['valid', 'valid']);
    expect(day.card(seen.lent[0])).toEqual({
      title: 'Drill',
      headline: 'Out to Crew 1',
      facts: [{ label: 'Due', value: '3 March' }],
    });
  });

  test('an asset that is out is refused under its other code too', () => {
    expect(seen.taken).toMatchObject({ result: 'invalid', reason: 'With Crew 1 since 1 March' });
  });

  test('damage requires a photo', () => {
    const asked = questionsToAsk(day.service.questions, [
      { questionId: 'condition', value: 'Damaged' },
    ]);
    expect(asked.at(-1)).toMatchObject({ type: 'photo', required: true });
  });

  test('the report says what is overdue, back and never seen', async () => {
    expect((await day.report()).rows).toMatchObject([
      { code: 'A17', status: 'Overdue', holder: 'Crew 1', daysOverdue: 1 },
      { code: 'A18', status: 'In', holder: '', condition: 'Damaged' },
      { code: 'A19', status: 'Never seen' },
    ]);
  });

  test('nothing is overdue on the day that it is due', async () => {
    expect((await day.report({ to: '2027-03-03' })).figures).toMatchObject({ out: 1, overdue: 0 });
  });

  test("one asset's history is found by either of its codes", async () => {
    const { rows } = await day.report({ view: 'log', code: 'SN-884' });
    expect(rows).toMatchObject([{ status: 'Invalid' }, { status: 'Valid', holder: 'Crew 1' }]);
  });
});

test('a hand-over that uploads after a later one is no conflict', async () => {
  const day = await setUpUse(server, { use: 'assets', rows: [row('A17', 'Drill')] });
  const [van, store] = [await day.phoneAt('Van'), await day.phoneAt('Store')];
  await van.handset.goOffline();
  at('03-01 08:00');
  await van.read(['A17'], { input: { direction: 'Out', holder: 'Crew 1' } });
  at('03-02 08:00');
  await store.startRun({ direction: 'Out', holder: 'Crew 2' });
  await store.scan('A17');

  await van.handset.goOnline();

  expect((await day.report({ view: 'log' })).rows).toMatchObject([
    { status: 'Valid' },
    { status: 'Valid' },
  ]);
  expect((await day.report()).rows).toMatchObject([{ holder: 'Crew 2' }]);
});

describe.each(CONNECTIONS)('logistics, %s', (connection) => {
  const [P1, P2, P3, P4] = ['11', '28', '35', '42'].map((ending) => `0952000000000000${ending}`);
  const askedAtEnd = (stage, missing) =>
    questionsAtRunEnd(day.service, { input: { stage }, missing }).map(({ id }) => id);
  const seen = {};
  let day;

  beforeAll(async () => {
    const rows = [
      ...[P1, P2, P3].map((parcel) => row(parcel, 'Lind', { route: 'R1' })),
      row(P4, 'Berg', { route: 'R2' }),
    ];
    day = await setUpUse(server, { use: 'logistics', rows, connection });
    const driver = await day.phoneAt('Van');
    at('03-01 07:00');
    await driver.startRun({ route: 'R1', stage: 'Load' });
    seen.first = await driver.scan(`]C100${P1}`);
    seen.afterFirst = await driver.progress();
    seen.batch = await driver.scanBatch([P1, P2, P4]);
    seen.afterBatch = await driver.progress();
    await driver.closeRun({ missingReason: 'Not at the dock' });
    at('03-01 10:00');
    await driver.startRun({ route: 'R1', stage: 'Deliver' });
    seen.delivered = await driver.scanBatch([P1, P2]);
    await driver.closeRun({ signature: PICTURE });
  });

  test('a GS1-128 label finds its parcel', () => {
    expect(seen.first).toMatchObject({ result: 'valid', code: P1 });
  });

  test('a batch tells a repeat, a new parcel and one of another route apart', () => {
    expect(seen.batch).toMatchObject([
      { result: 'duplicate' },
      { result: 'valid' },
      { result: 'invalid', reason: 'Belongs to R2' },
    ]);
  });

  test('progress counts the loaded parcels of the route', () => {
    expect([seen.afterFirst, seen.afterBatch]).toMatchObject([
      { found: 1, expected: 3 },
      { found: 2, expected: 3 },
    ]);
  });

  test('closing a load lists what is missing and asks why', () => {
    expect(seen.afterBatch.rowsLeft).toMatchObject([{ value: P3 }]);
    expect(askedAtEnd('Load', 1)).toEqual(['missingReason']);
  });

  test('closing a complete load asks nothing', () => {
    expect(askedAtEnd('Load', 0)).toEqual([]);
  });

  test('loaded parcels are delivered against one signature', () => {
    expect(seen.delivered.map(({ result }) => result)).toEqual(['valid', 'valid']);
    expect(askedAtEnd('Deliver', 1)).toEqual(['signature']);
  });

  test('the signature is shown with both parcels', async () => {
    const [first, second, third] = (await day.report({ view: 'delivery' })).rows;
    expect([second.signature, third.signature]).toEqual([first.signature, null]);
    expect((await fetch(new URL(first.signature, server.url))).status).toBe(200);
  });

  test('the report compares each route with the manifest', async () => {
    expect((await day.report()).rows).toEqual([
      { label: 'R1', expected: 3, loaded: 2, delivered: 2, missing: 1, wrongRoute: 1 },
      { label: 'R2', expected: 1, loaded: 0, delivered: 0, missing: 0, wrongRoute: 0 },
    ]);
  });

  test('the missing parcel is named with the reason', async () => {
    expect((await day.report({ view: 'missing' })).rows).toMatchObject([
      { code: P3, missingReason: 'Not at the dock' },
    ]);
  });
});
