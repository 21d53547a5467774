import {
  planOrderInputSchema,
  planOrderSchema,
  planOrdersSchema,
} from '@scanstead/core/schemas/plan.js';
import { requirePerson } from '../auth/authenticate.js';
import { offerOf } from './offer.js';
import { orderPlan } from './orderPlan.js';
import { listOrders } from './queries.js';

const tags = ['Plan'];

export async function planRoutes(app, parts) {
  const offer = offerOf(parts.config);
  app.addHook('preHandler', requirePerson);

  app.get('/plan-orders', {
    schema: { tags, summary: 'List orders of the paid plan', response: { 200: planOrdersSchema } },
    handler: async ({ user }) => ({
      ...offer,
      orders: await listOrders(parts.pool, user.orgId),
      isMailed: Boolean(parts.config.ORDERS_EMAIL),
    }),
  });

  app.post('/plan-orders', {
    schema: {
      tags,
      summary: 'Order the paid plan',
      body: planOrderInputSchema,
      response: { 200: planOrderSchema },
    },
    handler: ({ user, organisation, body }) =>
      orderPlan(parts, { user, organisation }, { ...body, ...offer }),
  });
}
