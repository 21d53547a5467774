import { DAY_MS, MINUTE_MS } from '@scanstead/core/days.js';
import { FixedOffsetZone, IANAZone } from 'luxon';

/**
 * Makes a function that writes milliseconds since 1970 as ISO 8601 in the zone, with its offset.
 * Asking a zone for an offset is slow, so it is asked once for a day on which the clocks stay put.
 */
export function createTimeWriter(timeZone) {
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

  return function writeTime(time) {
    const offset = offsetAt(time);
    const wallClock = new Date(time + offset * MINUTE_MS).toISOString().slice(0, -'Z'.length);
    return wallClock + FixedOffsetZone.instance(offset).formatOffset(time, 'short');
  };
}
