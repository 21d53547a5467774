import { expect, test } from 'vitest';
import { newAdmin, newOperator, newService } from '../../support/callers.js';
import { ALLOW_LOOPBACK, startCustomerServer } from '../../support/customerServer.js';
import { closed, importCsv, postRun, runOf } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });

async function connected() {
  const customer = await startCustomerServer();
  const admin = await newAdmin(server);
  const service = await newService(admin, { postbackUrl: customer.url });
  const events = async () =>
    (await admin.get('/postbacks')).postbacks.map(({ event }) => event).reverse();
  return { customer, admin, service, events };
}

test('a late upload of the open run does not reopen it', async () => {
  const { admin, service } = await connected();
  const run = runOf(service);
  await postRun(admin, closed(run, 0));

  expect(await postRun(admin, run)).toMatchObject({
    closedAt: expect.any(String),
    completedAt: expect.any(String),
  });
});

test('a malformed run stops no other', async () => {
  const { admin, service } = await connected();

  const { runs } = await admin.post('/runs', { runs: [null, runOf(service, { name: 'A1' })] });

  expect(runs).toMatchObject([{ error: { code: 'invalid_input' } }, { name: 'A1' }]);
});

test("an operator cannot close a colleague's run", async () => {
  const { admin, service } = await connected();
  const run = await postRun(admin, runOf(service));

  const answer = await postRun(await newOperator(server, admin, [service]), closed(run, 0));

  expect(answer.error.code).toBe('id_taken');
});

test("an order's postback has its lines and its total", async () => {
  const { customer, admin } = await connected();
  const service = await admin.post('/services/from-use', { use: 'orders' });
  await admin.patch(`/services/${service.id}`, { postbackUrl: customer.url });
  await importCsv(admin, service.databaseId, 'value,response,price\nG,Gloves,19.99\nR,Rope,2.01');
  const run = runOf(service);
  await admin.scan(service, 'G', { runId: run.id, input: { quantity: '3' } });
  await admin.scan(service, 'R', { runId: run.id, input: { quantity: '0.5' } });

  await postRun(admin, closed(run, 2));

  expect((await customer.heard('run.completed')).body).toMatchObject({
    id: run.id,
    lines: [{ amount: '59.97' }, { amount: '1.01' }],
    total: '60.98',
  });
});

test('a run that is closed first is announced after its last scan, once', async () => {
  const { admin, service, events } = await connected();
  const run = closed(runOf(service), 2);
  await postRun(admin, run);
  await admin.scan(service, 'A1', { runId: run.id });

  await admin.scan(service, 'A2', { runId: run.id });

  expect(await events()).toEqual(['scan.created', 'scan.created', 'run.completed']);
});

test('runs whose closes and last scans arrive together are each completed once', async () => {
  const { admin, service, events } = await connected();
  const runs = Array.from({ length: 10 }, () => closed(runOf(service), 1));

  await Promise.all(
    runs.flatMap((run) => [postRun(admin, run), admin.scan(service, run.id, { runId: run.id })]),
  );

  expect((await events()).filter((event) => event === 'run.completed')).toHaveLength(10);
});

test('a void in a completed run announces the run again', async () => {
  const { customer, admin, service } = await connected();
  const run = await postRun(admin, closed(runOf(service), 1));
  const { id } = await admin.scan(service, 'A1', { runId: run.id });

  await admin.post(`/scans/${id}/void`, { reason: 'Not ordered' });

  expect((await customer.heard('run.updated')).body.lines).toEqual([]);
});
