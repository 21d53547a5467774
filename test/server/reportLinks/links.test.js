import { expect, onTestFinished, test } from 'vitest';
import { adminWithService, callerFor, newAdmin } from '../../support/callers.js';
import { send } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const NOW = '2027-07-10T12:00:00.000Z';
const clock = { time: NOW };
const server = serverForTests({ externals: { now: () => new Date(clock.time) } });

async function linkedLog(fields) {
  const { admin, service } = await adminWithService(server);
  await admin.scan(service, 'LAST-WEEK', { scannedAt: '2027-07-04T08:00:00Z' });
  await admin.scan(service, 'TODAY', { scannedAt: '2027-07-10T08:00:00Z' });
  const wanted = { serviceId: service.id, view: 'log', ...fields };
  return { admin, service, wanted, link: await admin.post('/report-links', wanted) };
}

const read = async (url) => (await fetch(url)).text();

test('there is no link until an admin makes one', async () => {
  const { admin } = await adminWithService(server);

  expect(await admin.get('/report-links')).toEqual({ links: [] });
});

test("a link gives the table's present download without a token", async () => {
  const { admin, service, link } = await linkedLog();
  await admin.scan(service, 'LATER', { scannedAt: '2027-07-10T09:00:00Z' });

  const csv = await read(link.url);

  expect(csv).toContain('LATER');
  expect(csv).toBe(
    await (await send(server, admin, `/services/${service.id}/report.csv?view=log`)).text(),
  );
});

test('a link to seven days holds the first of them', async () => {
  const { link } = await linkedLog({ days: 7 });

  expect(await read(link.url)).toContain('LAST-WEEK');
});

test("a link's days move along with today", async () => {
  const { link } = await linkedLog({ days: 7 });
  onTestFinished(() => Object.assign(clock, { time: NOW }));

  clock.time = '2027-07-11T12:00:00Z';

  expect((await read(link.url)).match(/LAST-WEEK|TODAY/g)).toEqual(['TODAY']);
});

test('a reader cannot ask for other days', async () => {
  const { link } = await linkedLog({ days: 1 });

  expect(await read(`${link.url}?from=2027-01-01`)).toBe(await read(link.url));
});

test('a revoked link opens nothing', async () => {
  const { admin, link } = await linkedLog();

  await admin.delete(`/report-links/${link.id}`);

  expect((await fetch(link.url)).status).toBe(404);
});

test('the list says when a link was last read, and never shows its address', async () => {
  const {
    admin,
    link: { url, ...link },
  } = await linkedLog();

  await read(url);

  expect((await admin.get('/report-links')).links).toEqual([{ ...link, lastReadAt: NOW }]);
});

test('a link to a table that the report lacks is refused', async () => {
  await expect(linkedLog({ view: 'nothing' })).rejects.toMatchObject({ field: 'view' });
});

test('the API key cannot make a link', async () => {
  const { admin, wanted } = await linkedLog();
  const script = callerFor(server, { token: (await admin.post('/developer/api-key')).key });

  await expect(script.post('/report-links', wanted)).rejects.toMatchObject({ code: 'people_only' });
});

test("another organisation cannot link to a service's report", async () => {
  const { wanted } = await linkedLog();
  const stranger = await newAdmin(server);

  await expect(stranger.post('/report-links', wanted)).rejects.toMatchObject({ code: 'not_found' });
});
