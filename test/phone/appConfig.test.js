import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

async function serverUrlOfBuild(serverUrl, variant) {
  vi.stubEnv('SERVER_URL', serverUrl);
  vi.stubEnv('APP_VARIANT', variant);
  vi.resetModules();
  const { default: appConfig } = await import('../../mobile/app.config.js');
  return appConfig({ config: {} }).extra.serverUrl;
}

test('a release build takes an HTTPS server', async () => {
  expect(await serverUrlOfBuild('https://scans.example')).toBe('https://scans.example');
});

test('a release build refuses an HTTP server', async () => {
  await expect(serverUrlOfBuild('http://scans.example')).rejects.toThrow('https://');
});

test('a development build takes an HTTP server', async () => {
  expect(await serverUrlOfBuild('http://desk:3000', 'development')).toBe('http://desk:3000');
});

test('a build with no usable address says what to set', async () => {
  await expect(serverUrlOfBuild('scans.example')).rejects.toThrow('Set SERVER_URL');
});
