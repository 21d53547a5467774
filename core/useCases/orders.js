import { formatPrice } from '../common/money.js';
import {
  column,
  findByName,
  PACK,
  QUANTITY,
  SAME_AS,
  SCALE_LABELS,
  STATUS,
} from './parts/definitions.js';
import { scaleLabelOf, unitsOf } from './parts/units.js';
import { cellsOf, numberInput, refuse } from './parts/verdicts.js';

const columns = [
  column('value', 'text', "The item's barcode.", '9520000000042'),
  column('response', 'text', "The item's name.", 'Gloves'),
  STATUS,
  column('price', 'price', 'The price of one unit.', '19.99'),
  column('unit', 'text', 'What a unit is, such as metre.', 'pair'),
  column('multiple', 'number', 'Sold only in multiples of this. Empty allows any quantity.'),
  SAME_AS,
  PACK,
];

/** A corrected line names the `linePrice` that it had, which the database may have changed since. */
function priceOf(facts, cells) {
  const ofLine = numberInput(facts.scan.input, 'linePrice', 'price').value;
  return ofLine || scaleLabelOf(facts).price || cells.price;
}

function decide(facts, checked) {
  if (checked.result === 'invalid') return {};
  const { cells, problem } = cellsOf(facts.row, columns);
  if (problem) return refuse(problem);

  // With no quantity typed, a scan orders one pack, or else the least that is sold.
  const multiple = Number(cells.multiple ?? 0);
  const ordered = unitsOf(facts, cells, cells.pack ? 1 : multiple || 1);
  if (ordered.problem) return refuse(ordered.problem);
  const { units } = ordered;
  if (units.eq(0)) return refuse('Quantity must be above 0');
  if (multiple && !units.mod(multiple).eq(0)) return refuse(`Sold in multiples of ${multiple}`);

  const details = { units: units.toNumber(), unit: cells.unit ?? '' };
  const price = priceOf(facts, cells);
  if (!price) return { details, warning: 'No price' };
  // The amount stays exact here, because it is the whole line that is rounded.
  return {
    details: { ...details, price: formatPrice(price), amount: units.times(price).toFixed() },
  };
}

/** @type {import('./index.js').UseCase} */
export const orders = {
  id: 'orders',
  title: 'Scan-to-order',
  summary: 'Scan items into a basket for a customer, and send the order to your own system.',
  databaseName: 'Catalogue',
  service: {
    validation: 'database',
    duplicates: 'allow',
    matchOn: 'product',
    autoNext: true,
    questions: [
      { id: 'customer', type: 'text', prompt: 'Customer', askAt: 'runStart', required: true },
    ],
  },
  columns,
  settings: [SCALE_LABELS, findByName(true)],
  inputs: () => [QUANTITY],
  run: { noun: 'order', hasQuantities: true, hasPrices: true, cancelsWhenLeft: true },
  decide,
  detailsNeedRow: true,

  card: ({ details }, { line }) => ({
    headline: line && `${line.units} in the basket`,
    facts: {
      Price: details.price,
      Per: details.unit,
      'This scan': details.units,
      'Line total': line?.amount,
    },
  }),
};
