import {
  addDays,
  dayOf,
  instantOn,
  MINUTE_MS,
  sinceMidnight,
} from '@scanstead/core/common/days.js';

const FIRST_NAMES = [
  'Mia',
  'Noah',
  'Lena',
  'Ravi',
  'Sofia',
  'Jonas',
  'Aiko',
  'Tariq',
  'Clara',
  'Mateo',
  'Ines',
  'Felix',
  'Zara',
];
const LAST_NAMES = [
  'Berg',
  'Costa',
  'Dubois',
  'Novak',
  'Osei',
  'Park',
  'Quinn',
  'Rossi',
  'Sato',
  'Vogel',
  'Weiss',
];

/** As an answer, stands for a photo or a signature. */
export const PICTURE = Symbol('picture');

export const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function personName(index) {
  return `${pick(FIRST_NAMES, index)} ${pick(LAST_NAMES, index)}`;
}

export function pick(items, index) {
  return items[index % items.length];
}

export function times(count, make) {
  return Array.from({ length: count }, (unused, index) => make(index));
}

export function row(value, response, columns = {}) {
  return { value, response, columns };
}

/** The day that is this many days from today. */
export function day(offset) {
  return addDays(dayOf(new Date().toISOString(), TIME_ZONE), offset);
}

export function dayAt(offset, time, minutesLater = 0) {
  return instantOn(day(offset), sinceMidnight(time) + minutesLater * MINUTE_MS, TIME_ZONE);
}

export function minutesAgo(minutes) {
  return new Date(Date.now() - minutes * MINUTE_MS).toISOString();
}
