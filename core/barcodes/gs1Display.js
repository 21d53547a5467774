import { DateTime } from 'luxon';
import { withoutEscapes } from './gs1.js';
import { GS1_IDENTIFIERS } from './gs1Table.js';
import { gs1Number, withCentury } from './gs1Values.js';

const NO_TIME_GIVEN = '9999';
const YES_NO = { 0: 'No', 1: 'Yes' };

/** By kind of value. One that cannot make sense of a value returns nothing. */
const WORDINGS = {
  count: (value, { id }) => gs1Number(id, value),
  decimal: (value, { id }) => gs1Number(id, value),
  money: (value, { id }) => `${gs1Number(id, value)} (currency ${value.slice(0, 3)})`,
  temperature: (value, { id }) => gs1Number(id, value).replace('-', '−'),
  yesNo: (value) => YES_NO[value],
  escaped: (value) => withoutEscapes(value.replaceAll('+', ' ')),
  fullDate: describeDate,
  date: (value, { year }) => describeDate(withCentury(value, year)),
  dates: (value, { year }) => {
    const days = value.match(/\d{6}/g).map((day) => describeDate(withCentury(day, year)) ?? day);
    return days.join(' to ');
  },
};

/**
 * GS1 fields by name and in people's words, in the order of their identifiers.
 *
 * @returns {Array<{ id: string, label: string, text: string }>}
 */
export function describeGs1Fields(fields, scannedAt) {
  const year = new Date(scannedAt).getUTCFullYear();
  const ids = Object.keys(fields ?? {}).sort();
  return ids.map((id) => describeField(id, fields[id], year));
}

function describeField(id, value, year) {
  // A scan posted through the API can carry any fields.
  const identifier = GS1_IDENTIFIERS.get(id);
  if (!identifier?.pattern.test(value)) return { id, label: `Field (${id})`, text: value };

  const { name, kind, unit } = identifier;
  const text = WORDINGS[kind]?.(value, { id, year }) ?? value;
  return { id, label: name, text: unit ? `${text} ${unit}` : text };
}

/** YYYYMMDD and perhaps a time. Day 00 means that the label gives only the month. */
function describeDate(value) {
  const [, year, month, day, time] = /^(\d{4})(\d\d)(\d\d)(\d*)$/.exec(value);
  const hasDay = day !== '00';
  const iso = `${year}-${month}-${hasDay ? day : '01'}`;
  const date = DateTime.fromISO(iso, { zone: 'utc', locale: 'en-US' });
  if (!date.isValid) return null;

  const words = date.toFormat(hasDay ? 'd MMMM yyyy' : 'MMMM yyyy');
  if (!time || time === NO_TIME_GIVEN) return words;
  return `${words}, ${time.padEnd(4, '0').match(/\d\d/g).join(':')}`;
}
