import { expect, test } from 'vitest';
import { newAdmin, newService } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const answers = ['name', 'notes'].map((questionId) => ({ questionId, value: 'Ada' }));

test.each([
  ['leads', ['name']],
  [null, []],
])("with the use %s, colleagues' phones get the answers %j", async (use, shared) => {
  const admin = await newAdmin(server);
  const service = await newService(admin, { use, duplicates: 'warn' });
  await admin.scan(service, 'A1', { answers });

  const { scans } = await admin.get(`/services/${service.id}/accepted-scans`);

  expect(scans[0].answers.map(({ questionId }) => questionId)).toEqual(shared);
});
