import { CLOCK_TOLERANCE_MS } from '@scanstead/core/intake/scanTime.js';
import { findLastScanTime } from '../storage/scans.js';

/** The time by the server's clock, as well as this phone knows it, in ISO 8601. */
export function correctedNow(phone) {
  const { clockOffsetMs, clockCheckedAt, guessedClockOffsetMs } = phone.preferences.getState();
  const time = wasSetBack(phone)
    ? Math.max(phone.device.now() + guessedClockOffsetMs, clockCheckedAt)
    : phone.device.now() + clockOffsetMs;
  return new Date(time).toISOString();
}

/**
 * The time fields of a scan made now. After the clock was set back, as by a flat battery, time goes
 * on from the last scan. `clock` lets the server work out the real time: see `timeOfUpload`.
 */
export async function timeOfScan(phone) {
  const { clockCheckedAt, guessedClockOffsetMs } = phone.preferences.getState();
  const clock = { atScan: phone.device.now(), checkedAt: clockCheckedAt };
  const timeUncertain = wasSetBack(phone);
  if (timeUncertain) {
    const lastKnownTime = Math.max(clockCheckedAt, await findLastScanTime(phone.db));
    const offset = Math.max(guessedClockOffsetMs, lastKnownTime - clock.atScan);
    await phone.preferences.setState({ guessedClockOffsetMs: offset });
  }
  return { scannedAt: correctedNow(phone), timeUncertain, clock };
}

/**
 * The server read its clock between `sentAt` and now. An offset that agrees with that is kept, so a
 * slow reply cannot make the phone's times jump.
 */
export async function learnClockOffset({ device, preferences }, sentAt, serverTime) {
  const checkedAt = Date.parse(serverTime);
  const least = checkedAt - device.now();
  const most = checkedAt - sentAt;
  const { clockOffsetMs, clockCheckedAt } = preferences.getState();
  const agrees = clockOffsetMs >= least && clockOffsetMs <= most;
  const wasJustChecked = Math.abs(checkedAt - clockCheckedAt) < CLOCK_TOLERANCE_MS;
  if (agrees && wasJustChecked) return;

  await preferences.setState({
    clockOffsetMs: agrees ? clockOffsetMs : Math.round((least + most) / 2),
    clockCheckedAt: checkedAt,
    guessedClockOffsetMs: 0,
  });
}

/** Whether the clock gives a time before the one that the server last confirmed. */
function wasSetBack({ device, preferences }) {
  const { clockOffsetMs, clockCheckedAt } = preferences.getState();
  return device.now() + clockOffsetMs < clockCheckedAt - CLOCK_TOLERANCE_MS;
}
