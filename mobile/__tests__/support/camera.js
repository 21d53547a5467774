import { act, screen } from '@testing-library/react-native';
import { Camera } from '../../device/Camera.js';
import { centreOf, distanceToBox } from '../../scanning/boxes.js';
import { boxInStill, frameEvents, IN_THE_MIDDLE, resetHardware } from './expoCamera.js';

jest.mock('expo-camera', () => jest.requireActual('./expoCamera.js'));
jest.mock('expo-sensors', () => jest.requireActual('./expoSensors.js'));

const FRAME_MS = 100;

let codesInView = [];

/** The real camera part, and decoders that find what `showToCamera` holds up. */
export function cameraAndDecoders() {
  codesInView = [];
  resetHardware();
  return {
    Camera,
    DecoderHost: () => null,
    stillDecoder: { readCodes: jest.fn(async (_, { crop }) => ({ codes: codesIn(crop) })) },
    cutStill: jest.fn(async () => ({ base64: 'cGFydA==' })),
    textReader: { readText: jest.fn(async () => ({ text: '' })) },
  };
}

function codesIn(crop) {
  return codesInView
    .map(({ value, symbology, box }) => ({ value, symbology, gs1: null, box: boxInStill(box) }))
    .map((code) => ({ ...code, thumbnail: 'data:,' }))
    .filter(({ box }) => distanceToBox(centreOf(box), crop) === 0);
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
    const { barcodeScannerSettings, facing, onBarcodeScanned } = camera.props;
    const events = frameEvents(codesInView, barcodeScannerSettings.barcodeTypes, facing);
    await act(async () => {
      events.forEach((event) => onBarcodeScanned(event));
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    });
  }
}
