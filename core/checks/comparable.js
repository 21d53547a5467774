import { readCell } from '../cells/readCell.js';
import { addDays } from '../common/days.js';
import { canonicalCode } from '../verdict/matching.js';

/** The types that `below` and `above` compare. */
export const ORDERED_TYPES = ['number', 'date', 'time'];

const WHOLE_NUMBER = /^-?\d+$/;
const MOST_EXACT_DIGITS = 15;
const UNIT = /^[$€£¥₹] ?| ?(?:[$€£¥₹%]|° ?[CF]?)$/g;
const FROM_TODAY = /^today(?: ?([+-]) ?(\d{1,5}))?$/i;

const READERS = {
  text: (text) => ({ value: text.normalize().toLowerCase() }),
  option: (text) => ({ value: text }),
  code: (text) => ({ value: canonicalCode(text) }),
  weekday: (text) => readCell('weekdays', text),
  time: (text) => readCell('time', text),
  number: readNumber,
  date: readDay,
};

/**
 * Reads a number or trimmed text as a value of this type, which `===` and `<` can compare with another.
 * `clock` has `today`, the `timeZone`, and perhaps the `dateOrder` that `readCell` takes.
 *
 * @returns {{ value: string | number | bigint } | { problem: string }}
 */
export function readComparable(type, given, clock) {
  const isNumberAlready = type === 'number' && typeof given === 'number';
  return isNumberAlready ? { value: given } : READERS[type](String(given), clock);
}

/** The first of number, date and time that this text can be read as. */
export function orderedTypeOf(text, clock) {
  return ORDERED_TYPES.find((type) => !readComparable(type, text, clock).problem);
}

/** 30 for 'today+30', 0 for 'today', and null for any other text. */
export function daysFromToday(text) {
  const [found, sign = '+', days = 0] = FROM_TODAY.exec(text) ?? [];
  return found ? Number(sign + days) : null;
}

function readNumber(text) {
  if (WHOLE_NUMBER.test(text)) {
    const isExact = Math.abs(Number(text)) < 10 ** MOST_EXACT_DIGITS;
    return { value: isExact ? Number(text) : BigInt(text) };
  }
  const { value, problem } = readCell('signedNumber', text.replace(UNIT, '') || text);
  return problem ? { problem } : { value: Number(value) };
}

/** Other systems export dates with a time of day. Only the day is compared. */
function readDay(text, clock) {
  const days = daysFromToday(text);
  if (days !== null) return { value: addDays(clock.today, days) };
  const { value, problem } = readCell('dateAndTime', text, clock);
  return problem ? { problem } : { value: value.slice(0, 'YYYY-MM-DD'.length) };
}
