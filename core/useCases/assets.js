import { addDays, dayOf, describeDay } from '../common/days.js';
import { findDuplicate, previousScan } from '../verdict/duplicates.js';
import { column, findByName, SAME_AS, STATUS } from './parts/definitions.js';
import {
  chose,
  dayOfScan,
  isSameName,
  latestAnswerTo,
  numberInput,
  refuse,
  textInput,
} from './parts/verdicts.js';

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

  const damage = damageWarning(facts);
  const last = previousScan(facts);
  if (last?.details.direction !== 'out') return { details, warning: damage };
  const holder = textInput(last.details, 'holder');
  const where = `With ${holder} since ${describeDay(dayOf(last.scannedAt, facts.timeZone), today)}`;
  if (!isSameName(holder, details.holder)) return refuse(where);
  // Handing it to the same holder again renews the loan.
  return { details, warning: damage ? `${damage}. ${where}` : where };
}

/** An asset stays damaged until someone reports its condition as good. */
function damageWarning({ earlierScans }) {
  return latestAnswerTo(earlierScans, 'condition') === 'Damaged' ? 'Reported damaged' : '';
}

/** @type {import('./index.js').UseCase} */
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
  run: { noun: 'hand-over', closesWhenLeft: true },
  requestLabel: 'Report condition',
  history: 'ever',
  sharedAnswers: ['condition'],
  decide,
  alwaysAccepts: ({ details }) => details.direction === 'in',
  // A scan outside any run, such as a missed one, is a hand-over of its own.
  findDuplicate: (facts) => (facts.scan.runId ? findDuplicate(facts) : null),

  card: ({ details, scannedAt }, { timeZone }) => ({
    headline: details.direction === 'out' ? `Out to ${details.holder}` : 'In',
    facts: { Due: details.due && describeDay(details.due, dayOf(scannedAt, timeZone)) },
  }),
};
