import { hash, randomUUID } from 'node:crypto';
import { exchangeCode } from '@scanstead/client/account/browserSignIn.js';
import { DAY_MS, MINUTE_MS } from '@scanstead/core/common/days.js';
import { onTestFinished, vi } from 'vitest';
import { callerFor } from './callers.js';
import { freePort } from './serverProcess.js';

export const APP_RETURN_URL = 'scanstead://signed-in';

/** Providers send the browser to PUBLIC_URL, so the server must know its port before it starts. */
export async function publicSettings() {
  const port = await freePort();
  return { PORT: port, PUBLIC_URL: `http://127.0.0.1:${port}` };
}

/** Moves the clock of the server and of the stand-ins, which run in this process. */
export function letMinutesPass(minutes) {
  vi.setSystemTime(Date.now() + minutes * MINUTE_MS);
  onTestFinished(() => vi.useRealTimers());
}

export function letDaysPass(days) {
  letMinutesPass((days * DAY_MS) / MINUTE_MS);
}

/** The API client of a script that holds the organisation's API key. */
export async function apiKeyOf(server, admin) {
  const { key } = await admin.post('/developer/api-key');
  return callerFor(server, { token: key });
}

/** An app about to sign in through a browser: what it sends at the start, and how it finishes. */
export function appWithVerifier(server) {
  const verifier = randomUUID();
  const api = callerFor(server);
  return {
    api,
    attempt: { challenge: hash('sha256', verifier), returnUrl: APP_RETURN_URL },
    finish: (returnedUrl, password) => exchangeCode(api, returnedUrl, verifier, password),
  };
}

export function visit(url, options) {
  return fetch(url, { redirect: 'manual', ...options });
}

export async function redirectOf(url, options) {
  return (await visit(url, options)).headers.get('location');
}

/** The tables in which any row holds this text. */
export async function tablesHolding({ db }, text) {
  const { rows } = await db.query(`select tablename from pg_tables where schemaname = 'public'`);
  const holding = [];
  for (const { tablename } of rows) {
    const { rowCount } = await db.query(
      `select from ${tablename} t where strpos(t::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) holding.push(tablename);
  }
  return holding;
}
