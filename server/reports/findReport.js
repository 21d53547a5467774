import { access } from './useCases/access.js';
import { assets } from './useCases/assets.js';
import { attendance } from './useCases/attendance.js';
import { blank } from './useCases/blank.js';
import { coupons } from './useCases/coupons.js';
import { inventory } from './useCases/inventory.js';
import { leads } from './useCases/leads.js';
import { logistics } from './useCases/logistics.js';
import { orders } from './useCases/orders.js';
import { patrols } from './useCases/patrols.js';
import { priceAudits } from './useCases/priceAudits.js';
import { tickets } from './useCases/tickets.js';

/**
 * One use case's report. Its statements read from the shared queries of shared/sources.js and from
 * its own `with` queries. PostgreSQL runs only those that a request needs, and each of them once.
 *
 * @typedef {object} Report
 * @property {(subject, db) => Sql | Promise<Sql>} with its named queries, as they stand after WITH
 * @property {{ sql, list }} figures one row, with a column for each `{ id, label, type, tone }` in
 *   the list. A figure that `isOptional` is left out while it is null
 * @property {{ title, series, sql, isTimeline }} [chart] a row for each point, with its `label` and
 *   a column for each of the series. A timeline's rows come newest first
 * @property {View[]} views
 * @property {(service) => number} [dayStartsAt] in milliseconds, where the limit's hour does not say
 */

/**
 * One table. Beside its columns, a line may select the `code_key`, `scan_id`, `run_id` and
 * `correction` that it stands for.
 *
 * @typedef {object} View
 * @property {string} id
 * @property {string} title
 * @property {Sql} sql every line, in order
 * @property {Sql} [countSql] counts the lines, where sorting them for that would take long
 * @property {object[]} columns see columns.js
 * @property {Record<string, 'good' | 'warning' | 'bad'>} [tones] by the words in `status`
 * @property {string[]} [askedAt] adds a column for each question that is asked at these moments
 */

const REPORTS = {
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
};

/** @returns {Report} */
export function findReport(service) {
  return REPORTS[service.use] ?? blank;
}

export function viewsOf(service) {
  return findReport(service).views.map(({ id, title }) => ({ id, title }));
}
