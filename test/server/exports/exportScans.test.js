import { once } from 'node:events';
import { get } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import {
  adminWithService,
  newAdmin,
  newOperator,
  newService,
  scanOf,
  serviceWithRows,
} from '../../support/callers.js';
import { exportRows } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests({ settings: { LOG_LEVEL: 'silent' } });

async function postMany({ admin, service }, requests, value) {
  const scannedAt = '2027-03-01T08:00:00Z';
  for (let sent = 0; sent < requests; sent += 1) {
    await admin.postScans(Array.from({ length: 200 }, () => scanOf(service, value, { scannedAt })));
  }
}

test('a row says who, what, when, where, how and why', async () => {
  const { admin, service } = await adminWithService(server);
  const scan = await admin.scan(service, '00123', {
    scannedAt: '2027-07-10T16:00:00.250Z',
    lat: 51.5,
    lng: -0.12,
  });

  expect(await exportRows(admin)).toMatchObject([
    {
      id: scan.id,
      username: admin.user.username,
      value: '00123',
      scannedAt: '2027-07-10T18:00:00.250+02:00',
      lat: '51.5',
      lng: '-0.12',
      captureType: 'camera',
      service: 'Main gate',
      result: 'recorded',
      conflict: 'false',
    },
  ]);
});

test("a day is the organisation's, also when its clocks go forward", async () => {
  const { admin, service } = await adminWithService(server);
  const times = ['03-27T22:59', '03-27T23:00', '03-28T01:00', '03-28T21:59', '03-28T22:00'];
  await admin.postScans(
    times.map((time) => scanOf(service, 'A', { scannedAt: `2027-${time}:00Z` })),
  );

  const rows = await exportRows(admin, { from: '2027-03-28', to: '2027-03-28' });

  expect(rows.map(({ scannedAt }) => scannedAt)).toEqual([
    '2027-03-28T00:00:00.000+01:00',
    '2027-03-28T03:00:00.000+02:00',
    '2027-03-28T23:59:00.000+02:00',
  ]);
});

test('an export of one service leaves the others out', async () => {
  const { admin, service } = await adminWithService(server);
  await admin.scan(service, 'A1');
  await admin.scan(await newService(admin), 'B1');

  expect(await exportRows(admin, { serviceId: service.id })).toMatchObject([{ value: 'A1' }]);
});

test.each([
  [{ result: 'invalid' }, ['X9']],
  [{ flag: 'conflict' }, ['T10']],
  [{ q: 'T1' }, ['T1', 'T10', 'T10']],
  [{ q: 'lovelace', result: 'valid' }, ['T1']],
])('the filter %o exports %o', async (filters, values) => {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, [{ value: 'T1', response: 'Ada Lovelace' }, 'T10']);
  for (const value of ['T1', 'X9', 'T10']) await admin.scan(service, value);
  await admin.scan(service, 'T10', { offline: true, result: 'valid' });

  const rows = await exportRows(admin, filters);

  expect(rows.map(({ value }) => value)).toEqual(values);
});

test("an export of one user's scans leaves the others out", async () => {
  const { admin, service } = await adminWithService(server);
  const operator = await newOperator(server, admin, [service]);
  await admin.scan(service, 'A1');
  await operator.scan(service, 'B1');

  expect(await exportRows(admin, { userId: operator.user.id })).toMatchObject([{ value: 'B1' }]);
});

test('each of two entries names the other', async () => {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ['T1']);
  const first = await admin.scan(service, 'T1');
  const second = await admin.scan(service, 'T1', { offline: true, result: 'valid' });

  expect(await exportRows(admin)).toMatchObject([
    { conflictWith: second.id },
    { conflictWith: first.id },
  ]);
});

test("a use's details have columns of their own, beside the JSON", async () => {
  const admin = await newAdmin(server);
  const service = await admin.post('/services/from-use', { use: 'leads' });
  await admin.scan(service, 'MECARD:N:Müller,Eva;TEL:+44 20 7946 0000;;');

  expect(await exportRows(admin)).toMatchObject([
    {
      details: expect.stringContaining('"name": "Eva Müller"'),
      'details.name': 'Eva Müller',
      'details.phone': '+44 20 7946 0000',
    },
  ]);
});

test.each(['=1+1', '+49 30', '-2+3', '@SUM(A1)'])(
  'a scanned %j gets an apostrophe',
  async (value) => {
    const { admin, service } = await adminWithService(server);
    await admin.scan(service, value);

    expect(await exportRows(admin)).toMatchObject([{ value: `'${value}` }]);
  },
);

