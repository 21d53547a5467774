import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scanUploadSchema } from '../schemas/scan.js';
import { serviceInputSchema } from '../schemas/service.js';
import { decideScan } from '../verdict/decideScan.js';
import { cardFor } from './cards.js';
import { findUseCase, USE_CASES } from './index.js';
import { summariseRun } from './runLines.js';
import { furtherColumns, missedScanFields } from './setup.js';

const ID = '00000000-0000-4000-8000-000000000000';
const timeZone = 'Europe/Berlin';

function serviceOf(useCaseId, settings) {
  return serviceInputSchema.parse({
    ...findUseCase({ use: useCaseId }).service,
    name: useCaseId,
    use: useCaseId,
    settings,
    databaseId: ID,
  });
}

/** A decided scan of a row with these cells, or of no row when they are null. */
function scanned(
  service,
  { cells = {}, earlierScans = [], databaseIsComplete = true, ...fields } = {},
) {
  const read = {
    id: ID,
    serviceId: ID,
    value: 'A',
    captureType: 'camera',
    scannedAt: '2027-03-01T09:00:00Z',
  };
  const scan = { ...scanUploadSchema.parse({ ...read, ...fields }), code: 'A', username: 'ada' };
  const row = cells && { value: 'A', response: 'Thing', status: 'valid', columns: cells };
  return {
    ...scan,
    ...decideScan({
      service,
      scan,
      row,
      earlierScans,
      timeZone,
      databaseIsComplete,
      decidedBy: 'device',
    }),
  };
}

const oddText = fc.oneof(
  fc.string(),
  fc.constantFrom(
    '',
    '0',
    '3',
    '0.0000001',
    '999999999',
    '1e9',
    '2027-03-01',
    'In',
    'Out',
    'in',
    'out',
    'Reward',
  ),
);
const oddValue = fc.oneof(
  oddText,
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.boolean(),
  fc.constant(null),
);
const some = (names, values) => fc.dictionary(fc.constantFrom(...names), values, { maxKeys: 3 });

test.each(USE_CASES.map(({ id }) => id))(
  '%s gives a verdict that can be shown and uploaded, whatever it is given',
  (useCaseId) => {
    const service = serviceOf(useCaseId);
    const oddFacts = fc.record({
      cells: fc.option(
        some(
          furtherColumns(findUseCase(service)).map(({ name }) => name),
          oddText,
        ),
      ),
      input: some(['units', ...missedScanFields(service).map(({ name }) => name)], oddValue),
      details: some(['direction', 'holder', 'stamps', 'lapseHours', 'units', 'amount'], oddValue),
      databaseIsComplete: fc.boolean(),
    });
    const survives = fc.property(oddFacts, ({ details, ...facts }) => {
      const before = { ...scanned(service), details };
      const scan = scanned(service, { ...facts, earlierScans: [before] });
      const { lines } = summariseRun(service, [before, scan]);
      expect(cardFor(service, scan, { timeZone, lines }).title).not.toBe('');
      expect(scanUploadSchema.safeParse(scan).error).toBeUndefined();
    });
    fc.assert(survives);
  },
);

test.each([
  ['Friday 23:00', '2027-03-05T23:00:00+01:00', 'valid'],
  ['Saturday 05:00', '2027-03-06T05:00:00+01:00', 'valid'],
  ['Monday 05:00', '2027-03-01T05:00:00+01:00', 'invalid'],
  ['Monday 12:00', '2027-03-01T12:00:00+01:00', 'invalid'],
])('a door that is open on weekday nights decides %s', (moment, scannedAt, result) => {
  const door = serviceOf('access', { days: 'Mon-Fri', opensAt: '22:00', closesAt: '06:00' });
  expect(scanned(door, { scannedAt }).result).toBe(result);
});

test('an unknown badge is let out with a warning', () => {
  const exit = scanned(serviceOf('access'), { cells: null, input: { direction: 'Out' } });
  expect(exit).toMatchObject({ result: 'recorded', warning: 'Not in database' });
});

test('an entry counts although the clock of the door that made it ran a second ahead', () => {
  const door = serviceOf('access');
  const earlierScans = [scanned(door, { scannedAt: '2027-03-01T09:00:01Z' })];
  expect(scanned(door, { earlierScans }).result).toBe('invalid');
});

test('a blind count hides the expected quantity', () => {
  const count = serviceOf('inventory', { blind: true });
  const { facts } = cardFor(count, scanned(count, { cells: { expected: '30' } }), { timeZone });
  expect(facts).toEqual([{ label: 'This scan', value: '1' }]);
});

test("a corrected line's units are not multiplied by the pack", () => {
  const scan = scanned(serviceOf('inventory'), { cells: { pack: '12' }, input: { units: '24' } });
  expect(scan.details.units).toBe(24);
});

test('with no quantity typed, an order takes the least that is sold', () => {
  expect(scanned(serviceOf('orders'), { cells: { multiple: '12' } }).details.units).toBe(12);
});

test('a ticket whose date cannot be read is refused with the cell', () => {
  const scan = scanned(serviceOf('tickets'), { cells: { validUntil: 'soon' } });
  expect(scan.reason).toMatch(/^Fix the list\. validUntil: "soon"/);
});

test('a checkpoint with a place warns when the phone has no fix', () => {
  expect(scanned(serviceOf('patrols'), { cells: { lat: '52.52', lng: '13.405' } }).warning).toBe(
    'No location',
  );
});

test.each([
  ['Recount', true],
  ['Add', false],
])(
  'whether a count that starts with %s misses what it does not scan is %s',
  (earlierCount, misses) => {
    expect(findUseCase({ use: 'inventory' }).run.expectsAll({ earlierCount })).toBe(misses);
  },
);
