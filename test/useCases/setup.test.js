import { USE_CASES } from '@scanstead/core/useCases/index.js';
import { templateCsv } from '@scanstead/core/useCases/setup.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { newAdmin, newService, serviceWithRows } from '../support/callers.js';
import { importCsv } from '../support/dataFlow.js';
import { at, instant, row, serverWithClock } from './workday.js';

const server = serverWithClock();
const EACH_USE_CASE = USE_CASES.map((useCase) => [useCase.id, useCase]);
let admin;

beforeAll(async () => {
  admin = await newAdmin(server);
});
beforeEach(() => at('03-28 12:00'));

const fromUseCase = (useCaseId, settings) =>
  admin.post('/services/from-use', { use: useCaseId, settings });
const reportOf = ({ id }) => admin.get(`/services/${id}/report`);
const scanAtNine = (service, value, fields) =>
  admin.scan(service, value, { scannedAt: instant('03-28 09:00'), ...fields });

describe('setting up a use', () => {
  test.each(EACH_USE_CASE)('the template of %s imports as it is', async (id, useCase) => {
    const { databaseId } = await fromUseCase(id);
    expect(await importCsv(admin, databaseId, templateCsv(useCase))).toMatchObject({
      added: 1,
      skipped: [],
    });
  });

  test.each([
    ['access', { opensAt: 'dawn' }, 'settings.opensAt'],
    ['access', { zome: 'Lab' }, 'settings.zome'],
    ['attendance', { lapseHours: 0 }, 'settings.lapseHours'],
    ['tickets', { gates: 'Main\nmain: VIP' }, 'settings.gates'],
    ['orders', { scaleLabels: 'volume' }, 'settings.scaleLabels'],
    ['patrols', { rounds: 13 }, 'settings.rounds'],
  ])('%s refuses the settings %j and names the field', async (useCaseId, settings, field) => {
    await expect(fromUseCase(useCaseId, settings)).rejects.toMatchObject({ field });
  });

  test('an unknown use is refused', async () => {
    await expect(newService(admin, { use: 'raffles' })).rejects.toMatchObject({ field: 'use' });
  });

  test('changing one setting keeps the others', async () => {
    const { id } = await fromUseCase('access', { zone: 'Lab' });
    const { settings } = await admin.patch(`/services/${id}`, { settings: { closesAt: '7 pm' } });
    expect(settings).toMatchObject({ zone: 'Lab', closesAt: '19:00' });
  });

  test('changing one part of the limit keeps the others', async () => {
    const { id } = await newService(admin, { limit: { per: 'day', dayStartsAt: 5 } });
    const { limit } = await admin.patch(`/services/${id}`, { limit: { times: 2 } });
    expect(limit).toEqual({ times: 2, per: 'day', dayStartsAt: 5 });
  });

  test('a heading that was imported before the list had a use takes effect', async () => {
    const rows = [row('T1', 'Ada', { 'Valid Until': '1.3.2027' })];
    const service = await serviceWithRows(admin, rows, { use: 'tickets' });

    expect(await scanAtNine(service, 'T1')).toMatchObject({ reason: 'Expired 1 March' });
    expect((await admin.get(`/databases/${service.databaseId}`)).columnNames).toEqual([
      'validUntil',
    ]);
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
