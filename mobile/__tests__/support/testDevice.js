import { Platform } from 'react-native';
import { memoryDevice } from '../../../test/support/memoryDevice.js';
import { networkError } from '../../../test/support/phone.js';
import { cameraAndDecoders } from './camera.js';

/** Device parts that a test can drive, talking to the fake API. */
export function testDevice(server, parts) {
  const network = testNetwork();
  return memoryDevice({
    serverUrl: server.url,
    adapter: (request) =>
      network.connected ? server.adapter(request) : Promise.reject(networkError()),
    network,
    platform: Platform.OS,
    ...cameraAndDecoders(),
    nfc: { isSupported: async () => false },
    location: testLocation(),
    feedback: { sound: jest.fn(), haptic: jest.fn() },
    photos: {
      take: jest.fn(async () => ({ uri: 'file:///cache/photo.jpg' })),
      recover: jest.fn(async () => ({})),
      ofView: jest.fn(async () => ({ uri: 'file:///cache/view.png' })),
    },
    mediaFiles: testMediaFiles(),
    files: {
      pickTable: jest.fn(async () => null),
      shareDownload: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    signInBrowser: { returnUrl: 'scanstead://signed-in', open: jest.fn(async () => null) },
    copyText: jest.fn(async () => true),
    showOnMap: jest.fn(async () => {}),
    openWebPage: jest.fn(async () => ({})),
    openSystemSettings: jest.fn(),
    hasFocusedField: () => true,
    stayAwake: () => () => {},
    watchErrors: () => () => {},
    ...parts,
  });
}

function testNetwork() {
  const listeners = new Set();
  return {
    connected: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(this.connected);
      return () => listeners.delete(listener);
    },
    setConnected(connected) {
      this.connected = connected;
      return Promise.all([...listeners].map((listener) => listener(connected)));
    },
  };
}

function testLocation() {
  const listeners = new Set();
  let place = { lat: 52.52, lng: 13.405, accuracyM: 12 };
  return {
    watch(listener) {
      listeners.add(listener);
      listener(place);
      return () => listeners.delete(listener);
    },
    moveTo(newPlace) {
      place = newPlace;
      listeners.forEach((listener) => listener(place));
    },
  };
}

function testMediaFiles() {
  const kept = new Set();
  let count = 0;
  return {
    async keep(uri, extension) {
      count += 1;
      kept.add(`${count}.${extension}`);
      return `${count}.${extension}`;
    },
    listNames: () => [...kept],
    uriOf: (name) => `file:///documents/media/${name}`,
    remove: (name) => kept.delete(name),
    formPart: (name) => name,
  };
}
