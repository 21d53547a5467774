import { describe, expect, test } from 'vitest';
import { newAdmin, newService, serviceWithRows } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();

async function namesIn(admin, things) {
  return (await admin.get(`/${things}`))[things].map(({ name }) => name);
}

describe('creating a service again after a lost reply', () => {
  const REQUESTS = [
    ['/services', { name: 'Gate', validation: 'database', databaseId: 'new', requestId: 'r1' }],
    ['/services/from-use', { name: 'Gate', use: 'tickets', requestId: 'r1' }],
  ];

  test.each(REQUESTS)('%s makes one service and one database', async (path, body) => {
    const admin = await newAdmin(server);

    await Promise.all([admin.post(path, body), admin.post(path, body)]);

    expect(await namesIn(admin, 'services')).toEqual(['Gate']);
    expect(await namesIn(admin, 'databases')).toEqual(['Gate']);
  });

  test.each(REQUESTS)('%s keeps what was corrected in between', async (path, body) => {
    const admin = await newAdmin(server);
    const { id, databaseId } = await admin.post(path, body);

    const again = await admin.post(path, { ...body, name: 'North gate' });

    expect(again).toMatchObject({ id, databaseId, name: 'North gate' });
  });
});

describe("two edits of one service's questions", () => {
  const edit = (prompt) => ({
    questions: [{ id: prompt, type: 'text', prompt }],
    expected: { questions: [] },
  });

  async function editedOnce() {
    const admin = await newAdmin(server);
    const path = `/services/${(await newService(admin)).id}`;
    await admin.patch(path, edit('Seat'));
    return (prompt) => admin.patch(path, edit(prompt));
  }

  test('the second is refused', async () => {
    const save = await editedOnce();

    await expect(save('Name')).rejects.toMatchObject({ code: 'changed_meanwhile' });
  });

  test('the same edit, sent again, is not', async () => {
    const save = await editedOnce();

    expect((await save('Seat')).questionIds).toEqual(['Seat']);
  });
});

describe("a check's column", () => {
  const checks = [
    {
      when: [{ subject: 'column', name: 'age', op: 'below', value: 18 }],
      outcome: 'warn',
      message: 'Young',
    },
  ];

  test('must be one that the database has', async () => {
    const admin = await newAdmin(server);

    const saving = serviceWithRows(admin, [{ value: 'T1', columns: { Age: '17' } }], { checks });

    await expect(saving).rejects.toThrow('checks.0: The database has no column "age".');
  });

  test('may be any while the database is empty', async () => {
    const service = await serviceWithRows(await newAdmin(server), [], { checks });

    expect(service.checks).toEqual(checks);
  });
});

test('a service stored with an http direct URL can still be archived', async () => {
  const admin = await newAdmin(server);
  const { id } = await newService(admin, { validation: 'url', onlineUrl: 'https://gate.example' });
  await server.db.query(`update services set online_url = 'http://gate.example' where id = $1`, [
    id,
  ]);

  const service = await admin.patch(`/services/${id}`, { archived: true });

  expect(service.archived).toBe(true);
});
