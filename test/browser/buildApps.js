import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { preview } from 'vite';
import { ROOT, runExpo } from '../../dev/tools/expo.js';

/** Builds the console and the phone's browser preview once for all browser tests, and serves the preview. */
export async function setup({ provide }) {
  const phoneFolder = join(ROOT, 'dev/phone');
  const env = { ...process.env, NODE_ENV: 'production' };
  await Promise.all([
    promisify(execFile)('npm', ['run', 'build'], { cwd: ROOT, env }),
    runExpo(phoneFolder, ['export', '--platform', 'web', '--no-minify']),
  ]);

  const served = await preview({
    root: phoneFolder,
    logLevel: 'error',
    preview: { host: '127.0.0.1', port: 0 },
  });
  provide('previewUrl', served.resolvedUrls.local[0]);
  return () => served.close();
}
