import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;
const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

// Rows come back in the API's own forms: times as ISO 8601 text, days as written, counts as numbers.
const types = new pg.TypeOverrides();
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(INT8, Number);

/**
 * With `pipeline`, statements that are sent together on one client run in order and share one round
 * trip. Cursors and COPY need a pool without it.
 */
export function createPool(connectionString, options) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    pipeline: true,
    types,
    // Among many scans PostgreSQL overrates a look-up, and would spend 300 ms compiling it each time.
    onConnect: (client) => client.query('set jit = off'),
    ...options,
  });
  // A lost connection fails the query that was using it, and the pool opens a new one. Node would
  // end the process if nobody listened for the event as well.
  const leaveToPool = () => {};
  pool.on('error', leaveToPool);
  pool.on('connect', (client) => client.on('error', leaveToPool));
  return pool;
}

export async function inTransaction(pool, work) {
  const client = await pool.connect();
  try {
    const [, result] = await Promise.all([client.query('begin'), work(client)]);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError) => client.release(rollbackError),
    );
    throw error;
  }
}
