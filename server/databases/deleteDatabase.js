import { inTransaction } from '../db/pool.js';
import { found, Refusal } from '../errors.js';
import { listServicesUsing, lockDatabase, removeDatabase } from './queries.js';

export function deleteDatabase(pool, orgId, id) {
  return inTransaction(pool, async (db) => {
    const database = found(await lockDatabase(db, orgId, id), 'database');
    const names = (await listServicesUsing(db, database)).map(({ name }) => name);
    if (names.length > 0) {
      const message = `First change or archive the services that check it: ${names.join(', ')}.`;
      throw new Refusal(409, 'database_in_use', message);
    }
    await removeDatabase(db, database);
    return {};
  });
}
