import { formatPrice } from '../money.js';
import {
  ACCEPTED,
  detail,
  field,
  logView,
  only,
  runAnswer,
  runState,
  SCANS,
} from './parts/reports.js';
import { column, findByName, PACK, QUANTITY, SAME_AS, STATUS } from './parts/setup.js';
import { cellsOf, refuse, unitsOf } from './parts/verdicts.js';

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

function decide({ scan, row }, checked) {
  if (checked.result === 'invalid') return {};
  const { cells, problem } = cellsOf(row, columns);
  if (problem) return refuse(problem);

  // With no quantity typed, a scan orders one pack, or else the least that is sold.
  const multiple = Number(cells.multiple ?? 0);
  const ordered = unitsOf(scan.input, cells, cells.pack ? 1 : multiple || 1);
  if (ordered.problem) return refuse(ordered.problem);
  const { units } = ordered;
  if (units.eq(0)) return refuse('Quantity must be above 0');
  if (multiple && !units.mod(multiple).eq(0)) return refuse(`Sold in multiples of ${multiple}`);

  const details = { units: units.toNumber(), unit: cells.unit ?? '' };
  if (!cells.price) return { details, warning: 'No price' };
  // The amount stays exact here, because it is the whole line that is rounded.
  return {
    details: {
      ...details,
      price: formatPrice(cells.price),
      amount: units.times(cells.price).toFixed(),
    },
  };
}

const ORDERED = only(SCANS, ...ACCEPTED);
const UNITS = detail('units', 'Quantity', 'number');
const PRICE = { ...field('price', 'Price', 'money'), blank: 'No price' };
const AMOUNT = field('amount', 'Amount', 'money');
const LINES = {
  shape: 'totals',
  by: 'line',
  figures: [
    { id: 'units', lines: ORDERED, sum: UNITS },
    { id: 'amount', lines: ORDERED, sum: detail('amount', 'Amount', 'money') },
  ],
};
const LINE_COUNT = { id: 'lines', label: 'Lines', lines: LINES };
const TOTAL = { id: 'total', label: 'Total', lines: LINES, sum: AMOUNT };
const ORDERS = { shape: 'totals', by: 'run', figures: [LINE_COUNT, TOTAL] };
const ORDER_STATE = runState('Order');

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
  settings: [findByName(true)],
  input: QUANTITY,
  run: { noun: 'order', hasQuantities: true, hasPrices: true },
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

  report: {
    figures: [{ id: 'orders', label: 'Orders', lines: ORDERS }, LINE_COUNT, TOTAL],
    chart: { title: 'Order value by day', by: 'day', figures: [TOTAL] },
    views: [
      {
        id: 'orders',
        title: 'Orders',
        lines: ORDERS,
        columns: [
          field('time', 'Started', 'time'),
          runAnswer('customer', 'Customer'),
          field('lines', 'Lines', 'number'),
          field('total', 'Total', 'money'),
          ORDER_STATE,
          field('username', 'Taken by'),
        ],
        answers: ['runStart', 'runEnd'],
      },
      {
        id: 'lines',
        title: 'Order lines',
        lines: LINES,
        columns: [
          field('time', 'Time', 'time'),
          runAnswer('customer', 'Customer'),
          field('code', 'Code'),
          field('name', 'Item'),
          field('units', 'Quantity', 'number'),
          PRICE,
          AMOUNT,
          ORDER_STATE,
        ],
      },
      logView(UNITS, detail('price', 'Price', 'money')),
    ],
  },
};
