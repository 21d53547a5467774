import { describe, expect, test } from 'vitest';
import { canonicalCode, identifyScans } from './matching.js';

const UPC_SPELLINGS = ['042100005264', '0042100005264', '00042100005264', '04252614'];
const SSCC = '095200000000000011';

const row = (value, columns = {}, status = 'valid') => ({ value, response: '', status, columns });

async function identify(matchOn, value, rows, captureType = 'camera') {
  const loadRows = async (codes) =>
    rows.filter((listed) => codes.includes(canonicalCode(listed.value)));
  const service = { matchOn, matchPattern: 'id=([^&]+)' };
  return (await identifyScans([{ value, captureType }], service, loadRows))[0];
}

test.each([
  ...UPC_SPELLINGS,
  '010004210000526410L7',
  '(01)00042100005264',
  'https://id.example/01/00042100005264',
])('the product %s finds its row however the database spells it', async (value) => {
  const found = await Promise.all(
    UPC_SPELLINGS.map((listed) => identify('product', value, [row(listed)])),
  );
  expect(found.map((identity) => identity.row?.value)).toEqual(UPC_SPELLINGS);
});

test('an unlisted product has one code in all its spellings', async () => {
  const found = await Promise.all(UPC_SPELLINGS.map((value) => identify('product', value, [])));
  expect(new Set(found.map(({ code }) => code))).toEqual(new Set(['042100005264']));
});

test('leading zeros matter in a number that is no GTIN', async () => {
  expect((await identify('product', '00123', [row('123')])).row).toBeNull();
});

test('a UPC-E does not find its UPC-A where the whole value is matched', async () => {
  expect((await identify('value', '04252614', [row('042100005264')])).row).toBeNull();
});

test.each([SSCC, `00${SSCC}`, `(00)${SSCC}(420)10115`])(
  'the label %s finds its parcel',
  async (value) => {
    expect((await identify('parcel', value, [row(SSCC)])).row.value).toBe(SSCC);
  },
);

test('sameAs may name a product in another spelling', async () => {
  const rows = [row('042100005264'), row('CASE', { sameAs: '04252614', pack: '6' })];
  expect(await identify('product', 'CASE', rows)).toMatchObject({
    code: '042100005264',
    row: { columns: { pack: '6' } },
  });
});

test('another code for a row can be withdrawn alone', async () => {
  const rows = [row('B1'), row('LOST', { sameAs: 'B1' }, 'invalid')];
  expect((await identify('value', 'LOST', rows)).row.status).toBe('invalid');
});

describe('white space around a value', () => {
  test.each(['K7M2 ', ' K7M2', 'K7M2\r\n', 'K7M2\u00A0'])('%j finds its row', async (value) => {
    expect((await identify('value', value, [row('K7M2')])).row.value).toBe('K7M2');
  });

  test('makes no second code of an unlisted value', async () => {
    expect((await identify('value', 'K7M2\n', [])).code).toBe('K7M2');
  });

  test('does not hide a row that has it', async () => {
    expect((await identify('value', 'K7M2', [row('K7M2 ')])).row).not.toBeNull();
  });

  test('does not hide a product', async () => {
    expect((await identify('product', '04252614 ', [row('042100005264')])).row).not.toBeNull();
  });
});

describe('a GS1 label', () => {
  test.each([
    ['as scanned', '010952000000002810B4\u001D17280131'],
    ['with a needless separator', '0109520000000028\u001D10B4\u001D17280131'],
    ['posted with its AIM prefix', ']d2010952000000002810B4\u001D17280131'],
    ['from a scanner that drops separators', '010952000000002810B417280131'],
  ])('%s is the code that its bracketed text is', (_, value) => {
    expect(canonicalCode(value)).toBe(canonicalCode('(01)09520000000028(10)B4(17)280131'));
  });

  test.each(['(415)555-0100', 'A\u001DB'])('%j is none, and stays as it is', (value) => {
    expect(canonicalCode(value)).toBe(value);
  });

  test('on a carton finds the product inside', async () => {
    const found = await identify('product', '(02)09520000000035(37)6', [row('9520000000035')]);
    expect(found.code).toBe('9520000000035');
  });
});

describe('matching on a pattern', () => {
  test.each(['https://gate.example/in?id=K7M2&lang=de', 'K7M2'])('%s finds K7M2', async (value) => {
    expect((await identify('pattern', value, [row('K7M2')])).row.value).toBe('K7M2');
  });

  test("a link's escapes are undone", async () => {
    expect((await identify('pattern', 'https://gate.example/?id=K7%2F2', [])).code).toBe('K7/2');
  });
});

describe("a tag's id", () => {
  test.each([
    '04:1F:2E:3D:4C:5B:6A',
    '041f2e3d4c5b6a',
    '04-1f-2e-3d-4c-5b-6a',
    '04 1F 2E 3D 4C 5B 6A',
  ])('finds the row %s', async (listed) => {
    expect((await identify('value', '041F2E3D4C5B6A', [row(listed)], 'nfc')).code).toBe(listed);
  });

  test("finds the row of a desk reader's number", async () => {
    expect((await identify('value', 'D2029649', [row('1234567890')], 'nfc')).row).not.toBeNull();
  });

  test('is found when a desk reader types its number', async () => {
    const found = await identify('value', '0000000255', [row('FF000000')], 'keyboard');
    expect(found.code).toBe('FF000000');
  });

  test('has no other spellings when a barcode holds it', async () => {
    expect((await identify('value', 'D2029649', [row('d2029649')])).row).toBeNull();
  });
});

describe("a product in a shop's own file", () => {
  test.each([
    ['12345678905', '012345678905'],
    ['0 12345 67890 5', '012345678905'],
    ['0-12345-67890-5', '0012345678905'],
    ['9 520000 000028', '9520000000028'],
    ['4252614', '04252614'],
  ])('the row %s is found by %s', async (listed, value) => {
    expect((await identify('product', value, [row(listed)])).row.value).toBe(listed);
  });

  test('a short item number is not taken for a barcode without its zeros', async () => {
    expect((await identify('product', '00001236', [row('1236')])).row).toBeNull();
  });

  test('a dropped zero is no match where the whole value is matched', async () => {
    expect((await identify('value', '012345678905', [row('12345678905')])).row).toBeNull();
  });

  test("a scale's label finds its item", async () => {
    const found = await identify('product', '2154321012506', [row('2154321000008')]);
    expect(found.code).toBe('2154321000008');
  });

  test("a shop's own barcode that only looks like a scale's label finds its own row", async () => {
    const rows = [row('2154321000008'), row('2154321012506')];
    expect((await identify('product', '2154321012506', rows)).code).toBe('2154321012506');
  });
});

describe('a value typed in the wrong letter case', () => {
  test.each([
    ['7kq-x2', '7KQ-X2'],
    ['7kQ-X2', '7Kq-x2'],
  ])('%s names the row %s, but is no match', async (value, listed) => {
    const found = await identify('value', value, [row(listed)], 'keyboard');
    expect(found).toMatchObject({ row: null, rowInOtherCase: { value: listed } });
  });

  test('the camera makes no such mistake', async () => {
    expect((await identify('value', '7kq-x2', [row('7KQ-X2')])).rowInOtherCase).toBeNull();
  });
});
