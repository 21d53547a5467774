import { afterAll, beforeAll } from 'vitest';
import { startServer } from './startServer.js';

/** Test files run side by side, and share the 100 connections that PostgreSQL allows by default. */
export const SMALL_POOL = { DATABASE_POOL_SIZE: 5 };

/** One server for a test file. Its tests stay apart by each registering their own organisation. */
export function serverForTests({ settings, externals } = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(
      server,
      await startServer({ settings: { ...SMALL_POOL, ...settings }, externals }),
    );
  });
  afterAll(() => server.stop());
  return server;
}
