import { SECOND_MS } from '@scanstead/core/common/days.js';
import sql from 'sql-template-tag';
import { createPool } from './pool.js';
import { shareAmongOrganisations } from './sharedPool.js';

const seconds = (count) => count * SECOND_MS;

/**
 * For scans, sync and other short requests. PostgreSQL ends the transaction of a server that has
 * frozen, and does so before those who wait for its locks give up.
 */
const QUICK = {
  idle_in_transaction_session_timeout: seconds(5),
  lock_timeout: seconds(8),
  statement_timeout: seconds(30),
};
/** For imports, searches and reports, which must never keep a gate waiting. */
const BULK = {
  max: 6,
  idle_in_transaction_session_timeout: seconds(30),
  lock_timeout: seconds(60),
  statement_timeout: seconds(300),
};
/** A download is one statement that lasts for as long as its reader needs. */
const DOWNLOADS = { max: 6 };
/** Jobs spend their time waiting for other servers, so many can share a few connections. */
const JOBS = { ...QUICK, max: 4 };

/** The server's connections to PostgreSQL, in one pool for each kind of work. */
export function openPools({ DATABASE_URL, DATABASE_POOL_SIZE }) {
  // Each start of PostgreSQL is recorded, so that `openFeed` can tell a restore from a restart.
  const open = (settings) =>
    createPool(DATABASE_URL, { ...settings, firstStatement: 'call note_postgres_start()' });
  const jobPool = open(JOBS);
  const endSession = ({ processID }) =>
    jobPool.query(sql`select pg_terminate_backend(${processID})`);
  const shared = (settings, options) => shareAmongOrganisations(open(settings), options);
  return {
    pool: shared({ ...QUICK, max: DATABASE_POOL_SIZE }),
    bulkPool: shared(BULK, { endSession }),
    downloadPool: shared(DOWNLOADS, { endSession }),
    jobPool,
  };
}
