import { formatPrice, priceDifference } from '../common/money.js';
import {
  column,
  eachRowOnce,
  findByName,
  SAME_AS,
  SCALE_LABELS,
  spanOfToday,
  STATUS,
} from './parts/definitions.js';
import { scaleLabelOf } from './parts/units.js';
import { cellsOf, dayOfScan, numberInput, refuse } from './parts/verdicts.js';

const columns = [
  column('value', 'text', "The item's barcode.", '9520000000028'),
  column('response', 'text', "The item's name.", 'Jam'),
  STATUS,
  column('price', 'price', 'The usual price.', '3.00'),
  column('offerPrice', 'price', 'The price while it is on offer.'),
  column('offerFrom', 'date', "The offer's first day, such as 2027-03-01."),
  column('offerUntil', 'date', "The offer's last day."),
  SAME_AS,
];

function priceOn(day, { price, offerPrice, offerFrom, offerUntil }) {
  const isOnOffer = offerPrice && day >= (offerFrom || day) && day <= (offerUntil || day);
  return isOnOffer ? offerPrice : price;
}

function decide(facts, checked) {
  if (checked.result === 'invalid') return {};
  const { cells, problem } = cellsOf(facts.row, columns);
  if (problem) return refuse(problem);
  const typed = numberInput(facts.scan.input, 'shelfPrice', 'price');
  if (!facts.row) return { details: { shelfPrice: typed.value ?? '' } };
  const listed = priceOn(dayOfScan(facts), cells);
  if (!listed) return refuse('No price on the list');
  if (!typed.value) return refuse(`Shelf price ${typed.problem ?? 'is missing.'}`);

  const price = formatPrice(listed);
  const shelfPrice = formatPrice(typed.value);
  const difference = priceDifference(shelfPrice, price);
  const mismatch = shelfPrice !== price;
  const label = scaleLabelOf(facts);
  const onPack = label.weight ?? label.price;
  return {
    details: { price, shelfPrice, difference, mismatch, compared: true, ...(onPack && { onPack }) },
    warning: mismatch ? `Expected ${price}, ${difference}` : '',
  };
}

/** @type {import('./index.js').UseCase} */
export const priceAudits = {
  id: 'priceAudits',
  title: 'Price audits',
  summary: 'Compare shelf labels with the price list, and get a list of labels to fix.',
  databaseName: 'Price list',
  service: {
    validation: 'database',
    duplicates: 'allow',
    matchOn: 'product',
    autoNext: true,
    questions: [{ id: 'labelPhoto', type: 'photo', prompt: 'Photo of the label', required: true }],
  },
  columns,
  settings: [SCALE_LABELS, findByName(true)],
  inputs: () => [{ name: 'shelfPrice', label: 'Shelf price', type: 'price', afterRead: true }],
  // Colleagues' scans count toward the day's progress.
  history: 'day',
  decide,
  detailsNeedRow: true,
  asks: ({ id }, { details }) => id !== 'labelPhoto' || Boolean(details.mismatch),

  card: ({ details }) => ({
    headline: details.compared && (details.mismatch ? 'Mismatch' : 'Match'),
    facts: {
      'On the shelf': details.shelfPrice,
      'Right price': details.price,
      'On the pack': details.onPack,
    },
  }),

  progress: (moment) => eachRowOnce('checked today', spanOfToday(moment).from),
};
