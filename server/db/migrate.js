import { join } from 'node:path';
import { runner } from 'node-pg-migrate';

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate(databaseUrl) {
  await runner({
    databaseUrl,
    dir: join(import.meta.dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
}
