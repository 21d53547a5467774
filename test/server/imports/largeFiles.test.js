import { afterAll, beforeAll, expect, test } from 'vitest';
import { newAdmin } from '../../support/callers.js';
import { createThrowawayDatabase } from '../../support/database.js';
import { importCsv } from '../../support/dataFlow.js';
import { SMALL_POOL } from '../../support/server.js';
import { startServerProcess } from '../../support/serverProcess.js';

const TIME_LIMIT_MS = 180_000;

let database;
let server;

beforeAll(async () => {
  database = await createThrowawayDatabase();
  server = await startServerProcess(database.url, {
    ...SMALL_POOL,
    NODE_OPTIONS: '--max-old-space-size=256',
  });
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

const listOf = (length, itemAt) => Array.from({ length }, (_, index) => itemAt(index));

test.each([
  {
    shape: '50 columns',
    rows: 100_000,
    header: `value,${listOf(50, (column) => `Question ${column}`)}`,
    lineAt: (row) => `TICKET-NUMBER-${row},€${listOf(50, (column) => row * 50 + column)}`,
  },
  {
    shape: '1,000 empty cells',
    rows: 45_000,
    header: 'value',
    lineAt: (row) => `T${row}${','.repeat(1000)}`,
  },
])(
  'a server with a heap of 256 MB imports $rows rows of $shape',
  { timeout: TIME_LIMIT_MS },
  async ({ rows, header, lineAt }) => {
    const admin = await newAdmin(server, { plan: 'free' });
    const { id } = await admin.post('/databases', { name: 'Tickets' });

    const reply = await importCsv(admin, id, [header, ...listOf(rows, lineAt)].join('\n'));

    expect(reply).toMatchObject({ added: rows, skipped: [] });
  },
);
