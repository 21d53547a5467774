import { describe, expect, test } from 'vitest';
import { findLookAlikeRows, settleText } from '../../../mobile/scanning/settleText.js';
import { createFakeServer } from '../../fakeApi/index.js';
import { newAdmin, serviceWithRows } from '../../support/callers.js';
import { phoneFor } from '../../support/phone.js';

async function phoneWithRows(values, settings) {
  const server = createFakeServer();
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, values, settings);
  const { phone } = await phoneFor(server, admin);
  return { phone, service };
}

describe('with a mask', () => {
  const settle = (maskPattern, text) => settleText({}, { validation: 'mask', maskPattern }, text);

  test.each([
    ['SN-\\d{6}', '5N-1O4IS2', 'SN-104152'],
    ['[A-Z]\\d\\d-\\d+', '198-49985', 'I98-49985'],
    ['\\d{4}', 'lo5s', '1055'],
    ['EMB\\d{5}', 'EMB 145I4', 'EMB14514'],
    ['LOT [A-Z]{2}\\d+', 'LOTAB234', 'LOT AB234'],
    ['\\d{20}', '1O00150010005100015O', '10001500100051000150'],
  ])('%s turns %s into %s', async (mask, text, settled) => {
    expect(await settle(mask, text)).toBe(settled);
  });

  test('text that fits stays as it was read', async () => {
    expect(await settle('\\w+', 'S0I5O1')).toBe('S0I5O1');
  });

  test('text that no look-alike makes fit stays as it was read', async () => {
    expect(await settle('SN-\\d{6}', 'SN-1O4')).toBe('SN-1O4');
  });

  test('a long line of doubtful characters comes to an end', async () => {
    expect(await settle('X', '015'.repeat(40))).toBe('015'.repeat(40));
  });
});

describe('with a database', () => {
  test('the one value that looks like the text is offered', async () => {
    const { phone, service } = await phoneWithRows(['SO-1050', 'SO-1051']);

    expect(await settleText(phone, service, '50-I05O')).toBe('SO-1050');
  });

  test('text that looks like no value stays as it was read', async () => {
    const { phone, service } = await phoneWithRows(['SO-1050']);

    expect(await settleText(phone, service, 'S0-1058')).toBe('S0-1058');
  });

  test('text that looks like two values stays as it was read', async () => {
    const { phone, service } = await phoneWithRows(['A10', 'AIO']);

    expect(await settleText(phone, service, 'A1O')).toBe('A1O');
  });

  test('both of those values are found for the operator to choose from', async () => {
    const { phone, service } = await phoneWithRows(['A10', 'AIO', 'A11']);

    const matches = await findLookAlikeRows(phone, service, 'A1O');

    expect(matches.map(({ row }) => row.value)).toEqual(['AIO', 'A10']);
  });

  test('a service that matches on a part keeps the rest of the line', async () => {
    const part = { matchOn: 'pattern', matchPattern: 'Asset (\\w+)' };
    const { phone, service } = await phoneWithRows(['K100'], part);

    expect(await settleText(phone, service, 'Asset K1O0')).toBe('Asset K100');
  });
});

test('with neither mask nor database, text stays as it was read', async () => {
  expect(await settleText({}, { validation: 'record' }, 'SN-1O4')).toBe('SN-1O4');
});
