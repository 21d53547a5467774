import { act, screen } from '@testing-library/react-native';
import { showToCamera } from '../support/camera.js';
import { openScan } from '../support/openScan.js';
import { tap } from '../support/renderApp.js';

const ADA = { value: 'A100', response: 'Ada Lovelace' };

const goOffline = (device) => act(() => device.network.setConnected(false));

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

    expect(screen.getByText('Database downloading 40%')).toBeOnTheScreen();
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
