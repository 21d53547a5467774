import { reportSchema } from '@scanstead/core/schemas/report.js';
import { findUseCase, USE_CASES } from '@scanstead/core/useCases/index.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { viewsOf } from '../../../server/reports/findReport.js';
import {
  newAdmin,
  newOperator,
  newService,
  scanOf,
  serviceWithRows,
} from '../../support/callers.js';
import { postPicture, send } from '../../support/dataFlow.js';
import { at, instant, onTestClock, row, serverWithClock } from '../../useCases/workday.js';

const server = serverWithClock();
const EACH_USE_CASE = USE_CASES.map((useCase) => useCase.id);
let admin;

beforeAll(async () => {
  admin = await newAdmin(server);
});
beforeEach(() => at('03-28 12:00'));

const fromUseCase = (useCaseId, settings) =>
  admin.post('/services/from-use', { use: useCaseId, settings });
const newPatrol = (settings) =>
  onTestClock(server, serviceWithRows)(admin, ['C1'], { use: 'patrols', settings });
const reportOf = ({ id }, params, caller = admin) =>
  caller.get(`/services/${id}/report`, { params, schema: reportSchema });
const scanAtNine = (service, value, fields) =>
  admin.scan(service, value, { scannedAt: instant('03-28 09:00'), ...fields });

