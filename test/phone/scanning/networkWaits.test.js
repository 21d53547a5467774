import { expect, test } from 'vitest';
import { networkWaits } from '../../../mobile/scanning/networkWaits.js';

const TICKETS = { validation: 'database', duplicates: 'reject' };
const RECORD = { validation: 'record', duplicates: 'allow' };
const HYBRID = { validation: 'hybrid', duplicates: 'allow' };
const URL = { validation: 'url', duplicates: 'allow' };
const URL_TICKETS = { validation: 'url', duplicates: 'reject' };
const LOYALTY = { ...TICKETS, use: 'coupons' };

const FOUND = { scan: { input: {} }, row: {} };
const MISSING = { scan: {}, row: null };
const ANSWERED = { scan: { onlineAnswer: { valid: true } }, row: null };
const DOWNLOADING = { scan: { reason: 'List still downloading' }, row: null };
const REWARD = { scan: { input: { action: 'Reward' } }, row: {} };

const ONLINE = { connected: true, reachable: true };
const AFTER_FAILURE = { connected: true, reachable: false };
const OFFLINE = { connected: false, reachable: true };
const NEAR_QUOTA = { ...ONLINE, mayExceedQuota: true };

test.each([
  ['a ticket', 0, 1500, TICKETS, FOUND, ONLINE],
  ['a ticket after a failed request', 0, 0, TICKETS, FOUND, AFTER_FAILURE],
  ['a ticket offline', 0, 0, TICKETS, FOUND, OFFLINE],
  ['a ticket that is not downloaded yet', 0, 10_000, TICKETS, DOWNLOADING, ONLINE],
  ['the same after a failed request', 0, 0, TICKETS, DOWNLOADING, AFTER_FAILURE],
  ['a record', 0, 0, RECORD, MISSING, ONLINE],
  ['a record that may pass the quota', 0, 1500, RECORD, MISSING, NEAR_QUOTA],
  ['a hybrid hit', 0, 0, HYBRID, FOUND, ONLINE],
  ['a hybrid miss', 10_000, 1500, HYBRID, MISSING, ONLINE],
  ['a hybrid miss that has its answer', 0, 1500, HYBRID, ANSWERED, ONLINE],
  ['a hybrid miss after a failed request', 10_000, 0, HYBRID, MISSING, AFTER_FAILURE],
  ['a hybrid miss offline', 0, 0, HYBRID, MISSING, OFFLINE],
  ['a url scan', 5000, 0, URL, MISSING, ONLINE],
  ['a url scan that may be a duplicate', 5000, 1500, URL_TICKETS, MISSING, ONLINE],
  ['a url scan while our server is away', 5000, 0, URL_TICKETS, MISSING, AFTER_FAILURE],
  ['a url scan offline', 0, 0, URL, MISSING, OFFLINE],
  ['a stamp offline', 0, 0, LOYALTY, FOUND, OFFLINE],
  ['a reward', 0, 10_000, LOYALTY, REWARD, ONLINE],
  ['a reward offline', 0, 10_000, LOYALTY, REWARD, OFFLINE],
])(
  '%s waits %i ms for the online check and %i ms for the server',
  (name, onlineCheckMs, serverMs, service, entry, situation) => {
    expect(networkWaits(service, entry, situation)).toEqual({ onlineCheckMs, serverMs });
  },
);
