import {
  organisationChangesSchema,
  organisationSchema,
} from '@scanstead/core/schemas/organisation.js';
import { findOrganisation, updateOrganisation } from './queries.js';

const described = { tags: ['Organisation'], response: { 200: organisationSchema } };

export async function organisationRoutes(app, { pool, now }) {
  app.get('/organisation', {
    schema: { ...described, summary: 'Read the organisation' },
    handler: ({ user }) => findOrganisation(pool, user.orgId, now()),
  });

  app.patch('/organisation', {
    schema: {
      ...described,
      summary: 'Change its name, time zone or brand',
      body: organisationChangesSchema,
    },
    async handler({ user, body }) {
      await updateOrganisation(pool, user.orgId, body);
      return findOrganisation(pool, user.orgId, now());
    },
  });
}
