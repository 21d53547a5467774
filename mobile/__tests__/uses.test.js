import { findUse } from '@scanstead/core/uses/index.js';
import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../test/fakeApi/index.js';
import { newAdmin, serviceWithRows } from '../../test/support/callers.js';
import { startRun } from '../scanning/runs.js';
import { scanByKeyboard } from './support/keyboardScanner.js';
import { letTimePass, renderApp, tap, testPhone, typeInto } from './support/renderApp.js';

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

/** Opens Scan for a use, within a run if its start answers are given. Returns the server's data. */
async function openScan(use, { run, ...fields } = {}) {
  const server = createFakeServer();
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ROWS[use], {
    ...findUse({ use }).service,
    use,
    ...fields,
  });
  const phone = await testPhone(server, admin);
  if (run)
    await startRun(
      phone,
      service,
      Object.entries(run).map(([questionId, value]) => ({ questionId, value })),
    );
  await renderApp(phone, `/scan/${service.id}`);
  await settle();
  return server.data;
}

const openOrder = () => openScan('orders', { run: { customer: 'C42' } });
const settle = () => letTimePass(100);

async function scan(value) {
  await scanByKeyboard(value);
  await settle();
}

async function keyIn(number) {
  for (const key of number) await tap(key === '.' ? 'Decimal point' : key);
  await tap('Done');
  await settle();
}

describe('at a gate', () => {
  test("the card shows the ticket's holder and type, and the running count", async () => {
    await openScan('tickets');

    await scan('T1');

    expect(screen.getByText('Ada Lind')).toBeOnTheScreen();
    expect(screen.getByText('Ticket Weekend')).toBeOnTheScreen();
    expect(await screen.findByText('1 of 2 in')).toBeOnTheScreen();
  });

  test('a guest who is found by name is checked like a scan', async () => {
    const data = await openScan('tickets');
    await tap('Find by name');
    await typeInto('Name or code', 'okaf');

    await tap(/Ben Okafor/);

    expect(await screen.findByRole('heading', { name: 'Valid' })).toBeOnTheScreen();
    expect(data.scans).toMatchObject([{ value: 'T2', captureType: 'manual' }]);
  });

  test('a kiosk lets nobody search the list', async () => {
    await openScan('tickets', { kiosk: true, kioskPin: '1234' });

    expect(screen.queryByRole('button', { name: 'Find by name' })).toBeNull();
  });

  test('Out stays chosen from one badge to the next', async () => {
    const data = await openScan('access');
    await tap('Out', 'radio');

    await scan('B1');
    await scan('B2');

    expect(data.scans.map(({ details }) => details.direction)).toEqual(['out', 'out']);
  });
});

describe('in a count', () => {
  test('nothing is saved before the count is started', async () => {
    const data = await openScan('inventory');

    await scan('BOLTS');

    expect(data.scans).toEqual([]);
  });

  test('the bin is asked at the start', async () => {
    await openScan('inventory');
    await tap('Start count');
    await typeInto('Which bin are you counting?', 'A1');

    await tap('Start scanning');

    expect(await screen.findByText('0 of 1 items found')).toBeOnTheScreen();
  });

  test('going back with a typed answer asks first', async () => {
    await openScan('inventory');
    await tap('Start count');
    await typeInto('Which bin are you counting?', 'A1');

    await tap('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a typed quantity counts for the next scan only', async () => {
    await openScan('inventory', { run: { bin: 'A1' } });
    await tap('Quantity of the next scan: 1');
    await keyIn('12');

    await scan('BOLTS');
    await scan('BOLTS');

    expect(await screen.findByText('13 counted')).toBeOnTheScreen();
  });

  test.each([
    ['shown', false, 1],
    ['hidden when the count is blind', true, 0],
  ])('the expected quantity is %s', async (title, blind, count) => {
    await openScan('inventory', { run: { bin: 'A1' }, settings: { blind } });

    await scan('BOLTS');

    expect(screen.queryAllByText('Expected 30')).toHaveLength(count);
  });
});

describe('in an order', () => {
  test('a quantity that is changed in the basket changes the total', async () => {
    await openOrder();
    await scan('ROPE');
    await tap(/1 line/);
    await tap('Change the quantity of Rope: 1');

    await keyIn('1.125');

    expect(await screen.findByText('2.25')).toBeOnTheScreen();
  });

  test('the pad says why a quantity is refused', async () => {
    await openOrder();
    await scan('CLIPS');
    await tap('Change quantity');

    await keyIn('20');

    expect(await screen.findByText('Sold in multiples of 12')).toBeOnTheScreen();
  });

  test('closing leads to the next order', async () => {
    await openOrder();
    await scan('ROPE');
    await tap(/1 line/);

    await tap('Close order');

    expect(await screen.findByRole('button', { name: 'Start order' })).toBeOnTheScreen();
  });
});

test('closing a load names the missing parcel and asks why', async () => {
  await openScan('logistics', { run: { route: 'R1', stage: 'Load' } });
  await scan('P1');
  await tap(/1 of 2 loaded/);

  await tap('Close run');
  expect(screen.getByText('Sato Books')).toBeOnTheScreen();

  await tap('Close anyway');
  expect(await screen.findByLabelText('Why are parcels missing?')).toBeOnTheScreen();
});

test('a reward is given once, and then cards are stamped again', async () => {
  await openScan('coupons');
  await tap('Reward', 'radio');

  await scan('L1');

  expect(screen.getByText('Give the reward')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Stamp' })).toBeChecked();
});

describe('in a price audit', () => {
  test('the shelf price is asked before the verdict', async () => {
    await openScan('priceAudits');
    await scan('TEA');

    await keyIn('2.49');

    expect(await screen.findByText('Match')).toBeOnTheScreen();
  });

  test('closing the pad saves nothing', async () => {
    const data = await openScan('priceAudits');
    await scan('TEA');

    await tap('Close');

    expect(data.scans).toEqual([]);
  });

  test('a code that is not listed is refused without asking', async () => {
    await openScan('priceAudits');

    await scan('SALT');

    expect(screen.getByRole('heading', { name: 'Invalid' })).toBeOnTheScreen();
  });
});

describe('on a patrol', () => {
  test('the checkpoints that are left can be listed, but not found by name', async () => {
    await openScan('patrols');
    await scan('C1');
    expect(screen.queryByRole('button', { name: 'Find by name' })).toBeNull();

    await tap(/1 of 2 this round/);

    expect(screen.getByText('Loading dock')).toBeOnTheScreen();
  });

  test('an incident is saved with its checkpoint', async () => {
    const data = await openScan('patrols');
    await scan('C1');
    await tap('Report an incident');
    await typeInto('What happened?', 'Door open');
    await tap('Next');

    await tap('Submit');
    await settle();

    expect(data.scans).toMatchObject([{ value: 'C1', answers: [{ value: 'Door open' }] }]);
  });
});

test("a lead's card shows the contact as edited", async () => {
  const [name] = findUse({ use: 'leads' }).service.questions;
  await openScan('leads', { questions: [name] });
  await scan('MECARD:N:Muller,Eva;;');
  await tap('Edit contact');
  expect(await screen.findByDisplayValue('Eva Muller')).toBeOnTheScreen();
  await typeInto('Full name', 'Eva Müller');

  await tap('Save');

  expect(await screen.findByText('Eva Müller')).toBeOnTheScreen();
});
