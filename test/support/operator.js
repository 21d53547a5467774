import { createProgressReader } from '../../mobile/scanning/progress.js';
import { contentsOfRun, correctLine, saveInRun, startRun } from '../../mobile/scanning/runs.js';
import { row } from '../useCases/workday.js';
import { newAdmin, newOperator } from './callers.js';
import { phoneFor } from './phone.js';

export const manyRows = (count) =>
  Array.from({ length: count }, (unused, index) => row(`T${index}`, `Guest ${index}`));
const CATALOGUE = [
  row('GLOVES', 'Gloves', { price: '19.99' }),
  row('CLIPS', 'Clips', { price: '0.35', multiple: '12' }),
];
export const STOCK = [
  row('BOLTS', 'Bolts', { bin: 'Ü1', expected: '30' }),
  row('BOX', 'Box of bolts', { sameAs: 'BOLTS', pack: '12' }),
  row('NUTS', 'Nuts', { bin: 'Ü1', expected: '10' }),
  row('WASHERS', 'Washers', { bin: 'B2', expected: '5' }),
];

export async function operatorOf(server, useCaseId, values) {
  const admin = await newAdmin(server);
  const service = await admin.post('/services/from-use', { use: useCaseId });
  const saveRows = (rows) =>
    admin.post(`/databases/${service.databaseId}/values`, { values: rows });
  await saveRows(values);
  const handset = await phoneFor(server, await newOperator(server, admin, [service]));
  const readProgress = createProgressReader(handset.phone);
  return { admin, service, handset, saveRows, progress: (run) => readProgress(service, run) };
}

async function openRunOf(server, useCaseId, values, answer, { offline } = {}) {
  const operator = await operatorOf(server, useCaseId, values);
  const { handset, service } = operator;
  if (offline) await handset.goOffline();
  const run = await startRun(handset.phone, service, [answer]);
  const contents = () => contentsOfRun(handset.phone, service, run);
  const lineOf = async (code) =>
    (await contents()).lines.find((line) => line.code === code) ?? { code };
  return {
    ...operator,
    run,
    scan: (value, input) =>
      saveInRun(handset.phone, run, { service, mode: 'single', input }, [
        { value, captureType: 'camera' },
      ]),
    correct: async (code, units) =>
      correctLine(handset.phone, { service, run, line: await lineOf(code) }, units),
    contents,
    lineOf,
  };
}

export const openOrder = (server, options) =>
  openRunOf(server, 'orders', CATALOGUE, { questionId: 'customer', value: 'C42' }, options);
export const openCount = (server, bin) =>
  openRunOf(server, 'inventory', STOCK, { questionId: 'bin', value: bin });
