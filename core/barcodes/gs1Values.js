import { GS1_IDENTIFIERS } from './gs1Table.js';

const CENTURY = 100;
/** A two-digit year lies between 49 years before the scan and 50 years after it. */
const YEARS_BACK = 49;
const TEMPERATURE_DECIMALS = 2;

const NUMBER_READERS = {
  count: (value) => String(Number(value)),
  decimal: (value, id) => withDecimals(value, Number(id[3])),
  money: (value, id) => withDecimals(value.slice(3), Number(id[3])),
  temperature(value) {
    const sign = value.endsWith('-') ? '-' : '';
    return sign + withDecimals(value.slice(0, 6), TEMPERATURE_DECIMALS);
  },
};
const DATE_KINDS = ['date', 'dates', 'fullDate'];

/** Whether the field with this identifier holds a `number`, a `date` or `text`. */
export function gs1TypeOf(id) {
  const kind = GS1_IDENTIFIERS.get(id)?.kind;
  if (kind in NUMBER_READERS) return 'number';
  return DATE_KINDS.includes(kind) ? 'date' : 'text';
}

/** The number in a field, as digits: (3103)000750 gives '0.750'. */
export function gs1Number(id, value) {
  return NUMBER_READERS[GS1_IDENTIFIERS.get(id).kind](value, id);
}

/** The day in a field as YYYY-MM-DD, whether or not the calendar has it. Day 00 is the month's last. */
export function gs1Day(id, value, scanYear) {
  const hasCentury = GS1_IDENTIFIERS.get(id).kind === 'fullDate';
  const digits = hasCentury ? value : withCentury(value, scanYear);
  const [, year, month, day] = /^(\d{4})(\d\d)(\d\d)/.exec(digits);
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return `${year}-${month}-${day === '00' ? lastDay : day}`;
}

/** YYMMDD as YYYYMMDD. */
export function withCentury(value, scanYear) {
  const earliest = scanYear - YEARS_BACK;
  const yearsLater = (Number(value.slice(0, 2)) - (earliest % CENTURY) + CENTURY) % CENTURY;
  return `${earliest + yearsLater}${value.slice(2)}`;
}

function withDecimals(digits, decimals) {
  return (Number(digits) / 10 ** decimals).toFixed(decimals);
}
