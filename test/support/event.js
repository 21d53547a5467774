import { newAdmin, newOperator, serviceWithRows } from './callers.js';
import { phoneFor } from './phone.js';

/** An organisation with one database service, and an operator's phone at the north gate. */
export async function eventWithTickets(server, rows, { plan, ...serviceFields } = {}) {
  const admin = await newAdmin(server, { plan });
  const service = await serviceWithRows(admin, rows, serviceFields);

  return {
    admin,
    service,
    north: await openGate(server, { admin, service }, 'North gate'),
    saveRows: (values) => admin.post(`/databases/${service.databaseId}/values`, { values }),
  };
}

export async function eventWithTwoGates(server, rows, fields) {
  const event = await eventWithTickets(server, rows, fields);
  return { ...event, south: await openGate(server, event, 'South gate') };
}

export async function openGate(server, { admin, service }, station) {
  const operator = await newOperator(server, admin, [service]);
  return Object.assign(await phoneFor(server, operator, { station }), { operator });
}
