import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { read } from '@e965/xlsx';
import { expect, test, vi } from 'vitest';
import { MAX_SHEET_ROWS, refuseOverSheetLimit } from '../../../server/exports/sendTable.js';
import { writeXlsx } from '../../../server/exports/xlsx/writeXlsx.js';
import { adminWithService } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();

const sheetOf = (bytes) => read(bytes, { dense: true }).Sheets.Sheet1['!data'];
const oneColumn = (type) => ({ columns: [{ heading: 'Cell', type }], timeZone: 'Europe/Berlin' });

/** The cell as SheetJS reads it: its type `t`, its value `v`, its formula `f` and `w`, what it shows. */
async function writtenAs(type, cell) {
  const [, [written]] = sheetOf(await buffer(writeXlsx(oneColumn(type), [[[cell]]])));
  return written;
}

test.each([
  '340123451234567895',
  '00123',
  '1E5',
  '+44 20 7946 0000',
  '=1+1',
  'a;=2+2',
  ' <Zoë> & 😀 ',
  '10L7\u001d17271231',
  '_x0041_',
])('the text %j stays exactly that', async (text) => {
  expect(await writtenAs('text', text)).toMatchObject({ t: 's', v: text });
});

test.each([
  ['number', -18.5, '-18.5'],
  ['money', '-3.30', '-3.30'],
  ['money', '0.125', '0.125'],
  ['percent', 50, '50.0%'],
  ['minutes', 1505, '25:05'],
  ['day', '2027-04-03', '2027-04-03'],
  ['time', '2027-07-10T16:00:00.000Z', '2027-07-10 18:00:00'],
  ['time', '2027-01-10T16:00:00.000Z', '2027-01-10 17:00:00'],
])('the %s %j is a number that shows as %s', async (type, cell, shown) => {
  expect(await writtenAs(type, cell)).toMatchObject({ t: 'n', w: shown });
});

test.each([
  ['number', 'Not listed'],
  ['number', '007'],
  ['number', '1234567890123456'],
  ['day', '2027-02-31'],
  ['time', 'Bin 1'],
])('among cells of the type %s, %j stays text', async (type, cell) => {
  expect(await writtenAs(type, cell)).toMatchObject({ t: 's', v: cell });
});

test('a link can be clicked', async () => {
  expect(await writtenAs('link', 'https://scans.example/a')).toMatchObject({
    f: 'HYPERLINK("https://scans.example/a")',
  });
});

test('an address with a quotation mark never enters a formula', async () => {
  expect(await writtenAs('link', 'https://scans.example/"&A1&"')).not.toHaveProperty('f');
});

test('rows stop being fetched when the reader leaves', async () => {
  const onEnd = vi.fn();
  function* endless() {
    try {
      for (;;) yield [[String(Math.random()).repeat(100)]];
    } finally {
      onEnd();
    }
  }
  const batches = endless();
  const next = vi.spyOn(batches, 'next');
  const file = writeXlsx(oneColumn('text'), batches);
  await vi.waitFor(() => expect(next).toHaveBeenCalled());

  await once(file.destroy(), 'close');

  await vi.waitFor(() => expect(onEnd).toHaveBeenCalled());
});

test('a file whose rows fail halfway does not look complete', async () => {
  function* failing() {
    yield [['A1']];
    throw new Error('Connection lost');
  }

  await expect(buffer(writeXlsx(oneColumn('text'), failing()))).rejects.toThrow('Connection lost');
});

test('more rows than a sheet holds are refused, with the limit', () => {
  expect(() => refuseOverSheetLimit(MAX_SHEET_ROWS + 1)).toThrow('at most 1,048,575 rows');
});

test('the export has each cell under its heading, also past column Z', async () => {
  const { admin, service } = await adminWithService(server);
  await admin.scan(service, '00123', { scannedAt: '2026-07-10T16:00:00Z', lat: 51.5, lng: -0.12 });

  const file = await admin.post('/export', { format: 'xlsx' }, { responseType: 'arraybuffer' });

  const [headings, row] = sheetOf(file);
  expect(Object.fromEntries(headings.map(({ v }, index) => [v, row[index]]))).toMatchObject({
    value: { t: 's', v: '00123' },
    scannedAt: { t: 'n', w: '2026-07-10 18:00:00' },
    lng: { t: 'n', v: -0.12 },
  });
});
