import { MINUTE_MS } from '@scanstead/core/common/days.js';

const PIN_TRIES = 5;
const PIN_PAUSE_MS = 5 * MINUTE_MS;

/** The phone keeps its own copy of the PIN's hash, so that the lock outlasts an archived service. */
export function lockKiosk({ preferences }, { id, kioskPin }) {
  return preferences.setState({ kioskServiceId: id, kioskPin });
}

export function releaseKiosk({ preferences }) {
  return preferences.setState({ kioskServiceId: null, kioskPin: null });
}

export function pinTriesLeft({ count }) {
  return PIN_TRIES - (count % PIN_TRIES);
}

/** How much longer no PIN is taken. Every fifth wrong one in a row starts a pause. */
export function pinPauseLeft({ count, lastAt }, now) {
  if (count === 0 || count % PIN_TRIES !== 0) return 0;
  // The distance either way, so that a clock set back does not prolong the pause for days.
  return Math.max(PIN_PAUSE_MS - Math.abs(now - lastAt), 0);
}

/** Whether this is the kiosk's PIN. A wrong one is counted. Needs no connection. */
export async function tryKioskPin({ device, preferences }, pin) {
  const { wrongPins, kioskPin } = preferences.getState();
  if (pinPauseLeft(wrongPins, device.now()) > 0) return false;

  const [salt, hash] = kioskPin.split(':');
  const isRight = (await device.sha256(salt + pin)) === hash;
  await preferences.setState((latest) => ({
    wrongPins: { count: isRight ? 0 : latest.wrongPins.count + 1, lastAt: device.now() },
  }));
  return isRight;
}
