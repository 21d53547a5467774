import { randomUUID } from 'node:crypto';
import fastifyPlugin from 'fastify-plugin';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  callerFor,
  newAdmin,
  newOperator,
  newService,
  scanOf,
  serviceWithRows,
} from '../../support/callers.js';
import { importCsv, postPicture, postRun, runOf, send } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';
import { ADMIN_ROUTES, MEMBER_ROUTES, OPEN_ROUTES } from './routeTable.js';

const registered = [];
const noteRoutes = fastifyPlugin(async (app) => {
  app.addHook('onRoute', ({ method, url }) => {
    const isPage = /^\/(docs|console|privacy|$)/.test(url);
    if (!isPage && method !== 'HEAD') registered.push(`${method} ${url}`);
  });
});
const server = serverForTests({
  settings: { PUBLIC_URL: 'https://scans.example.com' },
  externals: { plugins: [noteRoutes] },
});

/** Every name and value of the organisation under test holds this word. */
const PRIVATE = 'zebra';
const ours = {};
const callers = {};

beforeAll(async () => {
  const admin = await newAdmin(server, {
    organisationName: PRIVATE,
    email: `${PRIVATE}@example.com`,
    plan: 'free',
  });
  const service = await serviceWithRows(admin, [PRIVATE], {
    name: PRIVATE,
    questions: [{ id: 'photo', type: 'photo', prompt: 'Photo' }],
  });
  await admin.patch(`/databases/${service.databaseId}`, { name: PRIVATE });
  await admin.post('/devices/check-in', { deviceId: PRIVATE });
  await admin.post('/plan-orders', {
    company: PRIVATE,
    contactName: 'Ada',
    email: 'ada@example.com',
    address: 'Quay',
  });
  const scan = await admin.scan(service, PRIVATE);
  await postPicture(admin, { scanId: scan.id });
  const run = await postRun(admin, runOf(service));
  Object.assign(ours, { admin, service, scan, run, postbackId: await logPostback(scan) });
  ours.link = await admin.post('/report-links', { serviceId: service.id, view: 'log' });

  callers.signedOut = callerFor(server);
  callers.stranger = await newAdmin(server);
  callers.operator = await newOperator(server, admin, [service]);
  ours.joinCode = await admin.post('/join-codes', {
    userId: callers.operator.user.id,
    station: PRIVATE,
  });
  [ours.phone] = (await admin.get('/phones')).phones;
  callers.unassigned = await newOperator(server, admin, [await newService(admin)]);
  callers.disabled = await newOperator(server, admin, [service]);
  await admin.patch(`/users/${callers.disabled.user.id}`, { role: 'admin', status: 'disabled' });
});

async function logPostback({ id, orgId, serviceId }) {
  const postbackId = randomUUID();
  await server.db.query(
    `insert into postbacks (id, org_id, service_id, scan_id, event, url, state)
     values ($1, $2, $3, $4, 'scan.created', '', 'failed')`,
    [postbackId, orgId, serviceId, id],
  );
  return postbackId;
}

function pathOf(route) {
  const [, pattern] = route.split(' ');
  const ids = {
    users: ours.admin.user.id,
    services: ours.service.id,
    databases: ours.service.databaseId,
    scans: ours.scan.id,
    runs: ours.run.id,
    media: ours.scan.id,
    postbacks: ours.postbackId,
    'report-links': ours.link.id,
    'join-codes': ours.joinCode.id,
    phones: ours.phone.id,
  };
  return pattern
    .replace(/:id|:ownerId/, ids[pattern.split('/')[1]])
    .replace(':questionId', 'photo');
}

function call(caller, route) {
  // A phone's calls must name it.
  return send(server, caller, `${pathOf(route)}?deviceId=${PRIVATE}`, {
    method: route.split(' ')[0],
  });
}

