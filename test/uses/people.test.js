import { questionsForScan } from '@scanstead/core/questions.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { at, CONNECTIONS, instant, row, serverWithClock, setUpUse } from './workday.js';

const server = serverWithClock();

describe.each(CONNECTIONS)('attendance, %s', (connection) => {
  const SATURDAY = { from: '2027-03-27', to: '2027-03-27' };
  const seen = {};

  beforeAll(async () => {
    const rows = ['E1', 'E2', 'E3'].map((badge) => row(badge, `Wearer of ${badge}`));
    const day = await setUpUse(server, { use: 'attendance', rows, connection });
    const clock = await day.phoneAt('Clock');
    at('03-27 09:00');
    await clock.scan('E2');
    at('03-27 22:00');
    seen.first = await clock.scan('E1');
    at('03-27 22:00', 20);
    seen.repeat = await clock.scan('E1');
    at('03-28 06:00');
    seen.next = await clock.scan('E1');
    at('03-28 09:00');
    seen.afterLapse = await clock.scan('E2');
    seen.report = await day.report(SATURDAY);
    seen.absent = await day.report({ ...SATURDAY, view: 'absent' });
    await day.addMissedScan('E2', '03-27 17:00', { direction: 'Out' });
    seen.corrected = await day.report(SATURDAY);
  });

  test('the first scan is an In', () => {
    expect(seen.first).toMatchObject({ result: 'valid', details: { direction: 'in' } });
  });

  test('a repeat after 20 seconds is ignored', () => {
    expect(seen.repeat).toMatchObject({ result: 'duplicate', reason: 'Already in' });
  });

  test('the next scan is an Out', () => {
    expect(seen.next.details).toEqual({ direction: 'out', since: instant('03-27 22:00') });
  });

  test('a scan after an In has lapsed is another In', () => {
    expect(seen.afterLapse.details.direction).toBe('in');
  });

  test('the night in which the clocks went forward has seven hours', () => {
    expect(seen.report.rows[0]).toMatchObject({ code: 'E1', minutes: 420 });
  });

  test('a missing clock-out invents no hours', () => {
    expect(seen.report.rows[1]).toMatchObject({ status: 'Missing clock-out', minutes: null });
  });

  test('someone who never clocked in is absent', () => {
    expect(seen.absent.rows).toMatchObject([{ code: 'E3' }]);
  });

  test('a clock-out that the admin adds completes the shift and is marked', () => {
    const { cells, correction } = seen.corrected.table.rows[1];
    expect(cells).toMatchObject({ code: 'E2', minutes: 480 });
    expect(correction).toMatch(/^Entered by hand by .+, 2027-03-28 09:00: Forgot to scan$/);
    expect(seen.corrected.figures.minutes).toBe(900);
  });
});

