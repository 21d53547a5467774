import { createPool } from '../../server/db/pool.js';
import { updatePlan } from '../../server/organisations/queries.js';
import { copyFiles, copyRows } from '../support/backups.js';
import { createThrowawayDatabase } from '../support/database.js';
import { startServerProcess } from '../support/serverProcess.js';

const BACKUPS = [
  { name: 'restores from a dump', copy: copyRows },
  { name: 'restores from files', copy: copyFiles },
];

/**
 * The production server in a process that can crash. While it is down, a backup is taken, or the one
 * from the crash before is restored, which loses all that was stored in between.
 */
export async function unluckyServer(count) {
  let database = await createThrowawayDatabase();
  let running;
  let backup = null;
  let restores = 0;

  async function start() {
    running = await startServerProcess(database.url, running && { PORT: running.port });
    server.url = running.url;
    server.db = createPool(database.url, { max: 1 });
  }

  async function backUpOrRestore() {
    const { name, copy } = BACKUPS[restores % BACKUPS.length];
    if (!backup) {
      backup = await copy(database.url);
      return;
    }
    await database.drop();
    [database, backup] = [backup, null];
    restores += 1;
    count(name);
  }

  const server = {
    setPlan: (orgId, plan) => updatePlan(server.db, orgId, plan),
    crash: () => Promise.all([running.kill(), server.db.end()]),

    async restart() {
      await backUpOrRestore();
      await start();
      count('server restarts');
    },

    async stop() {
      await Promise.allSettled([server.crash()]);
      await Promise.all([database.drop(), backup?.drop()]);
    },
  };
  await start();
  return server;
}