/** Well-formed requests for our records, for the routes that need a body. */
const REQUESTS = {
  'PATCH /databases/:id': (caller, path) => caller.patch(path, { name: 'Mine' }),
  'POST /databases/:id/values': (caller, path) => caller.post(path, { values: [] }),
  'POST /databases/:id/values/delete': (caller, path) => caller.post(path, { values: [] }),
  'POST /databases/:id/import': (caller) => importCsv(caller, ours.service.databaseId, 'value'),
  'POST /databases/:id/numbered-codes': (caller, path) =>
    caller.post(path, { first: 1, count: 1, digits: 1 }),
  'GET /databases/:id/labels': (caller, path) => caller.get(`${path}?sheet=L7160`),
  'POST /scans/:id/void': (caller, path) => caller.post(path, { reason: 'Mine' }),
  'POST /runs/:id/cancel': (caller, path) => caller.post(path, { reason: 'Mine' }),
  'PATCH /databases/:id/columns': (caller, path) =>
    caller.patch(path, { name: 'seat', newName: 'Mine' }),
  'POST /databases/:id/columns/delete': (caller, path) => caller.post(path, { name: 'seat' }),
  'POST /scans': (caller) => caller.scan(ours.service, PRIVATE),
  'POST /scans/missed': (caller, path) =>
    caller.post(path, scanOf(ours.service, 'A', { note: 'Mine' })),
  'POST /validate': (caller, path) => caller.post(path, scanOf(ours.service, PRIVATE)),
  'POST /runs': (caller) => postRun(caller, { ...ours.run, userId: null }),
  'POST /media': (caller) => postPicture(caller, { scanId: ours.scan.id }),
  'POST /export': (caller, path) => caller.post(path, { serviceId: ours.service.id }),
  'POST /postbacks/test': (caller, path) => caller.post(path, { serviceId: ours.service.id }),
  'GET /export': (caller, path) => caller.get(`${path}?serviceId=${ours.service.id}`),
  'GET /scans': (caller, path) => caller.get(`${path}?serviceId=${ours.service.id}`),
  'GET /scans/changes': (caller, path) => caller.get(`${path}?serviceId=${ours.service.id}`),
};

/** The code with which the request, or its one item, is refused. */
async function refusalOf(caller, route) {
  const method = route.split(' ')[0].toLowerCase();
  const request = REQUESTS[route] ?? ((_, path) => caller[method](path, {}));
  const reply = await request(caller, pathOf(route)).catch((error) => ({ error }));
  return reply.error?.code;
}

const CLOSED_ROUTES = [...MEMBER_ROUTES, ...ADMIN_ROUTES];
const namesRecord = (route) => route.includes(':') || route in REQUESTS;
const isList = (route) => route.startsWith('GET') && !route.includes(':');

test('the table holds every route that the server has', () => {
  expect(registered.sort()).toEqual([...OPEN_ROUTES, ...CLOSED_ROUTES].sort());
});

describe.each(CLOSED_ROUTES)('%s', (route) => {
  test('refuses someone signed out', async () => {
    expect((await call(callers.signedOut, route)).status).toBe(401);
  });

  test('refuses a disabled user', async () => {
    expect((await call(callers.disabled, route)).status).toBe(401);
  });
});

test.each(ADMIN_ROUTES)('%s refuses an operator', async (route) => {
  expect((await call(callers.operator, route)).status).toBe(403);
});

test.each(CLOSED_ROUTES.filter(namesRecord))(
  '%s hides our records from another organisation',
  async (route) => {
    expect(await refusalOf(callers.stranger, route)).toBe('not_found');
  },
);

test.each(CLOSED_ROUTES.filter(isList))(
  '%s shows another organisation nothing of ours',
  async (route) => {
    const reply = await call(callers.stranger, route);

    expect(reply.status).toBe(200);
    expect(await reply.text()).not.toContain(PRIVATE);
  },
);

test.each(MEMBER_ROUTES.filter(namesRecord))(
  '%s refuses an operator of another service',
  async (route) => {
    expect(await refusalOf(callers.unassigned, route)).toMatch(
      /not_found|service_unavailable|id_taken/,
    );
  },
);

test('an operator is not shown an unassigned service', async () => {
  expect((await callers.unassigned.get('/services')).services).toMatchObject([
    { name: 'Main gate' },
  ]);
});

test("a service cannot check another organisation's database", async () => {
  const creating = newService(callers.stranger, {
    validation: 'database',
    databaseId: ours.service.databaseId,
  });

  await expect(creating).rejects.toMatchObject({ field: 'databaseId' });
});

test("replies are kept out of a phone's HTTP cache", async () => {
  const reply = await send(server, await newAdmin(server), '/services');

  expect(reply.headers.get('cache-control')).toBe('no-store');
});
