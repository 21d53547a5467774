import { MINUTE_MS, SECOND_MS } from '@scanstead/core/common/days.js';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { FALLBACK_INTERVAL_MS, FALLBACK_ROUNDS } from '../../../mobile/sync/listenForChanges.js';
import { keepInSync, watchService } from '../../../mobile/sync/triggers.js';
import { createFakeServer } from '../../fakeApi/index.js';
import { serviceWithRows } from '../../support/callers.js';
import { eventWithTwoGates } from '../../support/event.js';
import { dropped, portalPage, recordTraffic } from '../../support/networks.js';

const HALF_A_SECOND_MS = 500;
const letTimePass = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);

async function northGateOnScan(network) {
  const event = await eventWithTwoGates(createFakeServer(), ['T1']);
  const { service, north } = event;
  if (network) north.network = network;
  vi.useFakeTimers();
  const stop = keepInSync(north.phone);
  watchService(north.phone, service.id);
  onTestFinished(() => {
    stop();
    vi.useRealTimers();
  });
  await letTimePass(SECOND_MS);

  async function scanOffline(value) {
    await north.goOffline();
    return north.scan(service, value);
  }
  return { ...event, stop, scanOffline };
}

describe('with Scan open, half a second brings', () => {
  test('an edited row', async () => {
    const { saveRows, scanOffline } = await northGateOnScan();
    await saveRows([{ value: 'T1', status: 'invalid', response: 'Refunded' }]);

    await letTimePass(HALF_A_SECOND_MS);

    expect(await scanOffline('T1')).toMatchObject({ result: 'invalid', reason: 'Refunded' });
  });

  test("another phone's scan", async () => {
    const { service, south, scanOffline } = await northGateOnScan();
    await south.scan(service, 'T1');

    await letTimePass(HALF_A_SECOND_MS);

    expect((await scanOffline('T1')).result).toBe('duplicate');
  });

  test('a changed service', async () => {
    const { admin, service, north } = await northGateOnScan();
    await admin.patch(`/services/${service.id}`, { name: 'Side gate' });

    await letTimePass(HALF_A_SECOND_MS);

    expect(north.phone.account.getState().services).toMatchObject([{ name: 'Side gate' }]);
  });
});

test('an idle phone on Scan makes at most 6 requests a minute, with 50 services', async () => {
  const { admin, service, north } = await northGateOnScan();
  const serviceIds = [service.id];
  while (serviceIds.length < 50) serviceIds.push((await serviceWithRows(admin, ['T1'])).id);
  await admin.patch(`/users/${north.operator.user.id}`, { serviceIds });
  await north.sync();
  await letTimePass(SECOND_MS);
  const traffic = recordTraffic(north);

  await letTimePass(2 * MINUTE_MS);

  expect(traffic.length).toBeLessThanOrEqual(12);
});

test('after an outage, changes arrive at once again', async () => {
  const { north, saveRows, scanOffline } = await northGateOnScan(dropped);
  await letTimePass(10 * MINUTE_MS);
  recordTraffic(north);
  await letTimePass(20 * SECOND_MS);
  await saveRows([{ value: 'T2' }]);

  await letTimePass(HALF_A_SECOND_MS);

  expect((await scanOffline('T2')).result).toBe('valid');
});

test('a phone that has stopped listening makes no request', async () => {
  const { north, stop } = await northGateOnScan();
  const traffic = recordTraffic(north);

  stop();

  await letTimePass(2 * MINUTE_MS);
  expect(traffic).toEqual([]);
});

describe('behind a proxy that cuts held requests off', () => {
  const proxy = (request, send) => (request.params?.wait > 0 ? portalPage(504)() : send(request));

  test('changes arrive at intervals', async () => {
    const { saveRows, scanOffline } = await northGateOnScan(proxy);
    await saveRows([{ value: 'T2' }]);

    await letTimePass(FALLBACK_INTERVAL_MS);

    expect((await scanOffline('T2')).result).toBe('valid');
  });

  test('the server keeps the last word on scans', async () => {
    const { service, north } = await northGateOnScan(proxy);

    expect((await north.scan(service, 'T1')).validatedBy).toBe('server');
  });

  test('the phone tries a held request again after two minutes', async () => {
    const { north } = await northGateOnScan(proxy);
    const traffic = recordTraffic(north);

    await letTimePass(FALLBACK_ROUNDS * FALLBACK_INTERVAL_MS);

    expect(traffic.filter(({ request }) => request.params?.wait > 0)).toHaveLength(1);
  });
});
