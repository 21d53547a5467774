import { expect, test } from 'vitest';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

async function labelsOf(rows, params) {
  const { admin, id, save } = await newDatabase();
  await save(rows);
  return admin.get(`/databases/${id}/labels`, {
    params: { sheet: 'L7160', ...params },
    timeout: 0,
  });
}

const numbered = (count) =>
  Array.from({ length: count }, (_, index) => ({ value: `T${10_001 + index}` }));
const codesIn = ({ html }) => [...html.matchAll(/class="code">(.*?)</g)].map(([, code]) => code);

test('a search narrows the labels to what it finds', async () => {
  const rows = [
    { value: 'A1', response: 'Drill' },
    { value: 'A2', response: 'Saw' },
    { value: 'A3', response: 'Drill', status: 'invalid' },
  ];

  expect(codesIn(await labelsOf(rows, { q: 'drill', status: 'valid' }))).toEqual(['A1']);
});

test("another code for a row has that row's name", async () => {
  const rows = [
    { value: 'A1', response: 'Drill' },
    { value: 'SN-7', columns: { sameAs: 'A1' } },
  ];

  expect((await labelsOf(rows, { q: 'SN-7' })).html).toContain('>Drill<');
});

test('a second batch is printed without the first', async () => {
  expect(codesIn(await labelsOf(numbered(4), { from: 'T10003' }))).toEqual(['T10003', 'T10004']);
});

test.each([
  ['HF-9', ['HF-10', 'HF-11', 'HF-9']],
  ['HF-11', ['HF-11']],
])(
  'a batch from %s is found by its numbers, where they have no leading zeros',
  async (from, codes) => {
    const rows = [8, 9, 10, 11].map((number) => ({ value: `HF-${number}` }));

    expect(codesIn(await labelsOf(rows, { from }))).toEqual(codes);
  },
);

test('a reply holds 1,000 labels, and says that there are more', async () => {
  const { count, more } = await labelsOf(numbered(1_002), { symbology: 'code128' });

  expect({ count, more }).toEqual({ count: 1_000, more: true });
});

test('skipping the first 1,000 gives the rest', async () => {
  expect(codesIn(await labelsOf(numbered(1_002), { skip: 1_000 }))).toEqual(['T11001', 'T11002']);
});

test('markup in a value or a name stays text', async () => {
  const { html } = await labelsOf([{ value: '<i>1', response: '<b>Nuts & bolts' }]);

  expect(html).toContain('&lt;b&gt;Nuts &amp; bolts');
  expect(html).not.toMatch(/<[ib]>/);
});

test.each([
  ['Zoë-1', { symbology: 'code128' }, '“Zoë-1” has a character that Code 128 cannot hold.'],
  ['TOOL-SHED-NORTH-0001', { symbology: 'code128', sheet: 'L7651' }, 'too long for Code 128'],
  ['x'.repeat(100), { sheet: 'L7651' }, 'too long for a QR code on these labels'],
  ['x'.repeat(8_000), { sheet: 'L7165' }, 'at most 300 characters'],
  ['A1', { startAt: 22 }, 'startAt: Enter a whole number from 1 to 21.'],
  ['A1', { sheet: 'A3' }, 'sheet: '],
])('refusal %# says why', async (value, params, message) => {
  await expect(labelsOf([{ value }], params)).rejects.toThrow(message);
});

test('an empty database has nothing to print', async () => {
  await expect(labelsOf([])).rejects.toThrow('There are no values to print.');
});
