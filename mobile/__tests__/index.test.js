import { registerRootComponent } from 'expo';
import { createFakeServer } from '../../test/fakeApi/index.js';
import '../index.js';
import { testDevice } from './support/testDevice.js';

// App.js lists its routes through Metro. The rest are libraries that do not load without a phone.
jest.mock('../App.js', () => ({ App: () => null }));
jest.mock('../device/DecoderPages.js', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-nfc-manager', () => ({ NfcTech: {}, NfcAdapter: {} }));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { serverUrl: 'https://scans.example' } },
}));

/** What tests steer and watch their doubles with. */
const ONLY_IN_TESTS = ['adapter', 'location.moveTo', 'network.connected', 'network.setConnected'];

/** Such as "now" and "photos.take". */
function namesIn(device) {
  return Object.entries(device).flatMap(([name, part]) =>
    typeof part === 'object' ? Object.keys(part).map((member) => `${name}.${member}`) : name,
  );
}

test('the entry hands the app a real part for each double that screens are tested with', async () => {
  const [Root] = registerRootComponent.mock.lastCall;
  const real = namesIn(Root().props.device);

  const doubles = namesIn(await testDevice(createFakeServer()));

  expect(doubles.filter((name) => !real.includes(name)).sort()).toEqual(ONLY_IN_TESTS);
});
