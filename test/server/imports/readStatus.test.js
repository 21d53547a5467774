import { expect, test } from 'vitest';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

const attendees = (...lines) => ['Barcode,Attendee Status,Order Status', ...lines].join('\n');

test('a refusal counts in whichever status column it stands', async () => {
  const database = await newDatabase();

  await database.import(
    attendees('T1,Attending,Paid', 'T2,Not Attending,Paid', 'T3,Attending,Refunded'),
  );

  expect(await database.rows()).toMatchObject([
    { value: 'T1', status: 'valid' },
    { value: 'T2', status: 'invalid', reason: 'Not Attending' },
    { value: 'T3', status: 'invalid', reason: 'Refunded' },
  ]);
});

test('a later file brings a refund in the column that the first one did not need', async () => {
  const database = await newDatabase();
  await database.import(attendees('T1,Attending,Paid'));

  await database.import(attendees('T1,Attending,Refunded'));

  expect(await database.rows()).toMatchObject([{ status: 'invalid', reason: 'Refunded' }]);
});

test.each([
  ['beside a word that nobody has explained', attendees('T1,Checked In,Refunded')],
  ['under German headings', 'Ticketcode,Ticketstatus,Zahlungsstatus\nT1,gültig,Refunded'],
  ['beside our own headings', 'value,status,Order Status\nT1,valid,Refunded'],
  ['among unknown words, beside `value`', 'value,Order Status\nT1,Refunded\nT2,On hold'],
])('a refund counts %s', async (_, file) => {
  const database = await newDatabase();

  await database.import(file);

  expect((await database.rows())[0]).toMatchObject({ status: 'invalid', reason: 'Refunded' });
});

test.each([
  ['Refunded', 'Yes', 'Refunded: Yes'],
  ['is_cancelled', '1', 'is_cancelled: 1'],
  ['Storniert', 'Ja', 'Storniert: Ja'],
  ['Valid', 'No', 'Valid: No'],
  ['Active', 'N', 'Active: N'],
  ['accountEnabled', 'FALSE', 'accountEnabled: FALSE'],
  ['Voided at', '2027-05-02 10:15', 'Voided'],
])('under %s, %s refuses the row, alone or beside a status', async (heading, cell, reason) => {
  const database = await newDatabase();

  await database.import(`Barcode,${heading}\nT1,${cell}`);
  await database.import(`Code,Status,${heading}\nT2,Attending,${cell}`);

  const refused = { status: 'invalid', reason };
  expect(await database.rows()).toMatchObject([refused, refused]);
});

test.each([
  ['Order Status', 'Partially refunded', 'Order Status: Partially refunded'],
  ['Order Status', 'Återbetald', 'Order Status: Återbetald'],
  ['Refund Status', 'Completed', 'Refund Status: Completed'],
  ['Refunded Amount', '$45.00', 'Refunded Amount'],
  ['Termination Date', '2027-11-30', 'Termination Date'],
  ['Disabled', 'Yes', 'Disabled: Yes'],
  ['Notes', 'REFUNDED', 'Notes: REFUNDED'],
])('the preview asks about %s: %s beside a valid status', async (heading, cell, word) => {
  const database = await newDatabase();

  const preview = await database.preview(`Barcode,Status,${heading}\nT1,Attending,${cell}`);

  expect(preview).toMatchObject({
    added: 0,
    statusWords: [{ word: 'Attending' }, { word, status: null, count: 1 }],
  });
});

test('an answer settles the word, which stays in the preview to be changed', async () => {
  const database = await newDatabase();
  const word = 'Order Status: Free order';

  const preview = await database.preview(attendees('T1,Attending,Free order'), {
    mapping: { validWords: [word] },
  });

  expect(preview).toMatchObject({ added: 1, statusWords: [{}, { word, status: 'valid' }] });
});

test.each([
  ['an unknown heading', 'Barcode,Stage'],
  ['a heading beside `value`', 'value,Order Status'],
])(
  "a later file's refund under %s is reported, although no status was chosen",
  async (_, header) => {
    const database = await newDatabase();
    await database.import(`${header}\nT1,Processing`);

    const { skipped } = await database.import(`${header}\nT1,Refunded`);

    expect(skipped).toEqual([{ line: 2, reason: expect.stringContaining(': Refunded"') }]);
  },
);

test('beside `value` and no status, a no under Active is asked about', async () => {
  const database = await newDatabase();

  const preview = await database.preview('value,Active\nT1,Yes\nT2,No');

  expect(preview).toMatchObject({ added: 1, statusWords: [{ word: 'Active: No', status: null }] });
});

test('a refund is stored although another cell of its line cannot be read', async () => {
  const database = await newDatabase('tickets');
  await database.import('Barcode,Status,Valid until\nT1,Paid,2027-07-10');

  const { skipped } = await database.import(
    'Barcode,Name,Status,Valid until\nT1,Fay,Refunded,never',
  );

  expect(await database.rows()).toMatchObject([
    {
      response: 'Fay',
      status: 'invalid',
      reason: 'Refunded',
      columns: { validUntil: '2027-07-10' },
    },
  ]);
  expect(skipped).toEqual([{ line: 2, reason: expect.stringContaining('is not a date') }]);
});

test('a word that the admin calls valid does not overrule the status column', async () => {
  const database = await newDatabase();
  const file = attendees('T1,Attending,Partially refunded', 'T2,Cancelled,Partially refunded');

  await database.import(file, { mapping: { validWords: ['Partially refunded'] } });

  expect(await database.rows()).toMatchObject([{ status: 'valid' }, { status: 'invalid' }]);
});

test.each([
  ['a no under Refunded', 'Barcode,Status,Refunded\nT1,Attending,No'],
  ['a yes under Active', 'Barcode,Active\nT1,Yes'],
  ['a refund of nothing', 'Barcode,Status,Refunded Amount\nT1,Attending,$0.00'],
  ['an empty date of termination', 'Barcode,Termination Date\nT1,0000-00-00'],
  ['a name that holds a refusal', 'Barcode,Last name,Event\nT1,Lost,Lost Village'],
  ['a further column in our own layout', 'value,status,Warranty\nT1,valid,Expired'],
  ['a harmless word beside our own status', 'value,status,Account Status\nT1,valid,Gold'],
])('%s refuses nobody', async (_, file) => {
  const database = await newDatabase();

  await database.import(file);

  expect(await database.rows()).toMatchObject([{ status: 'valid' }]);
});

test('no column counts when the caller says that the file has no status', async () => {
  const database = await newDatabase();

  await database.import(attendees('T1,Attending,Refunded'), { statusColumn: '' });

  expect(await database.rows()).toMatchObject([{ status: 'valid' }]);
});

test('in a download, only our own status counts', async () => {
  const database = await newDatabase();

  await database.import('value,response,status,invalidReason,Order Status\nT1,,valid,,Refunded');

  expect(await database.rows()).toMatchObject([{ status: 'valid' }]);
});
