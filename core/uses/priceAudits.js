import { dayOf, spanOfDay } from '../days.js';
import { formatPrice, priceDifference } from '../money.js';
import { cell, detail, field, logView, only } from './parts/reports.js';
import { column, findByName, SAME_AS, STATUS } from './parts/setup.js';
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
  return {
    details: { price, shelfPrice, difference, mismatch, compared: true },
    warning: mismatch ? `Expected ${price}, ${difference}` : '',
  };
}

const ITEMS = {
  shape: 'expected',
  foundBy: { compared: true },
  flag: 'mismatch',
  words: { found: 'Match', flagged: 'Mismatch', missing: 'Not checked', extra: 'No longer listed' },
};
const CHECKED = only(ITEMS, 'found', 'flagged');
const TO_FIX = only(ITEMS, 'flagged');
const NOT_CHECKED = only(ITEMS, 'missing');
const ITEM = [field('code', 'Code'), field('name', 'Item')];
const PRICES = [
  detail('price', 'Right price', 'money'),
  detail('shelfPrice', 'On the shelf', 'money'),
  { ...detail('difference', 'Difference', 'money'), signed: true },
];
const CHECK = [...ITEM, ...PRICES, field('status', 'Status'), field('time', 'Checked', 'time')];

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
  settings: [findByName(true)],
  input: { name: 'shelfPrice', label: 'Shelf price', type: 'price', afterRead: true },
  // Colleagues' scans count toward the day's progress.
  history: 'day',
  decide,
  detailsNeedRow: true,
  asks: ({ id }, { details }) => id !== 'labelPhoto' || Boolean(details.mismatch),

  card: ({ details }) => ({
    headline: details.compared && (details.mismatch ? 'Mismatch' : 'Match'),
    facts: { 'On the shelf': details.shelfPrice, 'Right price': details.price },
  }),

  progress({ service: { limit }, now, timeZone }) {
    const scans = spanOfDay(dayOf(now, timeZone, limit.dayStartsAt), timeZone, limit.dayStartsAt);
    return { rows: {}, scans, label: 'checked today', listsLeft: true };
  },

  report: {
    figures: [
      { id: 'items', label: 'Items', lines: only(ITEMS, 'found', 'flagged', 'missing') },
      { id: 'checked', label: 'Checked', lines: CHECKED },
      { id: 'mismatches', label: 'Labels to fix', lines: TO_FIX, tone: 'bad' },
      { id: 'accuracy', label: 'Accuracy', lines: only(ITEMS, 'found'), outOf: CHECKED },
      { id: 'notChecked', label: 'Not checked', lines: NOT_CHECKED, tone: 'warning' },
    ],
    views: [
      { id: 'toFix', title: 'Labels to fix', lines: TO_FIX, columns: CHECK, answers: ['scan'] },
      {
        id: 'notChecked',
        title: 'Not checked',
        lines: NOT_CHECKED,
        columns: [...ITEM, cell('price', 'Usual price', 'money')],
      },
      { id: 'items', title: 'All items', lines: ITEMS, columns: CHECK },
      logView(...PRICES),
    ],
  },
};
