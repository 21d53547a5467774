import { describe, expect, test } from 'vitest';
import { allowPreview } from '../../dev/allowPreview.js';
import { newAdmin, scanOf, serviceWithRows } from '../support/callers.js';
import { serverForTests } from '../support/server.js';
import { editorsFrom } from './editors.js';
import { pagesForTests, press, textOn } from './pages.js';

const server = serverForTests({ externals: { plugins: [allowPreview] } });
const editors = editorsFrom(pagesForTests(server));

const DAMAGE = [
  { id: 'damaged', type: 'choice', prompt: 'Damaged?', options: ['Yes', 'No'] },
  { type: 'text', prompt: 'How?', showIf: { questionId: 'damaged', equals: 'Yes' } },
];
const MINORS = {
  when: [{ subject: 'column', name: 'Age', op: 'below', value: 18 }],
  outcome: 'warn',
  message: 'Minor',
};

/** The first request that creates a service reaches the server, but its reply never arrives. */
function loseFirstReply(page) {
  let isLost = false;
  return page.route(`${server.url}/services{,/from-use}`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.continue();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
}

describe.each(Object.entries(editors))('in the %s', (where, openEditor) => {
  async function editing(fields) {
    const admin = await newAdmin(server);
    const service = await serviceWithRows(
      admin,
      [{ value: 'Q5X9', columns: { Age: '17' } }],
      fields,
    );
    const saved = () => admin.get(`/services/${service.id}`);
    return { admin, service, saved, ...(await openEditor(admin, service.id)) };
  }

  test('trying a code names the check that applied', async () => {
    const { page, unfold, enter } = await editing({ checks: [MINORS] });
    await unfold('Try a code');

    await enter({ 'Code to try': 'Q5X9' });

    await expect.poll(textOn(page)).toContain('Warning: Minor (Warn when Age is below 18)');
  });

  test('the match pattern is worked out from a sample and its code', async () => {
    const { admin, service, unfold, enter, save } = await editing();
    await unfold('Matching and duplicates');
    await enter({
      'Match on': { choice: 'A part of the value' },
      'A whole scanned value': 'https://tickets.example/t?id=AB12',
      'The code in it': 'AB12',
    });

    await save();

    const scans = [scanOf(service, 'https://tickets.example/t?id=Q5X9&lang=de')];
    expect(await admin.post('/scans', { scans })).toMatchObject({ scans: [{ result: 'valid' }] });
  });

  test('a question can depend on an earlier answer being above a number', async () => {
    const questions = [{ id: 'quantity', type: 'number', prompt: 'Quantity' }];
    const { saved, unfold, add, save } = await editing({ questions });
    await unfold('Questions');
    await add('question', {
      Question: 'Why so many?',
      'Depends on': { choice: 'Quantity' },
      Test: { choice: 'is above' },
      Value: '3',
    });

    await save();

    expect((await saved()).questions[1].when).toEqual([
      { subject: 'answer', name: 'quantity', op: 'above', value: '3' },
    ]);
  });

  test('Save objects to renaming an option that a follow-up waits for', async () => {
    const { page, saved, unfold, enter } = await editing({ questions: DAMAGE });
    await unfold('Questions');
    await page.getByText('Damaged?', { exact: true }).click();
    await enter({ Options: 'Yes, damaged\nNo' });
    await press(page, 'Done');

    await press(page, 'Save');

    await expect.poll(textOn(page)).toMatch(/"Yes" is not an option of "Damaged\?".*Not saved/s);
    expect((await saved()).questions[0].options).toEqual(['Yes', 'No']);
  });

  test('the second admin to edit the questions is told, and then both questions are saved', async () => {
    const { admin, service, page, saved, unfold, add, save } = await editing();
    await unfold('Questions');
    await add('question', { Question: 'Mine' });
    await admin.patch(`/services/${service.id}`, {
      questions: [{ type: 'text', prompt: 'Theirs' }],
    });
    await press(page, 'Save');
    await page.getByText("Someone else has changed this service's questions").waitFor();

    await save();

    expect((await saved()).questions.map(({ prompt }) => prompt)).toEqual(['Mine', 'Theirs']);
  });

  test('an archived service whose database was deleted is restored with another', async () => {
    const admin = await newAdmin(server);
    const { id, databaseId } = await serviceWithRows(admin, ['T1']);
    await admin.delete(`/services/${id}`);
    await admin.delete(`/databases/${databaseId}`);
    const other = await admin.post('/databases', { name: 'Guests' });
    const { page, enter, save } = await openEditor(admin, id);
    await press(page, 'Restore service');
    await page.getByText('Choose the database to check against.').waitFor();
    await enter({ Database: { choice: 'Guests' } });

    await save();

    expect(await admin.get(`/services/${id}`)).toMatchObject({
      archived: false,
      databaseId: other.id,
    });
  });

  test.each(['blank', 'tickets'])(
    'Create service, again after a lost reply, makes one: %s',
    async (start) => {
      const admin = await newAdmin(server);
      const { page, enter, save } = await openEditor(admin, `new/${start}`);
      await loseFirstReply(page);
      await enter({ 'Service name': 'Gate' });
      await press(page, 'Create service');
      await page.getByText('Cannot reach the server').waitFor();

      await save('Create service');

      expect((await admin.get('/services')).services).toHaveLength(1);
      expect((await admin.get('/databases')).databases).toHaveLength(1);
    },
  );
});
