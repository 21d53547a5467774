import { describeAnswers } from '@scanstead/client/scanFacts.js';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { submitAnswers } from '../../../mobile/scanning/answerDrafts.js';
import { newAdmin, scanOf } from '../../support/callers.js';
import { exportRows } from '../../support/dataFlow.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();

const answer = (value) => [{ questionId: 'amount', value }];

/** A1 was answered 12 for "Weight kg", and B2 was answered 3 once that had become "Number of boxes". */
async function rewordedService() {
  const admin = await newAdmin(server);
  const { id } = await admin.post('/services/from-use', { use: 'leads' });
  const ask = (prompt) =>
    admin.patch(`/services/${id}`, { questions: [{ id: 'amount', type: 'number', prompt }] });
  const post = async (value, amount) =>
    (await admin.post('/scans', { scans: [scanOf({ id }, value, { answers: answer(amount) })] }))
      .scans[0];

  const before = await ask('Weight kg');
  const weighed = await post('A1', '12');
  const handset = await phoneFor(server, admin);
  await handset.goOffline();
  const service = await ask('Number of boxes');
  await post('B2', '3');
  return { admin, before, service, weighed, handset };
}

test('the export has a column for each wording', async () => {
  const { admin, service } = await rewordedService();

  const rows = await exportRows(admin, { serviceId: service.id });

  expect(rows).toMatchObject([
    { value: 'A1', 'Weight kg': '12', 'Number of boxes': '' },
    { value: 'B2', 'Weight kg': '', 'Number of boxes': '3' },
  ]);
});

test('the report has a column for each wording', async () => {
  const { admin, service } = await rewordedService();

  const csv = await admin.get(`/services/${service.id}/report.csv`, { responseType: 'text' });

  const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
  expect(rows.map((row) => [row['Weight kg'], row['Number of boxes']]).sort()).toEqual([
    ['', '3'],
    ['12', ''],
  ]);
});

test("a scan's details show the prompt that was asked", async () => {
  const { admin, service, weighed } = await rewordedService();

  const { answers } = await admin.get(`/scans/${weighed.id}`);

  expect(describeAnswers(answers, service)).toMatchObject([{ prompt: 'Weight kg', value: '12' }]);
});

test('an offline phone that still asks the old prompt uploads its answer under that', async () => {
  const { admin, before, handset } = await rewordedService();
  const scan = await handset.scan(before, 'C3');
  await submitAnswers(
    handset.phone,
    { service: before, scans: [scan], askAt: 'scan' },
    answer('7'),
  );

  await handset.goOnline();

  expect((await admin.get(`/scans/${scan.id}`)).answers).toMatchObject([{ prompt: 'Weight kg' }]);
});
