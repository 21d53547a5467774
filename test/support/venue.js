import { hash, randomInt, randomUUID } from 'node:crypto';
import { MAX_VALUES_PER_REQUEST } from '@scanstead/core/common/limits.js';
import { newAdmin, serviceWithRows } from './callers.js';

/**
 * A paid organisation whose one service rejects duplicates and lists `size` random tickets. A ticket
 * is a hash of its number, so that `ticketSql` can spell the same ones inside PostgreSQL.
 */
export async function newVenue(server, size) {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, []);
  const salt = randomUUID();
  const ticket = (number) => hash('md5', `${salt}${number}`).slice(0, 16);
  const ticketSql = (number) => `left(md5('${salt}' || (${number})::int), 16)`;

  const rows = Array.from({ length: size }, (_, number) => ({
    value: ticket(number),
    response: `Guest ${number}`,
  }));
  for (let start = 0; start < size; start += MAX_VALUES_PER_REQUEST) {
    const values = rows.slice(start, start + MAX_VALUES_PER_REQUEST);
    await admin.post(`/databases/${service.databaseId}/values`, { values });
  }
  return { admin, service, size, rows, ticketSql, anyTicket: () => ticket(randomInt(size)) };
}

/** One bare statement that stores `count` accepted scans of random tickets, from the last 30 days. */
export function insertScansSql({ admin, service, size, ticketSql }, count) {
  return `insert into scans (org_id, id, service_id, user_id, username, value, code, code_key,
      symbology, capture_type, mode, scanned_at, received_at, device_id, station, input, note, offline,
      result, reason, response, warning, details, validated_by, answers, unanswered, recorded_anyway,
      counts_as_use, counted, over_limit, conflict, conflict_reason)
    select '${service.orgId}', gen_random_uuid(), '${service.id}', '${admin.user.id}',
      '${admin.user.username}', ticket, ticket, ticket, 'qr', 'camera', 'single', at, at, 'phone',
      'North gate', '{}', '', false, 'valid', '', 'Guest', '', '{}', 'server', '[]', false, false,
      true, true, false, false, ''
    from (select ${ticketSql(`floor(random() * ${size})`)} as ticket,
                 now() - interval '30 days' * (${count} - place) / ${count} as at
          from generate_series(1, ${count}) as place) as made`;
}
