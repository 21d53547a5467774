import { DAY_MS } from '@scanstead/core/common/days.js';
import { beforeEach, expect, test } from 'vitest';
import { undoScan } from '../../../mobile/scanning/changeScans.js';
import { eventWithTickets } from '../../support/event.js';
import { onlyFor, serverError } from '../../support/networks.js';
import { addPhoto, PHOTO_QUESTION, picturesOn } from '../../support/photos.js';
import { serverForTests } from '../../support/server.js';

let daysPassed = 0;
const now = () => new Date(Date.now() + daysPassed * DAY_MS);
const server = serverForTests({ externals: { now } });

beforeEach(() => {
  daysPassed = 0;
});

async function gateWithPhoto(network) {
  const { service, north } = await eventWithTickets(server, ['T1'], {
    questions: [PHOTO_QUESTION],
  });
  if (network) north.network = network;
  const scan = await north.scan(service, 'T1');
  await addPhoto(north, [scan]);
  await north.sync();
  await north.sync();
  return { north, scan };
}

function syncAfter(days, gate) {
  daysPassed = days;
  return gate.sync();
}

test('a sent picture is still on the phone after 29 days', async () => {
  const { north } = await gateWithPhoto();

  await syncAfter(29, north);

  expect(picturesOn(north)).toEqual(['photo.jpg']);
});

test('a sent picture leaves the phone after 30 days', async () => {
  const { north } = await gateWithPhoto();

  await syncAfter(30, north);

  expect(picturesOn(north)).toEqual([]);
});

test('a picture that was never sent stays', async () => {
  const { north } = await gateWithPhoto(onlyFor('/media', serverError(503)));

  await syncAfter(31, north);

  expect(picturesOn(north)).toEqual(['photo.jpg']);
});

test("moving the phone's clock a year on removes no picture", async () => {
  const { north } = await gateWithPhoto();
  north.device.now = () => Date.now() + 365 * DAY_MS;

  await north.sync();

  expect(picturesOn(north)).toEqual(['photo.jpg']);
});

test('a later change to its scan does not queue a removed picture again', async () => {
  const { north, scan } = await gateWithPhoto();
  await syncAfter(31, north);

  await undoScan(north.phone, scan.id);

  await north.sync();
  expect(north.status().unsent).toMatchObject({ media: 0, failed: 0 });
});
