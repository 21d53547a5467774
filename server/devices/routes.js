import { checkInReplySchema, checkInSchema } from '@scanstead/core/schemas/auth.js';
import { MEMBERS, requirePerson } from '../auth/authenticate.js';
import { findOrganisation } from '../organisations/queries.js';
import { saveDevice } from './queries.js';

export async function deviceRoutes(app, { pool, now }) {
  app.post('/devices/check-in', {
    config: MEMBERS,
    schema: {
      tags: ['Phones'],
      summary: "Report a phone's sync, and read its account and the server's clock",
      body: checkInSchema,
      response: { 200: checkInReplySchema },
    },
    preHandler: requirePerson,
    async handler({ user, body }) {
      await saveDevice(pool, user, body, now());
      const organisation = await findOrganisation(pool, user.orgId, now());
      return { user, organisation, serverTime: now().toISOString() };
    },
  });
}
