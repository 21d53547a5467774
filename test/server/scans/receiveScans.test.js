import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  callerFor,
  newAdmin,
  newOperator,
  newService,
  scanOf,
  serviceWithRows,
} from '../../support/callers.js';
import { withoutTimeout } from '../../support/networks.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests, SMALL_POOL } from '../../support/server.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { scansOnServer } from '../../support/stored.js';

const server = serverForTests();
let secondServer;

beforeAll(async () => {
  secondServer = await startServerProcess(server.databaseUrl, SMALL_POOL);
});
afterAll(() => secondServer.stop());

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const eitherServer = (index) => (index % 2 === 0 ? server : secondServer);
const onEitherServer = (admin, index) => callerFor(eitherServer(index), admin.session);

test('50 phones racing on one ticket against two server processes get exactly one Valid', async () => {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ['T1']);
  const gates = await times(50, (index) =>
    phoneFor(eitherServer(index), admin, { network: withoutTimeout }),
  );

  const scans = await Promise.all(gates.map((gate) => gate.scan(service, 'T1')));

  expect(scans.map(({ result }) => result).sort()).toEqual([
    ...Array(49).fill('duplicate'),
    'valid',
  ]);
});

async function postOneRequestManyTimes() {
  const admin = await newAdmin(server, { plan: 'free' });
  const service = await serviceWithRows(admin, ['T1']);
  const scan = scanOf(service, 'T1');
  const replies = await times(30, (index) => onEitherServer(admin, index).postScans([scan]));
  return { admin, service, replies };
}

test('one request posted many times at once is stored once and answered alike', async () => {
  const { service, replies } = await postOneRequestManyTimes();

  expect(replies).toEqual(Array(30).fill(await scansOnServer(server, service)));
});

test('one request posted many times at once is counted once', async () => {
  const { admin } = await postOneRequestManyTimes();

  expect((await admin.get('/account')).organisation.scansThisMonth).toBe(1);
});

test('200 racing live scans on the free plan store exactly 50', async () => {
  const admin = await newAdmin(server, { plan: 'free' });
  const service = await newService(admin);

  await times(200, (index) => onEitherServer(admin, index).scan(service, `V${index}`));

  expect(await scansOnServer(server, service)).toHaveLength(50);
});

test('batches that hold the same tickets in different orders never deadlock', async () => {
  const admin = await newAdmin(server);
  const tickets = await times(100, (index) => `T${index}`);
  const service = await serviceWithRows(admin, tickets);

  const replies = await times(16, (index) => {
    const turned = [...tickets.slice(index * 6), ...tickets.slice(0, index * 6)];
    if (index % 3 === 0) turned.reverse();
    return onEitherServer(admin, index).postScans(turned.map((value) => scanOf(service, value)));
  });

  expect(replies.flat().filter(({ result }) => result === 'valid')).toHaveLength(100);
});

/** Reads a feed in small pages for as long as `writing` goes on, and then to its end. */
async function follow(caller, path, field, writing) {
  let written = false;
  const finished = writing.finally(() => {
    written = true;
  });
  const rows = [];
  let page = { more: true };
  let isLastPass = false;
  while (page.more || !isLastPass) {
    if (!page.more) isLastPass = written;
    page = await caller.get(path, { params: { cursor: page.cursor, limit: 37 } });
    rows.push(...page[field]);
  }
  await finished;
  return rows;
}

function eightWriters(admin, write) {
  return times(8, async (writer) => {
    for (let round = 0; round < 20; round += 1) {
      await write(
        onEitherServer(admin, writer),
        await times(5, (index) => `${writer}-${round}-${index}`),
      );
    }
  });
}

test('a phone that follows the scans of concurrent writers gets each exactly once', async () => {
  const admin = await newAdmin(server);
  const service = await newService(admin, { duplicates: 'reject' });
  const writing = eightWriters(admin, (caller, values) =>
    caller.postScans(values.map((value) => scanOf(service, value))),
  );

  const scans = await follow(admin, `/services/${service.id}/accepted-scans`, 'scans', writing);

  const stored = await scansOnServer(server, service);
  expect(scans.map(({ id }) => id).sort()).toEqual(stored.map(({ id }) => id).sort());
});

test('a phone that follows the values of concurrent writers misses none', async () => {
  const admin = await newAdmin(server);
  const path = `/databases/${(await serviceWithRows(admin, [])).databaseId}/values`;
  const writing = eightWriters(admin, (caller, values) =>
    caller.post(path, { values: values.map((value) => ({ value })) }),
  );

  const rows = await follow(admin, path, 'values', writing);

  expect(new Set(rows.map(({ value }) => value)).size).toBe(800);
});

test('scans that arrive together are each judged by their own sender', async () => {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ['T1']);
  const assigned = await newOperator(server, admin, [service]);
  const unassigned = await newOperator(server, admin, []);
  const bothScan = () => Promise.all([assigned, unassigned].map((one) => one.scan(service, 'T1')));

  const answers = await Promise.all(Array.from({ length: 20 }, bothScan));

  const pair = [{ userId: assigned.user.id }, { error: { code: 'service_unavailable' } }];
  expect(answers).toMatchObject(Array(20).fill(pair));
});
