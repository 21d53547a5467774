import { createApi } from '@scanstead/client/api.js';
import { updatePlan } from '../../server/organisations/queries.js';
import { postHistory } from './postHistory.js';
import { TIME_ZONE } from './sampleData.js';
import * as doors from './services/doors.js';
import * as goods from './services/goods.js';
import * as visits from './services/visits.js';

const PASSWORD = 'scanstead-demo';
const DEMO_SERVICES = [doors, goods, visits].flatMap(Object.values);

export const DEMO_LOGINS = {
  admin: { username: 'admin@example.com', password: PASSWORD },
  operator: { username: 'sam', password: PASSWORD },
};

const OPERATORS = [
  { ...DEMO_LOGINS.operator, displayName: 'Sam Okoro' },
  { username: 'robin', password: PASSWORD, displayName: 'Robin Falk' },
];

/** Builds the demo organisation through the API of the server at `url`, unless it is there already. */
export async function seedDemo({ url, db }) {
  let session = null;
  const api = createApi({ baseUrl: url, getToken: () => session?.token });
  session = await register(api);
  if (!session) return;
  await updatePlan(db, session.organisation.id, 'paid');

  const serviceIds = [];
  for (const demo of DEMO_SERVICES) serviceIds.push(await createService(api, demo));
  await backdateRows(db, session.organisation.id);
  const userIds = {};
  for (const operator of OPERATORS) {
    userIds[operator.username] = (await api.post('/users', { ...operator, serviceIds })).id;
  }
  for (const [index, demo] of DEMO_SERVICES.entries()) {
    await postHistory({ api, userIds }, serviceIds[index], demo);
  }
}

async function register(api) {
  const { username: email, password } = DEMO_LOGINS.admin;
  try {
    return await api.post('/auth/register', {
      organisationName: 'Harbour Works',
      email,
      password,
      timeZone: TIME_ZONE,
    });
  } catch (error) {
    if (error.code === 'username_taken') return null;
    throw error;
  }
}

async function createService(api, { service, rows }) {
  const { id, databaseId } = service.use
    ? await api.post('/services/from-use', service)
    : await createBlankService(api, service);
  await api.post(`/databases/${databaseId}/values`, { values: rows });
  return id;
}

/** The demo's history lies before today, and reports miss no row before it was added. */
function backdateRows(db, orgId) {
  return db.query(
    `update database_values set added_at = 'epoch'
     where database_id in (select id from databases where org_id = $1)`,
    [orgId],
  );
}

async function createBlankService(api, service) {
  const database = await api.post('/databases', { name: service.name });
  return api.post('/services', { ...service, databaseId: database.id });
}
