import { expect, test } from 'vitest';
import { importFile } from '../../../server/imports/importFile.js';
import { openFile } from '../../../server/imports/openFile.js';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

const NEEDS_SEAT = {
  when: [{ subject: 'column', name: 'Seat', op: 'empty' }],
  outcome: 'refuse',
  message: 'No seat',
};

async function seatedTickets(serviceFields = {}) {
  const list = await newDatabase('tickets');
  const { admin, id, service } = list;
  await list.import('value,Seat,Ends\nT1,4A,10.7.2027');
  await admin.patch(`/services/${service.id}`, serviceFields);
  return {
    ...list,
    rename: (name, newName) => admin.patch(`/databases/${id}/columns`, { name, newName }),
    remove: (name) => admin.post(`/databases/${id}/columns/delete`, { name }),
    cells: async () => (await list.rows())[0].columns,
    storedService: () => admin.get(`/services/${service.id}`),
  };
}

test('a renamed column reaches phones as a change of its rows', async () => {
  const { admin, id, rename } = await seatedTickets();
  const { cursor } = await admin.get(`/databases/${id}/values`);

  await rename('Seat', 'Place');

  const { values } = await admin.get(`/databases/${id}/values`, { params: { cursor } });
  expect(values[0].columns).toEqual({ Place: '4A', Ends: '10.7.2027' });
});

test("a service's card and checks follow a renamed column", async () => {
  const list = await seatedTickets({ cardColumns: ['Seat'], checks: [NEEDS_SEAT] });

  await list.rename('Seat', 'Place');

  expect(await list.storedService()).toMatchObject({
    cardColumns: ['Place'],
    checks: [{ when: [{ name: 'Place' }] }],
  });
});

test("an editor that was open during a rename cannot bring back the card's old column", async () => {
  const { admin, service, rename } = await seatedTickets({ cardColumns: ['Seat'] });
  await rename('Seat', 'Place');

  const saving = admin.patch(`/services/${service.id}`, { cardColumns: ['Seat', 'Ends'] });

  await expect(saving).rejects.toThrow('cardColumns: The database has no column "Seat".');
});

test.each([
  ['an edit', 'T1', { onlyStored: true }],
  ['a new value', 'T2', { onlyNew: true, newColumn: '' }],
])(
  '%s that was typed during a rename cannot bring back the old column',
  async (_, value, params) => {
    const list = await seatedTickets();
    await list.rename('Seat', 'Place');

    const saving = list.save([{ value, columns: { Seat: '5B' } }], params);

    await expect(saving).rejects.toMatchObject({ field: 'values.0.columns.Seat' });
  },
);

test('an edit adds the column that it names as new', async () => {
  const list = await seatedTickets();

  await list.save([{ value: 'T1', columns: { Meal: 'Fish' } }], {
    onlyStored: true,
    newColumn: 'Meal',
  });

  expect(await list.cells()).toMatchObject({ Meal: 'Fish' });
});

test('a file that was opened before a rename cannot bring back the old column', async () => {
  const { admin, id, rename } = await seatedTickets();
  const wanted = { organisation: admin.organisation, databaseId: id, given: {} };
  const file = await openFile(server.db, wanted, Buffer.from('value,Seat\nT1,5B'));
  await rename('Seat', 'Place');

  await expect(importFile(server.db, file, 'keep')).rejects.toThrow('Import the file again');
});

test('a new name takes the spelling that a check reads', async () => {
  const list = await newDatabase('tickets');
  await list.admin.patch(`/services/${list.service.id}`, { checks: [NEEDS_SEAT] });
  await list.import('value,Platz\nT1,4A');

  await list.admin.patch(`/databases/${list.id}/columns`, { name: 'Platz', newName: 'seat' });

  expect((await list.rows())[0].columns).toEqual({ Seat: '4A' });
});

test("a column that takes the name of a use case's empty one is read as that", async () => {
  const list = await seatedTickets();

  await list.rename('Ends', 'Valid until');

  expect(await list.cells()).toEqual({ Seat: '4A', validUntil: '2027-07-10' });
});

test.each([
  ['to the name of another', 'Seat', 'ends', /such a column already/],
  ["to the name of a row's own field", 'Seat', 'Status', /such a column already/],
  ['to a name under which its cells make no sense', 'Seat', 'validFrom', /Fix the row T1/],
  ['that the use case reads', 'type', 'Kind', /services that read it: Ticket checks/],
  ['that does not exist', 'Row', 'Tier', /does not exist/],
])('renaming a column %s is refused', async (_, name, newName, message) => {
  const list = await seatedTickets();

  await expect(list.rename(name, newName)).rejects.toThrow(message);
});

test('a removed column leaves the rows and the card', async () => {
  const list = await seatedTickets({ cardColumns: ['Seat'] });

  await list.remove('Seat');

  expect(await list.cells()).toEqual({ Ends: '10.7.2027' });
  expect(await list.storedService()).toMatchObject({ cardColumns: [] });
});

test('a column that a check reads cannot be removed', async () => {
  const list = await seatedTickets({ checks: [NEEDS_SEAT] });

  await expect(list.remove('Seat')).rejects.toThrow(/services that read it: Ticket checks/);
});
