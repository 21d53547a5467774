import { MINUTE_MS } from '../common/days.js';
import { API_TIMEOUT_MS } from '../common/limits.js';
import { isAdmin } from '../common/roles.js';

/** Clocks that differ by no more than this are taken to agree. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** A clock that has lost its setting starts again before this, most often in 1970. */
const EARLIEST_REAL_TIME = Date.UTC(2010, 0);

/** The `{ scannedAt, timeUncertain }` to store for an upload that `user` sent. */
export function timeOfUpload(upload, user, receivedAt) {
  const received = Date.parse(receivedAt);
  const { time, timeUncertain } = upload.shown
    ? timeOfShownScan(upload, received)
    : { time: timeOfLiveScan(upload, user, received), timeUncertain: false };
  return { scannedAt: new Date(time).toISOString(), timeUncertain };
}

/** A phone's live scan was made just now. Only an admin's script or missed scan names its own time. */
function timeOfLiveScan({ scannedAt, deviceId }, user, received) {
  const given = Date.parse(scannedAt);
  const isApiKey = user.id === null;
  const namesOwnTime = isApiKey || (isAdmin(user) && !deviceId);
  return namesOwnTime || Math.abs(received - given) <= API_TIMEOUT_MS ? given : received;
}

/**
 * The scan was made after its phone last checked the time, and before it arrived. Its own time is
 * right unless the phone's clock was changed before the scan. The time counted back from its arrival
 * is right unless the clock was changed after it. Most changes make one of the two impossible.
 */
function timeOfShownScan({ scannedAt, timeUncertain, clock }, received) {
  const given = Date.parse(scannedAt);
  const candidates = timeUncertain ? [] : [given];
  if (clock) candidates.push(received - (clock.atUpload - clock.atScan));

  const checkedAt = clock && clock.checkedAt <= received ? clock.checkedAt : 0;
  const earliest = Math.max(checkedAt, EARLIEST_REAL_TIME);
  const [time, otherTime = time] = candidates.filter(
    (one) => one >= earliest - CLOCK_TOLERANCE_MS && one <= received + CLOCK_TOLERANCE_MS,
  );
  if (time) return { time, timeUncertain: Math.abs(time - otherTime) > CLOCK_TOLERANCE_MS };

  const nearest = Math.min(Math.max(given, earliest), received);
  return { time: nearest === EARLIEST_REAL_TIME ? received : nearest, timeUncertain: true };
}
