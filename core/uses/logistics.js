import { findRepeat } from '../repeats.js';
import {
  cell,
  detail,
  field,
  having,
  logView,
  only,
  runAnswer,
  SCANS,
  scansView,
  totalsView,
} from './parts/reports.js';
import { column, findByName, SAME_AS, STATUS } from './parts/setup.js';
import { cellsOf, chose, isSameName, refuse, textInput } from './parts/verdicts.js';

const columns = [
  column('value', 'text', "The parcel's tracking number or 18-digit SSCC.", 'P-1001'),
  column('response', 'text', 'Who it is for.', 'Lind Bakery'),
  STATUS,
  column('route', 'text', 'The route that it travels on.', 'R1'),
  column('address', 'text', 'Where it goes, shown to the driver.', '12 Mill Lane'),
  SAME_AS,
];

const questions = [
  { id: 'route', type: 'text', prompt: 'Which route?', askAt: 'runStart', required: true },
  {
    id: 'stage',
    type: 'choice',
    prompt: 'Loading or delivering?',
    options: ['Load', 'Deliver'],
    askAt: 'runStart',
    required: true,
  },
  {
    id: 'missingReason',
    type: 'text',
    prompt: 'Why are parcels missing?',
    askAt: 'runEnd',
    required: true,
  },
  { id: 'signature', type: 'signature', prompt: 'Signature', askAt: 'runEnd', required: true },
];

function stageOf(input) {
  return chose(input, 'stage', 'Deliver') ? 'Deliver' : 'Load';
}

function decide({ scan, row }, checked) {
  const { cells } = cellsOf(row, columns);
  const route = textInput(scan.input, 'route');
  const wrongRoute = Boolean(cells.route) && !isSameName(cells.route, route);
  const details = { route, stage: stageOf(scan.input), address: cells.address ?? '', wrongRoute };
  if (checked.result === 'invalid') return { details };
  if (wrongRoute) return refuse(`Belongs to ${cells.route}`, details);
  return { details, warning: row && !cells.route ? 'Listed without a route' : '' };
}

function asksAtEnd({ id }, { input, missing }) {
  if (id === 'missingReason') return stageOf(input) === 'Load' && missing > 0;
  return id !== 'signature' || stageOf(input) === 'Deliver';
}

const MANIFEST = { shape: 'expected', section: 'route' };
const LOADING = {
  ...MANIFEST,
  foundBy: { stage: 'Load' },
  oneRunEach: true,
  words: { found: 'Loaded' },
};
const DELIVERY = {
  ...MANIFEST,
  foundBy: { stage: 'Deliver' },
  words: { found: 'Delivered', missing: 'Not delivered' },
};
const WRONG_ROUTE = having({ ...SCANS, section: 'route' }, { wrongRoute: true });
const PROGRESS = [
  { id: 'expected', label: 'Expected', lines: only(LOADING, 'found', 'missing', 'notStarted') },
  { id: 'loaded', label: 'Loaded', lines: only(LOADING, 'found', 'extra') },
  { id: 'delivered', label: 'Delivered', lines: only(DELIVERY, 'found', 'extra'), tone: 'good' },
];
const FIGURES = [
  ...PROGRESS,
  { id: 'missing', label: 'Missing', lines: only(LOADING, 'missing'), tone: 'bad' },
  { id: 'wrongRoute', label: 'Wrong-route attempts', lines: WRONG_ROUTE, tone: 'warning' },
];
const PARCEL = [
  field('section', 'Route'),
  field('code', 'Parcel'),
  field('name', 'For'),
  cell('address', 'Address'),
  field('status', 'Status'),
  field('time', 'Time', 'time'),
];

export const logistics = {
  id: 'logistics',
  title: 'Logistics',
  summary: 'Load and deliver parcels against the manifest, with proof of delivery.',
  databaseName: 'Manifest',
  service: {
    validation: 'database',
    duplicates: 'reject',
    limit: { per: 'run' },
    matchOn: 'parcel',
    autoNext: true,
    questions,
  },
  columns,
  settings: [findByName(true)],
  run: { noun: 'run', asksAtEnd },
  decide,

  // Whatever the limit's period, delivering a parcel does not repeat loading it.
  findRepeat(facts) {
    const stage = stageOf(facts.scan.input);
    const earlier = facts.earlier.filter(({ details }) => details.stage === stage);
    return findRepeat({ ...facts, earlier });
  },

  card: ({ details }) => ({
    headline: details.stage === 'Deliver' ? 'Delivered' : `Load on ${details.route}`,
    facts: { Address: details.address },
  }),

  progress: ({ input }) => ({
    rows: { column: 'route', equals: textInput(input, 'route') },
    scans: 'run',
    label: stageOf(input) === 'Deliver' ? 'delivered' : 'loaded',
    listsLeft: true,
  }),

  report: {
    figures: FIGURES,
    chart: { title: 'Parcels by route', by: 'section', figures: PROGRESS },
    views: [
      totalsView('routes', 'By route', { by: 'section', heading: 'Route' }, FIGURES),
      { id: 'loading', title: 'Loading', lines: LOADING, columns: PARCEL },
      {
        id: 'missing',
        title: 'Missing',
        lines: only(LOADING, 'missing'),
        columns: [...PARCEL, runAnswer('missingReason', 'Why')],
      },
      {
        id: 'delivery',
        title: 'Delivery',
        lines: DELIVERY,
        columns: [...PARCEL, runAnswer('signature', 'Signature', 'link')],
      },
      scansView('wrongRoute', 'Wrong route', WRONG_ROUTE, [detail('route', 'Scanned on')]),
      logView(detail('route', 'Route'), detail('stage', 'Stage')),
    ],
  },
};
