import { spanOfDay } from '@scanstead/core/common/days.js';
import { indexKey } from '../db/columns.js';
import { found } from '../errors.js';
import { findService, listServices } from '../services/queries.js';
import { findCodesWithoutStalling } from './slowPatterns.js';

/**
 * Turns an optional service, calendar days and searched text into the `services`, the instants and
 * the keys of the codes that a reader of scans asks about.
 */
export async function loadScope(db, { id: orgId, timeZone }, { serviceId, from, to, q }) {
  const services = serviceId
    ? [found(await findService(db, orgId, serviceId), 'service')]
    : await listServices(db, orgId);
  const serviceIds = services.map(({ id }) => id);
  const searchedKeys = q ? await keysOfValue(q, services) : [];
  return { services, serviceIds, searchedKeys, ...instantsOfDays({ from, to }, timeZone) };
}

async function keysOfValue(value, services) {
  const codes = await findCodesWithoutStalling(services.map((service) => ({ value, service })));
  return services.flatMap(({ id }, index) => codes[index].map((code) => id + indexKey(code)));
}

/** Optional calendar days as instants for PostgreSQL. `to` becomes the first instant left out. */
export function instantsOfDays({ from, to }, timeZone) {
  return {
    from: from ? spanOfDay(from, timeZone).from : '-infinity',
    to: to ? spanOfDay(to, timeZone).to : 'infinity',
  };
}
