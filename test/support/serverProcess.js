import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

const ENTRY = join(import.meta.dirname, '../../server/index.js');
const HEALTH_POLL_MS = 50;

/**
 * The production entry in a process of its own, on a loopback port. Give `settings.PORT` to come back
 * at an earlier address. `kill` is a crash, and `stop` a clean shutdown that gives the exit code.
 */
export async function startServerProcess(databaseUrl, settings) {
  const port = settings?.PORT ?? (await freePort());
  const env = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: port,
    LOG_LEVEL: 'error',
    ...settings,
  };
  const child = spawn(process.execPath, [ENTRY], {
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const exited = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;

  while (!(await isHealthy({ url }))) {
    if (child.exitCode !== null) throw new Error('The server ended before it was ready.');
    await setTimeout(HEALTH_POLL_MS);
  }

  async function end(signal) {
    child.kill(signal);
    const [code] = await exited;
    return code;
  }
  return { url, port, pid: child.pid, kill: () => end('SIGKILL'), stop: () => end('SIGTERM') };
}

export function isHealthy({ url }) {
  return fetch(`${url}/health`).then(
    ({ ok }) => ok,
    () => false,
  );
}

export async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}
