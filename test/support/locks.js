import { locksFor } from '../../server/scans/afterChanges.js';
import { takeLocks } from '../../server/scans/queries.js';
import { eventually } from './customerServer.js';

/** Keeps what `lock(client)` takes, as a frozen server would, until the returned function is called. */
export async function holdLock(server, lock) {
  const client = await server.db.connect();
  await client.query('begin');
  await lock(client);
  return () => client.query('rollback').finally(() => client.release());
}

export function holdCode(server, service, code) {
  return holdLock(server, (client) => takeLocks(client, locksFor({ serviceId: service.id, code })));
}

/** Resolves once this many transactions are waiting for a lock. */
export function untilWaiting(server, count) {
  return eventually(async () => {
    const { rowCount } = await server.db.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount >= count;
  });
}
