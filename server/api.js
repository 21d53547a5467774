import { authenticate } from './auth/authenticate.js';
import { authRoutes } from './auth/routes.js';
import { databaseRoutes } from './databases/routes.js';
import { valueRoutes } from './databases/valueRoutes.js';
import { deviceRoutes } from './devices/routes.js';
import { healthRoutes } from './health/routes.js';
import { scanRoutes } from './scans/routes.js';
import { serviceRoutes } from './services/routes.js';
import { userRoutes } from './users/routes.js';

const FEATURES = [
  healthRoutes,
  authRoutes,
  userRoutes,
  serviceRoutes,
  databaseRoutes,
  valueRoutes,
  scanRoutes,
  deviceRoutes,
];

/** Every route of the API. Callers are authenticated before their request's body is read. */
export async function api(app, parts) {
  app.decorateRequest('user', null);
  app.decorateRequest('organisation', null);
  app.addHook('onRequest', (request) => authenticate(parts.pool, request));
  for (const routes of FEATURES) app.register(routes, parts);
}
