/*
 * The folder 1.0.0 holds what that release (commit 14fd5da) stored, and is never made again: the demo
 * with every use case, the services "Side door" and "Labels", and the side door's phone. That phone
 * is offline with unsent scans of D2 and D3, a photo for D2, and an open count with one scan.
 */
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import axios from 'axios';
import { DEMO_LOGINS } from '../../dev/demo/index.js';
import { saveReads } from '../../mobile/scanning/saveReads.js';
import { openPhone } from '../../mobile/state/openPhone.js';
import { connectionChanged } from '../../mobile/sync/triggers.js';
import { callerFor } from '../support/callers.js';
import { PICTURE } from '../support/dataFlow.js';
import { memoryDevice } from '../support/memoryDevice.js';
import { SMALL_POOL } from '../support/server.js';
import { openMemoryDatabase } from '../support/sqlite.js';
import { startServer } from '../support/startServer.js';

export const releasedFile = (name) => readFileSync(new URL(`1.0.0/${name}`, import.meta.url));

/** When the data was made, its tables' `counts`, and the `reports` that the release gave. */
export const released = JSON.parse(releasedFile('server.json'));

const startedAt = Date.now();
const now = () => Date.parse(released.madeAt) + Date.now() - startedAt;

/** Today's server on the released data, at the time when that was made. */
export async function upgradedServer() {
  const mails = [];
  const server = await startServer({
    dump: gunzipSync(releasedFile('server.sql.gz')).toString(),
    settings: {
      ...SMALL_POOL,
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'app@example.com',
      ORDERS_EMAIL: 'sales@example.com',
    },
    externals: {
      now: () => new Date(now()),
      mailer: { sendMail: async (mail) => mails.push(mail) },
    },
  });
  const admin = callerFor(server, await callerFor(server).post('/auth/login', DEMO_LOGINS.admin));
  const { services } = await admin.get('/services');
  const service = (name) => services.find((one) => one.name === name);
  const scan = (name, value) =>
    admin.scan(service(name), value, { scannedAt: new Date(now()).toISOString() });
  return { ...server, mails, admin, service, scan };
}

/** Today's app on the released phone's storage. It stays offline until it is told to connect. */
export async function upgradedPhone(server) {
  const db = await openMemoryDatabase(releasedFile('phone.sqlite'));
  const device = await memoryDevice({
    serverUrl: server?.url,
    adapter: axios.getAdapter('http'),
    openDatabase: async () => db,
    now,
  });
  for (const [key, value] of Object.entries(JSON.parse(releasedFile('phone.json')))) {
    await device.keyValues.setItem(key, JSON.stringify(value));
  }
  device.mediaFiles.files.set('waiting.jpg', new File([PICTURE], 'waiting.jpg'));

  const phone = await openPhone(device);
  await connectionChanged(phone, false);
  const service = (name) => phone.account.getState().services.find((one) => one.name === name);

  async function scan(name, value) {
    const capture = { service: service(name), mode: 'single' };
    const [outcome] = await saveReads(phone, capture, [{ value, captureType: 'camera' }]);
    return outcome.scan;
  }
  return { phone, service, scan, connect: () => connectionChanged(phone, true) };
}
