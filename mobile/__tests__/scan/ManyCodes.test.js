import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { scanOf } from '../../../test/support/callers.js';
import { showToCamera } from '../support/camera.js';
import { findCard, openScan } from '../support/openScan.js';
import { at, nearTheTop, sheetOf } from '../support/placedCodes.js';
import { tap, typeInto } from '../support/renderApp.js';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

describe('Batch', () => {
  async function scanAll(codes, fields) {
    const scan = await openScan({ defaultMode: 'batch', ...fields });
    await showToCamera(codes);
    await tap('Scan all');
    return scan;
  }

  test('twelve codes in view give a list of twelve results', async () => {
    const { stored } = await scanAll(sheetOf(12), { rows: ['T1', 'T2'] });

    expect(await screen.findAllByText('Valid')).toHaveLength(2);
    expect(screen.getAllByText('Invalid')).toHaveLength(10);
    expect(await stored()).toHaveLength(12);
  });

  test('the list fills the screen', async () => {
    await scanAll(sheetOf(2));

    expect(await screen.findByTestId('modal-surface')).toHaveStyle(
      Platform.select({ ios: { flex: 1 }, android: { height: '100%' } }),
    );
  });

  test('a code beside the preview is not recorded', async () => {
    const { storedValues } = await scanAll([at(-100, 600, 'OFF-SCREEN'), 'T1']);

    expect(await storedValues()).toEqual(['T1']);
  });

  test('codes that the rules filter out are counted and not saved', async () => {
    const rules = [{ field: 'prefix', op: 'startsWith', value: 'T' }];
    const { storedValues } = await scanAll([nearTheTop('ADVERT'), 'T1'], { rules });

    expect(await screen.findByText(/^Left out: 1 code/)).toBeOnTheScreen();
    expect(await storedValues()).toEqual(['T1']);
  });

  test('the codes that the quota refused are marked as not saved', async () => {
    const arrange = ({ admin, service }) =>
      admin.postScans(Array.from({ length: 49 }, (_, index) => scanOf(service, `E${index}`)));
    await scanAll(sheetOf(3), { plan: 'free', duplicates: 'reject', arrange });

    expect(await screen.findAllByText('Not saved')).toHaveLength(2);
    expect(screen.getByText('Monthly scan limit reached: 2 codes not saved.')).toBeOnTheScreen();
  });

  test('its questions are asked once, for every code', async () => {
    const questions = [{ type: 'text', prompt: 'Shelf' }];
    const { stored } = await scanAll(sheetOf(2), { questions });

    await tap('Answer questions');
    await typeInto('Shelf', 'B2');
    await tap('Submit');

    expect((await stored()).map(({ answers }) => answers[0]?.value)).toEqual(['B2', 'B2']);
  });
});

describe('Selecting', () => {
  async function findCodes(codes) {
    const scan = await openScan({ defaultMode: 'selecting' });
    await showToCamera(codes);
    await tap('Find codes');
    return scan;
  }

  test('only the ticked codes are saved', async () => {
    const { storedValues } = await findCodes(sheetOf(3));

    await tap('T3', 'checkbox');
    await tap('T1', 'checkbox');
    await tap('Scan 2 codes');

    expect(await storedValues()).toEqual(['T1', 'T3']);
  });

  test('one ticked code gets the result card', async () => {
    await findCodes(sheetOf(3));

    await tap('T2', 'checkbox');
    await tap('Scan 1 code');

    expect(await findCard('Recorded')).toBeOnTheScreen();
  });
});
