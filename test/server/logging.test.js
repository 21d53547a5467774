import { expect, test } from 'vitest';
import { adminWithService, PASSWORD } from '../support/callers.js';
import { send } from '../support/dataFlow.js';
import { serverForTests } from '../support/server.js';

const logLines = [];
const server = serverForTests({
  settings: { LOG_LEVEL: 'debug' },
  externals: { logStream: { write: (line) => logLines.push(line) } },
});

test('the log names routes, but no value, password or token', async () => {
  const { admin, service } = await adminWithService(server);
  await admin.scan(service, 'PRIVATE-1');

  await admin.get('/scans?q=PRIVATE-1');
  await send(server, admin, '/PRIVATE-1');

  expect(logLines.join('')).toContain('"route":"/scans"');
  expect(logLines.join('')).not.toMatch(new RegExp(`PRIVATE-1|${PASSWORD}|${admin.token}`));
});

test.each([
  ['message', 'select $1::uuid', '22P02'],
  [
    'detail',
    "insert into organisations (name, plan, time_zone) values ($1, 'gold', 'UTC')",
    '23514',
  ],
])('the log leaves out a value that PostgreSQL quotes in its %s', async (_, statement, code) => {
  const err = await server.db.query(statement, ['PRIVATE-2']).catch((error) => error);

  server.app.log.error({ err }, 'request failed');

  expect(logLines.at(-1)).toContain(code);
  expect(logLines.at(-1)).not.toContain('PRIVATE-2');
});