async function csvLines({ id }) {
  const reply = await send(server, admin, `/services/${id}/report.csv`);
  return (await reply.text()).trim().split('\r\n');
}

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

  test.each(EACH_USE_CASE)(
    'of %s opens in every view, whatever details a script has uploaded',
    async (id) => {
      const service = await fromUseCase(id);
      const details = {
        ...Object.fromEntries(DETAILS.map((name) => [name, '1999-99-99'])),
        direction: 'in',
      };
      await scanAtNine(service, 'A', { offline: true, result: 'valid', details });

      const views = await Promise.all(
        viewsOf(service).map((view) => reportOf(service, { view: view.id })),
      );

      expect(views.at(-1)).toMatchObject({ view: 'log', table: { total: 1 } });
    },
  );

  test.each(EACH_USE_CASE)('of %s shows nothing of another day in any view', async (id) => {
    const service = await fromUseCase(id);
    await scanAtNine(service, 'A', {
      offline: true,
      result: 'valid',
      details: { direction: 'in' },
    });
    const filters = {
      from: '2027-03-27',
      to: '2027-03-27',
      at: instant('03-27 23:00'),
      code: 'A',
    };

    const views = await Promise.all(
      viewsOf(service).map((view) => reportOf(service, { ...filters, view: view.id })),
    );

    expect(views.flatMap(({ table }) => table.rows)).toEqual([]);
  });

  test.each(EACH_USE_CASE)('of %s can be downloaded in every view', async (id) => {
    const service = await fromUseCase(id);
    const pictures = ['scan', 'runEnd'].map((askAt) => ({ type: 'photo', prompt: askAt, askAt }));
    const questions = [
      ...service.questions,
      ...pictures.slice(0, findUseCase(service).run ? 2 : 1),
    ];
    await admin.patch(`/services/${service.id}`, { questions });

    for (const { id: view } of viewsOf(service)) {
      const reply = await send(server, admin, `/services/${service.id}/report.csv?view=${view}`);
      expect(await reply.text()).toContain(',Correction,Run id');
    }
  });

  async function serviceWithSixtyScans() {
    const service = await newService(admin);
    await admin.postScans(Array.from({ length: 60 }, (_, index) => scanOf(service, `A${index}`)));
    return service;
  }

  test('comes in pages of 50 rows', async () => {
    const { table } = await reportOf(await serviceWithSixtyScans(), { page: 2 });
    expect([table.total, table.rows.length]).toEqual([60, 10]);
  });

  test('as CSV has every row', async () => {
    expect(await csvLines(await serviceWithSixtyScans())).toHaveLength(61);
  });

  test('as CSV keeps a formula text and a loss an amount with its cents', async () => {
    const service = await serviceWithRows(
      admin,
      [row('A', '=1+1', { expected: '4', cost: '0.50' })],
      { use: 'inventory' },
    );
    await scanAtNine(service, 'A');
    expect((await csvLines(service))[1]).toBe(`,A,'=1+1,4,1,-3,-1.50,Short,,,,4,0.50`);
  });

  test.each([
    [null, 'stations'],
    ['tickets', 'gates'],
    ['coupons', 'stores'],
  ])('of the use %s has one line for a station in any letter case', async (use, view) => {
    const service = await serviceWithRows(admin, ['A', 'B'], { use });
    await scanAtNine(service, 'A', { station: 'Main St' });
    await scanAtNine(service, 'B', { station: 'main st' });

    const { table } = await reportOf(service, { view });

    expect(table.rows).toMatchObject([{ cells: { label: 'Main St' } }]);
  });

  test.each([null, 'attendance', 'orders'])(
    'of the use %s charts a scan before the start of the day on the day before',
    async (use) => {
      const limit = { per: 'day', dayStartsAt: 10 };
      const service = await serviceWithRows(admin, ['A'], { use, limit });
      await scanAtNine(service, 'A');

      const { chart } = await reportOf(service, { from: '2027-03-27' });

      expect(chart.points).toMatchObject([{ label: '27 Mar' }]);
    },
  );

  test('starts a day by the wall clock when the clocks have gone forward', async () => {
    const service = await newService(admin, { limit: { per: 'day', dayStartsAt: 9 } });
    await scanAtNine(service, 'A');

    expect((await reportOf(service)).chart.points).toMatchObject([{ label: '28 Mar' }]);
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
    at('03-28 00:00');
    const service = await newPatrol(settings);

    at('03-28 12:00');

    expect((await reportOf(service)).table.total).toBe(4);
  });

  test('has no rounds from before the service was made', async () => {
    at('03-28 11:00');
    const service = await newPatrol();

    at('03-28 14:30');

    expect((await reportOf(service, { view: 'missed' })).table.rows).toMatchObject([
      { cells: { section: '28 Mar 12:00–14:00' } },
    ]);
  });

  test('has the round in which the service was made, once a guard has scanned in it', async () => {
    at('03-28 08:30');
    const service = await newPatrol();
    at('03-28 09:00');

    await scanAtNine(service, 'C1');

    expect((await reportOf(service)).table.rows).toMatchObject([{ cells: { scanned: 1 } }]);
  });

  test('links only to the pictures that have arrived', async () => {
    const questions = [{ id: 'photo', type: 'photo', prompt: 'Photo' }];
    const answers = [{ questionId: 'photo', value: '', mediaPath: 'a.jpg' }];
    const service = await newService(admin, { questions });
    const { id } = await scanAtNine(service, 'ARRIVED', { answers });
    await admin.scan(service, 'WAITING', { answers, scannedAt: instant('03-28 08:00') });

    await postPicture(admin, { scanId: id });

    expect((await reportOf(service)).table.rows).toMatchObject([
      { cells: { 'answer:photo': expect.stringContaining(id) } },
      { cells: { 'answer:photo': null } },
    ]);
  });

  test.each(['report', 'report.csv'])('of over a year of rounds is refused as %s', async (name) => {
    const { id } = await fromUseCase('patrols');
    await expect(admin.get(`/services/${id}/${name}?from=2020-01-01`)).rejects.toThrow(/366 days/);
  });

  test('that is the fifth to be downloaded at once is told to try again', async () => {
    const path = `/services/${(await newService(admin)).id}/report.csv`;
    const holdUp = await server.db.connect();
    await holdUp.query('begin; lock table runs');
    const downloads = Array.from({ length: 5 }, async () =>
      (await send(server, admin, path)).text(),
    );

    const firstToEnd = await Promise.race(downloads);

    holdUp.release(true);
    await Promise.all(downloads);
    expect(firstToEnd).toMatch(/"busy".*Try again/);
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
