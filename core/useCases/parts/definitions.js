import { dayOf, spanOfDay } from '../../common/days.js';

/* Columns, settings, inputs and goals that several use cases share. */

export function column(name, type, help, example = '') {
  return { name, type, help, example };
}

export const STATUS = column(
  'status',
  'text',
  'valid, or why it is not, such as Refunded. Empty means valid.',
  'valid',
);

export const VALID_DAYS = [
  column(
    'validFrom',
    'dateAndTime',
    'The first day or moment, such as 2027-07-10 or 2027-07-10 18:00. Empty means from the start.',
  ),
  column('validUntil', 'dateAndTime', 'The last day or moment. Empty means that it never expires.'),
];

export const SAME_AS = column(
  'sameAs',
  'text',
  'Makes this row another code for the row with that value.',
);

export const PACK = column('pack', 'number', 'How many units this code stands for. Empty means 1.');

export function findByName(initial) {
  return {
    name: 'findByName',
    type: 'switch',
    label: 'Find by name',
    help: 'Operators may pick a row from the database when its code will not read.',
    initial,
  };
}

export const DIRECTION = {
  name: 'direction',
  label: 'Direction',
  type: 'choice',
  options: ['In', 'Out'],
  initial: 'In',
  keeps: true,
};

export const QUANTITY = { name: 'quantity', label: 'Quantity', type: 'number' };

export const SCALE_LABELS = {
  name: 'scaleLabels',
  type: 'choice',
  label: 'Scale labels hold',
  help: "What the five digits mean on a label from a shop's scale, which starts with 02 or 20 to 29.",
  options: [
    { value: 'nothing', label: 'Nothing: a label is one unit' },
    { value: 'weight', label: 'A weight: 00750 is 0.750' },
    { value: 'price', label: 'A price: 00750 is 7.50' },
  ],
  initial: 'nothing',
};

/** The instants at which the service's present day starts and the next one does. */
export function spanOfToday({ service: { limit }, now, timeZone }) {
  return spanOfDay(dayOf(now, timeZone, limit.dayStartsAt), timeZone, limit.dayStartsAt);
}

/** The goal of scanning every valid row once after this instant. */
export function eachRowOnce(label, since) {
  return {
    label,
    listsLeft: true,
    since,
    stateOf(cells, scans) {
      if (!cells) return null;
      return scans.length > 0 ? 'found' : 'left';
    },
  };
}
