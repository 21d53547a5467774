import { clockTime, describeMoment, HOUR_MS } from '../days.js';
import { previousUse, usesWithin } from '../repeats.js';
import { cell, detail, field, logView, only } from './parts/reports.js';
import { column, DIRECTION, findByName, SAME_AS, STATUS } from './parts/setup.js';
import { chose } from './parts/verdicts.js';

/** A verdict sees the last two days of a badge's scans. */
const LONGEST_SHIFT_HOURS = 48;

const settings = [
  {
    name: 'repeatMinutes',
    type: 'wholeNumber',
    label: 'Ignore a repeat within (minutes)',
    help: 'A badge that is shown twice does not clock out again at once.',
    initial: 2,
    min: 0,
    max: 240,
  },
  {
    name: 'lapseHours',
    type: 'wholeNumber',
    label: 'An In lapses after (hours)',
    help: 'After this the next scan is a new In, and the report shows a missing clock-out.',
    initial: 16,
    min: 1,
    max: LONGEST_SHIFT_HOURS,
  },
  findByName(true),
];

/** Only a missed scan names its direction. At the clock, each scan is the opposite of the last. */
function givenDirection({ input }) {
  return ['in', 'out'].find((direction) => chose(input, 'direction', direction));
}

function repeatedScan(facts) {
  const direction = givenDirection(facts.scan);
  return usesWithin(facts, facts.service.settings.repeatMinutes)
    .filter(({ details }) => !direction || details.direction === direction)
    .pop();
}

function decide(facts, checked) {
  if (checked.result === 'invalid') return {};
  const { service, scan } = facts;
  const last = previousUse(facts);
  const { lapseHours } = service.settings;
  const hoursSince = ({ scannedAt }) =>
    (Date.parse(scan.scannedAt) - Date.parse(scannedAt)) / HOUR_MS;
  const isIn =
    last?.details.direction === 'in' && hoursSince(last) <= (last.details.lapseHours ?? lapseHours);
  const direction =
    givenDirection(scan) ?? repeatedScan(facts)?.details.direction ?? (isIn ? 'out' : 'in');
  if (direction === 'out') return { details: { direction, since: isIn ? last.scannedAt : null } };
  return { details: { direction, lapseHours } };
}

const SHIFTS = {
  shape: 'pairs',
  longestHours: LONGEST_SHIFT_HOURS,
  words: {
    paired: 'Complete',
    open: 'In now',
    noOut: 'Missing clock-out',
    noIn: 'Missing clock-in',
  },
};
const ROSTER = { shape: 'expected', foundBy: { direction: 'in' }, words: { missing: 'Absent' } };
const ABSENT = only(ROSTER, 'missing');
const WORKED = field('minutes', 'Hours', 'minutes');
const HOURS = { id: 'minutes', label: 'Hours', lines: SHIFTS, sum: WORKED };
const NO_CLOCK_OUT = {
  id: 'missingOuts',
  label: 'Missing clock-outs',
  lines: only(SHIFTS, 'noOut'),
  tone: 'bad',
};
const PERSON = [field('name', 'Name'), field('code', 'Badge')];
const SHIFT = [
  ...PERSON,
  field('inAt', 'In', 'time'),
  field('outAt', 'Out', 'time'),
  WORKED,
  field('status', 'Status'),
];

export const attendance = {
  id: 'attendance',
  title: 'Attendance',
  summary: 'Clock people in and out with one scan, and add up their hours.',
  databaseName: 'Roster',
  service: { validation: 'database', duplicates: 'reject', limit: { per: 'day' }, autoNext: true },
  columns: [
    column('value', 'text', 'The code on the badge.', 'E-1001'),
    column('response', 'text', "The person's name.", 'Ada Lind'),
    STATUS,
    column('team', 'text', 'Their team or class, shown beside absences.', 'Early shift'),
    SAME_AS,
  ],
  settings,
  missedInput: DIRECTION,
  history: 'day',
  decide,

  findRepeat(facts) {
    const lastScan = repeatedScan(facts);
    return lastScan ? { reason: `Already ${lastScan.details.direction}`, lastScan } : null;
  },

  card: ({ details, scannedAt }, { timeZone }) => ({
    headline: `${details.direction === 'out' ? 'Out' : 'In'} at ${clockTime(scannedAt, timeZone)}`,
    facts: { 'In since': details.since && describeMoment(details.since, scannedAt, timeZone) },
  }),

  report: {
    isDaily: () => true,
    figures: [
      HOURS,
      { id: 'inNow', label: 'In now', lines: only(SHIFTS, 'open') },
      { id: 'absent', label: 'Absent', lines: ABSENT, tone: 'warning' },
      NO_CLOCK_OUT,
    ],
    chart: { title: 'Hours by day', by: 'day', figures: [HOURS] },
    views: [
      { id: 'shifts', title: 'Shifts', lines: SHIFTS, columns: SHIFT },
      {
        id: 'people',
        title: 'Hours by person',
        lines: { shape: 'totals', by: 'code', figures: [HOURS, NO_CLOCK_OUT] },
        columns: [...PERSON, WORKED, field('missingOuts', 'Missing clock-outs', 'number')],
      },
      { id: 'absent', title: 'Absent', lines: ABSENT, columns: [...PERSON, cell('team', 'Team')] },
      {
        id: 'incomplete',
        title: 'Missing scans',
        lines: only(SHIFTS, 'noOut', 'noIn'),
        columns: SHIFT,
      },
      logView(detail('direction', 'Direction')),
    ],
  },
};
