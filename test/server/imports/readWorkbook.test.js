import { buffer } from 'node:stream/consumers';
import { utils, write } from '@e965/xlsx';
import { describe, expect, test } from 'vitest';
import yazl from 'yazl';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

const number = (value, format) => ({ t: 'n', v: value, z: format });

/** `sheets` holds rows of cells by name, and `change` may alter the SheetJS workbook. */
function workbookOf(sheets, change) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  change?.(workbook);
  return write(workbook, { type: 'buffer', bookSST: true });
}

function zipOf(content) {
  const zip = new yazl.ZipFile();
  zip.addBuffer(Buffer.from(content), 'xl/worksheets/sheet1.xml');
  zip.end();
  return buffer(zip.outputStream);
}

function withStatedSize(zip, size) {
  const SIZE_IN_DIRECTORY_ENTRY = 24;
  zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + SIZE_IN_DIRECTORY_ENTRY);
  return zip;
}

async function rowsFrom(rows, { useCaseId, change } = {}) {
  const list = await newDatabase(useCaseId);
  return (await list.preview(workbookOf({ Sheet: rows }, change))).sample;
}

describe('cells', () => {
  test('codes are read as they show, and with every digit', async () => {
    const codes = ['00123', number(456, '00000'), number(9520000000011), number(7, '"T-"000')];

    const rows = await rowsFrom([['value'], ...codes.map((code) => [code])]);

    expect(rows.map(({ value }) => value)).toEqual(['00123', '00456', '9520000000011', 'T-007']);
  });

  test('a code typed in full-width digits is stored as a scanner reads it', async () => {
    expect(await rowsFrom([['value'], ['００１２３']])).toMatchObject([{ value: '00123' }]);
  });

  test('a number that has lost digits, an error and an empty row are reported by their rows', async () => {
    const list = await newDatabase();
    const NOT_AVAILABLE = { t: 'e', v: 0x2a };
    const rows = [['value'], [number(3.40123451234568e17)], [], [NOT_AVAILABLE]];

    const { skipped } = await list.import(workbookOf({ Sheet: rows }));

    expect(skipped.map(({ line, reason }) => `${line} ${reason}`)).toEqual([
      expect.stringMatching(/^2 .*damaged/),
      '3 The value is empty.',
      expect.stringMatching(/^4 .*damaged/),
    ]);
  });

  test.each([
    ['m/d/yy', 46480, false, '2027-04-03'],
    ['dd/mm/yyyy hh:mm', 46480.75, false, '2027-04-03 18:00'],
    ['d-mmm', 45018, true, '2027-04-03'],
  ])('a date shown as %s has one meaning', async (format, serial, date1904, validUntil) => {
    const change = (workbook) => Object.assign(workbook, { Workbook: { WBProps: { date1904 } } });
    const cells = [
      ['value', 'validUntil'],
      ['T1', number(serial, format)],
    ];

    const [row] = await rowsFrom(cells, { useCaseId: 'tickets', change });

    expect(row.columns).toEqual({ validUntil });
  });

  test('amounts have one meaning, and are rounded as they show', async () => {
    const amounts = [
      number(1234, '#,##0'),
      number(1.234),
      number(2.499, '0.00 "kg"'),
      number(-2, '0;(0)'),
    ];
    const cells = [['value', 'expected'], ...amounts.map((amount, index) => [`T${index}`, amount])];

    const rows = await rowsFrom(cells, { useCaseId: 'inventory' });

    expect(rows.map(({ columns }) => Number(columns.expected))).toEqual([1234, 1.234, 2.5, -2]);
  });

  test('a status that is merged over two rows counts for both', async () => {
    const merges = { '!merges': [utils.decode_range('B2:B3')] };
    const change = ({ Sheets }) => Object.assign(Sheets.Sheet, merges);

    const rows = await rowsFrom([['value', 'status'], ['T1', 'Refunded'], ['T2']], { change });

    expect(rows).toMatchObject([{ status: 'invalid' }, { status: 'invalid' }]);
  });
});

test('workbooks that arrive together each give their own rows', async () => {
  const list = await newDatabase();
  const codes = ['T1', 'T2', 'T3', 'T4'];
  const files = codes.map((code) => workbookOf({ Sheet: [['value'], [code]] }));

  const previews = await Promise.all(files.map((file) => list.preview(file)));

  expect(previews.map(({ sample }) => sample[0].value)).toEqual(codes);
});

describe('sheets', () => {
  const TWO_DAYS = { Saturday: [['Barcode'], ['T1']], Sunday: [['Barcode'], ['T2']] };

  test('the one with the codes is found behind a cover', async () => {
    const list = await newDatabase();

    await list.import(workbookOf({ Cover: [['Harbour Nights']], Guests: TWO_DAYS.Saturday }));

    expect(await list.rows()).toMatchObject([{ value: 'T1' }]);
  });

  test('of two with codes, neither is taken unasked', async () => {
    const list = await newDatabase();

    await expect(list.import(workbookOf(TWO_DAYS))).rejects.toThrow(/Several sheets/);
  });

  test('the chosen one is read', async () => {
    const list = await newDatabase();

    await list.import(workbookOf(TWO_DAYS), { mapping: { sheet: 'Sunday' } });

    expect(await list.rows()).toMatchObject([{ value: 'T2' }]);
  });
});

test.each([
  [
    'that unpacks past the limit',
    async () => withStatedSize(await zipOf('x'), 2 ** 30),
    /at most 300 MB/,
  ],
  [
    'that is larger than it says',
    async () => withStatedSize(await zipOf('x'.repeat(1e6)), 9),
    /cannot be read/,
  ],
  ['of too many rows', () => zipOf('<row><c><v>1</v></c></row>'.repeat(200_000)), /100,000 rows/],
  ['that is cut off', async () => (await zipOf('x')).subarray(0, 40), /cannot be read/],
  ['that is only a zip file', () => zipOf('x'), /cannot be read/],
])('a workbook %s is refused', async (_, makeFile, message) => {
  const list = await newDatabase();

  await expect(list.import(await makeFile())).rejects.toThrow(message);
});
