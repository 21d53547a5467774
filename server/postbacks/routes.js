import { idParamsSchema, idSchema } from '@scanstead/core/schemas/common.js';
import {
  postbackQuerySchema,
  postbackSchema,
  postbacksPageSchema,
  resendAllReplySchema,
  resendAllSchema,
} from '@scanstead/core/schemas/developer.js';
import { z } from 'zod';
import { listPostbacks, requeueFailed } from './queries.js';
import { resend, sendTest } from './sendNow.js';

const tags = ['Postbacks'];
const response = { 200: postbackSchema };

export async function postbackRoutes(app, parts) {
  app.get('/postbacks', {
    schema: {
      tags,
      summary: 'Read the postback log, newest first',
      querystring: postbackQuerySchema,
      response: { 200: postbacksPageSchema },
    },
    handler: ({ organisation, query }) => listPostbacks(parts.pool, organisation, query),
  });

  app.post('/postbacks/resend', {
    schema: {
      tags,
      summary: 'Queue every failed postback again',
      body: resendAllSchema,
      response: { 200: resendAllReplySchema },
    },
    handler: async ({ organisation, body }) => ({
      queued: await requeueFailed(parts.pool, organisation, body),
    }),
  });

  app.post('/postbacks/:id/resend', {
    schema: { tags, summary: 'Send a postback again now', params: idParamsSchema, response },
    handler: ({ user, params }) => resend(parts, user.orgId, params.id),
  });

  app.post('/postbacks/test', {
    schema: {
      tags,
      summary: "Send a test to a service's postback address",
      body: z.object({ serviceId: idSchema }),
      response,
    },
    handler: ({ user, body }) => sendTest(parts, user.orgId, body.serviceId),
  });
}
