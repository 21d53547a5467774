import { findUseCase } from '@scanstead/core/useCases/index.js';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { newAdmin, serviceWithRows } from '../../../test/support/callers.js';
import { startRun } from '../../scanning/runs.js';
import { scanByKeyboard } from './keyboardScanner.js';
import { letTimePass, renderApp, tap, testPhone } from './renderApp.js';

const row = (value, response, columns) => ({ value, response, columns });
const ROWS = {
  tickets: [row('T1', 'Ada Lind', { type: 'Weekend' }), row('T2', 'Ben Okafor')],
  access: [row('B1', 'Ada Lind'), row('B2', 'Ben Okafor')],
  inventory: [row('BOLTS', 'Bolts', { bin: 'A1', expected: '30' })],
  logistics: [row('P1', 'Lind Bakery', { route: 'R1' }), row('P2', 'Sato Books', { route: 'R1' })],
  patrols: [row('C1', 'Main entrance'), row('C2', 'Loading dock')],
  leads: [],
  coupons: [row('L1', 'Ada Lind', { stamps: '10' })],
  priceAudits: [row('TEA', 'Tea', { price: '2.49' })],
  orders: [
    row('ROPE', 'Rope', { price: '2.00' }),
    row('CLIPS', 'Clips', { price: '0.35', multiple: '12' }),
  ],
};

/** Opens Scan for a use case, within a run if its start answers are given. Returns the server's data. */
export async function openUseCase(useCaseId, { run, ...fields } = {}) {
  const server = createFakeServer();
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ROWS[useCaseId], {
    ...findUseCase({ use: useCaseId }).service,
    use: useCaseId,
    ...fields,
  });
  const phone = await testPhone(server, admin);
  if (run) {
    await startRun(
      phone,
      service,
      Object.entries(run).map(([questionId, value]) => ({ questionId, value })),
    );
  }
  await renderApp(phone, `/scan/${service.id}`);
  await settle();
  return server.data;
}

export const settle = () => letTimePass(100);

export async function scan(value) {
  await scanByKeyboard(value);
  await settle();
}

export async function keyIn(number) {
  for (const key of number) await tap(key === '.' ? 'Decimal point' : key);
  await tap('Done');
  await settle();
}
