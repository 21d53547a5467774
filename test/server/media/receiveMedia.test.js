import { expect, test } from 'vitest';
import { adminWithService } from '../../support/callers.js';
import { PICTURE, postPicture, send } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const questions = [{ id: 'photo', type: 'photo', prompt: 'Photo' }];
const RETAKE = Buffer.concat([PICTURE, Buffer.from('retake')]);

async function storedFiles({ user }) {
  const { rows } = await server.db.query('select bytes from media_files where org_id = $1', [
    user.orgId,
  ]);
  return rows.map(({ bytes }) => bytes);
}

test('a picture for a question that the service never had is refused', async () => {
  const { admin, service } = await adminWithService(server);
  const { id } = await admin.scan(service, 'A1');

  await expect(postPicture(admin, { scanId: id })).rejects.toMatchObject({ field: 'questionId' });
});

test('a picture for a question that was removed since is stored', async () => {
  const { admin, service } = await adminWithService(server, { questions });
  const { id } = await admin.scan(service, 'A1');
  await admin.patch(`/services/${service.id}`, { questions: [] });

  await postPicture(admin, { scanId: id });

  expect(await storedFiles(admin)).toEqual([PICTURE]);
});

test('a replaced picture is deleted', async () => {
  const { admin, service } = await adminWithService(server, { questions });
  const { id } = await admin.scan(service, 'A1');
  await postPicture(admin, { scanId: id });

  await postPicture(admin, { scanId: id }, RETAKE);

  expect(await storedFiles(admin)).toEqual([RETAKE]);
});

test("a batch's picture stays for its other scans when one replaces it", async () => {
  const { admin, service } = await adminWithService(server, { questions });
  const [first, second] = [await admin.scan(service, 'A1'), await admin.scan(service, 'A2')];
  await postPicture(admin, { scanId: [first.id, second.id] });

  await postPicture(admin, { scanId: first.id }, RETAKE);

  expect((await send(server, admin, `/media/${second.id}/photo`)).status).toBe(200);
});
