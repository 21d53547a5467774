import { day, dayAt, minutesAgo, pick, PICTURE, row, times } from '../sampleData.js';

const stock = (value, name, bin, expected, cost) => row(value, name, { bin, expected, cost });
const withQuantities = (quantities) =>
  Object.entries(quantities).map(([value, quantity]) => ({ value, input: { quantity } }));
const each = (...values) => values.map((value) => ({ value }));

export const warehouseCount = {
  service: { name: 'Warehouse count', use: 'inventory' },
  rows: [
    stock('9520000000011', 'Bolts', 'A1', '30', '0.50'),
    row('19520000000018', 'Pack of bolts', { sameAs: '9520000000011', pack: '12' }),
    stock('9520000000028', 'Nuts', 'A1', '10', '0.20'),
    stock('9520000000035', 'Washers', 'B2', '5', '0.10'),
    stock('SKU-301', 'Hinges', 'C3 = 40; D4 = 8', '48', '2.40'),
    stock('SKU-302', 'Door handles', 'C3', '12', '8.90'),
    stock('SKU-303', 'Padlocks', 'C3', '6', '11.50'),
    stock('9520000000059', 'Wood glue', 'D4', '18', '4.20'),
    stock('SKU-402', 'Sandpaper', 'D4', '150', '0.35'),
  ],
  runs: [
    {
      startedAt: minutesAgo(140),
      start: { bin: 'C3' },
      scans: withQuantities({ 'SKU-301': 37, 'SKU-302': 12, 'SKU-999': 2 }),
    },
    {
      startedAt: minutesAgo(90),
      start: { bin: 'D4' },
      scans: withQuantities({
        '(01)09520000000059(17)280331(10)G41': 12,
        '(01)09520000000059(17)281130(10)G58': 6,
        'SKU-402': 160,
        'SKU-301': 11,
      }),
    },
  ],
};

const handOut = (daysBack, holder, dueInDays, ...assets) => ({
  startedAt: dayAt(-daysBack, '07:30'),
  start: { direction: 'Out', holder, dueInDays },
  scans: each(...assets),
});

export const toolStore = {
  service: { name: 'Tool store', use: 'assets' },
  rows: [
    ...[
      'Drill',
      'Ladder',
      'Saw',
      'Generator',
      'Laser level',
      'Angle grinder',
      'Floodlight',
      'Cement mixer',
    ].map((name, index) => row(`A${17 + index}`, name)),
    row('SN-884', 'Drill', { sameAs: 'A17' }),
  ],
  runs: [
    handOut(6, 'Crew 1', 3, 'A20', 'A21', 'A22'),
    handOut(2, 'Crew 2', 14, 'A23', 'A24'),
    {
      startedAt: dayAt(-1, '16:30'),
      start: { direction: 'In' },
      scans: [
        { value: 'A21' },
        { value: 'A22', answers: { condition: 'Damaged', damagePhoto: PICTURE } },
      ],
    },
  ],
};

const parcel = (value, name, route, address) => row(value, name, { route, address });
const CUSTOMERS = ['Lind Bakery', 'Quinn Cycles', 'Rossi Florists', 'Sato Books', 'Vogel Dental'];
const PARCELS_OF_R3 = times(8, (index) => `P-${301 + index}`);

export const vanLoading = {
  service: { name: 'Van loading', use: 'logistics' },
  rows: [
    parcel('095200000000000011', 'Lind Bakery', 'R1', '12 Mill Lane'),
    parcel('095200000000000028', 'Lind Bakery', 'R1', '12 Mill Lane'),
    parcel('095200000000000035', 'Quinn Cycles', 'R1', '3 Canal Street'),
    parcel('095200000000000042', 'Sato Books', 'R2', '88 Hill Road'),
    ...PARCELS_OF_R3.map((value, index) =>
      parcel(value, pick(CUSTOMERS, index), 'R3', 'Market Hall'),
    ),
  ],
  runs: [
    {
      startedAt: minutesAgo(300),
      start: { route: 'R3', stage: 'Load' },
      scans: each(...PARCELS_OF_R3.slice(0, 7), '095200000000000042'),
      end: { missingReason: 'Not at the depot' },
    },
    {
      startedAt: minutesAgo(120),
      start: { route: 'R3', stage: 'Deliver' },
      scans: each(...PARCELS_OF_R3.slice(0, 6)),
      end: { signature: PICTURE },
    },
  ],
};

const GROCERIES = Object.entries({
  Coffee: '6.49',
  Flour: '0.99',
  Honey: '4.79',
  Lentils: '1.89',
  Oats: '1.29',
  'Olive oil': '7.99',
  Pasta: '1.49',
  Salt: '0.59',
}).map(([name, price], index) => row(`PLU-${101 + index}`, name, { price }));
const WRONG_LABELS = { Coffee: '5.99', Oats: '1.39' };

export const shelfPrices = {
  service: { name: 'Shelf prices', use: 'priceAudits' },
  rows: [
    row('012345678905', 'Tea', { price: '2.49' }),
    row('9520000000028', 'Jam', { price: '3.00', offerPrice: '2.50', offerFrom: day(-4) }),
    row('9520000000035', 'Rice', { price: '1.20' }),
    ...GROCERIES,
  ],
  scans: GROCERIES.map(({ value, response: name, columns }, index) => ({
    value,
    scannedAt: minutesAgo(40 - index * 2),
    input: { shelfPrice: WRONG_LABELS[name] ?? columns.price },
    answers: WRONG_LABELS[name] ? { labelPhoto: PICTURE } : {},
  })),
};

const [GLOVES, CLIPS, ROPE, TAPE] = [
  '9520000001018',
  '9520000001025',
  '9520000001032',
  '9520000001049',
];

export const tradeCounter = {
  service: { name: 'Trade counter', use: 'orders' },
  rows: [
    row(GLOVES, 'Gloves', { price: '19.99', unit: 'pair' }),
    row(CLIPS, 'Clips', { price: '0.35', multiple: '12' }),
    row(ROPE, 'Rope', { price: '2.01', unit: 'metre' }),
    row(TAPE, 'Tape', { price: '4.00' }),
  ],
  runs: times(8, (index) => ({
    startedAt: minutesAgo(7200 - index * 1000),
    start: { customer: pick(CUSTOMERS, index) },
    scans: withQuantities({
      [GLOVES]: pick([3, 1, 6], index),
      [ROPE]: pick([0.5, 12], index),
      [CLIPS]: 24,
      [TAPE]: index + 1,
    }).slice(0, pick([3, 4, 2], index)),
  })),
};
