import { questionsToAsk } from '@scanstead/core/questions/conditions.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { questionsAtRunStart } from '../../mobile/scanning/runStart.js';
import { at, CONNECTIONS, PICTURE, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();

const TO_CREW_1 = { direction: 'Out', holder: 'Crew 1', dueInDays: '2' };
const TO_CREW_2 = { direction: 'Out', holder: 'Crew 2' };
const DAMAGED = { condition: 'Damaged', damagePhoto: PICTURE };

async function toolStore(connection) {
  const rows = [
    row('A17', 'Drill'),
    row('SN-884', '', { sameAs: 'A17' }),
    row('A18', 'Ladder'),
    row('A19', 'Saw'),
  ];
  const firm = await setUpUseCase(server, { use: 'assets', rows, connection });
  return { ...firm, store: await firm.phoneAt('Store'), yard: await firm.phoneAt('Yard') };
}

async function takeBack(keeper, moment, asset, answers) {
  at(moment);
  await keeper.startRun({ direction: 'In' });
  await keeper.answer(await keeper.scan(asset), answers);
  await keeper.closeRun();
}

async function offerToCrew2(keeper, asset) {
  at('03-05 08:00');
  await keeper.startRun(TO_CREW_2);
  return keeper.scan(asset);
}

describe.each(CONNECTIONS)('in a store that is %s', (connection) => {
  test('an asset goes out to a holder with a due day', async () => {
    const { store, card } = await toolStore(connection);
    await store.startRun(TO_CREW_1);

    expect(card(await store.scanAt('03-01 08:00', 'A17'))).toEqual({
      title: 'Drill',
      headline: 'Out to Crew 1',
      facts: [{ label: 'Due', value: '3 March' }],
    });
  });

  test('an asset that is out is refused under its other code too', async () => {
    const { store, yard } = await toolStore(connection);
    await store.runAt('03-01 08:00', TO_CREW_1, ['A17']);

    expect(await offerToCrew2(yard, 'SN-884')).toMatchObject({
      result: 'invalid',
      reason: 'With Crew 1 since 1 March',
    });
  });

  test('lending an asset that a colleague reported damaged warns', async () => {
    const { store, yard } = await toolStore(connection);
    await takeBack(store, '03-02 08:00', 'A18', DAMAGED);

    expect(await offerToCrew2(yard, 'A18')).toMatchObject({
      result: 'valid',
      warning: 'Reported damaged',
    });
  });

  test('an asset that was reported good again is lent without a warning', async () => {
    const { store, yard } = await toolStore(connection);
    await takeBack(store, '03-02 08:00', 'A18', DAMAGED);
    await takeBack(store, '03-03 08:00', 'A18', { condition: 'Good' });

    expect(await offerToCrew2(yard, 'A18')).toMatchObject({ result: 'valid', warning: '' });
  });

  test('a cancelled hand-over lent nothing', async () => {
    const { store, cancelRun } = await toolStore(connection);
    await cancelRun(await store.runAt('03-01 08:00', TO_CREW_1, ['A17']));

    expect(await offerToCrew2(store, 'A17')).toMatchObject({ result: 'valid', warning: '' });
  });
});

test('damage requires a photo', async () => {
  const { service } = await setUpUseCase(server, { use: 'assets' });

  const asked = questionsToAsk(
    service.questions,
    [{ questionId: 'condition', value: 'Damaged' }],
    service,
  );

  expect(asked.at(-1)).toMatchObject({ type: 'photo', required: true });
});

test("a hand-over suggests this phone's and colleagues' holders", async () => {
  const { store, yard, service } = await toolStore();
  await store.runAt('03-01 08:00', TO_CREW_1, ['A17']);
  await yard.runAt('03-01 09:00', TO_CREW_2, ['A18']);

  const [, holder] = await questionsAtRunStart(yard.handset.phone, service);

  expect(holder.suggestions).toEqual(['Crew 1', 'Crew 2']);
});

test('an open hand-over stays out of the figures', async () => {
  const { store, report } = await toolStore();

  await offerToCrew2(store, 'A17');

  expect((await report()).figures).toMatchObject({ out: 0, beingHandedOver: 1 });
});

describe.each(CONNECTIONS)('the report of four days that were scanned %s', (connection) => {
  let report;

  beforeAll(async () => {
    const { store, yard, ...firm } = await toolStore(connection);
    await store.runAt('03-01 08:00', TO_CREW_1, ['A17', 'A18']);
    await yard.runAt('03-02 08:00', TO_CREW_2, ['SN-884']);
    await takeBack(store, '03-02 09:00', 'A18', DAMAGED);
    at('03-04 08:00');
    report = firm.report;
  });

  test('says what is overdue, back and never seen', async () => {
    expect((await report()).rows).toMatchObject([
      { code: 'A17', status: 'Overdue', holder: 'Crew 1', daysOverdue: 1 },
      { code: 'A18', status: 'In', holder: '', condition: 'Damaged' },
      { code: 'A19', status: 'Never seen' },
    ]);
  });

  test('has nothing overdue on the day that it is due', async () => {
    expect((await report({ to: '2027-03-03' })).figures).toMatchObject({ out: 1, overdue: 0 });
  });

  test("finds one asset's history by either of its codes", async () => {
    const { rows } = await report({ view: 'log', code: 'SN-884' });
    expect(rows).toMatchObject([{ status: 'Invalid' }, { status: 'Valid', holder: 'Crew 1' }]);
  });
});

test('a hand-over that uploads after a later one flags the later', async () => {
  const day = await setUpUseCase(server, { use: 'assets', rows: [row('A17', 'Drill')] });
  const [van, store] = [await day.phoneAt('Van'), await day.phoneAt('Store')];
  await van.handset.goOffline();
  at('03-01 08:00');
  await van.read(['A17'], { input: { direction: 'Out', holder: 'Crew 1' } });
  at('03-02 08:00');
  await store.startRun({ direction: 'Out', holder: 'Crew 2' });
  await store.scan('A17');

  await van.handset.goOnline();

  expect((await day.report({ view: 'log' })).rows).toMatchObject([
    { status: 'Conflict' },
    { status: 'Valid' },
  ]);
  expect((await day.report()).rows).toMatchObject([{ holder: 'Crew 2' }]);
});

test('an admin adds a forgotten return after adding its loan', async () => {
  const { addMissedScan, report } = await toolStore();
  at('03-03 08:00');
  await addMissedScan('A17', '03-01 08:00', TO_CREW_1);

  await addMissedScan('A17', '03-02 08:00', { direction: 'In' });

  expect((await report()).figures).toMatchObject({ in: 1, out: 0 });
});

test("the table of holders keeps each holder's assets together", async () => {
  const { store, report } = await toolStore();
  await store.runAt('03-01 08:00', TO_CREW_1, ['A17', 'A19']);
  await store.runAt('03-01 09:00', TO_CREW_2, ['A18']);

  const { rows } = await report({ view: 'holders' });

  expect(rows.map(({ code }) => code)).toEqual(['A17', 'A19', 'A18']);
});
