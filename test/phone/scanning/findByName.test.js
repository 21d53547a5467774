import { describe, expect, test } from 'vitest';
import { findByName, MOST_ROWS_FOUND, readOfRow } from '../../../mobile/scanning/findByName.js';
import { saveReads } from '../../../mobile/scanning/saveReads.js';
import { manyRows, operatorOf } from '../../support/operator.js';
import { serverForTests } from '../../support/server.js';
import { row } from '../../useCases/workday.js';

const server = serverForTests();

describe('finding by name', () => {
  const GUESTS = [
    row('T1', 'Mesut Özil', { type: 'Weekend' }),
    row('T2', 'Ada "100%" [Lind]', { type: 'Day' }),
    row('T3', 'Zoë Müller'),
    row('T4', "Niamh O'Brien"),
  ];

  test.each([
    ['words in any order and letter case', 'özil, MES', ['T1']],
    ['a part of the code', 't2', ['T2']],
    ['a name typed without its accents', 'zoe muller', ['T3']],
    ["a name typed with a phone's curly apostrophe", 'O’Brien', ['T4']],
    ['a cell', 'weekend', ['T1']],
    ['quotes and brackets as they are', '"100%" [lind]', ['T2']],
    ['nothing for a wildcard', '*', []],
    ["nothing for a column's name", 'type', []],
  ])('finds %s', async (title, text, values) => {
    const { handset, service } = await operatorOf(server, 'tickets', GUESTS);
    await handset.goOffline();

    const found = await findByName(handset.phone, service, text);

    expect(found.map(({ value }) => value)).toEqual(values);
  });

  test('stops at a short list', async () => {
    const { handset, service } = await operatorOf(server, 'tickets', manyRows(100));

    expect(await findByName(handset.phone, service, 'guest')).toHaveLength(MOST_ROWS_FOUND);
  });

  test('puts the row with the typed code first, however many others hold it', async () => {
    const rows = Array.from({ length: 200 }, (_, index) => row(String(index), 'Guest'));
    const { handset, service } = await operatorOf(server, 'tickets', rows);

    const [first] = await findByName(handset.phone, service, '9');

    expect(first.value).toBe('9');
  });

  test('does not let a used ticket in again', async () => {
    const { handset, service } = await operatorOf(server, 'tickets', GUESTS);
    await handset.scan(service, 'T1');
    const [found] = await findByName(handset.phone, service, 'mesut');

    const [{ scan }] = await saveReads(handset.phone, { service, mode: 'single' }, [
      readOfRow(found),
    ]);

    expect(scan).toMatchObject({ result: 'duplicate', captureType: 'manual' });
  });
});
