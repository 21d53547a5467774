import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';
import { newService } from '../../../test/support/callers.js';
import { syncNow } from '../../sync/triggers.js';
import { hardware } from '../support/expoCamera.js';
import { enterPin, KIOSK } from '../support/kiosk.js';
import { openScan } from '../support/openScan.js';
import { openTab } from '../support/openTab.js';
import { letTimePass, tap } from '../support/renderApp.js';
import { restartApp } from '../support/restartApp.js';

const pinPrompt = () => screen.queryByText('Enter the admin PIN');
const follow = (link) => act(async () => router.navigate(link));

async function openKiosk() {
  const opened = await openTab('/', { name: 'Lobby', ...KIOSK });
  await tap(/Lobby/);
  return opened;
}

async function openSettingsWith(pin) {
  await tap('Settings');
  await enterPin(pin);
}

/** Returns a function that swipes back on iOS, and presses the back button on Android. */
function systemBack() {
  if (Platform.OS === 'ios') return () => act(async () => router.back());
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].reverse().some((listener) => listener()));
}

test('in a kiosk, Settings asks for the PIN and a wrong one is refused', async () => {
  await openKiosk();

  await openSettingsWith('1111');

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  expect(screen.queryByText('Sync now')).not.toBeOnTheScreen();
});

test('the right PIN reveals Settings without a connection', async () => {
  const { setConnected } = await openKiosk();
  await setConnected(false);

  await openSettingsWith('2468');

  expect(await screen.findByText('Sync now')).toBeOnTheScreen();
});

test.each(['/history', '/admin', '/delete-account'])(
  'a link to %s asks for the PIN',
  async (path) => {
    const { service } = await openKiosk();

    await follow(`${path}?serviceId=${service.id}`);

    expect(pinPrompt()).toBeOnTheScreen();
  },
);

test('a link to another service asks for the PIN', async () => {
  const { admin, phone } = await openKiosk();
  const other = await newService(admin, { kiosk: true, kioskPin: '0000' });
  await act(() => syncNow(phone));

  await follow(`/scan/${other.id}`);

  expect(pinPrompt()).toBeOnTheScreen();
});

test("the system's own way back asks for the PIN", async () => {
  const goBack = systemBack();
  await openKiosk();

  await goBack();

  expect(pinPrompt()).toBeOnTheScreen();
});

test('after a restart the phone is back on its kiosk', async () => {
  const { phone, service } = await openKiosk();

  const app = await restartApp(phone);

  expect(app.getPathname()).toBe(`/scan/${service.id}`);
});

test('a PIN prompt that is left alone goes back to scanning', async () => {
  const { app, service } = await openKiosk();
  await follow('/manage/organisation');

  await letTimePass(20_000);

  expect(app.getPathname()).toBe(`/scan/${service.id}`);
});

test('turning Kiosk off elsewhere frees the phone at its next sync', async () => {
  const { admin, phone, service } = await openKiosk();
  await admin.patch(`/services/${service.id}`, { kiosk: false });
  await act(() => syncNow(phone));

  await follow('/settings');

  expect(await screen.findByText('Sync now')).toBeOnTheScreen();
  expect(phone.preferences.getState().kioskServiceId).toBeNull();
});

describe("a kiosk on an admin's phone whose service was archived", () => {
  async function archiveKiosk() {
    const opened = await openKiosk();
    await opened.admin.patch(`/services/${opened.service.id}`, { archived: true });
    await act(() => syncNow(opened.phone));
    return opened;
  }

  test('still needs its PIN, also after a restart', async () => {
    const { phone } = await archiveKiosk();

    await restartApp(phone, '/admin');

    expect(pinPrompt()).toBeOnTheScreen();
    expect(screen.getByText(/^This kiosk is out of service/)).toBeOnTheScreen();
  });

  test('is freed by that PIN', async () => {
    await archiveKiosk();
    await follow('/settings');

    await enterPin();

    expect(await screen.findByText('Sync now')).toBeOnTheScreen();
  });
});

describe('a kiosk whose camera is denied', () => {
  async function askForSystemSettings() {
    const arrange = () => Object.assign(hardware, { permission: 'denied' });
    const { device } = await openScan({ ...KIOSK, arrange });
    await tap('Open settings');
    return device.openSystemSettings;
  }

  test("asks for the PIN before the system's settings", async () => {
    const openSystemSettings = await askForSystemSettings();

    expect(pinPrompt()).toBeOnTheScreen();
    expect(openSystemSettings).not.toHaveBeenCalled();
  });

  test('opens them for the right PIN', async () => {
    const openSystemSettings = await askForSystemSettings();

    await enterPin();

    expect(openSystemSettings).toHaveBeenCalled();
  });
});

describe('setting up a kiosk with its PIN', () => {
  async function openSetUp() {
    await openScan({ ...KIOSK, use: 'access', rows: ['B1'] });
    await tap('Set up this kiosk');
    await enterPin();
  }

  test('switches to the front camera', async () => {
    await openSetUp();

    await tap('Front camera', 'switch');
    await tap('Done');

    expect(screen.getByTestId('camera').props.facing).toBe('front');
  });

  test('gives it a direction of its own', async () => {
    await openSetUp();

    const sheet = within(screen.getByTestId('modal'));
    await act(async () => fireEvent.press(sheet.getByRole('radio', { name: 'Out' })));
    await tap('Done');
    await letTimePass(60_000);

    expect(screen.getByRole('radio', { name: 'Out' })).toBeChecked();
  });

  test('leaves it locked', async () => {
    await openSetUp();
    await tap('Done');

    await tap('Settings');

    expect(pinPrompt()).toBeOnTheScreen();
  });
});
