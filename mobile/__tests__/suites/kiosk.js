import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';
import { newService } from '../../../test/support/callers.js';
import { syncNow } from '../../sync/triggers.js';
import { openTab } from '../support/openTab.js';
import { letTimePass, tap } from '../support/renderApp.js';
import { restartApp } from '../support/restartApp.js';

const pinPrompt = () => screen.queryByText('Enter the admin PIN');
const follow = (link) => act(async () => router.navigate(link));

async function openKiosk() {
  const opened = await openTab('/', { name: 'Lobby', kiosk: true, kioskPin: '2468' });
  await tap(/Lobby/);
  return opened;
}

async function openSettingsWith(pin) {
  await tap('Settings');
  for (const digit of pin) await tap(digit);
  await tap('Unlock');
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
