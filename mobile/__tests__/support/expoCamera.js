/** Stands in for the expo-camera package, so that tests drive the app's real camera part. */

import { createPermissionHook } from 'expo';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import { centreOf, cornersOf } from '../../scanning/boxes.js';
import { Accelerometer } from './expoSensors.js';

/** Jest's window, which the camera's view fills. */
const VIEW = { width: 750, height: 1334 };
export const IN_THE_MIDDLE = { x: 325, y: 617, width: 100, height: 100 };

/** iOS crops a still to the view, and Android gives the whole sensor. */
const STILL_SIZE = { width: Platform.OS === 'ios' ? 1500 : 2001, height: 2668 };

/** The types that iOS reads with a second decoder, which tells no position. */
const APPLE_NAMES = { pdf417: 'org.iso.PDF417', code39: 'org.iso.Code39', codabar: 'Codabar' };

/** The state of the phone's camera, for a test to set and look at. */
export const hardware = {};

export function resetHardware() {
  hardware.permission = 'granted';
  hardware.isHeldSideways = false;
  hardware.takePicture = jest.fn(async () => ({
    uri: 'file:///cache/still.jpg',
    base64: 'c3RpbGw=',
    ...STILL_SIZE,
  }));
}

export function holdSideways() {
  hardware.isHeldSideways = true;
  Accelerometer.send({ x: 1, y: 0, z: 0 });
}

const answer = async () => ({ status: hardware.permission });
export const useCameraPermissions = createPermissionHook({
  getMethod: answer,
  requestMethod: answer,
});

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: (options) => hardware.takePicture(options),
  }));
  const becomeReady = useEffectEvent(() => props.onCameraReady());
  useEffect(() => becomeReady(), []);
  return <View testID="camera" {...props} />;
}

/** The events that this platform sends for one frame holding `codes`. */
export function frameEvents(codes, barcodeTypes, facing) {
  const readable = codes.filter(({ symbology }) => barcodeTypes.includes(symbology));
  if (Platform.OS === 'android') {
    return readable.slice(0, 1).map((code) => androidEvent(code, facing));
  }
  return readable.slice(0, readable[0]?.symbology === 'qr' ? 4 : 1).map(iosEvent);
}

function androidEvent({ value, symbology, box: shown, summary = value }, facing) {
  // Positions are the sensor's, though the front camera's picture is shown mirrored.
  const box = facing === 'front' ? { ...shown, x: VIEW.width - shown.x - shown.width } : shown;
  const cornerPoints = hardware.isHeldSideways ? cornersOf(box).map(turned) : cornersOf(box);
  return { type: symbology, data: summary, raw: value, cornerPoints, bounds: bounds(box) };
}

/** Android scales the turned 4:3 frame to fill the upright view. */
function turned({ x, y }) {
  const middle = centreOf(VIEW);
  return { x: middle.x + ((y - middle.y) * 4) / 3, y: middle.y - ((x - middle.x) * 4) / 3 };
}

function iosEvent({ value, symbology, box }) {
  if (APPLE_NAMES[symbology]) return { type: APPLE_NAMES[symbology], data: value };
  const [topLeft, topRight, bottomRight, bottomLeft] = cornersOf(box);
  const cornerPoints = [bottomLeft, bottomRight, topLeft, topRight];
  const type = symbology === 'upc_a' ? 'ean13' : symbology;
  return { type, data: value, cornerPoints, bounds: bounds(box) };
}

function bounds({ x, y, width, height }) {
  return { origin: { x, y }, size: { width, height } };
}

/** Where a box of the view lies in this platform's still, which has two pixels to a point. */
export function boxInStill({ x, y, width, height }) {
  const across = STILL_SIZE.width / 2;
  const hiddenAtLeft = (across - VIEW.width) / 2;
  return {
    x: (hiddenAtLeft + x) / across,
    y: y / VIEW.height,
    width: width / across,
    height: height / VIEW.height,
  };
}
