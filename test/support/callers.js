import { randomInt, randomUUID } from 'node:crypto';
import { createApi } from '@scanstead/client/api.js';

export const PASSWORD = 'correct horse battery';
const CONSONANTS = 'bcdfghjklmnpqrstvwxz';

/** The API client of someone with this session, or of someone signed out. Refusals are thrown. */
export function callerFor(server, session = {}) {
  const api = createApi({
    baseUrl: server.url,
    adapter: server.adapter,
    getToken: () => session.token,
  });
  const postScans = async (scans) => (await api.post('/scans', { scans })).scans;
  return {
    ...session,
    ...api,
    session,
    postScans,
    scan: async (service, value, fields) => (await postScans([scanOf(service, value, fields)]))[0],
  };
}

export function scanOf(service, value, fields) {
  const scannedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    serviceId: service.id,
    value,
    captureType: 'camera',
    scannedAt,
    ...fields,
  };
}

/** Searches look in usernames too. Without digits or vowels, none holds a code or a word by chance. */
function newName() {
  return Array.from({ length: 16 }, () => CONSONANTS[randomInt(CONSONANTS.length)]).join('');
}

export function newEmail() {
  return `${newName()}@example.com`;
}

/** Registers an organisation and returns its administrator. */
export async function newAdmin(server, { plan = 'paid', ...registration } = {}) {
  const session = await callerFor(server).post('/auth/register', {
    organisationName: 'Harbour Events',
    email: newEmail(),
    password: PASSWORD,
    timeZone: 'Europe/Berlin',
    ...registration,
  });
  if (plan !== 'free') await server.setPlan(session.organisation.id, plan);
  return callerFor(server, { ...session, organisation: { ...session.organisation, plan } });
}

export async function newOperator(server, admin, services, username = `operator-${newName()}`) {
  const serviceIds = services.map(({ id }) => id);
  await admin.post('/users', { username, password: PASSWORD, serviceIds });
  const session = await callerFor(server).post('/auth/login', { username, password: PASSWORD });
  return callerFor(server, session);
}

/** A service that checks a new database. A row may be given as just its value. */
export async function serviceWithRows(admin, rows, fields) {
  const database = await admin.post('/databases', { name: 'Tickets' });
  const values = rows.map((row) => (typeof row === 'string' ? { value: row } : row));
  await admin.post(`/databases/${database.id}/values`, { values });
  return newService(admin, { validation: 'database', databaseId: database.id, ...fields });
}

export function newService(admin, fields) {
  return admin.post('/services', { name: 'Main gate', validation: 'record', ...fields });
}

export async function adminWithService(server, fields) {
  const admin = await newAdmin(server);
  return { admin, service: await newService(admin, fields) };
}
