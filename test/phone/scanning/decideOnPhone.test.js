import { HOUR_MS } from '@scanstead/core/common/days.js';
import { DUPLICATE_POLICIES } from '@scanstead/core/schemas/service.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { undoScan } from '../../../mobile/scanning/changeScans.js';
import { newAdmin, serviceWithRows } from '../../support/callers.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();

const ROWS = [
  { value: 'T1', response: 'Row 4' },
  { value: 'T2', response: 'Refunded', status: 'invalid' },
  { value: 'WRISTBAND', columns: { sameAs: 'T1' } },
  { value: '0042100005264' },
];

const anyService = fc.record({
  validation: fc.constantFrom('record', 'database', 'mask'),
  maskPattern: fc.constant('T\\d'),
  duplicates: fc.constantFrom(...DUPLICATE_POLICIES),
  limit: fc.record({
    times: fc.integer({ min: 1, max: 3 }),
    per: fc.constantFrom('ever', 'day'),
    dayStartsAt: fc.nat(23),
  }),
});

const anyHistory = fc.array(
  fc.record({
    value: fc.constantFrom(...ROWS.map(({ value }) => value), '042100005264', 'FORGED'),
    hoursLater: fc.integer({ min: 1, max: 12 }),
    isUndone: fc.constantFrom(false, false, false, true),
  }),
  { minLength: 10, maxLength: 20 },
);

const shownOf = ({ result, response, code, lastUse }) => ({ result, response, code, lastUse });

test('the same history gives the same verdicts on an offline phone and on the server', async () => {
  const property = fc.asyncProperty(anyService, anyHistory, async (fields, history) => {
    const admin = await newAdmin(server);
    const onPhone = await serviceWithRows(admin, ROWS, fields);
    const onServer = await serviceWithRows(admin, ROWS, fields);
    let elapsed = 0;
    const gate = await phoneFor(server, admin, { now: () => Date.now() + elapsed });
    await gate.goOffline();

    for (const { value, hoursLater, isUndone } of history) {
      elapsed += hoursLater * HOUR_MS;
      const offline = await gate.scan(onPhone, value);
      const live = await admin.scan(onServer, value, { scannedAt: offline.scannedAt });
      expect(shownOf(offline)).toEqual(shownOf(live));
      if (isUndone) {
        const { voided } = await undoScan(gate.phone, offline.id);
        await admin.postScans([{ ...live, voided }]);
      }
    }
  });

  await fc.assert(property, { numRuns: 20 });
});
