import { expect, test } from 'vitest';
import { findRows } from '../../../mobile/storage/databaseRows.js';
import { newOperator } from '../../support/callers.js';
import { phoneFor } from '../../support/phone.js';
import { listMaker } from '../../support/databaseRows.js';
import { csvOfTickets } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

test("another database's cursor starts the values over", async () => {
  const [list, longer] = [await newDatabase(), await newDatabase()];
  await list.import(csvOfTickets(1));
  await longer.import(csvOfTickets(3));
  const { cursor } = await list.admin.get(`/databases/${longer.id}/values`);

  const page = await list.admin.get(`/databases/${list.id}/values`, { params: { cursor } });

  expect(page).toMatchObject({ fromStart: true, values: [{ value: 'T0' }] });
});

const CELLS = { type: 'VIP', Seat: '4A', Age: '17', Email: 'ada@example.com' };

async function gateWith(fields = {}) {
  const { admin, service, id, save } = await newDatabase('tickets');
  await save([{ value: 'T1', columns: CELLS }]);
  const changeService = (changes) => admin.patch(`/services/${service.id}`, changes);
  await changeService(fields);
  const operator = await newOperator(server, admin, [service]);
  const handset = await phoneFor(server, operator);

  async function cellsOnPhone() {
    await handset.sync();
    const [row] = await findRows(handset.phone.db, id, ['T1']);
    return row.columns;
  }
  return { admin, operator, path: `/databases/${id}/values`, changeService, cellsOnPhone };
}

test("an operator's phone gets only the columns that the use case reads", async () => {
  const { cellsOnPhone } = await gateWith();

  expect(await cellsOnPhone()).toEqual({ type: 'VIP' });
});

test('a column that a check reads reaches the phone', async () => {
  const when = [{ subject: 'column', name: 'Age', op: 'below', value: '18' }];
  const { cellsOnPhone } = await gateWith({
    checks: [{ when, outcome: 'warn', message: 'Minor' }],
  });

  expect(await cellsOnPhone()).toEqual({ type: 'VIP', Age: '17' });
});

test('a phone gains a column that the card now shows', async () => {
  const { changeService, cellsOnPhone } = await gateWith();

  await changeService({ cardColumns: ['Seat'] });

  expect(await cellsOnPhone()).toEqual({ type: 'VIP', Seat: '4A' });
});

test('a phone loses a column that the card no longer shows', async () => {
  const { changeService, cellsOnPhone } = await gateWith({ cardColumns: ['Seat'] });

  await changeService({ cardColumns: [] });

  expect(await cellsOnPhone()).toEqual({ type: 'VIP' });
});

test('the cursor of a download that had every column starts an operator over', async () => {
  const { admin, operator, path } = await gateWith();
  const { cursor } = await admin.get(path);

  expect(await operator.get(path, { params: { cursor } })).toMatchObject({ fromStart: true });
});

test('an admin gets every column', async () => {
  const { admin, path } = await gateWith();

  expect((await admin.get(path)).values[0].columns).toEqual(CELLS);
});
