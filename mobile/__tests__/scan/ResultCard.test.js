import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { scanOf } from '../../../test/support/callers.js';
import { showToCamera } from '../support/camera.js';
import { scanByKeyboard } from '../support/keyboardScanner.js';
import { findCard, openScan } from '../support/openScan.js';
import { letTimePass, tap } from '../support/renderApp.js';

const ADA = { value: 'A100', response: 'Ada Lovelace' };

const goOffline = (device) => act(() => device.network.setConnected(false));

describe('the result card', () => {
  test('a code in the database gets a Valid card with its response', async () => {
    await openScan({ rows: [ADA] });

    await showToCamera('A100');

    expect(await findCard('Valid')).toBeOnTheScreen();
    expect(screen.getByText('Ada Lovelace')).toBeOnTheScreen();
  });

  test('a code that misses the mask is Invalid with "Pattern mismatch"', async () => {
    await openScan({ validation: 'mask', maskPattern: '^TKT\\d{6}$' });

    await showToCamera('TKT12345');

    expect(await findCard('Invalid')).toBeOnTheScreen();
    expect(screen.getByText('Pattern mismatch')).toBeOnTheScreen();
  });

  test('at 50 scans on the free plan, the limit message appears and nothing is saved', async () => {
    const arrange = ({ admin, service }) =>
      admin.postScans(Array.from({ length: 50 }, () => scanOf(service, 'EARLIER')));
    const { storedValues, phone } = await openScan({ plan: 'free', arrange });

    await showToCamera('A100');

    expect(await screen.findByText('Monthly scan limit reached')).toBeOnTheScreen();
    expect(await storedValues()).not.toContain('A100');
    expect(phone.status.getState().unsent.scans).toBe(0);
  });

  test('GS1 fields are shown by name', async () => {
    await openScan();

    await scanByKeyboard(']d2010952000000001110L7\u001d17271231');

    expect(await screen.findByText('Lot')).toBeOnTheScreen();
    expect(screen.getByText('31 December 2027')).toBeOnTheScreen();
  });

  test('Undo voids the scan', async () => {
    const { stored } = await openScan({ rows: [ADA] });
    await showToCamera('A100');

    await tap('Undo');

    expect(await findCard('Undone')).toBeOnTheScreen();
    expect(await stored()).toMatchObject([{ voided: { reason: 'Undone on the phone' } }]);
  });

  test('Retry asks the server again under the same id', async () => {
    const rows = [{ value: 'L1', columns: { stamps: '10' } }];
    const { device, stored } = await openScan({ rows, use: 'coupons' });
    await tap('Reward', 'radio');
    await goOffline(device);
    await showToCamera('L1');
    await act(() => device.network.setConnected(true));

    await tap('Retry');

    expect(await findCard('Valid')).toBeOnTheScreen();
    expect(await stored()).toMatchObject([{ result: 'valid' }]);
  });

  test('a scan whose online check gave no answer says why, and offers Retry', async () => {
    const { stored } = await openScan({
      validation: 'url',
      onlineUrl: 'https://tickets.example/check',
    });

    await showToCamera('A100');

    const [{ uncheckedReason }] = await stored();
    expect(await screen.findByText(uncheckedReason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('the verdict is announced to screen readers', async () => {
    await openScan({ rows: [ADA] });

    await showToCamera('A100');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Valid. Ada Lovelace',
    );
  });

  test('with sound switched off, a result gives only its haptic', async () => {
    const arrange = ({ phone }) => phone.preferences.setState({ sound: false });
    const { device } = await openScan({ rows: [ADA], arrange });

    await showToCamera('Z999');

    expect(device.feedback.haptic.mock.calls).toEqual([['bad']]);
    expect(device.feedback.sound).not.toHaveBeenCalled();
  });

  test('a scan that the phone cannot store says so, in place of the last card', async () => {
    const { phone } = await openScan();
    await scanByKeyboard('A1');
    await phone.db.execAsync(
      "create trigger full before insert on scans begin select raise(fail, 'disk full'); end",
    );

    await scanByKeyboard('A2');

    expect(await screen.findByText(/could not save the scan/)).toBeOnTheScreen();
    expect(screen.queryByText('Recorded')).toBeNull();
  });
});

describe('a kiosk', () => {
  const KIOSK = { rows: [ADA], kiosk: true, kioskPin: '2468' };

  test('its card clears itself', async () => {
    await openScan(KIOSK);
    await showToCamera('A100');
    await findCard('Valid');

    await letTimePass(4_000);

    expect(screen.queryByText('Ada Lovelace')).toBeNull();
  });

  test('a duplicate says when it was used, and not by which account', async () => {
    await openScan(KIOSK);
    await showToCamera('A100');
    await letTimePass(4_000);

    await showToCamera('A100');

    expect(await screen.findByText(/^Used \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('it offers neither Undo nor another mode', async () => {
    await openScan(KIOSK);

    await showToCamera('A100');

    expect(await findCard('Valid')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Undo|Mode/ })).toBeNull();
  });
});
