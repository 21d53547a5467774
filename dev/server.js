// The development entry: the real server, with stand-ins for what lies outside it, and the demo.
import { readConfig } from '../server/config.js';
import { createPool } from '../server/db/pool.js';
import { openServer } from '../server/openServer.js';
import { realExternals } from '../server/realExternals.js';
import { ADDRESSES, PORTS } from './addresses.js';
import { allowPreview } from './allowPreview.js';
import { devDatabaseUrl } from './database/postgres.js';
import { DEMO_LOGINS, seedDemo } from './demo/index.js';
import { startStandIns } from './standIns/index.js';

const standIns = await startStandIns({
  publicUrl: ADDRESSES.server,
  returnUrls: [`${ADDRESSES.preview}/signed-in.html`],
});
const config = readConfig({
  LOG_LEVEL: 'warn',
  ...standIns.settings,
  ...process.env,
  DATABASE_URL: devDatabaseUrl(),
  PORT: PORTS.server,
});
const externals = { ...realExternals(config), ...standIns.externals, plugins: [allowPreview] };
const app = await openServer(config, externals);
await app.listen({ port: config.PORT, host: config.HOST });

const pool = createPool(config.DATABASE_URL);
await seedDemo({ url: ADDRESSES.server, db: pool });
await pool.end();

const { admin, operator } = DEMO_LOGINS;
console.log(`
Scanstead is running.

Phone app:        ${ADDRESSES.preview} (in a browser, with a stand-in camera)
Console:          ${ADDRESSES.server}/console
API reference:    ${ADDRESSES.server}/docs
On a phone:       open ${ADDRESSES.metroFromPhone} in a development build

Administrator:    ${admin.username} / ${admin.password}
Operator:         ${operator.username} / ${operator.password}

${standIns.notes.join('\n')}
`);
