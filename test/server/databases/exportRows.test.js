import { describe, expect, test } from 'vitest';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

const ODD_TEXTS = [
  '00123',
  '340123451234567895',
  '1E5',
  "'123",
  '="007"',
  '=1+1',
  'a;=2+2',
  "'=3",
  '+44 20 7946 0000',
  'Total',
  'value',
  ' spaced ',
  'one\rtwo\r\nthree\n4',
  'a, "b"',
  'group\u001dseparator',
  '_x0041_',
  'Zoë 入場 🎫',
  '<b>&amp;',
];
const NOTHING_CHANGED = { added: 0, updated: 0, missing: 0, skipped: [] };

describe.each(['csv', 'xlsx'])('a download as %s', (format) => {
  const download = ({ admin, id }) =>
    admin.get(`/databases/${id}/export`, { params: { format }, responseType: 'arraybuffer' });

  async function oddDatabase() {
    const list = await newDatabase();
    await list.save([
      ...ODD_TEXTS.map((text) => ({ value: text, response: text, columns: { '=Note': text } })),
      {
        value: 'T1',
        status: 'invalid',
        reason: 'Refunded',
        columns: { reason: 'Ill', Status: 'A' },
      },
      { value: 'T2', status: 'invalid', columns: { seat: '1', Seat: '2', constructor: '3' } },
    ]);
    return list;
  }

  test('imports again with nothing changed', async () => {
    const list = await oddDatabase();

    expect(await list.import(await download(list))).toEqual(NOTHING_CHANGED);
  });

  test("keeps a use case's dates and amounts", async () => {
    const list = await newDatabase('coupons');
    await list.save([
      { value: 'K1', columns: { worth: '1.2340', uses: '1000', validUntil: '2027-04-03' } },
      { value: 'K2', columns: { worth: '0.12345678', validFrom: '2027-04-03 18:00' } },
    ]);

    expect(await list.import(await download(list))).toEqual(NOTHING_CHANGED);
  });

  test("changes nothing when the database remembers another file's columns", async () => {
    const list = await newDatabase('assets');
    await list.import('Asset Tag,Name,Serial,Status,Value\n007,Drill,SN-1,Lost,90\n008,Saw,,,90');

    expect(await list.import(await download(list))).toEqual(NOTHING_CHANGED);
  });
});

test('a workbook that would be too large to import again is refused, and CSV is advised', async () => {
  const { admin, id } = await newDatabase();
  await server.db.query(
    `insert into database_values (database_id, key, value, response, status, columns, version)
     select $1, place, place, repeat('x', 2000), 'valid', '{}', place
     from generate_series(1, 20000) as place`,
    [id],
  );

  const downloading = admin.get(`/databases/${id}/export`, { params: { format: 'xlsx' } });

  await expect(downloading).rejects.toThrow('Download it as CSV');
});

test('a code that a spreadsheet damaged in a download is still reported', async () => {
  const list = await newDatabase();

  const { skipped } = await list.import('value,response,status,invalidReason\n9.52E+12,Tea,valid,');

  expect(skipped[0].reason).toMatch(/damaged/);
});
