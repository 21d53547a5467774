import { describe, expect, test } from 'vitest';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

const SWEDISH = 'Namn,Biljett,Läge\nAda,SE-1,Betald\nBo,SE-2,Återbetald';
const SWEDISH_MAPPING = {
  valueColumn: 'Biljett',
  responseColumns: ['Namn'],
  statusColumn: 'Läge',
  validWords: ['Betald'],
  invalidWords: ['Återbetald'],
};

describe('what the caller chooses', () => {
  test('a file whose codes cannot be told stores nothing, and its headings are listed', async () => {
    const list = await newDatabase();

    await expect(list.import(SWEDISH)).rejects.toThrow('"Namn", "Biljett", "Läge"');
    expect(await list.rows()).toEqual([]);
  });

  test('valueColumn and statusColumn name headings in any letter case', async () => {
    const list = await newDatabase();

    await list.import('Nr,Läge\nSE-1,Refunded', { valueColumn: 'nr', statusColumn: 'LÄGE' });

    expect(await list.rows()).toMatchObject([{ value: 'SE-1', status: 'invalid' }]);
  });

  test('a heading that the file lacks is refused', async () => {
    const list = await newDatabase();

    await expect(list.import(SWEDISH, { valueColumn: 'Kod' })).rejects.toThrow(
      /named "Kod".*"Namn"/,
    );
  });

  test('a file without a header is stored once its preview is agreed to', async () => {
    const list = await newDatabase();
    const { mapping } = await list.preview('K-1\nK-2\nK-3\n');

    expect(await list.import('K-1\nK-2\nK-3\n', { mapping })).toMatchObject({ added: 3 });
  });

  test('a column that is left out skips no row', async () => {
    const list = await newDatabase('tickets');
    const file = `value,validUntil,notes\nT1,soon,${'x'.repeat(3000)}`;

    expect(await list.import(file, { mapping: { columns: [] } })).toMatchObject({ added: 1 });
  });

  test('a preview says when dates can be read both ways', async () => {
    const list = await newDatabase('tickets');

    expect(await list.preview('Barcode,Expires\nT1,3/4/2027')).toMatchObject({
      needsDateOrder: true,
    });
  });

  test('such dates are read in the chosen order', async () => {
    const list = await newDatabase('tickets');

    await list.import('Barcode,Expires\nT1,3/4/2027', { mapping: { dateOrder: 'monthFirst' } });

    expect(await list.rows()).toMatchObject([{ columns: { validUntil: '2027-03-04' } }]);
  });

  test('so are those in a column that a check reads', async () => {
    const list = await newDatabase('assets');
    const when = [{ subject: 'column', name: 'Due', op: 'below', value: 'today' }];
    const checks = [{ when, outcome: 'warn', message: 'Overdue' }];
    await list.admin.patch(`/services/${list.service.id}`, { checks });

    await list.import('Tag,Due\nA1,3/4/2027\nA2,never', { mapping: { dateOrder: 'monthFirst' } });

    expect((await list.rows()).map(({ columns }) => columns.Due)).toEqual(['2027-03-04', 'never']);
  });
});

describe('what the database remembers', () => {
  async function afterSwedishFile() {
    const list = await newDatabase();
    await list.import(SWEDISH, { mapping: SWEDISH_MAPPING });
    return list;
  }

  test('the next file needs no choosing, whatever the order of its columns', async () => {
    const list = await afterSwedishFile();

    await list.import('Läge;Biljett;Namn\nÅTERBETALD;SE-1;Ada Lind');

    expect((await list.rows())[0]).toMatchObject({ response: 'Ada Lind', status: 'invalid' });
  });

  test("a file of another kind in between leaves the first one's choices", async () => {
    const list = await afterSwedishFile();

    await list.import('value,response\nT1,Cy');

    expect((await list.preview(SWEDISH)).mapping).toMatchObject(SWEDISH_MAPPING);
  });

  test('a file that has lost its status column is not stored unasked', async () => {
    const list = await afterSwedishFile();

    await expect(list.import('Namn,Biljett\nCy,SE-3')).rejects.toThrow(/statuses under "Läge"/);
  });

  test('a preview is not remembered', async () => {
    const list = await newDatabase();

    await list.preview(SWEDISH, { mapping: SWEDISH_MAPPING });

    await expect(list.import(SWEDISH)).rejects.toMatchObject({ code: 'bad_file' });
  });

  test('a column that was left out stays out, and a new one is kept', async () => {
    const list = await newDatabase();
    await list.import('value,Email\nT1,ada@example.com', { mapping: { columns: [] } });

    await list.import('value,Email,Seat\nT1,ada@example.com,4A');

    expect((await list.rows())[0].columns).toEqual({ Seat: '4A' });
  });

  test('later files follow a renamed column and leave out a removed one', async () => {
    const list = await newDatabase();
    await list.import('Barcode,Seat,Meal\nT1,4A,Fish');
    await list.admin.patch(`/databases/${list.id}/columns`, { name: 'Seat', newName: 'Place' });
    await list.admin.post(`/databases/${list.id}/columns/delete`, { name: 'Meal' });

    await list.import('Barcode,Seat,Meal\nT1,5B,Fish');

    expect((await list.rows())[0].columns).toEqual({ Place: '5B' });
  });
});
