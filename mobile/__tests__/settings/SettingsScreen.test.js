import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { refuse } from '../../../test/fakeApi/refuse.js';
import { newOperator } from '../../../test/support/callers.js';
import { startSession } from '../../state/session.js';
import { openTab } from '../support/openTab.js';
import { tap, typeInto } from '../support/renderApp.js';

describe('Settings', () => {
  test('Sync now says why it failed', async () => {
    const { server } = await openTab('/settings');
    server.calls['GET /services'] = () => refuse(400, 'bad_request', 'Update the app.');

    await tap(/Sync now/);

    expect(await screen.findByText('Update the app.')).toBeOnTheScreen();
  });

  test('the station name goes with the next scan', async () => {
    const { scan } = await openTab('/settings');
    await tap(/Station name/);

    await typeInto('Gate, store or desk', ' North gate ');
    await tap('Save');

    expect(await scan('A100')).toMatchObject({ station: 'North gate' });
  });

  test('a character that lots can hold is refused as the GS1 separator', async () => {
    await openTab('/settings');
    await tap(/GS1 separator/);

    await typeInto('Separator character', '-');
    await tap('Save');

    expect(await screen.findByText(/Use one symbol/)).toBeOnTheScreen();
  });

  test('a sheet is never taller than the room above the keyboard', async () => {
    await openTab('/settings');

    await tap(/Station name/);

    expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: '100%' });
  });

  test('a sheet puts away a keyboard that would cover it', async () => {
    await openTab('/settings');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await tap(/Station name/);

    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  test('sound can be switched off', async () => {
    const { phone } = await openTab('/settings');

    await tap('Sound', 'switch');

    expect(phone.preferences.getState()).toMatchObject({ sound: false, haptics: true });
  });

  async function signOutWithUnsentScan() {
    const { phone, scan, setConnected } = await openTab('/settings');
    await setConnected(false);
    await scan('A100');
    await tap('Sign out');
    return phone;
  }

  test('signing out with unsent work warns first', async () => {
    await signOutWithUnsentScan();

    expect(screen.getByText(/^1 unsent scan. This work stays/)).toBeOnTheScreen();
  });

  test('that warning can be overruled', async () => {
    const phone = await signOutWithUnsentScan();

    await tap('Sign out anyway');

    expect(phone.account.getState().user).toBeNull();
  });

  test('signing out while offline warns that signing in needs a connection', async () => {
    const { setConnected } = await openTab('/settings');
    await setConnected(false);

    await tap('Sign out');

    expect(screen.getByText(/^Signing in needs a connection/)).toBeOnTheScreen();
  });

  test("an operator is told of a colleague's unsent scans", async () => {
    const { server, admin, service, phone, scan, setConnected } = await openTab('/settings');
    await setConnected(false);
    await scan('A100');
    const { session } = await newOperator(server, admin, [service]);

    await act(() => startSession(phone, session));

    const note = `1 unsent scan by ${admin.user.username}. To send, sign in`;
    expect(await screen.findByText(note, { exact: false })).toBeOnTheScreen();
  });
});
