import { readContact } from '../barcodes/contact.js';
import { describeMoment } from '../common/days.js';
import { previousScan } from '../verdict/duplicates.js';
import { column, findByName, STATUS } from './parts/definitions.js';
import { answerTo, cellsOf, latestAnswerTo } from './parts/verdicts.js';

const EDITABLE = ['name', 'company'];

const columns = [
  column(
    'value',
    'text',
    "A badge's number or e-mail. Badges with a contact card need no list.",
    'BADGE-1001',
  ),
  column('response', 'text', "The visitor's name.", 'Ada Lind'),
  STATUS,
  column('company', 'text', 'Their company.', 'Lind Bakery'),
  column('title', 'text', 'Their job title.', 'Buyer'),
  column('email', 'text', 'Their e-mail address.', 'ada@lind.example'),
  column('phone', 'text', 'Their phone number.'),
];

const questions = [
  { id: 'name', type: 'text', prompt: 'Full name', required: true },
  { id: 'company', type: 'text', prompt: 'Company' },
  { id: 'rating', type: 'choice', prompt: 'Rating', options: ['Hot', 'Warm', 'Cold'] },
  { id: 'consent', type: 'choice', prompt: 'May we contact them?', options: ['Yes', 'No'] },
  { id: 'notes', type: 'text', prompt: 'Notes' },
];

/**
 * What was typed at an earlier meeting comes before the badge. Only what is known is kept, so that a
 * barer badge never blanks what an earlier one gave.
 */
function contactDetails({ scan, row, earlierScans }) {
  const badge = readContact(scan.value) ?? {};
  const { cells } = cellsOf(row, columns);
  const contact = {
    name: latestAnswerTo(earlierScans, 'name') ?? badge.name ?? row?.response,
    company: latestAnswerTo(earlierScans, 'company') ?? badge.organisation ?? cells.company,
    title: badge.title ?? cells.title,
    email: (badge.email ?? cells.email)?.toLowerCase(),
    phone: badge.phone ?? cells.phone,
  };
  return Object.fromEntries(Object.entries(contact).filter(([, value]) => value));
}

/** How a warning names a colleague. Deleting their account looks for these words. */
export function metBy(username) {
  return `Met by ${username} at `;
}

function decide(facts) {
  const details = contactDetails(facts);
  const met = previousScan(facts);
  if (!met) return { details };
  const when = describeMoment(met.scannedAt, facts.scan.scannedAt, facts.timeZone);
  // A kiosk's visitors must see no account's name.
  return { details, warning: (facts.service.kiosk ? 'Met at ' : metBy(met.username)) + when };
}

function card(scan) {
  const { details } = scan;
  return {
    title: answerTo(scan, 'name') || details.name,
    facts: {
      Company: answerTo(scan, 'company') || details.company,
      Title: details.title,
      'E-mail': details.email,
      Phone: details.phone,
    },
  };
}

/** @type {import('./index.js').UseCase} */
export const leads = {
  id: 'leads',
  title: 'Lead capture',
  summary: "Scan visitors' badges, rate them, and take one line a person to your CRM.",
  databaseName: 'Visitors',
  service: { validation: 'record', duplicates: 'allow', matchOn: 'contact', questions },
  columns,
  settings: [findByName(true)],
  editable: EDITABLE,
  history: 'ever',
  sharedAnswers: EDITABLE,
  decide,
  asks: ({ id }, { details }) => !EDITABLE.includes(id) || !details.name,
  card,
};
