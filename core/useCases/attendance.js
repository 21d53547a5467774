import { clockTime, describeMoment, HOUR_MS } from '../common/days.js';
import { previousScan, scansWithin } from '../verdict/duplicates.js';
import { column, DIRECTION, findByName, SAME_AS, STATUS } from './parts/definitions.js';
import { chose } from './parts/verdicts.js';

/** A verdict sees the last two days of a badge's scans. */
export const LONGEST_SHIFT_HOURS = 48;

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
  return scansWithin(facts, facts.service.settings.repeatMinutes)
    .filter(({ details }) => !direction || details.direction === direction)
    .pop();
}

/** The details of a scan that follows `last`. Without a `direction` it is the opposite of that. */
function detailsAfter(last, scan, { lapseHours }, direction) {
  const hoursSince = ({ scannedAt }) =>
    (Date.parse(scan.scannedAt) - Date.parse(scannedAt)) / HOUR_MS;
  const isIn =
    last?.details.direction === 'in' && hoursSince(last) <= (last.details.lapseHours ?? lapseHours);
  const isLeaving = direction ? direction === 'out' : isIn;
  if (isLeaving) return { direction: 'out', since: isIn ? last.scannedAt : null };
  return { direction: 'in', lapseHours };
}

function decide(facts, checked) {
  if (checked.result === 'invalid') return {};
  const { service, scan } = facts;
  const direction = givenDirection(scan) ?? repeatedScan(facts)?.details.direction;
  return { details: detailsAfter(previousScan(facts), scan, service.settings, direction) };
}

/**
 * After a forgotten scan the clock took each later one for its opposite. This turns those round, up
 * to the first that was right.
 */
function mendAfter(service, missedScan, laterScans) {
  const mended = [];
  for (const scan of laterScans) {
    const last = mended[mended.length - 1] ?? missedScan;
    const details = detailsAfter(last, scan, service.settings, givenDirection(scan));
    if (details.direction === scan.details.direction) break;
    mended.push({ ...scan, details });
  }
  return mended;
}

/** @type {import('./index.js').UseCase} */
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
  missedInputs: [DIRECTION],
  history: 'day',
  decide,
  alwaysAccepts: ({ details }) => details.direction === 'out',
  mendAfter,

  findDuplicate(facts) {
    const lastScan = repeatedScan(facts);
    return lastScan ? { reason: `Already ${lastScan.details.direction}`, lastScan } : null;
  },

  card: ({ details, scannedAt }, { timeZone }) => ({
    headline: `${details.direction === 'out' ? 'Out' : 'In'} at ${clockTime(scannedAt, timeZone)}`,
    facts: { 'In since': details.since && describeMoment(details.since, scannedAt, timeZone) },
  }),
  reportsOneDay: () => true,
};
