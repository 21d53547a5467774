import { afterAll, beforeAll } from 'vitest';
import { readConfig } from '../../server/config.js';
import { createPool } from '../../server/db/pool.js';
import { openServer } from '../../server/openServer.js';
import { updatePlan } from '../../server/organisations/queries.js';
import { realExternals } from '../../server/realExternals.js';
import { createThrowawayDatabase } from './database.js';
import { SMALL_POOL } from './server.js';
import { freePort } from './serverProcess.js';

/** As `serverForTests`, with `backUp()` and `restore()`. `copyDatabase` is from backups.js. */
export function restorableServer(copyDatabase) {
  let port, database, backup, app;

  async function start() {
    const config = readConfig({ DATABASE_URL: database.url, LOG_LEVEL: 'error', ...SMALL_POOL });
    app = await openServer(config, realExternals(config));
    server.url = await app.listen({ port, host: '127.0.0.1' });
    server.db = createPool(database.url, { max: 2 });
  }
  const stop = () => Promise.all([app.close(), server.db.end()]);

  const server = {
    setPlan: (orgId, plan) => updatePlan(server.db, orgId, plan),

    async backUp() {
      await stop();
      backup = await copyDatabase(database.url);
      await start();
    },

    async restore() {
      await stop();
      await database.drop();
      database = backup;
      await start();
    },
  };

  beforeAll(async () => {
    port = await freePort();
    database = await createThrowawayDatabase();
    await start();
  });
  afterAll(async () => {
    await stop();
    await database.drop();
    await backup?.drop();
  });
  return server;
}