describe.each(CONNECTIONS)('patrols, %s', (connection) => {
  const NIGHT = { from: '2027-03-01', to: '2027-03-01' };
  const seen = {};
  let day;

  beforeAll(async () => {
    const rows = [
      row('C1', 'Gate'),
      row('C2', 'Dock', { lat: '52.5200', lng: '13,4050', radius: '50' }),
      row('C3', 'Roof'),
    ];
    const settings = { firstRoundAt: '22:00', roundMinutes: 120, rounds: 3 };
    day = await setUpUse(server, { use: 'patrols', settings, rows, connection });
    const guard = await day.phoneAt('Guard');
    at('03-01 22:05');
    seen.noFix = await guard.scan('C1');
    at('03-01 22:10');
    seen.near = await guard.scan('C2', { place: { lat: 52.5201, lng: 13.405 } });
    at('03-01 22:15');
    await guard.answer(await guard.scan('C3'), { incident: 'Hatch open' });
    at('03-02 00:10');
    await guard.scan('C1');
    at('03-02 00:12');
    seen.far = await guard.scan('C2', { place: { lat: 52.522, lng: 13.405 } });
    seen.midRound = await day.report();
    at('03-02 08:00');
  });

  test('a scan from 11 m away is on site', () => {
    expect(seen.near).toMatchObject({ result: 'valid', warning: '', details: { distanceM: 11 } });
  });

  test('a scan from 222 m away is kept with a warning', () => {
    expect(seen.far).toMatchObject({ result: 'valid', warning: '222 m away' });
  });

  test('a scan with no fix says so', () => {
    expect(day.card(seen.noFix).facts).toEqual([{ label: 'Location', value: 'No location' }]);
  });

  test('nothing is missed while its round still runs', () => {
    expect(seen.midRound.figures).toMatchObject({ due: 6, scanned: 5, missed: 0 });
  });

  test("the night's figures count what was due, scanned and missed", async () => {
    const { figures } = await day.report(NIGHT);
    expect(figures).toMatchObject({ due: 9, scanned: 5, offSite: 1, missed: 4 });
  });

  test('a round without any scan is reported too', async () => {
    expect((await day.report(NIGHT)).rows).toMatchObject([
      { label: '2 Mar 02:00–04:00', scanned: 0, due: 3 },
      { label: '2 Mar 00:00–02:00', scanned: 2, due: 3 },
      { label: '1 Mar 22:00–00:00', scanned: 3, due: 3 },
    ]);
  });

  test('an incident is listed with its checkpoint', async () => {
    const { rows } = await day.report({ ...NIGHT, view: 'incidents' });
    expect(rows).toMatchObject([{ name: 'Roof', 'answer:incident': 'Hatch open' }]);
  });
});

describe.each(CONNECTIONS)('lead capture, %s', (connection) => {
  const VCARD =
    'BEGIN:VCARD\nVERSION:3.0\nN:Müller;Eva\nORG:Acme\\, Inc.\nEMAIL:Eva@acme.example\nEND:VCARD';
  const MECARD = 'MECARD:N:Müller,Eva;TEL:+15550100;EMAIL:eva@acme.example;;';
  const askedOf = (scan) => questionsForScan(day.service, scan).map(({ id }) => id);
  const seen = {};
  let day;

  beforeAll(async () => {
    day = await setUpUse(server, { use: 'leads', connection });
    const first = await day.phoneAt('', `stand-1-${connection}`);
    const second = await day.phoneAt('', `stand-2-${connection}`);
    at('03-01 10:00');
    seen.vCard = await first.scan(VCARD);
    await first.answer(seen.vCard, { rating: 'Warm', consent: 'Yes' });
    at('03-01 14:00');
    seen.meCard = await second.scan(MECARD);
    await second.answer(seen.meCard, { rating: 'Hot', consent: '' });
    seen.badge = await second.scan('BADGE-771');
    await second.answer(seen.badge, { name: 'Tom Berg' });
  });

  test('a contact card shows its name and company, and is not asked for them', () => {
    expect(day.card(seen.vCard).title).toBe('Eva Müller');
    expect(day.card(seen.vCard).facts[0]).toEqual({ label: 'Company', value: 'Acme, Inc.' });
    expect(askedOf(seen.vCard)).toEqual(['rating', 'consent', 'notes']);
  });

  test('a colleague is told who has met them', () => {
    expect(seen.meCard).toMatchObject({
      result: 'recorded',
      warning: `Met by stand-1-${connection} at 10:00`,
    });
  });

  test('a plain badge is kept and asks for a name', () => {
    expect(askedOf(seen.badge)).toContain('name');
  });

  test('three scans make two leads', async () => {
    expect((await day.report()).figures).toMatchObject({ leads: 2, scans: 3 });
  });

  test("a lead's line holds the latest filled value of each field", async () => {
    expect((await day.report()).rows).toMatchObject([
      { name: 'Tom Berg', scans: 1 },
      {
        name: 'Eva Müller',
        company: 'Acme, Inc.',
        email: 'eva@acme.example',
        phone: '+15550100',
        rating: 'Hot',
        consent: 'Yes',
        scans: 2,
      },
    ]);
  });
});
