import { newAdmin, newOperator, serviceWithRows } from './callers.js';
import { phoneFor } from './phone.js';

/** An organisation with one database service, and an operator's phone at each of two gates. */
export async function eventWithTickets(server, rows, { plan, ...serviceFields } = {}) {
  const admin = await newAdmin(server, { plan });
  const service = await serviceWithRows(admin, rows, serviceFields);

  async function gate(station) {
    const operator = await newOperator(server, admin, [service]);
    return Object.assign(await phoneFor(server, operator, { station }), { operator });
  }

  return {
    admin,
    service,
    north: await gate('North gate'),
    south: await gate('South gate'),
    saveRows: (values) => admin.post(`/databases/${service.databaseId}/values`, { values }),
  };
}
