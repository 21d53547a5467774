import { defineConfig } from 'vitest/config';

const SLOW = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', include: ['{core,client}/**/*.test.js'] } },
      {
        test: {
          name: 'server',
          include: ['{server,test}/**/*.test.js'],
          exclude: ['**/node_modules/**', 'test/browser/**', 'test/decoder/**'],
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
