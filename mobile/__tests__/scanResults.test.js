import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { scanOf } from '../../test/support/callers.js';
import { showToCamera } from './support/camera.js';
import { scanByKeyboard } from './support/keyboardScanner.js';
import { findCard, openScan } from './support/openScan.js';
import { letTimePass, tap } from './support/renderApp.js';
import './suites/duplicateCards.js';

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

describe('what a scan records', () => {
  test('a scan holds who, what, where, how and which service', async () => {
    const { stored, admin, service } = await openScan();

    await showToCamera('A100');

    expect(await stored()).toMatchObject([
      {
        username: admin.user.username,
        value: 'A100',
        symbology: 'qr',
        lat: 52.52,
        captureType: 'camera',
        mode: 'single',
        serviceId: service.id,
      },
    ]);
  });

  test('without location the scan is saved and marked "No location"', async () => {
    const { device, stored } = await openScan();
    device.location.moveTo(null);

    await showToCamera('A100');

    expect(await screen.findByText('No location')).toBeOnTheScreen();
    expect(await stored()).toMatchObject([{ lat: null }]);
  });

  test('a UPC-A matches its 13-digit row and is stored as printed', async () => {
    const { stored } = await openScan({ rows: ['0042100005264'] });

    await showToCamera({ value: '042100005264', symbology: 'upc_a' });

    expect(await stored()).toMatchObject([
      { result: 'valid', value: '042100005264', symbology: 'upc_a' },
    ]);
  });

  test('a contact code is stored whole, not as the name that Android displays', async () => {
    const { storedValues } = await openScan();
    const card = 'MECARD:N:Okafor,Ben;TEL:+15550100;;';

    await showToCamera({ value: card, summary: 'Ben Okafor' });

    expect(await storedValues()).toEqual([card]);
  });

  test('a pill shows how far the list’s first download is', async () => {
    const { phone, service } = await openScan({ rows: [ADA] });
    const feeds = { [service.databaseId]: { complete: false, loaded: 400, total: 1_000 } };

    await act(async () => phone.status.setState({ feeds }));

    expect(screen.getByText('List downloading 40%')).toBeOnTheScreen();
  });

  test('offline, the pills say so and count what is unsent', async () => {
    const { device } = await openScan({ rows: [ADA] });
    await goOffline(device);

    await showToCamera('A100');

    expect(await screen.findByText('1 unsent')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});

describe('questions', () => {
  const questions = [{ type: 'text', prompt: 'Any damage?' }];

  test('an accepted scan opens its questions, and the camera stops', async () => {
    await openScan({ questions });

    await showToCamera('A100');

    expect(await screen.findByLabelText('Any damage?')).toBeOnTheScreen();
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  test('a secondary scan passes over the first code while that is still in view', async () => {
    const { stored } = await openScan({ questions: [{ type: 'secondaryScan', prompt: 'Seal' }] });
    await showToCamera('PALLET');
    await showToCamera('PALLET', 500);

    await showToCamera('SEAL');
    await tap('Submit');

    expect(await stored()).toMatchObject([{ value: 'PALLET', answers: [{ value: 'SEAL' }] }]);
  });

  test('a refused scan is asked nothing', async () => {
    const { app, service } = await openScan({ rows: [ADA], questions });

    await showToCamera('Z999');

    expect(app.getPathname()).toBe(`/scan/${service.id}`);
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

  test('it offers neither Undo nor another mode', async () => {
    await openScan(KIOSK);

    await showToCamera('A100');

    expect(await findCard('Valid')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Undo|Mode/ })).toBeNull();
  });
});
