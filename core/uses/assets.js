import { addDays, dayOf, describeDay } from '../days.js';
import { previousUse } from '../repeats.js';
import { detail, field, logView, only } from './parts/reports.js';
import { column, findByName, SAME_AS, STATUS } from './parts/setup.js';
import { chose, dayOfScan, isSameName, numberInput, refuse, textInput } from './parts/verdicts.js';

const LONGEST_LOAN_DAYS = 3650;

const questions = [
  {
    id: 'direction',
    type: 'choice',
    prompt: 'Are things going out or coming in?',
    options: ['Out', 'In'],
    askAt: 'runStart',
    required: true,
  },
  {
    id: 'holder',
    type: 'text',
    prompt: 'Who takes them?',
    askAt: 'runStart',
    required: true,
    showIf: { questionId: 'direction', equals: 'Out' },
  },
  {
    id: 'dueInDays',
    type: 'number',
    prompt: 'Due back in how many days?',
    askAt: 'runStart',
    min: 0,
    max: LONGEST_LOAN_DAYS,
    showIf: { questionId: 'direction', equals: 'Out' },
  },
  {
    id: 'condition',
    type: 'choice',
    prompt: 'Condition',
    options: ['Good', 'Damaged'],
    askAt: 'request',
    required: true,
  },
  {
    id: 'damagePhoto',
    type: 'photo',
    prompt: 'Photo of the damage',
    askAt: 'request',
    required: true,
    showIf: { questionId: 'condition', equals: 'Damaged' },
  },
];

function decide(facts, checked) {
  const { input } = facts.scan;
  if (checked.result === 'invalid') return {};
  if (chose(input, 'direction', 'In')) return { details: { direction: 'in', holder: '', due: '' } };
  if (!chose(input, 'direction', 'Out')) return refuse('Choose Out or In first');

  const days = numberInput(input, 'dueInDays');
  if (days.problem || days.value > LONGEST_LOAN_DAYS) {
    return refuse(`Days until due must be a number from 0 to ${LONGEST_LOAN_DAYS}`);
  }
  const today = dayOfScan(facts);
  const due = days.value && addDays(today, Math.ceil(days.value));
  const details = { direction: 'out', holder: textInput(input, 'holder'), due };

  const last = previousUse(facts);
  if (last?.details.direction !== 'out') return { details };
  const holder = textInput(last.details, 'holder');
  const where = `With ${holder} since ${describeDay(dayOf(last.scannedAt, facts.timeZone), today)}`;
  // Handing it to the same holder again renews the loan.
  return isSameName(holder, details.holder) ? { details, warning: where } : refuse(where);
}

const ASSETS = { shape: 'state' };
const OUT = only(ASSETS, 'out', 'overdue');
const OVERDUE = only(ASSETS, 'overdue');
const NEVER_SEEN = only(ASSETS, 'neverSeen');
const ASSET = [field('code', 'Asset'), field('name', 'Name')];
const WHEREABOUTS = [
  ...ASSET,
  field('status', 'Status'),
  detail('holder', 'Holder'),
  field('time', 'Since', 'time'),
  detail('due', 'Due', 'day'),
  field('daysOverdue', 'Days overdue', 'number'),
  detail('condition', 'Condition'),
];

export const assets = {
  id: 'assets',
  title: 'Asset tracking',
  summary: 'Hand tools and equipment out and in, and see who has what and what is overdue.',
  databaseName: 'Assets',
  service: {
    validation: 'database',
    duplicates: 'reject',
    limit: { per: 'run' },
    autoNext: true,
    questions,
  },
  columns: [
    column('value', 'text', "The code on the asset's tag.", 'A17'),
    column('response', 'text', 'What it is.', 'Drill'),
    STATUS,
    SAME_AS,
  ],
  settings: [findByName(true)],
  run: { noun: 'hand-over' },
  requestLabel: 'Report condition',
  history: 'ever',
  decide,

  card: ({ details, scannedAt }, { timeZone }) => ({
    headline: details.direction === 'out' ? `Out to ${details.holder}` : 'In',
    facts: { Due: details.due && describeDay(details.due, dayOf(scannedAt, timeZone)) },
  }),

  report: {
    figures: [
      { id: 'in', label: 'In', lines: only(ASSETS, 'in') },
      { id: 'out', label: 'Out', lines: OUT },
      { id: 'overdue', label: 'Overdue', lines: OVERDUE, tone: 'bad' },
      { id: 'neverSeen', label: 'Never seen', lines: NEVER_SEEN, tone: 'warning' },
    ],
    views: [
      { id: 'assets', title: 'All assets', lines: ASSETS, columns: WHEREABOUTS },
      { id: 'holders', title: 'Holders', lines: OUT, columns: WHEREABOUTS },
      { id: 'overdue', title: 'Overdue', lines: OVERDUE, columns: WHEREABOUTS },
      { id: 'neverSeen', title: 'Never seen', lines: NEVER_SEEN, columns: ASSET },
      logView(detail('direction', 'Direction'), detail('holder', 'Holder')),
    ],
  },
};