test.each(['<script>alert(1)</script>', 'a,"b"\r\nc', ' Zoë ', '1+1=', '+44 20 7946 0000'])(
  'a scanned %j is exported exactly',
  async (value) => {
    const { admin, service } = await adminWithService(server);
    await admin.scan(service, value);

    expect(await exportRows(admin)).toMatchObject([{ value }]);
  },
);

test('each GS1 field has a column', async () => {
  const { admin, service } = await adminWithService(server);
  await admin.scan(service, '(01)09520000000011(10)L7');

  const [row] = await exportRows(admin);

  expect(Object.entries(row).slice(-2)).toEqual([
    [expect.stringMatching(/^\(01\) /), '09520000000011'],
    [expect.stringMatching(/^\(10\) /), 'L7'],
  ]);
});

test.each([
  ['an answer', { type: 'text', prompt: 'Seat' }, { value: '4A' }, { Seat: '4A' }],
  [
    'a number below zero',
    { type: 'number', prompt: 'Degrees' },
    { value: '-18.5' },
    { Degrees: '-18.5' },
  ],
  [
    'a prompt like a formula',
    { type: 'text', prompt: '=A1' },
    { value: '=B1' },
    { "'=A1": "'=B1" },
  ],
  [
    'a prompt like a fixed heading',
    { type: 'text', prompt: 'value' },
    { value: '9' },
    { value: 'A1', 'value (2)': '9' },
  ],
  [
    'a photo',
    { type: 'photo', prompt: 'Damage' },
    { value: '', mediaPath: 'a.jpg' },
    { Damage: expect.stringMatching(/^http:.+\/media\/.+\/asked$/) },
  ],
])("%s stands in its question's column", async (_, question, answer, cells) => {
  const { admin, service } = await adminWithService(server, {
    questions: [{ id: 'asked', ...question }],
  });
  await admin.scan(service, 'A1', { answers: [{ questionId: 'asked', ...answer }] });

  expect(await exportRows(admin)).toMatchObject([cells]);
});

test('an answer to a question since removed keeps its heading', async () => {
  const { admin, service } = await adminWithService(server, {
    questions: [{ id: 'seat', type: 'text', prompt: 'Seat' }],
  });
  await admin.scan(service, 'A1', { answers: [{ questionId: 'seat', value: '4A' }] });

  await admin.patch(`/services/${service.id}`, { questions: [] });

  expect(await exportRows(admin)).toMatchObject([{ Seat: '4A' }]);
});

test('a voided scan says who voided it and why', async () => {
  const { admin, service } = await adminWithService(server);
  const scan = await admin.scan(service, 'A1');

  await admin.post(`/scans/${scan.id}/void`, { reason: 'Wrong guest' });

  expect(await exportRows(admin)).toMatchObject([
    { voidedBy: admin.user.username, voidReason: 'Wrong guest' },
  ]);
});

test('a long export holds each scan once, even when all have the same time', async () => {
  const event = await adminWithService(server);
  await postMany(event, 6, 'A1');

  const ids = (await exportRows(event.admin)).map(({ id }) => id);

  expect([ids.length, new Set(ids).size]).toEqual([1200, 1200]);
});

test('more stalled downloads than connections hold up neither a scan nor its review', async () => {
  const event = await adminWithService(server);
  await postMany(event, 6, 'A'.repeat(8000));
  const unread = { headers: { authorization: `Bearer ${event.admin.token}` } };
  const downloads = Array.from({ length: 8 }, () => get(`${server.url}/export`, unread));
  onTestFinished(() => downloads.forEach((download) => download.destroy()));
  await Promise.any(downloads.map((download) => once(download, 'response')));

  const { id } = await event.admin.scan(event.service, 'B1');

  expect(await event.admin.get(`/scans/${id}`)).toMatchObject({ value: 'B1' });
});

test('a download that breaks halfway does not look complete', async () => {
  const event = await adminWithService(server);
  await postMany(event, 3, 'A1');
  const { id } = await event.admin.scan(event.service, 'B1', { scannedAt: '2027-03-02T08:00:00Z' });
  await server.db.query("update scans set received_at = 'infinity' where id = $1", [id]);

  await expect(exportRows(event.admin)).rejects.toMatchObject({ code: 'unreachable' });
});

test('days in the wrong order are refused', async () => {
  const { admin } = await adminWithService(server);

  await expect(exportRows(admin, { from: '2027-03-02', to: '2027-03-01' })).rejects.toMatchObject({
    field: 'to',
  });
});
