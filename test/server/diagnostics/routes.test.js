import { sendDiagnostic } from '@scanstead/client/account/sendDiagnostic.js';
import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { MAX_DIAGNOSTICS } from '../../../server/diagnostics/queries.js';
import { callerFor, newAdmin } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const BUILD = { platform: 'ios', appVersion: '1.0.0' };
const DIAGNOSTIC = { ...BUILD, errorName: 'TypeError', frames: ['main.jsbundle:1:52'] };

const server = serverForTests();
beforeEach(() => server.db.query('delete from diagnostics'));

async function stored() {
  const { rows } = await server.db.query(
    `select to_jsonb(d) - 'fingerprint' as fields from diagnostics d`,
  );
  return rows.map(({ fields }) => fields);
}

function errorWith(message, ...lines) {
  return Object.assign(new TypeError(message), {
    stack: [`TypeError: ${message}`, ...lines].join('\n'),
  });
}

test('a stored diagnostic holds nothing that leads to a user', async () => {
  const admin = await newAdmin(server);
  const error = errorWith(
    `${admin.user.username} with ${admin.token} scanned\nTKT-4711.js:1:2`,
    '    at save (address at /var/Application/0F1E-INSTALL-ID/Scanstead.app/main.jsbundle:1:52)',
  );

  await sendDiagnostic(admin, { ...BUILD, deviceId: 'phone-7' }, error);

  expect(await stored()).toEqual([
    {
      platform: 'ios',
      app_version: '1.0.0',
      error_name: 'TypeError',
      frames: ['main.jsbundle:1:52'],
      issues: [],
      occurrences: 1,
      last_seen_on: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    },
  ]);
});

test("zod's issues are stored with their field names and without the user's keys", async () => {
  const schema = z.object({ values: z.array(z.record(z.string(), z.string())) });
  const { error: cause } = schema.safeParse({ values: [{ 'Ada Lind': 1 }, { 'Bo Ek': 2 }] });

  await sendDiagnostic(callerFor(server), BUILD, new Error('Unexpected reply', { cause }));

  expect(await stored()).toMatchObject([{ issues: ['invalid_type:values.*.*'] }]);
});

test("a diagnostic travels without the user's token", async () => {
  const adapter = vi.fn(async () => ({ status: 200, data: {} }));

  await sendDiagnostic(callerFor({ adapter }, { token: 'secret' }), BUILD, new Error());

  expect(adapter.mock.lastCall[0].headers.toJSON()).not.toHaveProperty('authorization');
});

test.each([
  [
    'Hermes on Android',
    '    at save (address at index.android.bundle:1:52)',
    'index.android.bundle:1:52',
  ],
  [
    'Chrome',
    '    at https://scans.example/console/assets/index-B_x1.js:9:14',
    'index-B_x1.js:9:14',
  ],
  ['Safari', 'save@https://scans.example/console/assets/index-B_x1.js:9:14', 'index-B_x1.js:9:14'],
])('the place of an error is read from the stack of %s', async (_, line, frame) => {
  await sendDiagnostic(callerFor(server), BUILD, errorWith('It broke', line));

  expect(await stored()).toMatchObject([{ frames: [frame] }]);
});

test.each([null, 'TKT-4711'])('a thrown %j is reported as a bare error', async (thrown) => {
  await sendDiagnostic(callerFor(server), BUILD, thrown);

  expect(await stored()).toMatchObject([{ error_name: 'Error', frames: [] }]);
});

test('the server refuses free text in a diagnostic', async () => {
  const posting = callerFor(server).post('/diagnostics', {
    ...DIAGNOSTIC,
    frames: ['ada@example.com'],
  });

  await expect(posting).rejects.toMatchObject({ field: 'frames.0' });
});

test('the same fault twice is counted in one row', async () => {
  await callerFor(server).post('/diagnostics', DIAGNOSTIC);

  await callerFor(server).post('/diagnostics', DIAGNOSTIC);

  expect(await stored()).toMatchObject([{ occurrences: 2 }]);
});

test('a full table drops an old fault for a new one', async () => {
  await server.db.query(
    `insert into diagnostics (fingerprint, platform, app_version, error_name, frames, last_seen_on)
     select int4send(n), 'ios', '0.9.0', 'Error', '{}', '2020-01-01' from generate_series(1, $1) n`,
    [MAX_DIAGNOSTICS],
  );

  await callerFor(server).post('/diagnostics', DIAGNOSTIC);

  const versions = (await stored()).map((fields) => fields.app_version);
  expect(versions).toHaveLength(MAX_DIAGNOSTICS);
  expect(versions).toContain('1.0.0');
});
