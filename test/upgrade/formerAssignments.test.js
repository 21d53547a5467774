import { expect, onTestFinished, test } from 'vitest';
import { hasHadService } from '../../server/scans/formerAssignments.js';
import { upgradedServer } from './released.js';

test('whoever scanned with a service before the upgrade counts as having had it', async () => {
  const server = await upgradedServer();
  onTestFinished(() => server.stop());
  const { rows } = await server.db.query(
    'select user_id, service_id from scans where user_id is not null limit 1',
  );
  const unassigned = { id: rows[0].user_id, role: 'operator', serviceIds: [] };

  expect(await hasHadService(server.db, unassigned, { id: rows[0].service_id })).toBe(true);
});
