import { describe, expect, test } from 'vitest';
import { at, CONNECTIONS, instant, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();
const rows = [
  row('G1', 'Ada', { type: 'General' }),
  row('G2', 'Ben', { type: 'General' }),
  row('V1', 'Cem', { type: 'VIP' }),
];
const MAIN = { input: { gate: 'Main' } };
const SIDE = { input: { gate: 'Side door' } };
const OUT = { input: { direction: 'Out' } };

async function venue(settings, connection) {
  const event = await setUpUseCase(server, {
    use: 'tickets',
    on: '07-01',
    settings,
    rows,
    connection,
  });
  return { ...event, gate: await event.phoneAt('Phone 1') };
}

describe.each(CONNECTIONS)('with gates, %s,', (connection) => {
  const withGates = () => venue({ gates: 'Main\nSide door: vip, Crew' }, connection);

  test.each([
    ['a gate admits its own types', 'V1', SIDE, { result: 'valid' }],
    ['a gate with no types admits all', 'V1', MAIN, { result: 'valid' }],
    [
      'another type is sent to its gate',
      'G1',
      SIDE,
      { result: 'invalid', reason: 'Wrong gate. Go to Main' },
    ],
    [
      'a scan at no gate is refused',
      'G1',
      {},
      { result: 'invalid', reason: 'Choose a gate first' },
    ],
  ])('%s', async (title, ticket, capture, verdict) => {
    const { gate } = await withGates();

    expect(await gate.scanAt('07-10 18:00', ticket, capture)).toMatchObject(verdict);
  });

  test('a ticket that was sent away gets in at its own gate', async () => {
    const { gate } = await withGates();
    await gate.scanAt('07-10 18:00', 'G1', SIDE);

    expect((await gate.scanAt('07-10 18:05', 'G1', MAIN)).result).toBe('valid');
  });

  test('a ticket that one gate admitted is a duplicate at the other', async () => {
    const { gate, phoneAt } = await withGates();
    const other = await phoneAt('Phone 2');
    await gate.scanAt('07-10 18:00', 'V1', SIDE);

    expect(await other.scanAt('07-10 18:05', 'V1', MAIN)).toMatchObject({
      result: 'duplicate',
      lastUse: { station: 'Side door' },
    });
  });

  test('totals go by gate, not by phone', async () => {
    const { gate, report } = await withGates();

    await gate.scanAt('07-10 18:00', 'V1', SIDE);

    expect((await report({ view: 'gates' })).rows).toMatchObject([
      { label: 'Side door', accepted: 1 },
    ]);
  });
});

describe.each(CONNECTIONS)('with pass-outs, %s,', (connection) => {
  async function afterPassOut() {
    const event = await venue({ passOuts: true }, connection);
    await event.gate.scanAt('07-10 18:00', 'G1');
    await event.gate.scanAt('07-10 19:00', 'G1', OUT);
    return event;
  }

  test('a guest who was scanned out comes back in', async () => {
    const { gate, card } = await afterPassOut();

    expect(card(await gate.scanAt('07-10 19:30', 'G1')).headline).toBe('Back in');
  });

  test('one pass-out lets one person back in', async () => {
    const { gate } = await afterPassOut();
    await gate.scanAt('07-10 19:30', 'G1');

    expect(await gate.scanAt('07-10 19:35', 'G1')).toMatchObject({
      result: 'duplicate',
      lastUse: { scannedAt: instant('07-10 19:30') },
    });
  });

  test.each([
    ['G1', 'Already out since 19:00'],
    ['G2', 'Was not scanned in'],
  ])('scanning %s out warns: %s', async (ticket, warning) => {
    const { gate } = await afterPassOut();

    expect(await gate.scanAt('07-10 19:30', ticket, OUT)).toMatchObject({
      result: 'valid',
      warning,
    });
  });

  test('a guest who is out has arrived but is not inside', async () => {
    const { gate, report } = await afterPassOut();

    await gate.scanAt('07-10 19:30', 'G2');

    expect(await gate.progress()).toMatchObject({ found: 2, inside: 1 });
    expect((await report()).figures).toMatchObject({ arrived: 2, inside: 1 });
  });
});

test('of two offline gates that let one pass-out back in, the later is in conflict', async () => {
  const { gate, phoneAt, report } = await venue({ passOuts: true });
  await gate.scanAt('07-10 18:00', 'G1');
  await gate.scanAt('07-10 19:00', 'G1', OUT);
  const other = await phoneAt('Phone 2');
  await Promise.all([gate.handset.goOffline(), other.handset.goOffline()]);
  at('07-10 19:30');
  await gate.read(['G1']);
  at('07-10 19:40');
  await other.read(['G1']);

  await other.handset.goOnline();
  await gate.handset.goOnline();

  expect((await report({ view: 'doubleEntries' })).rows).toMatchObject([{ station: 'Phone 2' }]);
});

describe.each(CONNECTIONS)('with room for two, %s,', (connection) => {
  async function fullVenue() {
    const event = await venue({ passOuts: true, capacity: 2 }, connection);
    await event.gate.scanAt('07-10 22:00', 'G1');
    await (await event.phoneAt('Phone 2')).scanAt('07-10 22:05', 'G2');
    return event;
  }

  test('a third guest is refused, also after midnight', async () => {
    const { gate } = await fullVenue();

    expect(await gate.scanAt('07-11 00:30', 'V1')).toMatchObject({
      result: 'invalid',
      reason: 'Full: 2 are inside',
    });
  });

  test('a third guest gets in once another has left', async () => {
    const { gate } = await fullVenue();
    await gate.scanAt('07-10 23:00', 'G2', OUT);

    expect((await gate.scanAt('07-10 23:05', 'V1')).result).toBe('valid');
  });

  test('the venue is empty again on the next evening', async () => {
    const { gate, report } = await fullVenue();

    await gate.scanAt('07-11 20:00', 'V1');

    expect((await report()).figures).toMatchObject({ arrived: 3, inside: 1, placesLeft: 1 });
  });
});
