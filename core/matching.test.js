import { expect, test } from 'vitest';
import { identifyValues, rowKey } from './matching.js';

const UPC_SPELLINGS = ['042100005264', '0042100005264', '00042100005264', '04252614'];
const SSCC = '095200000000000011';

const row = (value, columns = {}, status = 'valid') => ({ value, response: '', status, columns });

async function identify(matchOn, value, rows) {
  const loadRows = async (keys) => rows.filter((listed) => keys.includes(rowKey(listed.value)));
  return (await identifyValues([value], matchOn, loadRows))[0];
}

test.each([
  ...UPC_SPELLINGS,
  '010004210000526410L7',
  '(01)00042100005264',
  'https://id.example/01/00042100005264',
])('the product %s finds its row however the list spells it', async (value) => {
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
