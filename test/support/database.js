import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  dropDatabase,
  siblingUrl,
} from '../../dev/database/postgres.js';

/** An empty database on the development PostgreSQL. Nothing that is there already is touched. */
export async function createThrowawayDatabase() {
  const url = siblingUrl(devDatabaseUrl(), `scanstead_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
