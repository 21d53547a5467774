import { MIGRATIONS } from './migrations.js';

/**
 * Makes writes durable and brings the tables up to date.
 *
 * These are the only transactions. expo-sqlite shares one connection, on which two overlapping
 * transactions both fail, so every other write is a single statement.
 */
export async function prepareDatabase(db, migrations = MIGRATIONS) {
  await db.execAsync('pragma journal_mode = wal; pragma synchronous = full;');
  const { user_version: current } = await db.getFirstAsync('pragma user_version');
  for (let version = current; version < migrations.length; version += 1) {
    const migration = migrations[version];
    await db.withTransactionAsync(async () => {
      if (typeof migration === 'function') await migration(db);
      else await db.execAsync(migration);
      await db.execAsync(`pragma user_version = ${version + 1}`);
    });
  }
}
