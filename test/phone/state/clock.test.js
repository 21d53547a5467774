import { DAY_MS, HOUR_MS } from '@scanstead/core/common/days.js';
import { beforeEach, describe, expect, test } from 'vitest';
import { callerFor, newAdmin, newOperator, serviceWithRows } from '../../support/callers.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';

const MORNING = Date.parse('2027-07-10T08:00:00Z');
const ROWS = [
  'T1',
  'T2',
  { value: 'EXPIRED', columns: { validUntil: '2027-01-31' } },
  { value: 'SUMMER', columns: { validFrom: '2027-07-01' } },
];

let now;
const server = serverForTests({ externals: { now: () => new Date(now ?? MORNING) } });
beforeEach(() => {
  now = MORNING;
});

const afterHours = (hours) => new Date(MORNING + hours * HOUR_MS).toISOString();

/** Tickets for once a day, and a phone whose clock is `error` ahead when it signs in. */
async function eventWithClock(error = 0) {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ROWS, { use: 'tickets', limit: { per: 'day' } });
  const operator = await newOperator(server, admin, [service]);
  const gate = await phoneFor(server, operator, { now: () => now + error });
  const setClockTo = (time) => (error = time - now);
  async function uploaded({ id }) {
    await gate.goOnline();
    return admin.get(`/scans/${id}`);
  }
  return { admin, service, operator, gate, setClockTo, uploaded };
}

describe('online', () => {
  test('a clock that is a day ahead does not let a once-a-day ticket in again', async () => {
    const { service, gate, setClockTo } = await eventWithClock();
    await gate.scan(service, 'T1');
    setClockTo(now + DAY_MS);

    expect((await gate.scan(service, 'T1')).result).toBe('duplicate');
  });

  test('a clock that is a year behind does not let an expired ticket in', async () => {
    const { service, operator } = await eventWithClock();

    const scan = await operator.scan(service, 'EXPIRED', { scannedAt: '2026-07-10T08:00:00Z' });

    expect(scan).toMatchObject({ result: 'invalid', scannedAt: afterHours(0) });
  });

  test('one scan is enough for the phone to learn that its clock was moved', async () => {
    const { service, gate, setClockTo } = await eventWithClock();
    setClockTo(now + DAY_MS);
    await gate.scan(service, 'T1');
    await gate.goOffline();

    expect((await gate.scan(service, 'T2')).scannedAt).toBe(afterHours(0));
  });

  test('a script with the API key still names the time of its scan', async () => {
    const { admin, service } = await eventWithClock();
    const script = callerFor(server, { token: (await admin.post('/developer/api-key')).key });
    const scannedAt = '2027-01-10T08:00:00.000Z';

    const scan = await script.scan(service, 'EXPIRED', { scannedAt, deviceId: 'turnstile-4' });

    expect(scan).toMatchObject({ result: 'valid', scannedAt });
  });
});

describe('offline, when a slow clock is put right', () => {
  async function afterPuttingRight(slowBy) {
    const event = await eventWithClock(-slowBy);
    await event.gate.scan(event.service, 'T1');
    await event.gate.goOffline();
    now += HOUR_MS;
    event.setClockTo(now);
    return event;
  }

  test('a scan is stored at the right time', async () => {
    const { service, gate, uploaded } = await afterPuttingRight(DAY_MS);
    const scan = await gate.scan(service, 'T2');
    now += HOUR_MS;

    expect(await uploaded(scan)).toMatchObject({ scannedAt: afterHours(1), timeUncertain: false });
  });

  test('a second entry on the same day is flagged', async () => {
    const { service, gate, uploaded } = await afterPuttingRight(DAY_MS);
    const scan = await gate.scan(service, 'T1');

    expect(await uploaded(scan)).toMatchObject({ result: 'valid', conflict: true });
  });

  test('a scan that may have come before or after the change is marked uncertain', async () => {
    const { service, gate, uploaded } = await afterPuttingRight(HOUR_MS);
    const scan = await gate.scan(service, 'T2');
    now += 5 * HOUR_MS;

    expect((await uploaded(scan)).timeUncertain).toBe(true);
  });
});

describe('offline, when a fast clock resets to 1970', () => {
  async function afterReset() {
    const event = await eventWithClock(HOUR_MS);
    await event.gate.goOffline();
    now += HOUR_MS;
    const scanBefore = await event.gate.scan(event.service, 'T1');
    now += HOUR_MS;
    event.setClockTo(0);
    return { ...event, scanBefore };
  }

  test('the phone goes on from its last scan, so dated tickets still get in', async () => {
    const { service, gate } = await afterReset();

    expect(await gate.scan(service, 'SUMMER')).toMatchObject({
      result: 'valid',
      scannedAt: afterHours(1),
      timeUncertain: true,
    });
  });

  test('the server works out the right time', async () => {
    const { service, gate, uploaded } = await afterReset();
    const scan = await gate.scan(service, 'T2');
    now += HOUR_MS;

    expect(await uploaded(scan)).toMatchObject({ scannedAt: afterHours(2), timeUncertain: false });
  });

  test('the time stays uncertain if the clock is set again before the upload', async () => {
    const { service, gate, setClockTo, uploaded } = await afterReset();
    const scan = await gate.scan(service, 'T2');
    setClockTo(now);

    expect(await uploaded(scan)).toMatchObject({ scannedAt: afterHours(1), timeUncertain: true });
  });

  test('a scan from before the reset keeps its time', async () => {
    const { scanBefore, uploaded } = await afterReset();

    expect(await uploaded(scanBefore)).toMatchObject({
      scannedAt: afterHours(1),
      timeUncertain: false,
    });
  });
});

test.each(['1969-12-31T23:00:00Z', '1970-01-01T00:05:00Z', '2027-07-11T08:00:00Z'])(
  'an offline scan that only says %s is stored at its arrival, marked uncertain',
  async (scannedAt) => {
    const { service, operator } = await eventWithClock();

    const scan = await operator.scan(service, 'T1', { offline: true, result: 'valid', scannedAt });

    expect(scan).toMatchObject({ scannedAt: afterHours(0), timeUncertain: true });
  },
);
