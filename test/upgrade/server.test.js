import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { eventually } from '../support/customerServer.js';
import { exportRows, send } from '../support/dataFlow.js';
import { released, releasedFile, upgradedServer } from './released.js';

/** One of the festival's tickets is for a later day. The release counted it as a no-show. */
const CORRECTED_FIGURES = { 'Festival gates': { expected: 900, noShows: 488 } };

let server;
beforeAll(async () => {
  server = await upgradedServer();
});
afterAll(() => server.stop());

const reportOf = (name, params) =>
  server.admin.get(`/services/${server.service(name).id}/report`, { params });

test.each(Object.entries(released.counts))(
  'the table %s keeps its %i rows',
  async (table, count) => {
    const { rows } = await server.db.query(`select count(*) from ${table}`);

    expect(rows).toEqual([{ count }]);
  },
);

test('every scan is exported', async () => {
  expect(await exportRows(server.admin)).toHaveLength(released.counts.scans);
});

test('every picture opens', async () => {
  const { rows } = await server.db.query(
    "select '/media/' || owner_id || '/' || question_id as path from media",
  );

  const replies = await Promise.all(rows.map(({ path }) => send(server, server.admin, path)));

  expect(replies.filter(({ ok }) => ok)).toHaveLength(released.counts.media);
});

describe.each(Object.entries(released.reports))('the report of %s', (name, { views, figures }) => {
  test('opens each of its tables', async () => {
    const reports = await Promise.all(views.map((view) => reportOf(name, { view })));

    expect(reports.map(({ view }) => view)).toEqual(views);
  });

  test('has the same figures', async () => {
    const report = await reportOf(name);

    expect(Object.fromEntries(report.figures.map(({ id, value }) => [id, value]))).toMatchObject({
      ...figures,
      ...CORRECTED_FIGURES[name],
    });
  });
});

test('waiting postbacks are tried when they fall due', async () => {
  const waiting = async () => (await server.admin.get('/postbacks?state=pending')).postbacks;
  const before = await waiting();

  await server.db.query("update postbacks set next_at = now() where state = 'pending'");

  await eventually(async () => (await waiting()).every(({ tries }) => tries > 0));
  expect(before).toHaveLength(3);
});

test('an order that was waiting for the mail server is mailed', async () => {
  const mail = await eventually(() => server.mails[0]);

  expect(mail.text).toContain('Invoice to: Harbour Ltd');
});

test.each([
  ['a used ticket', 'Side door', 'D1', 'duplicate'],
  ['an unused ticket', 'Side door', 'D4', 'valid'],
  ['a used ticket that was stored with a space', 'Side door', 'D5', 'duplicate'],
  ['a ticket that was stored twice, once as refunded', 'Side door', 'D6', 'invalid'],
  ['a label that was stored with brackets', 'Side door', '010952000000002810B4\u001D217', 'valid'],
  ['a code that was scanned with a space', 'Labels', 'L1', 'duplicate'],
  ['a label that was scanned raw', 'Labels', '(01)09520000000028(10)B4(17)280131', 'duplicate'],
])('%s on %s, scanned as %j, is %s', async (_, service, value, result) => {
  expect((await server.scan(service, value)).result).toBe(result);
});

test("the release's API quick start still runs", async () => {
  const { key } = await server.admin.post('/developer/api-key');
  const env = { PATH: process.env.PATH, SERVER: server.url, KEY: key };

  const { stdout } = await promisify(execFile)('sh', ['-ec', releasedFile('quickStart.sh')], {
    env,
  });

  expect(stdout).toContain(',Main gate,A100,valid,,Ada Lovelace,');
});
