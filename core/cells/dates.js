import { DateTime } from 'luxon';
import { MONTH_NAMES } from '../common/days.js';

const CENTURY = 2000;
const HALF_DAY_HOURS = 12;
const SHORTEST_MONTH_NAME = 3;
const NOT_A_DATE = { problem: 'is not a date. Write it like 2027-07-10 or 10 July 2027.' };
const NOT_A_TIME = { problem: 'is not a time of day. Write it like 07:00 or 7 pm.' };

export const DAY_OR_MONTH_FIRST = 'could have the day or the month first.';

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
/** Spreadsheets add this to a date that has no time. */
const MIDNIGHT = /[t ](?:0?0:00(?::00(?:\.0+)?)?z?|12:00(?::00)? am)$/;
/** Shops add this to a last day. */
const END_OF_DAY = /[t ]23:59(?::59)?$/;
const TIME_AT_END =
  /(?:t|,? | at )(?<clock>\d\d?:\d\d)(?::\d\d(?:\.\d+)?)?(?<half> ?[ap]m)? ?(?<offset>z|utc|[+-]\d\d:?\d\d)?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$|^(20\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?([a-z]+)\.?,?[-/ ]?(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]+)\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/;
const CLOCK = /^(\d\d?)(?:[:.h]?([0-5]\d)(?::00)?)? ?(?:([ap])\.?m\.?|h)?$/;

const twoDigits = (number) => String(number).padStart(2, '0');

export function readDate(typed, { dateOrder } = {}) {
  const text = typed
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(MIDNIGHT, '')
    .replace(END_OF_DAY, '');
  if (text.includes(':')) return { problem: 'has a time of day. Give the day alone.' };
  const days = [...new Set(possibleDays(text, dateOrder).filter(Boolean))];
  if (days.length === 0) return NOT_A_DATE;
  if (days.length === 1) return { value: days[0] };
  return { problem: `${DAY_OR_MONTH_FIRST} Write ${days.join(' or ')}.` };
}

/** A day, or a day and a time on the wall clock of `timeZone`: 2027-07-10 or 2027-07-10 18:00. */
export function readDateAndTime(typed, { dateOrder, timeZone } = {}) {
  const text = typed.toLowerCase().replace(MIDNIGHT, '');
  const found = TIME_AT_END.exec(text);
  if (!found) return readDate(text, { dateOrder });

  const { clock, half = '', offset } = found.groups;
  const day = readDate(text.slice(0, found.index), { dateOrder });
  const time = readTime(clock === '24:00' ? '23:59' : clock + half);
  if (day.problem || time.problem) return day.problem ? day : time;
  if (offset && !timeZone) return { problem: 'has a time zone. Give the local time alone.' };

  const moment = offset
    ? wallClock(`${day.value}T${time.value}${offset.replace(/z|utc/, 'Z')}`, timeZone)
    : `${day.value} ${time.value}`;
  return { value: moment.replace(MIDNIGHT, '') };
}

function wallClock(instant, zone) {
  const moment = DateTime.fromISO(instant, { zone });
  return `${moment.toISODate()} ${twoDigits(moment.hour)}:${twoDigits(moment.minute)}`;
}

function possibleDays(text, dateOrder) {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return [calendarDay(...yearFirst.slice(1).filter(Boolean))];

  const dayFirst = DAY_THEN_NAME.exec(text);
  if (dayFirst) return [calendarDay(dayFirst[3], monthNamed(dayFirst[2]), dayFirst[1])];

  const nameFirst = NAME_THEN_DAY.exec(text);
  if (nameFirst) return [calendarDay(nameFirst[3], monthNamed(nameFirst[1]), nameFirst[2])];

  const yearLast = YEAR_LAST.exec(text);
  if (!yearLast) return [];
  const [, first, separator, second, year] = yearLast;
  // Wherever dates are written with dots, the day comes first.
  if (separator === '.' || dateOrder === 'dayFirst') return [calendarDay(year, second, first)];
  if (dateOrder === 'monthFirst') return [calendarDay(year, first, second)];
  return [calendarDay(year, second, first), calendarDay(year, first, second)];
}

function monthNamed(name) {
  if (name.length < SHORTEST_MONTH_NAME) return 0;
  return MONTH_NAMES.findIndex((month) => month.toLowerCase().startsWith(name)) + 1;
}

/** YYYY-MM-DD, or null when the calendar has no such day. */
function calendarDay(yearDigits, month, day) {
  const year = yearDigits.length === 2 ? CENTURY + Number(yearDigits) : yearDigits;
  const date = new Date(Date.UTC(year, month - 1, day));
  const written = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return date.toISOString().startsWith(written) ? written : null;
}

export function readTime(text) {
  const found = CLOCK.exec(text.toLowerCase());
  if (!found) return NOT_A_TIME;
  const [, digits, minutes = '00', half] = found;
  let hour = Number(digits);
  if (half && (hour < 1 || hour > HALF_DAY_HOURS)) return NOT_A_TIME;
  if (half) hour = (hour % HALF_DAY_HOURS) + (half === 'p' ? HALF_DAY_HOURS : 0);
  const value = `${twoDigits(hour)}:${minutes}`;
  if (value === '24:00') return { value: '00:00' };
  return value < '24:00' ? { value } : NOT_A_TIME;
}
