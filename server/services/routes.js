import { isAdmin, mayUseService } from '@scanstead/core/roles.js';
import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import {
  fromUseSchema,
  serviceInputSchema,
  serviceSchema,
  servicesReplySchema,
} from '@scanstead/core/schemas/service.js';
import { z } from 'zod';
import { MEMBERS } from '../auth/authenticate.js';
import { asSeenBy, loadVisibleService } from './access.js';
import { listServices } from './queries.js';
import { changeService, createFromUse, createService } from './saveService.js';

const tags = ['Services'];
const params = idParamsSchema;
const response = { 200: serviceSchema };

const changesSchema = z
  .looseObject({ archived: z.boolean(), settings: z.looseObject({}), limit: z.looseObject({}) })
  .partial()
  .describe('Any of the fields that a new service takes. The others stay as they are.');

export async function serviceRoutes(app, { pool, now }) {
  app.get('/services', {
    config: MEMBERS,
    schema: {
      tags,
      summary: 'List the services that you may use',
      querystring: z.object({ withArchived: z.stringbool().default(false) }),
      response: { 200: servicesReplySchema },
    },
    async handler({ user, query }) {
      const showsAll = query.withArchived && isAdmin(user);
      const services = (await listServices(pool, user.orgId))
        .filter((service) => showsAll || mayUseService(user, service))
        .map((service) => asSeenBy(user, service));
      return { services };
    },
  });

  app.post('/services', {
    schema: { tags, summary: 'Create a service', body: serviceInputSchema, response },
    handler: ({ user, body }) => createService(pool, user.orgId, body, now()),
  });

  app.post('/services/from-use', {
    schema: {
      tags,
      summary: 'Create a service for a suggested use, with its database and questions',
      body: fromUseSchema,
      response,
    },
    handler: ({ user, body }) => createFromUse(pool, user.orgId, body, now()),
  });

  app.get('/services/:id', {
    config: MEMBERS,
    schema: { tags, summary: 'Read a service', params, response },
    handler: async ({ user, params: { id } }) =>
      asSeenBy(user, await loadVisibleService(pool, user, id)),
  });

  app.patch('/services/:id', {
    schema: { tags, summary: 'Change a service', params, body: changesSchema, response },
    handler: ({ user, params: { id }, body }) => changeService(pool, user.orgId, id, body),
  });

  app.delete('/services/:id', {
    schema: { tags, summary: 'Archive a service. Its scans stay', params, response },
    handler: ({ user, params: { id } }) => changeService(pool, user.orgId, id, { archived: true }),
  });
}
