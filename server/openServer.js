import { createApp } from './createApp.js';
import { migrate } from './db/migrate.js';
import { createPool } from './db/pool.js';
import { startWorker } from './jobs/startWorker.js';
import { createMediaLinks } from './media/links.js';
import { loadLinkKey } from './media/queries.js';
import { createCustomerCaller } from './outbound/customerCaller.js';

const BULK_CONNECTIONS = 4;
const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_CHECK_MS = 100;

/**
 * Migrates the database, starts the background jobs and builds the app, ready to listen. `world`
 * holds the parts that reach outside, which each entry point chooses. Closing the app closes what
 * was opened here.
 */
export async function openServer(config, world) {
  await migrate(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL, { max: config.DATABASE_POOL_SIZE });
  const bulkPool = createPool(config.DATABASE_URL, { max: BULK_CONNECTIONS });
  const callCustomer = createCustomerCaller(config.OUTBOUND_ALLOW);
  const key = await loadLinkKey(pool);
  const mediaLinks = createMediaLinks({ key, publicUrl: config.PUBLIC_URL, now: world.now });

  const parts = { config, pool, bulkPool, callCustomer, mediaLinks, ...world };
  const app = createApp(parts);
  const stopWorker = await startWorker(parts, app.log);
  app.addHook('preClose', async () => drainConnections(app.server));
  app.addHook('onClose', () => Promise.all([stopWorker(), pool.end(), bulkPool.end()]));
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
