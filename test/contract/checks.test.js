import { OPERATORS } from '@scanstead/core/checks/conditions.js';
import { HOUR_MS } from '@scanstead/core/common/days.js';
import { checkProblem } from '@scanstead/core/schemas/check.js';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { bothVerdicts } from '../support/bothVerdicts.js';
import { eventWithTickets } from '../support/event.js';
import { serverForTests } from '../support/server.js';

const server = serverForTests();

const PRODUCT = '(01)09520000000011';
const VALUES = ['A1', '00123', `${PRODUCT}(17)240100(10)L7`, `${PRODUCT}(17)491231(3103)001125`];
const CELLS = [
  '',
  '17',
  '18,5',
  '-2',
  '1,500',
  'VIP',
  'n/a',
  '20.12.2026',
  '03/04/2047',
  '7 pm',
  'A1',
];
const QUESTIONS = [{ id: 'amount', type: 'number', prompt: 'Amount', askAt: 'scan' }];

const ofScan = fc.constantFrom(
  ...['value', 'station', 'timeOfDay', 'weekday'].map((plain) => ({ subject: plain })),
  ...['Left', 'Right'].map((name) => ({ subject: 'column', name })),
  ...['17', '10', '3103'].map((name) => ({ subject: 'gs1', name })),
);
const subject = fc.oneof(
  { arbitrary: ofScan, weight: 3 },
  fc.constant({ subject: 'answer', name: 'amount' }),
);
const fixed = fc.constantFrom(18, '2', 'vip', 'today', 'today+30', '12:00', 'Mon-Wed', [
  'L7',
  'Bar',
]);
const compared = fc.oneof(
  fc.record({ value: fixed }),
  fc.record({ other: subject }),
  fc.constant({}),
);
const condition = fc
  .tuple(subject, fc.constantFrom(...OPERATORS), compared)
  .map(([side, op, rest]) => ({ ...side, op, ...rest }))
  .filter((one) => !checkProblem({ when: [one] }, QUESTIONS));
const check = fc.record({
  when: fc.array(condition, { minLength: 1, maxLength: 2 }),
  outcome: fc.constantFrom('warn', 'refuse'),
  message: fc.constantFrom('First', 'Second', 'Third'),
});
const cell = fc.constantFrom(...CELLS);
const situation = fc.record({
  checks: fc.array(check, { minLength: 1, maxLength: 4 }),
  columns: fc.record({ Left: cell, Right: cell }),
  hoursLater: fc.integer({ min: 0, max: 3 }),
  value: fc.constantFrom(...VALUES),
  station: fc.constantFrom('', 'bar'),
  answer: fc.constantFrom('1', '18,5', '-4'),
});

test('whatever the checks, an offline phone and the server give the same verdict', async () => {
  // The scans go on past the night in which Berlin's clocks change.
  vi.setSystemTime('2027-03-24T10:00:30Z');
  onTestFinished(() => vi.useRealTimers());
  const rows = VALUES.map((value) => ({ value, columns: { Left: '1', Right: '1' } }));
  const event = await eventWithTickets(server, rows, { duplicates: 'allow', questions: QUESTIONS });
  const { admin, north: handset } = event;
  const kindsSeen = new Set();

  const agree = fc.asyncProperty(situation, async ({ checks, columns, hoursLater, ...scan }) => {
    vi.setSystemTime(Date.now() + hoursLater * HOUR_MS);
    const service = await admin.patch(`/services/${event.service.id}`, { checks });
    await event.saveRows([{ value: scan.value, columns }]);
    await handset.goOnline();
    await handset.goOffline();

    const verdicts = await bothVerdicts({ admin, service, handset }, scan);

    expect(verdicts.phone).toBe(verdicts.server);
    kindsSeen.add(verdicts.phone.replace(/:.*/, ':'));
  });
  await fc.assert(agree, { seed: 2027, numRuns: 150 });

  expect(kindsSeen).toEqual(new Set(['valid', 'valid:', 'invalid:', 'blocked:']));
});
