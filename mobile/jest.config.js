import expoPreset from 'jest-expo/jest-preset.js';

/** These ship only as ES modules, so Babel must convert them as it does Expo's packages. */
const ES_MODULES = ['p-limit', 'p-timeout', 'yocto-queue'];
const [otherPackages, ...babelPlugins] = expoPreset.transformIgnorePatterns;

const shared = {
  transformIgnorePatterns: [`${otherPackages}(?!${ES_MODULES.join('|')})`, ...babelPlugins],
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
};

export default {
  testTimeout: 120_000,
  // Jest would leave one core idle, which is half of a small machine.
  maxWorkers: '100%',
  // A worker would grow to 1.6 GB, and then need about all of the half second that Jest gives it to end.
  workerIdleMemoryLimit: '512MB',
  projects: [
    { displayName: 'ios', preset: 'jest-expo/ios', ...shared },
    { displayName: 'android', preset: 'jest-expo/android', ...shared },
  ],
};
