import { printAsync } from 'expo-print';
import { printDocument } from '../../device/printDocument.js';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const ON_A4 = { html: '<p>Labels</p>', paper: { width: 210, height: 297 } };
const failure = (code) => Object.assign(new Error('Not printed'), { code });

test('the print dialog gets the size of the paper in points', async () => {
  await printDocument(ON_A4);

  expect(printAsync.mock.lastCall[0]).toMatchObject({ html: ON_A4.html, width: 595, height: 842 });
});

test('closing the dialog on iOS is no failure', async () => {
  printAsync.mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE'));

  await expect(printDocument(ON_A4)).resolves.toBeUndefined();
});

test('a job that fails is a failure', async () => {
  printAsync.mockRejectedValueOnce(failure('ERR_PRINTING_JOB_FAILED'));

  await expect(printDocument(ON_A4)).rejects.toThrow('Not printed');
});
