import { localTime } from '@scanstead/core/common/days.js';
import { countOf } from '@scanstead/core/common/text.js';
import { NUMERIC_TYPES } from '@scanstead/core/schemas/report.js';
import { valueText } from '../valueText.js';

export const MINUTES_IN_HOUR = 60;
const MOST_PHONES_NAMED = 3;
const NO_VALUE = '–';
const THOUSANDS = /\B(?=(\d{3})+$)/g;

const FORMATS = {
  text: (text) => valueText(String(text)),
  link: String,
  number: formatAmount,
  money: formatAmount,
  percent: (percent) => `${formatAmount(percent)}%`,
  minutes: formatMinutes,
  time: formatTime,
  day: (day) => localTime(day, 'utc').toFormat('ccc d LLL yyyy'),
};

/** A report's figure or cell in people's words. `column` is its column, or the figure itself. */
export function formatValue(value, { type, signed, blank }, timeZone) {
  if (value === null || value === undefined || value === '') return blank || NO_VALUE;
  const words = FORMATS[type](value, timeZone);
  return signed && Number(value) > 0 ? `+${words}` : words;
}

/** Works on the digits, so that exact money stays exact. */
function formatAmount(amount) {
  const [whole, ...decimals] = String(amount).replace('+', '').replace('-', '−').split('.');
  return [whole.replace(THOUSANDS, ','), ...decimals].join('.');
}

function formatMinutes(minutes) {
  const hours = formatAmount(Math.floor(minutes / MINUTES_IN_HOUR));
  return `${hours} h ${String(minutes % MINUTES_IN_HOUR).padStart(2, '0')}`;
}

export function formatTime(instant, timeZone) {
  return localTime(instant, timeZone).toFormat('d LLL yyyy, HH:mm');
}

export function isNumeric({ type }) {
  return NUMERIC_TYPES.includes(type);
}

/** The warning that these phones may hold more of the period's scans, or '' when there are none. */
export function describeUnsynced(phones, timeZone) {
  if (phones.length === 0) return '';
  const mostUnsentFirst = [...phones].sort((one, other) => other.unsent - one.unsent);
  const named = mostUnsentFirst.slice(0, MOST_PHONES_NAMED).map((phone) => {
    const { username, station, syncedAt, unsent } = phone;
    const who = station ? `${username} at ${station}` : username;
    const held = unsent > 0 ? `, ${countOf(unsent, 'scan')} unsent` : '';
    return `${who} (last sync ${formatTime(syncedAt, timeZone)}${held})`;
  });
  if (phones.length > named.length) named.push(`and ${phones.length - named.length} more`);
  return `Scans may still be on ${countOf(phones.length, 'phone')}: ${named.join('; ')}.`;
}
