import { randomUUID } from 'node:crypto';
import { questionsForScan } from '@scanstead/core/questions/questionsForScan.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { at, CONNECTIONS, row, serverWithClock, setUpUseCase } from './workday.js';

const server = serverWithClock();
const VCARD =
  'BEGIN:VCARD\nVERSION:3.0\nN:Müller;Eva\nORG:Acme\\, Inc.\nEMAIL:Eva@acme.example\nEND:VCARD';
const MECARD = 'MECARD:N:Müller,Eva;TEL:+15550100;EMAIL:eva@acme.example;;';
const MISSPELT = 'MECARD:N:Smyth,Jon;EMAIL:jon@smith.example;;';

async function fair(connection) {
  const rows = [row('BADGE-12', 'E. Müller', { email: 'EVA@acme.example', title: 'Buyer' })];
  const stand = await setUpUseCase(server, { use: 'leads', rows, connection });
  const names = ['ana', 'ben'].map((name) => `${name}-${randomUUID()}`);
  return {
    ...stand,
    names,
    first: await stand.phoneAt('', names[0]),
    second: await stand.phoneAt('', names[1]),
    askedOf: (scan) => questionsForScan(stand.service, scan).map(({ id }) => id),
  };
}

async function meet(colleague, moment, badge, answers) {
  await colleague.answer(await colleague.scanAt(moment, badge), answers);
}

describe.each(CONNECTIONS)('at a stand that is %s', (connection) => {
  test('a contact card shows its name and company, and is not asked for them', async () => {
    const { first, card, askedOf } = await fair(connection);

    const scan = await first.scan(VCARD);

    expect(card(scan).title).toBe('Eva Müller');
    expect(card(scan).facts[0]).toEqual({ label: 'Company', value: 'Acme, Inc.' });
    expect(askedOf(scan)).toEqual(['rating', 'consent', 'notes']);
  });

  test('a colleague is told who has met them', async () => {
    const { first, second, names } = await fair(connection);
    await first.scanAt('03-01 10:00', VCARD);

    expect(await second.scanAt('03-01 14:00', MECARD)).toMatchObject({
      result: 'recorded',
      warning: `Met by ${names[0]} at 10:00`,
    });
  });

  test('a plain badge is kept and asks for a name', async () => {
    const { first, askedOf } = await fair(connection);

    expect(askedOf(await first.scan('BADGE-771'))).toContain('name');
  });

  test('a name that a colleague typed is not asked again', async () => {
    const { first, second, askedOf } = await fair(connection);
    await meet(first, '03-01 10:00', 'BADGE-771', { name: 'Tom Berg' });

    expect(askedOf(await second.scanAt('03-02 10:00', 'BADGE-771'))).not.toContain('name');
  });

  test('the card shows a typed correction, not what the badge says', async () => {
    const { first, second, card } = await fair(connection);
    await meet(first, '03-01 10:00', MISSPELT, { name: 'Jonathan Smith' });

    expect(card(await second.scanAt('03-02 10:00', MISSPELT)).title).toBe('Jonathan Smith');
  });
});

test.each([
  ['one name and phone are one person', 'MECARD:N:Berg,Tom;TEL:+1 555-0199;NOTE:New;;', 1],
  ['one name and two phones are two', 'MECARD:N:Berg,Tom;TEL:+15550123;;', 2],
  ['two names and one switchboard are two', 'MECARD:N:Lind,Ada;TEL:+15550199;;', 2],
])('two cards with %s', async (title, secondCard, leads) => {
  const { first, report } = await fair();
  await first.scan('MECARD:N:Berg,Tom;TEL:+15550199;;');

  await first.scan(secondCard);

  expect((await report()).figures.leads).toBe(leads);
});

test('a typed correction beats a badge that an offline colleague scanned later', async () => {
  const { first, second, report } = await fair();
  await second.handset.goOffline();
  await meet(first, '03-01 10:00', MISSPELT, { name: 'Jonathan Smith' });
  at('03-01 14:00');
  await second.read([MISSPELT]);

  await second.handset.goOnline();

  expect((await report()).rows).toMatchObject([{ name: 'Jonathan Smith', scans: 2 }]);
});

describe.each(CONNECTIONS)('the report of a fair that was scanned %s', (connection) => {
  let report;
  let names;

  beforeAll(async () => {
    const { first, second, ...stand } = await fair(connection);
    await meet(first, '03-01 10:00', VCARD, {
      rating: 'Warm',
      consent: 'Yes',
      notes: 'Wants a quote',
    });
    await meet(second, '03-01 14:00', MECARD, { rating: 'Hot', consent: '' });
    await meet(second, '03-01 15:00', 'BADGE-771', { name: 'Tom Berg' });
    await meet(second, '03-02 10:00', 'BADGE-12', { notes: 'Call on Friday' });
    ({ report, names } = stand);
  });

  test("makes two leads of the first day's three scans", async () => {
    expect((await report({ to: '2027-03-01' })).figures).toMatchObject({ leads: 2, scans: 3 });
  });

  test('holds the latest filled value of each field', async () => {
    expect((await report({ to: '2027-03-01' })).rows).toMatchObject([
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

  test('takes a listed badge and a card with its e-mail for one person', async () => {
    expect((await report()).rows).toMatchObject([
      { scans: 1 },
      { company: 'Acme, Inc.', title: 'Buyer', scans: 3 },
    ]);
  });

  test('keeps all notes and colleagues', async () => {
    expect((await report()).rows[1]).toMatchObject({
      notes: 'Wants a quote\nCall on Friday',
      username: names.join(', '),
    });
  });
});

test('the log has the name on a badge', async () => {
  const { phoneAt, report } = await setUpUseCase(server, { use: 'leads' });

  await (await phoneAt('Stand')).scan('MECARD:N:Sato,Hana;EMAIL:hana@sato.example;;');

  expect((await report({ view: 'log' })).rows).toMatchObject([{ name: 'Hana Sato' }]);
});
