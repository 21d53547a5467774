import { DAY_MS, MINUTE_MS } from '@scanstead/core/common/days.js';
import { FixedOffsetZone, IANAZone } from 'luxon';

/**
 * Makes a function that reads an instant on the zone's wall clock. It gives the `offset` in minutes,
 * and `local`, a Date whose UTC fields show what that clock does. Asking a zone for an offset is
 * slow, so it is asked once for a day on which the clocks stay put.
 */
export function createWallClock(timeZone) {
  const zone = IANAZone.create(timeZone);
  const steadyOffsets = new Map();

  function offsetAt(time) {
    const dayStart = time - (time % DAY_MS);
    if (!steadyOffsets.has(dayStart)) {
      const offset = zone.offset(dayStart);
      steadyOffsets.set(dayStart, offset === zone.offset(dayStart + DAY_MS) ? offset : null);
    }
    return steadyOffsets.get(dayStart) ?? zone.offset(time);
  }

  return function readWallClock(instant) {
    const time = new Date(instant).getTime();
    const offset = offsetAt(time);
    return { offset, local: new Date(time + offset * MINUTE_MS) };
  };
}

/** Makes a function that writes an instant as ISO 8601 in the zone, with its offset. */
export function createTimeWriter(timeZone) {
  const readWallClock = createWallClock(timeZone);
  const offsetTexts = {};

  return function writeTime(instant) {
    const { offset, local } = readWallClock(instant);
    offsetTexts[offset] ??= FixedOffsetZone.instance(offset).formatOffset(0, 'short');
    return local.toISOString().slice(0, -'Z'.length) + offsetTexts[offset];
  };
}
