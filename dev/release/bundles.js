import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT, runExpo } from '../tools/expo.js';

const PLATFORMS = ['ios', 'android'];
const NOT_FOR_RELEASE = /^\/(dev|test|bench|mobile\/__tests__)\//;

/** Exports both phone bundles into `folder`, and names each module in them that must not ship. */
export async function findStrayModules(folder, settings) {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const command = ['export', ...platforms, '--source-maps', '--output-dir', folder];
  await runExpo(join(ROOT, 'mobile'), command, settings);

  const problems = [];
  for (const platform of PLATFORMS) {
    const modules = await modulesOf(join(folder, '_expo/static/js', platform));
    if (!modules.includes('/mobile/index.js')) {
      problems.push(`The ${platform} bundle has no entry.`);
    }
    for (const module of modules.filter((path) => NOT_FOR_RELEASE.test(path))) {
      problems.push(`The ${platform} bundle holds ${module}.`);
    }
  }
  return problems;
}

async function modulesOf(bundleFolder) {
  const sourceMap = (await readdir(bundleFolder)).find((name) => name.endsWith('.map'));
  return JSON.parse(await readFile(join(bundleFolder, sourceMap), 'utf8')).sources;
}
