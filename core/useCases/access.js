import { hasWeekday } from '../cells/weekdays.js';
import { addDays, clockTime, dayOf, describeMoment } from '../common/days.js';
import { previousScan, scansWithin } from '../verdict/duplicates.js';
import { column, DIRECTION, findByName, SAME_AS, STATUS, VALID_DAYS } from './parts/definitions.js';
import { outsideValidity } from './parts/validity.js';
import { cellsOf, chose, isSameName, refuse } from './parts/verdicts.js';

/** Two entries this close are two people. Further apart, an exit may still be on some phone. */
const PASSBACK_MINUTES = 5;

const columns = [
  column('value', 'text', 'The code on the badge.', 'B-1001'),
  column('response', 'text', "The holder's name.", 'Ada Lind'),
  STATUS,
  column('zones', 'text', 'The zones that the badge opens, with commas between.', 'Lab, Office'),
  ...VALID_DAYS,
  SAME_AS,
];

const settings = [
  {
    name: 'zone',
    type: 'text',
    label: 'Zone',
    help: 'A badge needs this in its zones column. Empty admits every valid badge.',
    initial: '',
  },
  {
    name: 'days',
    type: 'weekdays',
    label: 'Open on',
    help: 'Such as Mon-Fri. Empty means every day.',
    initial: '',
  },
  { name: 'opensAt', type: 'time', label: 'Opens at', help: 'Such as 07:00.', initial: '' },
  { name: 'closesAt', type: 'time', label: 'Closes at', help: 'Such as 19:00.', initial: '' },
  {
    name: 'refuseSecondEntry',
    type: 'switch',
    label: 'Refuse a second entry',
    help: 'A badge must be scanned out before it gets in again.',
    initial: true,
  },
  findByName(true),
];

function decide(facts, checked) {
  const { cells, problem } = cellsOf(facts.row, columns);
  const isExit = chose(facts.scan.input, 'direction', 'Out');
  const details = { direction: isExit ? 'out' : 'in', zones: cells.zones ?? '' };
  const isBadBadge = checked.result === 'invalid';
  // Exits are never refused.
  if (isExit && isBadBadge) {
    return { result: 'recorded', reason: '', warning: checked.reason, details };
  }
  if (isExit || isBadBadge) return { details };

  const reason =
    problem ??
    outsideValidity(cells, facts) ??
    lacksZone(cells, facts) ??
    outsideHours(facts) ??
    alreadyInside(facts);
  return reason ? refuse(reason, details) : { details };
}

function lacksZone({ zones = '' }, { service, row }) {
  const { zone } = service.settings;
  if (!zone || !row) return undefined;
  const hasZone = zones.split(/[,;|]/).some((own) => isSameName(own, zone));
  return hasZone ? undefined : `No ${zone} access`;
}

function outsideHours({ service, scan, timeZone }) {
  const today = dayOf(scan.scannedAt, timeZone);
  const time = clockTime(scan.scannedAt, timeZone);
  return isOpen(service.settings, today, time) ? undefined : 'Outside hours';
}

/** Hours that run past midnight belong to the day on which they began. */
function isOpen({ days, opensAt, closesAt }, today, time) {
  const opensOn = (day) => !days || hasWeekday(days, day);
  const hasOpenedToday = opensOn(today) && time >= opensAt;
  const closesSameDay = closesAt > (opensAt || '00:00');
  if (closesSameDay) return hasOpenedToday && time < closesAt;
  return hasOpenedToday || (opensOn(addDays(today, -1)) && time < closesAt);
}

function alreadyInside(facts) {
  const { service, scan, timeZone } = facts;
  if (!service.settings.refuseSecondEntry) return undefined;
  const next = scansWithin(facts, PASSBACK_MINUTES).find(
    ({ scannedAt }) => scannedAt > scan.scannedAt,
  );
  const entry = [previousScan(facts), next].find((other) => other?.details.direction === 'in');
  return entry && `Inside since ${describeMoment(entry.scannedAt, scan.scannedAt, timeZone)}`;
}

/** @type {import('./index.js').UseCase} */
export const access = {
  id: 'access',
  title: 'Access control',
  summary: 'Check badges by zone and hours, and know who is inside.',
  databaseName: 'Badges',
  service: { validation: 'database', duplicates: 'reject', autoNext: true },
  columns,
  settings,
  inputs: () => [DIRECTION],
  history: 'ever',
  decide,
  alwaysAccepts: ({ details }) => details.direction === 'out',
  // A badge comes and goes all day. A second entry is refused by `decide`.
  findDuplicate: () => null,

  card: ({ details }) => ({
    headline: details.direction === 'out' ? 'Out' : 'In',
    facts: { Zones: details.zones },
  }),
};
