import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createPool } from '../../server/db/pool.js';
import { callerFor, newAdmin, newService, scanOf } from '../support/callers.js';
import {
  ALLOW_LOOPBACK,
  answerWith,
  eventually,
  startCustomerServer,
} from '../support/customerServer.js';
import { createThrowawayDatabase } from '../support/database.js';
import { csvOfTickets, importCsv } from '../support/dataFlow.js';
import { isHealthy, startServerProcess } from '../support/serverProcess.js';

let database;
let db;

beforeAll(async () => {
  database = await createThrowawayDatabase();
  db = createPool(database.url, { max: 2, application_name: 'the test' });
});

afterAll(async () => {
  await db.end();
  await database.drop();
});

async function start() {
  const server = await startServerProcess(database.url, { ...ALLOW_LOOPBACK, LOG_LEVEL: 'silent' });
  onTestFinished(() => server.kill());
  return server;
}

/** A server whose postback has reached the customer, who has not yet answered. */
async function inMidDelivery() {
  const server = await start();
  const waiting = [];
  const customer = await startCustomerServer((response) => waiting.push(response));
  const admin = await newAdmin(server, { plan: 'free' });
  const service = await newService(admin, { postbackUrl: customer.url });
  await admin.scan(service, 'A1');
  await customer.heard('scan.created');
  customer.answer = answerWith(200);
  return { server, customer, admin, service, response: waiting[0] };
}

async function postbackStates({ user }) {
  const { rows } = await db.query('select state from postbacks where org_id = $1', [user.orgId]);
  return rows.map(({ state }) => state);
}

/** Makes a writer of this value wait until the returned function is called. */
async function holdUp(databaseId, value) {
  const client = await db.connect();
  await client.query('begin');
  await client.query(
    `insert into database_values (database_id, key, value, response, status, columns, version)
     values ($1, $2, $2, '', 'valid', '{}', 1)`,
    [databaseId, value],
  );
  return () => client.query('rollback').finally(() => client.release());
}

async function hasConnection(condition) {
  const { rowCount } = await db.query(
    `select from pg_stat_activity where datname = current_database() and ${condition}`,
  );
  return rowCount > 0;
}

const isSomeoneWaiting = () => hasConnection("wait_event_type = 'Lock'");
const letClaimsLapse = () => db.query('update postbacks set claimed_until = default');

function cutConnections() {
  return db.query(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and usename = user and application_name <> 'the test'`,
  );
}

test('two servers can start together on an empty database', async () => {
  const servers = await Promise.all([start(), start()]);

  expect(await Promise.all(servers.map(isHealthy))).toEqual([true, true]);
});

test("a server killed at an import's last row has stored none of it", async () => {
  const server = await start();
  const admin = await newAdmin(server, { plan: 'free' });
  const { id } = await admin.post('/databases', { name: 'Tickets' });
  const letGo = await holdUp(id, 'T4999');
  const importing = importCsv(admin, id, csvOfTickets(5000)).catch(({ kind }) => kind);
  await eventually(isSomeoneWaiting);

  await server.kill();
  await letGo();

  const again = await importCsv(callerFor(await start(), admin.session), id, csvOfTickets(5000));
  expect(await importing).toBe('unavailable');
  expect(again).toMatchObject({ added: 5000 });
});

test('a postback whose server was killed is sent again under the same id', async () => {
  const { server, customer, admin } = await inMidDelivery();

  await server.kill();
  await letClaimsLapse();
  await start();

  await eventually(async () => (await postbackStates(admin)).includes('delivered'));
  const [first, second] = customer.calls;
  expect(second.headers['webhook-id']).toBe(first.headers['webhook-id']);
});

test('a server that is told to stop finishes its delivery and ends cleanly', async () => {
  const { server, admin, response } = await inMidDelivery();

  const stopping = server.stop();
  await eventually(async () => !(await isHealthy(server)));
  response.end();

  expect(await stopping).toBe(0);
  expect(await postbackStates(admin)).toEqual(['delivered']);
});

test('after PostgreSQL drops its connections, the server takes scans and delivers again', async () => {
  const { server, customer, admin, service, response } = await inMidDelivery();

  await cutConnections();
  response.end();
  await eventually(() => isHealthy(server));
  const { id } = await admin.scan(service, 'A2');

  const { body } = await eventually(() => customer.calls.find((call) => call.body.id === id));
  expect(body.value).toBe('A2');
});

test('postbacks go on when connections are cut while their tries are being logged', async () => {
  const { server, customer, admin, service, response } = await inMidDelivery();
  await admin.postScans(Array.from({ length: 40 }, () => scanOf(service, 'A2')));
  const client = await db.connect();
  await client.query('begin; select from postbacks for update');
  response.end();
  await eventually(isSomeoneWaiting);

  await cutConnections();
  await client.query('rollback').finally(() => client.release());
  await eventually(() => isHealthy(server));
  await letClaimsLapse();

  await eventually(async () => !(await postbackStates(admin)).includes('pending'));
  expect(new Set(customer.calls.map(({ body }) => body.id)).size).toBe(41);
});

test('/health fails while postbacks cannot be sent', async () => {
  const server = await start();
  onTestFinished(() => db.query('alter table out_of_reach rename to postbacks'));

  await db.query('alter table postbacks rename to out_of_reach');

  await eventually(async () => !(await isHealthy(server)));
  await expect(callerFor(server).get('/health')).rejects.toMatchObject({ code: 'worker_down' });
});

test('a scan whose server froze in its transaction is taken by another server', async () => {
  const [frozen, other] = await Promise.all([start(), start()]);
  const admin = await newAdmin(frozen, { plan: 'free' });
  const scan = scanOf(await newService(admin), 'A1');
  const client = await db.connect();
  await client.query('begin; lock table scans in exclusive mode');
  const firstTry = Promise.allSettled([admin.postScans([scan])]);
  await eventually(isSomeoneWaiting);
  process.kill(frozen.pid, 'SIGSTOP');
  await client.query('rollback').finally(() => client.release());

  const [stored] = await callerFor(other, admin.session).postScans([scan]);

  await Promise.all([frozen.kill(), firstTry]);
  expect(stored.result).toBe('recorded');
});
