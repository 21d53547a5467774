import { erasureInputSchema, erasureSchema } from '@scanstead/core/schemas/erasure.js';
import { erasePerson, previewErasure } from './erasePerson.js';

const schema = { tags: ['Erasing'], body: erasureInputSchema, response: { 200: erasureSchema } };

export async function erasureRoutes(app, { pool, now }) {
  app.post('/erasures/preview', {
    schema: { ...schema, summary: "Find one person's rows, scans and pictures, changing nothing" },
    handler: ({ user, body }) => previewErasure(pool, user.orgId, body),
  });

  app.post('/erasures', {
    schema: { ...schema, summary: "Erase one person's rows, scans, answers and pictures" },
    handler: ({ user, body }) => erasePerson(pool, user, body, now()),
  });
}
