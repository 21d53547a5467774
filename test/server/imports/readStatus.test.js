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
  ['as a yes under Refunded', 'Barcode,Status,Refunded\nT1,Attending,Yes'],
  ['beside our own headings', 'value,status,Order Status\nT1,valid,Refunded'],
  ['among unknown words, beside `value`', 'value,Order Status\nT1,Refunded\nT2,On hold'],
])('a refund counts %s', async (_, file) => {
  const database = await newDatabase();

  await database.import(file);

  expect((await database.rows())[0]).toMatchObject({ status: 'invalid', reason: 'Refunded' });
});

test('the preview asks about a word in the other column that may be a refund', async () => {
  const database = await newDatabase();

  const { statusWords } = await database.preview(attendees('T1,Attending,Partially refunded'));

  expect(statusWords).toEqual([{ word: 'Partially refunded', status: null, count: 1 }]);
});

test('a word that the admin calls valid does not overrule the status column', async () => {
  const database = await newDatabase();
  const file = attendees('T1,Attending,Partially refunded', 'T2,Cancelled,Partially refunded');

  await database.import(file, { mapping: { validWords: ['Partially refunded'] } });

  expect(await database.rows()).toMatchObject([{ status: 'valid' }, { status: 'invalid' }]);
});

test.each([
  ['any other word', attendees('T1,Attending,Free order')],
  ['a no under Refunded', 'Barcode,Status,Refunded\nT1,Attending,No'],
])('%s in the other column changes nothing', async (_, file) => {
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
