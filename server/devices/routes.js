import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import {
  checkInReplySchema,
  checkInSchema,
  deletedOrganisationSchema,
  revisedScansPageSchema,
  revisedScansQuerySchema,
  storedWorkRequestSchema,
  storedWorkSchema,
} from '@scanstead/core/schemas/device.js';
import { ANYONE, MEMBERS, requirePerson } from '../auth/authenticate.js';
import { notePhoneOfToken } from '../crew/phoneQueries.js';
import { findOrganisation } from '../organisations/queries.js';
import { findStoredWork, isOrganisationDeleted, readRevisedScans, saveDevice } from './queries.js';

const tags = ['Phones'];

export async function deviceRoutes(app, { pool, now }) {
  app.post('/devices/check-in', {
    config: MEMBERS,
    schema: {
      tags,
      summary: "Report a phone's sync, and read its account and the server's clock",
      body: checkInSchema,
      response: { 200: checkInReplySchema },
    },
    preHandler: requirePerson,
    async handler({ user, token, body }) {
      await saveDevice(pool, user, body, now());
      await notePhoneOfToken(pool, token, body.deviceId);
      const organisation = await findOrganisation(pool, user.orgId, now());
      return { user, organisation, serverTime: now().toISOString() };
    },
  });

  app.get('/devices/revised-scans', {
    config: MEMBERS,
    schema: {
      tags,
      summary: "Read the flags, voids and erasures of a phone's own scans",
      querystring: revisedScansQuerySchema,
      response: { 200: revisedScansPageSchema },
    },
    preHandler: requirePerson,
    handler: ({ user, query }) => readRevisedScans(pool, user, query),
  });

  app.post('/devices/stored-work', {
    config: MEMBERS,
    schema: {
      tags,
      summary: 'Ask which scans, runs and pictures the server holds, as after a restore',
      body: storedWorkRequestSchema,
      response: { 200: storedWorkSchema },
    },
    preHandler: requirePerson,
    handler: ({ user, body }) => findStoredWork(pool, user.orgId, body.ids),
  });

  // Open, because the phone's token went with the organisation. Only its members know its id.
  app.get('/deleted-organisations/:id', {
    config: ANYONE,
    schema: {
      tags,
      summary: 'Ask whether an organisation has been deleted',
      params: idParamsSchema,
      response: { 200: deletedOrganisationSchema },
    },
    handler: async ({ params: { id } }) => ({ id, deleted: await isOrganisationDeleted(pool, id) }),
  });
}
