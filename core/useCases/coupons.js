import { formatPrice } from '../common/money.js';
import { countOf } from '../common/text.js';
import { earlierInPeriod, findDuplicate, scansWithin } from '../verdict/duplicates.js';
import { isStillAccepted } from '../verdict/results.js';
import { column, findByName, SAME_AS, STATUS, VALID_DAYS } from './parts/definitions.js';
import { outsideValidity } from './parts/validity.js';
import { cellsOf, chose, refuse } from './parts/verdicts.js';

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

const ACTION = {
  name: 'action',
  label: 'Loyalty card',
  type: 'choice',
  options: ['Stamp', 'Reward'],
  initial: 'Stamp',
};

const asksForReward = ({ input }) => chose(input, 'action', 'Reward');

/** Where the row was edited or deleted after an offline scan, the scans' own copies still tell. */
function allowedUses(cells, { service, scan, earlierScans, cellsHaveChanged }) {
  if (!cellsHaveChanged) return Number(cells.uses || service.limit.times);
  return [scan, ...earlierScans].reduce(
    (most, { details }) => Math.max(most, 1 + (Number(details.usesLeft) || 0)),
    1,
  );
}

function isLoyaltyCard(cells, { scan, cellsHaveChanged }) {
  return Boolean(cellsHaveChanged ? scan.details.stamps : cells.stamps);
}

function decide(facts, checked) {
  if (checked.result === 'invalid') return {};
  if (!facts.row && checked.result === 'recorded') return {};
  const { cells, problem } = cellsOf(facts.row, columns);
  const reason = problem ?? outsideValidity(cells, facts);
  if (reason) return refuse(reason);
  return cells.stamps ? decideCard(facts, cells) : decideCoupon(facts, cells);
}

function decideCoupon(facts, cells) {
  if (asksForReward(facts.scan)) return refuse('Not a loyalty card');
  const uses = allowedUses(cells, facts);
  if (uses === 0) return refuse('No uses left');
  const usesLeft = Math.max(0, uses - earlierInPeriod(facts).length - 1);
  return {
    details: { action: 'redeem', worth: cells.worth ? formatPrice(cells.worth) : null, usesLeft },
  };
}

function decideCard({ service, scan, earlierScans }, cells) {
  // A stamp that is voided after it was spent leaves no debt.
  const held = earlierScans.reduce(
    (sum, { details }) => Math.max(0, sum + (Number(details.stamps) || 0)),
    Number(cells.stamps),
  );
  if (!asksForReward(scan)) return { details: { action: 'stamp', stamps: 1, balance: held + 1 } };
  const cost = service.settings.rewardStamps;
  if (held < cost) return refuse(`Needs ${cost}, has ${held}`);
  return { details: { action: 'reward', stamps: -cost, balance: held - cost } };
}

function findDuplicateCouponOrStamp(facts) {
  if (asksForReward(facts.scan)) return null;
  const { cells } = cellsOf(facts.row, columns);
  if (!isLoyaltyCard(cells, facts)) {
    return findDuplicate(facts, Math.max(1, allowedUses(cells, facts)));
  }
  const { stampMinutes } = facts.service.settings;
  const lastScan = scansWithin(facts, stampMinutes)
    .filter(({ details }) => details.stamps > 0)
    .pop();
  return lastScan
    ? { reason: `${countOf(stampMinutes, 'minute')} between stamps`, lastScan }
    : null;
}

function card(scan, { settings: { rewardStamps } }) {
  const { action, worth, usesLeft, balance } = scan.details;
  // What is left was worked out as if the scan counted.
  if (!isStillAccepted(scan)) return { facts: {} };
  if (action === 'stamp' && balance >= rewardStamps) {
    return { headline: 'A reward is due', facts: { Stamps: balance } };
  }
  if (action === 'stamp') return { headline: `${balance} of ${rewardStamps} stamps`, facts: {} };
  if (action === 'reward') {
    return { headline: 'Give the reward', facts: { 'Stamps left': balance } };
  }
  return { facts: { Worth: worth, 'Uses left': usesLeft } };
}

/** @type {import('./index.js').UseCase} */
export const coupons = {
  id: 'coupons',
  title: 'Coupons and loyalty',
  summary: 'Redeem coupons a set number of times, and give stamps and rewards across stores.',
  databaseName: 'Coupons and cards',
  service: { validation: 'database', duplicates: 'reject' },
  showsLimit: true,
  columns,
  settings,
  inputs: () => [ACTION],
  history: 'ever',
  needsServer: asksForReward,
  decide,
  detailsNeedRow: true,
  findDuplicate: findDuplicateCouponOrStamp,
  card,
};
