import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKET_FOLDER = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or else `scanstead_dev` on this computer as the current system user. */
export function devDatabaseUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // Linux packages let the system user in without a password only through the socket.
  const host = existsSync(DEBIAN_SOCKET_FOLDER) ? `?host=${DEBIAN_SOCKET_FOLDER}` : '';
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/scanstead_dev${host}`;
}

/** The address of another database on the same server. */
export function siblingUrl(url, name) {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

export async function createDatabaseIfMissing(url) {
  try {
    await runOn(url, 'select 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) explain(error);
    await runOn(siblingUrl(url, 'postgres'), `create database ${quotedName(url)}`).catch(explain);
  }
}

function explain({ message, code }) {
  throw new Error(
    `PostgreSQL cannot be used (${message || code}): start it, or set DATABASE_URL to an address ` +
      'such as postgres://user:password@localhost/scanstead_dev whose user may create databases.',
  );
}

export function dropDatabase(url) {
  return runOn(
    siblingUrl(url, 'postgres'),
    `drop database if exists ${quotedName(url)} with (force)`,
  );
}

function quotedName(url) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

async function runOn(connectionString, statement) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
