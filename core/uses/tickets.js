import { dayOf, spanOfDay } from '../days.js';
import {
  ACCEPTED,
  cell,
  detail,
  field,
  logView,
  only,
  SCAN_FIGURES,
  SCANS,
  scansView,
  totalsView,
} from './parts/reports.js';
import { column, findByName, SAME_AS, STATUS, VALID_DAYS } from './parts/setup.js';
import { cellsOf, outsideValidDays, refuse } from './parts/verdicts.js';

const columns = [
  column('value', 'text', 'The code on the ticket.', 'T-1001'),
  column('response', 'text', "The holder's name. For an invalid ticket, the reason.", 'Ada Lind'),
  STATUS,
  column('type', 'text', 'The kind of ticket, shown at the gate.', 'Weekend'),
  ...VALID_DAYS,
  SAME_AS,
];

const GUESTS = {
  shape: 'expected',
  words: { found: 'Arrived', missing: 'No-show', extra: 'Arrived, not expected' },
};
const NO_SHOWS = only(GUESTS, 'missing');
const ENTRIES = { id: 'entries', label: 'Entries', lines: only(SCANS, ...ACCEPTED) };
const TICKET = [
  field('code', 'Ticket'),
  field('name', 'Name'),
  cell('type', 'Type'),
  field('status', 'Status'),
];

export const tickets = {
  id: 'tickets',
  title: 'Ticket checks',
  summary: 'Admit each ticket once at any gate, and see who has arrived.',
  databaseName: 'Tickets',
  service: { validation: 'database', duplicates: 'reject', autoNext: true },
  showsLimit: true,
  columns,
  settings: [findByName(true)],

  decide(facts, checked) {
    const { cells, problem } = cellsOf(facts.row, columns);
    const details = { type: cells.type ?? '' };
    if (checked.result === 'invalid') return { details };
    const reason = problem ?? outsideValidDays(cells, facts);
    return reason ? refuse(reason, details) : { details };
  },

  card: ({ details }) => ({ facts: { Ticket: details.type } }),

  progress({ service: { limit }, now, timeZone }) {
    const today = dayOf(now, timeZone, limit.dayStartsAt);
    const scans = spanOfDay(today, timeZone, limit.dayStartsAt);
    if (limit.per !== 'day') scans.from = new Date(0).toISOString();
    return { rows: { validOn: today }, scans, label: 'in', listsLeft: false };
  },

  report: {
    isDaily: ({ limit }) => limit.per === 'day',
    figures: [
      { id: 'expected', label: 'Expected', lines: only(GUESTS, 'found', 'missing') },
      { id: 'arrived', label: 'Arrived', lines: only(GUESTS, 'found', 'extra'), tone: 'good' },
      { id: 'noShows', label: 'No-shows', lines: NO_SHOWS, tone: 'warning' },
      ...SCAN_FIGURES,
    ],
    chart: { title: 'Arrivals by hour', by: 'hour', figures: [ENTRIES] },
    views: [
      {
        id: 'guests',
        title: 'Guests',
        lines: GUESTS,
        columns: [...TICKET, field('time', 'Last entry', 'time'), field('station', 'Gate')],
      },
      { id: 'noShows', title: 'No-shows', lines: NO_SHOWS, columns: TICKET },
      totalsView('gates', 'By gate', { by: 'station', heading: 'Gate' }, SCAN_FIGURES),
      scansView('doubleEntries', 'Double entries', only(SCANS, 'conflict', 'repeated')),
      logView(detail('type', 'Type')),
    ],
  },
};
