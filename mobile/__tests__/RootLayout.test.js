import { openAuthSessionAsync } from 'expo-web-browser';
import { redirectSystemPath } from '../app/+native-intent.js';
import { signInBrowser } from '../device/signInBrowser.js';
import { watchErrors } from '../device/watchErrors.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const PROVIDER = 'https://provider.example/';
const RETURNED = `${signInBrowser.returnUrl}?code=abc`;

test('the system browser gives the address that it came back with', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: RETURNED });

  expect(await signInBrowser.open(PROVIDER)).toBe(RETURNED);
});

test.each(['cancel', 'dismiss'])('a browser that ends with %s gives nothing', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await signInBrowser.open(PROVIDER)).toBeNull();
});

test('the router stays where it is when a sign-in comes back', () => {
  expect(redirectSystemPath({ path: RETURNED, initial: false })).toBeNull();
});

test('other links reach the router as they are', () => {
  const path = 'scanstead://history';

  expect(redirectSystemPath({ path, initial: false })).toBe(path);
});

test("an uncaught error is reported before React Native's handler ends the app", async () => {
  const steps = [];
  ErrorUtils.setGlobalHandler(() => steps.push('crash'));
  watchErrors(() => Promise.resolve().then(() => steps.push('report')));

  await ErrorUtils.getGlobalHandler()(new Error('It broke'), true);

  expect(steps).toEqual(['report', 'crash']);
});
