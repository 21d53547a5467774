import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { inTransaction } from '../db/pool.js';
import { found, Refusal } from '../errors.js';
import { findDatabase, lockDatabaseIfFree } from './queries.js';

const RETRY_MS = 100;
const LONGEST_WAIT_MS = 120_000;

/** This server's writers, by the database that they are changing or waiting for. */
const queues = new Map();

/**
 * Runs `work(db, database)` in a transaction that holds the database's lock. An import holds it for
 * seconds, so writers wait here and not in PostgreSQL, where each would keep a connection from scans.
 */
export async function changeDatabase(pool, { orgId, id }, work) {
  const name = `${orgId} ${id}`;
  const queue = queues.get(name) ?? { inTurn: pLimit(1), writers: 0 };
  const deadline = Date.now() + LONGEST_WAIT_MS;
  queues.set(name, queue);
  queue.writers += 1;
  try {
    return await queue.inTurn(() => changeOnceFree(pool, { orgId, id }, work, deadline));
  } finally {
    queue.writers -= 1;
    if (queue.writers === 0) queues.delete(name);
  }
}

/** The lock may still be held, by another server's writer. */
async function changeOnceFree(pool, { orgId, id }, work, deadline) {
  do {
    const done = await inTransaction(pool, async (db) => {
      const database = await lockDatabaseIfFree(db, orgId, id);
      return database && { result: await work(db, database) };
    });
    if (done) return done.result;
    found(await findDatabase(pool, orgId, id), 'database');
    await setTimeout(RETRY_MS);
  } while (Date.now() < deadline);
  throw new Refusal(503, 'busy', 'This database is still being changed. Try again in a moment.');
}
