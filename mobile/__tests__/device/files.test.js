import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '../../device/files.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT = {
  url: 'https://scanstead.test/export',
  headers: { authorization: 'Bearer token' },
  fileName: 'scans.csv',
};

const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockClear();
});

test('a picked file is sent by its address, not read into memory', async () => {
  const uri = 'file:///cache/DocumentPicker/1.csv';
  const picked = { name: 'guests.csv', size: 42, uri, mimeType: 'text/comma-separated-values' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [picked] });

  expect(await files.pickTable()).toEqual({ name: 'guests.csv', size: 42, body: { uri } });
});

test('cancelling the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickTable()).toBeNull();
});

test('a download reaches the share sheet under its name', async () => {
  await files.shareDownload(EXPORT);

  expect(sharedFile()).toMatchObject({ name: 'scans.csv', exists: true });
});

test.each([
  ['scans.csv', 'text/csv'],
  ['log.xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
])('%s is offered to the apps that open its type', async (fileName, mimeType) => {
  await files.shareDownload({ ...EXPORT, fileName });

  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType });
});

test('a download carries the token and replaces the last one', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  await files.shareDownload(EXPORT);

  expect(download.mock.lastCall[2]).toEqual({ headers: EXPORT.headers, idempotent: true });
});

test('a failed download gets a plain message and shares nothing', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status: 503'));

  await expect(files.shareDownload(EXPORT)).rejects.toThrow('The file could not be downloaded.');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('text is shared as a file that holds it', async () => {
  await files.shareText({ text: 'value,response\nA1,Müller\n', fileName: 'template.csv' });

  expect(await sharedFile().text()).toBe('value,response\nA1,Müller\n');
});
