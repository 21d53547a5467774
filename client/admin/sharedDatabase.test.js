import { expect, test } from 'vitest';
import { sharedDatabaseWarning } from './sharedDatabase.js';

const MAIN = { id: '1', name: 'Main gate', use: 'tickets', databaseId: 'guests' };
const VIP = { ...MAIN, id: '2', name: 'VIP gate' };

test('a second ticket service on one database is told that each ticket gets in again', () => {
  expect(sharedDatabaseWarning(VIP, [MAIN, VIP])).toMatch(
    /Main gate, so each ticket gets in again/,
  );
});

test.each([[{ archived: true }], [{ use: 'leads' }], [{ databaseId: 'crew' }]])(
  'another service with %j is no cause for a warning',
  (difference) => {
    expect(sharedDatabaseWarning(VIP, [{ ...MAIN, ...difference }, VIP])).toBe('');
  },
);
