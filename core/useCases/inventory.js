import { binsOf, mergeBins } from './parts/bins.js';
import {
  column,
  findByName,
  PACK,
  QUANTITY,
  SAME_AS,
  SCALE_LABELS,
  STATUS,
} from './parts/definitions.js';
import { unitsOf } from './parts/units.js';
import { cellsOf, isSameName, refuse, textInput } from './parts/verdicts.js';

const SERIAL_FIELD = '21';

/** Asked, beside the service's own questions, when a count starts in a bin that has one. */
export const EARLIER_COUNT = { questionId: 'earlierCount', add: 'Add', recount: 'Recount' };

const columns = [
  column('value', 'text', "The item's barcode.", '9520000000011'),
  column('response', 'text', "The item's name.", 'Bolts'),
  STATUS,
  column('bin', 'text', 'Where the item is kept. For several bins, give it a line for each.', 'A1'),
  column('expected', 'signedNumber', 'How many units should be there.', '30'),
  column('cost', 'price', 'What one unit is worth.', '0.50'),
  SAME_AS,
  PACK,
];

function decide(facts, checked) {
  const verdict = decideCount(facts, checked);
  const isRefused = (verdict.result ?? checked.result) === 'invalid';
  return isRefused ? verdict : onceForEachSerial(verdict, facts);
}

function decideCount(facts, checked) {
  const { scan, row } = facts;
  const { cells, problem } = cellsOf(row, columns);
  const counted = unitsOf(facts, cells);
  if (problem || counted.problem) return refuse(problem ?? counted.problem);

  const bin = textInput(scan.input, 'bin');
  const count = { bin, units: counted.units.toNumber() };
  if (!row && checked.result === 'invalid') {
    return { result: 'recorded', reason: '', warning: 'Not listed', details: count };
  }
  if (!row) return { details: count };

  // An item without a bin is expected wherever it is found.
  const bins = binsOf(cells);
  const here = bins.find(({ name }) => name === '' || isSameName(name, bin));
  const details = { ...count, expected: here ? here.expected : 0, cost: cells.cost || null };
  if (here || checked.result === 'invalid') return { details };
  return { details, warning: `Belongs in ${bins.map(({ name }) => name).join(' or ')}` };
}

/** A count allows any code again, but one serial number is one thing. */
function onceForEachSerial(verdict, { scan, earlierScans }) {
  const serial = scan.gs1?.[SERIAL_FIELD];
  if (!serial || !scan.runId) return verdict;

  const details = { ...verdict.details, serial };
  const same = earlierScans.find(
    (other) => other.runId === scan.runId && other.details.serial === serial,
  );
  if (!same) return { ...verdict, details };
  const { scannedAt, username, station } = same;
  const lastUse = { scannedAt, username, station };
  return { result: 'duplicate', reason: 'Serial number already counted', details, lastUse };
}

function progress({ runId, input }) {
  const bin = textInput(input, 'bin');
  return {
    label: 'items found',
    listsLeft: true,
    rowsWith: { column: 'bin', text: bin },
    stateOf(cells, scans) {
      if (!cells || !binsOf(cells).some(({ name }) => isSameName(name, bin))) return null;
      return scans.some((scan) => scan.runId === runId) ? 'found' : 'left';
    },
  };
}

/** @type {import('./index.js').UseCase} */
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
  mergeLines: mergeBins,
  settings: [
    {
      name: 'blind',
      type: 'switch',
      label: 'Blind count',
      help: 'Hides the expected quantity from the people who count.',
      initial: false,
    },
    SCALE_LABELS,
    findByName(true),
  ],
  inputs: () => [QUANTITY],
  run: {
    noun: 'count',
    hasQuantities: true,
    expectsAll: (input) => input[EARLIER_COUNT.questionId] !== EARLIER_COUNT.add,
    mayRecount: true,
    pickedFromDatabase: {
      questionId: 'bin',
      namesInCell: (bin) => binsOf({ bin }).map(({ name }) => name),
    },
  },
  history: 'run',
  decide,
  detailsNeedRow: true,

  card: ({ details }, { settings, line }) => ({
    headline: line && `${line.units} counted`,
    facts: { 'This scan': details.units, Expected: settings.blind ? null : details.expected },
  }),
  progress,
};
