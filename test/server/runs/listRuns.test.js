import { beforeAll, expect, test } from 'vitest';
import { newAdmin, newService } from '../../support/callers.js';
import { closed, postRun, runOf } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
let admin;
let otherService;

const namesIn = ({ runs }) => runs.map(({ name }) => name);
const list = (params, caller = admin) => caller.get('/runs', { params });

beforeAll(async () => {
  admin = await newAdmin(server);
  const service = await newService(admin);
  otherService = await newService(admin);
  const cancelled = { at: '2026-03-03T10:00:00Z' };
  await postRun(admin, closed(runOf(service, { name: 'A', startedAt: '2026-03-01T09:00:00Z' }), 0));
  await postRun(admin, runOf(otherService, { name: 'B', startedAt: '2026-03-01T23:30:00Z' }));
  await postRun(admin, runOf(service, { name: 'C', startedAt: '2026-03-03T09:00:00Z', cancelled }));
});

test.each([
  [{}, ['C', 'B', 'A']],
  [{ state: 'closed' }, ['A']],
  [{ state: 'open' }, ['B']],
  [{ state: 'cancelled' }, ['C']],
  [{ from: '2026-03-02', to: '2026-03-02' }, ['B']],
])("the filter %j lists the runs %j, by the organisation's days", async (params, names) => {
  expect(namesIn(await list(params))).toEqual(names);
});

test("one service's runs can be listed alone", async () => {
  expect(namesIn(await list({ serviceId: otherService.id }))).toEqual(['B']);
});

test('the next page starts after the last', async () => {
  const { cursor } = await list({ limit: 2 });

  expect(await list({ limit: 2, cursor })).toMatchObject({ runs: [{ name: 'A' }], more: false });
});

test('another organisation sees none of them', async () => {
  expect(namesIn(await list({}, await newAdmin(server)))).toEqual([]);
});
