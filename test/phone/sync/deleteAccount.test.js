import { describe, expect, test } from 'vitest';
import { keepDraft } from '../../../mobile/scanning/answerDrafts.js';
import { deleteAccount } from '../../../mobile/sync/deleteAccount.js';
import { newAdmin, newEmail, newOperator, serviceWithRows } from '../../support/callers.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';

const DELETED_USER = expect.stringMatching(/^Deleted user \w{4}$/);

const server = serverForTests();

async function gateWithOperator() {
  const admin = await newAdmin(server, { plan: 'free' });
  const service = await serviceWithRows(admin, ['T1', 'T2']);
  return { admin, service, operator: await newOperator(server, admin, [service], newEmail()) };
}

describe('deleting an account on a phone', () => {
  async function phoneWithUnsentScan(caller, service) {
    const handset = await phoneFor(server, caller);
    await handset.goOffline();
    await handset.scan(service, 'T1');
    handset.network = (request, send) => send(request);
    handset.phone.status.setState({ connected: true });
    return handset;
  }

  test('sends its waiting scans first', async () => {
    const { operator, service } = await gateWithOperator();
    const { phone } = await phoneWithUnsentScan(operator, service);

    await deleteAccount(phone, {});

    expect(await scansOnServer(server, service)).toMatchObject([
      { value: 'T1', username: DELETED_USER },
    ]);
  });

  test('is refused while a scan cannot be sent', async () => {
    const { operator, service } = await gateWithOperator();
    const handset = await phoneWithUnsentScan(operator, service);
    handset.network = (request, send) =>
      request.url === '/scans' ? { status: 503, data: '' } : send(request);

    await expect(deleteAccount(handset.phone, {})).rejects.toThrow('has not reached the server');
  });

  test('takes the name off the scans that stay on it', async () => {
    const { operator, service } = await gateWithOperator();
    const handset = await phoneWithUnsentScan(operator, service);

    await deleteAccount(handset.phone, {});

    expect(await handset.storedScans()).toMatchObject([{ username: DELETED_USER }]);
  });

  test("removes a deleted organisation's scans from it", async () => {
    const { admin, service } = await gateWithOperator();
    const handset = await phoneWithUnsentScan(admin, service);

    await deleteAccount(handset.phone, { organisationName: 'Harbour Events' });

    expect(await handset.storedScans()).toEqual([]);
  });

  test("keeps only another organisation's unfinished answers on it", async () => {
    const [other, own] = [await gateWithOperator(), await gateWithOperator()];
    const handset = await phoneWithUnsentScan(other.admin, other.service);
    await handset.signIn(own.admin);
    await handset.scan(own.service, 'T1');
    for (const { id, serviceId } of await handset.storedScans()) {
      await keepDraft(handset.phone, { serviceId, scanIds: [id], askAt: 'scan', answers: [] });
    }

    await deleteAccount(handset.phone, { organisationName: 'Harbour Events' });

    const { answerDrafts } = handset.phone.preferences.getState();
    expect(answerDrafts).toMatchObject([{ serviceId: other.service.id }]);
  });
});
