import { beforeAll, expect, test } from 'vitest';
import { simulate } from './simulate.js';

let outcome;

beforeAll(async () => {
  outcome = await simulate({ scans: 1000, seed: 1, serverRestarts: 4 });
});

test('the evening had every kind of misfortune', () => {
  expect(Object.keys(outcome.misfortunes).sort()).toEqual([
    '5xx replies',
    'app restarts',
    'changed clocks',
    'dropped requests',
    'edited rows',
    'late requests',
    'lost replies',
    'portal pages',
    'restores from a dump',
    'restores from files',
    'server restarts',
    'unassigned operators',
  ]);
});

test('every scan is on the server exactly once', () => {
  expect(outcome.breaches).toMatchObject({ lost: [], surplus: [], unsynced: [] });
});

test('every scan has the result that its operator saw', () => {
  expect(outcome.breaches.otherResult).toEqual([]);
});

test('every Undo reached the server', () => {
  expect(outcome.breaches.undoLost).toEqual([]);
});

test('every second entry of a ticket is flagged', () => {
  expect(outcome.figures.ticketsLetInTwice).toBeGreaterThan(0);
  expect(outcome.breaches.unnoticed).toEqual([]);
});

test('every flag has reached the phone that made the scan', () => {
  expect(outcome.breaches.flagNotOnPhone).toEqual([]);
});
