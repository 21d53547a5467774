import { RE2JS } from 're2js';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newAdmin, newService, scanOf, serviceWithRows } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const LARGE = '(?:.*a){198}';
const FITS = 'a'.repeat(1_000);

async function adminWithLargestMask() {
  const admin = await newAdmin(server);
  const settings = { validation: 'mask', maskPattern: '(?:.*a){199}', duplicates: 'reject' };
  return { admin, service: await newService(admin, settings) };
}

test.each([
  ['valid', FITS],
  ['invalid', `${FITS}b`],
])('a long value on the largest mask can be %s', async (result, value) => {
  const { admin, service } = await adminWithLargestMask();

  expect(await admin.scan(service, value)).toMatchObject({ result });
});

test('a long value on the largest mask is flagged when it gets in twice', async () => {
  const { admin, service } = await adminWithLargestMask();
  const first = await admin.scan(service, FITS);

  const [second] = await admin.postScans([
    scanOf(service, FITS, { offline: true, result: 'valid' }),
  ]);

  expect(second).toMatchObject({ conflict: true, conflictWith: { id: first.id } });
});

const matches = (subject, name) => [{ subject, name, op: 'matches', value: LARGE }];
const warnsWhen = (when) => ({ checks: [{ when, outcome: 'warn', message: 'Look' }] });
const asks = (fields) => ({ questions: [{ id: 'why', type: 'text', prompt: 'Why?', ...fields }] });
const BY_PATTERN = { matchOn: 'pattern', matchPattern: `(${LARGE})` };
const scanLongValue = (admin, service) => admin.scan(service, `${FITS}?`);

const WORK = {
  'finding a code': { fields: BY_PATTERN, act: scanLongValue, expected: { code: FITS } },
  'a check on a cell': {
    fields: warnsWhen(matches('column', 'Note')),
    act: (admin, service) => admin.scan(service, 'T1'),
    expected: { warning: 'Look' },
  },
  "a question's condition": {
    fields: { validation: 'record', ...asks({ when: matches('value') }) },
    act: scanLongValue,
    expected: { unanswered: true },
  },
  "a script's answer": {
    fields: asks({ validateRegex: LARGE }),
    act: (admin, service) =>
      admin.scan(service, 'T1', { answers: [{ questionId: 'why', value: `${FITS}?` }] }),
    expected: { error: { field: 'answers.0.value' } },
  },
  'POST /validate': {
    fields: warnsWhen(matches('value')),
    act: (admin, { id }) => admin.post('/validate', { serviceId: id, value: FITS }),
    expected: { warning: 'Look' },
  },
  'moving scans to new codes': {
    async act(admin, service) {
      const { id } = await scanLongValue(admin, service);
      await admin.patch(`/services/${service.id}`, BY_PATTERN);
      return admin.get(`/scans/${id}`);
    },
    expected: { code: FITS },
  },
  'a search of scans': {
    fields: BY_PATTERN,
    act: (admin) => admin.get('/scans', { params: { q: FITS } }),
    expected: { scans: [] },
  },
  'a search of values': {
    fields: BY_PATTERN,
    act: (admin, { databaseId }) =>
      admin.get(`/databases/${databaseId}/search`, { params: { q: FITS } }),
    expected: { values: [{ value: FITS }, { value: 'T1' }] },
  },
  'finding a person to erase': {
    fields: BY_PATTERN,
    act: (admin) => admin.post('/erasures/preview', { value: `${FITS}?` }),
    expected: { matches: [{ rows: [{ value: FITS }] }] },
  },
};

test.each(Object.keys(WORK))('a large pattern leaves the main thread free in %s', async (name) => {
  const { fields, act, expected } = WORK[name];
  const admin = await newAdmin(server);
  const rows = [FITS, { value: 'T1', columns: { Note: FITS } }];
  const service = await serviceWithRows(admin, rows, fields);
  const matchOnThisThread = vi.spyOn(RE2JS.prototype, 'matcher');
  onTestFinished(() => matchOnThisThread.mockRestore());

  expect(await act(admin, service)).toMatchObject(expected);
  expect(matchOnThisThread).not.toHaveBeenCalled();
});
