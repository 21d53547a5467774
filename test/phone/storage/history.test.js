import { expect, test } from 'vitest';
import { listHistory } from '../../../mobile/storage/history.js';
import { queueMedia, setMediaState } from '../../../mobile/storage/media.js';
import { markFailed } from '../../../mobile/storage/outbox.js';
import { prepareDatabase } from '../../../mobile/storage/prepareDatabase.js';
import { insertScans } from '../../../mobile/storage/scans.js';
import { openMemoryDatabase } from '../../support/sqlite.js';

const ANNA = { id: 'anna', orgId: 'harbour', role: 'operator' };
const ADMIN = { id: 'maria', orgId: 'harbour', role: 'admin' };
const USUAL = {
  orgId: 'harbour',
  userId: 'anna',
  serviceId: 'gate',
  result: 'valid',
  response: '',
};

function scanOf(value, fields) {
  return {
    ...USUAL,
    id: value,
    code: value,
    value,
    scannedAt: '2027-07-10T16:00:00.000Z',
    ...fields,
  };
}

async function storing(scans) {
  const db = await openMemoryDatabase();
  await prepareDatabase(db);
  await insertScans(db, scans);
  return db;
}

async function valuesListed(db, user, filter) {
  return (await listHistory(db, user, filter)).map(({ value }) => value);
}

const numbered = (count) => Array.from({ length: count }, (_, index) => scanOf(`T${index}`));

const SHARED_PHONE = [
  scanOf('own'),
  scanOf("colleague's", { userId: 'ben', serviceId: 'bar' }),
  scanOf("stranger's", { userId: 'eve', orgId: 'other' }),
];

test('an operator sees only their own scans', async () => {
  expect(await valuesListed(await storing(SHARED_PHONE), ANNA)).toEqual(['own']);
});

test("an admin sees the organisation's scans, newest first", async () => {
  expect(await valuesListed(await storing(SHARED_PHONE), ADMIN)).toEqual(["colleague's", 'own']);
});

test('a service filter leaves out the other services', async () => {
  const db = await storing(SHARED_PHONE);

  expect(await valuesListed(db, ADMIN, { serviceId: 'gate' })).toEqual(['own']);
});

test('a scan saved between two pages makes the second repeat nothing', async () => {
  const db = await storing(numbered(52));
  const first = await listHistory(db, ANNA);

  await insertScans(db, [scanOf('new')]);

  expect(await valuesListed(db, ANNA, { beforeSeq: first.at(-1).seq })).toEqual(['T1', 'T0']);
});

test('a search reaches the oldest of many scans', async () => {
  const db = await storing([scanOf('needle 1'), scanOf('needle 2'), ...numbered(4_999)]);

  expect(await valuesListed(db, ANNA, { search: 'needle' })).toEqual(['needle 2', 'needle 1']);
});

test.each([
  ['kt0', ['TKT001']],
  ['ÖZIL', ['B2']],
  ['%', ['50% "off" [a*b]']],
  ['"off" [a*', ['50% "off" [a*b]']],
  ['_', []],
  ['harbour', []],
])('a search for %s finds %j', async (search, found) => {
  const scans = [
    scanOf('TKT001'),
    scanOf('B2', { response: 'Mia özil' }),
    scanOf('50% "off" [a*b]'),
  ];

  expect(await valuesListed(await storing(scans), ANNA, { search })).toEqual(found);
});

test('failed uploads are refused scans and scans with a refused photo', async () => {
  const withPhoto = scanOf('photo', { answers: [{ questionId: 'q', mediaPath: '1.jpg' }] });
  const db = await storing([scanOf('refused'), withPhoto, scanOf('fine')]);
  await markFailed(db, 'scans', [{ id: 'refused', revision: 1, message: 'Malformed.' }]);
  await queueMedia(db, 'scan', [withPhoto]);
  await setMediaState(db, { fileName: '1.jpg', ownerIds: ['photo'] }, 'failed', 'Too large.');

  expect(await valuesListed(db, ANNA, { failedOnly: true })).toEqual(['photo', 'refused']);
});
