import { findUseCase } from '@scanstead/core/useCases/index.js';
import { screen } from '@testing-library/react-native';
import { keyIn, openUseCase, scan, settle } from '../support/openUseCase.js';
import { letTimePass, tap, typeInto } from '../support/renderApp.js';

describe('at a gate', () => {
  test("the card shows the ticket's holder and type, and the running count", async () => {
    await openUseCase('tickets');

    await scan('T1');

    expect(screen.getByText('Ada Lind')).toBeOnTheScreen();
    expect(screen.getByText('Ticket Weekend')).toBeOnTheScreen();
    expect(await screen.findByText('1 of 2 in')).toBeOnTheScreen();
  });

  test('a guest who is found by name is checked like a scan', async () => {
    const data = await openUseCase('tickets');
    await tap('Find by name');
    await typeInto('Name or code', 'okaf');

    await tap(/Ben Okafor/);

    expect(await screen.findByRole('heading', { name: 'Valid' })).toBeOnTheScreen();
    expect(data.scans).toMatchObject([{ value: 'T2', captureType: 'manual' }]);
  });

  test('a kiosk lets nobody search the list', async () => {
    await openUseCase('tickets', { kiosk: true, kioskPin: '1234' });

    expect(screen.queryByRole('button', { name: 'Find by name' })).toBeNull();
  });

  test('Out stays chosen from one badge to the next', async () => {
    const data = await openUseCase('access');
    await tap('Out', 'radio');

    await scan('B1');
    await scan('B2');

    expect(data.scans.map(({ details }) => details.direction)).toEqual(['out', 'out']);
  });
});

test('a reward is given once, and then cards are stamped again', async () => {
  await openUseCase('coupons');
  await tap('Reward', 'radio');

  await scan('L1');

  expect(screen.getByText('Give the reward')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Stamp' })).toBeChecked();
});

describe('in a price audit', () => {
  test('the shelf price is asked before the verdict', async () => {
    await openUseCase('priceAudits');
    await scan('TEA');

    await keyIn('2.49');

    expect(await screen.findByText('Match')).toBeOnTheScreen();
  });

  test('a code that is scanned while the pad is open is refused aloud', async () => {
    await openUseCase('priceAudits');
    await scan('TEA');

    await scan('JAM');

    const refusal = await screen.findByText(/^That code was not saved/, {
      includeHiddenElements: true,
    });
    expect(refusal).toBeOnTheScreen();
  });

  test('closing the pad saves nothing', async () => {
    const data = await openUseCase('priceAudits');
    await scan('TEA');

    await tap('Close');

    expect(data.scans).toEqual([]);
  });

  test('a code that is not listed is refused without asking', async () => {
    await openUseCase('priceAudits');

    await scan('SALT');

    expect(screen.getByRole('heading', { name: 'Invalid' })).toBeOnTheScreen();
  });
});

describe('on a patrol', () => {
  test('a checkpoint cannot be found by name', async () => {
    await openUseCase('patrols');

    expect(screen.queryByRole('button', { name: 'Find by name' })).toBeNull();
  });

  test('the checkpoints that are left can be listed', async () => {
    await openUseCase('patrols');
    await scan('C1');

    await tap(/1 of 2 this round/);

    expect(screen.getByText('Loading dock')).toBeOnTheScreen();
  });

  test('an incident is saved with its checkpoint', async () => {
    const data = await openUseCase('patrols');
    await scan('C1');
    await tap('Report an incident');
    await typeInto('What happened?', 'Door open');
    await tap('Next');
    await letTimePass(1_000);

    await tap('Submit');
    await settle();

    expect(data.scans).toMatchObject([{ value: 'C1', answers: [{ value: 'Door open' }] }]);
  });
});

describe("editing a lead's contact", () => {
  async function editContact() {
    const [name] = findUseCase({ use: 'leads' }).service.questions;
    await openUseCase('leads', { questions: [name] });
    await scan('MECARD:N:Muller,Eva;;');
    await tap('Edit contact');
  }

  test('starts from what the badge said', async () => {
    await editContact();

    expect(await screen.findByDisplayValue('Eva Muller')).toBeOnTheScreen();
  });

  test("emptying the badge's company is refused, and not undone in silence", async () => {
    const [, company] = findUseCase({ use: 'leads' }).service.questions;
    await openUseCase('leads', { questions: [company] });
    await scan('MECARD:N:Muller,Eva;ORG:Acme;;');
    await tap('Edit contact');
    await typeInto('Company', '');

    await tap('Save');

    expect(screen.getByText('This question needs an answer.')).toBeOnTheScreen();
  });

  test('changes the card', async () => {
    await editContact();
    await typeInto('Full name', 'Eva Müller');

    await tap('Save');

    expect(await screen.findByText('Eva Müller')).toBeOnTheScreen();
  });
});
