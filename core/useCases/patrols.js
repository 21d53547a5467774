import { DAY_MS, MINUTE_MS } from '../common/days.js';
import { column, eachRowOnce, findByName, SAME_AS, STATUS } from './parts/definitions.js';
import { roundAt } from './parts/rounds.js';
import { cellsOf, refuse } from './parts/verdicts.js';

const EARTH_RADIUS_M = 6_371_000;
const USUAL_RADIUS_M = 50;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const NO_LOCATION = 'No location';

const columns = [
  column('value', 'text', "The checkpoint's code or NFC tag.", 'C-01'),
  column('response', 'text', "The checkpoint's name.", 'Loading dock'),
  STATUS,
  column(
    'instructions',
    'text',
    'What the guard should do there.',
    'Check that the gate is locked',
  ),
  column('lat', 'latitude', 'Its latitude, such as 52.5200. Empty skips the distance check.'),
  column('lng', 'longitude', 'Its longitude, such as 13.4050.'),
  column('radius', 'number', `How many metres away a scan may be. Empty means ${USUAL_RADIUS_M}.`),
  SAME_AS,
];

const settings = [
  {
    name: 'firstRoundAt',
    type: 'time',
    label: 'First round starts at',
    help: 'Such as 22:00. A day in the report starts then too.',
    initial: '00:00',
  },
  {
    name: 'roundMinutes',
    type: 'wholeNumber',
    label: 'Minutes for each round',
    help: 'Each round starts when the one before it ends.',
    initial: 120,
    min: 15,
    max: 1440,
  },
  {
    name: 'rounds',
    type: 'wholeNumber',
    label: 'Rounds a day',
    help: 'Every checkpoint is due once in each round.',
    initial: 12,
    min: 1,
    max: 96,
  },
  {
    name: 'days',
    type: 'weekdays',
    label: 'Rounds on',
    help: 'The days on which the first round starts, such as Mon-Fri. Empty means every day.',
    initial: '',
  },
  findByName(false),
];

function settingsProblems({ rounds, roundMinutes }) {
  if (rounds * roundMinutes * MINUTE_MS <= DAY_MS) return [];
  return [{ name: 'rounds', problem: 'These rounds take more than 24 hours.' }];
}

/** The haversine formula. */
function metresBetween(one, other) {
  const halfChord = (degrees) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing =
    Math.cos(one.lat * RADIANS_PER_DEGREE) * Math.cos(other.lat * RADIANS_PER_DEGREE);
  const haversine = halfChord(one.lat - other.lat) + narrowing * halfChord(one.lng - other.lng);
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

function locate(scan, { lat, lng, radius }) {
  if (scan.lat === null || scan.lng === null) return { location: NO_LOCATION };
  if (!lat || !lng) return { location: '' };
  const distanceM = metresBetween(scan, { lat: Number(lat), lng: Number(lng) });
  return {
    location: `${distanceM} m away`,
    distanceM,
    offSite: distanceM > Number(radius || USUAL_RADIUS_M),
  };
}

function decide({ service, scan, row, timeZone }, checked) {
  if (checked.result === 'invalid') return {};
  const { cells, problem } = cellsOf(row, columns);
  if (problem) return refuse(problem);
  const details = { instructions: cells.instructions ?? '', ...locate(scan, cells) };
  const isUnproven = cells.lat && details.location === NO_LOCATION;
  if (details.offSite || isUnproven) return { details, warning: details.location };
  return {
    details,
    warning: roundAt(scan.scannedAt, service.settings, timeZone) ? '' : 'No round is due now',
  };
}

/** @type {import('./index.js').UseCase} */
export const patrols = {
  id: 'patrols',
  title: 'Patrols',
  summary: 'Prove that each checkpoint was visited in each round, and report incidents.',
  databaseName: 'Checkpoints',
  service: {
    validation: 'database',
    duplicates: 'allow',
    questions: [
      { id: 'incident', type: 'text', prompt: 'What happened?', askAt: 'request', required: true },
      { id: 'incidentPhoto', type: 'photo', prompt: 'Photo', askAt: 'request' },
    ],
  },
  columns,
  settings,
  settingsProblems,
  // Another guard's scans count toward what is left of the round.
  history: 'day',
  requestLabel: 'Report an incident',
  decide,
  detailsNeedRow: true,

  card: ({ details }) => ({
    facts: { Instructions: details.instructions, Location: details.location },
  }),

  progress({ service, now, timeZone }) {
    const round = roundAt(now, service.settings, timeZone);
    return round && eachRowOnce('this round', round.from);
  },
  reportsOneDay: () => true,
};
