import { USE_CASES } from '@scanstead/core/useCases/index.js';
import { expect, test } from 'vitest';
import { newAdmin, newService } from '../../support/callers.js';
import { eventWithTwoGates } from '../../support/event.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const QUESTION = { id: 'note', type: 'text', prompt: 'Note', order: 0 };
const checkWith = (condition) => ({ when: [condition], outcome: 'refuse', message: 'No' });

/** A newer server, which also sends a copy of the first service with these fields. */
const alsoSending = (fields) => async (request, send) => {
  const reply = await send({ ...request, timeout: 0 });
  if (request.url !== '/services') return reply;
  const { services } = JSON.parse(reply.data);
  services.push({ ...services[0], id: 'newer', name: 'Newer', ...fields });
  return { ...reply, data: JSON.stringify({ services }) };
};

async function accountAfterSync(fields) {
  const admin = await newAdmin(server);
  await newService(admin);
  const { phone } = await phoneFor(server, admin, { network: alsoSending(fields) });
  return phone.account.getState();
}

test.each([
  ['use case', { use: 'parking' }],
  ['method', { validation: 'signature' }],
  ['mode', { defaultMode: 'sweeping' }],
  ['question type', { questions: [{ ...QUESTION, type: 'video' }] }],
  ['field of a question', { questions: [{ ...QUESTION, maxLength: 5 }] }],
  ['subject of a check', { checks: [checkWith({ subject: 'weather', op: 'is', value: 'rain' })] }],
  ['setting', { geofence: { radiusM: 50 } }],
  ['setting of the limit', { limit: { times: 1, per: 'day', resetsOn: 'Monday' } }],
  ['setting of its use case', { use: 'leads', settings: { needsConsentForm: true } }],
])('a service with an unknown %s needs an update, and the other works', async (name, fields) => {
  expect(await accountAfterSync(fields)).toMatchObject({
    services: [{ name: 'Main gate' }],
    unsupportedServices: [{ id: 'newer', name: 'Newer' }],
  });
});

test('an unknown setting that is switched off needs no update', async () => {
  const account = await accountAfterSync({ geofence: null, beeps: false, zones: [] });

  expect(account).toMatchObject({ services: [{}, { name: 'Newer' }], unsupportedServices: [] });
});

test('beside a service that they do not know, two connected gates admit a ticket once', async () => {
  const { service, north, south } = await eventWithTwoGates(server, ['T1']);
  for (const gate of [north, south]) {
    gate.network = alsoSending({ use: 'parking' });
    await gate.sync();
  }
  await north.scan(service, 'T1');

  expect((await south.scan(service, 'T1')).result).toBe('duplicate');
});

test("every use case's service is understood as this server sends it", async () => {
  const admin = await newAdmin(server);
  for (const { id } of USE_CASES) await admin.post('/services/from-use', { use: id });

  const { phone } = await phoneFor(server, admin);

  expect(phone.account.getState().services).toHaveLength(USE_CASES.length);
});
