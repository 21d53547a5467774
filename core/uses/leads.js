import { readContact } from '../contact.js';
import { describeMoment } from '../days.js';
import { previousUse } from '../repeats.js';
import { ACCEPTED, detail, field, having, logView, only, SCANS } from './parts/reports.js';
import { column, findByName, STATUS } from './parts/setup.js';
import { cellsOf } from './parts/verdicts.js';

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

/** Only what is known, so that a barer badge never blanks what an earlier one gave. */
function contactDetails({ scan, row }) {
  const badge = readContact(scan.value) ?? {};
  const { cells } = cellsOf(row, columns);
  const contact = {
    name: badge.name ?? row?.response,
    company: badge.organisation ?? cells.company,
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
  const met = previousUse(facts);
  if (!met) return { details };
  const when = describeMoment(met.scannedAt, facts.scan.scannedAt, facts.timeZone);
  return { details, warning: metBy(met.username) + when };
}

function card({ details, answers }) {
  const typed = (id) => answers.find(({ questionId }) => questionId === id)?.value;
  return {
    title: typed('name') || details.name,
    facts: {
      Company: typed('company') || details.company,
      Title: details.title,
      'E-mail': details.email,
      Phone: details.phone,
    },
  };
}

const PEOPLE = only({ shape: 'state', withinPeriod: true }, 'seen');
const MEETINGS = { id: 'scans', label: 'Scans', lines: only(SCANS, ...ACCEPTED) };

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
  decide,
  asks: ({ id }, { details }) => !EDITABLE.includes(id) || !details.name,
  card,

  report: {
    figures: [
      { id: 'leads', label: 'Leads', lines: PEOPLE },
      MEETINGS,
      { id: 'hot', label: 'Hot', lines: having(PEOPLE, { rating: 'Hot' }), tone: 'good' },
      { id: 'consented', label: 'May be contacted', lines: having(PEOPLE, { consent: 'Yes' }) },
    ],
    chart: { title: 'Scans by hour', by: 'hour', figures: [MEETINGS] },
    views: [
      {
        id: 'leads',
        title: 'Leads',
        lines: PEOPLE,
        columns: [
          detail('name', 'Name'),
          detail('company', 'Company'),
          detail('title', 'Title'),
          detail('email', 'E-mail'),
          detail('phone', 'Phone'),
          detail('rating', 'Rating'),
          detail('consent', 'Consent'),
          detail('notes', 'Notes'),
          field('scans', 'Scans', 'number'),
          field('time', 'Last met', 'time'),
          field('username', 'Met by'),
          field('code', 'Badge'),
        ],
        answers: ['scan', 'request'],
      },
      logView(),
    ],
  },
};
