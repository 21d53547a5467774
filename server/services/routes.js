import { isAdmin, mayUseService } from '@scanstead/core/common/roles.js';
import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import {
  fromUseCaseSchema,
  newServiceSchema,
  SERVICE_LISTS,
  serviceSchema,
  servicesReplySchema,
} from '@scanstead/core/schemas/service.js';
import { z } from 'zod';
import { MEMBERS } from '../auth/authenticate.js';
import { asSeenBy, loadVisibleService } from './access.js';
import { listServices } from './queries.js';
import { archiveService, changeService, createFromUseCase, createService } from './saveService.js';

const tags = ['Services'];
const params = idParamsSchema;
const response = { 200: serviceSchema };

const expectedSchema = z
  .partialRecord(z.enum(SERVICE_LISTS), z.array(z.unknown()))
  .describe(
    'These lists as you read them. If one that you send has changed since, the reply is 409.',
  );

const changesSchema = z
  .looseObject({
    archived: z.boolean(),
    settings: z.looseObject({}),
    limit: z.looseObject({}),
    expected: expectedSchema,
  })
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
    schema: { tags, summary: 'Create a service', body: newServiceSchema, response },
    handler: ({ user, body }) => createService(pool, user.orgId, body, now()),
  });

  app.post('/services/from-use', {
    schema: {
      tags,
      summary: 'Create a service for a suggested use, with its database and questions',
      body: fromUseCaseSchema,
      response,
    },
    handler: ({ user, body }) => createFromUseCase(pool, user.orgId, body, now()),
  });

  app.get('/services/:id', {
    config: MEMBERS,
    schema: { tags, summary: 'Read a service', params, response },
    handler: async ({ user, params: { id } }) =>
      asSeenBy(user, await loadVisibleService(pool, user, id)),
  });

  app.patch('/services/:id', {
    schema: { tags, summary: 'Change a service', params, body: changesSchema, response },
    handler({ user, params: { id }, body }) {
      const onlyArchives = body.archived && Object.keys(body).length === 1;
      return onlyArchives
        ? archiveService(pool, user.orgId, id)
        : changeService(pool, user.orgId, id, body, now());
    },
  });

  app.delete('/services/:id', {
    schema: { tags, summary: 'Archive a service. Its scans stay', params, response },
    handler: ({ user, params: { id } }) => archiveService(pool, user.orgId, id),
  });
}
