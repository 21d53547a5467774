import { Accelerometer, DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

const SCREEN_CHECK_MS = 200;

/**
 * Tells `listener` whether the phone is held at another angle than its screen is drawn at. On Android,
 * expo-camera then turns the positions of codes, and no event says so. Returns a function that stops it.
 */
export function watchTurning(listener) {
  if (Platform.OS !== 'android') return () => {};
  let phoneAngle = null;
  let screenAngle = 0;
  const report = () => listener(phoneAngle !== null && phoneAngle !== screenAngle);

  DeviceMotion.setUpdateInterval(SCREEN_CHECK_MS);
  const subscriptions = [
    DeviceMotion.addListener(({ orientation }) => {
      screenAngle = orientation;
      report();
    }),
    Accelerometer.addListener((gravity) => {
      if (!liesFlat(gravity)) phoneAngle = angleOf(gravity);
      report();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Android keeps the last angle for a phone that is within about 27° of flat. */
function liesFlat({ x, y, z }) {
  return 2 * Math.hypot(x, y) < Math.abs(z);
}

/** The nearest quarter turn, in the degrees that DeviceMotion gives for the screen. */
function angleOf({ x, y }) {
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? 90 : -90;
  return y > 0 ? 0 : 180;
}
