import { readConfig } from '../../server/config.js';
import { createPool } from '../../server/db/pool.js';
import { openServer } from '../../server/openServer.js';
import { updatePlan } from '../../server/organisations/queries.js';
import { realExternals } from '../../server/realExternals.js';
import { createThrowawayDatabase } from './database.js';

const noRecords = async () => [];

/**
 * The real server on a loopback port and a throwaway database, which starts empty or from the SQL in
 * `dump`. `db` is for looking behind the API.
 */
export async function startServer({ settings, externals, dump } = {}) {
  const database = await createThrowawayDatabase();
  if (dump) await loadDump(database.url, dump);
  const config = readConfig({ DATABASE_URL: database.url, LOG_LEVEL: 'error', ...settings });
  const app = await openServer(config, {
    ...realExternals(config),
    resolveTxt: noRecords,
    ...externals,
  });
  const url = await app.listen({ port: settings?.PORT ?? 0, host: '127.0.0.1' });
  const db = createPool(database.url, { max: 2 });

  async function stop() {
    await Promise.all([app.close(), db.end()]);
    await database.drop();
  }
  const setPlan = (orgId, plan) => updatePlan(db, orgId, plan);
  return { url, databaseUrl: database.url, db, app, setPlan, stop };
}

async function loadDump(url, dump) {
  const pool = createPool(url);
  await pool.query(dump).finally(() => pool.end());
}
