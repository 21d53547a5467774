import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;
const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

// Rows come back in the API's own forms: times as ISO 8601 text, days as written, counts as numbers.
const types = new pg.TypeOverrides();
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(INT8, Number);

/** The options are pg's, and a `firstStatement` that each new connection runs. */
export function createPool(connectionString, { firstStatement = '', ...options } = {}) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types,
    // Among many scans PostgreSQL overrates a look-up, and would spend 300 ms compiling it each time.
    onConnect: (client) => client.query(`set jit = off; ${firstStatement}`),
    ...options,
  });
  // A lost connection fails the query that was using it, and the pool opens a new one. Node would
  // end the process if nobody listened for the event as well.
  const leaveToPool = () => {};
  pool.on('error', leaveToPool);
  pool.on('connect', (client) => client.on('error', leaveToPool));
  return pool;
}

/** A `sql` statement that runs so often that PostgreSQL should keep its plan, under this name. */
export function prepared(name, { text, values }) {
  return { name, text, values };
}

export async function inTransaction(pool, work) {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await work(client);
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
