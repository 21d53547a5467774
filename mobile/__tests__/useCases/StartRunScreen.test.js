import { findUseCase } from '@scanstead/core/useCases/index.js';
import { inputOfRun } from '@scanstead/core/useCases/runLines.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { newAdmin, serviceWithRows } from '../../../test/support/callers.js';
import { findOpenRun } from '../../scanning/runs.js';
import { openUseCase, settle } from '../support/openUseCase.js';
import { renderApp, tap, testPhone, typeInto } from '../support/renderApp.js';

/** Gets as far as typing the bin, in a store where sam has counted B2. */
async function typeBin(bin) {
  const server = createFakeServer();
  server.calls['GET /services/:id/counted-bins'] = () => ({
    bins: [{ bin: 'B2', username: 'sam', startedAt: '2026-03-01T08:00:00.000Z' }],
  });
  const admin = await newAdmin(server);
  const rows = [{ value: 'BOLTS', columns: { bin: 'A1' } }];
  const inventory = { ...findUseCase({ use: 'inventory' }).service, use: 'inventory' };
  const service = await serviceWithRows(admin, rows, inventory);
  const phone = await testPhone(server, admin);
  await renderApp(phone, `/scan/${service.id}`);
  await settle();
  await tap('Start count');
  await typeInto('Which bin are you counting?', bin);
  return { startAnswers: async () => inputOfRun(await findOpenRun(phone, service)) };
}

test('a bin that has no count starts at once', async () => {
  await typeBin('A1');

  await tap('Start scanning');

  expect(await screen.findByText('0 of 1 items found')).toBeOnTheScreen();
});

test('a bin that was counted asks whether to add or recount', async () => {
  await typeBin('b2');

  await tap('Start scanning');

  expect(await screen.findByText(/^B2 was counted by sam at 09:00 on 1 March/)).toBeOnTheScreen();
});

test('the choice goes with the count', async () => {
  const { startAnswers } = await typeBin('B2');
  await tap('Start scanning');
  await tap('Recount', 'radio');

  await tap('Start scanning');
  await settle();

  expect(await startAnswers()).toEqual({ bin: 'B2', earlierCount: 'Recount' });
});

test('a double tap on Start asks the questions once', async () => {
  await openUseCase('orders');
  const start = screen.getByRole('button', { name: 'Start order' });
  await act(async () => {
    fireEvent.press(start);
    fireEvent.press(start);
  });
  await typeInto('Customer', 'Lind Bakery');

  await tap('Start scanning');

  expect(await screen.findByText(/^0 lines/)).toBeOnTheScreen();
});

test('going back with a typed answer asks first', async () => {
  await typeBin('A1');

  await tap('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
