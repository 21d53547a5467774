import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { newAdmin, serviceWithRows } from '../../../test/support/callers.js';
import { renderApp, tap, testPhone } from '../support/renderApp.js';

const MAPPING = {
  sheet: null,
  headerLine: 1,
  valueColumn: 'Barcode',
  secondValueColumn: null,
  secondValueUse: 'fallback',
  responseColumns: [],
  groupColumn: null,
  statusColumn: null,
  validWords: [],
  invalidWords: [],
  reasonColumn: null,
  columns: [],
  dateOrder: null,
};
const PREVIEW = {
  added: 2,
  updated: 0,
  unchanged: 0,
  missing: 0,
  skipped: [],
  columnNames: [],
  sample: [],
  missingSample: [],
  file: { sheets: [], lines: [], columns: [{ heading: 'Barcode', cells: ['T2', 'T3'] }] },
  mapping: MAPPING,
  statusWords: [],
  needsDateOrder: false,
  question: null,
  problem: null,
};
const ONE_MISSING = { missing: 1, missingSample: [{ value: 'T1', response: 'Zoë' }] };

/** Chooses a file whose preview has these fields. Gives a function that lists each call's query. */
async function chooseFile(fields) {
  const server = createFakeServer();
  const importFile = jest.fn(() => ({ ...PREVIEW, ...fields }));
  server.calls['POST /databases/:id/import'] = importFile;
  const admin = await newAdmin(server);
  const { databaseId } = await serviceWithRows(admin, ['T1']);
  const phone = await testPhone(server, admin);
  const file = { name: 'guests.csv', size: 40, body: { uri: 'file:///cache/guests.csv' } };
  phone.device.files.pickTable = async () => file;
  await renderApp(phone, `/manage/databases/${databaseId}/import`);
  await tap('Choose a file');
  return () => importFile.mock.calls.map(([{ query }]) => query);
}

test('a chosen file is only previewed, with its skipped lines', async () => {
  const queries = await chooseFile({ skipped: [{ line: 3, reason: 'The value is empty.' }] });

  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(queries()).toEqual([{ preview: true, mapping: '{}' }]);
});

test('a file that lacks stored rows waits for a decision on them', async () => {
  await chooseFile(ONE_MISSING);

  expect(await screen.findByRole('button', { name: 'Decide on missing values' })).toBeDisabled();
});

test('the file is stored with the columns that were shown, and with that decision', async () => {
  const queries = await chooseFile(ONE_MISSING);
  await tap('Mark invalid', 'radio');

  await tap('Import 2 values');

  expect(await screen.findByText('2 values added, 0 changed, 0 skipped.')).toBeOnTheScreen();
  expect(queries()[1]).toEqual({ missing: 'invalid', mapping: JSON.stringify(MAPPING) });
});
