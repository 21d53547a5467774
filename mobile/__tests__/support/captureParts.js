import { centreOf, distanceToBox } from '@scanstead/core/boxes.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from '../../device/Camera.js';
import { boxInStill, frameEvents, IN_THE_MIDDLE, resetHardware } from './expoCamera.js';

jest.mock('expo-camera', () => jest.requireActual('./expoCamera.js'));

const FRAME_MS = 100;

/** What is before the camera, and what each scanner field holds. */
let codesInView = [];
const fieldTexts = new WeakMap();

export function captureParts() {
  codesInView = [];
  resetHardware();
  return {
    Camera,
    DecoderHost: () => null,
    stillDecoder: { readCodes: jest.fn(async (_, { crop }) => ({ codes: codesIn(crop) })) },
    textReader: { readText: jest.fn(async () => ({ text: '' })) },
    nfc: { isSupported: async () => false },
    location: testLocation(),
    feedback: { sound: jest.fn(), haptic: jest.fn() },
    stayAwake: () => () => {},
    openSystemSettings: jest.fn(),
    hasFocusedField: () => true,
  };
}

function codesIn(crop) {
  return codesInView
    .map(({ value, symbology, box }) => ({ value, symbology, gs1: null, box: boxInStill(box) }))
    .map((code) => ({ ...code, thumbnail: 'data:,' }))
    .filter(({ box }) => distanceToBox(centreOf(box), crop) === 0);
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

/**
 * Holds one code or several before the camera for some frames. A code is its value, or
 * `{ value, symbology, box }` with the box in the view.
 */
export async function showToCamera(codes, milliseconds = FRAME_MS) {
  codesInView = [codes].flat().map((code) => ({
    symbology: 'qr',
    box: IN_THE_MIDDLE,
    ...(typeof code === 'string' ? { value: code } : code),
  }));
  const camera = await screen.findByTestId('camera');
  for (let elapsed = 0; elapsed < milliseconds; elapsed += FRAME_MS) {
    const { barcodeScannerSettings, onBarcodeScanned } = camera.props;
    const events = frameEvents(codesInView, barcodeScannerSettings.barcodeTypes);
    await act(async () => {
      events.forEach((event) => onBarcodeScanned(event));
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    });
  }
}

export function scanByKeyboard(value) {
  return pressKeys(`${value}\n`);
}

/** Types with no pause, into a field that ignores `clear()` as a busy phone's does. */
export function pressKeys(keys) {
  return inScannerField((field) => {
    for (const key of keys) {
      const nativeEvent = { text: fieldTexts.get(field) ?? '' };
      if (key === '\r' || key === '\n') fireEvent(field, 'submitEditing', { nativeEvent });
      else append(field, key);
    }
  });
}

export function pasteFromScanner(text) {
  return inScannerField((field) => append(field, text));
}

function append(field, text) {
  fieldTexts.set(field, (fieldTexts.get(field) ?? '') + text);
  fireEvent.changeText(field, fieldTexts.get(field));
}

async function inScannerField(type) {
  const field = await screen.findByLabelText('Scanner input');
  await act(async () => {
    type(field);
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
}
