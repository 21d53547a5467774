import { describe, expect, test } from 'vitest';
import { findByName, MOST_ROWS_FOUND, readOfRow } from '../../mobile/scanning/findByName.js';
import { saveReads } from '../../mobile/scanning/saveReads.js';
import { serverForTests } from '../support/server.js';
import { row } from '../uses/workday.js';
import { manyRows, operatorOf } from './operator.js';

const server = serverForTests();

describe('finding by name', () => {
  const GUESTS = [
    row('T1', 'Mesut Özil', { type: 'Weekend' }),
    row('T2', 'Ada "100%" [Lind]', { type: 'Day' }),
  ];

  test.each([
    ['words in any order and letter case', 'özil, MES', ['T1']],
    ['a part of the code', 't2', ['T2']],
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
