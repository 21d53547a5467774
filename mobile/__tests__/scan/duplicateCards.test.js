import { screen } from '@testing-library/react-native';
import { showToCamera } from '../support/camera.js';
import { findCard, openScan } from '../support/openScan.js';
import { letTimePass, tap } from '../support/renderApp.js';

async function afterSecondScan(duplicates) {
  const scan = await openScan({ rows: ['A100'], plan: 'free', duplicates, autoNext: true });
  await showToCamera('A100');
  await letTimePass(3_000);
  await showToCamera('A100');
  return scan;
}

describe('duplicates', () => {
  test('a rejected second scan is a Duplicate and is not counted twice', async () => {
    const { stored } = await afterSecondScan('reject');

    expect(await findCard('Duplicate')).toBeOnTheScreen();
    expect(await stored()).toMatchObject([{ counted: true }, { counted: false }]);
  });

  test('the card says when and by whom the code was last used', async () => {
    const { admin } = await afterSecondScan('reject');

    expect(await screen.findByText(/^Used .*\d\d:\d\d by/)).toHaveTextContent(admin.user.username, {
      exact: false,
    });
  });

  test('Record anyway accepts a duplicate that was only warned of', async () => {
    const { stored } = await afterSecondScan('warn');

    await tap('Record anyway');

    expect((await stored())[1]).toMatchObject({ result: 'duplicate', recordedAnyway: true });
  });

  test('auto-next waits for the choice between Record anyway and Skip', async () => {
    const { storedValues } = await afterSecondScan('warn');

    await showToCamera('NEXT', 2_000);

    expect(await storedValues()).not.toContain('NEXT');
  });

  test('Skip leaves the duplicate refused and re-arms the camera', async () => {
    const { stored } = await afterSecondScan('warn');

    await tap('Skip');
    await showToCamera('NEXT');

    expect((await stored()).slice(1)).toMatchObject([{ recordedAnyway: false }, { value: 'NEXT' }]);
  });
});
