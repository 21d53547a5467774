import { afterAll, beforeAll } from 'vitest';
import { startServer } from './startServer.js';

/** One server for a test file. Its tests stay apart by each registering their own organisation. */
export function serverForTests(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer(options));
  });
  afterAll(() => server.stop());
  return server;
}
