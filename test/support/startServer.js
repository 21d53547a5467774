import { readConfig } from '../../server/config.js';
import { createPool } from '../../server/db/pool.js';
import { openServer } from '../../server/openServer.js';
import { updatePlan } from '../../server/organisations/queries.js';
import { realWorld } from '../../server/realWorld.js';
import { createThrowawayDatabase } from './database.js';

const noRecords = async () => [];

/** The real server on a loopback port and a throwaway database. `db` is for looking behind the API. */
export async function startServer({ settings, world } = {}) {
  const database = await createThrowawayDatabase();
  const config = readConfig({ DATABASE_URL: database.url, LOG_LEVEL: 'error', ...settings });
  const app = await openServer(config, { ...realWorld(config), resolveTxt: noRecords, ...world });
  const url = await app.listen({ port: settings?.PORT ?? 0, host: '127.0.0.1' });
  const db = createPool(database.url, { max: 2 });

  async function stop() {
    await Promise.all([app.close(), db.end()]);
    await database.drop();
  }
  const setPlan = (orgId, plan) => updatePlan(db, orgId, plan);
  return { url, databaseUrl: database.url, db, app, setPlan, stop };
}
