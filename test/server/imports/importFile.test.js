import { describe, expect, test } from 'vitest';
import { listMaker } from '../../support/databaseRows.js';
import { csvOfTickets } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

async function imported(file, useCaseId) {
  const list = await newDatabase(useCaseId);
  return { ...(await list.import(file)), rows: await list.rows() };
}

test.each([',Bo,valid', ',,', ''])(
  'three rows, the middle one "%s", add two values and report one skip',
  async (blank) => {
    const list = await newDatabase();

    const reply = await list.import(`value,response,status\nA1,Ada,valid\n${blank}\nA3,Cy,invalid`);

    expect(reply).toEqual({
      added: 2,
      updated: 0,
      missing: 0,
      skipped: [{ line: 3, reason: 'The value is empty.' }],
    });
  },
);

describe('files as people save them', () => {
  const CLEAN = 'value,response,status\n007,Ada,valid\nA2,Bo Li,invalid\n';

  test.each([
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['a sep= line', `sep=;\r\n${CLEAN.replaceAll(',', ';')}`],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['mixed line ends', 'value,response,status\r007,Ada,"valid"\r\nA2,Bo Li,invalid\n'],
    ['a byte-order mark', `\uFEFF${CLEAN}`],
    ['title rows', `Tickets; "final, value for money\nValue\n\n${CLEAN}`],
    ['empty rows at its end', `${CLEAN}\n,,\n \n`],
    ['an apostrophe before a number', CLEAN.replace('007', "'007")],
    ['a number as a formula', CLEAN.replace('007', '="007"')],
    ['that formula in quotes', CLEAN.replace('007', '"=""007"""')],
    ['capitals', 'VALUE,Response,STATUS\n007,Ada,Valid\nA2,Bo Li,INVALID'],
    ['spaces', ' value , response , status\n 007 , Ada , valid\nA2\u00A0, "Bo Li" , "invalid" '],
    ['reordered columns', 'status,value,response\nvalid,007,Ada\ninvalid,A2,Bo Li'],
    ['unnamed columns', ',value,response,status,\n0,007,Ada,valid,\n1,A2,Bo Li,invalid,'],
  ])('a file with %s gives the result of the clean one', async (_, file) => {
    expect(await imported(file)).toEqual({
      added: 2,
      updated: 0,
      missing: 0,
      skipped: [],
      rows: [
        { value: '007', response: 'Ada', status: 'valid', reason: '', columns: {} },
        { value: 'A2', response: 'Bo Li', status: 'invalid', reason: '', columns: {} },
      ],
    });
  });

  test('a decimal comma in a file with semicolons stays in its cell', async () => {
    const { rows } = await imported('value;response;status\nA1;1,50 €;valid');

    expect(rows).toMatchObject([{ value: 'A1', response: '1,50 €' }]);
  });

  test.each([
    ['a comma', '"Row 4, seat 9"', 'Row 4, seat 9'],
    ['nothing', '""', ''],
    ['doubled quotes', '"the ""red"" door"', 'the "red" door'],
    ['JSON', '"{""seats"": [4, 9]}"', '{"seats": [4, 9]}'],
    ['a line end', '"Gate B \nupstairs"', 'Gate B \nupstairs'],
    ['a Windows line end', '"Gate B\r\nupstairs"', 'Gate B\r\nupstairs'],
    ['quotes after a line end', '"say,\n ""hello"""', 'say,\n "hello"'],
    ['letters beyond ASCII', '"Zoë 入場"', 'Zoë 入場'],
  ])('a quoted cell holding %s is read whole', async (_, cell, response) => {
    const { rows } = await imported(`value,response,status\nA1,${cell},invalid\n`);

    expect(rows).toMatchObject([{ response, status: 'invalid' }]);
  });
});

describe('skipped rows', () => {
  test.each([
    ['a number that a spreadsheet shortened', '9.52E+12,Bo', /damaged by a spreadsheet/],
    ['the same with a decimal comma', '"9,52E+12",Bo', /damaged by a spreadsheet/],
    ['a repeated value', '042100005264,Bo', /Repeats the value on line 2/],
    ["a UPC-A's other spelling", '0042100005264,Bo', /Repeats the value on line 2/],
    ["a spreadsheet's error", '#REF!,Bo', /damaged by a spreadsheet/],
    ['totals', 'Total,1', /line of totals/],
    ['an unknown status', 'A2,Bo,on hold', /Unknown status "on hold"/],
    ['an unquoted comma', 'A2,Li, Bo,valid', /more cells than the header/],
    ['a value past the limit', 'A'.repeat(8001), /at most 8,000 characters/],
  ])('a row with %s is reported', async (_, row, reason) => {
    const { added, skipped } = await imported(`value,response,status\n042100005264,Ada\n${row}`);

    expect({ added, skipped }).toEqual({
      added: 1,
      skipped: [{ line: 3, reason: expect.stringMatching(reason) }],
    });
  });

  test('lines are numbered as an editor shows them', async () => {
    const { skipped } = await imported(
      'Tickets\r\n\r\nvalue,response\r\nA1,"two\r\nlines"\r\n\r\n,Bo',
    );

    expect(skipped).toMatchObject([{ line: 6 }, { line: 7 }]);
  });

  test('a hexadecimal code with an E in it is not taken for damage', async () => {
    expect(await imported('value\n4E12\n12345E67')).toMatchObject({ added: 2 });
  });
});

