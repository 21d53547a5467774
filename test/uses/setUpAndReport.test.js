import { reportSchema } from '@scanstead/core/schemas/report.js';
import { USES } from '@scanstead/core/uses/index.js';
import { templateCsv } from '@scanstead/core/useSetup.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { newAdmin, newOperator, newService, scanOf, serviceWithRows } from '../support/callers.js';
import { importCsv, send } from '../support/dataFlow.js';
import { at, instant, row, serverWithClock } from './workday.js';

const server = serverWithClock();
const EACH_USE = USES.map((use) => [use.id, use]);
let admin;

beforeAll(async () => {
  at('03-28 12:00');
  admin = await newAdmin(server);
});

const fromUse = (use, settings) => admin.post('/services/from-use', { use, settings });
const reportOf = ({ id }, params, caller = admin) =>
  caller.get(`/services/${id}/report`, { params, schema: reportSchema });
const scanAtNine = (service, value, fields) =>
  admin.scan(service, value, { scannedAt: instant('03-28 09:00'), ...fields });

async function csvLines({ id }) {
  const reply = await send(server, admin, `/services/${id}/report.csv`);
  return (await reply.text()).trim().split('\r\n');
}

describe('setting up a use', () => {
  test.each(EACH_USE)('the template of %s imports as it is', async (id, use) => {
    const { databaseId } = await fromUse(id);
    expect(await importCsv(admin, databaseId, templateCsv(use))).toMatchObject({
      added: 1,
      skipped: [],
    });
  });

  test.each([
    ['access', { opensAt: 'dawn' }, 'settings.opensAt'],
    ['access', { zome: 'Lab' }, 'settings.zome'],
    ['attendance', { lapseHours: 0 }, 'settings.lapseHours'],
    ['patrols', { rounds: 13 }, 'settings.rounds'],
  ])('%s refuses the settings %j and names the field', async (use, settings, field) => {
    await expect(fromUse(use, settings)).rejects.toMatchObject({ field });
  });

  test('an unknown use is refused', async () => {
    await expect(newService(admin, { use: 'raffles' })).rejects.toMatchObject({ field: 'use' });
  });

  test('changing one setting keeps the others', async () => {
    const { id } = await fromUse('access', { zone: 'Lab' });
    const { settings } = await admin.patch(`/services/${id}`, { settings: { closesAt: '7 pm' } });
    expect(settings).toMatchObject({ zone: 'Lab', closesAt: '19:00' });
  });

  test('a list that was filled before it had a use is reported right', async () => {
    const service = await serviceWithRows(admin, [row('A', 'Sand', { expected: '1,5' })]);
    await admin.patch(`/services/${service.id}`, { use: 'inventory' });
    expect((await reportOf(service)).table.rows[0].cells.expected).toBe(1.5);
  });

  test('a list with a cell that the use cannot read is refused with its row', async () => {
    const linking = serviceWithRows(admin, [row('A7', 'Sand', { cost: 'cheap' })], {
      use: 'inventory',
    });
    await expect(linking).rejects.toThrow(/row A7 first\. cost: "cheap"/);
  });
});

describe('a report', () => {
  const DETAILS = [
    'units',
    'expected',
    'cost',
    'due',
    'lapseHours',
    'stamps',
    'worth',
    'price',
    'amount',
  ];

  test.each(EACH_USE)(
    'of %s opens in every view, whatever details a script has uploaded',
    async (id, { report }) => {
      const service = await fromUse(id);
      const details = {
        ...Object.fromEntries(DETAILS.map((name) => [name, '1999-99-99'])),
        direction: 'in',
      };
      await scanAtNine(service, 'A', { offline: true, result: 'valid', details });

      const views = await Promise.all(
        report.views.map((view) => reportOf(service, { view: view.id })),
      );

      expect(views.at(-1)).toMatchObject({ view: 'log', table: { total: 1 } });
    },
  );

  test.each(EACH_USE)('of %s shows nothing of another day in any view', async (id, { report }) => {
    const service = await fromUse(id);
    await scanAtNine(service, 'A', {
      offline: true,
      result: 'valid',
      details: { direction: 'in' },
    });
    const filters = { from: '2027-03-27', to: '2027-03-27', at: instant('03-27 23:00'), code: 'A' };

    const views = await Promise.all(
      report.views.map((view) => reportOf(service, { ...filters, view: view.id })),
    );

    expect(views.flatMap(({ table }) => table.rows)).toEqual([]);
  });

  test('is paged, and its CSV is whole', async () => {
    const service = await newService(admin);
    await admin.postScans(
      Array.from({ length: 60 }, (unused, index) => scanOf(service, `A${index}`)),
    );

    const { table } = await reportOf(service, { page: 2 });

    expect([table.total, table.rows.length]).toEqual([60, 10]);
    expect(await csvLines(service)).toHaveLength(61);
  });

  test('as CSV keeps a formula text and a loss a number', async () => {
    const service = await serviceWithRows(
      admin,
      [row('A', '=1+1', { expected: '4', cost: '0.50' })],
      { use: 'inventory' },
    );
    await scanAtNine(service, 'A');
    expect((await csvLines(service))[1]).toBe(`,A,"'=1+1",4,1,-3,-1.5,Short,,,`);
  });

  test('says who voided a scan, when and why', async () => {
    const service = await newService(admin);
    const { id } = await scanAtNine(service, 'A');
    await admin.post(`/scans/${id}/void`, { reason: 'A test' });

    const [{ correction }] = (await reportOf(service)).table.rows;

    expect(correction).toBe(`Voided by ${admin.user.username}, 2027-03-28 12:00: A test`);
  });

  test('has no rounds in the hour that the clocks skip', async () => {
    const settings = { firstRoundAt: '01:00', roundMinutes: 30, rounds: 6 };
    const service = await serviceWithRows(admin, ['C1'], { use: 'patrols', settings });
    expect((await reportOf(service)).table.total).toBe(4);
  });

  test('of more than a year of rounds is refused', async () => {
    await expect(reportOf(await fromUse('patrols'), { from: '2020-01-01' })).rejects.toThrow(
      /at most 366 days/,
    );
  });

  test("is closed to the service's operators", async () => {
    const service = await newService(admin);
    const operator = await newOperator(server, admin, [service]);
    await expect(reportOf(service, {}, operator)).rejects.toMatchObject({ code: 'admins_only' });
  });

  test('does not exist for another organisation', async () => {
    await expect(
      reportOf(await newService(admin), {}, await newAdmin(server)),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
