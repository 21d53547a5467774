import { DateTime } from 'luxon';

const PRODUCT = '9520000000011';
const today = DateTime.now().setZone('Europe/Berlin');
const kind = (choice) => ({ 'Kind of check': { choice } });
const lot = (name) => `(01)0${PRODUCT}(10)${name}`;

/** Every scan is made tomorrow, at noon unless it has an hour of its own. */
export const tomorrowAt = (hour = 12) =>
  today.plus({ days: 1 }).startOf('day').set({ hour }).toJSDate();
const expiringIn = (days) =>
  `(01)0${PRODUCT}(17)${today.plus({ days: days + 1 }).toFormat('yyMMdd')}`;

export const ROWS = [
  PRODUCT,
  {
    value: 'A1',
    columns: { 'Next Inspection': '20.12.2024', Age: '17', Tube: '00123', Max: '8 °C' },
  },
  { value: 'B2', columns: { 'Next Inspection': '15.11.2097', Age: '18' } },
  { value: 'C3', columns: { 'Next Inspection': 'soon' } },
  'D4',
];

/** What is entered under Add a check, and the verdict that each scan must then get. */
export const EXAMPLES = {
  'an expired lot is refused, and one near its expiry warns': {
    fields: kind('Refuse an expired lot'),
    verdicts: [
      [{ value: expiringIn(-1) }, 'invalid: Expired'],
      [{ value: expiringIn(0) }, 'valid: Expires within 30 days'],
      [{ value: expiringIn(31) }, 'valid'],
    ],
  },
  'the recalled lots L7 and L9 are refused': {
    fields: { ...kind('Refuse recalled lots'), 'Recalled lots': 'L7, L9' },
    verdicts: [
      [{ value: lot('L9') }, 'invalid: Recalled lot'],
      [{ value: lot('L77') }, 'valid'],
    ],
  },
  'a tool whose Next Inspection is past is refused': {
    fields: { ...kind('Refuse when a date'), Column: { choice: 'Next Inspection' } },
    verdicts: [
      [{ value: 'A1' }, 'invalid: Next Inspection is past'],
      [{ value: 'B2' }, 'valid'],
      [
        { value: 'C3' },
        'invalid: Cannot check Next Inspection: "soon" is not a date. Write it like 2027-07-10 or 10 July 2027.',
      ],
      [{ value: 'D4' }, 'valid'],
    ],
  },
  'an Age below 18 warns at the station Bar': {
    fields: {
      ...kind('Warn when a number'),
      Column: { choice: 'Age' },
      'Warn below': '18',
      'Only at the station (optional)': 'Bar',
    },
    verdicts: [
      [{ value: 'A1', station: 'bar' }, 'valid: Age is below 18'],
      [{ value: 'A1', station: 'Gate' }, 'valid'],
      [{ value: 'B2', station: 'Bar' }, 'valid'],
    ],
  },
  'a scan outside opening hours is refused': {
    fields: { ...kind('Refuse outside opening hours'), 'Opens at': '09:00', 'Closes at': '17:00' },
    verdicts: [
      [{ value: 'D4', hour: 8 }, 'invalid: Open from 09:00 to 17:00'],
      [{ value: 'D4', hour: 9 }, 'valid'],
      [{ value: 'D4', hour: 18 }, 'invalid: Open from 09:00 to 17:00'],
    ],
  },
  'opening hours may run past midnight': {
    fields: { ...kind('Refuse outside opening hours'), 'Opens at': '20:00', 'Closes at': '04:00' },
    verdicts: [
      [{ value: 'D4', hour: 1 }, 'valid'],
      [{ value: 'D4', hour: 5 }, 'invalid: Open from 20:00 to 04:00'],
      [{ value: 'D4', hour: 23 }, 'valid'],
    ],
  },
  'a second scan must equal the first': {
    fields: { ...kind('Refuse a second scan'), 'Question to ask': 'Scan the tube' },
    verdicts: [
      [{ value: 'A1', answer: 'A1' }, 'valid'],
      [{ value: 'A1', answer: 'B2' }, 'blocked: Does not match the first scan'],
    ],
  },
  'a second scan must equal a column of the row': {
    fields: {
      ...kind('Refuse a second scan'),
      'Question to ask': 'Scan the tube',
      'It must equal': { choice: 'Tube' },
    },
    verdicts: [
      [{ value: 'A1', answer: '00123' }, 'valid'],
      [{ value: 'A1', answer: '123' }, 'blocked: Does not match Tube'],
      [{ value: 'D4', answer: '00123' }, 'blocked: Does not match Tube'],
    ],
  },
  "a temperature above the row's Max warns": {
    fields: {
      ...kind('Warn when an answer'),
      'Question to ask': 'Temperature',
      Column: { choice: 'Max' },
    },
    verdicts: [
      [{ value: 'A1', answer: '8,5' }, 'valid: Above Max'],
      [{ value: 'A1', answer: '-2' }, 'valid'],
    ],
  },
  'a check is put together from conditions': {
    fields: {
      ...kind('Something else'),
      When: { choice: 'Age' },
      Test: { choice: 'is empty' },
      'And when (2)': { choice: 'The station' },
      'Value (2)': 'Bar',
      Message: 'Ask for proof of age',
    },
    verdicts: [
      [{ value: 'D4', station: 'Bar' }, 'invalid: Ask for proof of age'],
      [{ value: 'B2', station: 'Bar' }, 'valid'],
    ],
  },
};
