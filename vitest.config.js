import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** Each worker's server opens some 20 of the 100 connections that PostgreSQL allows by default. */
const MOST_WORKERS = 4;
const SLOW = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    maxWorkers: Math.min(MOST_WORKERS, availableParallelism()),
    slowTestThreshold: 10_000,
    projects: [
      { test: { name: 'unit', include: ['{core,client}/**/*.test.js'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['{server,test}/**/*.test.js'],
          exclude: ['**/node_modules/**', 'test/browser/**', 'test/decoder/**'],
          isolate: false,
          ...SLOW,
        },
      },
      { test: { name: 'decoder', include: ['test/decoder/**/*.test.js'], ...SLOW } },
      {
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.js'],
          globalSetup: 'test/browser/buildApps.js',
          expect: { poll: { timeout: 30_000 } },
          ...SLOW,
        },
      },
    ],
  },
});
