import { addDays, dayOf, spanOfDay } from '@scanstead/core/common/days.js';
import { RESULTS } from '@scanstead/core/schemas/scan.js';
import { findOrganisation } from '../organisations/queries.js';
import { countFailedPostbacks } from '../postbacks/queries.js';
import { listServices } from '../services/queries.js';
import { countScans, listPhones } from './queries.js';

/** What happened in the organisation's last `dayCount` days, today included. */
export async function readOverview(db, { id: orgId, timeZone }, dayCount, now) {
  const days = lastDays(dayCount, now, timeZone);
  const services = await listServices(db, orgId);
  const serviceIds = services.map(({ id }) => id);
  const counts = await countScans(db, serviceIds, days);

  return {
    organisation: await findOrganisation(db, orgId, now),
    days: days.map(({ day }) => ({ day, ...resultsOn(day, counts) })),
    services: busiestFirst(services, counts),
    conflicts: sum(counts, 'conflicts'),
    unchecked: sum(counts, 'unchecked'),
    overLimit: sum(counts, 'overLimit'),
    failedPostbacks: await countFailedPostbacks(db, orgId, days[0].from),
    phones: await listPhones(db, orgId),
  };
}

function lastDays(length, now, timeZone) {
  const firstDay = addDays(dayOf(now.toISOString(), timeZone), 1 - length);
  const days = Array.from({ length }, (_, index) => addDays(firstDay, index));
  return days.map((day) => ({ day, ...spanOfDay(day, timeZone) }));
}

function resultsOn(day, counts) {
  const totals = Object.fromEntries(RESULTS.map((result) => [result, 0]));
  for (const count of counts) {
    if (count.day === day) totals[count.result] += count.scans;
  }
  return totals;
}

function busiestFirst(services, counts) {
  const countsOf = (id) => counts.filter(({ serviceId }) => serviceId === id);
  return services
    .filter(({ id, archived }) => !archived || countsOf(id).length > 0)
    .map(({ id, name }) => ({ id, name, scans: sum(countsOf(id), 'scans') }))
    .sort((one, other) => other.scans - one.scans);
}

function sum(counts, field) {
  return counts.reduce((total, count) => total + count[field], 0);
}
