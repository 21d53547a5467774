import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { allowPreview } from '../../dev/allowPreview.js';
import { bothVerdicts } from '../support/bothVerdicts.js';
import { newAdmin, serviceWithRows } from '../support/callers.js';
import { openGate } from '../support/event.js';
import { serverForTests } from '../support/server.js';
import { EXAMPLES, ROWS, tomorrowAt } from './checkExamples.js';
import { editorsFrom } from './editors.js';
import { pagesForTests } from './pages.js';

const server = serverForTests({ externals: { plugins: [allowPreview] } });
const editors = editorsFrom(pagesForTests(server));

/** What an operator's phone, offline, and the server make of each scan. */
async function verdictsOf(admin, { id }, scans) {
  const service = await admin.get(`/services/${id}`);
  const handset = await openGate(server, { admin, service }, '');
  await handset.goOffline();
  onTestFinished(() => vi.useRealTimers());
  const verdicts = [];
  for (const scan of scans) {
    // A few seconds past the hour, as the phone's corrected clock may be a little behind.
    vi.setSystemTime(tomorrowAt(scan.hour).getTime() + 10_000);
    verdicts.push(await bothVerdicts({ admin, service, handset }, scan));
  }
  return verdicts;
}

describe.each(Object.entries(editors))('set up in the %s', (where, openEditor) => {
  test.each(Object.entries(EXAMPLES))('%s', async (title, { fields, verdicts }) => {
    const admin = await newAdmin(server);
    const service = await serviceWithRows(admin, ROWS, { matchOn: 'product', duplicates: 'allow' });
    const editor = await openEditor(admin, service.id);
    await editor.unfold('Checks');
    await editor.add('check', fields);

    await editor.save();

    expect(
      await verdictsOf(
        admin,
        service,
        verdicts.map(([scan]) => scan),
      ),
    ).toEqual(verdicts.map(([, verdict]) => ({ phone: verdict, server: verdict })));
  });
});
