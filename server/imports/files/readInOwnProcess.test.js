import { utils, write } from '@e965/xlsx';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readInOwnProcess } from './readInOwnProcess.js';

test('a workbook is read while the server runs under node --watch', async () => {
  vi.stubEnv('WATCH_REPORT_DEPENDENCIES', '1');
  onTestFinished(() => vi.unstubAllEnvs());
  const workbook = utils.book_new(utils.aoa_to_sheet([['value'], ['A100']]), 'Guests');

  const { sheets } = await readInOwnProcess(write(workbook, { type: 'buffer' }));

  expect(sheets).toMatchObject([{ name: 'Guests' }]);
});
