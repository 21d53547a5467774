import { adoptRestoredData } from './changes/adoptRestoredData.js';
import { createApp } from './createApp.js';
import { migrate } from './db/migrate.js';
import { openPools } from './db/openPools.js';
import { startWorker } from './jobs/startWorker.js';
import { createMediaLinks } from './media/links.js';
import { loadLinkKey } from './media/queries.js';
import { createCustomerCaller } from './outbound/customerCaller.js';

const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_CHECK_MS = 100;

/**
 * Migrates the database, starts the background jobs and builds the app, ready to listen. `externals`
 * holds the parts that reach outside, which each entry point chooses. Closing the app closes what
 * was opened here.
 */
export async function openServer(config, externals) {
  await migrate(config.DATABASE_URL);
  await adoptRestoredData(config.DATABASE_URL);
  const pools = openPools(config);
  const callCustomer = createCustomerCaller(config.OUTBOUND_ALLOW);
  const key = await loadLinkKey(pools.pool);
  const mediaLinks = createMediaLinks({ key, publicUrl: config.PUBLIC_URL, now: externals.now });
  const parts = { config, ...pools, callCustomer, mediaLinks, ...externals };

  const app = createApp(parts);
  app.decorate('worker', startWorker({ ...parts, pool: pools.jobPool }, app.log));
  app.addHook('preClose', async () => drainConnections(app.server));
  app.addHook('onClose', async () => {
    await app.worker.stop();
    await Promise.all(Object.values(pools).map((pool) => pool.end()));
  });
  return app;
}

/** Requests in hand may finish, but a stalled download must not keep the server from stopping. */
function drainConnections(server) {
  const idleChecks = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS).unref();
  setTimeout(() => {
    clearInterval(idleChecks);
    server.closeAllConnections();
  }, SHUTDOWN_GRACE_MS).unref();
}
