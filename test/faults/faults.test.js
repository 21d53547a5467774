import { beforeAll, expect, test } from 'vitest';
import { simulate } from './simulate.js';

let outcome;

beforeAll(async () => {
  outcome = await simulate({ scans: 1000, seed: 1, serverRestarts: 2 });
});

test('the evening had every kind of misfortune', () => {
  expect(Object.keys(outcome.misfortunes).sort()).toEqual([
    '5xx replies',
    'app restarts',
    'dropped requests',
    'late requests',
    'lost replies',
    'portal pages',
    'server restarts',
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

test('every ticket that got in twice is flagged', () => {
  expect(outcome.figures.ticketsLetInTwice).toBeGreaterThan(0);
  expect(outcome.breaches.unnoticed).toEqual([]);
});
