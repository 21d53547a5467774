import { screen } from '@testing-library/react-native';
import { keyIn, openUse, scan } from '../support/openUse.js';
import { tap, typeInto } from '../support/renderApp.js';

describe('in a count', () => {
  test('nothing is saved before the count is started', async () => {
    const data = await openUse('inventory');

    await scan('BOLTS');

    expect(data.scans).toEqual([]);
  });

  test('the bin is asked at the start', async () => {
    await openUse('inventory');
    await tap('Start count');
    await typeInto('Which bin are you counting?', 'A1');

    await tap('Start scanning');

    expect(await screen.findByText('0 of 1 items found')).toBeOnTheScreen();
  });

  test('going back with a typed answer asks first', async () => {
    await openUse('inventory');
    await tap('Start count');
    await typeInto('Which bin are you counting?', 'A1');

    await tap('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a typed quantity counts for the next scan only', async () => {
    await openUse('inventory', { run: { bin: 'A1' } });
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
    await openUse('inventory', { run: { bin: 'A1' }, settings: { blind } });

    await scan('BOLTS');

    expect(screen.queryAllByText('Expected 30')).toHaveLength(count);
  });
});

describe('in an order', () => {
  const openOrder = () => openUse('orders', { run: { customer: 'C42' } });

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

describe('closing a load with a parcel missing', () => {
  async function closeHalfLoaded() {
    await openUse('logistics', { run: { route: 'R1', stage: 'Load' } });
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
