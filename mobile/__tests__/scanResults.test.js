import { screen } from '@testing-library/react-native';
import { scanByKeyboard, showToCamera } from './support/captureParts.js';
import { findCard, openScan } from './support/openScan.js';

const ADA = { value: 'A100', response: 'Ada Lovelace' };

test('a code in the database gets a Valid card with its response', async () => {
  const { stored } = await openScan({ rows: [ADA] });

  await showToCamera('A100');

  expect(await findCard('Valid')).toBeOnTheScreen();
  expect(screen.getByText('Ada Lovelace')).toBeOnTheScreen();
  expect(await stored()).toMatchObject([{ value: 'A100', captureType: 'camera', lat: 52.52 }]);
});

test('a keyboard scanner’s code is saved with the capture type keyboard', async () => {
  const { stored } = await openScan();

  await scanByKeyboard('B77');

  expect(await stored()).toMatchObject([{ value: 'B77', captureType: 'keyboard' }]);
});
