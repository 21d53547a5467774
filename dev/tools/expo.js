import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');

/** Keeps Expo's command line from calling Expo's servers and from opening windows. */
export const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs one of Expo's commands to its end in a project's folder. */
export function runExpo(folder, words, settings) {
  const cli = join(ROOT, 'node_modules/expo/bin/cli');
  const env = { ...process.env, ...QUIET_EXPO, NODE_ENV: 'production', ...settings };
  return promisify(execFile)(process.execPath, [cli, ...words], { cwd: folder, env });
}
