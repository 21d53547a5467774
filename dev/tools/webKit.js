import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { freePort } from '../../test/support/serverProcess.js';

const HOST = '127.0.0.1';
const START_LIMIT_MS = 60_000;
const SCRIPT_LIMIT_MS = 120_000;
const RETRY_MS = 100;
/** Or WebKit imitates one inside the page's process, which adds over 100 MB to it. */
const NO_GRAPHICS_CARD = { WEBKIT_DISABLE_DMABUF_RENDERER: '1' };

/** Opens `url` in WebKit, the engine of an iPhone's WebView, through its WebDriver server. */
export async function openInWebKit(url) {
  const { call, stop } = await startDriver();
  try {
    const capabilities = { alwaysMatch: { timeouts: { script: SCRIPT_LIMIT_MS } } };
    const { sessionId } = await call('POST', '/session', { capabilities });
    const session = `/session/${sessionId}`;
    await call('POST', `${session}/url`, { url });
    return {
      evaluate(inPage, argument = null) {
        const script = `return (${inPage})(arguments[0]);`;
        return call('POST', `${session}/execute/sync`, { script, args: [argument] });
      },
      close: () => call('DELETE', session).finally(stop),
    };
  } catch (error) {
    stop();
    throw error;
  }
}

async function startDriver() {
  const port = await freePort();
  // `kill 0` ends the detached group of screen, driver and browser. It runs once our end of the
  // pipe closes, which it also does when this process is killed.
  const script = `(WebKitWebDriver --host=${HOST} --port=${port}; kill 0) & read line; kill 0`;
  const driver = spawn('xvfb-run', ['--auto-servernum', 'sh', '-c', script], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
    env: { ...NO_GRAPHICS_CARD, ...process.env },
  });
  const stop = () => driver.stdin.destroy();

  async function call(method, path, body) {
    const request = { method, body: JSON.stringify(body) };
    const reply = await fetch(`http://${HOST}:${port}${path}`, request);
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`WebKit: ${value.error}. ${value.message}`);
    return value;
  }

  try {
    await once(driver, 'spawn');
    await untilAnswered(() => call('GET', '/status'), driver);
  } catch (cause) {
    stop();
    throw new Error('WebKit did not start. Install webkit2gtk-driver, xvfb and xauth.', { cause });
  }
  return { call, stop };
}

async function untilAnswered(ask, driver) {
  const deadline = Date.now() + START_LIMIT_MS;
  for (;;) {
    try {
      return await ask();
    } catch (error) {
      if (driver.exitCode || driver.signalCode || Date.now() > deadline) throw error;
      await pause(RETRY_MS);
    }
  }
}
