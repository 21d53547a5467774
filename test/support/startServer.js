import { readConfig } from '../../server/config.js';
import { createPool } from '../../server/db/pool.js';
import { openServer } from '../../server/openServer.js';
import { createThrowawayDatabase } from './database.js';

/** The real server on a loopback port and a throwaway database. `db` is for looking behind the API. */
export async function startServer({ settings, world } = {}) {
  const database = await createThrowawayDatabase();
  const config = readConfig({ DATABASE_URL: database.url, LOG_LEVEL: 'error', ...settings });
  const app = await openServer(config, { now: () => new Date(), ...world });
  const url = await app.listen({ port: settings?.PORT ?? 0, host: '127.0.0.1' });
  const db = createPool(database.url, { max: 2 });

  async function stop() {
    await Promise.all([app.close(), db.end()]);
    await database.drop();
  }
  return { url, databaseUrl: database.url, db, app, stop };
}
