import { authenticate } from './auth/authenticate.js';
import { resetRoutes } from './auth/resetRoutes.js';
import { authRoutes } from './auth/routes.js';
import { limitBodies } from './bodies.js';
import { changeRoutes } from './changes/routes.js';
import { joinCodeRoutes } from './crew/joinCodeRoutes.js';
import { phoneRoutes } from './crew/phoneRoutes.js';
import { rememberRequest } from './currentRequest.js';
import { databaseRoutes } from './databases/routes.js';
import { rowRoutes } from './databases/rowRoutes.js';
import { developerRoutes } from './developer/routes.js';
import { deviceRoutes } from './devices/routes.js';
import { diagnosticRoutes } from './diagnostics/routes.js';
import { erasureRoutes } from './erasures/routes.js';
import { exportRoutes } from './exports/routes.js';
import { googleRoutes } from './google/routes.js';
import { healthRoutes } from './health/routes.js';
import { importRoutes } from './imports/routes.js';
import { labelRoutes } from './labels/routes.js';
import { mediaRoutes } from './media/routes.js';
import { organisationRoutes } from './organisations/routes.js';
import { overviewRoutes } from './overview/routes.js';
import { planRoutes } from './plans/routes.js';
import { postbackRoutes } from './postbacks/routes.js';
import { reportLinkRoutes } from './reportLinks/routes.js';
import { reportRoutes } from './reports/routes.js';
import { runRoutes } from './runs/routes.js';
import { scanReviewRoutes } from './scans/reviewRoutes.js';
import { scanRoutes } from './scans/routes.js';
import { serviceRoutes } from './services/routes.js';
import { ssoRoutes } from './sso/routes.js';
import { deletionRoutes } from './users/deletionRoutes.js';
import { userRoutes } from './users/routes.js';

const FEATURES = [
  healthRoutes,
  authRoutes,
  userRoutes,
  deletionRoutes,
  joinCodeRoutes,
  phoneRoutes,
  serviceRoutes,
  databaseRoutes,
  rowRoutes,
  scanRoutes,
  deviceRoutes,
  changeRoutes,
  resetRoutes,
  googleRoutes,
  ssoRoutes,
  organisationRoutes,
  diagnosticRoutes,
  runRoutes,
  mediaRoutes,
  postbackRoutes,
  developerRoutes,
  planRoutes,
];

/** Their queries can take seconds, so they get connections of their own and never starve a gate. */
const BULK_FEATURES = [
  importRoutes,
  labelRoutes,
  scanReviewRoutes,
  exportRoutes,
  erasureRoutes,
  reportRoutes,
  reportLinkRoutes,
  overviewRoutes,
];

/** Every route of the API. Callers are authenticated before their request's body is read. */
export async function api(app, parts) {
  app.decorateRequest('user', null);
  app.decorateRequest('organisation', null);
  app.decorateRequest('token', null);
  limitBodies(app, parts);
  app.addHook('onRequest', (request, reply) => {
    // A phone's HTTP cache would keep downloaded lists on its disk after sign-out.
    reply.header('cache-control', 'no-store');
    return authenticate(parts.pool, request, parts.now());
  });
  app.addHook('preHandler', rememberRequest);
  for (const routes of FEATURES) app.register(routes, parts);
  for (const routes of BULK_FEATURES) app.register(routes, { ...parts, pool: parts.bulkPool });
}
