import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runExpo } from '../tools/expo.js';

const MOBILE = join(ROOT, 'mobile');
const NOT_COPIED = ['android', 'ios', 'node_modules'].map((name) => join(MOBILE, name));

/** Generates the native projects in `folder`. `ios(path)` and `android(path)` read the app's files. */
export async function generateNativeProjects(folder, settings) {
  cpSync(MOBILE, folder, { recursive: true, filter: (path) => !NOT_COPIED.includes(path) });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  await runExpo(folder, ['prebuild', '--no-install'], settings);

  const iosApp = readdirSync(join(folder, 'ios'))
    .map((name) => join(folder, 'ios', name))
    .find((path) => existsSync(join(path, 'Info.plist')));
  return {
    ios: (path) => readFileSync(join(iosApp, path), 'utf8'),
    android: (path) => readFileSync(join(folder, 'android/app/src/main', path), 'utf8'),
  };
}

export function captures(text, pattern) {
  return [...text.matchAll(pattern)].map(([, captured]) => captured);
}
