import { expect, test } from 'vitest';
import { scanUploadSchema } from '../schemas/scan.js';
import { addServerFields } from './addServerFields.js';

const ID = '00000000-0000-4000-8000-000000000001';
const receivedAt = '2027-07-10T18:00:00.000Z';
const ana = { id: 'ana', orgId: 'fair', username: 'Ana', role: 'operator' };

test("the server's fields replace the upload's own", () => {
  const parsed = scanUploadSchema.parse({
    id: ID,
    serviceId: ID,
    userId: ID,
    value: 'T1',
    captureType: 'camera',
    scannedAt: '2027-07-09T18:00:00.000Z',
  });

  const upload = addServerFields(parsed, { user: ana, author: ana, receivedAt });

  expect(upload).toMatchObject({ value: 'T1', userId: 'ana', scannedAt: receivedAt });
});
