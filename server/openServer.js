import { createApp } from './createApp.js';
import { migrate } from './db/migrate.js';
import { createPool } from './db/pool.js';
import { createCustomerCaller } from './outbound/customerCaller.js';

/**
 * Migrates the database and builds the app, ready to listen. `world` holds the parts that reach
 * outside, which each entry point chooses. Closing the app closes what was opened here.
 */
export async function openServer(config, world) {
  await migrate(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL, { max: config.DATABASE_POOL_SIZE });
  const callCustomer = createCustomerCaller(config.OUTBOUND_ALLOW);

  const app = createApp({ config, pool, callCustomer, ...world });
  app.addHook('onClose', () => pool.end());
  return app;
}
