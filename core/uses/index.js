import { REASONS } from '../results.js';
import { access } from './access.js';
import { assets } from './assets.js';
import { attendance } from './attendance.js';
import { coupons } from './coupons.js';
import { inventory } from './inventory.js';
import { leads } from './leads.js';
import { logistics } from './logistics.js';
import { orders } from './orders.js';
import { patrols } from './patrols.js';
import { priceAudits } from './priceAudits.js';
import { tickets } from './tickets.js';

/**
 * The suggested uses, in the order of the gallery. Beside its set-up, card and report, a use has:
 *
 * - `decide(facts, checked)`: what it changes in the verdict of the service's method. Never throws.
 * - `findRepeat(facts)`, optional: replaces the service's limit in telling a duplicate.
 * - `history`, optional: how far back it needs a code's accepted scans, `day` or `ever`.
 * - `asks(question, scan)`, optional: whether a question applies to this scan.
 * - `needsServer(scan)`, optional: whether only the server may accept this scan.
 * - `detailsNeedRow`, optional: see `detailsOfOfflineScan`.
 */
export const USES = [
  tickets,
  access,
  inventory,
  assets,
  logistics,
  attendance,
  patrols,
  leads,
  coupons,
  priceAudits,
  orders,
];

/** The use that a service was made from, or undefined for a blank service. */
export function findUse(service) {
  return USES.find(({ id }) => id === service.use);
}

/**
 * The details to store with an offline scan, given the server's own verdict. They are the phone's,
 * unless its list was unfinished, so that it could not know a pack size or a price.
 */
export function detailsOfOfflineScan(service, upload, verdict) {
  const lackedRow = upload.reason === REASONS.listDownloading && findUse(service)?.detailsNeedRow;
  return lackedRow && verdict.result !== 'invalid' ? verdict.details : upload.details;
}
