import { addDays, clockTime, DAY_MS, dayOf, instantOn, MINUTE_MS, sinceMidnight } from '../days.js';
import { detail, field, logView, only, SCANS, scansView, totalsView } from './parts/reports.js';
import { column, findByName, SAME_AS, STATUS } from './parts/setup.js';
import { cellsOf, refuse } from './parts/verdicts.js';

const EARTH_RADIUS_M = 6_371_000;
const USUAL_RADIUS_M = 50;
const RADIANS_PER_DEGREE = Math.PI / 180;
const NO_LOCATION = 'No location';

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
  findByName(false),
];

function settingsProblems({ rounds, roundMinutes }) {
  if (rounds * roundMinutes * MINUTE_MS <= DAY_MS) return [];
  return [{ name: 'rounds', problem: 'These rounds take more than 24 hours.' }];
}

/** The instants at which a day's round with this index starts and ends. */
function roundOn(day, index, { firstRoundAt, roundMinutes }, timeZone) {
  const startOf = (round) =>
    instantOn(day, sinceMidnight(firstRoundAt) + round * roundMinutes * MINUTE_MS, timeZone);
  return { from: startOf(index), to: startOf(index + 1) };
}

/** Rounds follow the wall clock, so those of an hour that the clocks skip are left out. */
function roundsOn(day, schedule, timeZone) {
  const rounds = [];
  let lastEnd = '';
  for (let index = 0; index < schedule.rounds; index += 1) {
    const round = roundOn(day, index, schedule, timeZone);
    if (round.from < lastEnd || round.to <= round.from) continue;
    rounds.push(round);
    lastEnd = round.to;
  }
  return rounds;
}

function roundAt(instant, { settings: schedule }, timeZone) {
  const sinceFirst =
    sinceMidnight(clockTime(instant, timeZone)) - sinceMidnight(schedule.firstRoundAt);
  const daysAgo = sinceFirst < 0 ? 1 : 0;
  const index = Math.floor((sinceFirst + daysAgo * DAY_MS) / (schedule.roundMinutes * MINUTE_MS));
  if (index >= schedule.rounds) return null;
  return roundOn(addDays(dayOf(instant, timeZone), -daysAgo), index, schedule, timeZone);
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
    warning: roundAt(scan.scannedAt, service, timeZone) ? '' : 'No round is due now',
  };
}

const CHECKS = {
  shape: 'expected',
  roundsOn,
  flag: 'offSite',
  words: {
    found: 'Scanned',
    flagged: 'Off-site',
    missing: 'Missed',
    notStarted: 'Still due',
    extra: 'Not on the list',
  },
};
const INCIDENTS = { ...SCANS, answered: 'incident' };
const SCANNED = {
  id: 'scanned',
  label: 'Scanned',
  lines: only(CHECKS, 'found', 'flagged'),
  tone: 'good',
};
const MISSED = { id: 'missed', label: 'Missed', lines: only(CHECKS, 'missing'), tone: 'bad' };
const FIGURES = [
  { id: 'due', label: 'Due', lines: only(CHECKS, 'found', 'flagged', 'missing', 'notStarted') },
  SCANNED,
  { id: 'offSite', label: 'Off-site', lines: only(CHECKS, 'flagged'), tone: 'warning' },
  MISSED,
];
const CHECK = [
  field('section', 'Round'),
  field('code', 'Code'),
  field('name', 'Checkpoint'),
  field('status', 'Status'),
];
const LOCATION = detail('location', 'Location');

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
  needsPlace: true,
  // Another guard's scans count toward what is left of the round.
  history: 'day',
  requestLabel: 'Report an incident',
  decide,
  detailsNeedRow: true,

  card: ({ details }) => ({
    facts: { Instructions: details.instructions, Location: details.location },
  }),

  progress({ service, now, timeZone }) {
    const round = roundAt(now, service, timeZone);
    return round ? { rows: {}, scans: round, label: 'this round', listsLeft: true } : null;
  },

  report: {
    isDaily: () => true,
    dayStartsAt: (service) => sinceMidnight(service.settings.firstRoundAt),
    figures: [
      ...FIGURES,
      { id: 'incidents', label: 'Incidents', lines: INCIDENTS, tone: 'warning' },
    ],
    chart: { title: 'Checkpoints by round', by: 'round', figures: [SCANNED, MISSED] },
    views: [
      totalsView('rounds', 'Rounds', { by: 'round', heading: 'Round' }, FIGURES),
      { id: 'missed', title: 'Missed', lines: MISSED.lines, columns: CHECK },
      {
        id: 'checkpoints',
        title: 'Checkpoints',
        lines: CHECKS,
        columns: [...CHECK, field('time', 'Time', 'time'), LOCATION, field('username', 'Guard')],
      },
      scansView('incidents', 'Incidents', INCIDENTS),
      logView(LOCATION),
    ],
  },
};
