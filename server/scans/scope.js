import { spanOfDay } from '@scanstead/core/common/days.js';
import { found } from '../errors.js';
import { findService, listServices } from '../services/queries.js';

/**
 * Turns an optional service and optional calendar days into the `services` and the instants that a
 * reader of scans asks about.
 */
export async function loadScope(db, { id: orgId, timeZone }, { serviceId, from, to }) {
  const services = serviceId
    ? [found(await findService(db, orgId, serviceId), 'service')]
    : await listServices(db, orgId);
  const serviceIds = services.map(({ id }) => id);
  return { services, serviceIds, ...instantsOfDays({ from, to }, timeZone) };
}

/** Optional calendar days as instants for PostgreSQL. `to` becomes the first instant left out. */
export function instantsOfDays({ from, to }, timeZone) {
  return {
    from: from ? spanOfDay(from, timeZone).from : '-infinity',
    to: to ? spanOfDay(to, timeZone).to : 'infinity',
  };
}
