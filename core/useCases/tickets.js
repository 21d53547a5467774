import { describeMoment } from '../common/days.js';
import { earlierInPeriod, findDuplicate, previousScan } from '../verdict/duplicates.js';
import { column, DIRECTION, findByName, SAME_AS, STATUS, VALID_DAYS } from './parts/definitions.js';
import { gateInputs, gatesProblems, refusalAtGate } from './parts/gates.js';
import { guestsGoal, isPassOut } from './parts/guests.js';
import { outsideValidity } from './parts/validity.js';
import { cellsOf, chose, refuse, textInput } from './parts/verdicts.js';

const columns = [
  column('value', 'text', 'The code on the ticket.', 'T-1001'),
  column('response', 'text', "The holder's name.", 'Ada Lind'),
  STATUS,
  column('type', 'text', 'The kind of ticket, shown at the gate.', 'Weekend'),
  ...VALID_DAYS,
  SAME_AS,
];

const settings = [
  {
    name: 'gates',
    type: 'lines',
    label: 'Gates',
    help: 'One on each line, with any ticket types that it is limited to, as in "Side door: VIP, Crew". Operators pick their gate.',
    initial: '',
  },
  {
    name: 'passOuts',
    type: 'switch',
    label: 'Pass-outs',
    help: 'A guest who is scanned out may come back in.',
    initial: false,
  },
  {
    name: 'capacity',
    type: 'wholeNumber',
    label: 'Capacity',
    help: 'Gates refuse entry while this many are inside. 0 sets no limit.',
    initial: 0,
    min: 0,
    max: 1_000_000,
  },
  {
    name: 'emptyAt',
    type: 'time',
    label: 'Everyone has left by',
    help: 'The count of those inside starts again at this time each day. Leave it empty where guests stay overnight.',
    initial: '05:00',
  },
  findByName(true),
];

function isLeaving({ service, scan }) {
  return Boolean(service.settings.passOuts) && chose(scan.input, 'direction', 'Out');
}

/** The ticket's last entry or pass-out in this period of the limit, if it has been let in at all. */
function lastPassage(facts) {
  const earlierScans = earlierInPeriod(facts);
  return earlierScans.every(isPassOut) ? undefined : previousScan({ ...facts, earlierScans });
}

function isComingBack(facts) {
  const last = lastPassage(facts);
  return Boolean(last) && isPassOut(last);
}

/** `back` is an entry after a pass-out. Like `out`, it does not use the ticket up. */
function directionOf(facts) {
  if (isLeaving(facts)) return 'out';
  return isComingBack(facts) ? 'back' : undefined;
}

function decide(facts, checked) {
  const { cells, problem } = cellsOf(facts.row, columns);
  const gate = textInput(facts.scan.input, 'gate');
  const direction = directionOf(facts);
  const details = {
    type: cells.type ?? '',
    ...(gate && { gate }),
    ...(direction && { direction }),
  };
  if (checked.result === 'invalid') return { details };
  if (direction === 'out') return { details, warning: whyNotInside(facts) };

  const reason =
    problem ?? outsideValidity(cells, facts) ?? refusalAtGate(cells, facts) ?? whyFull(facts);
  return reason ? refuse(reason, details) : { details };
}

function whyNotInside(facts) {
  const last = lastPassage(facts);
  if (!last) return 'Was not scanned in';
  if (!isPassOut(last)) return '';
  return `Already out since ${describeMoment(last.scannedAt, facts.scan.scannedAt, facts.timeZone)}`;
}

/** A verdict sees only its own ticket's scans, so the phone sends its count of those `inside`. */
function whyFull({ service, scan }) {
  const { capacity } = service.settings;
  return capacity && scan.input.inside >= capacity ? `Full: ${capacity} are inside` : undefined;
}

function findSecondEntry(facts) {
  if (directionOf(facts)) return null;
  const entries = facts.earlierScans.filter(({ details }) => !details.direction);
  const duplicate = findDuplicate({ ...facts, earlierScans: entries });
  if (!duplicate) return null;
  const last = lastPassage(facts) ?? duplicate.lastScan;
  return {
    ...duplicate,
    lastScan: { ...last, station: textInput(last.details, 'gate') || last.station },
  };
}

const HEADLINES = { out: 'Out', back: 'Back in' };

/** @type {import('./index.js').UseCase} */
export const tickets = {
  id: 'tickets',
  title: 'Ticket checks',
  summary: 'Admit each ticket once at any gate, and see who has arrived.',
  databaseName: 'Tickets',
  service: { validation: 'database', duplicates: 'reject', autoNext: true },
  showsLimit: true,
  columns,
  settings,
  settingsProblems: gatesProblems,
  inputs: (service) => [...gateInputs(service), ...(service.settings.passOuts ? [DIRECTION] : [])],
  decide,
  alwaysAccepts: ({ details }) => details.direction === 'out',
  findDuplicate: findSecondEntry,
  card: ({ details }) => ({
    headline: HEADLINES[details.direction],
    facts: { Ticket: details.type },
  }),
  progress: guestsGoal,
  reportsOneDay: ({ limit }) => limit.per === 'day',
};
