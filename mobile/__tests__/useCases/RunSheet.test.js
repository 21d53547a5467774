import { screen } from '@testing-library/react-native';
import { keyIn, openUseCase, scan, settle } from '../support/openUseCase.js';
import { tap } from '../support/renderApp.js';

describe('in a count', () => {
  test('nothing is saved before the count is started', async () => {
    const data = await openUseCase('inventory');

    await scan('BOLTS');

    expect(data.scans).toEqual([]);
  });

  test('a typed quantity counts for the next scan only', async () => {
    await openUseCase('inventory', { run: { bin: 'A1' } });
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
    await openUseCase('inventory', { run: { bin: 'A1' }, settings: { blind } });

    await scan('BOLTS');

    expect(screen.queryAllByText('Expected 30')).toHaveLength(count);
  });
});

describe('in an order', () => {
  const openOrder = () => openUseCase('orders', { run: { customer: 'C42' } });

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

  test('cancelling asks first, and then voids its scans', async () => {
    const data = await openOrder();
    await scan('ROPE');
    await tap(/1 line/);
    await tap('Cancel order');

    await tap('Yes, cancel it');

    await screen.findByRole('button', { name: 'Start order' });
    await settle();
    expect(data.scans).toMatchObject([{ voided: { reason: 'Cancelled on the phone' } }]);
  });

  test('an emptied basket cannot be closed', async () => {
    await openOrder();
    await scan('ROPE');
    await tap(/1 line/);
    await tap('Remove Rope');

    await tap('Remove');

    await screen.findByText('Nothing is scanned yet.');
    expect(screen.getByRole('button', { name: 'Close order' })).toBeDisabled();
  });

  test('closing leads to the next order', async () => {
    await openOrder();
    await scan('ROPE');
    await tap(/1 line/);

    await tap('Close order');

    expect(await screen.findByRole('button', { name: 'Start order' })).toBeOnTheScreen();
  });
});

describe('closing a load with a parcel missing', () => {
  async function closeHalfLoaded() {
    await openUseCase('logistics', { run: { route: 'R1', stage: 'Load' } });
    await scan('P1');
    await tap(/1 of 2 loaded/);
    await tap('Close run');
  }

  test('names the parcel', async () => {
    await closeHalfLoaded();

    expect(screen.getByText('Sato Books')).toBeOnTheScreen();
  });

  test('asks why', async () => {
    await closeHalfLoaded();

    await tap('Close anyway');

    expect(await screen.findByLabelText('Why are parcels missing?')).toBeOnTheScreen();
  });
});

test("closing a stop asks for the signature, and misses no other stop's parcel", async () => {
  await openUseCase('logistics', { run: { route: 'R1', stage: 'Deliver' } });
  await scan('P1');
  await tap(/1 of 2 handed over/);

  await tap('Close run');

  expect(await screen.findByRole('heading', { name: 'Signature' })).toBeOnTheScreen();
});
