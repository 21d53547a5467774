import { screen } from '@testing-library/react-native';
import { openScan } from '../support/openScan.js';
import { letTimePass, tap, typeInto } from '../support/renderApp.js';

async function readText(text, service) {
  const scan = await openScan(service);
  scan.device.textReader.readText.mockResolvedValue({ text });
  await tap('Printed text', 'radio');
  await tap('Read text');
  return scan;
}

test('the text reader gets the guide box alone', async () => {
  const { device } = await readText('SN-104');

  const guideBox = await device.cutStill.mock.results[0].value;
  expect(device.textReader.readText).toHaveBeenCalledWith(guideBox);
});

test("printed text is offered as the service's mask expects it", async () => {
  await readText('5N-1O4', { validation: 'mask', maskPattern: 'SN-\\d+' });

  expect(await screen.findByDisplayValue('SN-104')).toBeOnTheScreen();
});

test('text that the database settles still waits for the operator', async () => {
  const { stored } = await readText('5N-1O4', { rows: ['SN-104'] });

  expect(await screen.findByDisplayValue('SN-104')).toBeOnTheScreen();
  expect(await stored()).toEqual([]);
});

test('the complaint about an empty text goes once it is corrected', async () => {
  await readText('SN-104');
  await typeInto('Text', '');
  await tap('Save scan');
  const complaint = screen.getByText('Enter the code.');

  await typeInto('Text', 'SN-105');

  expect(complaint).not.toBeOnTheScreen();
});

test('what lay under Save scan is shielded from a double tap, and only for a moment', async () => {
  await readText('SN-104');
  await tap('Save scan');
  const shield = screen.getByTestId('tap-shield');

  await letTimePass(300);

  expect(shield).not.toBeOnTheScreen();
});

test('of two values that look like the text, the one tapped is saved', async () => {
  const { stored } = await readText('A1O', { rows: ['A10', 'AIO'] });

  await tap(/^A10/);

  expect(await stored()).toMatchObject([{ value: 'A10', captureType: 'ocr', result: 'valid' }]);
});
