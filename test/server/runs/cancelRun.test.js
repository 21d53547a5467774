import { expect, test } from 'vitest';
import { newAdmin, newOperator, newService, scanOf } from '../../support/callers.js';
import { ALLOW_LOOPBACK, startCustomerServer } from '../../support/customerServer.js';
import { closed, postRun, runOf } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });
const cancel = (caller, { id }, reason = 'Wrong bin') =>
  caller.post(`/runs/${id}/cancel`, { reason });

async function closedRun(fields) {
  const admin = await newAdmin(server);
  const service = await newService(admin, fields);
  const run = await postRun(admin, closed(runOf(service), 1));
  return { admin, service, run, scan: await admin.scan(service, 'A1', { runId: run.id }) };
}

test("cancelling voids the run's scans, with who and why", async () => {
  const { admin, run, scan } = await closedRun();

  await cancel(admin, run);

  expect((await admin.get(`/scans/${scan.id}`)).voided).toMatchObject({
    by: admin.user.username,
    reason: 'Wrong bin',
  });
});

test('a scan that arrives for a cancelled run is voided too', async () => {
  const { admin, service, run } = await closedRun();
  await cancel(admin, run);

  await admin.scan(service, 'A2', { runId: run.id });

  expect((await admin.get(`/runs/${run.id}`)).lines).toEqual([]);
});

test('the reply to such a scan says who voided it and why', async () => {
  const { admin, service, run } = await closedRun();
  const { cancelled } = await cancel(admin, run);

  expect((await admin.scan(service, 'A2', { runId: run.id })).voided).toEqual(cancelled);
});

test('such a scan makes no conflict of a later scan of its code', async () => {
  const { admin, service, run } = await closedRun({ duplicates: 'reject' });
  const late = scanOf(service, 'A2', { runId: run.id, offline: true, result: 'recorded' });
  await cancel(admin, run);
  const { id } = await admin.scan(service, 'A2');

  await admin.postScans([late]);

  expect((await admin.get(`/scans/${id}`)).conflict).toBe(false);
});

test('a run that is cancelled twice keeps its first reason, and is announced once', async () => {
  const customer = await startCustomerServer();
  const { admin, run } = await closedRun({ postbackUrl: customer.url });
  await cancel(admin, run);

  await cancel(admin, run, 'Again');

  expect((await customer.heard('run.cancelled')).body.cancelled.reason).toBe('Wrong bin');
  const { postbacks } = await admin.get('/postbacks');
  expect(postbacks.filter(({ event }) => event === 'run.cancelled')).toHaveLength(1);
});

test('the phone sending its run again does not bring it back', async () => {
  const { admin, run } = await closedRun();
  await cancel(admin, run);

  expect((await postRun(admin, run)).cancelled).toMatchObject({ reason: 'Wrong bin' });
});

test('an open run is left to its operator', async () => {
  const { admin, service } = await closedRun();
  const open = await postRun(admin, runOf(service));

  await expect(cancel(admin, open)).rejects.toMatchObject({ code: 'run_open' });
});

test('an open run can be cancelled once its operator is deleted', async () => {
  const { admin, service } = await closedRun();
  const operator = await newOperator(server, admin, [service]);
  const open = await postRun(operator, runOf(service));
  await admin.delete(`/users/${operator.user.id}`);

  await cancel(admin, open);

  expect((await admin.get('/runs', { params: { state: 'open' } })).runs).toEqual([]);
});

test("another organisation's run does not exist", async () => {
  const { run } = await closedRun();

  await expect(cancel(await newAdmin(server), run)).rejects.toMatchObject({ code: 'not_found' });
});
