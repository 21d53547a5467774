import { Refusal } from '../errors.js';
import { changeDatabase } from './changeDatabase.js';
import { listServicesUsing, removeDatabase } from './queries.js';

export function deleteDatabase(pool, orgId, id) {
  return changeDatabase(pool, { orgId, id }, async (db, database) => {
    const names = (await listServicesUsing(db, database)).map(({ name }) => name);
    if (names.length > 0) {
      const message = `First change or archive the services that check it: ${names.join(', ')}.`;
      throw new Refusal(409, 'database_in_use', message);
    }
    await removeDatabase(db, database);
    return {};
  });
}
