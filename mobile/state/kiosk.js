import { MINUTE_MS } from '@scanstead/core/days.js';

const PIN_TRIES = 5;
const PIN_PAUSE_MS = 5 * MINUTE_MS;

export function pinTriesLeft({ count }) {
  return PIN_TRIES - (count % PIN_TRIES);
}

/** How much longer no PIN is taken. Every fifth wrong one in a row starts a pause. */
export function pinPauseLeft({ count, lastAt }, now) {
  if (count === 0 || count % PIN_TRIES !== 0) return 0;
  // The distance either way, so that a clock set back does not prolong the pause for days.
  return Math.max(PIN_PAUSE_MS - Math.abs(now - lastAt), 0);
}

/** Ends the kiosk if this is its PIN, and says whether it did. Needs no connection. */
export async function unlockKiosk({ device, preferences }, service, pin) {
  const { wrongPins } = preferences.getState();
  if (pinPauseLeft(wrongPins, device.now()) > 0) return false;

  const [salt, hash] = service.kioskPin.split(':');
  if ((await device.sha256(salt + pin)) === hash) {
    await preferences.setState({ kioskServiceId: null, wrongPins: { count: 0, lastAt: 0 } });
    return true;
  }
  await preferences.setState((latest) => ({
    wrongPins: { count: latest.wrongPins.count + 1, lastAt: device.now() },
  }));
  return false;
}
