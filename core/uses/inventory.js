import { detail, field, logView, only, runState, totalsView } from './parts/reports.js';
import { column, findByName, PACK, QUANTITY, SAME_AS, STATUS } from './parts/setup.js';
import { cellsOf, isSameName, refuse, textInput, unitsOf } from './parts/verdicts.js';

const columns = [
  column('value', 'text', "The item's barcode.", '9520000000011'),
  column('response', 'text', "The item's name.", 'Bolts'),
  STATUS,
  column('bin', 'text', 'Where the item is kept.', 'A1'),
  column('expected', 'number', 'How many units should be there.', '30'),
  column('cost', 'price', 'What one unit is worth.', '0.50'),
  SAME_AS,
  PACK,
];

function decide({ scan, row }, checked) {
  const { cells, problem } = cellsOf(row, columns);
  const counted = unitsOf(scan.input, cells);
  if (problem || counted.problem) return refuse(problem ?? counted.problem);

  const bin = textInput(scan.input, 'bin');
  const count = { bin, units: counted.units.toNumber() };
  if (!row && checked.result === 'invalid') {
    return { result: 'recorded', reason: '', warning: 'Not listed', details: count };
  }
  if (!row) return { details: count };

  const isInItsBin = isSameName(cells.bin, bin);
  const listed = cells.expected ? Number(cells.expected) : null;
  const expected = isInItsBin ? listed : 0;
  const details = { ...count, expected, cost: cells.cost || null };
  if (isInItsBin || checked.result === 'invalid') return { details };
  return { details, warning: cells.bin ? `Belongs in ${cells.bin}` : 'Listed without a bin' };
}

const STOCK = {
  shape: 'expected',
  section: 'bin',
  oneRunEach: true,
  countsUnits: true,
  words: { found: 'Correct', missing: 'Not found', extra: 'Extra' },
};
const DIFFERENCES = only(STOCK, 'short', 'over', 'missing', 'extra');
const FIGURES = [
  {
    id: 'counted',
    label: 'Units counted',
    lines: STOCK,
    sum: field('counted', 'Counted', 'number'),
  },
  { id: 'differences', label: 'Items that differ', lines: DIFFERENCES, tone: 'warning' },
  { id: 'netValue', label: 'Net known value', lines: STOCK, sum: field('value', 'Value', 'money') },
  { id: 'notStarted', label: 'Items not started', lines: only(STOCK, 'notStarted') },
];
const ITEM = [
  field('section', 'Bin'),
  field('code', 'Code'),
  field('name', 'Item'),
  { ...field('expected', 'Expected', 'number'), blank: 'Not listed' },
  field('counted', 'Counted', 'number'),
  { ...field('difference', 'Difference', 'number'), signed: true },
  { ...field('value', 'Value', 'money'), signed: true, blank: 'Unknown' },
  field('status', 'Status'),
  runState('Count'),
];

export const inventory = {
  id: 'inventory',
  title: 'Inventory',
  summary: 'Count stock bin by bin, and see what differs and what that is worth.',
  databaseName: 'Stock',
  service: {
    validation: 'database',
    duplicates: 'allow',
    matchOn: 'product',
    defaultMode: 'triggering',
    autoNext: true,
    questions: [
      { id: 'bin', type: 'text', prompt: 'Which bin are you counting?', askAt: 'runStart' },
    ],
  },
  columns,
  settings: [
    {
      name: 'blind',
      type: 'switch',
      label: 'Blind count',
      help: 'Hides the expected quantity from the people who count.',
      initial: false,
    },
    findByName(true),
  ],
  input: QUANTITY,
  run: { noun: 'count', hasQuantities: true },
  decide,
  detailsNeedRow: true,

  card: ({ details }, { settings, line }) => ({
    headline: line && `${line.units} counted`,
    facts: { 'This scan': details.units, Expected: settings.blind ? null : details.expected },
  }),

  progress: ({ input }) => ({
    rows: { column: 'bin', equals: textInput(input, 'bin') },
    scans: 'run',
    label: 'items found',
    listsLeft: true,
  }),

  report: {
    figures: FIGURES,
    views: [
      { id: 'items', title: 'Expected and counted', lines: STOCK, columns: ITEM },
      { id: 'differences', title: 'Differences', lines: DIFFERENCES, columns: ITEM },
      totalsView('bins', 'By bin', { by: 'section', heading: 'Bin' }, FIGURES),
      logView(detail('bin', 'Bin'), detail('units', 'Units', 'number')),
    ],
  },
};
