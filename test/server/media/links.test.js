import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { adminWithService, scanOf } from '../../support/callers.js';
import { PICTURE, postPicture, send } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const NOW = '2027-07-10T12:00:00.000Z';
const clock = { time: NOW };
const server = serverForTests({ externals: { now: () => new Date(clock.time) } });

const WITH_PHOTO = {
  questions: [{ id: 'photo', type: 'photo', prompt: 'Photo', askAt: 'request' }],
};

async function scanWithPicture() {
  const { admin, service } = await adminWithService(server, WITH_PHOTO);
  const { id } = await admin.scan(service, 'T1');
  await postPicture(admin, { scanId: id });
  const { media } = await admin.get(`/scans/${id}`);
  return { admin, id, link: media[0].url };
}

test('a signed link opens the picture without a token', async () => {
  const { link } = await scanWithPicture();

  const reply = await send(server, null, link);

  expect(reply.headers.get('content-type')).toBe('image/jpeg');
  expect(Buffer.from(await reply.arrayBuffer())).toEqual(PICTURE);
});

test('a signed link stops working after an hour', async () => {
  const { link } = await scanWithPicture();
  onTestFinished(() => Object.assign(clock, { time: NOW }));

  clock.time = '2027-07-10T13:00:01Z';

  expect((await send(server, null, link)).status).toBe(403);
});

test('a signed link opens no other picture', async () => {
  const { id, link } = await scanWithPicture();

  expect((await send(server, null, link.replace(id, randomUUID()))).status).toBe(403);
});

test("a click on a picture's lasting address leads to the console", async () => {
  const { id } = await scanWithPicture();
  const click = { headers: { accept: 'text/html,*/*' }, redirect: 'manual' };

  const reply = await send(server, null, `/media/${id}/photo`, click);

  expect(reply.headers.get('location')).toBe(`/console/pictures/${id}/photo`);
});

test("one upload gives each of a batch's scans the picture", async () => {
  const { admin, service } = await adminWithService(server, WITH_PHOTO);
  const scans = await admin.postScans([scanOf(service, 'T1'), scanOf(service, 'T10')]);

  await postPicture(admin, { scanId: scans.map(({ id }) => id) });

  expect((await admin.get(`/scans/${scans[1].id}`)).media).toMatchObject([{ questionId: 'photo' }]);
});

test('an upload may name one scan twice', async () => {
  const { admin, service } = await adminWithService(server, WITH_PHOTO);
  const { id } = await admin.scan(service, 'T1');

  await postPicture(admin, { scanId: [id, id] });

  expect((await admin.get(`/scans/${id}`)).media).toHaveLength(1);
});

test('a page that calls itself a picture is refused', async () => {
  const { admin, id } = await scanWithPicture();

  await expect(postPicture(admin, { scanId: id }, '<svg><script/></svg>')).rejects.toMatchObject({
    code: 'not_an_image',
  });
});
