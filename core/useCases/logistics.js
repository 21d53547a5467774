import { findDuplicate, previousScan } from '../verdict/duplicates.js';
import { column, findByName, SAME_AS, spanOfToday, STATUS } from './parts/definitions.js';
import { cellsOf, chose, dayOfScan, isSameName, refuse, textInput } from './parts/verdicts.js';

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

const isDelivery = ({ details }) => details.stage === 'Deliver';

function decide({ scan, row, earlierScans }, checked) {
  const { cells } = cellsOf(row, columns);
  const route = textInput(scan.input, 'route');
  const wrongRoute = Boolean(cells.route) && !isSameName(cells.route, route);
  const details = { route, stage: stageOf(scan.input), address: cells.address ?? '', wrongRoute };
  if (checked.result === 'invalid') return { details };
  if (wrongRoute) return refuse(`Belongs to ${cells.route}`, details);
  const wasLoaded = earlierScans.some((other) => !isDelivery(other));
  if (isDelivery({ details }) && !wasLoaded) return { details, warning: 'Was never loaded' };
  return { details, warning: row && !cells.route ? 'Listed without a route' : '' };
}

/** A delivered parcel is finished. Until then, delivering it does not repeat loading it. */
function findRepeat(facts) {
  const { scan } = facts;
  const stage = stageOf(scan.input);
  const deliveries = facts.earlierScans.filter(isDelivery);
  // A load that uploads late was not made after the delivery.
  const delivery =
    stage === 'Load' ? previousScan({ ...facts, earlierScans: deliveries }) : deliveries[0];
  const isThisStop = Boolean(scan.runId) && delivery?.runId === scan.runId;
  if (delivery && !isThisStop) return { reason: 'Already delivered', lastScan: delivery };

  // Scans outside any run, such as missed ones, make one load a day.
  const isSameDay = (other) => dayOfScan({ ...facts, scan: other }) === dayOfScan(facts);
  const earlierScans = facts.earlierScans.filter(
    (other) => other.details.stage === stage && (scan.runId || isSameDay(other)),
  );
  return findDuplicate({ ...facts, earlierScans });
}

/** The route's parcels that are not yet delivered. What today's other loads took is on the van. */
function progress({ service, runId, input, now, timeZone }) {
  const route = textInput(input, 'route');
  const isLoading = stageOf(input) === 'Load';
  const today = spanOfToday({ service, now, timeZone });
  return {
    label: isLoading ? 'loaded' : 'handed over',
    listsLeft: true,
    rowsWith: { column: 'route', text: route },
    today,
    stateOf(cells, scans) {
      if (!cells || !isSameName(cells.route, route)) return null;
      if (scans.some((scan) => scan.runId === runId)) return 'found';
      if (scans.some(isDelivery)) return null;
      return isLoading && scans.some(({ scannedAt }) => scannedAt >= today.from) ? 'found' : 'left';
    },
  };
}

function asksAtEnd({ id }, { input, missing }) {
  if (id === 'missingReason') return stageOf(input) === 'Load' && missing > 0;
  return id !== 'signature' || stageOf(input) === 'Deliver';
}

/** @type {import('./index.js').UseCase} */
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
  run: {
    noun: 'run',
    expectsAll: (input) => stageOf(input) === 'Load',
    asksAtEnd,
    pickedFromDatabase: { questionId: 'route', namesInCell: (route) => [route] },
  },
  history: 'ever',
  decide,
  findDuplicate: findRepeat,

  card: ({ details }) => ({
    headline: details.stage === 'Deliver' ? 'Hand over' : `Load on ${details.route}`,
    facts: { Address: details.address },
  }),
  progress,
};
