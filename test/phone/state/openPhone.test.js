import { expect, test, vi } from 'vitest';
import { openPhone } from '../../../mobile/state/openPhone.js';
import { createFakeServer } from '../../fakeApi/index.js';
import { memoryDevice } from '../../support/memoryDevice.js';

test('a failed migration is reported to diagnostics', async () => {
  const { url, adapter, calls } = createFakeServer();
  const reports = [];
  calls['POST /diagnostics'] = ({ body }) => ({ count: reports.push(body) });
  const device = await memoryDevice({ serverUrl: url, adapter });
  await (await device.openDatabase()).execAsync('create table scans (in_the_way)');

  await expect(openPhone(device)).rejects.toThrow('already exists');

  await vi.waitFor(() => expect(reports).toMatchObject([{ appVersion: '1.0.0' }]));
});
