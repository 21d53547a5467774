import { spanOfDay } from '@scanstead/core/days.js';
import { found } from '../errors.js';
import { findService, listServices } from '../services/queries.js';

/**
 * Turns an optional service and optional calendar days into the `services` and the instants that a
 * reader of scans asks about. `to` is the first instant left out.
 */
export async function loadScope(db, { id: orgId, timeZone }, { serviceId, from, to }) {
  const services = serviceId
    ? [found(await findService(db, orgId, serviceId), 'service')]
    : await listServices(db, orgId);
  return {
    services,
    serviceIds: services.map(({ id }) => id),
    from: from ? spanOfDay(from, timeZone).from : '-infinity',
    to: to ? spanOfDay(to, timeZone).to : 'infinity',
  };
}