describe('refused files', () => {
  test.each([
    ['in a Windows code page', Buffer.from('value\nA1\nMüller', 'latin1'), /CSV UTF-8/],
    ['in UTF-16', Buffer.from('\uFEFFvalue\nA1', 'utf16le'), /CSV UTF-8/],
    ['without a header', 'A1,Ada\nA2,Bo', /seems to have no header/],
    ['that is empty', '', /is empty/],
    ['with an unclosed quote', 'value,response\nA1,Ada\nA2,"Bo\nA3,Cy', /Line 3 .* quotation mark/],
    ['with one column twice', 'value,Value\nA1,A2', /Two columns are named "value"/],
    ['of 100,001 rows', csvOfTickets(100_001), /at most 100,000 rows/],
  ])('a file %s is refused, and nothing is stored', async (_, file, message) => {
    const list = await newDatabase();

    await expect(list.import(file)).rejects.toThrow(message);
    expect(await list.rows()).toEqual([]);
  });

  test('a file of exactly 100,000 rows is taken', async () => {
    const list = await newDatabase();

    expect(await list.import(csvOfTickets(100_000))).toMatchObject({ added: 100_000 });
  });
});

describe('merging', () => {
  test('a preview tells new, changed and unchanged rows apart and stores nothing', async () => {
    const list = await newDatabase();
    await list.import('value,response\nA1,Ada\nA2,Bo');

    const preview = await list.import('value,response\nA1,Ada\nA2,Bob\nA3,Cy', { preview: true });

    expect(preview).toMatchObject({ added: 1, updated: 1, unchanged: 1 });
    expect(preview.sample.map(({ line, change }) => `${line} ${change}`)).toEqual([
      '2 unchanged',
      '3 changed',
      '4 new',
    ]);
    expect(await list.rows()).toMatchObject([{ response: 'Ada' }, { response: 'Bo' }]);
  });

  test.each([
    ['blank', 'value,status\nT1,'],
    ['missing', 'value\nT1'],
  ])('a %s status does not revive a refunded ticket', async (_, file) => {
    const list = await newDatabase();
    await list.save([{ value: 'T1', status: 'invalid', response: 'Refunded' }]);

    await list.import(file);

    expect(await list.rows()).toMatchObject([{ status: 'invalid', response: 'Refunded' }]);
  });

  test('a blank cell clears its column, and a column that the file lacks stays', async () => {
    const list = await newDatabase();
    await list.import('value,Seat,Meal\nT1,4A,Fish');

    await list.import('value,SEAT\nT1,');

    expect((await list.rows())[0].columns).toEqual({ Meal: 'Fish' });
  });

  test('a deleted value comes back as a new one', async () => {
    const list = await newDatabase();
    await list.save([{ value: 'T1', status: 'invalid' }]);
    await list.admin.post(`/databases/${list.id}/values/delete`, { values: ['T1'] });

    await list.import('value\nT1');

    expect(await list.search()).toMatchObject({ total: 1, values: [{ status: 'valid' }] });
  });

  test('phones are sent only the rows that a second import changed', async () => {
    const list = await newDatabase();
    await list.import('value,response\nA1,Ada\nA2,Bo');
    const { cursor } = await list.admin.get(`/databases/${list.id}/values`);

    await list.import('value,response\nA1,Ada\nA2,Bob');

    const { values } = await list.admin.get(`/databases/${list.id}/values`, { params: { cursor } });
    expect(values).toMatchObject([{ value: 'A2' }]);
  });

  test('two imports of one file at once add each value once', async () => {
    const list = await newDatabase();

    await Promise.all([list.import(csvOfTickets(1500)), list.import(csvOfTickets(1500))]);

    expect(await list.search()).toMatchObject({ total: 1500 });
  });
});

describe("a use's columns", () => {
  test('headings, prices and dates get their one spelling', async () => {
    const { rows } = await imported('value;Price;Offer From\nA1;2,49 €;1.3.2027', 'priceAudits');

    expect(rows[0].columns).toEqual({ price: '2.49', offerFrom: '2027-03-01' });
  });

  test('a date that could be read in two ways is reported', async () => {
    const { skipped } = await imported('value,validFrom\nT1,01/02/2027', 'tickets');

    expect(skipped[0].reason).toMatch(/validFrom: "01\/02\/2027" could have the day or the month/);
  });

  test('a price sent through the API is checked too', async () => {
    const list = await newDatabase('orders');

    const saving = list.save([{ value: 'A1', columns: { price: 'cheap' } }]);

    await expect(saving).rejects.toMatchObject({ field: 'values.0.columns.price' });
  });
});
