import { formatPrice } from '../money.js';
import { earlierInPeriod, findRepeat, usesWithin } from '../repeats.js';
import { countOf } from '../text.js';
import {
  ACCEPTED,
  detail,
  field,
  having,
  logView,
  only,
  SCANS,
  totalsView,
} from './parts/reports.js';
import { column, findByName, SAME_AS, STATUS, VALID_DAYS } from './parts/setup.js';
import { cellsOf, chose, outsideValidDays, refuse } from './parts/verdicts.js';

const columns = [
  column('value', 'text', 'The code on the coupon or loyalty card.', 'K-1001'),
  column('response', 'text', "What a coupon gives, or a card holder's name.", '5.00 off any meal'),
  STATUS,
  column(
    'uses',
    'wholeNumber',
    "How often a coupon may be used. Empty takes the service's limit.",
    '3',
  ),
  column('worth', 'price', 'What one use of a coupon is worth.', '5.00'),
  ...VALID_DAYS,
  column(
    'stamps',
    'wholeNumber',
    'Makes the row a loyalty card that starts with these stamps. Write 0 for a new card.',
  ),
  SAME_AS,
];

const settings = [
  {
    name: 'rewardStamps',
    type: 'wholeNumber',
    label: 'Stamps for a reward',
    help: 'A reward takes this many stamps off the card.',
    initial: 10,
    min: 1,
    max: 999,
  },
  {
    name: 'stampMinutes',
    type: 'wholeNumber',
    label: 'Minutes between stamps',
    help: 'A card that is scanned again sooner gets no second stamp.',
    initial: 10,
    min: 0,
    max: 1440,
  },
  findByName(false),
];

const asksForReward = ({ input }) => chose(input, 'action', 'Reward');
const allowedUses = (cells, service) => Number(cells.uses || service.limit.times);

function decide(facts, checked) {
  if (checked.result === 'invalid') return {};
  if (!facts.row && checked.result === 'recorded') return {};
  const { cells, problem } = cellsOf(facts.row, columns);
  const reason = problem ?? outsideValidDays(cells, facts);
  if (reason) return refuse(reason);
  return cells.stamps ? decideCard(facts, cells) : decideCoupon(facts, cells);
}

function decideCoupon(facts, cells) {
  const uses = allowedUses(cells, facts.service);
  if (uses === 0) return refuse('No uses left');
  const usesLeft = Math.max(0, uses - earlierInPeriod(facts).length - 1);
  return {
    details: { action: 'redeem', worth: cells.worth ? formatPrice(cells.worth) : null, usesLeft },
  };
}

function decideCard({ service, scan, earlier }, cells) {
  const held = earlier.reduce(
    (sum, { details }) => sum + (Number(details.stamps) || 0),
    Number(cells.stamps),
  );
  if (!asksForReward(scan)) return { details: { action: 'stamp', stamps: 1, balance: held + 1 } };
  const cost = service.settings.rewardStamps;
  if (held < cost) return refuse(`Needs ${cost}, has ${held}`);
  return { details: { action: 'reward', stamps: -cost, balance: held - cost } };
}

function findRepeatedUse(facts) {
  const { cells } = cellsOf(facts.row, columns);
  if (!cells.stamps) return findRepeat(facts, Math.max(1, allowedUses(cells, facts.service)));
  if (asksForReward(facts.scan)) return null;
  const { stampMinutes } = facts.service.settings;
  const lastScan = usesWithin(facts, stampMinutes)
    .filter(({ details }) => details.stamps > 0)
    .pop();
  return lastScan
    ? { reason: `${countOf(stampMinutes, 'minute')} between stamps`, lastScan }
    : null;
}

function card(scan, { settings: { rewardStamps } }) {
  const { action, worth, usesLeft, balance } = scan.details;
  if (action === 'stamp') return { headline: `${balance} of ${rewardStamps} stamps`, facts: {} };
  if (action === 'reward') {
    return { headline: 'Give the reward', facts: { 'Stamps left': balance } };
  }
  return { facts: { Worth: worth, 'Uses left': usesLeft } };
}

const TAKEN = only(SCANS, ...ACCEPTED);
const REDEEMED = having(TAKEN, { action: 'redeem' });
const WORTH = detail('worth', 'Worth', 'money');
const REDEMPTIONS = { id: 'redemptions', label: 'Redemptions', lines: REDEEMED };
const FIGURES = [
  REDEMPTIONS,
  { id: 'value', label: 'Value redeemed', lines: REDEEMED, sum: WORTH },
  { id: 'stamps', label: 'Stamps given', lines: having(TAKEN, { action: 'stamp' }) },
  { id: 'rewards', label: 'Rewards given', lines: having(TAKEN, { action: 'reward' }) },
  { id: 'conflicts', label: 'Conflicts', lines: only(SCANS, 'conflict'), tone: 'bad' },
];

export const coupons = {
  id: 'coupons',
  title: 'Coupons and loyalty',
  summary: 'Redeem coupons a set number of times, and give stamps and rewards across stores.',
  databaseName: 'Coupons and cards',
  service: { validation: 'database', duplicates: 'reject' },
  showsLimit: true,
  columns,
  settings,
  input: {
    name: 'action',
    label: 'Loyalty card',
    type: 'choice',
    options: ['Stamp', 'Reward'],
    initial: 'Stamp',
  },
  history: 'ever',
  needsServer: asksForReward,
  decide,
  detailsNeedRow: true,
  findRepeat: findRepeatedUse,
  card,

  report: {
    figures: FIGURES,
    chart: { title: 'Redemptions by store', by: 'station', figures: [REDEMPTIONS] },
    views: [
      totalsView('stores', 'By store', { by: 'station', heading: 'Store' }, FIGURES),
      {
        id: 'balances',
        title: 'Stamp balances',
        lines: { shape: 'state', balanceOf: 'stamps' },
        columns: [
          field('code', 'Card'),
          field('name', 'Name'),
          field('balance', 'Stamps', 'number'),
          field('time', 'Last visit', 'time'),
        ],
      },
      logView(detail('action', 'Action'), WORTH, detail('stamps', 'Stamps', 'number')),
    ],
  },
};
