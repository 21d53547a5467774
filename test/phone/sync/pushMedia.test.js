import { expect, test } from 'vitest';
import { answerScans } from '../../../mobile/scanning/changeScans.js';
import { PICTURE } from '../../support/dataFlow.js';
import { eventWithTickets } from '../../support/event.js';
import { onlyFor, recordTraffic, serverError } from '../../support/networks.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const question = { id: 'damage', type: 'photo', prompt: 'Damage' };

async function gateWithPhoto(values, photo = PICTURE) {
  const event = await eventWithTickets(server, ['T1', 'T2'], { questions: [question] });
  const { service, north } = event;
  north.device.mediaFiles.files.set('photo.jpg', new Blob([photo], { type: 'image/jpeg' }));
  await north.goOffline();
  const ids = (await north.read(service, values)).map(({ scan }) => scan.id);
  await answerScans(
    north.phone,
    ids,
    [question],
    [{ questionId: 'damage', value: '', mediaPath: 'photo.jpg' }],
  );
  return { ...event, ids };
}

test('a photo follows its scan to the server', async () => {
  const { admin, north, ids } = await gateWithPhoto(['T1']);

  await north.goOnline();

  expect((await admin.get(`/scans/${ids[0]}`)).media).toMatchObject([{ questionId: 'damage' }]);
});

test('a photo that gets 503 is still waiting after a restart, with its scan stored', async () => {
  const { north } = await gateWithPhoto(['T1']);
  north.network = onlyFor('/media', serverError(503));
  await north.sync();

  await north.restart();

  expect(north.status().unsent).toMatchObject({ scans: 0, media: 1 });
});

test('a photo that gets 503 does not take the last word from the server', async () => {
  const { service, north } = await gateWithPhoto(['T1']);
  north.phone.status.setState({ connected: true });
  north.network = onlyFor('/media', serverError(503));
  await north.sync();

  const scan = await north.scan(service, 'T2');

  expect(scan.validatedBy).toBe('server');
});

test("a batch's photo is uploaded once", async () => {
  const { north } = await gateWithPhoto(['T1', 'T2']);
  const traffic = recordTraffic(north);

  await north.sync();

  expect(traffic.filter(({ request }) => request.url === '/media')).toMatchObject([
    { reply: { status: 200 } },
  ]);
});

test('a file that the server refuses is marked failed', async () => {
  const { north } = await gateWithPhoto(['T1'], 'not a picture');

  await north.goOnline();

  expect(north.status().unsent).toMatchObject({ media: 0, failed: 1 });
});
